import { StackActions } from '@react-navigation/native';

import { navigationRef } from '@/navigation/navigationRef';
import type { RootStackParamList } from '@/navigation/routes';
import { preferencesStore, type Preferences } from '@/services/preferences';

import type { ControlContext } from './context';

export function setPreferences(_context: ControlContext, changes: Partial<Preferences>): void {
  preferencesStore.setState(changes);
}

export function openScreen(
  _context: ControlContext,
  name: keyof RootStackParamList,
  params?: object,
): void {
  navigationRef.dispatch(StackActions.push(name, params));
}

export function setDiskFull({ platform }: ControlContext, isFull: boolean): void {
  platform.documents.isFull = isFull;
  platform.cache.isFull = isFull;
}

/** Returns the header with which the current guest or account calls the API. */
export async function getAuthorizationHeader({ workspace }: ControlContext): Promise<string> {
  let header = '';
  await workspace.api.GET('/health', {
    middleware: [
      {
        onResponse({ request }) {
          header = request.headers.get('Authorization') ?? '';
        },
      },
    ],
  });
  return header;
}
