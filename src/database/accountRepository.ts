import type { Account } from '@/api/account';

import type { Executor } from './database';
import { accounts } from './schema';

export type AccountRow = typeof accounts.$inferSelect;

/** Returns undefined while the database belongs to a guest. */
export function findAccount(executor: Executor): Promise<AccountRow | undefined> {
  return executor.select().from(accounts).get();
}

export async function saveAccountProfile(transaction: Executor, profile: Account): Promise<void> {
  if (await findAccount(transaction)) await transaction.update(accounts).set({ profile });
  else await transaction.insert(accounts).values({ profile });
}

export async function saveSyncProgress(
  transaction: Executor,
  progress: Partial<Pick<AccountRow, 'cursor' | 'lastSyncedAt'>>,
): Promise<void> {
  await transaction.update(accounts).set(progress);
}
