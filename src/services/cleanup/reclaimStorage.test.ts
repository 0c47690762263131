import { seedPaper } from '@dev/controls/pageControls';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { FakeJobServer } from '@testing/fakeJobServer';
import { createTestImage } from '@testing/images';
import { openTestSession } from '@testing/session';
import { waitUntil } from '@testing/waitUntil';
import { addDays } from 'date-fns/addDays';

import { listPages } from '../pages/pages';
import { deletePapers } from '../papers/papers';
import { reclaimStorage } from './reclaimStorage';

const NEXT_MONTH = addDays(new Date(), 31);

beforeEach(() => AsyncStorage.clear());
afterEach(() => jest.restoreAllMocks());

async function seedFailedPaper() {
  jest.spyOn(console, 'warn').mockImplementation();
  new FakeJobServer().refuseNextSubmission(500, 'internal_error');
  const { workspace } = await openTestSession();
  const { paperId } = await seedPaper({ workspace }, {}, [{ original: createTestImage() }]);
  await waitUntil(async () =>
    expect(await listPages(workspace, paperId)).toMatchObject([{ status: 'failed' }]),
  );
  return { workspace, paperId };
}

test.each([
  [0, 1],
  [1, 0],
])('a second run %i days later leaves %i unused images', async (dayCount, expectedCount) => {
  const { workspace } = await openTestSession();
  await reclaimStorage(workspace, NEXT_MONTH);
  await workspace.images.put(createTestImage());
  await reclaimStorage(workspace, addDays(NEXT_MONTH, dayCount));
  expect(await workspace.images.list()).toHaveLength(expectedCount);
});

test('a failed job does not keep the image of a purged paper', async () => {
  const { workspace, paperId } = await seedFailedPaper();
  await deletePapers(workspace, [paperId]);
  await reclaimStorage(workspace, NEXT_MONTH);
  expect(await workspace.images.list()).toEqual([]);
});

test('the failed job of a live page is kept for Retry', async () => {
  const { workspace, paperId } = await seedFailedPaper();
  await reclaimStorage(workspace, NEXT_MONTH);
  expect(await listPages(workspace, paperId)).toMatchObject([{ hasLocalJob: true }]);
});
