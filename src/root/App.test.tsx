import '@testing/renderApp';

import * as nodeTimers from 'node:timers';

import { timeoutManager } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { pressControl } from '@testing/controls';
import { openTestSession } from '@testing/session';

import { App } from './App';

jest.mock('@/screens/me/MeScreen', () => ({
  MeScreen() {
    throw new Error('render failed');
  },
}));

// The garbage collection timers of the app's query client would keep the Jest worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => Number(nodeTimers.setTimeout(callback, delay).unref()),
  clearTimeout: nodeTimers.clearTimeout,
  setInterval: (callback, delay) => Number(nodeTimers.setInterval(callback, delay).unref()),
  clearInterval: nodeTimers.clearInterval,
});

test('Retry after a crash opens the tabs once onboarding is complete', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { session } = await openTestSession();
  render(<App startSession={async () => session} />);
  await pressControl('Use without account');
  await pressControl('Me', 'tab');

  await pressControl('Retry');

  expect(screen.getByRole('tab', { name: 'Papers' })).toBeOnTheScreen();
});
