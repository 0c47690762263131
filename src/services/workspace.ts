import type { ApiClient } from '@/api/client';
import type { Platform } from '@/platform/platform';

import { subscribeToResume } from './connectivity';
import { createJobQueue, type JobQueue } from './jobs/jobQueue';
import { pendingBlankConsumer } from './mistakes/pendingBlankConsumer';
import { erasedPageConsumer } from './pages/erasedPageConsumer';
import { openStorage, type Storage } from './storage';
import { wordJobConsumers } from './word/wordJobConsumers';

/** An open `Storage` with its running job queue. */
export interface Workspace extends Storage {
  jobs: JobQueue;
  close(): Promise<void>;
}

export async function openWorkspace(
  ownerId: string,
  platform: Platform,
  api: ApiClient,
): Promise<Workspace> {
  const storage = await openStorage(ownerId, platform, api);
  const jobs = createJobQueue(storage, [
    erasedPageConsumer,
    pendingBlankConsumer,
    ...wordJobConsumers,
  ]);
  const unsubscribe = subscribeToResume(jobs.resume);
  jobs.resume();
  return {
    ...storage,
    jobs,
    async close() {
      unsubscribe();
      await jobs.stop();
      await storage.database.close();
    },
  };
}
