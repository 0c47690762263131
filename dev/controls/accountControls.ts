import { randomUUID } from 'expo-crypto';

import type { ControlContext } from './context';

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
