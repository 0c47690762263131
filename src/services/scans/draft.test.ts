import { seedDraft } from '@dev/controls/scanControls';
import { createTestImage, getBrightness } from '@testing/images';
import { openTestSession } from '@testing/session';

import type { Sheet } from '@/domain/scan';

import { listPages } from '../pages/pages';
import {
  countDraftPhotos,
  editDraftSheet,
  listDraftSheets,
  moveDraftSheet,
  saveDraftAsPaper,
  straightenDraft,
} from './draft';

const ERASE = { title: 'Scan', mode: 'erase' } as const;

/** Opens a session whose draft has one photo of each of `widths`, 60 pixels high. */
async function createDraft(widths: number[], overrides: Partial<Sheet> = {}) {
  const testSession = await openTestSession();
  const photos = widths.map((width) => createTestImage([], 'white', { width, height: 60 }));
  await seedDraft(testSession, photos, overrides);
  return { ...testSession, sheets: await listDraftSheets(testSession.workspace) };
}

test('a draft survives a restart', async () => {
  const { session, platform } = await createDraft([40, 41]);
  await session.close();

  const { workspace } = await openTestSession(platform);

  expect(await countDraftPhotos(workspace)).toBe(2);
});

test('refuses a 21st page', async () => {
  await expect(createDraft(Array(21).fill(40))).rejects.toMatchObject({ reason: 'pageLimit' });
});

test('refuses a split that would make more than 20 pages', async () => {
  const { workspace, sheets } = await createDraft(Array(19).fill(40));

  const split = editDraftSheet(workspace, sheets[0]!.id, () => ({ dividers: [0.3, 0.6] }));

  await expect(split).rejects.toMatchObject({ reason: 'pageLimit' });
});

test('saves the pages in the order that the user chose', async () => {
  const { workspace, sheets } = await createDraft([40, 41, 42]);
  await moveDraftSheet(workspace, sheets[2]!.id, -1);

  const pages = await listPages(workspace, await saveDraftAsPaper(workspace, ERASE));

  expect(pages.map((page) => page.width)).toEqual([40, 42, 41]);
});

test('saves a split sheet as one page for each part', async () => {
  const { workspace } = await createDraft([100], { dividers: [0.3] });

  const pages = await listPages(workspace, await saveDraftAsPaper(workspace, ERASE));

  expect(pages.map((page) => page.width)).toEqual([30, 70]);
});

test('queues the pages of an Erase scan', async () => {
  const { workspace } = await createDraft([40]);

  const pages = await listPages(workspace, await saveDraftAsPaper(workspace, ERASE));

  expect(pages).toMatchObject([{ status: 'pending', hasLocalJob: true }]);
});

test('whitens a Notes page without a server', async () => {
  const { workspace } = await openTestSession();
  await seedDraft({ workspace }, [createTestImage([], 'gray', { width: 40, height: 60 })]);

  const paperId = await saveDraftAsPaper(workspace, { title: 'Scan', mode: 'notes' });

  const [page] = await listPages(workspace, paperId);
  expect(getBrightness(await workspace.images.read(page!.processedHash!), { x: 20, y: 30 })).toBe(
    255,
  );
});

test('saving empties the draft', async () => {
  const { workspace } = await createDraft([40]);

  await saveDraftAsPaper(workspace, ERASE);

  expect(await countDraftPhotos(workspace)).toBe(0);
});

test('a full disk leaves the draft as it was', async () => {
  const { workspace, platform, sheets } = await createDraft([40]);
  platform.documents.isFull = true;

  await expect(saveDraftAsPaper(workspace, ERASE)).rejects.toThrow('ENOSPC');

  expect(await listDraftSheets(workspace)).toEqual(sheets);
});

test('straightening for Mistake mode applies the rotation', async () => {
  const { workspace } = await createDraft([40], { rotation: 90 });

  expect(await straightenDraft(workspace)).toMatchObject([{ width: 60, height: 40 }]);
});
