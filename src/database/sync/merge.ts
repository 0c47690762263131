import type { SyncChanges, SyncRow, SyncTableName } from '@/api/sync';

import type { Executor } from '../database';
import { restoreAttempts } from './repairs';
import {
  findRowVersions,
  setRowsDirty,
  storeServerRows,
  SYNC_TABLE_NAMES,
  type DirtyRow,
  type RowVersion,
} from './syncRows';
import { insertTombstones } from './tombstones';

function getIds(rows: { id: string }[]): string[] {
  return rows.map(({ id }) => id);
}

async function replaceLocalRows(
  transaction: Executor,
  tableName: SyncTableName,
  serverRows: SyncRow[],
  localVersions: Map<string, RowVersion>,
): Promise<void> {
  if (serverRows.length === 0) return;
  await storeServerRows(transaction, tableName, serverRows);
  if (tableName !== 'mistakes') return;
  for (const { id, deleted } of serverRows) {
    const local = localVersions.get(id);
    if (local?.deleted && !deleted) await restoreAttempts(transaction, id, local.updatedAt);
  }
}

/** Takes the server's rows, except where an unsynced edit is at least as new. */
export async function mergePulledChanges(
  transaction: Executor,
  changes: SyncChanges,
): Promise<void> {
  for (const tableName of SYNC_TABLE_NAMES) {
    const rows: SyncRow[] = changes.rows[tableName] ?? [];
    if (rows.length === 0) continue;
    const localVersions = await findRowVersions(transaction, tableName, getIds(rows));
    const winningRows = rows.filter(({ id, updatedAt }) => {
      const local = localVersions.get(id);
      // A tie stays dirty: the server decides it at the next push.
      return !local?.isDirty || updatedAt > local.updatedAt;
    });
    await replaceLocalRows(transaction, tableName, winningRows, localVersions);
  }
  await insertTombstones(transaction, changes.purged);
}

/** Applies the response to a push. A row that was edited during the request stays dirty. */
export async function acknowledgePush(
  transaction: Executor,
  pushedRows: DirtyRow[],
  response: SyncChanges,
): Promise<void> {
  for (const tableName of SYNC_TABLE_NAMES) {
    const rows = pushedRows.filter((entry) => entry.tableName === tableName).map(({ row }) => row);
    if (rows.length === 0) continue;
    const localVersions = await findRowVersions(transaction, tableName, getIds(rows));
    const settledIds = new Set(
      getIds(rows.filter(({ id, updatedAt }) => localVersions.get(id)?.updatedAt === updatedAt)),
    );
    // The server dropped these edits. Staying dirty is what makes `applyTombstones` recover them.
    for (const { table, id } of response.purged) if (table === tableName) settledIds.delete(id);

    await setRowsDirty(transaction, tableName, false, [...settledIds]);
    const serverRows: SyncRow[] = response.rows[tableName] ?? [];
    const replacements = serverRows.filter(({ id }) => settledIds.has(id));
    await replaceLocalRows(transaction, tableName, replacements, localVersions);
  }
  await insertTombstones(transaction, response.purged);
}

export async function markAllRowsDirty(transaction: Executor): Promise<void> {
  for (const tableName of SYNC_TABLE_NAMES) await setRowsDirty(transaction, tableName, true);
}
