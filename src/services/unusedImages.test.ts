import { seedPaper } from '@dev/controls/pageControls';
import { createTestImage } from '@testing/images';
import { openTestSession } from '@testing/session';

import { computeSha256 } from './imageStore';
import { deleteUnusedImages } from './unusedImages';

const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;

test('an old image that no row references is deleted', async () => {
  const { workspace } = await openTestSession();
  const hash = await workspace.images.put(createTestImage());
  await deleteUnusedImages(workspace, Date.now() + TWO_DAYS_MS);
  expect(await workspace.images.has(hash)).toBe(false);
});

test('a recent image is kept for the row that is about to reference it', async () => {
  const { workspace } = await openTestSession();
  const hash = await workspace.images.put(createTestImage());
  await deleteUnusedImages(workspace, Date.now());
  expect(await workspace.images.has(hash)).toBe(true);
});

test('an old image that a page references is kept', async () => {
  const { workspace } = await openTestSession();
  const image = createTestImage();
  await seedPaper({ workspace }, {}, [{ original: image, processed: image }]);
  await deleteUnusedImages(workspace, Date.now() + TWO_DAYS_MS);
  expect(await workspace.images.has(await computeSha256(image))).toBe(true);
});
