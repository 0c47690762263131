import type { Quad } from '@/domain/geometry';

import { getDistance, interpolatePoint, mapQuad } from './quad';

/** The state of the live outline between two sampled frames. */
export interface OutlineTrack {
  /** The outline to show. */
  outline: Quad | null;
  /** The last detection, which the next one must confirm before the outline jumps to it. */
  lastDetection: Quad | null;
  missCount: number;
}

export const EMPTY_TRACK: OutlineTrack = { outline: null, lastDetection: null, missCount: 0 };

/** Distances are fractions of the frame. */
const JITTER_DISTANCE = 0.008;
const SAME_PAGE_DISTANCE = 0.1;
const SMOOTHING_FRACTION = 0.7;
const MAX_MISS_COUNT = 1;

function getLargestShift(first: Quad, second: Quad): number {
  return Math.max(...first.map((corner, index) => getDistance(corner, second[index]!)));
}

function isSamePage(first: Quad | null, second: Quad): first is Quad {
  return first !== null && getLargestShift(first, second) <= SAME_PAGE_DISTANCE;
}

/** Follows `detection` while it ignores jitter, one missed frame and one stray detection. */
export function updateTrack(track: OutlineTrack, detection: Quad | null): OutlineTrack {
  const { outline } = track;
  if (detection && isSamePage(outline, detection)) {
    const followed =
      getLargestShift(outline, detection) <= JITTER_DISTANCE
        ? outline
        : mapQuad(outline, (corner, index) =>
            interpolatePoint(corner, detection[index]!, SMOOTHING_FRACTION),
          );
    return { outline: followed, lastDetection: detection, missCount: 0 };
  }
  if (detection && (!outline || isSamePage(track.lastDetection, detection))) {
    return { outline: detection, lastDetection: detection, missCount: 0 };
  }
  const missCount = track.missCount + 1;
  return {
    outline: missCount > MAX_MISS_COUNT ? null : outline,
    lastDetection: detection,
    missCount,
  };
}
