import { createQuad, listCoordinates } from '@testing/photos';

import { FULL_FRAME } from './quad';
import { moveDivider, splitSheet } from './splitSheet';

test('splits a sheet at its dividers from left to right', () => {
  const parts = splitSheet(FULL_FRAME, 0, [0.3, 0.7]);

  expect(parts.map((part) => listCoordinates(part))).toEqual([
    [0, 0, 0.3, 0, 0.3, 1, 0, 1],
    [0.3, 0, 0.7, 0, 0.7, 1, 0.3, 1],
    [0.7, 0, 1, 0, 1, 1, 0.7, 1],
  ]);
});

test('the first page of a sheet that is turned clockwise is the bottom of the photo', () => {
  const [firstPart] = splitSheet(FULL_FRAME, 90, [0.5]);

  expect(listCoordinates(firstPart!)).toEqual([0, 0.5, 1, 0.5, 1, 1, 0, 1]);
});

test('the half that is farther from the camera is narrower in the photo', () => {
  const [nearPart] = splitSheet(createQuad(0, 0, 0.9, 0.25, 0.9, 0.75, 0, 1), 0, [0.5]);

  expect(nearPart![1].x).toBeCloseTo(0.6);
});

test('a divider stops before its neighbour', () => {
  expect(moveDivider([0.3, 0.65], 0, 0.9)).toEqual([0.5, 0.65]);
});
