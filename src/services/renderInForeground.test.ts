import { AppState, type AppStateStatus } from 'react-native';

import { yieldToEventLoop } from './eventLoop';
import { renderInForeground } from './renderInForeground';

const listeners = new Set<(state: AppStateStatus) => void>();

function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  listeners.forEach((listener) => listener(state));
}

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  setAppState('active');
});

test('in the foreground, rendering runs once', async () => {
  let runCount = 0;
  expect(await renderInForeground(() => ++runCount)).toBe(1);
});

test('in the background, rendering waits for the foreground', async () => {
  setAppState('background');
  const stateDuringRender = renderInForeground(() => AppState.currentState);
  await yieldToEventLoop();
  setAppState('active');
  expect(await stateDuringRender).toBe('active');
});

test('rendering that overlapped a stay in the background is repeated', async () => {
  let runCount = 0;
  const result = await renderInForeground(() => {
    if (runCount === 0) {
      setTimeout(() => (['background', 'active'] as const).forEach(setAppState), 0);
    }
    return ++runCount;
  });
  expect(result).toBe(2);
});
