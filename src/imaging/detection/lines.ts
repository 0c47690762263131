import { clamp, type Point, type Size } from '@/domain/geometry';

import type { EdgeMap, EdgePoint } from './edges';

/** The points that satisfy `normalX * x + normalY * y = offset`. */
export interface Line {
  normalX: number;
  normalY: number;
  offset: number;
}

export interface SupportedLine extends Line {
  /** Prefix sums of the edge weights along the line, indexed by `getLinePosition`. */
  cumulativeSupport: Float32Array;
  isFrameBorder: boolean;
}

const MAX_LINE_COUNT = 48;
const MAX_PEAK_COUNT = 140;
const ANGLE_BIN_COUNT = 120;
const ANGLE_BIN_SPREAD = 3;
const OFFSET_BIN_SIZE = 2;
const MIN_VOTE_WEIGHT = 10;
const MIN_NORMAL_ALIGNMENT = Math.cos((20 * Math.PI) / 180);
const MIN_FIT_POINT_COUNT = 12;
const MAX_SHARED_POINT_RATIO = 0.75;
const FRAME_BORDER_SUPPORT = 0.4;

const isMostlyVertical = (line: Line): boolean => Math.abs(line.normalX) > Math.abs(line.normalY);

/** Returns the row of `point` for a mostly vertical line, and its column otherwise. */
export function getLinePosition(line: Line, point: Point): number {
  return isMostlyVertical(line) ? point.y : point.x;
}

export function getCumulativeSupport(
  { cumulativeSupport }: SupportedLine,
  position: number,
): number {
  return cumulativeSupport[clamp(Math.round(position), 0, cumulativeSupport.length - 1)]!;
}

/** Hough transform in which each point votes only for the angles near its own gradient. */
function findHoughPeaks({ width, height, points }: EdgeMap): Line[] {
  const angles = Array.from(
    { length: ANGLE_BIN_COUNT },
    (_, bin) => (bin * Math.PI) / ANGLE_BIN_COUNT,
  );
  const cosines = angles.map(Math.cos);
  const sines = angles.map(Math.sin);
  const zeroOffsetBin = Math.ceil(Math.hypot(width, height) / 2 / OFFSET_BIN_SIZE) + 1;
  const rowLength = 2 * zeroOffsetBin + 1;
  const votes = new Float32Array(ANGLE_BIN_COUNT * rowLength);
  for (const point of points) {
    const x = (point.x - width / 2) / OFFSET_BIN_SIZE;
    const y = (point.y - height / 2) / OFFSET_BIN_SIZE;
    const halfTurns = Math.atan2(point.normalY, point.normalX) / Math.PI + 2;
    const centerBin = Math.round(halfTurns * ANGLE_BIN_COUNT);
    for (let bin = centerBin - ANGLE_BIN_SPREAD; bin <= centerBin + ANGLE_BIN_SPREAD; bin++) {
      const angleBin = bin % ANGLE_BIN_COUNT;
      const offsetBin = (x * cosines[angleBin]! + y * sines[angleBin]! + zeroOffsetBin + 0.5) | 0;
      votes[angleBin * rowLength + offsetBin]! += point.weight;
    }
  }

  const peakIndices: number[] = [];
  const neighborOffsets = [1, rowLength - 1, rowLength, rowLength + 1];
  for (let index = 0; index < votes.length; index++) {
    const vote = votes[index]!;
    if (vote < MIN_VOTE_WEIGHT) continue;
    const isPeak = neighborOffsets.every(
      (offset) => vote > (votes[index - offset] ?? 0) && vote >= (votes[index + offset] ?? 0),
    );
    if (isPeak) peakIndices.push(index);
  }
  return peakIndices
    .sort((first, second) => votes[second]! - votes[first]!)
    .slice(0, MAX_PEAK_COUNT)
    .map((index) => {
      const angleBin = Math.floor(index / rowLength);
      const normalX = cosines[angleBin]!;
      const normalY = sines[angleBin]!;
      const centerOffset = ((index % rowLength) - zeroOffsetBin) * OFFSET_BIN_SIZE;
      return { normalX, normalY, offset: centerOffset + (normalX * width + normalY * height) / 2 };
    });
}

/** Returns the edge points that run along `line`, at most one for each row or column. */
export function collectLinePoints(
  line: Line,
  edges: EdgeMap,
  start: number,
  end: number,
): EdgePoint[] {
  const { normalX, normalY, offset } = line;
  const { width, height, pointsByPixel } = edges;
  const isVertical = isMostlyVertical(line);
  const alongStride = isVertical ? width : 1;
  const acrossStride = isVertical ? 1 : width;
  const acrossLimit = (isVertical ? width : height) - 1;
  const slope = isVertical ? -normalY / normalX : -normalX / normalY;
  const intercept = offset / (isVertical ? normalX : normalY) + slope / 2;
  const lastPosition = Math.min(end, isVertical ? height : width);
  const points: EdgePoint[] = [];
  for (let position = Math.max(0, Math.ceil(start)); position < lastPosition; position++) {
    const across = (intercept + slope * position) | 0;
    if (across < 1 || across >= acrossLimit) continue;
    const index = position * alongStride + across * acrossStride;
    const point =
      pointsByPixel[index] ??
      pointsByPixel[index - acrossStride] ??
      pointsByPixel[index + acrossStride];
    if (!point) continue;
    const alignment = point.normalX * normalX + point.normalY * normalY;
    if (alignment > MIN_NORMAL_ALIGNMENT || alignment < -MIN_NORMAL_ALIGNMENT) points.push(point);
  }
  return points;
}

/** Fits a line by weighted total least squares. Returns null for too few points. */
export function fitLine(points: EdgePoint[]): Line | null {
  if (points.length < MIN_FIT_POINT_COUNT) return null;
  let totalWeight = 0;
  let sumX = 0;
  let sumY = 0;
  let sumXY = 0;
  let sumSquareDifference = 0;
  for (const { x, y, weight } of points) {
    totalWeight += weight;
    sumX += weight * x;
    sumY += weight * y;
    sumXY += weight * x * y;
    sumSquareDifference += weight * (x * x - y * y);
  }
  const meanX = sumX / totalWeight;
  const meanY = sumY / totalWeight;
  const covariance = sumXY / totalWeight - meanX * meanY;
  const varianceDifference = sumSquareDifference / totalWeight - meanX * meanX + meanY * meanY;
  const direction = Math.atan2(2 * covariance, varianceDifference) / 2;
  const normalX = -Math.sin(direction);
  const normalY = Math.cos(direction);
  return { normalX, normalY, offset: normalX * meanX + normalY * meanY };
}

function accumulateSupport(weights: Float32Array): Float32Array {
  const sums = new Float32Array(weights.length + 1);
  for (let index = 0; index < weights.length; index++)
    sums[index + 1] = sums[index]! + weights[index]!;
  return sums;
}

/** The frame's borders replace the side of a page that the photo cuts off. */
function createFrameBorders({ width, height }: Size): SupportedLine[] {
  const weights = new Float32Array(Math.max(width, height)).fill(FRAME_BORDER_SUPPORT);
  const border = { cumulativeSupport: accumulateSupport(weights), isFrameBorder: true };
  return [
    { ...border, normalX: 1, normalY: 0, offset: 0 },
    { ...border, normalX: 1, normalY: 0, offset: width },
    { ...border, normalX: 0, normalY: 1, offset: 0 },
    { ...border, normalX: 0, normalY: 1, offset: height },
  ];
}

/** Returns the strongest distinct lines of `edges`, followed by the frame's four borders. */
export function findLines(edges: EdgeMap): SupportedLine[] {
  const longEdge = Math.max(edges.width, edges.height);
  const lines: SupportedLine[] = [];
  const usedPoints = new Set<EdgePoint>();
  for (const peak of findHoughPeaks(edges)) {
    if (lines.length === MAX_LINE_COUNT) break;
    const peakPoints = collectLinePoints(peak, edges, 0, longEdge);
    const sharedPointCount = peakPoints.filter((point) => usedPoints.has(point)).length;
    if (sharedPointCount > MAX_SHARED_POINT_RATIO * peakPoints.length) continue;
    const line = fitLine(peakPoints);
    if (!line) continue;

    const weights = new Float32Array(longEdge);
    const axis = isMostlyVertical(line) ? 'y' : 'x';
    for (const point of collectLinePoints(line, edges, 0, longEdge)) {
      usedPoints.add(point);
      weights[point[axis] | 0] = point.weight;
    }
    lines.push({ ...line, cumulativeSupport: accumulateSupport(weights), isFrameBorder: false });
  }
  return [...lines, ...createFrameBorders(edges)];
}

/** Returns the intersection of two lines that are not parallel. */
export function intersectLines(first: Line, second: Line): Point {
  const determinant = first.normalX * second.normalY - first.normalY * second.normalX;
  return {
    x: (first.offset * second.normalY - second.offset * first.normalY) / determinant,
    y: (first.normalX * second.offset - second.normalX * first.offset) / determinant,
  };
}
