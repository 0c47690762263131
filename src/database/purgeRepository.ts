import { and, eq, lt } from 'drizzle-orm';

import type { Executor } from './database';
import { syncedTables } from './schema';

interface PurgeCriteria {
  /** ISO 8601 timestamp. */
  deletedBefore: string;
  /** Keeps the deletions that the server has not acknowledged. */
  keepUnsynced: boolean;
}

/** Removes soft-deleted rows from every synced table. */
export async function removeDeletedRows(
  transaction: Executor,
  { deletedBefore, keepUnsynced }: PurgeCriteria,
): Promise<void> {
  for (const table of Object.values(syncedTables)) {
    const isExpired = and(eq(table.deleted, true), lt(table.updatedAt, deletedBefore));
    const isSynced = keepUnsynced ? eq(table.isDirty, false) : undefined;
    await transaction.delete(table).where(and(isExpired, isSynced));
  }
}
