import {
  createPhoneNumber,
  openMeTab,
  openSecondDevice,
  signInByPhone,
  signInNewAccount,
} from './support/account';
import { expect, SAMPLE_PAGE, test } from './support/app';

test('acceptance 10: a paper appears on a second device, with its images', async ({
  app,
  browser,
}) => {
  const phoneNumber = createPhoneNumber();
  await app.launch();
  await app.control('seedPaper', { title: 'Algebra test' }, [SAMPLE_PAGE]);
  await openMeTab(app);
  await app.getButton('Sign in').click();
  await signInByPhone(app, phoneNumber);
  await expect(app.getText('All synced')).toBeVisible();

  const secondApp = await openSecondDevice(browser);
  await secondApp.launch({ isFreshInstall: true });
  await signInByPhone(secondApp, `+86 ${phoneNumber}`);

  await expect(secondApp.getText('Algebra test')).toBeVisible();
  await expect.poll(() => secondApp.control('countStoredImages')).toBe(3);
  const [page] = await secondApp.control('listNewestPaperPages');
  const blank = await secondApp.control('readStoredImage', page!.processedHash!);
  expect(Buffer.compare(blank, SAMPLE_PAGE.processed)).toBe(0);
  await secondApp.page.context().close();
});

test('a paper added offline is named before sign-out, and syncs on reconnection', async ({
  app,
  context,
}) => {
  await app.launch();
  await signInNewAccount(app);
  await openMeTab(app);
  await expect(app.getText('All synced')).toBeVisible();
  await context.setOffline(true);
  await app.control('seedPaper', {}, [SAMPLE_PAGE]);

  await app.getButton('Sign out').click();
  await app.getButton('Sync and sign out').click();
  await expect(app.getText('1 new or edited paper')).toBeVisible();
  await app.getButton('Stay signed in').click();
  await context.setOffline(false);
  await expect(app.getText('All synced')).toBeVisible();

  await app.getButton('Sign out').click();
  await app.getButton('Sync and sign out').click();
  await expect(app.getText('You’re signed out.')).toBeVisible();
  await app.restart();
  await expect(app.getText('No papers yet')).toBeVisible();
});

test('deleting the account signs out and empties the device', async ({ app }) => {
  await app.launch();
  await signInNewAccount(app);
  await app.control('seedPaper', {}, [SAMPLE_PAGE]);
  await openMeTab(app);
  await app.getButton('Delete account and data').click();
  await app.getButton('Delete everything').click();

  await expect(app.getText('Your account and its data were deleted.')).toBeVisible();
  await expect(app.getText('Not signed in')).toBeVisible();
  await expect(app.page.getByLabel('Papers: 0')).toBeVisible();
});
