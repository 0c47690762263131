import {
  countOtherUnsyncedChanges,
  countPendingErasures,
  countUnsyncedMistakes,
  countUnsyncedPapers,
} from '@/database/sync/unsyncedRows';

import { countDraftPhotos } from '../scans/draft';
import type { Storage } from '../storage';
import type { SyncEngine } from '../sync/syncEngine';
import type { Session } from './session';

const SYNC_TIMEOUT_MS = 10_000;

/** Work that exists only on this device. */
export interface UnsyncedWork {
  kind: 'papers' | 'mistakes' | 'otherChanges' | 'pendingPages' | 'draftPhotos';
  count: number;
}

async function listUnsyncedWork(storage: Storage): Promise<UnsyncedWork[]> {
  const { reader } = storage.database;
  const work: UnsyncedWork[] = [
    { kind: 'papers', count: await countUnsyncedPapers(reader) },
    { kind: 'mistakes', count: await countUnsyncedMistakes(reader) },
    { kind: 'otherChanges', count: await countOtherUnsyncedChanges(reader) },
    { kind: 'pendingPages', count: await countPendingErasures(reader) },
    { kind: 'draftPhotos', count: await countDraftPhotos(storage) },
  ];
  return work.filter(({ count }) => count > 0);
}

/** A long upload continues after the timeout. */
async function syncWithTimeout(sync: SyncEngine): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, SYNC_TIMEOUT_MS);
  });
  await Promise.race([sync.syncNow(), timeout]);
  clearTimeout(timer);
}

/** Syncs, and signs out only if nothing would be lost. Returns what would be. */
export async function signOutIfSynced(session: Session): Promise<UnsyncedWork[]> {
  const { workspace, sync } = session.store.getState();
  await syncWithTimeout(sync);
  // The sync has learned that the account was deleted.
  if (session.store.getState().workspace !== workspace) return [];
  const unsyncedWork = await listUnsyncedWork(workspace);
  if (unsyncedWork.length === 0) await session.signOut();
  return unsyncedWork;
}
