import { listUnprocessedPages, updateUnprocessedPages } from '@/database/pageRepository';

import type { JobConsumer } from '../jobs/jobConsumer';
import { storeThumbnail } from './pageImages';

export const erasedPageConsumer: JobConsumer = {
  kind: 'erase',
  async isWaiting({ database }, imageHash) {
    return (await listUnprocessedPages(database.reader, imageHash)).length > 0;
  },
  async storeResult(storage, imageHash, { job, bytes }) {
    // The thumbnail comes first: it throws if the result is not an image.
    const thumbnailHash = await storeThumbnail(storage, bytes);
    const processedHash = await storage.images.put(bytes);
    await storage.database.write((transaction) =>
      updateUnprocessedPages(transaction, imageHash, {
        status: 'done',
        processedHash,
        thumbnailHash,
        spots: job.spots,
      }),
    );
  },
  storeStatus: (transaction, imageHash, status) =>
    updateUnprocessedPages(transaction, imageHash, { status }),
};
