import type { Point, Quad, Size } from '@/domain/geometry';

import { getQuadArea, isConvexQuad } from '../quad';
import { getCumulativeSupport, getLinePosition, intersectLines, type SupportedLine } from './lines';

export interface Candidate {
  /** Side `i` runs from corner `i` to corner `i + 1`. */
  sides: SupportedLine[];
  /** In pixels, in either winding order. */
  corners: Quad;
  score: number;
}

/** The intersection of a line with another one, as seen from the first. */
interface Crossing {
  point: Point;
  position: number;
  cumulativeSupport: number;
}

const MAX_CORNER_COSINE = Math.cos((48 * Math.PI) / 180);
const MAX_CORNER_OVERHANG = 0.08;
const MIN_SIDE_SPAN = 22;
const MIN_SIDE_SUPPORT = 0.25;
const MIN_AREA_RATIO = 0.04;
const AREA_EXPONENT = 0.15;
const MAX_CANDIDATE_COUNT = 150;

function findCrossing(line: SupportedLine, other: SupportedLine, frame: Size): Crossing | null {
  const cosine = line.normalX * other.normalX + line.normalY * other.normalY;
  if (Math.abs(cosine) > MAX_CORNER_COSINE) return null;
  const point = intersectLines(line, other);
  const centerDistance = Math.max(
    Math.abs(point.x / frame.width - 0.5),
    Math.abs(point.y / frame.height - 0.5),
  );
  if (centerDistance > 0.5 + MAX_CORNER_OVERHANG) return null;
  const position = Math.round(getLinePosition(line, point));
  return { point, position, cumulativeSupport: getCumulativeSupport(line, position) };
}

/** Returns the mean edge weight between two crossings of one line, or 0 for a short side. */
function measureSupport(start: Crossing, end: Crossing): number {
  const span = end.position - start.position;
  if (span < MIN_SIDE_SPAN && span > -MIN_SIDE_SPAN) return 0;
  return (end.cumulativeSupport - start.cumulativeSupport) / span;
}

/** Returns the quads of four `lines` with the best edge support and area, best first. */
export function findCandidates(lines: SupportedLine[], frame: Size): Candidate[] {
  const crossings = lines.map((line) => lines.map((other) => findCrossing(line, other, frame)));
  const frameArea = frame.width * frame.height;
  const candidates: Candidate[] = [];
  let minScore = 0;

  /** Also raises `minScore`, which rejects most later quads before they are built. */
  function keepBestCandidates(): void {
    candidates.sort((first, second) => second.score - first.score).splice(MAX_CANDIDATE_COUNT);
    minScore = candidates[MAX_CANDIDATE_COUNT - 1]?.score ?? 0;
  }

  /** Closes three connected sides with each line that can lie opposite `base`. */
  function addCandidates(base: number, left: number, right: number, baseSupport: number): void {
    const leftCrossings = crossings[left]!;
    const rightCrossings = crossings[right]!;
    const leftStart = leftCrossings[base]!;
    const rightStart = rightCrossings[base]!;
    for (let opposite = base + 1; opposite < lines.length; opposite++) {
      const leftEnd = leftCrossings[opposite];
      const rightEnd = rightCrossings[opposite];
      if (!leftEnd || !rightEnd) continue;
      const leftSupport = measureSupport(leftStart, leftEnd);
      if (leftSupport < MIN_SIDE_SUPPORT) continue;
      const rightSupport = measureSupport(rightStart, rightEnd);
      if (rightSupport < MIN_SIDE_SUPPORT) continue;
      const oppositeSupport = measureSupport(
        crossings[opposite]![left]!,
        crossings[opposite]![right]!,
      );
      if (oppositeSupport < MIN_SIDE_SUPPORT) continue;

      const meanSupport = (baseSupport + leftSupport + rightSupport + oppositeSupport) / 4;
      const minSupport = Math.min(baseSupport, leftSupport, rightSupport, oppositeSupport);
      const support = 0.75 * meanSupport + 0.25 * minSupport;
      if (support <= minScore) continue;

      const corners: Quad = [leftStart.point, rightStart.point, rightEnd.point, leftEnd.point];
      const areaRatio = getQuadArea(corners) / frameArea;
      const score = support * Math.min(1, areaRatio) ** AREA_EXPONENT;
      if (score <= minScore || areaRatio < MIN_AREA_RATIO) continue;
      const sides = [lines[base]!, lines[right]!, lines[opposite]!, lines[left]!];
      if (sides.filter((side) => side.isFrameBorder).length > 1) continue;
      candidates.push({ sides, corners, score });
      if (candidates.length === 2 * MAX_CANDIDATE_COUNT) keepBestCandidates();
    }
  }

  // `base` is the lowest index of the four, so each quad is visited once.
  crossings.forEach((baseCrossings, base) => {
    for (let left = base + 1; left < lines.length; left++) {
      const start = baseCrossings[left];
      if (!start) continue;
      for (let right = left + 1; right < lines.length; right++) {
        const end = baseCrossings[right];
        const support = end ? measureSupport(start, end) : 0;
        if (support >= MIN_SIDE_SUPPORT) addCandidates(base, left, right, support);
      }
    }
  });

  keepBestCandidates();
  return candidates.filter((candidate) => isConvexQuad(candidate.corners));
}
