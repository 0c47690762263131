import { Device, syncInOrder } from '@testing/devices';
import { startTestServer } from '@testing/server';
import { addPaper, listTitles } from '@testing/syncedRows';

import { deletePapers } from '../papers/papers';

// A paper of one page counts about 1,200 bytes, so an account holds one.
const server = startTestServer({ ROW_LIMIT_BYTES: '2000' });

let phone: Device;
let tablet: Device;
let syncedPaperId: string;
let refusedPaperId: string;

beforeEach(async () => {
  [phone, tablet] = await Device.openPair(server);
  syncedPaperId = (await addPaper(phone, 'Algebra')).paperId;
  await syncInOrder(phone, tablet);
  refusedPaperId = (await addPaper(phone, 'Optics')).paperId;
});

test('a paper past the row limit stays on the device, and sync names the cause', async () => {
  await phone.sync();
  expect(phone.state.sync.store.getState().failure).toBe('rowLimit');
  expect(await listTitles(phone)).toEqual(['Algebra', 'Optics']);
});

test('a refusal takes one push and uploads no image', async () => {
  const routes: string[] = [];
  await phone.sync((route, send) => {
    routes.push(route);
    return send();
  });
  expect(routes).toEqual(['GET /sync', 'PUT /sync']);
});

test('a deletion syncs although other rows are refused', async () => {
  await deletePapers(phone.workspace, [syncedPaperId]);
  await syncInOrder(phone, tablet);
  expect(await listTitles(tablet)).toEqual([]);
});

test('deleting the refused paper ends the failure', async () => {
  await phone.sync();
  await deletePapers(phone.workspace, [refusedPaperId]);
  await phone.sync();
  expect(phone.syncState).toBe('synced');
});

test('the refused paper syncs once a deleted paper is purged', async () => {
  await deletePapers(phone.workspace, [syncedPaperId]);
  await phone.sync();
  await phone.advanceServerDays(30);
  await syncInOrder(phone, tablet);
  expect(await listTitles(tablet)).toEqual(['Optics']);
});
