import { seedFolder } from '@dev/controls/paperControls';
import { seedSubscription } from '@dev/controls/vipControls';
import { addLibraryPaper, removeLibraryPaper } from '@testing/library';
import { failRequests } from '@testing/requests';
import { startTestServer } from '@testing/server';
import { createTestPlatform, openTestSession, type TestSession } from '@testing/session';

import type { LibraryPaper } from '@/api/library';

import { listPages } from '../pages/pages';
import { deletePapers, findPaper } from '../papers/papers';
import { downloadLibraryPaper, getDownloadFailure, listDownloads } from './downloads';

const server = startTestServer();
let paper: LibraryPaper;
let device: TestSession;

beforeAll(async () => {
  paper = await addLibraryPaper(server.apiUrl);
});

beforeEach(async () => {
  device = await openTestSession(createTestPlatform(server.apiUrl));
  await seedSubscription(device);
});

afterEach(() => jest.restoreAllMocks());

function downloadPaper(libraryPaper = paper): Promise<string> {
  return downloadLibraryPaper(device.workspace, libraryPaper);
}

test('a download is a Paper in the Downloaded folder', async () => {
  expect(await findPaper(device.workspace, await downloadPaper())).toMatchObject({
    title: 'Algebra',
    subject: 'math',
    mode: 'download',
    folderName: 'Downloaded',
  });
});

test('its pages are finished and in order', async () => {
  expect(await listPages(device.workspace, await downloadPaper())).toMatchObject([
    { status: 'done', width: 280, height: 2800 },
    { status: 'done', width: 140, height: 2800 },
  ]);
});

test('a Downloaded folder in the other language is reused', async () => {
  await seedFolder(device, '已下载');

  expect(await findPaper(device.workspace, await downloadPaper())).toMatchObject({
    folderName: '已下载',
  });
});

test('progress is reported for each page', async () => {
  const onProgress = jest.fn();

  await downloadLibraryPaper(device.workspace, paper, { onProgress });

  expect(onProgress.mock.calls).toEqual([[1], [2]]);
});

test('a second download returns the first without a request', async () => {
  const firstPaperId = await downloadPaper();
  failRequests(/library/);

  expect(await downloadPaper()).toBe(firstPaperId);
});

test('two simultaneous downloads create one Paper', async () => {
  const [firstPaperId, secondPaperId] = await Promise.all([downloadPaper(), downloadPaper()]);

  expect(secondPaperId).toBe(firstPaperId);
});

test('a deleted download can be downloaded again', async () => {
  const firstPaperId = await downloadPaper();
  await deletePapers(device.workspace, [firstPaperId]);

  expect(await downloadPaper()).not.toBe(firstPaperId);
});

test('a cancelled download creates no Paper', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(downloadLibraryPaper(device.workspace, paper, options)).rejects.toThrow();
  expect(await listDownloads(device.workspace)).toEqual({});
});

test('a connection lost after the first page creates no Paper', async () => {
  failRequests(/pages\/1$/);

  expect(await downloadPaper().catch(getDownloadFailure)).toBe('offline');
  expect(await listDownloads(device.workspace)).toEqual({});
});

test('a full disk is named as the cause', async () => {
  device.platform.documents.isFull = true;

  expect(await downloadPaper().catch(getDownloadFailure)).toBe('diskFull');
});

test('a removed paper is named as the cause', async () => {
  const removedPaper = await addLibraryPaper(server.apiUrl);
  await removeLibraryPaper(server.apiUrl, removedPaper.id);

  expect(await downloadPaper(removedPaper).catch(getDownloadFailure)).toBe('removed');
});

test('the server refuses a user who is not VIP', async () => {
  device = await openTestSession(createTestPlatform(server.apiUrl));

  expect(await downloadPaper().catch(getDownloadFailure)).toBe('vipEnded');
});
