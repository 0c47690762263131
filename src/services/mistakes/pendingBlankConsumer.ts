import {
  deleteObsoletePendingBlanks,
  listWaitingMistakes,
  saveBlank,
} from '@/database/pendingBlankRepository';
import { decodeImage } from '@/imaging/canvas';
import { cropToJpeg } from '@/imaging/crop';
import { withDisposal } from '@/imaging/drawing';

import type { JobConsumer } from '../jobs/jobConsumer';
import { renderInForeground } from '../renderInForeground';

/** Cuts the pending blanks out of an erased page. */
export const pendingBlankConsumer: JobConsumer = {
  kind: 'erase',
  async isWaiting({ database }, imageHash) {
    return (await listWaitingMistakes(database.reader, imageHash)).length > 0;
  },
  async storeResult({ database, images }, imageHash, { bytes }) {
    const waitingMistakes = await listWaitingMistakes(database.reader, imageHash);
    const crops = await renderInForeground(() =>
      withDisposal((track) => {
        const page = track(decodeImage(bytes));
        return waitingMistakes.map(({ id, region, ...size }) => ({
          id,
          jpeg: cropToJpeg(page, region, size),
        }));
      }),
    );
    const blankHashes = new Map<string, string>();
    for (const { id, jpeg } of crops) blankHashes.set(id, await images.put(jpeg));
    await database.write(async (transaction) => {
      for (const [id, blankHash] of blankHashes) await saveBlank(transaction, id, blankHash);
      await deleteObsoletePendingBlanks(transaction);
    });
  },
};
