import * as keyValue from 'idb-keyval';
import { TextInput } from 'react-native';

import { expoSqlite } from '@/platform/sqlite';
import { registerApp } from '@/root/registerApp';
import { startSession } from '@/services/startSession';

import { exposeControls } from './controls';
import { createFakePlatform } from './fakes/fakePlatform';
import { getApiUrl } from './getApiUrl';

declare global {
  /** Set by a test run whose API is not on the default port. */
  var reblankApiUrl: string | undefined;
}

export function startPreview(): void {
  // react-native-web lacks this function, which the bottom sheet's text input calls on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  const apiUrl = globalThis.reblankApiUrl ?? getApiUrl(location.hostname);
  const platform = createFakePlatform(apiUrl, keyValue, expoSqlite);
  registerApp(async () => {
    const session = await startSession(platform);
    exposeControls(session);
    return session;
  });
}
