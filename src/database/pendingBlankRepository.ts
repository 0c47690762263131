import { and, eq, isNull, notExists } from 'drizzle-orm';

import type { Rectangle, Size } from '@/domain/geometry';

import type { Executor } from './database';
import { enqueueJob } from './jobRepository';
import { mistakes, pendingBlanks } from './schema';
import { REPAIR_VERSION } from './sync/repairs';

type PendingBlank = typeof pendingBlanks.$inferSelect;

export interface WaitingMistake extends Size {
  id: string;
  region: Rectangle;
}

const matchWaitingMistake = and(
  eq(mistakes.id, pendingBlanks.mistakeId),
  eq(mistakes.deleted, false),
  isNull(mistakes.blankHash),
);

/** Records a pending blank and queues its image. Call `jobs.resume()` after the commit. */
export async function enqueueBlank(transaction: Executor, blank: PendingBlank): Promise<void> {
  await transaction
    .insert(pendingBlanks)
    .values(blank)
    .onConflictDoUpdate({ target: pendingBlanks.mistakeId, set: blank });
  await enqueueJob(transaction, 'erase', blank.imageHash);
}

export function findPendingBlank(
  executor: Executor,
  mistakeId: string,
): Promise<PendingBlank | undefined> {
  return executor.select().from(pendingBlanks).where(eq(pendingBlanks.mistakeId, mistakeId)).get();
}

export function listWaitingMistakes(
  executor: Executor,
  imageHash: string,
): Promise<WaitingMistake[]> {
  const { id, width, height } = mistakes;
  return executor
    .select({ id, width, height, region: pendingBlanks.region })
    .from(pendingBlanks)
    .innerJoin(mistakes, matchWaitingMistake)
    .where(eq(pendingBlanks.imageHash, imageHash));
}

/** A job's result is not a user's edit, so it must not beat another device's edit or deletion. */
export async function saveBlank(
  transaction: Executor,
  mistakeId: string,
  blankHash: string,
): Promise<void> {
  await transaction
    .update(mistakes)
    .set({ blankHash, ...REPAIR_VERSION })
    .where(eq(mistakes.id, mistakeId));
}

/** Releases the images of the mistakes that got their blank or were deleted, here or by sync. */
export async function deleteObsoletePendingBlanks(transaction: Executor): Promise<void> {
  await transaction
    .delete(pendingBlanks)
    .where(notExists(transaction.select().from(mistakes).where(matchWaitingMistake)));
}
