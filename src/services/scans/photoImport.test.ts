import { getBrightness } from '@testing/images';
import { createPhotoFile, createTestPhoto, listCoordinates } from '@testing/photos';
import { openTestSession } from '@testing/session';
import sharp from 'sharp';

import { renderImage } from '@/imaging/canvas';

import { storePhoto } from './photoImport';

test('starts with the detected corners', async () => {
  const { workspace } = await openTestSession();

  const sheet = await storePhoto(workspace, createPhotoFile(createTestPhoto()));

  expect(listCoordinates(sheet.corners)).toEqual([0.2, 0.1, 0.8, 0.1, 0.9, 0.9, 0.1, 0.8]);
});

test('starts with the full frame if no page is found', async () => {
  const { workspace } = await openTestSession();
  const blankImage = renderImage({ width: 40, height: 40 }, () => {});

  const sheet = await storePhoto(workspace, createPhotoFile(blankImage));

  expect(listCoordinates(sheet.corners)).toEqual([0, 0, 1, 0, 1, 1, 0, 1]);
});

test('puts a transparent photo on white', async () => {
  const { workspace } = await openTestSession();
  const transparentImage = renderImage({ width: 40, height: 40 }, (canvas) =>
    canvas.clear(new Float32Array(4)),
  );

  const sheet = await storePhoto(workspace, createPhotoFile(transparentImage));

  expect(getBrightness(await workspace.images.read(sheet.sourceHash), { x: 5, y: 5 })).toBe(255);
});

test.each(['FocalLenIn35mmFilm', 'FocalLengthIn35mmFilm'])(
  'reads the focal length from %s',
  async (tag) => {
    const { workspace } = await openTestSession();
    const photo = { ...createPhotoFile(createTestPhoto()), exif: { [tag]: 26 } };

    expect((await storePhoto(workspace, photo)).focalLength).toBeCloseTo(0.75);
  },
);

test('refuses a 200-megapixel photo by its declared size', async () => {
  const { workspace } = await openTestSession();
  const photo = { uri: 'file:///large.jpg', width: 16320, height: 12240 };

  await expect(storePhoto(workspace, photo)).rejects.toMatchObject({ reason: 'tooLarge' });
});

test('refuses a file that is not an image', async () => {
  const { workspace } = await openTestSession();
  const photo = { uri: 'data:text/plain,text', width: 40, height: 40, mimeType: 'image/png' };

  await expect(storePhoto(workspace, photo)).rejects.toMatchObject({ reason: 'unreadable' });
});

test('turns a WebP photo upright by its EXIF orientation', async () => {
  const { workspace } = await openTestSession();
  const bytes = await sharp({ create: { width: 60, height: 40, channels: 3, background: 'white' } })
    .withMetadata({ orientation: 6 })
    .webp()
    .toBuffer();
  const uri = `data:image/webp;base64,${bytes.toString('base64')}`;

  const sheet = await storePhoto(workspace, { uri, width: 60, height: 40, mimeType: 'image/webp' });

  expect(sheet).toMatchObject({ width: 40, height: 60 });
});
