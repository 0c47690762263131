import { listReferencedImageHashes } from '@/database/imageReferences';

import type { Storage } from '../storage';

// An image is stored before the row that references it, so a recent one may be about to be used.
const MIN_UNUSED_AGE_MS = 24 * 60 * 60 * 1000;

/** Deletes the images that no row references. */
export async function deleteUnusedImages({ database, images }: Storage, now: Date): Promise<void> {
  // In a transaction, so that a reference cannot move between two tables while they are read.
  const referencedHashes = await database.write(listReferencedImageHashes);
  for (const hash of await images.list()) {
    if (referencedHashes.has(hash)) continue;
    const ageMs = now.getTime() - (await images.getStoredAt(hash));
    if (ageMs > MIN_UNUSED_AGE_MS) await images.delete(hash);
  }
}
