import { Mutex } from 'async-mutex';
import { useState } from 'react';

import { PhotoRefusedError, type Sheet } from '@/domain/scan';
import { useWorkspace } from '@/hooks/useSession';
import { pickPhotos, type PhotoFile } from '@/platform/photos';
import { storePhoto } from '@/services/scans/photoImport';

type IntakeFailure = PhotoRefusedError['reason'] | 'notSaved' | 'notTaken' | 'notPicked';

type ImportOutcome = 'added' | 'cancelled' | 'failed';

export interface PhotoIntake {
  /** The photos that are taken or picked but not stored yet. */
  pendingCount: number;
  /** Why the latest capture, or a photo of the latest import, was not added. */
  failure: IntakeFailure | null;
  addCameraPhoto(takePhoto: () => Promise<PhotoFile>): Promise<void>;
  /** Resolves to `failed` if any picked photo was not added. */
  importPhotos(maxCount: number): Promise<ImportOutcome>;
}

/** Stores photos one at a time, in the order of their arrival, and passes each to `onSheet`. */
export function usePhotoIntake(onSheet: (sheet: Sheet) => Promise<void> | void): PhotoIntake {
  const workspace = useWorkspace();
  const [queue] = useState(() => new Mutex());
  const [pendingCount, setPendingCount] = useState(0);
  const [failure, setFailure] = useState<IntakeFailure | null>(null);

  async function addPhoto(photo: PhotoFile): Promise<boolean> {
    try {
      await queue.runExclusive(async () => onSheet(await storePhoto(workspace, photo)));
      return true;
    } catch (error) {
      setFailure(error instanceof PhotoRefusedError ? error.reason : 'notSaved');
      return false;
    }
  }

  async function runAsPending<Result>(work: () => Promise<Result>): Promise<Result> {
    setPendingCount((count) => count + 1);
    return work().finally(() => setPendingCount((count) => count - 1));
  }

  async function addCameraPhoto(takePhoto: () => Promise<PhotoFile>): Promise<void> {
    setFailure(null);
    await runAsPending(() => takePhoto().then(addPhoto)).catch(() => setFailure('notTaken'));
  }

  async function importPhotos(maxCount: number): Promise<ImportOutcome> {
    setFailure(null);
    const photos = await pickPhotos(maxCount).catch(() => setFailure('notPicked'));
    if (!photos) return 'failed';
    if (photos.length === 0) return 'cancelled';
    // Some Android pickers ignore the selection limit.
    const isOverLimit = photos.length > maxCount;
    if (isOverLimit) setFailure('pageLimit');
    const results = await Promise.all(
      photos.slice(0, maxCount).map((photo) => runAsPending(() => addPhoto(photo))),
    );
    return !isOverLimit && results.every(Boolean) ? 'added' : 'failed';
  }

  return { pendingCount, failure, addCameraPhoto, importPhotos };
}
