import { createStore, type StoreApi } from 'zustand';

import { createApiClient } from '@/api/client';
import type { Platform } from '@/platform/platform';

import { openWorkspace, type Workspace } from '../workspace';
import { createGuestCredentials } from './guestCredentials';

export interface SessionState {
  workspace: Workspace;
}

export interface Session {
  store: StoreApi<SessionState>;
  close(): Promise<void>;
}

export async function openSession(platform: Platform): Promise<Session> {
  const api = createApiClient(platform.apiUrl, createGuestCredentials(platform));
  const workspace = await openWorkspace('guest', platform, api);
  const store = createStore<SessionState>(() => ({ workspace }));
  return { store, close: () => store.getState().workspace.close() };
}
