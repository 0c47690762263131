import { Mutex } from 'async-mutex';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';

import type { SqliteConnection, SqlValue } from '@/platform/sqlite';

import { applyMigrations } from './applyMigrations';
import { findTableNames, findTargetTableName } from './tables';
import { runInTransaction } from './transaction';

const PAGE_CACHE_KIBIBYTES = 32 * 1024;

/** What a repository function queries: `Database.reader` or a transaction. */
export type Executor = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

/** Receives the SQL names of the tables in which a transaction changed a row. */
export type ChangeListener = (tableNames: ReadonlySet<string>) => void;

export interface Database {
  reader: Executor;
  /** Returns a reader that adds the name of each table that it queries to `tableNames`. */
  createTrackingReader(tableNames: Set<string>): Executor;
  /** Runs `work` in a transaction. Transactions run one at a time, so never nest them. */
  write<Result>(work: (transaction: Executor) => Promise<Result>): Promise<Result>;
  /** Calls `listener` after each transaction that changed a row. Returns the unsubscriber. */
  subscribe(listener: ChangeListener): () => void;
  close(): Promise<void>;
}

function createExecutor(execute: SqliteConnection['execute']): Executor {
  return drizzle(
    async (statement, parameters: SqlValue[], method) => {
      const rows = await execute(statement, parameters);
      // For `get`, drizzle expects the single row, or undefined, in `rows`.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    undefined,
    { casing: 'snake_case' },
  );
}

/** Returns an executor that adds the name of each table that it changes to `tableNames`. */
function createTrackingWriter(connection: SqliteConnection, tableNames: Set<string>): Executor {
  return createExecutor(async (statement, parameters) => {
    const rows = await connection.execute(statement, parameters);
    const tableName = findTargetTableName(statement);
    if (tableName && !tableNames.has(tableName)) {
      const changedRowCount = (await connection.execute('select changes()', []))[0]?.[0];
      if (changedRowCount) tableNames.add(tableName);
    }
    return rows;
  });
}

export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  // The default of 2 MB is smaller than the indexes of 2,000 papers or 5,000 mistakes.
  await connection.execute(`pragma cache_size = -${PAGE_CACHE_KIBIBYTES}`, []);
  await applyMigrations(connection);

  const writeMutex = new Mutex();
  const listeners = new Set<ChangeListener>();

  return {
    reader: createExecutor(connection.execute),
    createTrackingReader: (tableNames) =>
      createExecutor((statement, parameters) => {
        for (const tableName of findTableNames(statement)) tableNames.add(tableName);
        return connection.execute(statement, parameters);
      }),
    write: (work) =>
      writeMutex.runExclusive(async () => {
        const tableNames = new Set<string>();
        const transaction = createTrackingWriter(connection, tableNames);
        try {
          return await runInTransaction(connection, () => work(transaction));
        } finally {
          // Also after a rollback: a reader on the same connection may have seen the changes.
          if (tableNames.size > 0) listeners.forEach((listener) => listener(tableNames));
        }
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => writeMutex.runExclusive(() => connection.close()),
  };
}
