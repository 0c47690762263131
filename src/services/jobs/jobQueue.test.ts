import { seedPaper, storeSeedPage } from '@dev/controls/pageControls';
import { FakeJobServer } from '@testing/fakeJobServer';
import { createTestImage } from '@testing/images';
import { openTestSession } from '@testing/session';
import { waitUntil } from '@testing/waitUntil';

import { listUnfinishedJobs } from '@/database/jobRepository';
import { updatePage } from '@/database/pageRepository';
import { replacePageImages } from '@/database/paperWriter';
import { jobs } from '@/database/schema';

import { listPages, requestErasure } from '../pages/pages';
import type { Workspace } from '../workspace';

let server: FakeJobServer;

beforeEach(() => {
  server = new FakeJobServer();
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

function createMarkedImage(index: number): Uint8Array {
  return createTestImage([{ x: 20 * index, y: 20, width: 10, height: 10 }]);
}

async function scanPages(pageCount = 1) {
  const { workspace, session, platform } = await openTestSession();
  const pages = Array.from({ length: pageCount }, (_, index) => ({
    original: createMarkedImage(index),
  }));
  const { paperId, pageIds } = await seedPaper({ workspace }, {}, pages);
  return { workspace, session, platform, paperId, pageId: pageIds[0]! };
}

/** Runs the queue without waiting for its poll interval, until the pages have these statuses. */
async function waitForStatuses(workspace: Workspace, paperId: string, expected: string[]) {
  await waitUntil(async () => {
    workspace.jobs.resume();
    expect((await listPages(workspace, paperId)).map((page) => page.status)).toEqual(expected);
  });
  return listPages(workspace, paperId);
}

async function waitForPause(workspace: Workspace, reason: string) {
  await waitUntil(() => expect(workspace.jobs.store.getState().pauseReason).toBe(reason));
}

async function waitForEmptyQueue(workspace: Workspace) {
  await waitUntil(async () => {
    workspace.jobs.resume();
    expect(await listUnfinishedJobs(workspace.database.reader)).toEqual([]);
  });
}

test('a finished job stores the blank on its page', async () => {
  const { workspace, paperId } = await scanPages();
  await waitForStatuses(workspace, paperId, ['processing']);
  server.finishJobs();
  const [page] = await waitForStatuses(workspace, paperId, ['done']);
  expect(await workspace.images.read(page!.processedHash!)).toEqual(createTestImage());
});

test('at most three jobs are unfinished on the server', async () => {
  const { workspace, paperId } = await scanPages(4);
  await waitForStatuses(workspace, paperId, ['processing', 'processing', 'processing', 'pending']);
  await workspace.jobs.stop();
  expect(server.submittedKeys).toHaveLength(3);
});

test('a page stays pending while the server is unreachable', async () => {
  server.isReachable = false;
  const { workspace, paperId } = await scanPages();
  await waitForPause(workspace, 'offline');
  expect(await listPages(workspace, paperId)).toMatchObject([{ status: 'pending' }]);
});

test('a rate-limited page is not submitted again before Retry-After', async () => {
  server.refuseNextSubmission(429, 'rate_limited', 600);
  const { workspace, paperId } = await scanPages();
  await waitForPause(workspace, 'rateLimited');
  workspace.jobs.store.setState({ pauseReason: null });
  await waitForStatuses(workspace, paperId, ['pending']);
  await waitForPause(workspace, 'rateLimited');
  expect(server.submittedKeys).toHaveLength(1);
});

test.each([
  [500, 'internal_error', 'server'],
  [422, 'image_truncated', 'unreadable'],
])('a submission answered with %i %s fails as "%s"', async (status, code, expectedFailure) => {
  server.refuseNextSubmission(status, code);
  const { workspace, paperId } = await scanPages();
  const [page] = await waitForStatuses(workspace, paperId, ['failed']);
  expect(page!.failure).toBe(expectedFailure);
});

test('a rejected guest token leaves the page to be submitted with a new one', async () => {
  server.refuseNextSubmission(401, 'unauthorized');
  const { workspace, paperId } = await scanPages();
  await waitForStatuses(workspace, paperId, ['processing']);
  expect(server.submittedKeys).toHaveLength(2);
});

test('a token that is rejected twice delays the next upload by five minutes', async () => {
  server.refuseNextSubmission(401, 'unauthorized');
  const { workspace } = await scanPages();
  await waitForPause(workspace, 'unauthorized');
  const setTimer = jest.spyOn(globalThis, 'setTimeout');
  server.refuseNextSubmission(401, 'unauthorized');
  workspace.jobs.resume();
  await waitUntil(() => expect(setTimer).toHaveBeenCalledWith(expect.any(Function), 300_000));
});

test('a page without a job on this device can be erased here', async () => {
  server.isReachable = false;
  const { workspace, paperId } = await scanPages();
  await waitForPause(workspace, 'offline');
  await workspace.database.write(async (transaction) => transaction.delete(jobs));
  server.isReachable = true;
  const [page] = await listPages(workspace, paperId);
  await requestErasure(workspace, page!);
  await waitForStatuses(workspace, paperId, ['processing']);
  expect(server.submittedKeys).toHaveLength(1);
});

test('Retry submits with a new idempotency key', async () => {
  server.refuseNextSubmission(500, 'internal_error');
  const { workspace, paperId } = await scanPages();
  const [page] = await waitForStatuses(workspace, paperId, ['failed']);
  await workspace.jobs.retry('erase', page!.originalHash);
  await waitForStatuses(workspace, paperId, ['processing']);
  expect(new Set(server.submittedKeys).size).toBe(2);
});

test('a job that has expired on the server is submitted again', async () => {
  const { workspace, paperId } = await scanPages();
  await waitForStatuses(workspace, paperId, ['processing']);
  server.jobs.clear();
  await waitUntil(() => {
    workspace.jobs.resume();
    expect(server.submittedKeys).toHaveLength(2);
  });
});

test('after a restart, a submitted job finishes without a second upload', async () => {
  const { workspace, session, platform, paperId } = await scanPages();
  await waitForStatuses(workspace, paperId, ['processing']);
  await session.close();
  server.finishJobs();
  const restarted = await openTestSession(platform);
  await waitForStatuses(restarted.workspace, paperId, ['done']);
  expect(server.submittedKeys).toHaveLength(1);
});

test('a late result does not overwrite a retake', async () => {
  const { workspace, paperId, pageId } = await scanPages();
  await waitForStatuses(workspace, paperId, ['processing']);
  const retake = await storeSeedPage(
    { workspace },
    { original: createMarkedImage(5), processed: createMarkedImage(6) },
  );
  await workspace.database.write((transaction) => replacePageImages(transaction, pageId, retake));
  server.finishJobs();
  await waitForEmptyQueue(workspace);
  const [page] = await listPages(workspace, paperId);
  expect(page!.processedHash).toBe(retake.processedHash);
});

test('a page that was deleted while offline is never uploaded', async () => {
  server.isReachable = false;
  const { workspace, pageId } = await scanPages();
  await waitForPause(workspace, 'offline');
  await workspace.database.write((transaction) =>
    updatePage(transaction, pageId, { deleted: true }),
  );
  server.isReachable = true;
  await waitForEmptyQueue(workspace);
  expect(server.submittedKeys).toEqual([]);
});

test('a result that does not fit on the disk fails the page with that cause', async () => {
  const { workspace, platform, paperId } = await scanPages();
  await waitForStatuses(workspace, paperId, ['processing']);
  platform.documents.isFull = true;
  server.finishJobs();
  const [page] = await waitForStatuses(workspace, paperId, ['failed']);
  expect(page!.failure).toBe('device');
});
