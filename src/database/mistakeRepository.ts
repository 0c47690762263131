import { and, count, desc, eq, getTableColumns, isNull, or, sql, type SQL } from 'drizzle-orm';

import type { JobFailure } from '@/domain/job';
import type { PracticeState } from '@/domain/mastery';
import type { MistakeFilter } from '@/domain/mistake';
import type { PageStatus } from '@/domain/page';
import type { Subject } from '@/domain/subject';
import type { Stroke } from '@/domain/touchUp';

import type { Executor } from './database';
import { matchAny } from './jsonSql';
import {
  correctStreak,
  lastAttemptAt,
  matchDue,
  matchMasteredSince,
  matchMastery,
} from './practiceSql';
import { attempts, jobs, mistakes, pages, papers, pendingBlanks, touchUps } from './schema';
import { matchTouchUp } from './touchUpRepository';

type MistakeRow = typeof mistakes.$inferSelect;
export type NewMistake = typeof mistakes.$inferInsert;

export interface Mistake extends MistakeRow, PracticeState {
  strokes: Stroke[];
  /** The state of the blank. */
  status: PageStatus;
  /** False once the blank exists, and on a device that received the mistake through sync. */
  hasLocalJob: boolean;
  failure: JobFailure | null;
}

export interface SubjectCount {
  subject: Subject;
  count: number;
}

const isLive = eq(mistakes.deleted, false);
const NEWEST_FIRST = desc(mistakes.createdAt);

function matchFilter({ tagIds, mastery }: MistakeFilter): SQL | undefined {
  // A substring search is exact for a UUID, and faster than parsing each row's JSON.
  const tagConditions = tagIds.map((tagId) => sql`instr(${mistakes.tagIds}, ${tagId}) > 0`);
  return and(isLive, or(...tagConditions), mastery ? matchMastery(mastery) : undefined);
}

async function selectMistakes(
  executor: Executor,
  condition: SQL | undefined,
  limit: number,
): Promise<Mistake[]> {
  const rows = await executor
    .select({
      ...getTableColumns(mistakes),
      correctStreak,
      lastAttemptAt,
      strokes: touchUps.strokes,
      jobStatus: jobs.status,
      failure: jobs.failure,
    })
    .from(mistakes)
    .leftJoin(touchUps, matchTouchUp(mistakes.id, mistakes.originalHash))
    .leftJoin(
      pendingBlanks,
      and(isNull(mistakes.blankHash), eq(pendingBlanks.mistakeId, mistakes.id)),
    )
    .leftJoin(jobs, and(eq(jobs.kind, 'erase'), eq(jobs.imageHash, pendingBlanks.imageHash)))
    .where(and(isLive, condition))
    .orderBy(NEWEST_FIRST)
    .limit(limit);
  return rows.map(({ strokes, jobStatus, ...row }) => ({
    ...row,
    strokes: strokes ?? [],
    status: row.blankHash ? 'done' : (jobStatus ?? 'pending'),
    hasLocalJob: jobStatus !== null,
  }));
}

export async function findMistake(executor: Executor, id: string): Promise<Mistake | null> {
  return (await selectMistakes(executor, eq(mistakes.id, id), 1))[0] ?? null;
}

export function listMistakesById(executor: Executor, ids: readonly string[]): Promise<Mistake[]> {
  return selectMistakes(executor, matchAny(mistakes.id, ids), ids.length);
}

export function listSubjectMistakes(
  executor: Executor,
  subject: Subject,
  filter: MistakeFilter,
  limit: number,
): Promise<Mistake[]> {
  return selectMistakes(executor, and(eq(mistakes.subject, subject), matchFilter(filter)), limit);
}

/** The fields that a selection needs of a mistake that may not be loaded. */
export type MistakeReference = Pick<MistakeRow, 'id' | 'subject'>;

export function listMistakeReferences(
  executor: Executor,
  filter: MistakeFilter,
): Promise<MistakeReference[]> {
  return executor
    .select({ id: mistakes.id, subject: mistakes.subject })
    .from(mistakes)
    .where(matchFilter(filter))
    .orderBy(NEWEST_FIRST);
}

/** Lists the due mistakes, newest first, with those that have no blank yet at the end. */
export async function listDueMistakeIds(executor: Executor, now: Date): Promise<string[]> {
  const rows = await executor
    .select({ id: mistakes.id })
    .from(mistakes)
    .where(and(isLive, matchDue(now)))
    .orderBy(isNull(mistakes.blankHash), NEWEST_FIRST);
  return rows.map(({ id }) => id);
}

async function countWhere(executor: Executor, condition: SQL | undefined): Promise<number> {
  const [row] = await executor.select({ count: count() }).from(mistakes).where(condition);
  return row?.count ?? 0;
}

export function countMistakes(executor: Executor, filter: MistakeFilter): Promise<number> {
  return countWhere(executor, matchFilter(filter));
}

export function countDueMistakes(executor: Executor, now: Date): Promise<number> {
  return countWhere(executor, and(isLive, matchDue(now)));
}

export function countMistakesMasteredSince(executor: Executor, start: Date): Promise<number> {
  return countWhere(executor, and(isLive, matchMasteredSince(start)));
}

export function countMistakesWithoutBlank(executor: Executor, ids: string[]): Promise<number> {
  return countWhere(executor, and(isLive, isNull(mistakes.blankHash), matchAny(mistakes.id, ids)));
}

export function countMistakesBySubject(
  executor: Executor,
  filter: MistakeFilter,
): Promise<SubjectCount[]> {
  return executor
    .select({ subject: mistakes.subject, count: count() })
    .from(mistakes)
    .where(matchFilter(filter))
    .groupBy(mistakes.subject);
}

export function listPaperMistakes(
  executor: Executor,
  paperId: string,
): Promise<Pick<MistakeRow, 'id' | 'sourcePageId' | 'cropRect' | 'tagIds'>[]> {
  const { id, sourcePageId, cropRect, tagIds } = mistakes;
  return executor
    .select({ id, sourcePageId, cropRect, tagIds })
    .from(pages)
    .innerJoin(mistakes, eq(mistakes.sourcePageId, pages.id))
    .where(and(isLive, eq(pages.paperId, paperId)));
}

export async function findLatestSubject(executor: Executor): Promise<Subject | undefined> {
  const [row] = await executor
    .select({ subject: mistakes.subject })
    .from(mistakes)
    .where(isLive)
    .orderBy(NEWEST_FIRST)
    .limit(1);
  return row?.subject;
}

export type SourcePaper = Pick<typeof papers.$inferSelect, 'id' | 'title'>;

/** Returns the paper that a mistake was cut from, or null if it has none or it was deleted. */
export async function findSourcePaper(
  executor: Executor,
  mistakeId: string,
): Promise<SourcePaper | null> {
  const [paper] = await executor
    .select({ id: papers.id, title: papers.title })
    .from(mistakes)
    .innerJoin(pages, eq(pages.id, mistakes.sourcePageId))
    .innerJoin(papers, eq(papers.id, pages.paperId))
    .where(and(eq(mistakes.id, mistakeId), eq(papers.deleted, false)));
  return paper ?? null;
}

export async function insertMistake(transaction: Executor, mistake: NewMistake): Promise<void> {
  await transaction.insert(mistakes).values(mistake);
}

export async function updateMistake(
  transaction: Executor,
  id: string,
  changes: Partial<MistakeRow>,
): Promise<void> {
  await transaction.update(mistakes).set(changes).where(eq(mistakes.id, id));
}

/** Soft-deletes mistakes with their attempts and touch-ups. */
export async function deleteMistakes(transaction: Executor, ids: string[]): Promise<void> {
  const changes = { deleted: true };
  await transaction.update(mistakes).set(changes).where(matchAny(mistakes.id, ids));
  // An undone attempt keeps its timestamp, so that sync never restores it with the mistake.
  await transaction
    .update(attempts)
    .set(changes)
    .where(and(eq(attempts.deleted, false), matchAny(attempts.mistakeId, ids)));
  await transaction.update(touchUps).set(changes).where(matchAny(touchUps.id, ids));
}
