import type { Quad } from '@/domain/geometry';

import { clampToFrame, getQuadSides, isValidQuad, mapQuad, orderCorners } from '../quad';
import { rateAppearance } from './appearance';
import { findCandidates, type Candidate } from './candidates';
import { extractChannels, type DetectionInput } from './channels';
import { findEdges, type EdgeMap } from './edges';
import { collectLinePoints, findLines, fitLine, getLinePosition, intersectLines } from './lines';

const MIN_CONFIDENCE = 0.29;

/** Fits each side again, to the edge points between its two corners only. */
function refineCorners({ sides, corners }: Candidate, edges: EdgeMap): Quad {
  const refinedSides = getQuadSides(corners).map((endpoints, index) => {
    const side = sides[index]!;
    if (side.isFrameBorder) return side;
    const positions = endpoints.map((point) => getLinePosition(side, point));
    const points = collectLinePoints(side, edges, Math.min(...positions), Math.max(...positions));
    return fitLine(points) ?? side;
  });
  return mapQuad(corners, (_, index) =>
    intersectLines(refinedSides[(index + 3) % 4]!, refinedSides[index]!),
  );
}

/** Returns the page's corners as fractions of the image, or null if no outline is convincing. */
export function findPageQuad(input: DetectionInput): Quad | null {
  const channels = extractChannels(input);
  const edges = findEdges(channels);
  let bestCandidate: Candidate | null = null;
  let bestConfidence = MIN_CONFIDENCE;
  for (const candidate of findCandidates(findLines(edges), input)) {
    // Confidence never exceeds the score, and the candidates are sorted by score.
    if (candidate.score <= bestConfidence) break;
    const confidence = candidate.score * rateAppearance(channels, candidate);
    if (confidence > bestConfidence) {
      bestCandidate = candidate;
      bestConfidence = confidence;
    }
  }
  if (!bestCandidate) return null;

  const quad = mapQuad(orderCorners(refineCorners(bestCandidate, edges)), ({ x, y }) =>
    clampToFrame({ x: x / input.width, y: y / input.height }),
  );
  return isValidQuad(quad) ? quad : null;
}
