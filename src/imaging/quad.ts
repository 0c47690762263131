import { clamp, type Point, type Quad, type Rotation, type Size } from '@/domain/geometry';

export const FULL_FRAME: Quad = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

const MIN_SIDE_LENGTH = 0.05;
const MIN_CORNER_SINE = Math.sin((15 * Math.PI) / 180);

export function areQuadsEqual(first: Quad, second: Quad): boolean {
  return first.every(({ x, y }, index) => x === second[index]!.x && y === second[index]!.y);
}

export function getDistance(start: Point, end: Point): number {
  'worklet';
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  'worklet';
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function mapQuad(quad: Quad, transform: (corner: Point, index: number) => Point): Quad {
  'worklet';
  return [
    transform(quad[0], 0),
    transform(quad[1], 1),
    transform(quad[2], 2),
    transform(quad[3], 3),
  ];
}

export function scaleQuad(quad: Quad, { width, height }: Size): Quad {
  return mapQuad(quad, ({ x, y }) => ({ x: x * width, y: y * height }));
}

export function clampToFrame({ x, y }: Point): Point {
  'worklet';
  return { x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
}

/** Returns the start and end of the top, right, bottom and left side. */
export function getQuadSides(quad: Quad): [Point, Point][] {
  'worklet';
  return quad.map((corner, index) => [corner, quad[(index + 1) % 4]!]);
}

export function getQuadCenter([a, b, c, d]: Quad): Point {
  return { x: (a.x + b.x + c.x + d.x) / 4, y: (a.y + b.y + c.y + d.y) / 4 };
}

export function getQuadArea([a, b, c, d]: Quad): number {
  return Math.abs((c.x - a.x) * (d.y - b.y) - (c.y - a.y) * (d.x - b.x)) / 2;
}

/** Returns the sine of the turn at each corner, which is positive for a clockwise turn. */
function getTurnSines(quad: Quad): number[] {
  'worklet';
  return quad.map((corner, index) => {
    const previous = quad[(index + 3) % 4]!;
    const next = quad[(index + 1) % 4]!;
    const crossProduct =
      (corner.x - previous.x) * (next.y - corner.y) - (corner.y - previous.y) * (next.x - corner.x);
    return crossProduct / (getDistance(previous, corner) * getDistance(corner, next));
  });
}

export function isConvexQuad(quad: Quad): boolean {
  const sines = getTurnSines(quad);
  return sines.every((sine) => sine > 0) || sines.every((sine) => sine < 0);
}

/** True for a clockwise convex quad with no collapsed side or corner, which can be straightened. */
export function isValidQuad(quad: Quad): boolean {
  'worklet';
  return (
    getQuadSides(quad).every(([start, end]) => getDistance(start, end) >= MIN_SIDE_LENGTH) &&
    getTurnSines(quad).every((sine) => sine >= MIN_CORNER_SINE)
  );
}

/** Returns the same outline with corner `firstIndex` first. */
export function shiftCorners(quad: Quad, firstIndex: number): Quad {
  return mapQuad(quad, (_, index) => quad[(firstIndex + index) % 4]!);
}

/** Orders the corners of a convex quad clockwise, with the side nearest to level at the top. */
export function orderCorners(quad: Quad): Quad {
  const clockwise: Quad = getTurnSines(quad)[0]! > 0 ? quad : [quad[0], quad[3], quad[2], quad[1]];
  const rightwardCosines = getQuadSides(clockwise).map(
    ([start, end]) => (end.x - start.x) / getDistance(start, end),
  );
  return shiftCorners(clockwise, rightwardCosines.indexOf(Math.max(...rightwardCosines)));
}

export function addRotation(rotation: Rotation, degrees: number): Rotation {
  return ((rotation + degrees + 360) % 360) as Rotation;
}

export function rotateSize(size: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? size : { width: size.height, height: size.width };
}

/** Returns the corners as fractions of the rotated photo, clockwise from its top left. */
export function rotateQuad(quad: Quad, rotation: Rotation): Quad {
  let rotated = quad;
  for (let degrees = 0; degrees < rotation; degrees += 90) {
    rotated = mapQuad(shiftCorners(rotated, 3), ({ x, y }) => ({ x: 1 - y, y: x }));
  }
  return rotated;
}

/** Moves the corners at `cornerIndices` by `offset`, within the frame. Returns null if invalid. */
export function moveCorners(quad: Quad, cornerIndices: number[], offset: Point): Quad | null {
  'worklet';
  const moved = mapQuad(quad, (corner, index) =>
    cornerIndices.includes(index)
      ? clampToFrame({ x: corner.x + offset.x, y: corner.y + offset.y })
      : corner,
  );
  return isValidQuad(moved) ? moved : null;
}
