import { ApiError } from '@/api/apiError';
import { listSyncedImageHashes } from '@/database/sync/syncRows';

import type { Storage } from '../storage';
import { transferImages } from './transferImages';

/** Returns a function that downloads the images of synced rows that the device lacks. */
export function createImageDownloader(
  { database, images }: Storage,
  reportRemainingCount: (count: number) => void,
): () => Promise<void> {
  // Listing thousands of files is slow on a phone, so it happens once.
  let localHashes: Set<string> | undefined;

  async function downloadImage(hash: string): Promise<void> {
    try {
      await images.ensureLocal(hash);
      localHashes?.add(hash);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 404)) throw error;
      // One lost image must not stop the others. The next pass asks for it again.
      console.warn(`The server does not have image ${hash}`);
    }
  }

  return async () => {
    const knownHashes = (localHashes ??= new Set(await images.list()));
    const hashes = await listSyncedImageHashes(database.reader);
    const missingHashes = hashes.filter((hash) => !knownHashes.has(hash));
    await transferImages(missingHashes, downloadImage, reportRemainingCount);
  };
}
