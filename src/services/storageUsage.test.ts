import { openTestSession } from '@testing/session';

import { insertPaper } from '@/database/paperWriter';

import { getStorageUsage } from './storageUsage';

test('an image counts for the paper that uses it, and otherwise as other', async () => {
  const { workspace } = await openTestSession();
  const hash = await workspace.images.put(new Uint8Array(300));
  await workspace.images.put(new Uint8Array(20));
  const page = {
    width: 1,
    height: 1,
    originalHash: hash,
    processedHash: hash,
    thumbnailHash: hash,
  };
  await workspace.database.write((transaction) =>
    insertPaper(transaction, { title: 'Algebra', subject: 'math', mode: 'erase' }, [page]),
  );
  expect(await getStorageUsage(workspace)).toEqual({ papers: 300, mistakes: 0, other: 20 });
});
