import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { randomUUID } from 'expo-crypto';

import * as attemptRepository from '@/database/attemptRepository';
import * as mistakeRepository from '@/database/mistakeRepository';
import { MASTERY_STREAK } from '@/domain/mastery';
import { EMPTY_FILTER, MASTERED_FILTER } from '@/domain/mistake';
import { countAttemptsByDay, type DayTally } from '@/domain/practiceChart';

import type { Storage } from '../storage';
import { sortBySubject } from './mistakes';

export type Attempt = attemptRepository.Attempt;

export interface AttemptResult {
  attemptId: string;
  mistakeId: string;
  correct: boolean;
  isNewlyMastered: boolean;
}

export function recordAttempt(
  { database }: Storage,
  mistakeId: string,
  correct: boolean,
  now = new Date(),
): Promise<AttemptResult> {
  return database.write(async (transaction) => {
    const mistake = await mistakeRepository.findMistake(transaction, mistakeId);
    if (!mistake) throw new Error(`Mistake ${mistakeId} does not exist`);
    // An attempt follows the earlier ones, even if a clock was ahead when they were made.
    const earliestTime = mistake.lastAttemptAt ? Date.parse(mistake.lastAttemptAt) + 1 : 0;
    const at = new Date(Math.max(now.getTime(), earliestTime)).toISOString();
    const attemptId = randomUUID();
    await attemptRepository.insertAttempt(transaction, mistakeId, { id: attemptId, correct, at });
    const isNewlyMastered = correct && mistake.correctStreak === MASTERY_STREAK - 1;
    return { attemptId, mistakeId, correct, isNewlyMastered };
  });
}

export function undoAttempt({ database }: Storage, attemptId: string): Promise<void> {
  return database.write((transaction) => attemptRepository.deleteAttempt(transaction, attemptId));
}

export function listAttempts({ database }: Storage, mistakeId: string): Promise<Attempt[]> {
  return attemptRepository.listAttempts(database.reader, mistakeId);
}

export function listDueMistakeIds({ database }: Storage, now: Date): Promise<string[]> {
  return mistakeRepository.listDueMistakeIds(database.reader, now);
}

export interface DueSummary {
  dueCount: number;
  /** The number of mistakes attempted today. None of them is still due. */
  doneCount: number;
}

export async function getDueSummary(
  { database: { reader } }: Storage,
  now: Date,
): Promise<DueSummary> {
  return {
    dueCount: await mistakeRepository.countDueMistakes(reader, now),
    doneCount: await attemptRepository.countMistakesAttemptedSince(reader, startOfDay(now)),
  };
}

export interface SubjectMastery extends mistakeRepository.SubjectCount {
  masteredCount: number;
}

export interface Progress {
  /** Oldest first; the last one is today. */
  days: DayTally[];
  newlyMasteredCount: number;
  subjects: SubjectMastery[];
}

export async function getProgress(
  { database: { reader } }: Storage,
  dayCount: number,
  now: Date,
): Promise<Progress> {
  const start = addDays(startOfDay(now), 1 - dayCount);
  const attempts = await attemptRepository.listAttemptsSince(reader, start);
  const totals = await mistakeRepository.countMistakesBySubject(reader, EMPTY_FILTER);
  const mastered = await mistakeRepository.countMistakesBySubject(reader, MASTERED_FILTER);
  return {
    days: countAttemptsByDay(attempts, start, dayCount),
    newlyMasteredCount: await mistakeRepository.countMistakesMasteredSince(reader, start),
    subjects: sortBySubject(totals).map((total) => ({
      ...total,
      masteredCount: mastered.find(({ subject }) => subject === total.subject)?.count ?? 0,
    })),
  };
}
