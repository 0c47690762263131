import type { Point, Size } from '@/domain/geometry';

import type { Channels } from './channels';

export interface EdgePoint extends Point {
  /** Unit vector across the edge. */
  normalX: number;
  normalY: number;
  /** 0 to 1. It saturates, so that a faint page edge can compete with a strong desk edge. */
  weight: number;
}

export interface EdgeMap extends Size {
  points: EdgePoint[];
  pointsByPixel: (EdgePoint | undefined)[];
}

interface Gradients {
  x: Int16Array;
  y: Int16Array;
  magnitude: Float32Array;
}

const CHROMA_GAIN = 2.5;
const MIN_MAGNITUDE = 12;
const SATURATION_MAGNITUDE = 30;
/** Ignored along the frame, because the closing does not remove text that touches it. */
const FRAME_MARGIN = 4;

/** Applies Sobel to `channel` and overwrites `gradients` wherever the result is stronger. */
function mergeGradients(
  gradients: Gradients,
  channel: Uint8Array | Int16Array,
  { width, height }: Size,
  gain: number,
): void {
  const { x: gradientsX, y: gradientsY, magnitude: magnitudes } = gradients;
  const minSquaredMagnitude = (MIN_MAGNITUDE / gain) ** 2;
  for (let row = 1; row < height - 1; row++) {
    // Sobel is separable, so each column's sum and difference serve three pixels.
    let leftSum = 0;
    let leftDifference = 0;
    let centerSum = 0;
    let centerDifference = 0;
    for (let column = 0, index = row * width; column < width; column++, index++) {
      const above = channel[index - width]!;
      const below = channel[index + width]!;
      const rightSum = above + 2 * channel[index]! + below;
      const rightDifference = below - above;
      const x = rightSum - leftSum;
      const y = leftDifference + 2 * centerDifference + rightDifference;
      const squaredMagnitude = x * x + y * y;
      if (squaredMagnitude >= minSquaredMagnitude && column >= 2) {
        const magnitude = gain * Math.sqrt(squaredMagnitude);
        if (magnitude > magnitudes[index - 1]!) {
          gradientsX[index - 1] = x;
          gradientsY[index - 1] = y;
          magnitudes[index - 1] = magnitude;
        }
      }
      leftSum = centerSum;
      leftDifference = centerDifference;
      centerSum = rightSum;
      centerDifference = rightDifference;
    }
  }
}

/** Returns the local maxima of the gradient, at sub-pixel positions. */
export function findEdges(channels: Channels): EdgeMap {
  const { width, height } = channels;
  const pixelCount = width * height;
  const magnitudes = new Float32Array(pixelCount);
  const gradients = {
    x: new Int16Array(pixelCount),
    y: new Int16Array(pixelCount),
    magnitude: magnitudes,
  };
  mergeGradients(gradients, channels.luma, channels, 1);
  mergeGradients(gradients, channels.chroma, channels, CHROMA_GAIN);

  const points: EdgePoint[] = [];
  const pointsByPixel = new Array<EdgePoint | undefined>(pixelCount).fill(undefined);
  for (let index = FRAME_MARGIN * width; index < pixelCount - FRAME_MARGIN * width; index++) {
    const magnitude = magnitudes[index]!;
    if (magnitude === 0) continue;
    const column = index % width;
    if (column < FRAME_MARGIN || column >= width - FRAME_MARGIN) continue;
    const x = gradients.x[index]!;
    const y = gradients.y[index]!;
    const isVerticalEdge = x * x > y * y;
    const stride = isVerticalEdge ? 1 : width;
    const previous = magnitudes[index - stride]!;
    const next = magnitudes[index + stride]!;
    if (magnitude <= previous || magnitude < next) continue;

    const peakOffset = (next - previous) / (2 * (2 * magnitude - previous - next));
    const length = Math.sqrt(x * x + y * y);
    const point = {
      x: column + 0.5 + (isVerticalEdge ? peakOffset : 0),
      y: (index - column) / width + 0.5 + (isVerticalEdge ? 0 : peakOffset),
      normalX: x / length,
      normalY: y / length,
      weight: Math.min(1, magnitude / SATURATION_MAGNITUDE),
    };
    points.push(point);
    pointsByPixel[index] = point;
  }
  return { width, height, points, pointsByPixel };
}
