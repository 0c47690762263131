import type { Point, Quad, Size } from '@/domain/geometry';

import { scaleQuad } from './quad';

/** A 3 x 3 matrix in row-major order. */
export type Homography = [number, number, number, number, number, number, number, number, number];

/** In units of the photo's long edge. Close to the main camera of a phone (28 mm equivalent). */
const DEFAULT_FOCAL_LENGTH = 0.8;

const A_SERIES_RATIO = Math.SQRT2;
const A_SERIES_TOLERANCE = 0.04;

/** Returns the projection that maps the unit square's corners to those of `quad`. */
export function createHomography([a, b, c, d]: Quad): Homography {
  'worklet';
  const skewX = a.x - b.x + c.x - d.x;
  const skewY = a.y - b.y + c.y - d.y;
  const determinant = (b.x - c.x) * (d.y - c.y) - (d.x - c.x) * (b.y - c.y);
  const g = (skewX * (d.y - c.y) - (d.x - c.x) * skewY) / determinant;
  const h = ((b.x - c.x) * skewY - skewX * (b.y - c.y)) / determinant;
  // prettier-ignore
  return [
    b.x - a.x + g * b.x, d.x - a.x + h * d.x, a.x,
    b.y - a.y + g * b.y, d.y - a.y + h * d.y, a.y,
    g, h, 1,
  ];
}

export function invertHomography([a, b, c, d, e, f, g, h, i]: Homography): Homography {
  'worklet';
  const determinant = a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
  // prettier-ignore
  const adjugate = [
    e * i - f * h, c * h - b * i, b * f - c * e,
    f * g - d * i, a * i - c * g, c * d - a * f,
    d * h - e * g, b * g - a * h, a * e - b * d,
  ];
  return adjugate.map((value) => value / determinant) as Homography;
}

export function projectPoint([a, b, c, d, e, f, g, h, i]: Homography, { x, y }: Point): Point {
  'worklet';
  const depth = g * x + h * y + i;
  return { x: (a * x + b * y + c) / depth, y: (d * x + e * y + f) / depth };
}

/**
 * Returns the page's true width divided by its height, snapped to the A series when close.
 * `focalLength` is in units of the photo's long edge.
 */
export function recoverAspectRatio(quad: Quad, photo: Size, focalLength: number | null): number {
  const [a, b, , d, e, , g, h] = createHomography(scaleQuad(quad, photo));
  const focalPixels = (focalLength ?? DEFAULT_FOCAL_LENGTH) * Math.max(photo.width, photo.height);
  const centerX = photo.width / 2;
  const centerY = photo.height / 2;
  // Without the camera's intrinsics, the homography's first two columns are the sides in space.
  const width = Math.hypot(a - centerX * g, d - centerY * g, focalPixels * g);
  const height = Math.hypot(b - centerX * h, e - centerY * h, focalPixels * h);
  const aspectRatio = width / height;
  const standardRatio = aspectRatio > 1 ? A_SERIES_RATIO : 1 / A_SERIES_RATIO;
  const isStandard = Math.abs(aspectRatio / standardRatio - 1) <= A_SERIES_TOLERANCE;
  return isStandard ? standardRatio : aspectRatio;
}
