import { addDays } from 'date-fns/addDays';

export interface DayTally {
  /** The start of a local day. */
  date: Date;
  rightCount: number;
  wrongCount: number;
}

/** Counts `attempts` for each of the `dayCount` local days that begin at `start`. */
export function countAttemptsByDay(
  attempts: readonly { correct: boolean; at: string }[],
  start: Date,
  dayCount: number,
): DayTally[] {
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addDays(start, index);
    const [from, until] = [date.toISOString(), addDays(date, 1).toISOString()];
    const dayAttempts = attempts.filter(({ at }) => at >= from && at < until);
    const rightCount = dayAttempts.filter(({ correct }) => correct).length;
    return { date, rightCount, wrongCount: dayAttempts.length - rightCount };
  });
}

/** Returns four evenly spaced round values from 0, the last of which is at least `maximum`. */
export function getAxisTicks(maximum: number): number[] {
  const minStep = Math.max(1, maximum / 3);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = Math.ceil(minStep / magnitude) * magnitude;
  return [0, step, 2 * step, 3 * step];
}
