import {
  clamp,
  fitSize,
  type Point,
  type Quad,
  type Rectangle,
  type Size,
} from '@/domain/geometry';
import { createHomography, invertHomography, projectPoint } from '@/imaging/perspective';
import { getQuadSides, interpolatePoint, moveCorners } from '@/imaging/quad';
import { getDividerEnds, moveDivider } from '@/imaging/splitSheet';
import { MIN_TOUCH_SIZE } from '@/theme';

/** Corners are fractions of the photo as it is shown, after its rotation. */
export interface Outline {
  corners: Quad;
  dividers: number[];
}

export interface Handle {
  kind: 'corner' | 'side' | 'divider';
  index: number;
}

export const MAGNIFIER_SIZE = 112;
/** From the finger to the magnifier's centre, on each axis. */
const MAGNIFIER_OFFSET = { x: 48, y: 96 };

/** Centres the photo in `container`, with room for a whole handle on each border. */
export function fitPhoto(photo: Size, container: Size): Rectangle {
  const { width, height } = fitSize(photo, {
    width: container.width - MIN_TOUCH_SIZE,
    height: container.height - MIN_TOUCH_SIZE,
  });
  return { x: (container.width - width) / 2, y: (container.height - height) / 2, width, height };
}

export function toViewPoint({ x, y }: Point, bounds: Rectangle): Point {
  'worklet';
  return { x: bounds.x + x * bounds.width, y: bounds.y + y * bounds.height };
}

/** Returns the segment that a handle sits in the middle of. A corner's segment has no length. */
export function getHandleSegment(
  { corners, dividers }: Outline,
  { kind, index }: Handle,
): [Point, Point] {
  'worklet';
  if (kind === 'corner') return [corners[index]!, corners[index]!];
  if (kind === 'side') return getQuadSides(corners)[index]!;
  return getDividerEnds(corners, dividers[index] ?? 1);
}

export function getHandlePoint(outline: Outline, handle: Handle): Point {
  'worklet';
  const [start, end] = getHandleSegment(outline, handle);
  return interpolatePoint(start, end, 0.5);
}

/** Moves a handle by `offset`, in fractions of the photo. Returns null if sides would cross. */
export function dragHandle(outline: Outline, handle: Handle, offset: Point): Outline | null {
  'worklet';
  const { kind, index } = handle;
  if (kind === 'divider') {
    const { x, y } = getHandlePoint(outline, handle);
    const toSheet = invertHomography(createHomography(outline.corners));
    const position = projectPoint(toSheet, { x: x + offset.x, y: y + offset.y }).x;
    return { ...outline, dividers: moveDivider(outline.dividers, index, position) };
  }
  const acrossSide = index % 2 === 0 ? { x: 0, y: offset.y } : { x: offset.x, y: 0 };
  const corners =
    kind === 'corner'
      ? moveCorners(outline.corners, [index], offset)
      : moveCorners(outline.corners, [index, (index + 1) % 4], acrossSide);
  return corners && { ...outline, corners };
}

/** Returns the magnifier's centre: above the finger, or beside it near the container's top. */
export function getMagnifierCenter(finger: Point, container: Size): Point {
  'worklet';
  const radius = MAGNIFIER_SIZE / 2;
  const inwards = finger.x > container.width / 2 ? -1 : 1;
  const y = Math.max(radius, finger.y - MAGNIFIER_OFFSET.y);
  const lostHeight = MAGNIFIER_OFFSET.y - Math.max(0, finger.y - y);
  const x = finger.x + inwards * (MAGNIFIER_OFFSET.x + lostHeight * 0.8);
  return { x: clamp(x, radius, container.width - radius), y };
}
