import { clamp, type Point, type Quad, type Rotation } from '@/domain/geometry';

import { createHomography, projectPoint } from './perspective';
import { addRotation, rotateQuad } from './quad';

const MIN_PART_WIDTH = 0.15;

/** Returns the dividers of `partCount` equal parts, as fractions of the upright sheet's width. */
export function createDividers(partCount: number): number[] {
  return Array.from({ length: partCount - 1 }, (_, index) => (index + 1) / partCount);
}

/** Returns `dividers` with the one at `index` as near to `position` as its neighbours allow. */
export function moveDivider(dividers: number[], index: number, position: number): number[] {
  'worklet';
  const minimum = (dividers[index - 1] ?? 0) + MIN_PART_WIDTH;
  const maximum = (dividers[index + 1] ?? 1) - MIN_PART_WIDTH;
  return dividers.map((divider, other) =>
    other === index ? clamp(position, minimum, maximum) : divider,
  );
}

/** Returns the top and bottom end of the divider at `position` on the upright `sheet`. */
export function getDividerEnds(sheet: Quad, position: number): [Point, Point] {
  'worklet';
  const homography = createHomography(sheet);
  return [
    projectPoint(homography, { x: position, y: 0 }),
    projectPoint(homography, { x: position, y: 1 }),
  ];
}

/** Returns the corners of each part in the unrotated photo, from left to right as it is read. */
export function splitSheet(corners: Quad, rotation: Rotation, dividers: number[]): Quad[] {
  if (dividers.length === 0) return [corners];
  const sheet = rotateQuad(corners, rotation);
  return [0, ...dividers].map((left, index) => {
    const [topLeft, bottomLeft] = getDividerEnds(sheet, left);
    const [topRight, bottomRight] = getDividerEnds(sheet, dividers[index] ?? 1);
    return rotateQuad([topLeft, topRight, bottomRight, bottomLeft], addRotation(0, -rotation));
  });
}
