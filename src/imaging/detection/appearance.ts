import { clamp, type Point } from '@/domain/geometry';

import { getDistance, getQuadCenter, getQuadSides, shiftCorners } from '../quad';
import type { Candidate } from './candidates';
import type { Channels } from './channels';
import { getCumulativeSupport, getLinePosition, type SupportedLine } from './lines';

const SAMPLES_PER_SIDE = 12;
const CONTRAST_DISTANCE = 3.5;
const SATURATION_CONTRAST = 14;
const CHROMA_WEIGHT = 0.8;
const FRAME_BORDER_CONTRAST = 0.5;
const INK_DISTANCES = [4, 7, 10, 14, 18, 23, 28];
/** A surface darker than this, relative to the page, is the desk and not paper in shadow. */
const MIN_PAPER_BRIGHTNESS_RATIO = 0.6;
const OVERSHOOT_SPAN = 24;
const OVERSHOOT_PENALTY = 0.45;
/** Three real sides must be clear: in a photo that the page fills, a wrong side cuts off questions. */
const CUT_OFF_PAGE_FACTOR = 0.6;

interface SideAppearance {
  /** 1 if the inside is brighter or bluer than the outside along the whole side, -1 if the reverse. */
  contrast: number;
  /** The share of the samples beyond the side that are ink on paper. */
  outsideInkRatio: number;
}

function measureSide(channels: Channels, start: Point, end: Point, center: Point): SideAppearance {
  const { width, height, luma, chroma, ink } = channels;
  const sideX = end.x - start.x;
  const sideY = end.y - start.y;
  const winding = Math.sign(sideX * (center.y - start.y) - sideY * (center.x - start.x));
  const outwardX = (winding * sideY) / getDistance(start, end);
  const outwardY = (-winding * sideX) / getDistance(start, end);

  /** Returns -1 outside the frame. */
  function getPixelIndex(fraction: number, outwardDistance: number): number {
    const x = start.x + sideX * fraction + outwardX * outwardDistance;
    const y = start.y + sideY * fraction + outwardY * outwardDistance;
    return x < 0 || y < 0 || x >= width || y >= height ? -1 : (y | 0) * width + (x | 0);
  }

  let contrastSum = 0;
  let inkCount = 0;
  for (let sample = 0; sample < SAMPLES_PER_SIDE; sample++) {
    const fraction = (sample + 0.5) / SAMPLES_PER_SIDE;
    const inside = getPixelIndex(fraction, -CONTRAST_DISTANCE);
    const outside = getPixelIndex(fraction, CONTRAST_DISTANCE);
    if (inside < 0 || outside < 0) {
      contrastSum += FRAME_BORDER_CONTRAST;
      continue;
    }
    const difference =
      luma[inside]! - luma[outside]! + CHROMA_WEIGHT * (chroma[inside]! - chroma[outside]!);
    contrastSum += clamp(difference / SATURATION_CONTRAST, -1, 1);
    const minPaperLuma = luma[inside]! * MIN_PAPER_BRIGHTNESS_RATIO;
    for (const distance of INK_DISTANCES) {
      const index = getPixelIndex(fraction, distance);
      if (index < 0 || luma[index]! < minPaperLuma) break;
      inkCount += ink[index]!;
    }
  }
  return {
    contrast: contrastSum / SAMPLES_PER_SIDE,
    outsideInkRatio: inkCount / (SAMPLES_PER_SIDE * INK_DISTANCES.length),
  };
}

/** Returns the mean edge weight of `line` just beyond `corner`. */
function measureExtension(line: SupportedLine, corner: Point, otherCorner: Point): number {
  if (line.isFrameBorder) return 0;
  const position = getLinePosition(line, corner);
  const span = Math.sign(position - getLinePosition(line, otherCorner)) * OVERSHOOT_SPAN;
  return (
    (getCumulativeSupport(line, position + span) - getCumulativeSupport(line, position)) / span
  );
}

/**
 * Returns 0 to 1: how clearly both neighbours of some side continue beyond it. Such a side is a
 * fold, a shadow or a picture's border within a larger page.
 */
function measureOvershoot({ sides, corners }: Candidate): number {
  const overshoots = sides.map((_, index) => {
    const [start, end, afterEnd, beforeStart] = shiftCorners(corners, index);
    return Math.min(
      measureExtension(sides[(index + 3) % 4]!, start, beforeStart),
      measureExtension(sides[(index + 1) % 4]!, end, afterEnd),
    );
  });
  return Math.max(...overshoots);
}

/** Returns 0 to 1: how much the candidate looks like a whole sheet of paper on a desk. */
export function rateAppearance(channels: Channels, candidate: Candidate): number {
  const center = getQuadCenter(candidate.corners);
  const sides = getQuadSides(candidate.corners).map(([start, end]) =>
    measureSide(channels, start, end, center),
  );
  const contrasts = sides.map((side) => side.contrast);
  const meanContrast = contrasts.reduce((sum, contrast) => sum + contrast) / 4;
  const contrastFactor = 0.5 + 0.35 * meanContrast + 0.15 * Math.min(...contrasts);
  const inkFactor = 1 - Math.max(...sides.map((side) => side.outsideInkRatio));
  const overshootFactor = 1 - OVERSHOOT_PENALTY * measureOvershoot(candidate);
  const borderFactor = candidate.sides.some((side) => side.isFrameBorder) ? CUT_OFF_PAGE_FACTOR : 1;
  return contrastFactor * inkFactor * overshootFactor * borderFactor;
}
