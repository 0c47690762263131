export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Point, Size {}

/** Corners as fractions of the photo's size, clockwise from the top left. */
export type Quad = [Point, Point, Point, Point];

/** Clockwise rotation in degrees. */
export type Rotation = 0 | 90 | 180 | 270;

export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the largest size with the aspect ratio of `content` that fits in `container`. */
export function fitSize(content: Size, container: Size): Size {
  const scale = Math.min(container.width / content.width, container.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

/** Returns `size` in whole pixels, scaled down if its long edge exceeds `maxLongEdge`. */
export function limitLongEdge(size: Size, maxLongEdge: number): Size {
  const scale = Math.min(1, maxLongEdge / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
