import { createQuad, listCoordinates } from '@testing/photos';
import fc from 'fast-check';

import { getDistance } from '@/imaging/quad';

import { dragHandle, getMagnifierCenter } from './editorGeometry';

const OUTLINE = { corners: createQuad(0.1, 0.1, 0.9, 0.1, 0.9, 0.9, 0.1, 0.9), dividers: [0.5] };

test('a side moves only across itself', () => {
  const dragged = dragHandle(OUTLINE, { kind: 'side', index: 0 }, { x: 0.05, y: 0.2 });

  expect(listCoordinates(dragged!.corners)).toEqual([0.1, 0.3, 0.9, 0.3, 0.9, 0.9, 0.1, 0.9]);
});

test('a divider follows the finger across the sheet', () => {
  const dragged = dragHandle(OUTLINE, { kind: 'divider', index: 0 }, { x: 0.08, y: 0.3 });

  expect(dragged!.dividers[0]).toBeCloseTo(0.6);
});

test('the magnifier stays inside the editor and clear of the finger', () => {
  const finger = fc.record({
    x: fc.integer({ min: 0, max: 320 }),
    y: fc.integer({ min: 0, max: 400 }),
  });

  fc.assert(
    fc.property(finger, (point) => {
      const center = getMagnifierCenter(point, { width: 320, height: 400 });
      const isInside = center.x >= 56 && center.x <= 264 && center.y >= 56 && center.y <= 344;
      return isInside && getDistance(center, point) >= 90;
    }),
    { seed: 1 },
  );
});
