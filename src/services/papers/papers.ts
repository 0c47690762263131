import * as paperRepository from '@/database/paperRepository';
import { MAX_PAPER_TITLE_LENGTH, validateName } from '@/domain/names';
import { SUBJECTS, type Subject } from '@/domain/subject';

import type { Storage } from '../storage';

export type Paper = paperRepository.Paper;
export type PaperFilter = paperRepository.PaperFilter;
export type PaperUpdate = paperRepository.PaperChanges & { paperId: string };
export type PaperList = paperRepository.PaperList;

export interface PaperTotals {
  paperCount: number;
  /** The subjects that have a paper, the most frequent first. */
  subjects: Subject[];
}

export async function findPaper({ database }: Storage, paperId: string): Promise<Paper | null> {
  return (await paperRepository.listPapersById(database.reader, [paperId]))[0] ?? null;
}

export function listPapers(
  { database }: Storage,
  filter: PaperFilter,
  limit: number,
): Promise<PaperList> {
  return paperRepository.listPapers(database.reader, filter, limit);
}

export function listPaperIds({ database }: Storage, filter: PaperFilter): Promise<string[]> {
  return paperRepository.listPaperIds(database.reader, filter);
}

export async function getPaperTotals({ database }: Storage): Promise<PaperTotals> {
  const counts = await paperRepository.countPapersBySubject(database.reader);
  counts.sort(
    (first, second) =>
      second.paperCount - first.paperCount ||
      SUBJECTS.indexOf(first.subject) - SUBJECTS.indexOf(second.subject),
  );
  return {
    paperCount: counts.reduce((sum, { paperCount }) => sum + paperCount, 0),
    subjects: counts.map(({ subject }) => subject),
  };
}

/** Throws an `InvalidNameError` for an invalid title. */
export async function updatePaper(
  { database }: Storage,
  { paperId, title, ...otherChanges }: PaperUpdate,
): Promise<void> {
  const changes = {
    ...otherChanges,
    title: title === undefined ? undefined : validateName(title, MAX_PAPER_TITLE_LENGTH),
  };
  await database.write((transaction) =>
    paperRepository.updatePapers(transaction, [paperId], changes),
  );
}

export function movePapers(
  { database }: Storage,
  { paperIds, folderId }: { paperIds: string[]; folderId: string | null },
): Promise<void> {
  return database.write((transaction) =>
    paperRepository.updatePapers(transaction, paperIds, { folderId }),
  );
}

export function deletePapers({ database }: Storage, paperIds: string[]): Promise<void> {
  return database.write((transaction) => paperRepository.softDeletePapers(transaction, paperIds));
}
