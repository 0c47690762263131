import { signInWithTestCode } from '@dev/controls/accountControls';
import { seedSubscription } from '@dev/controls/vipControls';
import { screen } from '@testing-library/react-native';
import { pressControl, waitForTask } from '@testing/controls';
import { addLibraryPaper } from '@testing/library';
import { layOutMeasuredAreas, renderApp } from '@testing/renderApp';
import { failRequests } from '@testing/requests';
import { startTestServer } from '@testing/server';
import { createTestPlatform, openTestSession, type TestSession } from '@testing/session';

import type { LibraryPaper } from '@/api/library';

const TRIAL_BUTTON = 'Start 7-day free trial';
const WELCOME_MESSAGE = 'VIP is on. Everything is unlocked.';

const server = startTestServer();
let device: TestSession;

beforeEach(async () => {
  device = await openTestSession(createTestPlatform(server.apiUrl));
  await signInWithTestCode(device);
});

afterEach(() => jest.restoreAllMocks());

describe('Paywall', () => {
  test('states the trial and the price of the chosen plan', async () => {
    renderApp(device.session, 'Paywall');
    await pressControl('3 months, ¥45 every 3 months', 'radio');
    expect(
      screen.getByText('7 days free, then ¥45 every 3 months until you cancel.'),
    ).toBeOnTheScreen();
  });

  test('shows the annual plan’s monthly price and saving', async () => {
    renderApp(device.session, 'Paywall');
    const annualPlan = await screen.findByRole('radio', { name: /^Annual/ });
    expect(annualPlan).toHaveTextContent(/Save 40%.*¥10\.67 a month/);
  });

  test('an unreachable store can be retried', async () => {
    device.platform.billing.behavior = 'unreachable';
    renderApp(device.session, 'Paywall');
    await screen.findByText('Can’t reach the app store');
    device.platform.billing.behavior = 'succeed';
    await pressControl('Retry');
    expect(await screen.findByRole('button', { name: TRIAL_BUTTON })).toBeOnTheScreen();
  });

  test.each([
    ['cancel', 'Purchase cancelled'],
    ['fail', 'The purchase didn’t go through'],
  ] as const)('the store behaviour %s shows "%s"', async (behavior, expectedTitle) => {
    device.platform.billing.behavior = behavior;
    renderApp(device.session, 'Paywall');
    await pressControl(TRIAL_BUTTON);
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('a pending purchase turns VIP on when it is approved', async () => {
    device.platform.billing.behavior = 'pend';
    renderApp(device.session, 'Paywall');
    await pressControl(TRIAL_BUTTON);
    await screen.findByText('Waiting for approval');
    await waitForTask(device.platform.billing.approvePendingPurchase());
    expect(await screen.findByText(WELCOME_MESSAGE)).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    renderApp(device.session, 'Paywall');
    await pressControl('Restore purchases');
    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('an expired member is told so, and is offered no second trial', async () => {
    await seedSubscription(device, { remainingDayCount: -2 });
    renderApp(device.session, 'Paywall');
    expect(await screen.findByRole('button', { name: 'Subscribe for ¥128' })).toBeOnTheScreen();
    expect(screen.getByText(/^VIP ended on/)).toBeOnTheScreen();
  });

  test('a member in trial sees when it ends', async () => {
    await seedSubscription(device, { inTrial: true });
    renderApp(device.session, 'Paywall');
    expect(await screen.findByText(/^Free until/)).toBeOnTheScreen();
  });

  test('a member can open the store’s subscription page', async () => {
    await seedSubscription(device);
    renderApp(device.session, 'Paywall');
    await pressControl('Manage subscription');
    expect(device.platform.billing.managementPageOpenCount).toBe(1);
  });
});

describe('Library', () => {
  let paper: LibraryPaper;

  beforeAll(async () => {
    paper = await addLibraryPaper(server.apiUrl, { title: 'Optics', edition: 'Test', grade: 12 });
    await addLibraryPaper(server.apiUrl, { title: 'Waves', edition: 'Test', grade: 11 });
  });

  async function openTestEdition(): Promise<void> {
    renderApp(device.session, 'Tabs', { screen: 'Library' });
    await pressControl('Edition: All');
    await pressControl('Test', 'radio');
    await screen.findByText('2 papers');
  }

  test('filters combine', async () => {
    await openTestEdition();
    await pressControl('Grade: All');
    await pressControl('Grade 12', 'radio');
    expect(await screen.findByText('1 paper')).toBeOnTheScreen();
    expect(screen.queryByText('Waves')).not.toBeOnTheScreen();
  });

  test('a filter without matches offers to clear the filters', async () => {
    await openTestEdition();
    await pressControl('Unit', 'checkbox');
    await pressControl('Clear filters');
    expect(await screen.findByRole('button', { name: 'Edition: All' })).toBeOnTheScreen();
  });

  test('the offline state can be retried', async () => {
    const reconnect = failRequests(/library/);
    renderApp(device.session, 'Tabs', { screen: 'Library' });
    await screen.findByText('You’re offline');
    reconnect();
    await pressControl('Retry');
    expect(await screen.findByText('Optics')).toBeOnTheScreen();
  });

  test('a free user sees the preview', async () => {
    renderApp(device.session, 'LibraryPaper', { libraryPaperId: paper.id });
    await layOutMeasuredAreas();
    expect(await screen.findByLabelText('Preview of Optics')).toBeOnTheScreen();
  });

  test('a download continues after a purchase', async () => {
    await openTestEdition();
    await pressControl('Download Optics');
    await pressControl(TRIAL_BUTTON);
    expect(await screen.findByRole('button', { name: 'Open Optics' })).toBeOnTheScreen();
  });

  test('closing the Paywall drops the download', async () => {
    await openTestEdition();
    await pressControl('Download Optics');
    await pressControl('Close');
    expect(await screen.findByRole('button', { name: 'Download Optics' })).toBeOnTheScreen();
  });

  test('a failed download names its cause and can be retried', async () => {
    await seedSubscription(device);
    device.platform.documents.isFull = true;
    renderApp(device.session, 'LibraryPaper', { libraryPaperId: paper.id });
    await pressControl('Download');
    await screen.findByText('Storage is full');
    device.platform.documents.isFull = false;
    await pressControl('Retry');
    expect(await screen.findByRole('button', { name: 'Open paper' })).toBeOnTheScreen();
  });
});
