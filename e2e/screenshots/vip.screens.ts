import { signInNewAccount } from '../support/account';
import { API_URL } from '../support/addresses';
import { test, type App } from '../support/app';
import { chooseFilter, chooseTerm, openLibraryTab } from '../support/library';
import { saveScreenshots, saveWhenVisible } from '../support/screenshots';
import { grantVip } from '../support/vip';

const TRIAL_BUTTON = 'Start 7-day free trial';
const LISTING_URL = new RegExp(`^${API_URL}/library(\\?|$)`);

async function reopenPaywall(app: App): Promise<void> {
  await app.getButton('Close').click();
  await app.control('openScreen', 'Paywall');
}

test('Paywall', async ({ app }) => {
  await app.launch();
  await signInNewAccount(app);
  await app.control('openScreen', 'Paywall');
  await saveWhenVisible(app, TRIAL_BUTTON, 'paywall');

  await app.getButton('Restore purchases').click();
  await saveWhenVisible(app, 'Nothing to restore', 'paywall-nothing-to-restore');
  for (const [behavior, title, name] of [
    ['cancel', 'Purchase cancelled', 'paywall-cancelled'],
    ['fail', 'The purchase didn’t go through', 'paywall-failed'],
    ['pend', 'Waiting for approval', 'paywall-pending'],
  ] as const) {
    await app.control('setBillingBehavior', behavior);
    await app.getButton(TRIAL_BUTTON).click();
    await saveWhenVisible(app, title, name);
  }

  await app.control('setBillingBehavior', 'unreachable');
  await reopenPaywall(app);
  await saveWhenVisible(app, 'Can’t reach the app store', 'paywall-store-unreachable');
  await app.control('setBillingBehavior', 'hang');
  await app.getButton('Retry').click();
  await saveScreenshots(app, 'paywall-loading');

  await app.restart();
  await app.control('seedSubscription', { remainingDayCount: -3 });
  await app.control('openScreen', 'Paywall');
  await saveWhenVisible(app, 'Subscribe for ¥128', 'paywall-expired');
  await app.page.route('**/billing/purchases', (route) => route.abort());
  await app.getButton('Subscribe for ¥128').click();
  await saveWhenVisible(app, 'Still confirming your purchase', 'paywall-unconfirmed');
});

test('Paywall and Library on a small phone', async ({ app }) => {
  await app.page.setViewportSize({ width: 360, height: 700 });
  await app.launch();
  await openLibraryTab(app);
  await chooseFilter(app, 'Subject', 'Geography');
  await saveWhenVisible(app, '1 paper', 'library-small');
  await app.control('openScreen', 'Paywall');
  await saveWhenVisible(app, TRIAL_BUTTON, 'paywall-small');
});

test('Trial subscription', async ({ app }) => {
  await app.launch();
  await app.control('seedSubscription', { plan: 'month', inTrial: true, remainingDayCount: 7 });
  await app.control('openScreen', 'Paywall');
  await saveWhenVisible(app, 'Free trial', 'subscription-trial');
});

test('Paid subscription', async ({ app }) => {
  await app.launch();
  await grantVip(app);
  await app.control('openScreen', 'Paywall');
  await saveWhenVisible(app, 'Active', 'subscription-active');
});

test('Library', async ({ app }) => {
  await app.launch();
  await openLibraryTab(app);
  await saveWhenVisible(app, '13 papers', 'library');
  for (const field of ['Subject', 'Edition', 'Grade']) {
    await app.getButton(`${field}: All`).click();
    await saveScreenshots(app, `library-filter-${field.toLowerCase()}`);
    await app.page.getByRole('radio', { name: 'All' }).click();
    await app.page.getByRole('dialog').waitFor({ state: 'detached' });
  }
  await chooseTerm(app, 'Mid-term');
  await saveWhenVisible(app, 'Sets and Functions', 'library-mid-term');
  await chooseFilter(app, 'Subject', 'Math');
  await chooseFilter(app, 'Grade', 'Grade 7');
  await saveWhenVisible(app, 'No papers match', 'library-no-matches');
  await chooseTerm(app, 'Final');
  await saveWhenVisible(app, '4 papers', 'library-filtered');

  await app.getText('Final Exam A').click();
  await saveWhenVisible(app, 'Download', 'library-preview');
  await grantVip(app);
  await app.control('setDiskFull', true);
  await app.getButton('Download').click();
  await saveWhenVisible(app, 'Storage is full', 'library-preview-failed');
  await app.control('setDiskFull', false);
  await app.page.route('**/pages/1', () => undefined);
  await app.getButton('Retry').click();
  await saveWhenVisible(app, 'Downloading page 2 of 2', 'library-preview-downloading');

  await app.getButton('Back').click();
  await app.page.route('**/pages/0', (route) => route.abort(), { times: 1 });
  await app.getButton('Download Final Exam B').click();
  await app.getText('No connection').waitFor();
  await app.getButton('Download Geometry Review').click();
  await saveWhenVisible(app, 'Saved to Downloaded', 'library-downloads');
  await app.getButton(/Geometry Review BNUP/).click();
  await saveWhenVisible(app, 'Open paper', 'library-preview-downloaded');
});

test('Library without a list', async ({ app }) => {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await app.launch();
  await app.page.route(LISTING_URL, (route) => route.abort());
  await openLibraryTab(app);
  await saveWhenVisible(app, 'You’re offline', 'library-offline');

  await app.page.route(LISTING_URL, (route) => route.fulfill({ status: 500, headers }));
  await app.getButton('Retry').click();
  await saveWhenVisible(app, 'The library didn’t load', 'library-error');

  const json = { papers: [], totalCount: 0, nextCursor: null };
  await app.page.route(LISTING_URL, (route) => route.fulfill({ json, headers }));
  await app.getButton('Retry').click();
  await saveWhenVisible(app, 'No practice papers yet', 'library-empty');

  await app.page.route(LISTING_URL, () => undefined);
  await chooseTerm(app, 'Unit');
  await saveScreenshots(app, 'library-loading');
});
