import { listMistakeImageHashes, listPaperImageHashes } from '@/database/storageUsage';

import type { Storage } from './storage';

/** Bytes of images on the device. `other` is drafts and recently deleted items. */
export type StorageUsage = Record<'papers' | 'mistakes' | 'other', number>;

export async function getStorageUsage({ database, images }: Storage): Promise<StorageUsage> {
  const paperHashes = await listPaperImageHashes(database.reader);
  const mistakeHashes = await listMistakeImageHashes(database.reader);
  const usage = { papers: 0, mistakes: 0, other: 0 };
  for (const [hash, byteCount] of await images.getByteCounts()) {
    if (paperHashes.has(hash)) usage.papers += byteCount;
    else if (mistakeHashes.has(hash)) usage.mistakes += byteCount;
    else usage.other += byteCount;
  }
  return usage;
}
