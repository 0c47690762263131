import { subDays } from 'date-fns/subDays';

import { findAccount } from '@/database/accountRepository';
import { removeDeletedRows } from '@/database/purgeRepository';

import type { Storage } from '../storage';

const RETENTION_DAYS = 30;

/**
 * Removes the rows that were deleted more than 30 days before `now`, which leaves their images
 * unreferenced. An account keeps a deletion until it has synced, or a pull would restore the row.
 */
export function purgeDeletedRows({ database }: Storage, now: Date): Promise<void> {
  return database.write(async (transaction) =>
    removeDeletedRows(transaction, {
      deletedBefore: subDays(now, RETENTION_DAYS).toISOString(),
      keepUnsynced: (await findAccount(transaction)) !== undefined,
    }),
  );
}
