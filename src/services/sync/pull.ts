import { pullRows, type PullResponse } from '@/api/sync';
import { findAccount, saveSyncProgress } from '@/database/accountRepository';
import type { Executor } from '@/database/database';
import { markAllRowsDirty, mergePulledChanges } from '@/database/sync/merge';
import { repairRows } from '@/database/sync/repairs';
import { applyTombstones } from '@/database/sync/tombstones';

import type { Storage } from '../storage';

// Each commit rewrites much of the indexes of random ids, and refreshes every open screen.
const PAGES_PER_COMMIT = 10;

async function storePage(transaction: Executor, page: PullResponse): Promise<void> {
  // The server has lost its history, so it may lack rows that it acknowledged.
  if (page.reset) await markAllRowsDirty(transaction);
  await mergePulledChanges(transaction, page);
  if (page.cursor !== (await findAccount(transaction))?.cursor) {
    await saveSyncProgress(transaction, { cursor: page.cursor });
  }
  if (page.hasMore) return;
  await applyTombstones(transaction);
  await repairRows(transaction);
}

/** Pulls until the device is up to date. A page commits together with its cursor. */
export async function pullChanges({ api, database }: Storage): Promise<void> {
  let cursor = (await findAccount(database.reader))?.cursor ?? '';
  let hasMore = true;
  while (hasMore) {
    const pages: PullResponse[] = [];
    try {
      while (hasMore && pages.length < PAGES_PER_COMMIT) {
        const page = await pullRows(api, cursor);
        pages.push(page);
        ({ cursor, hasMore } = page);
      }
    } finally {
      // Also after a dropped connection, so that the next pass continues from here.
      await database.write(async (transaction) => {
        for (const page of pages) await storePage(transaction, page);
      });
    }
  }
}
