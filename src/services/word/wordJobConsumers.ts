import { downloadLayout } from '@/api/word';
import { listWaitingRequests, saveRecognizedLayout } from '@/database/layoutRepository';
import type { JobKind } from '@/domain/job';

import type { JobConsumer } from '../jobs/jobConsumer';

function createLayoutConsumer(kind: JobKind): JobConsumer {
  return {
    kind,
    async isWaiting({ database }, imageHash) {
      return (await listWaitingRequests(database.reader, kind, imageHash)).length > 0;
    },
    async storeResult({ api, database }, imageHash, { job }) {
      if (!job.layoutKey) throw new Error(`Job ${job.id} of kind ${kind} has no layoutKey`);
      const layout = await downloadLayout(api, job.layoutKey);
      await database.write(async (transaction) => {
        for (const request of await listWaitingRequests(transaction, kind, imageHash)) {
          await saveRecognizedLayout(transaction, request.pageId, request.originalDigest, layout);
        }
      });
    },
  };
}

export const wordJobConsumers: JobConsumer[] = [
  createLayoutConsumer('ocrWord'),
  createLayoutConsumer('eraseAndOcrWord'),
];
