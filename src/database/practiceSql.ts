// Expressions over a row of `mistakes`. Columns are written out, because drizzle omits the table
// name from the columns of a single-table query, which would uncorrelate these subqueries.
import { sql, type SQL } from 'drizzle-orm';

import { getDueCutoff, MASTERY_STREAK, type Mastery } from '@/domain/mastery';

const ownAttempts = sql`attempts where attempts.mistake_id = mistakes.id and attempts.deleted = 0`;

const lastWrongAt = sql`(select max(attempts.at) from ${ownAttempts} and attempts.correct = 0)`;

const streakAttempts = sql`${ownAttempts} and attempts.at > coalesce(${lastWrongAt}, '')`;

export const lastAttemptAt = sql<string | null>`(select max(attempts.at) from ${ownAttempts})`;

export const correctStreak = sql<number>`(select count(*) from ${streakAttempts})`;

export function matchMastery(mastery: Mastery): SQL {
  switch (mastery) {
    case 'new':
      return sql`${lastAttemptAt} is null`;
    case 'practising':
      return sql`(${lastAttemptAt} is not null and ${correctStreak} < ${MASTERY_STREAK})`;
    case 'mastered':
      return sql`${correctStreak} >= ${MASTERY_STREAK}`;
  }
}

/** Matches the mastered mistakes that completed their streak at or after `start`. */
export function matchMasteredSince(start: Date): SQL {
  const earlierStreak = sql`(select count(*) from ${streakAttempts} and attempts.at < ${start.toISOString()})`;
  return sql`(${matchMastery('mastered')} and ${earlierStreak} < ${MASTERY_STREAK})`;
}

export function matchDue(now: Date): SQL {
  const getCutoff = (streak: number) => getDueCutoff(streak, now).toISOString();
  const branches = Array.from(
    { length: MASTERY_STREAK },
    (_, streak) => sql`when ${streak} then ${getCutoff(streak)}`,
  );
  const cutoff = sql`case ${correctStreak} ${sql.join(branches, sql` `)} else ${getCutoff(MASTERY_STREAK)} end`;
  return sql`coalesce(${lastAttemptAt}, '') < ${cutoff}`;
}
