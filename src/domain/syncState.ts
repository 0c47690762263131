export type SyncFailure =
  | 'offline'
  | 'unauthorized'
  | 'server'
  /** The account's storage limit stops an upload. */
  | 'storageFull'
  /** The account's row limit stops everything but deletions. */
  | 'rowLimit'
  /** The server refuses a row, or its image exists nowhere. */
  | 'refused'
  /** The device's storage cannot be written, as on a full disk. */
  | 'device';

export interface SyncProgress {
  isSyncing: boolean;
  /** Why the last pass failed. */
  failure: SyncFailure | null;
  dirtyRowCount: number;
  /** Images left in the running upload. */
  uploadCount: number;
  /** Images left in the running download. */
  downloadCount: number;
  lastSyncedAt: string | null;
}

export const INITIAL_SYNC_PROGRESS: SyncProgress = {
  isSyncing: false,
  failure: null,
  dirtyRowCount: 0,
  uploadCount: 0,
  downloadCount: 0,
  lastSyncedAt: null,
};

/** True once the device has the account's rows. A pass can refuse a push only after its pull. */
export function hasPulledRows({ lastSyncedAt, failure }: SyncProgress): boolean {
  const isPushRefused =
    failure === 'storageFull' || failure === 'rowLimit' || failure === 'refused';
  return lastSyncedAt !== null || isPushRefused;
}

export type SyncState = 'local' | 'uploading' | 'synced' | 'error';

/** `synced` means that the server has acknowledged every row, and therefore has its images. */
export function getSyncState(progress: SyncProgress, hasAccount: boolean): SyncState {
  if (!hasAccount) return 'local';
  if (progress.isSyncing) return 'uploading';
  if (progress.failure) return 'error';
  return progress.dirtyRowCount === 0 && progress.lastSyncedAt ? 'synced' : 'uploading';
}
