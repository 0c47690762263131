import { readPagePdf, type PdfPage } from '../testing/pagePdf';
import { createPhoneNumber, signInByPhone } from './support/account';
import { expect, SAMPLE_PAGE, test, type App } from './support/app';
import { countInkPixels, WATERMARK_CORNER } from './support/pixels';

const WHOLE_PAGE = { x: 0, y: 0, width: 1, height: 0.95 };

async function openExportSheet(app: App): Promise<void> {
  await app.control('seedPaper', { title: 'Algebra' }, [SAMPLE_PAGE, SAMPLE_PAGE]);
  await app.getText('Algebra').click();
  await app.getButton('Export').click();
}

async function readDeliveredPdf(app: App): Promise<PdfPage[]> {
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  const deliveries = await app.control('listDeliveries');
  expect(deliveries).toHaveLength(1);
  return readPagePdf(deliveries[0]!.bytes);
}

test('acceptance 06: a fourth export opens the Paywall and produces no file', async ({ app }) => {
  await app.launch();
  await app.control('seedExportRecords', 3);
  await openExportSheet(app);
  await expect(app.getText('0 of 3 free exports left today')).toBeVisible();

  await app.getButton('Share PDF').click();

  await expect(app.getButton('Restore purchases')).toBeVisible();
  expect(await app.control('listDeliveries')).toEqual([]);
  expect(await app.control('readExportRecords')).toHaveLength(3);
});

test('acceptance 07: a free PDF has the watermark, and HD is locked', async ({ app }) => {
  await app.launch();
  await openExportSheet(app);
  const hdOption = app.page.getByRole('radio', { name: 'HD, VIP' });
  await hdOption.click();
  await expect(app.getButton('Restore purchases')).toBeVisible();
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  await app.getButton('Close').click();
  await expect(hdOption).not.toBeChecked();

  await app.getButton('Share PDF').click();

  const pages = await readDeliveredPdf(app);
  expect(pages).toHaveLength(2);
  expect(await countInkPixels(SAMPLE_PAGE.processed, [WATERMARK_CORNER])).toBe(0);
  for (const { sheet, jpeg } of pages) {
    expect(sheet).toEqual({ width: 595, height: 842 });
    expect(await countInkPixels(jpeg, [WATERMARK_CORNER])).toBeGreaterThan(1000);
    expect(await countInkPixels(jpeg, [WHOLE_PAGE])).toBeGreaterThan(20_000);
  }
});

test('a guest’s blocked export continues after signing in and buying VIP', async ({ app }) => {
  await app.launch();
  await app.control('seedExportRecords', 3);
  await openExportSheet(app);
  await app.getButton('Share PDF').click();

  await app.getButton('Start 7-day free trial').click();
  await signInByPhone(app, createPhoneNumber());

  await expect.poll(() => app.control('readExportRecords')).toHaveLength(4);
  const [firstPage] = await readDeliveredPdf(app);
  expect(await countInkPixels(firstPage!.jpeg, [WATERMARK_CORNER])).toBe(0);
});

test('acceptance 09: deleting a folder moves its papers to Unfiled', async ({ app }) => {
  await app.launch();
  const folderId = await app.control('seedFolder', 'Mid-terms');
  await app.control('seedPaper', { title: 'Algebra', folderId }, [SAMPLE_PAGE]);
  await app.control('seedPaper', { title: 'Geometry', folderId }, [SAMPLE_PAGE]);

  await app.getButton('Mid-terms, 2 papers').click();
  await app.getButton('Folder options').click();
  await app.getButton('Delete folder').click();
  await app.getButton('Delete').click();

  await app.getButton('Unfiled, 2 papers').click();
  await expect(app.page.getByTestId('paper-row').filter({ visible: true })).toContainText([
    'Geometry',
    'Algebra',
  ]);
});

test('papers selected in a search print as one PDF, each counted once', async ({ app }) => {
  await app.launch();
  for (const title of ['第一周 数学', '第一周 英语', '第二周 数学']) {
    await app.control('seedPaper', { title }, [SAMPLE_PAGE]);
  }

  await app.page.getByLabel('Search by title').fill('第一周');
  await app.getButton('More').click();
  await app.getButton('Select papers').click();
  await expect(app.page.getByRole('checkbox', { name: /第一周/ })).toHaveCount(2);
  await app.getButton('Select all').click();
  await app.getButton('Print').click();
  await app.page.getByRole('dialog').getByRole('button', { name: 'Print' }).click();

  expect(await readDeliveredPdf(app)).toHaveLength(2);
  expect(await app.control('readExportRecords')).toHaveLength(2);
});
