import * as draftRepository from '@/database/draftRepository';
import { savePageSource } from '@/database/pageSourceRepository';
import { insertPaper } from '@/database/paperWriter';
import type { PageImages, PaperMode, ScanMode } from '@/domain/page';
import { countRemainingPages, PhotoRefusedError, type Sheet, type SheetEdits } from '@/domain/scan';

import type { Storage } from '../storage';
import type { Workspace } from '../workspace';
import { renderPages } from './pageRendering';

export type DraftSheet = draftRepository.DraftSheet;

export type EditSheet = (sheet: Sheet) => Partial<SheetEdits>;

/** Returns the sheets of the unfinished scan in page order. */
export function listDraftSheets({ database }: Storage): Promise<DraftSheet[]> {
  return draftRepository.listDraftSheets(database.reader);
}

export async function countDraftPhotos(storage: Storage): Promise<number> {
  return (await listDraftSheets(storage)).length;
}

export function appendDraftSheet(
  { database }: Storage,
  sheet: Sheet,
  mode: ScanMode,
): Promise<void> {
  return database.write(async (transaction) => {
    const sheets = await draftRepository.listDraftSheets(transaction);
    if (countRemainingPages([...sheets, sheet]) < 0) throw new PhotoRefusedError('pageLimit');
    const index = (sheets.at(-1)?.index ?? -1) + 1;
    await draftRepository.insertDraftSheet(transaction, { ...sheet, index, mode });
  });
}

export function replaceDraftSheet(
  { database }: Storage,
  sheetId: string,
  sheet: Sheet,
): Promise<void> {
  return database.write((transaction) =>
    draftRepository.updateDraftSheet(transaction, sheetId, sheet),
  );
}

/** `edit` receives the stored sheet, so that quick successive edits build on each other. */
export function editDraftSheet(
  { database }: Storage,
  sheetId: string,
  edit: EditSheet,
): Promise<void> {
  return database.write(async (transaction) => {
    const sheets = await draftRepository.listDraftSheets(transaction);
    const sheet = sheets.find(({ id }) => id === sheetId);
    if (!sheet) throw new Error(`Draft sheet not found: sheetId=${sheetId}`);
    const changes = edit(sheet);
    const editedSheets = sheets.map((other) =>
      other === sheet ? { ...sheet, ...changes } : other,
    );
    if (countRemainingPages(editedSheets) < 0) throw new PhotoRefusedError('pageLimit');
    await draftRepository.updateDraftSheet(transaction, sheetId, changes);
  });
}

/** Swaps the sheet with the previous (-1) or next (1) one, if there is one. */
export function moveDraftSheet(
  { database }: Storage,
  sheetId: string,
  direction: -1 | 1,
): Promise<void> {
  return database.write(async (transaction) => {
    const sheets = await draftRepository.listDraftSheets(transaction);
    const arrayIndex = sheets.findIndex(({ id }) => id === sheetId);
    const sheet = sheets[arrayIndex];
    const neighbor = sheets[arrayIndex + direction];
    if (!sheet || !neighbor) return;
    await draftRepository.updateDraftSheet(transaction, sheet.id, { index: neighbor.index });
    await draftRepository.updateDraftSheet(transaction, neighbor.id, { index: sheet.index });
  });
}

export function deleteDraftSheet({ database }: Storage, sheetId: string): Promise<void> {
  return database.write((transaction) => draftRepository.deleteDraftSheets(transaction, [sheetId]));
}

export function setDraftMode({ database }: Storage, mode: ScanMode): Promise<void> {
  return database.write((transaction) => draftRepository.updateDraftMode(transaction, mode));
}

export function discardDraft({ database }: Storage): Promise<void> {
  return database.write(draftRepository.clearDraft);
}

/** Stores the draft's pages, unerased, and keeps the draft. */
export async function straightenDraft(storage: Storage): Promise<PageImages[]> {
  const pages = await renderPages(storage, await listDraftSheets(storage), 'erase');
  return pages.map((page) => page.images);
}

export interface SaveDraftOptions {
  title: string;
  mode: PaperMode;
  /** Receives the number of finished pages. */
  onProgress?: (pageCount: number) => void;
}

/** Replaces the draft with a paper in one transaction, and returns the paper's id. */
export async function saveDraftAsPaper(
  workspace: Workspace,
  { title, mode, onProgress }: SaveDraftOptions,
): Promise<string> {
  const sheets = await listDraftSheets(workspace);
  if (sheets.length === 0) throw new Error('Cannot save a draft without sheets');
  const pages = await renderPages(workspace, sheets, mode, onProgress);
  const savedPaperId = await workspace.database.write(async (transaction) => {
    const { paperId, pageIds } = await insertPaper(
      transaction,
      { title, mode, subject: 'other' },
      pages.map((page) => page.images),
    );
    for (const [index, { images, source }] of pages.entries()) {
      await savePageSource(transaction, pageIds[index]!, images.originalHash, source);
    }
    await draftRepository.deleteDraftSheets(
      transaction,
      sheets.map(({ id }) => id),
    );
    return paperId;
  });
  workspace.jobs.resume();
  return savedPaperId;
}
