import type { Platform } from '@/platform/platform';

import { configureConnectivity } from './connectivity';
import { loadPreferences } from './preferences';
import { openSession, type Session } from './session/session';

/** Everything that the app needs before its first screen. */
export async function startSession(platform: Platform): Promise<Session> {
  configureConnectivity(platform.apiUrl);
  await loadPreferences();
  return openSession(platform);
}
