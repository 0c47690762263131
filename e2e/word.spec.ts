import { expect, getFixturePath, SAMPLE_PAGE, test } from './support/app';
import { setFakeProcessor } from './support/processor';
import { confirmAdjust, importPhotos } from './support/scan';
import { grantVip } from './support/vip';
import { openWordEditor, shareWordFile, startConversion } from './support/word';

const RECOGNITION_TIMEOUT_MS = 90_000;
const LAST_CELL = 'Row 3, column 4';

test('a scanned page is recognised, edited and exported with the edit', async ({ app }) => {
  await app.launch();
  await grantVip(app);
  await importPhotos(app, [getFixturePath('sample-original.jpg')], 'word');
  await confirmAdjust(app);
  await startConversion(app);

  await app.getButton(/Multiple choice/).click({ timeout: RECOGNITION_TIMEOUT_MS });
  await app.page.getByRole('textbox', { name: 'Text' }).fill('第一部分 <b>1 & 2</b>');
  await app.getButton('Export .docx').click();

  expect(await shareWordFile(app)).toContain('第一部分 <b>1 & 2</b>');
});

test('an edit is still there after a restart', async ({ app }) => {
  await app.launch();
  await grantVip(app);
  await setFakeProcessor(app, { behavior: 'succeed' });
  await openWordEditor(app, 1, 'word');
  await startConversion(app);
  await app.getButton(LAST_CELL).click();
  await app.page.keyboard.type('0.3');
  await expect(app.getText('Page 1 of 1 · saved')).toBeVisible();

  await app.restart();
  await app.getButton(/Motion and Speed/).click();
  await app.getButton(/^Edit as a Word document/).click();

  await expect(app.getButton(`${LAST_CELL}: 0.3`)).toBeVisible();
});

test('the edited text stays visible when a keyboard shrinks the screen', async ({ app }) => {
  await app.launch();
  await grantVip(app);
  await setFakeProcessor(app, { behavior: 'succeed' });
  await openWordEditor(app);
  await startConversion(app);
  await app.getButton(LAST_CELL).click();

  await app.page.setViewportSize({ width: 390, height: 500 });

  await expect(app.page.getByRole('textbox', { name: LAST_CELL })).toBeInViewport({ ratio: 1 });
});

test('a free user who converts a paper gets the Paywall', async ({ app }) => {
  await app.launch();
  await openWordEditor(app);
  await startConversion(app);

  await expect(app.getButton('Restore purchases')).toBeVisible();
});

test('the Word format of the Export sheet converts a paper and shares it', async ({ app }) => {
  await app.launch();
  await grantVip(app);
  await setFakeProcessor(app, { behavior: 'succeed' });
  const { paperId } = await app.control('seedPaper', {}, [SAMPLE_PAGE]);
  await app.control('openScreen', 'PaperDetail', { paperId });
  await app.getButton('Export').click();
  await app.page.getByRole('radio', { name: /^Word/ }).click();

  expect(await shareWordFile(app)).toContain('I. Reading a graph (20 points)');
});
