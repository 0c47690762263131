import type { Point, Quad } from '@/domain/geometry';
import { getDistance, interpolatePoint } from '@/imaging/quad';

/** Returns SVG path data through `points`. */
export function createLinePath(points: Point[]): string {
  'worklet';
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

export function createQuadPath(quad: Quad): string {
  'worklet';
  return `${createLinePath(quad)}Z`;
}

/** Returns SVG path data for a bracket at each corner, with arms of `armLength`. */
export function createBracketPath(quad: Quad, armLength: number): string {
  'worklet';
  const brackets = quad.map((corner, index) => {
    const [start, end] = [quad[(index + 3) % 4]!, quad[(index + 1) % 4]!].map((neighbor) =>
      interpolatePoint(corner, neighbor, Math.min(0.5, armLength / getDistance(corner, neighbor))),
    );
    return createLinePath([start!, corner, end!]);
  });
  return brackets.join('');
}
