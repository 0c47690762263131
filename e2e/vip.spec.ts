import { readPagePdf } from '../testing/pagePdf';
import {
  createPhoneNumber,
  openMeTab,
  openSecondDevice,
  signInByPhone,
  signInNewAccount,
} from './support/account';
import { expect, SAMPLE_PAGE, test } from './support/app';
import { chooseFilter, chooseTerm, openLibraryTab } from './support/library';
import { countInkPixels, WATERMARK_CORNER } from './support/pixels';
import { grantVip } from './support/vip';

const TRIAL_BUTTON = 'Start 7-day free trial';

test('acceptance 08: the monthly plan lifts the limit, unlocks HD and shows a badge', async ({
  app,
}) => {
  await app.launch();
  await signInNewAccount(app);
  await app.control('seedExportRecords', 3);
  await app.control('seedPaper', { title: 'Algebra' }, [SAMPLE_PAGE]);
  await app.getText('Algebra').click();
  await app.getButton('Export').click();

  await app.page.getByRole('radio', { name: /^HD/ }).click();
  await app.page.getByRole('radio', { name: 'Monthly, ¥18 a month' }).click();
  await app.getButton(TRIAL_BUTTON).click();
  await expect(app.page.getByRole('radio', { name: /^HD/ })).toBeChecked();
  await app.getButton('Share PDF').click();

  await expect.poll(() => app.control('readExportRecords')).toHaveLength(4);
  expect(await app.control('readExportRecords')).toContainEqual(
    expect.objectContaining({ kind: 'pdf', hd: true, watermark: false }),
  );
  const [delivery] = await app.control('listDeliveries');
  const [page] = await readPagePdf(delivery!.bytes);
  expect(await countInkPixels(page!.jpeg, [WATERMARK_CORNER])).toBe(0);
  await app.getButton('Back').click();
  await openMeTab(app);
  await expect(app.getText('VIP')).toBeVisible();
  await expect(app.getText('Monthly')).toBeVisible();
});

test('acceptance 12: a filtered library paper downloads into Downloaded', async ({ app }) => {
  await app.launch();
  await grantVip(app);
  await openLibraryTab(app);
  await chooseFilter(app, 'Subject', 'Math');
  await chooseFilter(app, 'Grade', 'Grade 7');
  await chooseTerm(app, 'Final');
  await expect(app.getText('4 papers')).toBeVisible();

  await app.getButton('Download Final Exam A').click();

  await expect(app.getButton('Open Final Exam A')).toBeVisible();
  await app.page.getByRole('tab', { name: 'Papers' }).click();
  await app.getButton(/^Downloaded/).click();
  await expect(app.getButton(/^Final Exam A/)).toBeVisible();
});

test('a guest signs in, buys and downloads in one flow, and the paper syncs and exports', async ({
  app,
  browser,
}) => {
  const phoneNumber = createPhoneNumber();
  await app.launch();
  await openLibraryTab(app);
  await app.getText('Final Exam B').click();
  await app.getButton('Download').click();
  await app.getButton(TRIAL_BUTTON).click();
  await signInByPhone(app, phoneNumber);
  await expect(app.getButton('Open paper')).toBeVisible();

  const secondApp = await openSecondDevice(browser);
  await secondApp.launch({ isFreshInstall: true });
  await signInByPhone(secondApp, phoneNumber);
  await openLibraryTab(secondApp);
  await secondApp.getButton('Open Final Exam B').click();
  await secondApp.getButton('Export').click();
  await secondApp.getButton('Share PDF').click();

  await expect.poll(() => secondApp.control('readExportRecords')).toHaveLength(1);
  const [delivery] = await secondApp.control('listDeliveries');
  expect(await readPagePdf(delivery!.bytes)).toHaveLength(2);
  await secondApp.page.context().close();
});

test('a purchase whose verification was interrupted is granted at the next launch', async ({
  app,
}) => {
  await app.launch();
  await signInNewAccount(app);
  await app.page.route('**/billing/purchases', (route) => route.abort());
  await app.control('openScreen', 'Paywall');
  await app.getButton(TRIAL_BUTTON).click();
  await expect(app.getText('Still confirming your purchase')).toBeVisible();
  await app.page.unrouteAll();

  await app.restart();

  await openMeTab(app);
  await expect(app.getText('Annual')).toBeVisible();
});

test('scrolling the library loads its further pages', async ({ app }) => {
  await app.launch();
  await app.page.route(/\/library(\?|$)/, (route) => {
    const url = new URL(route.request().url());
    url.searchParams.set('limit', '6');
    return route.continue({ url: url.href });
  });
  await openLibraryTab(app);
  await app.getText('Final Exam A').hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, 600);
    expect(await app.getText('八年级地理期中试卷').count()).toBe(1);
  }).toPass({ timeout: 30_000 });
});
