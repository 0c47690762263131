import { randomUUID } from 'expo-crypto';

import type { PageImages, PageStatus } from '@/domain/page';

import type { Executor } from './database';
import { enqueueJob } from './jobRepository';
import { updatePage } from './pageRepository';
import { pages, papers } from './schema';

export type NewPaper = Pick<
  typeof papers.$inferInsert,
  'title' | 'subject' | 'mode' | 'folderId' | 'libraryPaperId'
>;

/** Queues the page for erasing unless it has a processed image, and returns its status. */
async function enqueueIfUnprocessed(
  transaction: Executor,
  images: PageImages,
): Promise<PageStatus> {
  if (images.processedHash) return 'done';
  await enqueueJob(transaction, 'erase', images.originalHash);
  return 'pending';
}

/** Inserts a paper with its pages and their erase jobs. Call `jobs.resume()` after the commit. */
export async function insertPaper(
  transaction: Executor,
  paper: NewPaper,
  pageImages: PageImages[],
): Promise<{ paperId: string; pageIds: string[] }> {
  const paperId = randomUUID();
  const pageIds: string[] = [];
  await transaction.insert(papers).values({ ...paper, id: paperId, pageCount: pageImages.length });
  for (const [index, images] of pageImages.entries()) {
    const id = randomUUID();
    const status = await enqueueIfUnprocessed(transaction, images);
    await transaction.insert(pages).values({ ...images, id, paperId, index, status });
    pageIds.push(id);
  }
  return { paperId, pageIds };
}

/** Replaces a page's images after a retake or new corners. Call `jobs.resume()` after the commit. */
export async function replacePageImages(
  transaction: Executor,
  pageId: string,
  images: PageImages,
): Promise<void> {
  const status = await enqueueIfUnprocessed(transaction, images);
  await updatePage(transaction, pageId, { ...images, status, spots: [] });
}
