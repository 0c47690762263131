import { expect, getFixturePath, SAMPLE_PAGE, test } from '../support/app';
import { setFakeProcessor } from '../support/processor';
import { confirmAdjust, importPhotos } from '../support/scan';
import { saveScreenshots, saveWhenVisible } from '../support/screenshots';
import { moveFingers } from '../support/touch';

const PHOTO_PATHS = ['sample-original.jpg', 'sample-blank.jpg'].map(getFixturePath);
const SPOTS = [
  { x: 0.78, y: 0.22, width: 0.05, height: 0.03 },
  { x: 0.56, y: 0.48, width: 0.08, height: 0.04 },
  { x: 0.33, y: 0.45, width: 0.08, height: 0.03 },
];

test('processing', async ({ app }) => {
  await app.launch();
  await setFakeProcessor(app, { behavior: 'hang' });
  await importPhotos(app, PHOTO_PATHS);
  await confirmAdjust(app);
  await expect(app.getText('Erasing…').first()).toBeVisible();
  await saveScreenshots(app, 'processing');

  await setFakeProcessor(app, { behavior: 'fail' });
  await expect(app.getButton('Retry')).toHaveCount(2);
  await app.page.context().setOffline(true);
  await app.getButton('Retry').last().click();
  await expect(app.getText('You’re offline')).toBeVisible();
  await saveScreenshots(app, 'processing-offline-failed');

  await app.getButton('Save now').click();
  await expect(app.getButton('Save paper')).toBeVisible();
  await saveScreenshots(app, 'result-unfinished');
});

test('result and touch-up', async ({ app }) => {
  await app.launch();
  const pages = [SAMPLE_PAGE, { ...SAMPLE_PAGE, spots: SPOTS }, SAMPLE_PAGE];
  const { paperId } = await app.control('seedPaper', {}, pages);
  await app.control('openScreen', 'Result', { paperId });
  await expect(app.page.getByRole('slider', { name: 'Before and after' })).toBeVisible();
  await saveScreenshots(app, 'result');

  await app.page.getByRole('textbox', { name: 'Title' }).fill('');
  await app.getButton('Back').click();
  await saveWhenVisible(app, 'Discard the new title?', 'result-discard-title');
  await app.getButton('Keep editing').click();
  await app.page.getByRole('textbox', { name: 'Title' }).fill('Math Mid-term Exam');

  await app.getButton(/Next page/).click();
  await expect(app.getButton('3 spots to check')).toBeVisible();
  await saveScreenshots(app, 'result-spots');

  await app.getButton('Touch up').click();
  await expect(app.getButton('Zoom in')).toBeVisible();
  await saveScreenshots(app, 'touch-up');

  await app.getButton('3 spots to check').click();
  await expect(app.getText('400%')).toBeVisible();
  await app.page.getByRole('radio', { name: 'Restore' }).click();
  await moveFingers(app.page, [
    [
      { x: 150, y: 360 },
      { x: 330, y: 360 },
    ],
  ]);
  await saveScreenshots(app, 'touch-up-spot');

  await app.getButton('Close').click();
  await expect(app.getText('Discard your touch-ups?')).toBeVisible();
  await saveScreenshots(app, 'touch-up-discard');
});
