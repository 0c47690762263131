import { findLayout } from '@/database/layoutRepository';
import {
  deleteObsoletePageSources,
  findPageSource,
  getPaperMode,
  savePageSource,
} from '@/database/pageSourceRepository';
import { replacePageImages } from '@/database/paperWriter';
import type { PaperMode } from '@/domain/page';
import type { Sheet } from '@/domain/scan';
import { FULL_FRAME } from '@/imaging/quad';

import { findPage } from '../pages/pages';
import type { Storage } from '../storage';
import type { Workspace } from '../workspace';
import { renderPage } from './pageRendering';

export interface SavedPage {
  id: string;
  index: number;
  mode: PaperMode;
  sheet: Sheet;
  /** What replacing the page discards, besides its images. */
  hasStrokes: boolean;
  hasLayout: boolean;
}

/** Returns a page with its source photo or, on a device that lacks that, with its original. */
export async function findSavedPage(storage: Storage, pageId: string): Promise<SavedPage | null> {
  const page = await findPage(storage, pageId);
  if (!page) return null;
  const { reader } = storage.database;
  const mode = await getPaperMode(reader, page.paperId);
  const sheet = (await findPageSource(reader, pageId, page.originalHash)) ?? {
    sourceHash: page.originalHash,
    width: page.width,
    height: page.height,
    focalLength: null,
    detectedCorners: null,
    defect: null,
    corners: FULL_FRAME,
    rotation: 0,
    dividers: [],
  };
  const hasStrokes = page.strokes.length > 0;
  const hasLayout = (await findLayout(reader, pageId)) !== null;
  return { id: pageId, index: page.index, mode, sheet, hasStrokes, hasLayout };
}

/** Straightens the page again from `sheet`, which has new corners or a new photo. */
export async function replaceSavedPage(
  workspace: Workspace,
  page: SavedPage,
  sheet: Sheet,
): Promise<void> {
  const images = await renderPage(workspace, sheet, page.mode);
  await workspace.database.write(async (transaction) => {
    await replacePageImages(transaction, page.id, images);
    await savePageSource(transaction, page.id, images.originalHash, sheet);
  });
  workspace.jobs.resume();
}

/** Releases the source photos of deleted pages. Call it before `deleteUnusedImages`. */
export function deleteUnusedPageSources({ database }: Storage): Promise<void> {
  return database.write(deleteObsoletePageSources);
}
