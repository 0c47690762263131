import { seedPaper, storeSeedPage } from '@dev/controls/pageControls';
import { createTestImage, getBrightness } from '@testing/images';
import { openTestSession } from '@testing/session';

import { replacePageImages } from '@/database/paperWriter';
import { getImageLayers, type Stroke } from '@/domain/touchUp';

import { findPage } from './pages';
import { savePageTouchUp } from './touchUps';

const STROKE: Stroke = { tool: 'erase', width: 0.3, points: [{ x: 0.5, y: 0.5 }] };

async function seedMarkedPage() {
  const { workspace } = await openTestSession();
  const marked = createTestImage([{ x: 95, y: 138, width: 20, height: 20 }]);
  const { pageIds } = await seedPaper({ workspace }, {}, [{ original: marked, processed: marked }]);
  const pageId = pageIds[0]!;
  const layers = { ...getImageLayers((await findPage(workspace, pageId))!)!, strokes: [STROKE] };
  async function retakePage() {
    const blank = createTestImage();
    const images = await storeSeedPage({ workspace }, { original: blank, processed: blank });
    await workspace.database.write((transaction) => replacePageImages(transaction, pageId, images));
    return images;
  }
  return { workspace, pageId, layers, retakePage };
}

test('the thumbnail shows the saved strokes', async () => {
  const { workspace, pageId, layers } = await seedMarkedPage();
  await savePageTouchUp(workspace, pageId, layers, []);
  const thumbnail = await workspace.images.read((await findPage(workspace, pageId))!.thumbnailHash);
  expect(getBrightness(thumbnail, { x: 105, y: 148 })).toBe(255);
});

test('a retake clears the strokes', async () => {
  const { workspace, pageId, layers, retakePage } = await seedMarkedPage();
  await savePageTouchUp(workspace, pageId, layers, []);
  await retakePage();
  expect((await findPage(workspace, pageId))!.strokes).toEqual([]);
});

test('strokes drawn before a retake leave the new page unchanged', async () => {
  const { workspace, pageId, layers, retakePage } = await seedMarkedPage();
  const { thumbnailHash } = await retakePage();
  await savePageTouchUp(workspace, pageId, layers, []);
  expect(await findPage(workspace, pageId)).toMatchObject({ thumbnailHash, strokes: [] });
});
