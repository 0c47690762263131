import { listReferencedImageHashes } from '@/database/imageReferences';

import type { Storage } from './storage';

// An image is stored before the row that references it, so a recent one may be about to be used.
const MIN_UNUSED_AGE_MS = 24 * 60 * 60 * 1000;

/** Deletes the images that no row references. */
export async function deleteUnusedImages(storage: Storage, now: number): Promise<void> {
  const referencedHashes = await listReferencedImageHashes(storage.database.reader);
  for (const { hash, modifiedAt } of await storage.images.list()) {
    if (!referencedHashes.has(hash) && now - modifiedAt > MIN_UNUSED_AGE_MS) {
      await storage.images.delete(hash);
    }
  }
}
