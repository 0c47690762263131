import { and, eq, inArray, not, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { randomUUID } from 'expo-crypto';

import type { SyncChanges, SyncTableName } from '@/api/sync';

import type { Executor } from '../database';
import {
  attempts,
  layouts,
  mistakes,
  pages,
  pageSources,
  papers,
  pendingBlanks,
  syncedTables,
  tombstones,
  touchUps,
} from '../schema';
import { REPAIR_VERSION } from './repairs';
import { SYNC_TABLE_NAMES } from './syncRows';
import { matchEditedPaper, matchEditedRow } from './unsyncedRows';

export async function insertTombstones(
  transaction: Executor,
  purgedRows: SyncChanges['purged'],
): Promise<void> {
  if (purgedRows.length === 0) return;
  await transaction.insert(tombstones).values(purgedRows).onConflictDoNothing();
}

function matchPurged(executor: Executor, column: SQLiteColumn, tableName: SyncTableName): SQL {
  const isOfTable = eq(tombstones.table, tableName);
  return inArray(column, executor.select({ id: tombstones.id }).from(tombstones).where(isOfTable));
}

async function changePageId(transaction: Executor, oldId: string, paperId: string): Promise<void> {
  const id = randomUUID();
  await transaction.update(pages).set({ id, paperId }).where(eq(pages.id, oldId));
  await transaction.update(touchUps).set({ id, targetId: id }).where(eq(touchUps.id, oldId));
  await transaction.update(layouts).set({ id, pageId: id }).where(eq(layouts.id, oldId));
  await transaction.update(pageSources).set({ pageId: id }).where(eq(pageSources.pageId, oldId));
  await transaction
    .update(mistakes)
    .set({ sourcePageId: id, ...REPAIR_VERSION })
    .where(
      and(eq(mistakes.sourcePageId, oldId), not(matchPurged(transaction, mistakes.id, 'mistakes'))),
    );
}

async function changePaperId(transaction: Executor, oldId: string): Promise<void> {
  const id = randomUUID();
  await transaction.update(papers).set({ id }).where(eq(papers.id, oldId));
  const paperPages = await transaction
    .select({ id: pages.id })
    .from(pages)
    .where(eq(pages.paperId, oldId));
  for (const page of paperPages) await changePageId(transaction, page.id, id);
}

async function changeMistakeId(transaction: Executor, oldId: string): Promise<void> {
  const id = randomUUID();
  await transaction.update(mistakes).set({ id }).where(eq(mistakes.id, oldId));
  await transaction.update(touchUps).set({ id, targetId: id }).where(eq(touchUps.id, oldId));
  await transaction
    .update(pendingBlanks)
    .set({ mistakeId: id })
    .where(eq(pendingBlanks.mistakeId, oldId));
  const history = await transaction
    .select({ id: attempts.id })
    .from(attempts)
    .where(eq(attempts.mistakeId, oldId));
  for (const attempt of history) {
    await transaction
      .update(attempts)
      .set({ id: randomUUID(), mistakeId: id })
      .where(eq(attempts.id, attempt.id));
  }
}

/** The server never accepts a purged id again, so a row with unsynced edits gets a new one. */
async function recoverEditedRows(transaction: Executor): Promise<void> {
  const editedPapers = await transaction
    .select({ id: papers.id })
    .from(papers)
    .where(
      and(
        matchPurged(transaction, papers.id, 'papers'),
        eq(papers.deleted, false),
        matchEditedPaper(transaction),
      ),
    );
  for (const { id } of editedPapers) await changePaperId(transaction, id);

  const editedMistakes = await transaction
    .select({ id: mistakes.id })
    .from(mistakes)
    .where(
      and(
        matchPurged(transaction, mistakes.id, 'mistakes'),
        eq(mistakes.deleted, false),
        matchEditedRow(transaction, mistakes),
      ),
    );
  for (const { id } of editedMistakes) await changeMistakeId(transaction, id);
}

/** Call it only after a complete pull, since a page's tombstone can arrive before its paper's. */
export async function applyTombstones(transaction: Executor): Promise<void> {
  if ((await transaction.$count(tombstones)) === 0) return;
  await recoverEditedRows(transaction);
  // The server has no tombstone for an attempt that it never received.
  await transaction
    .delete(attempts)
    .where(matchPurged(transaction, attempts.mistakeId, 'mistakes'));
  for (const tableName of SYNC_TABLE_NAMES) {
    const table = syncedTables[tableName];
    await transaction.delete(table).where(matchPurged(transaction, table.id, tableName));
  }
  await transaction.delete(tombstones);
}
