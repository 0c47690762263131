import sharp from 'sharp';

import { expect, SAMPLE_PAGE, test } from '../support/app';
import {
  choosePhotos,
  confirmAdjust,
  createPhotoFile,
  DESK_PHOTO,
  holdHandle,
  importPhotos,
  takePhoto,
  waitForCamera,
} from '../support/scan';
import { saveScreenshots, saveWhenVisible } from '../support/screenshots';

test('Capture and Adjust', async ({ app }) => {
  await app.launch();
  await app.control('setPreferences', { hasSeenUploadNotice: false });
  await app.getButton('Scan').click();
  await takePhoto(app, 1);
  await takePhoto(app, 2);
  await takePhoto(app, 3);
  await saveScreenshots(app, 'capture');

  await app.getButton('Continue with 3 pages').click();
  await app.page.getByRole('tab', { name: 'Page 2' }).click();
  await saveScreenshots(app, 'adjust');
  await holdHandle(app, 'Bottom right corner', { x: 3, y: 3 });
  await saveScreenshots(app, 'adjust-magnifier');
  await app.page.mouse.up();

  await app.getButton('Reorder pages').click();
  await saveScreenshots(app, 'adjust-reorder');
  await app.getButton('Done').click();
  await app.getButton('Delete page').click();
  await saveScreenshots(app, 'adjust-delete');
  await app.getButton('Cancel').click();
  await confirmAdjust(app);
  await saveScreenshots(app, 'adjust-upload-notice');

  await app.restart();
  await app.getButton('Scan').click();
  await saveScreenshots(app, 'capture-unfinished');
  await app.control('seedDraft', Array(17).fill(SAMPLE_PAGE.original));
  await app.getButton('Continue scan').click();
  await waitForCamera(app);
  await saveScreenshots(app, 'capture-full');
});

test('a split sheet and a blurred photo', async ({ app }) => {
  const sheet = await sharp(SAMPLE_PAGE.original)
    .extend({ right: 1240 })
    .composite([{ input: Buffer.from(SAMPLE_PAGE.original), gravity: 'east' }])
    .toBuffer();
  const blurredPhoto = await sharp(DESK_PHOTO).blur(2.5).toBuffer();
  await app.launch();
  await importPhotos(app, [createPhotoFile(sheet), createPhotoFile(blurredPhoto)]);
  await saveScreenshots(app, 'adjust-split-hint');
  await app.getButton('Split A3').click();
  await saveScreenshots(app, 'adjust-split');

  await app.getButton('Done').click();
  await app.page.getByRole('tab', { name: 'Page 3' }).click();
  await app.getButton('Rotate').click();
  await saveScreenshots(app, 'adjust-blurred');
  await app.getButton('Back').click();
  await waitForCamera(app);
  await saveScreenshots(app, 'capture-blurred');
  await app.getButton('Retake it').click();
  await waitForCamera(app);
  await saveScreenshots(app, 'capture-retake');
});

test('a dark photo, a full disk and saving', async ({ app }) => {
  const darkPhoto = await sharp(DESK_PHOTO).linear(0.2, 0).toBuffer();
  await app.launch();
  await importPhotos(app, [createPhotoFile(darkPhoto), createPhotoFile(DESK_PHOTO)]);
  await saveWhenVisible(app, 'Retake it', 'adjust-dark');

  await app.control('setDiskFull', true);
  await confirmAdjust(app);
  await saveWhenVisible(app, /Your photos are safe/, 'adjust-device-full');
  await app.getButton('Back').click();
  await choosePhotos(app, [createPhotoFile(SAMPLE_PAGE.original)]);
  await waitForCamera(app);
  await saveWhenVisible(app, /^A photo wasn’t saved/, 'capture-device-full');

  await app.control('setDiskFull', false);
  await app.getButton('Continue with 2 pages').click();
  // Storing a page waits for its hash, so the save stays at the first page.
  await app.page.evaluate(() => {
    crypto.subtle.digest = () => new Promise(() => {});
  });
  await confirmAdjust(app);
  await saveWhenVisible(app, /^Straightening/, 'adjust-saving');
});

test('a camera that does not start', async ({ app }) => {
  // The permission request passes `video: true`, and the preview passes constraints.
  await app.page.addInitScript(() => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = (constraints) =>
      constraints?.video === true
        ? getUserMedia(constraints)
        : Promise.reject(new DOMException('The camera is in use', 'NotReadableError'));
  });
  await app.launch();
  await app.getButton('Scan').click();
  await saveWhenVisible(app, 'The camera didn’t start', 'camera-failed');
});

test('a saved page', async ({ app }) => {
  await app.launch();
  await importPhotos(app, [createPhotoFile(DESK_PHOTO)], 'notes');
  await confirmAdjust(app);
  await expect(app.getText('Your notes')).toBeVisible();
  await saveScreenshots(app, 'notes-result');
  await app.getButton('Save paper').click();
  await app.getButton('Page options').click();
  await app.getButton('Adjust edges').click();
  await saveScreenshots(app, 'adjust-saved-page');
});

test.describe('without the camera permission', () => {
  test.use({ permissions: [] });

  test('Camera denied', async ({ app }) => {
    await app.launch();
    await app.getButton('Scan').click();
    await expect(app.getText('Allow the camera to scan')).toBeVisible();
    await saveScreenshots(app, 'camera-denied');

    await choosePhotos(app, [
      createPhotoFile(Buffer.from('not an image')),
      createPhotoFile(DESK_PHOTO),
    ]);
    await expect(app.getButton('Continue with 1 page')).toBeEnabled();
    await saveScreenshots(app, 'camera-denied-import-failed');
  });
});
