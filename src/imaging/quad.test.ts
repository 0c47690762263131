import { createQuad, listCoordinates, TILTED_PAGE } from '@testing/photos';
import fc from 'fast-check';

import {
  FULL_FRAME,
  getQuadArea,
  isConvexQuad,
  moveCorners,
  orderCorners,
  rotateQuad,
} from './quad';

test('orders counter-clockwise corners clockwise from the top left', () => {
  const corners = createQuad(0.9, 0.9, 0.8, 0.1, 0.2, 0.1, 0.1, 0.8);

  expect(orderCorners(corners)).toEqual(TILTED_PAGE);
});

test('a quarter turn makes the bottom left corner the top left one', () => {
  const rotated = rotateQuad(TILTED_PAGE, 90);

  expect(listCoordinates(rotated)).toEqual([0.2, 0.1, 0.9, 0.2, 0.9, 0.8, 0.1, 0.9]);
});

test('a corner stops at the border of the photo', () => {
  expect(moveCorners(TILTED_PAGE, [0], { x: -1, y: 0 })?.[0]).toEqual({ x: 0, y: 0.1 });
});

test('refuses a move that crosses two sides', () => {
  expect(moveCorners(TILTED_PAGE, [0], { x: 0.75, y: 0.3 })).toBeNull();
});

test('no sequence of moves leaves a crossed or empty quad', () => {
  const distance = fc.double({ min: -1, max: 1, noNaN: true });
  const move = fc.record({
    indices: fc.constantFrom([0], [1], [2], [3], [0, 1], [1, 2], [2, 3], [3, 0]),
    offset: fc.record({ x: distance, y: distance }),
  });

  fc.assert(
    fc.property(fc.array(move), (moves) => {
      const quad = moves.reduce(
        (current, { indices, offset }) => moveCorners(current, indices, offset) ?? current,
        FULL_FRAME,
      );
      return isConvexQuad(quad) && getQuadArea(quad) > 0;
    }),
    { seed: 1 },
  );
});
