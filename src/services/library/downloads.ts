import { ApiError, NetworkError } from '@/api/apiError';
import { downloadLibraryPage, type LibraryPaper } from '@/api/library';
import { getDownloadedPaperIds } from '@/database/downloadRepository';
import { findOrCreateFolder } from '@/database/folderRepository';
import { insertPaper } from '@/database/paperWriter';
import { isDiskFullError } from '@/domain/diskFull';
import type { PageImages } from '@/domain/page';
import { i18n } from '@/i18n';

import { storePageImages } from '../pages/pageImages';
import type { Storage } from '../storage';

export type DownloadFailure = 'offline' | 'diskFull' | 'removed' | 'vipEnded' | 'unknown';

interface DownloadOptions {
  signal?: AbortSignal;
  onProgress?: (storedPageCount: number) => void;
}

export function listDownloads({ database }: Storage): Promise<Record<string, string>> {
  return getDownloadedPaperIds(database.reader);
}

/** The folder's name in the current language, then the names that it may already have. */
function getFolderNames(): string[] {
  return [i18n.language, 'en', 'zh'].map((lng) => i18n.t('library:folderName', { lng }));
}

/**
 * Stores `paper` in the Downloaded folder and returns the Paper's id, which is that of the earlier
 * download if there is one. A failure or an abort creates no Paper.
 */
export async function downloadLibraryPaper(
  storage: Storage,
  paper: LibraryPaper,
  { signal, onProgress }: DownloadOptions = {},
): Promise<string> {
  const earlierPaperId = (await listDownloads(storage))[paper.id];
  if (earlierPaperId) return earlierPaperId;

  const pages: PageImages[] = [];
  for (const [index, size] of paper.pageSizes.entries()) {
    const jpeg = await downloadLibraryPage(storage.api, { id: paper.id, index }, signal);
    pages.push(await storePageImages(storage, size, jpeg, jpeg));
    onProgress?.(pages.length);
  }
  if (signal?.aborted) throw new Error(`The download of ${paper.id} was aborted`);

  return storage.database.write(async (transaction) => {
    // Sync may have brought another device's download in the meantime.
    const syncedPaperId = (await getDownloadedPaperIds(transaction))[paper.id];
    if (syncedPaperId) return syncedPaperId;
    const { title, subject, id: libraryPaperId } = paper;
    const folderId = await findOrCreateFolder(transaction, getFolderNames());
    const newPaper = { title, subject, folderId, libraryPaperId, mode: 'download' } as const;
    return (await insertPaper(transaction, newPaper, pages)).paperId;
  });
}

export function getDownloadFailure(error: unknown): DownloadFailure {
  if (error instanceof NetworkError) return 'offline';
  if (error instanceof ApiError && error.code === 'not_found') return 'removed';
  if (error instanceof ApiError && error.code === 'vip_required') return 'vipEnded';
  return isDiskFullError(error) ? 'diskFull' : 'unknown';
}
