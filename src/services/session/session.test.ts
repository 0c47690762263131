import { seedPaper } from '@dev/controls/pageControls';
import { Device, dropRequest, syncInOrder, type Interceptor } from '@testing/devices';
import { createTestImage } from '@testing/images';
import { startTestServer } from '@testing/server';
import {
  addAttempt,
  addFolder,
  addMistake,
  addPaper,
  addTouchUp,
  listTitles,
  readImage,
} from '@testing/syncedRows';
import { waitUntil } from '@testing/waitUntil';

import { signOutIfSynced } from './safeSignOut';

const server = startTestServer();

async function openSignedInDevice(): Promise<[Device, string]> {
  const device = await Device.open(server);
  return [device, await device.signIn()];
}

async function listTitlesOnServer(recipient: string): Promise<string[]> {
  const device = await Device.open(server);
  await device.signIn(recipient);
  return listTitles(device);
}

function listImageFiles({ platform }: Device, ownerId: string): Promise<unknown[]> {
  return platform.documents.list(`owners/${ownerId}/images`);
}

function signOut(device: Device): Promise<void> {
  return device.runOnline(device.session.signOut);
}

describe('sign-in', () => {
  test('uploads the guest’s papers and adds them to those of the account', async () => {
    const [phone, recipient] = await openSignedInDevice();
    await addPaper(phone, 'From the account');
    await phone.sync();
    const tablet = await Device.open(server);
    await addPaper(tablet, 'From the guest');
    await tablet.signIn(recipient);
    expect(await listTitlesOnServer(recipient)).toEqual(['From the account', 'From the guest']);
  });

  test('lasts through a restart without a connection', async () => {
    const [phone, recipient] = await openSignedInDevice();
    await phone.restart();
    expect(phone.state.account?.email).toBe(recipient);
  });

  test('that fails after the token is stored leaves a guest with all its papers', async () => {
    const phone = await Device.open(server);
    await addPaper(phone, 'Algebra');
    jest.spyOn(phone.workspace.database, 'write').mockRejectedValueOnce(new Error('Disk full'));
    await expect(phone.signIn()).rejects.toThrow('Disk full');
    await phone.restart();
    expect([phone.state.account, await listTitles(phone)]).toEqual([null, ['Algebra']]);
  });

  test('with another spelling of the number reaches the same account', async () => {
    const phone = await Device.open(server);
    await addPaper(phone, 'Algebra');
    await phone.signIn('+86 138-0013-2468');
    expect(await listTitlesOnServer('１３８００１３２４６８')).toEqual(['Algebra']);
  });
});

describe('an expired session', () => {
  let phone: Device;
  let recipient: string;

  beforeEach(async () => {
    [phone, recipient] = await openSignedInDevice();
    await addPaper(phone, 'Unsynced');
    await phone.advanceServerDays(181);
    await phone.sync();
  });

  test('keeps the data on the device', async () => {
    expect([phone.state.isExpired, await listTitles(phone)]).toEqual([true, ['Unsynced']]);
  });

  test('syncs after the next sign-in', async () => {
    await phone.signIn(recipient);
    expect([phone.state.isExpired, await listTitlesOnServer(recipient)]).toEqual([
      false,
      ['Unsynced'],
    ]);
  });

  test('does not give its data to another account', async () => {
    await expect(phone.signIn('other@example.com')).rejects.toThrow('must sign out');
    expect(await listTitlesOnServer('other@example.com')).toEqual([]);
  });
});

test('a device restored from a backup, without its token, asks for sign-in', async () => {
  const [phone] = await openSignedInDevice();
  await phone.platform.secureStore.delete(`sessionToken.${phone.workspace.ownerId}`);
  await phone.restart();
  await phone.sync();
  expect(phone.state.isExpired).toBe(true);
});

describe('sign-out', () => {
  test('removes the account’s rows, images and token from the device', async () => {
    const [phone] = await openSignedInDevice();
    const { ownerId } = phone.workspace;
    await addPaper(phone, 'Algebra');
    await signOut(phone);

    const connection = await phone.platform.sqlite.open(`${ownerId}.db`);
    expect(await connection.execute('select name from sqlite_master', [])).toEqual([]);
    expect(await listImageFiles(phone, ownerId)).toEqual([]);
    expect(await phone.platform.secureStore.get(`sessionToken.${ownerId}`)).toBeNull();
  });

  test('clears the image library’s copies of the photos', async () => {
    const [phone] = await openSignedInDevice();
    const clearImageCache = jest.spyOn(phone.platform, 'clearImageCache');
    await signOut(phone);
    expect(clearImageCache).toHaveBeenCalledTimes(1);
  });

  test('revokes the token', async () => {
    const [phone] = await openSignedInDevice();
    const token = await phone.platform.secureStore.get(`sessionToken.${phone.workspace.ownerId}`);
    await signOut(phone);
    const headers = { Authorization: `Bearer ${token}` };
    expect((await fetch(`${server.apiUrl}/account`, { headers })).status).toBe(401);
  });

  test('that cannot be recorded changes nothing', async () => {
    const [phone, recipient] = await openSignedInDevice();
    const { originalHash } = await addPaper(phone, 'Algebra');
    phone.platform.documents.isFull = true;
    await expect(signOut(phone)).rejects.toThrow('ENOSPC');
    await phone.restart();
    expect([phone.state.account?.email, await readImage(phone, originalHash)]).toEqual([
      recipient,
      'Algebra original',
    ]);
  });

  test('that is interrupted while it deletes finishes at the next launch', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const [phone] = await openSignedInDevice();
    const { ownerId } = phone.workspace;
    await addPaper(phone, 'Algebra');
    jest
      .spyOn(phone.platform.documents, 'deleteDirectory')
      .mockRejectedValueOnce(new Error('Killed'));
    await signOut(phone);
    expect(await listImageFiles(phone, ownerId)).toHaveLength(3);
    await phone.restart();
    expect(await listImageFiles(phone, ownerId)).toEqual([]);
  });

  test('a response that arrives afterwards writes nothing', async () => {
    const [phone, tablet] = await Device.openPair(server);
    await addPaper(phone, 'Algebra');
    await phone.sync();
    const { ownerId } = tablet.workspace;
    let signingOut: Promise<void> | undefined;
    const delayResponse: Interceptor = async (_route, send) => {
      const response = await send();
      signingOut ??= tablet.session.signOut();
      await waitUntil(() => expect(tablet.state.account).toBeNull());
      return response;
    };

    await tablet.runOnline(() => tablet.state.sync.syncNow().then(() => signingOut), delayResponse);

    expect([await listTitles(tablet), await listImageFiles(tablet, ownerId)]).toEqual([[], []]);
  });

  test('a second account never sees or uploads the first one’s papers', async () => {
    const [phone] = await openSignedInDevice();
    await addPaper(phone, 'Synced');
    await phone.sync();
    await addPaper(phone, 'Unsynced');
    await signOut(phone);
    const secondRecipient = await phone.signIn();
    expect([await listTitles(phone), await listTitlesOnServer(secondRecipient)]).toEqual([[], []]);
  });
});

describe('a safe sign-out', () => {
  test('uploads the unsynced papers first', async () => {
    const [phone, recipient] = await openSignedInDevice();
    await addPaper(phone, 'Algebra');
    await phone.runOnline(() => signOutIfSynced(phone.session));
    expect([phone.state.account, await listTitlesOnServer(recipient)]).toEqual([null, ['Algebra']]);
  });

  test('without a connection keeps the account and names what would be lost', async () => {
    const [phone, recipient] = await openSignedInDevice();
    const paper = await addPaper(phone, 'Algebra');
    const mistakeId = await addMistake(phone);
    await phone.sync();
    await addTouchUp(phone, paper);
    await addAttempt(phone, mistakeId);
    await addFolder(phone, 'Finals');
    await seedPaper(phone, {}, [{ original: createTestImage() }]);

    expect(await signOutIfSynced(phone.session)).toEqual([
      { kind: 'papers', count: 2 },
      { kind: 'mistakes', count: 1 },
      { kind: 'otherChanges', count: 1 },
      { kind: 'pendingPages', count: 1 },
    ]);
    expect(phone.state.account?.email).toBe(recipient);
  });
});

describe('account deletion', () => {
  test('leaves nothing on the device or for a new sign-in', async () => {
    const [phone, recipient] = await openSignedInDevice();
    await addPaper(phone, 'Algebra');
    await phone.sync();
    await phone.runOnline(phone.session.deleteAccount);
    expect([phone.state.account, await listTitles(phone)]).toEqual([null, []]);
    expect(await listTitlesOnServer(recipient)).toEqual([]);
  });

  test('without a connection keeps everything', async () => {
    const [phone] = await openSignedInDevice();
    await addPaper(phone, 'Algebra');
    await expect(phone.session.deleteAccount()).rejects.toThrow('No response');
    expect(await listTitles(phone)).toEqual(['Algebra']);
  });

  test('succeeds on the retry after a lost response', async () => {
    const [phone] = await openSignedInDevice();
    const attempt = phone.runOnline(phone.session.deleteAccount, async (route, send) => {
      await send();
      return dropRequest(route, send);
    });
    await expect(attempt).rejects.toThrow('No response');
    await phone.runOnline(phone.session.deleteAccount);
    expect(phone.state.account).toBeNull();
  });

  test('removes the data from another device at its next sync', async () => {
    const [phone, tablet] = await Device.openPair(server);
    await addPaper(phone, 'Algebra');
    await syncInOrder(phone, tablet);
    await phone.runOnline(phone.session.deleteAccount);
    await tablet.sync();
    await waitUntil(() => expect(tablet.state.wasAccountDeleted).toBe(true));
    expect([tablet.state.account, await listTitles(tablet)]).toEqual([null, []]);
  });
});
