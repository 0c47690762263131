import { randomUUID } from 'expo-crypto';

import { insertPaper } from '@/database/paperWriter';
import type { PageImages } from '@/domain/page';
import type { SyncProgress } from '@/domain/syncState';

import type { ControlContext } from './context';
import { storeSeedPage, type SeedPage } from './pageControls';

/** Returns the last code that the dev server's fake senders received for `recipient`. */
export async function getTestCode(
  { platform }: Pick<ControlContext, 'platform'>,
  recipient: string,
): Promise<string> {
  const query = new URLSearchParams({ recipient });
  const response = await fetch(`${platform.apiUrl}/dev/code?${query}`);
  if (!response.ok) throw new Error(`GET /dev/code responded with status ${response.status}`);
  return ((await response.json()) as { code: string }).code;
}

/** Signs in as `recipient`, by default a new account, and returns the recipient. */
export async function signInWithTestCode(
  { session, platform }: Pick<ControlContext, 'session' | 'platform'>,
  recipient = `${randomUUID()}@example.com`,
): Promise<string> {
  const channel = recipient.includes('@') ? 'email' : 'phone';
  await session.requestCode({ channel, recipient });
  await session.signIn({ channel, recipient, code: await getTestCode({ platform }, recipient) });
  return recipient;
}

/** Runs a sync pass, and returns the state after it. */
export async function syncNow({ session }: ControlContext): Promise<SyncProgress> {
  const { sync } = session.store.getState();
  await sync.syncNow();
  return sync.store.getState();
}

export async function countStoredImages({ workspace }: ControlContext): Promise<number> {
  return (await workspace.images.list()).length;
}

/** Adds `paperCount` papers of `pageCount` pages, which all share the images of `page`. */
export async function seedPapersForSync(
  { workspace }: ControlContext,
  page: SeedPage,
  paperCount: number,
  pageCount: number,
): Promise<void> {
  const pageImages = Array<PageImages>(pageCount).fill(await storeSeedPage({ workspace }, page));
  await workspace.database.write(async (transaction) => {
    for (let index = 0; index < paperCount; index += 1) {
      const title = `Paper ${index + 1}`;
      await insertPaper(transaction, { title, subject: 'math', mode: 'erase' }, pageImages);
    }
  });
}
