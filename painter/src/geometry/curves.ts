import { TAU, lerp } from './maths';
import { between, boundsOf, type Point } from './polygon';

/** A list of points, or one SVG subpath of absolute M, L, Q, C and Z commands. */
export type Path = string | readonly Point[];

const POINT_SPACING = 4;
const POINTS_PER_SEGMENT: Record<string, number> = { M: 1, L: 1, Q: 2, C: 3, Z: 1 };

function bezier(controls: readonly Point[]): Point[] {
  const { width, height } = boundsOf(controls);
  const steps = Math.max(controls.length > 2 ? 6 : 0, Math.ceil((width + height) / POINT_SPACING));
  return Array.from({ length: steps }, (_, step) => {
    let hull = controls;
    while (hull.length > 1) hull = hull.slice(1).map((point, index) => between(hull[index], point, (step + 1) / steps));
    return hull[0];
  });
}

/** Flattens a path. Straight runs get close points too, so that a medium can make them waver. */
export function pointsOf(path: Path): Point[] {
  if (typeof path !== 'string') return [...path];
  const points: Point[] = [];
  for (const [text, command, values] of path.matchAll(/([MLQCZ])([^MLQCZ]*)/g)) {
    const numbers =
      command === 'Z'
        ? points[0]
        : values
            .trim()
            .split(/[\s,]+/)
            .map(Number);
    const size = POINTS_PER_SEGMENT[command];
    if (numbers.some(Number.isNaN) || numbers.length % (size * 2))
      throw new Error(`Cannot read "${text}" in "${path}"`);
    const given = Array.from({ length: numbers.length / 2 }, (_, i): Point => [numbers[i * 2], numbers[i * 2 + 1]]);
    if (points.length === 0) points.push(...given.splice(0, 1));
    while (given.length > 0) points.push(...bezier([points[points.length - 1], ...given.splice(0, size)]));
  }
  return points;
}

export function arc(x: number, y: number, radiusX: number, radiusY = radiusX, from = 0, to = TAU): Point[] {
  const steps = Math.max(14, Math.ceil((Math.abs(to - from) * Math.max(radiusX, radiusY)) / POINT_SPACING));
  return Array.from({ length: steps + 1 }, (_, step) => {
    const angle = lerp(from, to, step / steps);
    return [x + radiusX * Math.cos(angle), y + radiusY * Math.sin(angle)];
  });
}

/** `waist` is the inner radius as a share of the outer one. */
export function star(x: number, y: number, radius: number, tips: number, waist: number, turn = 0): string {
  const corners = Array.from({ length: tips * 2 }, (_, index) => {
    const angle = turn + (index * Math.PI) / tips;
    const reach = index % 2 ? radius * waist : radius;
    return `${x + reach * Math.sin(angle)} ${y - reach * Math.cos(angle)}`;
  });
  return `M${corners.join(' L')} Z`;
}

/** The direction of a line at one of its points, judged from `reach` points on either side. */
export function headingAt(line: readonly Point[], index: number, reach: number): number {
  const before = line[Math.max(0, index - reach)];
  const after = line[Math.min(line.length - 1, index + reach)];
  return Math.atan2(after[1] - before[1], after[0] - before[0]);
}

/** Gives a line a body whose width swells and tapers, with round ends. */
export function ribbon(spine: readonly Point[], widths: readonly number[]): Point[] {
  const last = spine.length - 1;
  const rim = (index: number, quarterTurns: number): Point => {
    const angle = headingAt(spine, index, 1) + (quarterTurns * Math.PI) / 2;
    const stop = (index / Math.max(1, last)) * (widths.length - 1);
    const radius = lerp(widths[Math.floor(stop)], widths[Math.ceil(stop)], stop % 1) / 2;
    return [spine[index][0] + radius * Math.cos(angle), spine[index][1] + radius * Math.sin(angle)];
  };
  const cap = [-0.75, -0.5, -0.25, 0, 0.25, 0.5, 0.75];
  return [
    ...spine.map((_, index) => rim(index, -1)),
    ...cap.map((turn) => rim(last, turn)),
    ...spine.map((_, index) => rim(last - index, 1)),
    ...cap.map((turn) => rim(0, 2 + turn)),
  ];
}
