import * as mistakeRepository from '@/database/mistakeRepository';
import {
  deleteObsoletePendingBlanks,
  enqueueBlank,
  findPendingBlank,
} from '@/database/pendingBlankRepository';
import { listTags } from '@/database/tagRepository';
import {
  EMPTY_FILTER,
  MASTERED_FILTER,
  resolveTags,
  type MistakeDetails,
  type MistakeFilter,
  type Tag,
} from '@/domain/mistake';
import { SUBJECTS, type Subject } from '@/domain/subject';

import type { Storage } from '../storage';
import type { Workspace } from '../workspace';

export type Mistake = mistakeRepository.Mistake;
export type MistakeReference = mistakeRepository.MistakeReference;
export type SourcePaper = mistakeRepository.SourcePaper;

const WHOLE_IMAGE = { x: 0, y: 0, width: 1, height: 1 };

export interface NotebookQuery {
  filter: MistakeFilter;
  collapsedSubjects: Subject[];
  /** The number of mistakes to load, over all sections. */
  limit: number;
}

export interface NotebookSection extends mistakeRepository.SubjectCount {
  isCollapsed: boolean;
  mistakes: Mistake[];
}

export interface Notebook {
  /** Ends with the section in which the limit was reached. */
  sections: NotebookSection[];
  hasMore: boolean;
}

export function sortBySubject<Item extends { subject: Subject }>(items: Item[]): Item[] {
  return SUBJECTS.flatMap((subject) => items.filter((item) => item.subject === subject));
}

/** Loads the start of the notebook: the matching mistakes by subject, newest first. */
export async function loadNotebook(
  { database: { reader } }: Storage,
  { filter, collapsedSubjects, limit }: NotebookQuery,
): Promise<Notebook> {
  const subjectCounts = await mistakeRepository.countMistakesBySubject(reader, filter);
  const sections: NotebookSection[] = [];
  let remainingCount = limit;
  for (const { subject, count } of sortBySubject(subjectCounts)) {
    const isCollapsed = collapsedSubjects.includes(subject);
    const mistakes = isCollapsed
      ? []
      : await mistakeRepository.listSubjectMistakes(reader, subject, filter, remainingCount);
    sections.push({ subject, count, isCollapsed, mistakes });
    if (!isCollapsed && count > remainingCount) return { sections, hasMore: true };
    remainingCount -= mistakes.length;
  }
  return { sections, hasMore: false };
}

export function findMistake({ database }: Storage, id: string): Promise<Mistake | null> {
  return mistakeRepository.findMistake(database.reader, id);
}

export function findSourcePaper({ database }: Storage, id: string): Promise<SourcePaper | null> {
  return mistakeRepository.findSourcePaper(database.reader, id);
}

export function listMistakeReferences(
  { database }: Storage,
  filter: MistakeFilter,
): Promise<MistakeReference[]> {
  return mistakeRepository.listMistakeReferences(database.reader, filter);
}

export interface MistakeCounts {
  total: number;
  mastered: number;
}

export async function getMistakeCounts({ database: { reader } }: Storage): Promise<MistakeCounts> {
  return {
    total: await mistakeRepository.countMistakes(reader, EMPTY_FILTER),
    mastered: await mistakeRepository.countMistakes(reader, MASTERED_FILTER),
  };
}

export interface PaperMistakeSummary {
  count: number;
  tags: Tag[];
}

export async function getPaperMistakeSummary(
  { database: { reader } }: Storage,
  paperId: string,
): Promise<PaperMistakeSummary> {
  const mistakes = await mistakeRepository.listPaperMistakes(reader, paperId);
  const tagIds = mistakes.flatMap((mistake) => mistake.tagIds);
  return { count: mistakes.length, tags: resolveTags(tagIds, await listTags(reader)) };
}

/** Converts the form's fields to columns, in which empty text is null. */
export function getDetailColumns({
  subject,
  tagIds,
  answerText,
  note,
}: MistakeDetails): Pick<Mistake, keyof MistakeDetails> {
  return { subject, tagIds, answerText: answerText.trim() || null, note: note.trim() || null };
}

export function updateMistakeDetails(
  { database }: Storage,
  id: string,
  details: MistakeDetails,
): Promise<void> {
  return database.write((transaction) =>
    mistakeRepository.updateMistake(transaction, id, getDetailColumns(details)),
  );
}

export function deleteMistakes({ database }: Storage, ids: string[]): Promise<void> {
  return database.write(async (transaction) => {
    await mistakeRepository.deleteMistakes(transaction, ids);
    await deleteObsoletePendingBlanks(transaction);
  });
}

/** Retries a failed blank. A device that lacks the source page has the answered crop erased. */
export async function requestBlank({ database, jobs }: Workspace, mistake: Mistake): Promise<void> {
  const blank = (await findPendingBlank(database.reader, mistake.id)) ?? {
    mistakeId: mistake.id,
    imageHash: mistake.originalHash,
    region: WHOLE_IMAGE,
  };
  // `retry` also resets a paper's page that shares the failed job.
  await jobs.retry('erase', blank.imageHash);
  await database.write((transaction) => enqueueBlank(transaction, blank));
  jobs.resume();
}
