import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { ApiError, NetworkError } from '@/api/apiError';
import { findAccount, saveSyncProgress } from '@/database/accountRepository';
import { countDirtyRows, includesSyncedTable } from '@/database/sync/syncRows';
import { INITIAL_SYNC_PROGRESS, type SyncFailure, type SyncProgress } from '@/domain/syncState';

import { subscribeToResume } from '../connectivity';
import type { Storage } from '../storage';
import { createImageDownloader } from './imageDownloader';
import { pullChanges } from './pull';
import { pushChanges } from './push';

const CHANGE_DELAY_MS = 1500;
const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 300_000;

export interface SyncEngine {
  store: StoreApi<SyncProgress>;
  /** Syncs now, and from then on after changes, on foreground and on reconnection. */
  start(): void;
  /** Resolves when a pass that began after the call has ended. A failure goes to `store`. */
  syncNow(): Promise<void>;
  /** Resolves once the engine no longer touches the storage. */
  stop(): Promise<void>;
}

/** Runs `task` one at a time. The calls that wait for the running task share the next run. */
function serializeTask(task: () => Promise<void>, mutex: Mutex): () => Promise<void> {
  let nextRun: Promise<void> | null = null;
  return () =>
    (nextRun ??= mutex.runExclusive(() => {
      nextRun = null;
      return task();
    }));
}

function getFailure(error: unknown): SyncFailure {
  if (error instanceof NetworkError) return 'offline';
  if (error instanceof ApiError) return error.status === 401 ? 'unauthorized' : 'server';
  return 'device';
}

export function createSyncEngine(storage: Storage): SyncEngine {
  const { database } = storage;
  const store = createStore(() => INITIAL_SYNC_PROGRESS);
  const downloadImages = createImageDownloader(storage, (downloadCount) =>
    store.setState({ downloadCount }),
  );
  const mutexes = { rows: new Mutex(), images: new Mutex(), changes: new Mutex() };
  const syncNow = serializeTask(runPass, mutexes.rows);
  const requestDownloads = serializeTask(runDownloads, mutexes.images);
  const requestChangeCheck = serializeTask(checkForChanges, mutexes.changes);
  let lifecycle: 'new' | 'started' | 'stopped' = 'new';
  const unsubscribers: (() => void)[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  function schedulePass(delayMs: number): void {
    clearTimeout(timer);
    if (lifecycle === 'started') timer = setTimeout(syncNow, delayMs);
  }

  function recordFailure(failure: SyncFailure): void {
    store.setState({ failure });
    if (failure === 'unauthorized') return;
    schedulePass(retryDelayMs);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  function recordError(error: unknown): void {
    if (lifecycle === 'stopped') return;
    const failure = getFailure(error);
    if (failure === 'device') console.warn('Sync could not read or write the storage', error);
    recordFailure(failure);
  }

  async function checkForChanges(): Promise<void> {
    if (lifecycle !== 'started') return;
    try {
      const dirtyRowCount = await countDirtyRows(database.reader);
      const lastSyncedAt = (await findAccount(database.reader))?.lastSyncedAt ?? null;
      store.setState({ dirtyRowCount, lastSyncedAt });
      if (dirtyRowCount > 0 && !store.getState().isSyncing) schedulePass(CHANGE_DELAY_MS);
    } catch (error) {
      recordError(error);
    }
  }

  function handleChange(tableNames: ReadonlySet<string>): void {
    if (includesSyncedTable(tableNames)) void requestChangeCheck();
  }

  async function runDownloads(): Promise<void> {
    if (lifecycle !== 'started') return;
    try {
      await downloadImages();
      if (!store.getState().failure) retryDelayMs = FIRST_RETRY_DELAY_MS;
    } catch (error) {
      recordError(error);
    }
  }

  /** Returns why some rows could not be pushed, if any. */
  async function syncRows(): Promise<SyncFailure | null> {
    await pullChanges(storage);
    const { pushedCount, failure } = await pushChanges(storage, (uploadCount) =>
      store.setState({ uploadCount }),
    );
    // Gets what other devices pushed meanwhile, and repairs what the push merged.
    if (pushedCount > 0) await pullChanges(storage);
    if (!failure) {
      const lastSyncedAt = new Date().toISOString();
      await database.write((transaction) => saveSyncProgress(transaction, { lastSyncedAt }));
    }
    return failure;
  }

  async function runPass(): Promise<void> {
    if (lifecycle !== 'started') return;
    clearTimeout(timer);
    store.setState({ isSyncing: true });
    try {
      await requestChangeCheck();
      const failure = await syncRows();
      await requestChangeCheck();
      if (failure) recordFailure(failure);
      else store.setState({ failure });
      if (!failure && store.getState().dirtyRowCount > 0) schedulePass(CHANGE_DELAY_MS);
      void requestDownloads();
    } catch (error) {
      recordError(error);
    }
    store.setState({ isSyncing: false });
  }

  return {
    store,
    start() {
      if (lifecycle === 'new') {
        lifecycle = 'started';
        unsubscribers.push(database.subscribe(handleChange), subscribeToResume(syncNow));
      }
      void syncNow();
    },
    syncNow,
    async stop() {
      lifecycle = 'stopped';
      clearTimeout(timer);
      unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
      for (const mutex of Object.values(mutexes)) await mutex.waitForUnlock();
    },
  };
}
