import { expect, test } from '../support/app';
import { setFakeProcessor } from '../support/processor';
import { saveScreenshots } from '../support/screenshots';
import { grantVip } from '../support/vip';
import { openWordEditor, startConversion } from '../support/word';

const RECOGNITION_TIMEOUT_MS = 90_000;

test('word conversion states and editor', async ({ app }) => {
  await app.launch();
  await grantVip(app);
  await setFakeProcessor(app, { behavior: 'hang' });
  await openWordEditor(app, 2);
  await expect(app.getText('Erase it first')).toBeVisible();
  await saveScreenshots(app, 'word-choice');

  await startConversion(app);
  await expect(app.getText('Reading the page')).toBeVisible();
  await saveScreenshots(app, 'word-processing');

  await setFakeProcessor(app, { behavior: 'fail' });
  await expect(app.getButton('Retry')).toBeVisible();
  await saveScreenshots(app, 'word-failed');

  await setFakeProcessor(app, { behavior: 'fail', errorCode: 'no_text' });
  await app.page.context().setOffline(true);
  await app.getButton('Retry').click();
  await expect(app.getText('You’re offline')).toBeVisible();
  await saveScreenshots(app, 'word-offline');

  await app.page.context().setOffline(false);
  await expect(app.getText('No text on this page')).toBeVisible({ timeout: 30_000 });
  await saveScreenshots(app, 'word-no-text');

  await setFakeProcessor(app, { behavior: 'succeed' });
  await app.getButton('Convert this page again').click();
  await startConversion(app);
  await app.getButton('I. Reading a graph (20 points)').click();
  await saveScreenshots(app, 'word-editor');

  await app.getButton('Export .docx').click();
  await expect(app.getButton('Share Word file')).toBeVisible();
  await saveScreenshots(app, 'word-export');
});

test('word comparison with the photo', async ({ app }) => {
  await app.launch();
  await grantVip(app);
  await openWordEditor(app);
  await startConversion(app);
  await app.page
    .getByRole('switch', { name: 'Compare with the photo' })
    .click({ timeout: RECOGNITION_TIMEOUT_MS });
  await saveScreenshots(app, 'word-compare');

  await app.getButton('Convert this page again').click();
  await saveScreenshots(app, 'word-convert-again');
});
