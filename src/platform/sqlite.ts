import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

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

export const expoSqlite: Sqlite = {
  async open(name) {
    const database = await openDatabaseAsync(name);
    return {
      async execute(statement, parameters) {
        const prepared = await database.prepareAsync(statement);
        try {
          const result =
            await prepared.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
          return await result.getAllAsync();
        } finally {
          await prepared.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },
  delete: (name) => deleteDatabaseAsync(name),
};
