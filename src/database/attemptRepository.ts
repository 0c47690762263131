import { and, countDistinct, desc, eq, gte } from 'drizzle-orm';

import type { Executor } from './database';
import { attempts } from './schema';

export type Attempt = Pick<typeof attempts.$inferSelect, 'id' | 'correct' | 'at'>;

const isLive = eq(attempts.deleted, false);

/** Lists a mistake's attempts, newest first. Of two simultaneous ones, the wrong one is newer. */
export function listAttempts(executor: Executor, mistakeId: string): Promise<Attempt[]> {
  return executor
    .select({ id: attempts.id, correct: attempts.correct, at: attempts.at })
    .from(attempts)
    .where(and(isLive, eq(attempts.mistakeId, mistakeId)))
    .orderBy(desc(attempts.at), attempts.correct);
}

export function listAttemptsSince(executor: Executor, start: Date): Promise<Omit<Attempt, 'id'>[]> {
  return executor
    .select({ correct: attempts.correct, at: attempts.at })
    .from(attempts)
    .where(and(isLive, gte(attempts.at, start.toISOString())));
}

export async function countMistakesAttemptedSince(
  executor: Executor,
  start: Date,
): Promise<number> {
  const [row] = await executor
    .select({ count: countDistinct(attempts.mistakeId) })
    .from(attempts)
    .where(and(isLive, gte(attempts.at, start.toISOString())));
  return row?.count ?? 0;
}

export async function insertAttempt(
  transaction: Executor,
  mistakeId: string,
  attempt: Attempt,
): Promise<void> {
  await transaction.insert(attempts).values({ ...attempt, mistakeId });
}

export async function deleteAttempt(transaction: Executor, id: string): Promise<void> {
  await transaction.update(attempts).set({ deleted: true }).where(eq(attempts.id, id));
}
