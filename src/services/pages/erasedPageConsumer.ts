import { listUnprocessedPages, updateUnprocessedPages } from '@/database/pageRepository';
import { createThumbnail } from '@/imaging/thumbnail';

import type { JobConsumer } from '../jobs/jobConsumer';

export const erasedPageConsumer: JobConsumer = {
  kind: 'erase',
  async isWaiting({ database }, imageHash) {
    return (await listUnprocessedPages(database.reader, imageHash)).length > 0;
  },
  async storeResult({ database, images }, imageHash, { job, bytes }) {
    // The thumbnail comes first: it throws if the result is not an image.
    const thumbnailHash = await images.put(createThumbnail(bytes));
    const processedHash = await images.put(bytes);
    await database.write((transaction) =>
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
