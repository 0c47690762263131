import { and, eq, isNull, ne, type SQL } from 'drizzle-orm';

import type { JobFailure } from '@/domain/job';
import type { PageStatus } from '@/domain/page';
import type { Stroke } from '@/domain/touchUp';

import type { Executor } from './database';
import { jobs, pages, touchUps } from './schema';
import { REPAIR_VERSION } from './sync/repairs';
import { matchTouchUp } from './touchUpRepository';

type PageRow = typeof pages.$inferSelect;

export interface Page extends PageRow {
  strokes: Stroke[];
  /** False once the page is done, and on a device that only received it through sync. */
  hasLocalJob: boolean;
  failure: JobFailure | null;
}

async function selectPages(executor: Executor, condition: SQL | undefined): Promise<Page[]> {
  const rows = await executor
    .select({ page: pages, strokes: touchUps.strokes, jobId: jobs.sequence, failure: jobs.failure })
    .from(pages)
    .leftJoin(touchUps, matchTouchUp(pages.id, pages.originalHash))
    .leftJoin(
      jobs,
      and(
        eq(jobs.kind, 'erase'),
        eq(jobs.imageHash, pages.originalHash),
        isNull(pages.processedHash),
      ),
    )
    .where(and(eq(pages.deleted, false), condition))
    .orderBy(pages.index);
  return rows.map(({ page, strokes, jobId, failure }) => ({
    ...page,
    strokes: strokes ?? [],
    hasLocalJob: jobId !== null,
    failure,
  }));
}

function matchUnprocessed(originalHash: string): SQL | undefined {
  return and(eq(pages.originalHash, originalHash), isNull(pages.processedHash));
}

export function listPages(executor: Executor, paperId: string): Promise<Page[]> {
  return selectPages(executor, eq(pages.paperId, paperId));
}

export async function findPage(executor: Executor, pageId: string): Promise<Page | null> {
  return (await selectPages(executor, eq(pages.id, pageId)))[0] ?? null;
}

export function listUnprocessedPages(executor: Executor, originalHash: string): Promise<Page[]> {
  return selectPages(executor, matchUnprocessed(originalHash));
}

export async function updatePage(
  transaction: Executor,
  pageId: string,
  changes: Partial<PageRow>,
): Promise<void> {
  await transaction.update(pages).set(changes).where(eq(pages.id, pageId));
}

/**
 * Updates the pages that still wait for the result of `originalHash`, if their status differs. A
 * job's progress is not a user's edit, so it must not beat another device's retake or deletion.
 */
export async function updateUnprocessedPages(
  transaction: Executor,
  originalHash: string,
  changes: Partial<PageRow> & { status: PageStatus },
): Promise<void> {
  await transaction
    .update(pages)
    .set({ ...changes, ...REPAIR_VERSION })
    .where(
      and(
        matchUnprocessed(originalHash),
        eq(pages.deleted, false),
        ne(pages.status, changes.status),
      ),
    );
}
