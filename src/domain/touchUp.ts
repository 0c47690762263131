import type { Point } from './geometry';

export type BrushTool = 'erase' | 'restore';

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
