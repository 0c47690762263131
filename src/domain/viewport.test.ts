import fc from 'fast-check';

import { startStroke } from './touchUp';
import {
  constrainViewport,
  convertToPagePoint,
  focusViewport,
  getFittedViewport,
  zoomViewport,
} from './viewport';

const FRAME = { container: { width: 400, height: 500 }, page: { width: 300, height: 400 } };

test('a page at scale 1 is centred', () => {
  expect(getFittedViewport(FRAME)).toEqual({ scale: 1, x: 50, y: 50 });
});

test('a zoomed page cannot be dragged out of view', () => {
  expect(constrainViewport({ scale: 2, x: 900, y: -900 }, FRAME)).toEqual({
    scale: 2,
    x: 110,
    y: -410,
  });
});

test('zooming in keeps the same part of the page under the fingers', () => {
  const focusArbitrary = fc.record({
    x: fc.integer({ min: 50, max: 350 }),
    y: fc.integer({ min: 50, max: 450 }),
  });
  fc.assert(
    fc.property(focusArbitrary, fc.integer({ min: 1, max: 30 }), (focus, stepCount) => {
      const fitted = getFittedViewport(FRAME);
      let zoomed = fitted;
      for (let step = 0; step < stepCount; step += 1) {
        zoomed = zoomViewport(zoomed, focus, 1.1, FRAME);
      }
      const expected = convertToPagePoint(focus, fitted, FRAME.page);
      const actual = convertToPagePoint(focus, zoomed, FRAME.page);
      expect(actual.x).toBeCloseTo(expected.x);
      expect(actual.y).toBeCloseTo(expected.y);
    }),
    { seed: 1 },
  );
});

test('focusing a region centres it', () => {
  const viewport = focusViewport({ x: 0.55, y: 0.25, width: 0.1, height: 0.1 }, FRAME);
  const center = convertToPagePoint({ x: 200, y: 250 }, viewport, FRAME.page);
  expect(center).toEqual({ x: expect.closeTo(0.6), y: expect.closeTo(0.3) });
});

test('a stroke at 400% is stored in fractions of the page', () => {
  const viewport = { scale: 4, x: -400, y: -200 };
  const stroke = startStroke({ tool: 'erase', size: 24 }, { x: 200, y: 200 }, viewport, FRAME.page);
  expect(stroke).toEqual({ tool: 'erase', width: 0.02, points: [{ x: 0.5, y: 0.25 }] });
});
