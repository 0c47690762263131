import { and, eq, inArray, isNull, or, type SQL } from 'drizzle-orm';

import type { Executor } from '../database';
import {
  attempts,
  folders,
  jobs,
  layouts,
  mistakes,
  pages,
  papers,
  pendingBlanks,
  tags,
  touchUps,
} from '../schema';

/** Matches a row that is dirty, or whose touch-up or layout is. */
export function matchEditedRow(
  executor: Executor,
  table: typeof pages | typeof mistakes,
): SQL | undefined {
  const childConditions = [touchUps, layouts].map((child) =>
    inArray(table.id, executor.select({ id: child.id }).from(child).where(eq(child.isDirty, true))),
  );
  return or(eq(table.isDirty, true), ...childConditions);
}

/** Matches a paper that is dirty, or that has an edited page. */
export function matchEditedPaper(executor: Executor): SQL | undefined {
  const paperIds = executor
    .select({ id: pages.paperId })
    .from(pages)
    .where(matchEditedRow(executor, pages));
  return or(eq(papers.isDirty, true), inArray(papers.id, paperIds));
}

export function countUnsyncedPapers(executor: Executor): Promise<number> {
  return executor.$count(papers, and(eq(papers.deleted, false), matchEditedPaper(executor)));
}

export function countUnsyncedMistakes(executor: Executor): Promise<number> {
  const practisedIds = executor
    .select({ id: attempts.mistakeId })
    .from(attempts)
    .where(eq(attempts.isDirty, true));
  const isEdited = or(matchEditedRow(executor, mistakes), inArray(mistakes.id, practisedIds));
  return executor.$count(mistakes, and(eq(mistakes.deleted, false), isEdited));
}

/** Counts the unsynced changes of folders and tags, and deletions of papers and mistakes. */
export async function countOtherUnsyncedChanges(executor: Executor): Promise<number> {
  let changeCount = 0;
  for (const table of [folders, tags]) {
    changeCount += await executor.$count(table, eq(table.isDirty, true));
  }
  for (const table of [papers, mistakes]) {
    changeCount += await executor.$count(
      table,
      and(eq(table.isDirty, true), eq(table.deleted, true)),
    );
  }
  return changeCount;
}

/** Counts the pages and mistakes whose blank this device has yet to get. */
export async function countPendingErasures(executor: Executor): Promise<number> {
  const queuedHashes = executor.select({ hash: jobs.imageHash }).from(jobs);
  const waitingIds = executor.select({ id: pendingBlanks.mistakeId }).from(pendingBlanks);
  const pageCount = await executor.$count(
    pages,
    and(
      eq(pages.deleted, false),
      isNull(pages.processedHash),
      inArray(pages.originalHash, queuedHashes),
    ),
  );
  const mistakeCount = await executor.$count(
    mistakes,
    and(eq(mistakes.deleted, false), isNull(mistakes.blankHash), inArray(mistakes.id, waitingIds)),
  );
  return pageCount + mistakeCount;
}
