import { and, eq, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Stroke } from '@/domain/touchUp';

import type { Executor } from './database';
import { touchUps } from './schema';

/** The join condition for a target's strokes. Strokes drawn on an earlier original do not match. */
export function matchTouchUp(targetId: SQLiteColumn, originalHash: SQLiteColumn): SQL | undefined {
  return and(
    eq(touchUps.id, targetId),
    eq(touchUps.originalHash, originalHash),
    eq(touchUps.deleted, false),
  );
}

export async function saveStrokes(
  transaction: Executor,
  targetId: string,
  originalHash: string,
  strokes: Stroke[],
): Promise<void> {
  const values = { originalHash, strokes, deleted: false };
  await transaction
    .insert(touchUps)
    .values({ id: targetId, targetId, ...values })
    .onConflictDoUpdate({ target: touchUps.id, set: values });
}
