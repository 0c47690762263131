import sharp from 'sharp';

import { API_URL } from './support/addresses';
import { expect, test, type App } from './support/app';
import {
  choosePhotos,
  confirmAdjust,
  createPhotoFile,
  DESK_PHOTO,
  holdHandle,
  importPhotos,
  takePhoto,
} from './support/scan';

const SMALL_PHOTO = sharp({ create: { width: 60, height: 80, channels: 3, background: 'white' } })
  .jpeg()
  .toBuffer();

async function readImage(app: App, hash: string): Promise<sharp.Sharp> {
  return sharp(await app.control('readStoredImage', hash));
}

test.describe('without the camera permission', () => {
  test.use({ permissions: [] });

  test('acceptance 11: Scan explains the denied camera, with Settings and Import from photos', async ({
    app,
  }) => {
    await app.launch();
    await app.getButton('Scan').click();

    await expect(app.getText('Allow the camera to scan')).toBeVisible();
    await app.getButton('Open Settings').click();
    expect(await app.control('getOpenSettingsCallCount')).toBe(1);
    await choosePhotos(app, [createPhotoFile(DESK_PHOTO)]);
    await expect(app.getButton('Erase 1 page')).toBeVisible();
  });
});

test('a scan continues after a restart, with its photos, mode and dragged corner', async ({
  app,
}) => {
  await app.launch();
  await app.getButton('Scan').click();
  await app.page.getByRole('radio', { name: 'Notes' }).click();
  await takePhoto(app, 1);
  await takePhoto(app, 2);
  await app.getButton('Continue with 2 pages').click();
  await holdHandle(app, 'Top left corner', { x: -80, y: -120 });
  await app.page.mouse.up();
  const getFirstCorner = async () => (await app.control('getDraftSheets'))[0]?.corners[0];
  await expect.poll(getFirstCorner).toEqual({ x: 0, y: 0 });

  await app.restart();
  await app.getButton('Scan').click();
  await app.getButton('Continue scan').click();
  await app.getButton('Continue with 2 pages').click();

  await expect(app.getButton('Clean up 2 pages')).toBeVisible();
  expect(await getFirstCorner()).toEqual({ x: 0, y: 0 });
});

test('capture stops at 20 pages', async ({ app }) => {
  await app.launch();
  await app.control('seedDraft', Array(19).fill(new Uint8Array(await SMALL_PHOTO)));
  await app.getButton('Scan').click();
  await app.getButton('Continue scan').click();

  await takePhoto(app, 20);

  await expect(app.getText('That’s 20 pages, the most for one scan')).toBeVisible();
  await expect(app.getButton('Take photo')).toBeDisabled();
  await expect(app.getButton('Import from photos')).toBeDisabled();
});

test('Notes turns a photo into a black-and-white A4 page while offline', async ({
  app,
  context,
}) => {
  await app.launch();
  await importPhotos(app, [createPhotoFile(DESK_PHOTO)], 'notes');
  await context.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));

  await confirmAdjust(app);

  await expect(app.getText('Your notes')).toBeVisible();
  const [page] = await app.control('listNewestPaperPages');
  const pixels = await (await readImage(app, page!.processedHash!)).greyscale().raw().toBuffer();
  const getShare = (isCounted: (luminance: number) => boolean) =>
    pixels.filter(isCounted).length / pixels.length;
  expect(page!.height / page!.width).toBeCloseTo(1.414, 2);
  expect(getShare((luminance) => luminance > 32 && luminance < 224)).toBeLessThan(0.001);
  expect(getShare((luminance) => luminance <= 32)).toBeGreaterThan(0.015);
  expect(getShare((luminance) => luminance >= 224)).toBeGreaterThan(0.9);
});

test('an imported photo is stored upright and without its location', async ({ app }) => {
  const sidewaysPhoto = await sharp(DESK_PHOTO)
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '39/1 54/1 0/1' } })
    .toBuffer();
  await app.launch();

  await importPhotos(app, [createPhotoFile(sidewaysPhoto)]);

  const [sheet] = await app.control('getDraftSheets');
  const { width, height, exif } = await (await readImage(app, sheet!.sourceHash)).metadata();
  expect({ width, height, exif }).toEqual({ width: 960, height: 1280, exif: undefined });
});

test('an import keeps the readable photos and says that one is damaged', async ({ app }) => {
  await app.launch();
  await app.getButton('Scan').click();

  await choosePhotos(app, [
    createPhotoFile(Buffer.from('not an image')),
    createPhotoFile(await SMALL_PHOTO),
  ]);

  await expect(app.getText('A photo couldn’t be opened. Choose another one.')).toBeVisible();
  await expect(app.getText('1/20')).toBeVisible();
});
