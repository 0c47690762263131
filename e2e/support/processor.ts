import type { Rectangle } from '@/domain/geometry';

import { API_URL } from './addresses';
import { expect, type App } from './app';

interface FakeProcessorSettings {
  behavior: 'succeed' | 'hang' | 'fail';
  delaySeconds?: number;
  spots?: Rectangle[];
  errorCode?: 'processing_failed' | 'no_text';
}

/** Calls a route of the server's dev entry as the app's guest or account. */
async function callDevRoute(app: App, method: string, route: string, body: object): Promise<void> {
  const response = await fetch(`${API_URL}/dev/${route}`, {
    method,
    headers: {
      Authorization: await app.control('getAuthorizationHeader'),
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(body),
  });
  expect(response.ok, `${method} /dev/${route} responded with ${response.status}`).toBe(true);
}

/** Sends the app's jobs to the fake processor. End a `hang` by setting another behaviour. */
export function setFakeProcessor(app: App, settings: FakeProcessorSettings): Promise<void> {
  return callDevRoute(app, 'PUT', 'processor', settings);
}

export function advanceServerTime(app: App, seconds: number): Promise<void> {
  return callDevRoute(app, 'POST', 'advance-time', { seconds });
}
