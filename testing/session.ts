import { openSession, type Session } from '@/services/session/session';
import type { Workspace } from '@/services/workspace';

import { createFakePlatform, type FakePlatform } from '@dev/fakes/fakePlatform';
import { createMemoryStore } from '@dev/fakes/keyValueStore';
import { createMemorySqlite } from './memorySqlite';

// fetch refuses port 1 without opening a socket, so the app behaves as if it were offline.
const UNREACHABLE_API_URL = 'http://127.0.0.1:1';

export interface TestSession {
  session: Session;
  workspace: Workspace;
  platform: FakePlatform;
}

const openSessions: Session[] = [];

afterEach(async () => {
  for (const session of openSessions.splice(0)) await session.close();
});

export function createTestPlatform(apiUrl = UNREACHABLE_API_URL): FakePlatform {
  return createFakePlatform(apiUrl, createMemoryStore(), createMemorySqlite());
}

/** Opens a session that closes after the test. Pass an earlier `platform` to simulate a restart. */
export async function openTestSession(platform = createTestPlatform()): Promise<TestSession> {
  const session = await openSession(platform);
  openSessions.push(session);
  return { session, workspace: session.store.getState().workspace, platform };
}
