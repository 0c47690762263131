import type { Platform } from '@/platform/platform';

import { reclaimStorage } from './cleanup/reclaimStorage';
import { configureConnectivity } from './connectivity';
import { loadPreferences } from './preferences';
import { openSession, type Session } from './session/session';

/** Everything that the app needs before its first screen. */
export async function startSession(platform: Platform): Promise<Session> {
  configureConnectivity(platform.apiUrl);
  await loadPreferences();
  const session = await openSession(platform);
  reclaimStorage(session.store.getState().workspace, new Date()).catch((error: unknown) =>
    console.warn('Storage was not reclaimed; the next launch tries again', error),
  );
  return session;
}
