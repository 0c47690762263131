import { and, eq } from 'drizzle-orm';

import type { LayoutDocument } from '@/api/word';
import type { JobKind } from '@/domain/job';

import type { Executor } from './database';
import { enqueueJob, type Job } from './jobRepository';
import { jobs, layoutRequests, layouts, pages } from './schema';

export type LayoutRequest = typeof layoutRequests.$inferSelect;

export interface LayoutState {
  pageId: string;
  hasLayout: boolean;
  job: Job | null;
}

const isCurrentLayout = and(
  eq(layouts.id, pages.id),
  eq(layouts.originalHash, pages.originalHash),
  eq(layouts.deleted, false),
);
const isCurrentRequest = and(
  eq(layoutRequests.pageId, pages.id),
  eq(layoutRequests.originalDigest, pages.originalHash),
);

export async function listLayoutStates(
  executor: Executor,
  paperId: string,
): Promise<LayoutState[]> {
  const rows = await executor
    .select({ pageId: pages.id, layoutId: layouts.id, job: jobs })
    .from(pages)
    .leftJoin(layouts, isCurrentLayout)
    .leftJoin(layoutRequests, isCurrentRequest)
    .leftJoin(
      jobs,
      and(eq(jobs.kind, layoutRequests.jobKind), eq(jobs.imageHash, layoutRequests.inputDigest)),
    )
    .where(eq(pages.paperId, paperId));
  return rows.map(({ pageId, layoutId, job }) => ({ pageId, hasLayout: layoutId !== null, job }));
}

export async function findLayout(
  executor: Executor,
  pageId: string,
): Promise<LayoutDocument | null> {
  const row = await executor
    .select({ document: layouts.document })
    .from(pages)
    .innerJoin(layouts, isCurrentLayout)
    .where(eq(pages.id, pageId))
    .get();
  return row ? (row.document as LayoutDocument) : null;
}

export async function updateLayout(
  transaction: Executor,
  pageId: string,
  document: LayoutDocument,
): Promise<void> {
  await transaction.update(layouts).set({ document }).where(eq(layouts.id, pageId));
}

/** Replaces the page's request and queues its job. Call `jobs.resume()` after the commit. */
export async function saveLayoutRequest(
  transaction: Executor,
  request: LayoutRequest,
): Promise<void> {
  await transaction
    .insert(layoutRequests)
    .values(request)
    .onConflictDoUpdate({ target: layoutRequests.pageId, set: request });
  await enqueueJob(transaction, request.jobKind, request.inputDigest);
}

export async function deleteLayoutRequest(transaction: Executor, pageId: string): Promise<void> {
  await transaction.delete(layoutRequests).where(eq(layoutRequests.pageId, pageId));
}

export async function listWaitingRequests(
  executor: Executor,
  jobKind: JobKind,
  inputHash: string,
): Promise<LayoutRequest[]> {
  const rows = await executor
    .select({ request: layoutRequests })
    .from(layoutRequests)
    .innerJoin(pages, and(isCurrentRequest, eq(pages.deleted, false)))
    .where(and(eq(layoutRequests.jobKind, jobKind), eq(layoutRequests.inputDigest, inputHash)));
  return rows.map((row) => row.request);
}

/** Stores a newly recognised layout, which ends the page's request. */
export async function saveRecognizedLayout(
  transaction: Executor,
  pageId: string,
  originalHash: string,
  document: LayoutDocument,
): Promise<void> {
  const values = { originalHash, document, deleted: false };
  await transaction
    .insert(layouts)
    .values({ id: pageId, pageId, ...values })
    .onConflictDoUpdate({ target: layouts.id, set: values });
  await deleteLayoutRequest(transaction, pageId);
}
