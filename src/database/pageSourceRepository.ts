import { and, eq, notExists } from 'drizzle-orm';

import type { PaperMode } from '@/domain/page';
import type { Sheet } from '@/domain/scan';

import type { Executor } from './database';
import { pages, pageSources, papers } from './schema';

export async function getPaperMode(executor: Executor, paperId: string): Promise<PaperMode> {
  const [paper] = await executor
    .select({ mode: papers.mode })
    .from(papers)
    .where(eq(papers.id, paperId));
  if (!paper) throw new Error(`Paper not found: paperId=${paperId}`);
  return paper.mode;
}

export async function findPageSource(
  executor: Executor,
  pageId: string,
  originalHash: string,
): Promise<Sheet | null> {
  const [source] = await executor
    .select()
    .from(pageSources)
    .where(and(eq(pageSources.pageId, pageId), eq(pageSources.originalHash, originalHash)));
  return source ? { ...source, dividers: [] } : null;
}

export async function savePageSource(
  transaction: Executor,
  pageId: string,
  originalHash: string,
  sheet: Sheet,
): Promise<void> {
  await transaction.delete(pageSources).where(eq(pageSources.pageId, pageId));
  await transaction.insert(pageSources).values({ ...sheet, pageId, originalHash });
}

/** Deletes the sources of pages that were deleted, or replaced on another device. */
export async function deleteObsoletePageSources(transaction: Executor): Promise<void> {
  const currentPage = transaction
    .select({ id: pages.id })
    .from(pages)
    .where(
      and(
        eq(pages.id, pageSources.pageId),
        eq(pages.originalHash, pageSources.originalHash),
        eq(pages.deleted, false),
      ),
    );
  await transaction.delete(pageSources).where(notExists(currentPage));
}
