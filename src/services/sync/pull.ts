import { pullRows } from '@/api/sync';
import { findAccount, saveSyncProgress } from '@/database/accountRepository';
import { markAllRowsDirty, mergePulledChanges } from '@/database/sync/merge';
import { repairRows } from '@/database/sync/repairs';
import { applyTombstones } from '@/database/sync/tombstones';

import type { Storage } from '../storage';

/** Pulls until the device is up to date. Each page commits together with its cursor. */
export async function pullChanges({ api, database }: Storage): Promise<void> {
  for (let hasMore = true; hasMore;) {
    const cursor = (await findAccount(database.reader))?.cursor ?? '';
    const page = await pullRows(api, cursor);
    await database.write(async (transaction) => {
      // The server has lost its history, so it may lack rows that it acknowledged.
      if (page.reset) await markAllRowsDirty(transaction);
      await mergePulledChanges(transaction, page);
      if (page.cursor !== cursor) await saveSyncProgress(transaction, { cursor: page.cursor });
      if (page.hasMore) return;
      await applyTombstones(transaction);
      await repairRows(transaction);
    });
    hasMore = page.hasMore;
  }
}
