// A region is a rectangle in fractions of the page. These functions run in gesture worklets.
import { clamp, type Point, type Rectangle, type Size } from './geometry';

/** About two characters of print on A4. */
const MIN_REGION_SIZE: Size = { width: 0.04, height: 0.015 };

/** A drag in progress. `anchor` is the fixed corner; `offset` leads from the pointer to the other. */
export type RegionDrag =
  | { type: 'draw'; boxId: null; anchor: Point }
  | { type: 'resize'; boxId: number; anchor: Point; offset: Point }
  | { type: 'move'; boxId: number; region: Rectangle; start: Point };

export interface RegionBox {
  id: number;
  region: Rectangle;
}

export function isRegionLargeEnough({ width, height }: Size): boolean {
  'worklet';
  return width >= MIN_REGION_SIZE.width && height >= MIN_REGION_SIZE.height;
}

/** Returns the nearest region that has at least the minimum size and lies on the page. */
export function constrainRegion(region: Rectangle): Rectangle {
  'worklet';
  const width = clamp(region.width, MIN_REGION_SIZE.width, 1);
  const height = clamp(region.height, MIN_REGION_SIZE.height, 1);
  return { x: clamp(region.x, 0, 1 - width), y: clamp(region.y, 0, 1 - height), width, height };
}

/** Returns the part of the page between two opposite corners. */
function spanRegion(first: Point, second: Point): Rectangle {
  'worklet';
  const x = clamp(Math.min(first.x, second.x), 0, 1);
  const y = clamp(Math.min(first.y, second.y), 0, 1);
  const right = clamp(Math.max(first.x, second.x), 0, 1);
  const bottom = clamp(Math.max(first.y, second.y), 0, 1);
  return { x, y, width: right - x, height: bottom - y };
}

/** Returns the smallest box that contains `point`, so that a box inside another can be reached. */
export function findBoxAt(boxes: readonly RegionBox[], point: Point): RegionBox | undefined {
  'worklet';
  return boxes
    .filter(
      ({ region: { x, y, width, height } }) =>
        point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height,
    )
    .sort((a, b) => a.region.width * a.region.height - b.region.width * b.region.height)[0];
}

function beginResize({ id, region }: RegionBox, point: Point, hitSlop: Size): RegionDrag | null {
  'worklet';
  const right = region.x + region.width;
  const bottom = region.y + region.height;
  const isLeft = point.x < region.x + region.width / 2;
  const isTop = point.y < region.y + region.height / 2;
  const offset = {
    x: (isLeft ? region.x : right) - point.x,
    y: (isTop ? region.y : bottom) - point.y,
  };
  if (Math.abs(offset.x) > hitSlop.width || Math.abs(offset.y) > hitSlop.height) return null;
  const anchor = { x: isLeft ? right : region.x, y: isTop ? bottom : region.y };
  return { type: 'resize', boxId: id, anchor, offset };
}

/**
 * Decides what a drag from `point` does: within `hitSlop` of a corner of the selected box it
 * resizes that box, inside a box it moves the box, and elsewhere it draws a new one.
 */
export function beginRegionDrag(
  boxes: readonly RegionBox[],
  selectedId: number | null,
  point: Point,
  hitSlop: Size,
): RegionDrag {
  'worklet';
  const selectedBox = boxes.find(({ id }) => id === selectedId);
  const resize = selectedBox && beginResize(selectedBox, point, hitSlop);
  if (resize) return resize;
  const box = findBoxAt(boxes, point);
  if (box) return { type: 'move', boxId: box.id, region: box.region, start: point };
  return { type: 'draw', boxId: null, anchor: point };
}

/** Returns the region that `drag` gives with the pointer at `point`. Only a new one may be tiny. */
export function getDraggedRegion(drag: RegionDrag, point: Point): Rectangle {
  'worklet';
  if (drag.type === 'draw') return spanRegion(drag.anchor, point);
  if (drag.type === 'resize') {
    const corner = { x: point.x + drag.offset.x, y: point.y + drag.offset.y };
    return constrainRegion(spanRegion(drag.anchor, corner));
  }
  const { region, start } = drag;
  return constrainRegion({
    x: region.x + point.x - start.x,
    y: region.y + point.y - start.y,
    width: region.width,
    height: region.height,
  });
}

const STEP = 0.02;

/** The edits that replace dragging for a screen reader. */
export const REGION_STEPS = {
  moveUp: { y: -STEP },
  moveDown: { y: STEP },
  moveLeft: { x: -STEP },
  moveRight: { x: STEP },
  makeTaller: { height: STEP },
  makeShorter: { height: -STEP },
  makeWider: { width: STEP },
  makeNarrower: { width: -STEP },
} satisfies Record<string, Partial<Rectangle>>;

export type RegionStep = keyof typeof REGION_STEPS;

export function stepRegion(region: Rectangle, step: RegionStep): Rectangle {
  const change = { x: 0, y: 0, width: 0, height: 0, ...REGION_STEPS[step] };
  return constrainRegion({
    x: region.x + change.x,
    y: region.y + change.y,
    width: region.width + change.width,
    height: region.height + change.height,
  });
}

/** Returns a band across the page under the lowest of `regions`, for a box added by a button. */
export function suggestRegion(regions: readonly Rectangle[]): Rectangle {
  const bottom = Math.max(0.1, ...regions.map(({ y, height }) => y + height));
  return constrainRegion({ x: 0.06, y: bottom + STEP, width: 0.88, height: 0.14 });
}
