import { getTestCode, signInWithTestCode, syncNow } from '@dev/controls/accountControls';
import { seedPaper } from '@dev/controls/pageControls';
import { seedDraft } from '@dev/controls/scanControls';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, waitForTask } from '@testing/controls';
import { createTestImage } from '@testing/images';
import { renderApp } from '@testing/renderApp';
import { failRequests } from '@testing/requests';
import { startTestServer } from '@testing/server';
import { createTestPlatform, openTestSession, type TestSession } from '@testing/session';
import { makeVip } from '@testing/vip';
import { openBrowserAsync } from 'expo-web-browser';

import { getInitialState } from '@/navigation/getInitialState';
import { preferencesStore } from '@/services/preferences';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const server = startTestServer();

beforeEach(() => preferencesStore.setState(preferencesStore.getInitialState()));

function openOnlineSession(): Promise<TestSession> {
  return openTestSession(createTestPlatform(server.apiUrl));
}

async function requestCode(phoneNumber: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Phone number'), phoneNumber);
  await pressControl('Send code');
}

describe('Welcome', () => {
  test('is shown until the user chooses to go without an account', async () => {
    expect(getInitialState().routes).toEqual([{ name: 'Welcome' }]);
    renderApp((await openTestSession()).session, 'Welcome');
    await pressControl('Use without account');
    expect(getInitialState().routes).toEqual([{ name: 'Tabs' }]);
  });

  test('asks for a number when the field is empty', async () => {
    renderApp((await openTestSession()).session, 'Welcome');
    await requestCode(' ');
    expect(await screen.findByText('Enter your phone number.')).toBeOnTheScreen();
  });

  test('keeps the number when the server is unreachable', async () => {
    renderApp((await openTestSession()).session, 'Welcome');
    await requestCode('13800130001');
    await screen.findByText(/^Can’t reach Reblank/);
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('13800130001');
  });

  test('shows the wait when codes are requested too often', async () => {
    const { session } = await openOnlineSession();
    await session.requestCode({ channel: 'phone', recipient: '13800130002' });
    renderApp(session, 'Welcome');
    await requestCode('13800130002');
    expect(await screen.findByText(/^Too many tries\. Try again in \d:\d\d\.$/)).toBeOnTheScreen();
  });
});

describe('the code screen', () => {
  afterEach(() => jest.restoreAllMocks());

  async function openCodeScreen(phoneNumber: string): Promise<[TestSession, string]> {
    const context = await openOnlineSession();
    renderApp(context.session, 'SignIn');
    await requestCode(phoneNumber);
    await screen.findByText('Enter your code');
    return [context, await getTestCode(context, phoneNumber)];
  }

  test('signs in with a pasted message', async () => {
    const [{ session }, code] = await openCodeScreen('13800130003');
    fireEvent.changeText(screen.getByLabelText('Six-digit code'), `Your code is ${code}.`);
    await screen.findByRole('tab', { name: 'Me' });
    expect(session.store.getState().account?.phone).toBe('+8613800130003');
  });

  test('reopens without a wait when a session is renewed', async () => {
    const { session } = await openOnlineSession();
    failRequests(/billing/);
    makeVip(session);
    session.store.setState(({ account }) => ({
      account: { ...account!, phone: '+8613800130005' },
      isExpired: true,
    }));
    renderApp(session, 'SignIn');
    await pressControl('Send code');
    await screen.findByText('Enter your code');
    await pressControl('Back');

    await pressControl('Send code');

    expect(await screen.findByText('Enter your code')).toBeOnTheScreen();
  });

  test('says that a wrong code is not valid', async () => {
    const [, code] = await openCodeScreen('13800130004');
    fireEvent.changeText(
      screen.getByLabelText('Six-digit code'),
      code === '000000' ? '111111' : '000000',
    );
    expect(await screen.findByText('Code not valid')).toBeOnTheScreen();
  });
});

describe('Me', () => {
  test('shows a member’s badge', async () => {
    const { session } = await openTestSession();
    makeVip(session);
    renderApp(session, 'Tabs', { screen: 'Me' });
    expect(await screen.findByText('VIP')).toBeOnTheScreen();
  });

  test('saves the chosen appearance', async () => {
    renderApp((await openTestSession()).session, 'Tabs', { screen: 'Me' });
    await pressControl(/Appearance/);
    fireEvent.press(await screen.findByRole('radio', { name: /Dark/ }));
    expect(preferencesStore.getState().appearance).toBe('dark');
  });

  test('opens the server’s privacy page', async () => {
    renderApp((await openTestSession()).session, 'Tabs', { screen: 'Me' });
    await pressControl(/Help and privacy/);
    await pressControl(/Privacy Policy/);
    expect(openBrowserAsync).toHaveBeenCalledWith('http://127.0.0.1:1/privacy?lang=en');
  });

  test('deletes a guest’s data', async () => {
    const context = await openTestSession();
    await seedPaper(context, {}, [{ original: createTestImage(), processed: createTestImage() }]);
    renderApp(context.session, 'Tabs', { screen: 'Me' });
    await screen.findByLabelText('Papers: 1');
    await pressControl(/Delete data on this phone/);
    await pressControl('Delete everything');
    await screen.findByText('Your data was deleted.');
    expect(await screen.findByLabelText('Papers: 0')).toBeOnTheScreen();
  });

  test('says that signing out deletes the uncropped photos', async () => {
    const context = await openOnlineSession();
    await signInWithTestCode(context);
    renderApp(context.session, 'Tabs', { screen: 'Me' });

    await pressControl(/Sign out/);

    expect(screen.getByText(/^The uncropped photos .* are deleted/)).toBeOnTheScreen();
  });

  test('names an unfinished scan instead of signing out', async () => {
    const context = await openOnlineSession();
    await signInWithTestCode(context);
    await seedDraft(context, [createTestImage()]);
    renderApp(context.session, 'Tabs', { screen: 'Me' });
    await pressControl(/Sign out/);
    await pressControl('Sync and sign out');
    expect(await screen.findByText('1 photo in an unfinished scan')).toBeOnTheScreen();
    expect(context.session.store.getState().account).not.toBeNull();
  });
});

describe('a second device', () => {
  afterEach(() => jest.restoreAllMocks());

  async function addPaperAndSync(device: TestSession): Promise<void> {
    const image = createTestImage();
    await seedPaper(device, { title: 'Algebra' }, [{ original: image, processed: image }]);
    await syncNow(device);
  }

  test('offers Retry, not the empty state, when its first sync fails', async () => {
    const [firstDevice, secondDevice] = [await openOnlineSession(), await openOnlineSession()];
    const emailAddress = await signInWithTestCode(firstDevice);
    await addPaperAndSync(firstDevice);
    const reconnect = failRequests(/sync/);
    await signInWithTestCode(secondDevice, emailAddress);
    renderApp(secondDevice.session, 'Tabs');
    await screen.findByText('Can’t sync yet');

    reconnect();
    await pressControl('Retry');

    expect(await screen.findByText('Algebra')).toBeOnTheScreen();
  });

  test('fetches the other’s changes when the Papers tab is opened', async () => {
    const [firstDevice, secondDevice] = [await openOnlineSession(), await openOnlineSession()];
    await signInWithTestCode(secondDevice, await signInWithTestCode(firstDevice));
    await syncNow(secondDevice);
    await addPaperAndSync(firstDevice);
    renderApp(secondDevice.session, 'Tabs', { screen: 'Me' });

    await pressControl('Papers', 'tab');

    expect(await screen.findByText('Algebra')).toBeOnTheScreen();
  });
});

test('the deletion of the account closes the open screens and says why', async () => {
  const context = await openOnlineSession();
  await signInWithTestCode(context);
  renderApp(context.session, 'Paywall');
  await waitForTask(context.session.deleteAccount());
  expect(await screen.findByText('Your account and its data were deleted.')).toBeOnTheScreen();
  expect(await screen.findByRole('tab', { name: 'Me' })).toBeOnTheScreen();
});
