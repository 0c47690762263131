import sharp from 'sharp';

import { expect, getFixturePath, readFixture, test, type App } from './support/app';
import { countInkPixels } from './support/pixels';
import { advanceServerTime, setFakeProcessor } from './support/processor';
import { confirmAdjust, importPhotos } from './support/scan';

const PHOTO = 'answered-page.jpg';

/** Returns the photo's labelled regions of one kind, as fractions of it. */
async function readRegions(kind: 'handwriting' | 'print') {
  const labels = JSON.parse(Buffer.from(readFixture('answered-page.regions.json')).toString());
  const photo = await sharp(readFixture(PHOTO)).metadata();
  return labels[kind].map(([x, y, width, height]: [number, number, number, number]) => ({
    x: x / photo.width,
    y: y / photo.height,
    width: width / photo.width,
    height: height / photo.height,
  }));
}

async function measureRemainingInk(blank: Uint8Array, kind: 'handwriting' | 'print') {
  const regions = await readRegions(kind);
  return (
    (await countInkPixels(blank, regions)) / (await countInkPixels(readFixture(PHOTO), regions))
  );
}

async function scanPhoto(app: App) {
  await importPhotos(app, [getFixturePath(PHOTO)]);
  await confirmAdjust(app);
}

async function waitForStatus(app: App, status: string) {
  await expect
    .poll(async () => (await app.control('listNewestPaperPages'))[0]?.status)
    .toBe(status);
}

test('acceptance 01: a scanned page is saved under Unfiled, blank again', async ({ app }) => {
  await app.launch({ isFreshInstall: true });
  await app.getButton('Use without account').click();
  await scanPhoto(app);
  await app.getButton('Agree and continue').click();
  await expect(app.page.getByRole('slider', { name: 'Before and after' })).toBeVisible();
  await app.page.getByRole('textbox', { name: 'Title' }).fill('Unit 3 test');
  await app.getButton('Save paper').click();
  await expect(app.getButton('Export')).toBeVisible();

  await app.restart();
  await app.page.getByRole('button', { name: /^Unfiled/ }).click();
  await expect(app.page.getByRole('button', { name: /Unit 3 test/ })).toBeVisible();
  const [page] = await app.control('listNewestPaperPages');
  const blank = await app.control('readFinalPage', page!);
  expect(await measureRemainingInk(blank, 'handwriting')).toBeLessThan(0.05);
  expect(await measureRemainingInk(blank, 'print')).toBeGreaterThan(0.8);
});

test('acceptance 02: an offline scan is pending, then finishes by itself', async ({ app }) => {
  await app.launch();
  await setFakeProcessor(app, { behavior: 'succeed' });
  await app.page.context().setOffline(true);
  await scanPhoto(app);
  await expect(app.getText('You’re offline')).toBeVisible();
  await expect(app.getText('Pending')).toBeVisible();

  await app.page.context().setOffline(false);
  await expect(app.page.getByRole('slider', { name: 'Before and after' })).toBeVisible();
});

test('a job that runs for 60 seconds fails, and Retry finishes it', async ({ app }) => {
  await app.launch();
  await setFakeProcessor(app, { behavior: 'hang' });
  await scanPhoto(app);
  await expect(async () => {
    await advanceServerTime(app, 61);
    await expect(app.getText(/Erasing took too long/)).toBeVisible({ timeout: 3000 });
  }).toPass({ timeout: 45_000 });

  await setFakeProcessor(app, { behavior: 'succeed' });
  await app.getButton('Retry').click();
  await expect(app.page.getByRole('slider', { name: 'Before and after' })).toBeVisible();
});

test('a page that the server fails to erase offers Retry and Retake', async ({ app }) => {
  await app.launch();
  await setFakeProcessor(app, { behavior: 'fail' });
  await scanPhoto(app);
  await expect(app.getText(/Our server had a problem/)).toBeVisible();
  await expect(app.getButton('Retry')).toBeVisible();
  await expect(app.getButton('Retake')).toBeVisible();
});

test('a page finishes after the app was killed during erasing', async ({ app }) => {
  await app.launch();
  await setFakeProcessor(app, { behavior: 'hang' });
  await scanPhoto(app);
  await waitForStatus(app, 'processing');
  await app.restart();
  await setFakeProcessor(app, { behavior: 'succeed' });
  await waitForStatus(app, 'done');
});
