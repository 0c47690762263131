import { enqueueJob } from '@/database/jobRepository';
import * as pageRepository from '@/database/pageRepository';

import type { Storage } from '../storage';
import type { Workspace } from '../workspace';

export type Page = pageRepository.Page;

export function listPages({ database }: Storage, paperId: string): Promise<Page[]> {
  return pageRepository.listPages(database.reader, paperId);
}

export function findPage({ database }: Storage, pageId: string): Promise<Page | null> {
  return pageRepository.findPage(database.reader, pageId);
}

/** Retries a failed page, or takes over a page that another device has not finished. */
export async function requestErasure({ database, jobs }: Workspace, page: Page): Promise<void> {
  await database.write(async (transaction) => {
    await enqueueJob(transaction, 'erase', page.originalHash);
    await pageRepository.updateUnprocessedPages(transaction, page.originalHash, {
      status: 'pending',
    });
  });
  jobs.resume();
}
