import type { Page } from '@playwright/test';

import type { Point } from '@/domain/geometry';

const STEP_COUNT = 8;

/** Moves each finger in a straight line from its first point to its second, all at once. */
export async function moveFingers(page: Page, paths: [Point, Point][]): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([start, end], id) => ({
        id,
        x: start.x + ((end.x - start.x) * step) / STEP_COUNT,
        y: start.y + ((end.y - start.y) * step) / STEP_COUNT,
      })),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
