// Rows merge one by one, so two devices' valid edits can add up to an invalid state. Every device
// makes the same repairs, and pushes them like any edit.
import { and, desc, eq, gte, inArray, isNotNull, notInArray, or, sql } from 'drizzle-orm';

import { normalizeName } from '@/domain/names';

import type { Executor } from '../database';
import { matchAny } from '../jsonSql';
import { attempts, folders, layouts, mistakes, pages, papers, tags, touchUps } from '../schema';

/** A repair is only 1 ms newer than the row, so that it never beats a user's later edit. */
export const REPAIR_VERSION = {
  updatedAt: sql`strftime('%Y-%m-%dT%H:%M:%fZ', updated_at, '+0.001 seconds')`,
};

const RESTORED = { deleted: false, ...REPAIR_VERSION };

/**
 * Of the live rows with equal names, deletes all but the one with the smallest id. Returns the
 * live id for each deleted row that has the name of a live one.
 */
async function mergeEqualNames(
  transaction: Executor,
  table: typeof folders | typeof tags,
): Promise<Map<string, string>> {
  const { id, name, deleted } = table;
  const rows = await transaction.select({ id, name, deleted }).from(table).orderBy(deleted, id);
  const liveIdsByName = new Map<string, string>();
  const replacementIds = new Map<string, string>();
  for (const row of rows) {
    const key = normalizeName(row.name);
    const liveId = liveIdsByName.get(key);
    if (liveId) replacementIds.set(row.id, liveId);
    else if (!row.deleted) liveIdsByName.set(key, row.id);
  }
  await transaction
    .update(table)
    .set({ deleted: true, ...REPAIR_VERSION })
    .where(and(eq(deleted, false), matchAny(id, [...replacementIds.keys()])));
  return replacementIds;
}

async function repairFolders(transaction: Executor): Promise<void> {
  const isLivePaper = eq(papers.deleted, false);
  for (const [deletedId, liveId] of await mergeEqualNames(transaction, folders)) {
    await transaction
      .update(papers)
      .set({ folderId: liveId, ...REPAIR_VERSION })
      .where(and(isLivePaper, eq(papers.folderId, deletedId)));
  }
  const liveIds = transaction
    .select({ id: folders.id })
    .from(folders)
    .where(eq(folders.deleted, false));
  await transaction
    .update(papers)
    .set({ folderId: null, ...REPAIR_VERSION })
    .where(and(isLivePaper, isNotNull(papers.folderId), notInArray(papers.folderId, liveIds)));
}

async function repairTags(transaction: Executor): Promise<void> {
  for (const [deletedId, liveId] of await mergeEqualNames(transaction, tags)) {
    const taggedMistakes = await transaction
      .select({ id: mistakes.id, tagIds: mistakes.tagIds })
      .from(mistakes)
      .where(and(eq(mistakes.deleted, false), sql`instr(${mistakes.tagIds}, ${deletedId}) > 0`));
    for (const { id, tagIds } of taggedMistakes) {
      const mergedIds = new Set(tagIds.map((tagId) => (tagId === deletedId ? liveId : tagId)));
      await transaction
        .update(mistakes)
        .set({ tagIds: [...mergedIds], ...REPAIR_VERSION })
        .where(eq(mistakes.id, id));
    }
  }
}

/** A paper that was edited after another device deleted it stays, and so must its pages. */
async function restorePages(transaction: Executor): Promise<void> {
  const deletedPages = await transaction
    .select({ id: pages.id, paperId: papers.id, pageCount: papers.pageCount })
    .from(pages)
    .innerJoin(papers, eq(papers.id, pages.paperId))
    .where(and(eq(pages.deleted, true), eq(papers.deleted, false)))
    .orderBy(desc(pages.updatedAt), pages.id);
  for (const { id, paperId, pageCount } of deletedPages) {
    const isLivePage = and(eq(pages.paperId, paperId), eq(pages.deleted, false));
    if ((await transaction.$count(pages, isLivePage)) >= pageCount) continue;
    await transaction.update(pages).set(RESTORED).where(eq(pages.id, id));
  }
}

/** Touch-ups and layouts are deleted only with their parent, so they return with it. */
async function restoreTouchUpsAndLayouts(transaction: Executor): Promise<void> {
  const livePageIds = transaction
    .select({ id: pages.id })
    .from(pages)
    .where(eq(pages.deleted, false));
  const liveMistakeIds = transaction
    .select({ id: mistakes.id })
    .from(mistakes)
    .where(eq(mistakes.deleted, false));
  for (const table of [touchUps, layouts]) {
    const hasLiveParent = or(inArray(table.id, livePageIds), inArray(table.id, liveMistakeIds));
    await transaction
      .update(table)
      .set(RESTORED)
      .where(and(eq(table.deleted, true), hasLiveParent));
  }
}

/** Restores the attempts that were deleted with a mistake. One deleted earlier was undone. */
export async function restoreAttempts(
  transaction: Executor,
  mistakeId: string,
  mistakeDeletedAt: string,
): Promise<void> {
  const wasDeletedWithMistake = and(
    eq(attempts.deleted, true),
    gte(attempts.updatedAt, mistakeDeletedAt),
  );
  await transaction
    .update(attempts)
    .set(RESTORED)
    .where(and(eq(attempts.mistakeId, mistakeId), wasDeletedWithMistake));
}

/** Call it only after a complete pull, since a row can arrive before the rows that it names. */
export async function repairRows(transaction: Executor): Promise<void> {
  await repairFolders(transaction);
  await repairTags(transaction);
  await restorePages(transaction);
  await restoreTouchUpsAndLayouts(transaction);
}
