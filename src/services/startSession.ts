import type { Platform } from '@/platform/platform';

import { configureConnectivity } from './connectivity';
import { purgeDeletedRows } from './papers/purge';
import { loadPreferences } from './preferences';
import { deleteUnusedPageSources } from './scans/savedPages';
import { openSession, type Session } from './session/session';
import type { Storage } from './storage';
import { deleteUnusedImages } from './unusedImages';

async function reclaimStorage(storage: Storage): Promise<void> {
  await purgeDeletedRows(storage, new Date());
  await deleteUnusedPageSources(storage);
  await deleteUnusedImages(storage, Date.now());
}

/** Everything that the app needs before its first screen. */
export async function startSession(platform: Platform): Promise<Session> {
  configureConnectivity(platform.apiUrl);
  await loadPreferences();
  const session = await openSession(platform);
  reclaimStorage(session.store.getState().workspace).catch((error: unknown) =>
    console.warn('Storage was not reclaimed; the next launch tries again', error),
  );
  return session;
}
