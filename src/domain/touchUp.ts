import type { Point, Size } from './geometry';
import { convertToPagePoint, type Viewport } from './viewport';

export type BrushTool = 'erase' | 'restore';

export interface Brush {
  tool: BrushTool;
  /** Diameter on the screen, in points. */
  size: number;
}

export interface Stroke {
  tool: BrushTool;
  /** Fraction of the image width. */
  width: number;
  /** Fractions of the image size. */
  points: Point[];
}

/** The inputs of a final image: a page, or a mistake's crop. */
export interface ImageLayers {
  originalHash: string;
  processedHash: string;
  strokes: Stroke[];
}

/** Returns the layers of a page, or null while it has no processed image. */
export function getImageLayers(page: {
  originalHash: string;
  processedHash: string | null;
  strokes: Stroke[];
}): ImageLayers | null {
  const { originalHash, processedHash, strokes } = page;
  return processedHash ? { originalHash, processedHash, strokes } : null;
}

/** Converts a touch to fractions of the page, rounded to a thirtieth of a pixel at 3000 px. */
function createStrokePoint(touch: Point, viewport: Viewport, page: Size): Point {
  'worklet';
  const { x, y } = convertToPagePoint(touch, viewport, page);
  return { x: Math.round(x * 1e5) / 1e5, y: Math.round(y * 1e5) / 1e5 };
}

export function startStroke(brush: Brush, touch: Point, viewport: Viewport, page: Size): Stroke {
  'worklet';
  return {
    tool: brush.tool,
    width: brush.size / (page.width * viewport.scale),
    points: [createStrokePoint(touch, viewport, page)],
  };
}

export function extendStroke(stroke: Stroke, touch: Point, viewport: Viewport, page: Size): Stroke {
  'worklet';
  return { ...stroke, points: [...stroke.points, createStrokePoint(touch, viewport, page)] };
}
