import { randomInt } from 'node:crypto';

import type { Route } from '@playwright/test';

import { createPhoneNumber, enterCode, openMeTab, requestPhoneCode } from '../support/account';
import { API_URL } from '../support/addresses';
import { expect, SAMPLE_PAGE, test } from '../support/app';
import { advanceServerTime } from '../support/processor';
import { saveScreenshots, saveWhenVisible } from '../support/screenshots';
import { grantVip } from '../support/vip';

const SESSION_LIFETIME_SECONDS = 181 * 86_400;

function refuseRequest(route: Route, status: number, code: string): Promise<void> {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  return route.fulfill({ status, headers, json: { code, message: code } });
}

test('welcome and sign-in', async ({ app, context }) => {
  const { page } = app;
  await app.launch({ isFreshInstall: true });
  await saveWhenVisible(app, 'Use without account', 'welcome');
  await page.setViewportSize({ width: 320, height: 568 });
  await saveScreenshots(app, 'welcome-small-phone');
  await page.setViewportSize({ width: 390, height: 844 });

  await app.getButton(/^Country or region/).click();
  await saveWhenVisible(app, 'Singapore (+65)', 'welcome-calling-code');
  await page.getByRole('radio', { name: 'Mainland China (+86)' }).click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill('1380013');
  await app.getButton('Send code').click();
  await saveWhenVisible(app, /isn’t a mobile number/, 'welcome-invalid-number');

  const phoneNumber = createPhoneNumber();
  await requestPhoneCode(app, phoneNumber);
  await enterCode(app, '482');
  await saveScreenshots(app, 'sign-in-code');
  const code = await app.control('getTestCode', phoneNumber);
  await enterCode(app, code === '482917' ? '482918' : '482917');
  await saveWhenVisible(app, 'Code not valid', 'sign-in-code-invalid');

  await app.getButton('Use e-mail instead').click();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill('lin.yue@example.com');
  await context.setOffline(true);
  await app.getButton('Send code').click();
  await saveWhenVisible(app, /^Can’t reach Reblank/, 'welcome-offline');
  await context.setOffline(false);

  await app.getButton('Use without account').click();
  await app.control('openScreen', 'SignIn');
  await saveWhenVisible(app, 'Send code', 'sign-in');
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phoneNumber);
  await page.route(`${API_URL}/auth/request`, (route) => refuseRequest(route, 429, 'rate_limited'));
  await app.getButton('Send code').click();
  await saveWhenVisible(app, /^Too many tries/, 'sign-in-rate-limited');
});

test('Me', async ({ app }) => {
  const { page } = app;
  await app.launch();
  await app.control('seedPapersForSync', SAMPLE_PAGE, 24, 1);
  await openMeTab(app);
  await saveWhenVisible(app, 'Not backed up', 'me-guest');
  await app.getButton('Delete data on this phone').click();
  await saveWhenVisible(app, 'Delete all your data?', 'me-delete-device-data');
  await app.getButton('Cancel').click();

  for (const [row, option, name] of [
    [/^Language/, '简体中文', 'me-language'],
    [/^Appearance/, 'Dark', 'me-appearance'],
    [/^Help and privacy/, 'Privacy Policy', 'me-help'],
  ] as const) {
    await app.getButton(row).click();
    await saveWhenVisible(app, option, name);
    await app.getButton('Close').last().click();
  }

  const heldUploads: Route[] = [];
  await page.route(`${API_URL}/objects/*`, (route) => void heldUploads.push(route));
  await app.control('signInWithTestCode', createPhoneNumber());
  await saveWhenVisible(app, '3 pictures left', 'me-syncing');
  for (const route of heldUploads) await route.continue();
  await page.unrouteAll();
  await saveWhenVisible(app, 'All synced', 'me-synced');
  await grantVip(app);
  await saveWhenVisible(app, 'Annual', 'me-vip');

  await app.getButton('Delete account and data').click();
  await saveWhenVisible(app, 'Delete your account?', 'me-delete-account');
  await app.getButton('Cancel').click();
});

test('Me with sync problems', async ({ app, context }) => {
  const { page } = app;
  await app.launch();
  await app.control('signInWithTestCode', `lin.yue${randomInt(100_000)}@example.com`);
  await openMeTab(app);
  await expect(app.getText('All synced')).toBeVisible();

  await page.route(`${API_URL}/objects/*`, (route) =>
    refuseRequest(route, 413, 'storage_limit_exceeded'),
  );
  await app.control('seedPapersForSync', SAMPLE_PAGE, 2, 1);
  await saveWhenVisible(app, 'Cloud is full', 'me-cloud-full');
  await page.route(`${API_URL}/objects/*`, (route) => refuseRequest(route, 422, 'invalid_request'));
  await app.control('syncNow');
  await saveWhenVisible(app, 'Partly synced', 'me-partly-synced');
  await page.route(`${API_URL}/sync`, (route) => refuseRequest(route, 413, 'row_limit_exceeded'));
  await app.control('syncNow');
  await saveWhenVisible(app, /1 GB of text/, 'me-row-limit');
  await page.route(`${API_URL}/sync*`, (route) => refuseRequest(route, 503, 'service_unavailable'));
  await app.control('syncNow');
  await saveWhenVisible(app, 'Sync failed', 'me-sync-failed');
  await context.setOffline(true);
  await page.unrouteAll();
  await app.control('syncNow');
  await saveWhenVisible(app, 'You’re offline', 'me-offline');

  await app.control('seedDraft', [SAMPLE_PAGE.original]);
  await app.control('seedPaper', {}, [{ original: SAMPLE_PAGE.original }]);
  await app.getButton('Sign out').click();
  await saveWhenVisible(app, 'Sign out?', 'me-sign-out');
  await app.getButton('Sync and sign out').click();
  await expect(app.getButton('Sign out and lose it')).toBeEnabled();
  await saveWhenVisible(app, 'Not backed up yet', 'me-sign-out-unsynced');
  await app.getButton('Stay signed in').click();

  await context.setOffline(false);
  await advanceServerTime(app, SESSION_LIFETIME_SECONDS);
  await app.control('syncNow');
  await expect(app.getText('Sign in again to keep syncing.')).toBeVisible();
  await expect(app.getText('Sign in again to keep syncing.')).toBeHidden();
  await saveWhenVisible(app, 'Sign-in expired', 'me-expired');
  await app.getButton('Sign in').click();
  await saveWhenVisible(app, 'Sign in again', 'sign-in-expired');
});

test('Me while pictures download', async ({ app }) => {
  const { page } = app;
  await app.launch();
  await app.control('seedPaper', {}, [SAMPLE_PAGE]);
  const emailAddress = `lin.yue${randomInt(100_000)}@example.com`;
  await app.control('signInWithTestCode', emailAddress);
  await openMeTab(app);
  await app.getButton('Sign out').click();
  await app.getButton('Sync and sign out').click();
  await expect(app.getText('You’re signed out.')).toBeVisible();
  await expect(app.getText('You’re signed out.')).toBeHidden();

  const heldDownloads: Route[] = [];
  await page.route(`${API_URL}/sync*`, (route) => refuseRequest(route, 503, 'service_unavailable'));
  await page.route(`${API_URL}/objects/*`, (route) => void heldDownloads.push(route));
  await app.control('signInWithTestCode', emailAddress);
  await page.getByRole('tab', { name: 'Papers' }).click();
  await saveWhenVisible(app, 'Can’t sync yet', 'papers-first-sync-failed');
  await page.unroute(`${API_URL}/sync*`);
  await app.getButton('Retry').click();
  await openMeTab(app);
  await saveWhenVisible(app, 'Downloading…', 'me-downloading');

  await app.control('setDiskFull', true);
  for (const route of heldDownloads) await route.continue();
  await page.unrouteAll();
  await saveWhenVisible(app, /^This phone couldn’t save/, 'me-device-full');
});
