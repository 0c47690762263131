import { Mutex } from 'async-mutex';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

import type { SqliteConnection, SqlValue } from '@/platform/sqlite';

import { applyMigrations } from './applyMigrations';

const PAGE_CACHE_KIBIBYTES = 32 * 1024;

/** What a repository function queries: `Database.reader` or a transaction. */
export type Executor = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

export interface Database {
  reader: Executor;
  /** Runs `work` in a transaction. Transactions run one at a time, so never nest them. */
  write<Result>(work: (transaction: Executor) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each transaction that changed a row. Returns the unsubscriber. */
  subscribe(listener: () => void): () => void;
  close(): Promise<void>;
}

export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  // The default of 2 MB is smaller than the indexes of 2,000 papers or 5,000 mistakes.
  await connection.execute(`pragma cache_size = -${PAGE_CACHE_KIBIBYTES}`, []);
  await applyMigrations(connection);
  const orm = drizzle(
    async (statement, parameters: SqlValue[], method) => {
      const rows = await connection.execute(statement, parameters);
      // For `get`, drizzle expects the single row, or undefined, in `rows`.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    undefined,
    { casing: 'snake_case' },
  );
  const writeMutex = new Mutex();
  const listeners = new Set<() => void>();

  async function getChangeCount(): Promise<unknown> {
    const rows = await connection.execute('select total_changes()', []);
    return rows[0]?.[0];
  }

  return {
    reader: orm,
    write: (work) =>
      writeMutex.runExclusive(async () => {
        const previousChangeCount = await getChangeCount();
        try {
          return await orm.transaction(work);
        } finally {
          // Also after a rollback: a reader on the same connection may have seen the changes.
          if ((await getChangeCount()) !== previousChangeCount) {
            listeners.forEach((listener) => listener());
          }
        }
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => writeMutex.runExclusive(() => connection.close()),
  };
}
