import { getTableColumns } from 'drizzle-orm';

import type { Executor } from './database';
import { TABLES } from './tables';

/** Returns every value of every column whose name ends in `Hash`. */
export async function listReferencedImageHashes(executor: Executor): Promise<Set<string>> {
  const hashes = new Set<string>();
  for (const table of TABLES) {
    for (const [name, column] of Object.entries(getTableColumns(table))) {
      if (!name.endsWith('Hash')) continue;
      for (const { hash } of await executor.select({ hash: column }).from(table)) {
        if (typeof hash === 'string') hashes.add(hash);
      }
    }
  }
  return hashes;
}
