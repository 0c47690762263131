import type { Database, SqlJsStatic } from 'sql.js';

import type { Sqlite } from '@/platform/sqlite';

declare const SqlJs: SqlJsStatic;

/** Real SQLite in memory. A database keeps its rows when it is closed and opened again. */
export function createMemorySqlite(): Sqlite {
  const databases = new Map<string, Database>();
  return {
    async open(name) {
      const database = databases.get(name) ?? new SqlJs.Database();
      databases.set(name, database);
      let isClosed = false;
      return {
        async execute(statement, parameters) {
          if (isClosed) throw new Error(`Database ${name} is closed`);
          return database.exec(statement, [...parameters])[0]?.values ?? [];
        },
        async close() {
          isClosed = true;
        },
      };
    },
    async delete(name) {
      databases.delete(name);
    },
  };
}
