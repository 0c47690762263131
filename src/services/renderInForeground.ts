import { AppState } from 'react-native';

import { yieldToEventLoop } from './eventLoop';

function waitForForeground(): Promise<void> {
  if (AppState.currentState !== 'background') return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

/**
 * Runs synchronous Skia code whose result is stored or exported. iOS discards the GPU work of an
 * app in the background, without an error, so `render` runs again if the app went there meanwhile.
 */
export async function renderInForeground<Result>(render: () => Result): Promise<Result> {
  await waitForForeground();
  let wasInterrupted = false;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') wasInterrupted = true;
  });
  try {
    const result = render();
    await yieldToEventLoop();
    if (!wasInterrupted) return result;
  } finally {
    subscription.remove();
  }
  return renderInForeground(render);
}
