import { getTableColumns, is } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Executor } from './database';
import * as schema from './schema';

/** Returns every value of every column whose name ends in `Hash`. */
export async function listReferencedImageHashes(executor: Executor): Promise<Set<string>> {
  const hashes = new Set<string>();
  const schemaExports: unknown[] = Object.values(schema);
  for (const table of schemaExports.filter((value) => is(value, SQLiteTable))) {
    for (const [name, column] of Object.entries(getTableColumns(table))) {
      if (!name.endsWith('Hash')) continue;
      for (const { hash } of await executor.select({ hash: column }).from(table)) {
        if (typeof hash === 'string') hashes.add(hash);
      }
    }
  }
  return hashes;
}
