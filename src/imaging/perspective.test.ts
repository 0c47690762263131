import { TILTED_PAGE } from '@testing/photos';
import fc from 'fast-check';

import type { Quad, Size } from '@/domain/geometry';

import {
  createHomography,
  invertHomography,
  projectPoint,
  recoverAspectRatio,
} from './perspective';
import { FULL_FRAME, mapQuad } from './quad';

const PHOTO = { width: 3000, height: 4000 };

/** Photographs a sheet, in millimetres, that is tilted by `tilt` radians at 400 mm. */
function photographSheet(sheet: Size, tilt: number, focalLength: number): Quad {
  return mapQuad(FULL_FRAME, (corner) => {
    const x = (corner.x - 0.5) * sheet.width;
    const y = (corner.y - 0.5) * sheet.height;
    const scale = (focalLength * PHOTO.height) / (400 - y * Math.sin(tilt));
    return {
      x: 0.5 + (scale * x) / PHOTO.width,
      y: 0.5 + (scale * y * Math.cos(tilt)) / PHOTO.height,
    };
  });
}

test('the inverse homography maps a corner back to the unit square', () => {
  const point = projectPoint(invertHomography(createHomography(TILTED_PAGE)), TILTED_PAGE[2]);

  expect(point).toEqual({ x: expect.closeTo(1), y: expect.closeTo(1) });
});

test('recovers the aspect ratio of US Letter at any tilt when the focal length is known', () => {
  fc.assert(
    fc.property(fc.double({ min: -0.8, max: 0.8, noNaN: true }), (tilt) => {
      const corners = photographSheet({ width: 170, height: 220 }, tilt, 1.1);
      expect(recoverAspectRatio(corners, PHOTO, 1.1)).toBeCloseTo(0.7727, 3);
    }),
    { seed: 1 },
  );
});

test('snaps to A4 when the focal length is unknown and a little off the default', () => {
  const corners = photographSheet({ width: 210, height: 297 }, 0.5, 0.72);

  expect(recoverAspectRatio(corners, PHOTO, null)).toBeCloseTo(0.7071, 4);
});
