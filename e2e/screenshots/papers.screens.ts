import type { Route } from '@playwright/test';

import { createPhoneNumber } from '../support/account';
import { API_URL } from '../support/addresses';
import { expect, SAMPLE_PAGE, test, type App } from '../support/app';
import { setFakeProcessor } from '../support/processor';
import { saveScreenshots, saveWhenVisible } from '../support/screenshots';
import { grantVip } from '../support/vip';

async function seedPapers(app: App): Promise<void> {
  const midTerms = await app.control('seedFolder', 'Mid-terms', 'math');
  const unitTests = await app.control('seedFolder', 'Unit tests', 'english');
  const papers = [
    { title: '七年级语文第一单元测试', subject: 'chinese', folderId: null },
    { title: 'Cells and Tissues', subject: 'biology', folderId: null },
    { title: 'Fractions Mid-term', subject: 'math', folderId: midTerms },
    { title: 'Unit 5: Past Tenses', subject: 'english', folderId: unitTests },
    { title: 'Unit 2: Motion and Speed', subject: 'physics', folderId: unitTests },
  ] as const;
  for (const paper of papers) await app.control('seedPaper', paper, [SAMPLE_PAGE]);
  await app.control('seedPaper', { folderId: midTerms }, [SAMPLE_PAGE, SAMPLE_PAGE, SAMPLE_PAGE]);
}

test('papers and folders', async ({ app }) => {
  await app.launch();
  await expect(app.getText('No papers yet')).toBeVisible();
  await saveScreenshots(app, 'papers-empty');

  await seedPapers(app);
  await expect(app.getText('Math Mid-term Exam')).toBeVisible();
  await saveScreenshots(app, 'papers');

  await app.page.getByLabel('Search by title').fill('unit');
  await saveScreenshots(app, 'papers-search');
  await app.page.getByLabel('Search by title').fill('chemistry');
  await saveScreenshots(app, 'papers-no-results');
  await app.getButton('Clear filters').click();

  await app.getButton('New folder').click();
  await expect(app.page.getByLabel('Folder name')).toBeFocused();
  await app.page.getByLabel('Folder name').fill('mid-terms');
  await app.getButton('Create').click();
  await saveScreenshots(app, 'folder-name-error');
  await app.page.getByLabel('Folder name').fill('Finals');
  await app.getButton('Create').click();
  await app.getButton('Finals, 0 papers').click();
  await saveScreenshots(app, 'folder-empty');

  await app.getButton('Folder options').click();
  await saveScreenshots(app, 'folder-menu');
  await app.getButton('Delete folder').click();
  await saveScreenshots(app, 'folder-delete');
  await app.getButton('Delete').click();

  await app.getButton('See all').click();
  await saveScreenshots(app, 'paper-list');
  await app.getButton('Select papers').click();
  await app.page.getByRole('checkbox', { name: /Math Mid-term/ }).click();
  await app.page.getByRole('checkbox', { name: /Past Tenses/ }).click();
  await saveScreenshots(app, 'paper-list-selection');
  await app.getButton('Print').click();
  await saveScreenshots(app, 'export-several');
});

test('paper detail and export', async ({ app }) => {
  await app.launch();
  await seedPapers(app);
  await app.getText('Math Mid-term Exam').click();
  await saveScreenshots(app, 'paper-detail');
  await app.page.getByRole('radio', { name: 'Original' }).click();
  await saveScreenshots(app, 'paper-detail-original');
  await app.page.getByRole('radio', { name: 'Blank' }).click();

  await app.getButton('Move').click();
  await saveScreenshots(app, 'paper-move');
  await app.closeSheet('Move to');
  await app.getButton('Rename').click();
  await saveScreenshots(app, 'paper-rename');
  await app.closeSheet('Rename paper');

  await app.control('seedExportRecords', 1);
  await app.getButton('Export').click();
  await saveScreenshots(app, 'export');
  await app.control('setOutputBehavior', 'print', 'unavailable');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Print' }).click();
  await expect(app.getButton('Save PDF')).toBeVisible();
  await saveScreenshots(app, 'export-not-printed');
  await app.control('setDiskFull', true);
  await app.getButton('Save PDF').click();
  await expect(app.getText('Nothing was exported')).toBeVisible();
  await saveScreenshots(app, 'export-disk-full');
  await app.control('setDiskFull', false);
  await app.closeSheet('Export');

  await app.page.context().setOffline(true);
  const pages = [{ original: SAMPLE_PAGE.original }, SAMPLE_PAGE];
  const { paperId } = await app.control('seedPaper', { title: 'Geometry Quiz' }, pages);
  await app.getButton('Back').click();
  await saveScreenshots(app, 'papers-pending');
  await app.control('openScreen', 'PaperDetail', { paperId });
  await saveScreenshots(app, 'paper-detail-pending');
  await app.getButton('Export').click();
  await saveScreenshots(app, 'export-unfinished');
});

test('papers that are not synced', async ({ app }) => {
  await app.launch();
  await app.control('seedPaper', { title: 'Cells and Tissues', subject: 'biology' }, [SAMPLE_PAGE]);
  await app.control('signInWithTestCode', createPhoneNumber());
  await expect(app.getText(/Synced just now/)).toBeVisible();

  const heldRequests: Route[] = [];
  await app.page.route(`${API_URL}/sync*`, (route) => void heldRequests.push(route));
  await app.control('seedPaper', { title: '九年级化学月考', subject: 'chemistry' }, [SAMPLE_PAGE]);
  await app.control('seedPaper', {}, [SAMPLE_PAGE]);
  await saveWhenVisible(app, 'Not synced', 'papers-syncing');

  await app.page.route(`${API_URL}/sync*`, (route) => route.abort());
  for (const route of heldRequests) await route.abort();
  await saveWhenVisible(app, /Offline, saved/, 'papers-unsynced');
  await app.getText('Math Mid-term Exam').click();
  await saveWhenVisible(app, 'Rename', 'paper-detail-unsynced');
});

test('export for a VIP', async ({ app }) => {
  await app.launch();
  await grantVip(app);
  await app.control('seedPaper', {}, [SAMPLE_PAGE, SAMPLE_PAGE]);
  await app.getText('Math Mid-term Exam').click();
  await app.getButton('Page options').click();
  await saveScreenshots(app, 'paper-page-options');
  await app.closeSheet('Page options');

  await app.getButton('Export').click();
  await app.page.getByRole('radio', { name: 'HD' }).click();
  await saveScreenshots(app, 'export-vip');
  await setFakeProcessor(app, { behavior: 'hang' });
  await app.page.getByRole('radio', { name: 'Word' }).click();
  await app.getButton('Share Word file').click();
  await expect(app.getText('Preparing your file')).toBeVisible();
  await saveScreenshots(app, 'export-progress');
  await app.getButton('Cancel').click();
  await setFakeProcessor(app, { behavior: 'succeed' });
});
