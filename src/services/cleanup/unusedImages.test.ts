import { seedPaper } from '@dev/controls/pageControls';
import { createTestImage } from '@testing/images';
import { openTestSession } from '@testing/session';
import { addDays } from 'date-fns/addDays';

import { computeSha256 } from '../imageStore';
import { deleteUnusedImages } from './unusedImages';

test('an old image that no row references is deleted', async () => {
  const { workspace } = await openTestSession();
  const hash = await workspace.images.put(createTestImage());
  await deleteUnusedImages(workspace, addDays(new Date(), 2));
  expect(await workspace.images.has(hash)).toBe(false);
});

test('a recent image is kept for the row that is about to reference it', async () => {
  const { workspace } = await openTestSession();
  const hash = await workspace.images.put(createTestImage());
  await deleteUnusedImages(workspace, new Date());
  expect(await workspace.images.has(hash)).toBe(true);
});

test('an old image that a page references is kept', async () => {
  const { workspace } = await openTestSession();
  const image = createTestImage();
  await seedPaper({ workspace }, {}, [{ original: image, processed: image }]);
  await deleteUnusedImages(workspace, addDays(new Date(), 2));
  expect(await workspace.images.has(await computeSha256(image))).toBe(true);
});
