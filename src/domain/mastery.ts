import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

export const MASTERY_STATES = ['new', 'practising', 'mastered'] as const;
export type Mastery = (typeof MASTERY_STATES)[number];

/** The number of consecutive correct attempts that masters a mistake. */
export const MASTERY_STREAK = 3;

/** What a mistake's attempts add up to. It is derived on every read and never stored. */
export interface PracticeState {
  /** The number of correct attempts since the last wrong one. */
  correctStreak: number;
  lastAttemptAt: string | null;
}

export function getMastery({ correctStreak, lastAttemptAt }: PracticeState): Mastery {
  if (lastAttemptAt === null) return 'new';
  return correctStreak >= MASTERY_STREAK ? 'mastered' : 'practising';
}

function getReviewIntervalDays(correctStreak: number): number {
  return [1, 2, 4][correctStreak] ?? 30;
}

/** Returns the start of the local day on which a mistake is due. A new one is due today. */
export function getDueDate({ correctStreak, lastAttemptAt }: PracticeState, now: Date): Date {
  if (lastAttemptAt === null) return startOfDay(now);
  return addDays(startOfDay(lastAttemptAt), getReviewIntervalDays(correctStreak));
}

/** A mistake with `correctStreak` is due if its last attempt precedes the returned time. */
export function getDueCutoff(correctStreak: number, now: Date): Date {
  return addDays(startOfDay(now), 1 - getReviewIntervalDays(correctStreak));
}
