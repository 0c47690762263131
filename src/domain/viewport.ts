import { clamp, type Point, type Rectangle, type Size } from './geometry';

const MAX_ZOOM = 8;
const OVERSCROLL = 60;

/** A page inside its container, in points. `page` is its size at scale 1. */
export interface ViewportFrame {
  container: Size;
  page: Size;
}

/** The page's scale, and the position of its top left corner in the container. */
export interface Viewport extends Point {
  scale: number;
}

/**
 * Lets each edge of the page move inwards as far as its position at scale 1, so that a pinch never
 * drifts, and up to `OVERSCROLL` further, out from under the controls that float over the page.
 */
function constrainOffset(
  offset: number,
  scale: number,
  pageLength: number,
  containerLength: number,
): number {
  'worklet';
  const centeredOffset = (containerLength - pageLength * scale) / 2;
  const range = (pageLength * (scale - 1)) / 2 + clamp(scale - 1, 0, 1) * OVERSCROLL;
  return clamp(offset, centeredOffset - range, centeredOffset + range);
}

export function constrainViewport({ scale, x, y }: Viewport, frame: ViewportFrame): Viewport {
  'worklet';
  return {
    scale,
    x: constrainOffset(x, scale, frame.page.width, frame.container.width),
    y: constrainOffset(y, scale, frame.page.height, frame.container.height),
  };
}

export function getFittedViewport(frame: ViewportFrame): Viewport {
  'worklet';
  return constrainViewport({ scale: 1, x: 0, y: 0 }, frame);
}

/** Scales by `factor`, keeping the part of the page at `focus` where it is. */
export function zoomViewport(
  viewport: Viewport,
  focus: Point,
  factor: number,
  frame: ViewportFrame,
): Viewport {
  'worklet';
  const scale = clamp(viewport.scale * factor, 1, MAX_ZOOM);
  const ratio = scale / viewport.scale;
  const x = focus.x - (focus.x - viewport.x) * ratio;
  const y = focus.y - (focus.y - viewport.y) * ratio;
  return constrainViewport({ scale, x, y }, frame);
}

/** Centres `target`, given as fractions of the page. */
export function centerViewport(target: Point, scale: number, frame: ViewportFrame): Viewport {
  'worklet';
  const x = frame.container.width / 2 - target.x * frame.page.width * scale;
  const y = frame.container.height / 2 - target.y * frame.page.height * scale;
  return constrainViewport({ scale, x, y }, frame);
}

/** Zooms in on `region`, given as fractions of the page, with some of its surroundings. */
export function focusViewport(region: Rectangle, frame: ViewportFrame): Viewport {
  const fillScale = Math.min(
    frame.container.width / (region.width * frame.page.width),
    frame.container.height / (region.height * frame.page.height),
  );
  const center = { x: region.x + region.width / 2, y: region.y + region.height / 2 };
  return centerViewport(center, clamp(fillScale * 0.6, 1, MAX_ZOOM / 2), frame);
}

/** Converts a position in the container to fractions of the page. */
export function convertToPagePoint(position: Point, viewport: Viewport, page: Size): Point {
  'worklet';
  return {
    x: (position.x - viewport.x) / (page.width * viewport.scale),
    y: (position.y - viewport.y) / (page.height * viewport.scale),
  };
}
