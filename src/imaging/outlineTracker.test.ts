import { createQuad } from '@testing/photos';

import type { Quad } from '@/domain/geometry';

import { EMPTY_TRACK, updateTrack } from './outlineTracker';

function createOutline(left: number): Quad {
  return createQuad(left, 0.1, left + 0.4, 0.1, left + 0.4, 0.9, left, 0.9);
}

/** Returns the left side of the outline after frames with these left sides. */
function trackLeftSide(...leftSides: (number | null)[]): number | undefined {
  const detections = leftSides.map((left) => (left === null ? null : createOutline(left)));
  return detections.reduce(updateTrack, EMPTY_TRACK).outline?.[0].x;
}

test('ignores jitter', () => {
  expect(trackLeftSide(0.1, 0.105, 0.096)).toBe(0.1);
});

test('follows a small movement part of the way', () => {
  expect(trackLeftSide(0.1, 0.15)).toBeCloseTo(0.135);
});

test('keeps the outline through one frame without a page', () => {
  expect(trackLeftSide(0.1, null)).toBe(0.1);
});

test('drops the outline after two frames without a page', () => {
  expect(trackLeftSide(0.1, null, null)).toBeUndefined();
});

test('ignores one stray detection', () => {
  expect(trackLeftSide(0.1, 0.5)).toBe(0.1);
});

test('jumps to a page that two frames agree on', () => {
  expect(trackLeftSide(0.1, 0.5, 0.5)).toBe(0.5);
});
