import { expect, SAMPLE_PAGE, test } from '../support/app';
import {
  drawBox,
  getMistakeCards,
  openMistakesTab,
  QUESTION_REGIONS,
  SAMPLE_MISTAKES,
} from '../support/mistakes';
import { setFakeProcessor } from '../support/processor';
import { saveScreenshots } from '../support/screenshots';
import { grantVip } from '../support/vip';

test('empty notebook, Question Crop and tags', async ({ app }) => {
  await app.launch();
  await openMistakesTab(app);
  await expect(app.getText('No mistakes yet')).toBeVisible();
  await saveScreenshots(app, 'mistakes-empty');

  const { paperId } = await app.control('seedMistakes', SAMPLE_PAGE, SAMPLE_MISTAKES.slice(2, 3));
  await app.control('openScreen', 'QuestionCrop', { paperId });
  await expect(app.getButton('Add a box')).toBeVisible();
  await saveScreenshots(app, 'crop-start');
  await drawBox(app, QUESTION_REGIONS.equation, 1);
  await app.getButton('Add tag').click();
  await app.page.getByRole('checkbox', { name: 'Careless' }).click();
  await saveScreenshots(app, 'tags-assign');
  await app.getButton('New tag').click();
  await expect(app.page.getByLabel('Tag name')).toBeFocused();
  await app.page.getByLabel('Tag name').fill('careless');
  await app.getButton('Create').click();
  await saveScreenshots(app, 'tags-duplicate');
  await app.page.getByLabel('Tag name').fill('Geometry');
  await app.getButton('Create').click();
  await expect(app.page.getByLabel('Tag name')).toBeHidden();
  await app.getButton('Done').click();
  await expect(app.getButton('Done')).toBeHidden();
  await drawBox(app, { ...QUESTION_REGIONS.triangle, x: 0.94, width: -0.88 }, 2);
  await app.page.getByLabel('Answer').fill('75°');
  await app.page.getByLabel('Note').fill('Use angle C, not angle A');
  await saveScreenshots(app, 'crop-boxes');
  await app.getButton('Back').click();
  await saveScreenshots(app, 'crop-discard');
  await app.getButton('Discard').click();

  const longPaper = await app.control('seedPaper', {}, [SAMPLE_PAGE, SAMPLE_PAGE, SAMPLE_PAGE]);
  await app.control('openScreen', 'QuestionCrop', { paperId: longPaper.paperId, pageIndex: 1 });
  await drawBox(app, QUESTION_REGIONS.simplify, 1);
  await app.control('setDiskFull', true);
  await app.getButton('Save 1 mistake').click();
  await expect(app.getText(/^Nothing was saved/)).toBeVisible();
  await saveScreenshots(app, 'crop-pages-save-failed');
});

test('notebook, Mistake Detail, Practise and Progress', async ({ app }) => {
  await app.launch();
  await app.control('seedMistakes', SAMPLE_PAGE, SAMPLE_MISTAKES);
  await openMistakesTab(app);
  await expect(getMistakeCards(app).first()).toBeVisible();
  await saveScreenshots(app, 'mistakes-list');
  await app.getButton('Tags').click();
  await app.page.getByRole('checkbox', { name: 'Brackets' }).click();
  await app.getButton('Edit Geometry').click();
  await saveScreenshots(app, 'tags-edit');
  await app.closeSheet('Edit tag');
  await app.getButton('Done').click();
  await app.page.getByRole('checkbox', { name: 'Mastered' }).click();
  await saveScreenshots(app, 'mistakes-no-results');
  await app.getButton('Clear filters').click();

  await getMistakeCards(app).first().click();
  await expect(app.getButton('Show answer')).toBeVisible();
  await saveScreenshots(app, 'mistake-detail');
  await app.page.getByRole('switch', { name: 'Restore blank' }).click();
  await app.getButton('Show answer').click();
  await saveScreenshots(app, 'mistake-detail-blank');
  await app.getButton('Enlarge').click();
  await saveScreenshots(app, 'mistake-viewer');
  await app.getButton('Close').click();
  await app.getButton('More').click();
  await saveScreenshots(app, 'mistake-menu');
  await app.getButton(/^Edit/).click();
  await expect(app.page.getByRole('dialog')).toBeHidden();
  await saveScreenshots(app, 'mistake-edit');
  await app.getButton('Close').click();
  await app.getButton('Back').click();

  await app.getButton('Practise').click();
  await expect(app.getText('Question 1 of 2')).toBeVisible();
  await app.getButton('Got it wrong').click();
  await expect(app.getText('Question 2 of 2')).toBeVisible();
  await saveScreenshots(app, 'practice-question');
  await app.getButton('Got it right').click();
  await saveScreenshots(app, 'practice-summary');
  await app.getButton('Done').click();
  await saveScreenshots(app, 'mistakes-caught-up');

  await app.control('copyMistakes', 42);
  await app.getButton('Progress').click();
  await saveScreenshots(app, 'progress-week');
  await app.getButton('Last 7 days').click();
  await app.page.getByRole('radio', { name: 'Last 30 days' }).click();
  await saveScreenshots(app, 'progress-month');
});

test('pending blanks, selection and Build PDF', async ({ app }) => {
  await app.launch();
  await app.control('seedMistakes', SAMPLE_PAGE, [{ ...SAMPLE_MISTAKES[0], attempts: [] }]);
  await setFakeProcessor(app, { behavior: 'fail' });
  await app.page.context().setOffline(true);
  await app.control('seedMistakes', { original: SAMPLE_PAGE.original }, [
    { region: QUESTION_REGIONS.equation },
  ]);
  await openMistakesTab(app);
  await saveScreenshots(app, 'mistakes-pending');
  await app.getButton('Progress').click();
  await saveScreenshots(app, 'progress-empty');
  await app.getButton('Practise 2 due today').click();
  await app.getButton('Skip').click();
  await saveScreenshots(app, 'practice-pending');
  await app.getButton('Close').click();
  await app.getButton('Back').click();
  await getMistakeCards(app).first().click();
  await saveScreenshots(app, 'mistake-detail-offline');
  await app.page.context().setOffline(false);
  await expect(app.getButton('Retry')).toBeVisible();
  await saveScreenshots(app, 'mistake-detail-failed');
  await app.getButton('Back').click();

  await app.getButton('Select mistakes').click();
  await app.page.getByRole('checkbox', { name: /Geometry/ }).click();
  await saveScreenshots(app, 'mistakes-selection');
  await app.getButton('Select all').click();
  await saveScreenshots(app, 'mistakes-selection-pending');
  await app.getButton('Delete selected').click();
  await saveScreenshots(app, 'mistakes-delete');
  await app.getButton('Cancel').click();
  await grantVip(app);
  await app.getButton('Build PDF').click();
  await saveScreenshots(app, 'mistakes-export');
  await app.closeSheet('Export');
  await app.control('copyMistakes', 104);
  await app.getButton('Select all').click();
  await saveScreenshots(app, 'mistakes-selection-too-many');
});

test('a small phone with long names', async ({ app }) => {
  await app.page.setViewportSize({ width: 340, height: 667 });
  await app.launch();
  const tagNames = ['Simultaneous systems', 'Transposition errors', 'Careless'];
  const { paperId } = await app.control('seedMistakes', SAMPLE_PAGE, [
    { ...SAMPLE_MISTAKES[0], subject: 'geography', tagNames: tagNames.slice(0, 2) },
    { region: { x: 0.66, y: 0.69, width: 0.28, height: 0.23 }, subject: 'geography', tagNames },
  ]);
  await openMistakesTab(app);
  await saveScreenshots(app, 'small-mistakes-list');
  await getMistakeCards(app).first().click();
  await app.getButton('Got it right').click();
  await saveScreenshots(app, 'small-mistake-detail');
  await app.getButton('Back').click();
  await app.getButton('Select mistakes').click();
  await app.getButton('Select all').click();
  await expect(app.getText(/Mastered!$/)).toBeHidden();
  await saveScreenshots(app, 'small-mistakes-selection');
  await app.control('openScreen', 'QuestionCrop', { paperId });
  await drawBox(app, QUESTION_REGIONS.simplify, 1);
  await app.getButton('Subject: Math').click();
  await app.page.getByRole('radio', { name: 'Geography' }).click();
  await saveScreenshots(app, 'small-crop');
});
