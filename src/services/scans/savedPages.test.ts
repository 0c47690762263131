import { seedPaper } from '@dev/controls/pageControls';
import { seedDraft } from '@dev/controls/scanControls';
import { createTestImage } from '@testing/images';
import { TILTED_PAGE } from '@testing/photos';
import { openTestSession } from '@testing/session';

import { listReferencedImageHashes } from '@/database/imageReferences';
import { updatePage } from '@/database/pageRepository';
import { saveStrokes } from '@/database/touchUpRepository';
import { FULL_FRAME } from '@/imaging/quad';

import { findPage, listPages } from '../pages/pages';
import { saveDraftAsPaper } from './draft';
import { deleteUnusedPageSources, findSavedPage, replaceSavedPage } from './savedPages';

async function scanPage() {
  const { workspace } = await openTestSession();
  await seedDraft({ workspace }, [createTestImage()], { corners: TILTED_PAGE });
  const paperId = await saveDraftAsPaper(workspace, { title: 'Scan', mode: 'erase' });
  const page = (await listPages(workspace, paperId))[0]!;
  return { workspace, page, savedPage: (await findSavedPage(workspace, page.id))! };
}

test('reopens a page with its source photo and corners', async () => {
  const { savedPage } = await scanPage();

  expect(savedPage.sheet).toMatchObject({ width: 210, height: 297, corners: TILTED_PAGE });
});

test('starts from the original after another device replaced the page', async () => {
  const { workspace, page } = await scanPage();

  await workspace.database.write((transaction) =>
    updatePage(transaction, page.id, { originalHash: 'synced' }),
  );

  expect((await findSavedPage(workspace, page.id))?.sheet).toMatchObject({
    sourceHash: 'synced',
    corners: FULL_FRAME,
  });
});

test('new corners clear the brush strokes', async () => {
  const { workspace, page, savedPage } = await scanPage();
  const stroke = { tool: 'erase' as const, width: 0.1, points: [{ x: 0.5, y: 0.5 }] };
  await workspace.database.write((transaction) =>
    saveStrokes(transaction, page.id, page.originalHash, [stroke]),
  );

  await replaceSavedPage(workspace, savedPage, { ...savedPage.sheet, corners: FULL_FRAME });

  expect((await findPage(workspace, page.id))?.strokes).toEqual([]);
});

test('an erased page is queued again after a rotation', async () => {
  const { workspace } = await openTestSession();
  const image = createTestImage();
  const { pageIds } = await seedPaper({ workspace }, {}, [{ original: image, processed: image }]);
  const savedPage = (await findSavedPage(workspace, pageIds[0]!))!;

  await replaceSavedPage(workspace, savedPage, { ...savedPage.sheet, rotation: 90 });

  expect(await findPage(workspace, savedPage.id)).toMatchObject({
    width: 297,
    status: 'pending',
    processedHash: null,
  });
});

test.each([
  [false, true],
  [true, false],
])('with deleted=%s, the source photo is kept: %s', async (deleted, isKept) => {
  const { workspace, page, savedPage } = await scanPage();
  await workspace.database.write((transaction) => updatePage(transaction, page.id, { deleted }));

  await deleteUnusedPageSources(workspace);

  const hashes = await listReferencedImageHashes(workspace.database.reader);
  expect(hashes.has(savedPage.sheet.sourceHash)).toBe(isKept);
});
