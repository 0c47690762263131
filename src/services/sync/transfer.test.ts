import { randomUUID } from 'node:crypto';

import { Device, dropRequest, syncInOrder, type Interceptor } from '@testing/devices';
import { startTestServer } from '@testing/server';
import {
  addAttempt,
  addFolder,
  addMistake,
  addPaper,
  addTag,
  addTouchUp,
  dumpRows,
  listLiveRows,
  listTitles,
  readImage,
  renamePaper,
} from '@testing/syncedRows';
import { waitUntil } from '@testing/waitUntil';
import { AppState } from 'react-native';

import { saveSyncProgress } from '@/database/accountRepository';
import { attempts, layouts } from '@/database/schema';
import { setRowsDirty, SYNC_TABLE_NAMES } from '@/database/sync/syncRows';

import { deletePapers } from '../papers/papers';

const server = startTestServer();

function interceptRoute(expectedRoute: string, interceptor: Interceptor): Interceptor {
  return (route, send) => (route === expectedRoute ? interceptor(route, send) : send());
}

function recordRoutes(routes: string[]): Interceptor {
  return (route, send) => {
    routes.push(route);
    return send();
  };
}

function addAttempts(device: Device, count: number): Promise<unknown> {
  const attempt = { mistakeId: randomUUID(), correct: true, at: '2027-01-05T08:00:00.000Z' };
  const rows = Array.from({ length: count }, () => ({ ...attempt, id: randomUUID() }));
  return device.write(async (transaction) => transaction.insert(attempts).values(rows));
}

function getFailure(device: Device): string | null {
  return device.state.sync.store.getState().failure;
}

test('a row of every table reaches the other device unchanged', async () => {
  const [phone, tablet] = await Device.openPair(server);
  const folderId = await addFolder(phone, '期中 "A"');
  const paper = await addPaper(phone, 'Algebra', { folderId });
  await addTouchUp(phone, paper);
  await addAttempt(phone, await addMistake(phone, [await addTag(phone, 'Signs')]));
  await phone.write(async (transaction) => {
    const { pageId, originalHash } = paper;
    const document = { blocks: [{ text: 'x² − 1', size: 10.5 }] };
    await transaction.insert(layouts).values({ id: pageId, pageId, originalHash, document });
  });
  const localDump = JSON.stringify(await dumpRows(phone));

  await syncInOrder(phone, tablet);

  const expected = JSON.parse(localDump.replaceAll('"isDirty":true', '"isDirty":false'));
  expect(await dumpRows(tablet)).toEqual(expected);
});

test('images download in the background, the thumbnails first', async () => {
  const [phone, tablet] = await Device.openPair(server);
  for (const title of ['A', 'B', 'C']) await addPaper(phone, title);
  await phone.sync();
  const ensureLocal = jest.spyOn(tablet.workspace.images, 'ensureLocal');

  await tablet.runOnline(async () => {
    await tablet.state.sync.syncNow();
    await waitUntil(async () => expect(await tablet.workspace.images.list()).toHaveLength(9));
  });

  const firstImages = ensureLocal.mock.calls.slice(0, 3).map(([hash]) => readImage(tablet, hash));
  expect((await Promise.all(firstImages)).sort()).toEqual([
    'A thumbnail',
    'B thumbnail',
    'C thumbnail',
  ]);
});

test('more rows than one request holds arrive in full', async () => {
  const [phone, tablet] = await Device.openPair(server);
  await addAttempts(phone, 520);
  await syncInOrder(phone, tablet);
  expect(await listLiveRows(tablet, 'attempts')).toHaveLength(520);
});

test('an interrupted pull keeps the pages that arrived', async () => {
  const [phone, tablet] = await Device.openPair(server);
  await addAttempts(phone, 520);
  await phone.sync();
  let requestCount = 0;
  await tablet.sync((route, send) => (++requestCount === 1 ? send() : dropRequest(route, send)));
  expect(await listLiveRows(tablet, 'attempts')).toHaveLength(500);
});

test('an unchanged sync is one request', async () => {
  const [phone] = await Device.openPair(server);
  await addPaper(phone, 'Algebra');
  await phone.sync();
  const routes: string[] = [];
  await phone.sync(recordRoutes(routes));
  expect(routes).toEqual(['GET /sync']);
});

test('a change syncs by itself', async () => {
  const [phone, tablet] = await Device.openPair(server);
  await phone.runOnline(async () => {
    await addPaper(phone, 'Algebra');
    await waitUntil(async () =>
      expect((await listLiveRows(phone, 'papers'))[0]?.isDirty).toBe(false),
    );
  });
  await tablet.sync();
  expect(await listTitles(tablet)).toEqual(['Algebra']);
});

test('a launch syncs', async () => {
  const [phone, tablet] = await Device.openPair(server);
  await addPaper(phone, 'Algebra');
  await phone.sync();
  await tablet.runOnline(async () => {
    await tablet.restart();
    await waitUntil(async () => expect(await listTitles(tablet)).toEqual(['Algebra']));
  });
});

test('a return to the foreground syncs', async () => {
  const addListener = jest.mocked(AppState.addEventListener).mockClear();
  const [phone, tablet] = await Device.openPair(server);
  await addPaper(phone, 'Algebra');
  await phone.sync();
  await tablet.runOnline(async () => {
    for (const [, listener] of addListener.mock.calls) listener('active');
    await waitUntil(async () => expect(await listTitles(tablet)).toEqual(['Algebra']));
  });
});

test('a failure sets the state to error, and the next sync clears it', async () => {
  const [phone] = await Device.openPair(server);
  await phone.sync(async () => new Response('', { status: 502 }));
  expect(phone.syncState).toBe('error');
  await phone.sync();
  expect(phone.syncState).toBe('synced');
});

test('a lost response followed by a retry makes no duplicate', async () => {
  const [phone, tablet] = await Device.openPair(server);
  await addPaper(phone, 'Algebra');
  await phone.sync(
    interceptRoute('PUT /sync', async (route, send) => {
      const response = await send();
      return response.ok ? dropRequest(route, send) : response;
    }),
  );
  expect(phone.syncState).toBe('error');

  await syncInOrder(phone, tablet);
  expect([await listTitles(phone), await listTitles(tablet)]).toEqual([['Algebra'], ['Algebra']]);
});

test('an edit during a push stays pending', async () => {
  const [phone] = await Device.openPair(server);
  const { paperId } = await addPaper(phone, 'Algebra');
  await phone.sync(
    interceptRoute('PUT /sync', async (_route, send) => {
      await renamePaper(phone, paperId, 'Edited in flight');
      return send();
    }),
  );
  expect(await listLiveRows(phone, 'papers')).toMatchObject([
    { title: 'Edited in flight', isDirty: true },
  ]);
});

test('an interrupted upload is never shown as synced', async () => {
  const [phone, tablet] = await Device.openPair(server);
  await addPaper(phone, 'Algebra');
  await waitUntil(() => expect(phone.syncState).toBe('uploading'));
  const states = new Set<string>();
  phone.state.sync.store.subscribe(() => states.add(phone.syncState));

  await phone.sync(interceptRoute('PUT /objects', dropRequest));
  await tablet.sync();

  expect([...states]).toEqual(['uploading', 'error']);
  expect(await listTitles(tablet)).toEqual([]);
});

test('an interrupted upload resumes with the images that are left', async () => {
  const [phone] = await Device.openPair(server);
  await addPaper(phone, 'Algebra');
  let uploadCount = 0;
  await phone.sync(
    interceptRoute('PUT /objects', (route, send) =>
      ++uploadCount <= 2 ? send() : dropRequest(route, send),
    ),
  );
  const routes: string[] = [];
  await phone.sync(recordRoutes(routes));
  expect(routes.filter((route) => route === 'PUT /objects')).toHaveLength(1);
});

test('an image that the server purged is uploaded again', async () => {
  const [phone, tablet] = await Device.openPair(server);
  const { paperId } = await addPaper(phone, 'Algebra');
  await phone.sync();
  await deletePapers(phone.workspace, [paperId]);
  await phone.sync();
  await phone.advanceServerDays(31);
  await phone.advanceServerDays(8);

  const { originalHash } = await addPaper(phone, 'Algebra');
  await syncInOrder(phone, tablet);

  expect(await tablet.runOnline(() => readImage(tablet, originalHash))).toBe('Algebra original');
});

test('a full account holds back new papers, but not other changes', async () => {
  const [phone, tablet] = await Device.openPair(server);
  const { paperId } = await addPaper(phone, 'Old');
  await phone.sync();
  await renamePaper(phone, paperId, 'Renamed');
  await addPaper(phone, 'New');

  const refusal = { code: 'storage_limit_exceeded', message: '' };
  await phone.sync(
    interceptRoute('PUT /objects', async () => Response.json(refusal, { status: 413 })),
  );
  expect(getFailure(phone)).toBe('storageFull');
  await tablet.sync();
  expect(await listTitles(tablet)).toEqual(['Renamed']);
});

test('a paper whose image is lost blocks no other paper', async () => {
  const [phone, tablet] = await Device.openPair(server);
  await phone.workspace.images.delete((await addPaper(phone, 'Damaged')).originalHash);
  await addPaper(phone, 'Intact');
  await phone.sync();
  expect(getFailure(phone)).toBe('refused');
  await tablet.sync();
  expect(await listTitles(tablet)).toEqual(['Intact']);
});

test('a row that the server refuses blocks no other row', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const [phone, tablet] = await Device.openPair(server);
  await addFolder(phone, 'x'.repeat(41));
  await addPaper(phone, 'Algebra');
  await phone.sync();
  expect(getFailure(phone)).toBe('refused');
  await tablet.sync();
  expect(await listTitles(tablet)).toEqual(['Algebra']);
});

test('a server that lost its history is filled again from the device', async () => {
  const [phone, tablet] = await Device.openPair(server);
  await addPaper(phone, 'Algebra');
  // The device's state after a sync with a server whose data is gone since.
  await phone.write(async (transaction) => {
    for (const tableName of SYNC_TABLE_NAMES) await setRowsDirty(transaction, tableName, false);
    await saveSyncProgress(transaction, { cursor: 'former-history.2' });
  });
  await syncInOrder(phone, tablet);
  expect([await listTitles(phone), await listTitles(tablet)]).toEqual([['Algebra'], ['Algebra']]);
});
