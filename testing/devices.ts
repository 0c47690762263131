import { randomUUID } from 'node:crypto';

import { signInWithTestCode } from '@dev/controls/accountControls';
import type { FakePlatform } from '@dev/fakes/fakePlatform';

import type { Executor } from '@/database/database';
import { getSyncState, type SyncState } from '@/domain/syncState';
import type { Session, SessionState } from '@/services/session/session';
import type { Workspace } from '@/services/workspace';

import type { TestServer } from './server';
import { createTestPlatform, openTestSession } from './session';

const SECONDS_PER_DAY = 86_400;
const DEVICE_PATH_PATTERN = /\/devices\/[^/]+/;

/** Gets each request's route, such as `PUT /sync`, and a function that sends the request. */
export type Interceptor = (route: string, send: () => Promise<Response>) => Promise<Response>;

const sendUnchanged: Interceptor = (_route, send) => send();

export const dropRequest: Interceptor = () => Promise.reject(new TypeError('Connection dropped'));

const devicesByUrl = new Map<string, Device>();
const sendToServer = globalThis.fetch;

// Each device's API address has a path prefix, by which its requests reach its own interceptor.
globalThis.fetch = async (input, init) => {
  const request = new Request(input, init);
  const device = [...devicesByUrl].find(([url]) => request.url.startsWith(url))?.[1];
  if (!device) return sendToServer(request);
  const url = new URL(request.url.replace(DEVICE_PATH_PATTERN, ''));
  const { method, headers } = request;
  const body = method === 'GET' ? undefined : await request.arrayBuffer();
  const route = `${method} /${url.pathname.split('/')[1]}`;
  return device.interceptor(route, () => sendToServer(url.href, { method, headers, body }));
};

/** A phone with its own database and files. It is offline except while a method connects it. */
export class Device {
  interceptor = dropRequest;

  private constructor(
    readonly platform: FakePlatform,
    public session: Session,
  ) {}

  static async open(server: TestServer): Promise<Device> {
    const apiUrl = `${server.apiUrl}/devices/${randomUUID()}`;
    const { platform, session } = await openTestSession(createTestPlatform(apiUrl));
    const device = new Device(platform, session);
    devicesByUrl.set(apiUrl, device);
    return device;
  }

  /** Returns two synced devices of one new account. */
  static async openPair(server: TestServer): Promise<[Device, Device]> {
    const [first, second] = [await Device.open(server), await Device.open(server)];
    await second.signIn(await first.signIn());
    return [first, second];
  }

  get state(): SessionState {
    return this.session.store.getState();
  }

  get workspace(): Workspace {
    return this.state.workspace;
  }

  get syncState(): SyncState {
    return getSyncState(this.state.sync.store.getState(), this.state.account !== null);
  }

  write<Result>(work: (transaction: Executor) => Promise<Result>): Promise<Result> {
    return this.workspace.database.write(work);
  }

  async runOnline<Result>(
    work: () => Promise<Result>,
    interceptor = sendUnchanged,
  ): Promise<Result> {
    this.interceptor = interceptor;
    try {
      return await work();
    } finally {
      this.interceptor = dropRequest;
    }
  }

  /** Signs in, by default to a new account, syncs, and returns the recipient. */
  signIn(recipient?: string): Promise<string> {
    return this.runOnline(async () => {
      const signedInRecipient = await signInWithTestCode(this, recipient);
      await this.state.sync.syncNow();
      return signedInRecipient;
    });
  }

  sync(interceptor?: Interceptor): Promise<void> {
    return this.runOnline(this.state.sync.syncNow, interceptor);
  }

  async restart(): Promise<void> {
    await this.session.close();
    this.session = (await openTestSession(this.platform)).session;
  }

  /** Ages the account's data on the server, and runs the purges. */
  async advanceServerDays(dayCount: number): Promise<void> {
    const token = await this.platform.secureStore.get(`sessionToken.${this.workspace.ownerId}`);
    const apiUrl = this.platform.apiUrl.replace(DEVICE_PATH_PATTERN, '');
    const response = await sendToServer(`${apiUrl}/dev/advance-time`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ seconds: dayCount * SECONDS_PER_DAY }),
    });
    expect(response.status).toBe(204);
  }
}

export async function syncInOrder(...devices: Device[]): Promise<void> {
  for (const device of devices) await device.sync();
}
