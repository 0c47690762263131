import { Semaphore } from 'async-mutex';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Executes one statement and returns each row as an array of column values. */
  execute(statement: string, parameters: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface Sqlite {
  open(name: string): Promise<SqliteConnection>;
  /** Deletes a closed database. */
  delete(name: string): Promise<void>;
}

const MAX_RUNNING_STATEMENTS = 16;

async function executeStatement(
  database: SQLiteDatabase,
  statement: string,
  parameters: SqlValue[],
): Promise<unknown[][]> {
  const prepared = await database.prepareAsync(statement);
  try {
    const result = await prepared.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
    return await result.getAllAsync();
  } finally {
    await prepared.finalizeAsync();
  }
}

export const expoSqlite: Sqlite = {
  async open(name) {
    const database = await openDatabaseAsync(name);
    const semaphore = new Semaphore(MAX_RUNNING_STATEMENTS);
    return {
      execute: (statement, parameters) =>
        semaphore.runExclusive(() => executeStatement(database, statement, parameters)),
      // Closing frees every statement, even one that runs on another thread, so it takes all permits.
      close: () => semaphore.runExclusive(() => database.closeAsync(), MAX_RUNNING_STATEMENTS),
    };
  },
  delete: (name) => deleteDatabaseAsync(name),
};
