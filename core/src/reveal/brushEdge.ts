import { PAINTING_HEIGHT, PAINTING_WIDTH, type PaintingPoint } from './layout';

/** The angle at which the brush crosses the painting, in radians. */
export const BRUSH_SLANT = -0.5;
const STEPS = 12;

function onPage(value: number, limit: number): number {
  return Math.round(Math.min(limit, Math.max(0, value)) * 10) / 10;
}

/** One side of a dab, both ends included: gently bowed along the stroke, bristly where the brush lifts off. */
export function brushEdge(from: PaintingPoint, to: PaintingPoint, bulgePercent: number): PaintingPoint[] {
  const dx = to[0] - from[0];
  const dy = to[1] - from[1];
  const length = Math.hypot(dx, dy);
  if (bulgePercent === 0 || length < 4) return [from, to];

  const acrossStroke = ((dy * Math.cos(BRUSH_SLANT) - dx * Math.sin(BRUSH_SLANT)) / length) ** 2;
  const points = [from];
  for (let step = 1; step < STEPS; step++) {
    const along = step / STEPS;
    const bristle = acrossStroke * (step % 2 ? 0.07 : -0.07) * (1 + Math.sin(bulgePercent + step * 1.7));
    const offset = (Math.sin(along * Math.PI) * (0.07 + 0.17 * acrossStroke + bristle) * bulgePercent) / 100;
    points.push([
      onPage(from[0] + dx * along + dy * offset, PAINTING_WIDTH),
      onPage(from[1] + dy * along - dx * offset, PAINTING_HEIGHT),
    ]);
  }
  points.push(to);
  return points;
}
