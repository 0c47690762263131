import fc from 'fast-check';

import type { Point, Rectangle } from './geometry';
import {
  beginRegionDrag,
  findBoxAt,
  getDraggedRegion,
  isRegionLargeEnough,
  stepRegion,
  suggestRegion,
} from './questionRegion';

const HIT_SLOP = { width: 0.0625, height: 0.0625 };
const BOX = { id: 7, region: { x: 0.25, y: 0.25, width: 0.5, height: 0.25 } };

function dragRegion(start: Point, end: Point, selectedId: number | null = BOX.id): Rectangle {
  return getDraggedRegion(beginRegionDrag([BOX], selectedId, start, HIT_SLOP), end);
}

test('a drag up and to the left draws a box of positive size', () => {
  expect(dragRegion({ x: 0.75, y: 0.875 }, { x: 0.25, y: 0.625 })).toEqual({
    x: 0.25,
    y: 0.625,
    width: 0.5,
    height: 0.25,
  });
});

test('a box drawn past the edges is clamped to the page', () => {
  expect(dragRegion({ x: -0.5, y: 0.75 }, { x: 2, y: 3 })).toEqual({
    x: 0,
    y: 0.75,
    width: 1,
    height: 0.25,
  });
});

test('a box drawn entirely off the page is too small to keep', () => {
  expect(isRegionLargeEnough(dragRegion({ x: -0.5, y: 0.1 }, { x: -0.1, y: 0.9 }))).toBe(false);
});

test('a box moved past the edge stops there and keeps its size', () => {
  expect(dragRegion({ x: 0.5, y: 0.375 }, { x: 3, y: 0.375 })).toEqual({ ...BOX.region, x: 0.5 });
});

test('a corner grabbed off centre does not jump to the finger', () => {
  expect(dragRegion({ x: 0.78125, y: 0.53125 }, { x: 0.90625, y: 0.53125 })).toEqual({
    ...BOX.region,
    width: 0.625,
  });
});

test('a corner of an unselected box moves the box', () => {
  expect(dragRegion({ x: 0.25, y: 0.25 }, { x: 0.125, y: 0.25 }, null)).toEqual({
    ...BOX.region,
    x: 0.125,
  });
});

test('a box resized to a point keeps the minimum size', () => {
  expect(dragRegion({ x: 0.75, y: 0.5 }, { x: 0.25, y: 0.25 })).toEqual({
    x: 0.25,
    y: 0.25,
    width: 0.04,
    height: 0.015,
  });
});

test('a box inside another is found first', () => {
  const outerBox = { id: 1, region: { x: 0, y: 0, width: 1, height: 1 } };
  expect(findBoxAt([outerBox, BOX], { x: 0.5, y: 0.375 })?.id).toBe(7);
});

test('a screen reader step stops at the edge of the page', () => {
  expect(stepRegion({ ...BOX.region, y: 0.01 }, 'moveUp').y).toBe(0);
});

test('a suggested box lies under the lowest box', () => {
  expect(suggestRegion([BOX.region]).y).toBe(0.52);
});

test('every drag gives a region on the page', () => {
  const coordinate = fc.double({ min: -2, max: 3, noNaN: true });
  const point = fc.record({ x: coordinate, y: coordinate });
  fc.assert(
    fc.property(point, point, (start, end) => {
      const { x, y, width, height } = dragRegion(start, end);
      expect(Math.min(x, y, width, height)).toBeGreaterThanOrEqual(0);
      expect(Math.max(x + width, y + height)).toBeLessThanOrEqual(1 + 1e-9);
    }),
    { seed: 6, numRuns: 500 },
  );
});
