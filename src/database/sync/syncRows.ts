import { and, count, eq, getTableColumns, getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { SyncRow, SyncTableName } from '@/api/sync';

import type { Executor } from '../database';
import { matchAny, selectFromJson } from '../jsonSql';
import { mistakes, pages, syncedTables } from '../schema';

/** The push order. Another device gets a paper only after its folder and its pages. */
export const SYNC_TABLE_NAMES = [
  'folders',
  'tags',
  'pages',
  'touchUps',
  'layouts',
  'papers',
  'mistakes',
  'attempts',
] as const satisfies SyncTableName[];

export interface DirtyRow {
  tableName: SyncTableName;
  row: SyncRow;
}

export type RowVersion = Pick<SyncRow, 'id' | 'updatedAt' | 'deleted'> & { isDirty: boolean };

export function includesSyncedTable(tableNames: ReadonlySet<string>): boolean {
  return Object.values(syncedTables).some((table) => tableNames.has(getTableName(table)));
}

/** Pass a transaction: the reader can see another transaction's uncommitted rows. */
export async function listDirtyRows(transaction: Executor): Promise<DirtyRow[]> {
  const dirtyRows: DirtyRow[] = [];
  for (const tableName of SYNC_TABLE_NAMES) {
    const table = syncedTables[tableName];
    const { isDirty, ...syncedColumns } = getTableColumns(table);
    const rows = await transaction.select(syncedColumns).from(table).where(eq(isDirty, true));
    for (const row of rows) dirtyRows.push({ tableName, row: row as SyncRow });
  }
  return dirtyRows;
}

export async function countDirtyRows(executor: Executor): Promise<number> {
  const counts = Object.values(syncedTables).map(
    (table) =>
      sql`(${executor.select({ count: count() }).from(table).where(eq(table.isDirty, true))})`,
  );
  const [total] = await executor.values<[number]>(sql`select ${sql.join(counts, sql` + `)}`);
  return total?.[0] ?? 0;
}

export async function findRowVersions(
  executor: Executor,
  tableName: SyncTableName,
  ids: string[],
): Promise<Map<string, RowVersion>> {
  const table = syncedTables[tableName];
  const { id, updatedAt, deleted, isDirty } = table;
  const versions = await executor
    .select({ id, updatedAt, deleted, isDirty })
    .from(table)
    .where(matchAny(id, ids));
  return new Map(versions.map((version) => [version.id, version]));
}

/** Inserts or overwrites rows with the server's version of them. */
export async function storeServerRows(
  transaction: Executor,
  tableName: SyncTableName,
  rows: SyncRow[],
): Promise<void> {
  const table = syncedTables[tableName];
  const keys = Object.keys(getTableColumns(table));
  // SQLite unpacks the JSON, because building a statement with thousands of parameters is slow.
  const values = keys.map((key) =>
    key === 'isDirty' ? sql`false` : sql.raw(`value ->> '${key}'`),
  );
  const set = Object.fromEntries(
    keys.map((key) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]),
  );
  // A pull can repeat rows that this device pushed, and rewriting them is slow.
  const isChanged = sql`${Object.values(getTableColumns(table))} is not ${Object.values(set)}`;
  await transaction
    .insert(table)
    .select(selectFromJson(sql.join(values, sql`, `), rows))
    .onConflictDoUpdate({ target: table.id, set, setWhere: isChanged });
}

/** Changes `isDirty` without making a new version. Without `ids`, it changes every row. */
export async function setRowsDirty(
  transaction: Executor,
  tableName: SyncTableName,
  isDirty: boolean,
  ids?: string[],
): Promise<void> {
  const table = syncedTables[tableName];
  await transaction
    .update(table)
    .set({ isDirty, updatedAt: sql`${table.updatedAt}` })
    .where(and(eq(table.isDirty, !isDirty), ids && matchAny(table.id, ids)));
}

/** Returns the images of the live rows: those that lists show, then the pages, newest first. */
export async function listSyncedImageHashes(executor: Executor): Promise<string[]> {
  const pageRows = await executor
    .select({
      thumbnail: pages.thumbnailHash,
      blank: pages.processedHash,
      original: pages.originalHash,
    })
    .from(pages)
    .where(eq(pages.deleted, false))
    .orderBy(sql`${pages.updatedAt} desc`);
  const mistakeRows = await executor
    .select({ blank: mistakes.blankHash, original: mistakes.originalHash })
    .from(mistakes)
    .where(eq(mistakes.deleted, false));
  const hashes = new Set([
    ...pageRows.map(({ thumbnail }) => thumbnail),
    ...[...mistakeRows, ...pageRows].flatMap(({ blank, original }) => [blank, original]),
  ]);
  return [...hashes].filter((hash) => hash !== null);
}
