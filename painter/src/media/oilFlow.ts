import { headingAt } from '../geometry/curves';
import { clamp, lerp, smoothstep } from '../geometry/maths';
import type { Point } from '../geometry/polygon';
import { noise, type Random } from '../geometry/random';
import type { Shape } from '../stage';
import type { Mask } from './raster/mask';

/** The direction of the brush at each point of a shape. */
export type Flow = (x: number, y: number) => number;

function aroundSun([sunX, sunY]: Point): Flow {
  return (x, y) => {
    // Angles are doubled for blending, since a stroke looks the same from either end.
    const ring = 2 * Math.atan2(y - sunY, x - sunX) + Math.PI;
    const wind = 1.5 * noise(x / 300, y / 260) - 0.2;
    const pull = 1 - smoothstep(230, 440, Math.hypot(x - sunX, y - sunY));
    return Math.atan2(lerp(Math.sin(wind), Math.sin(ring), pull), lerp(Math.cos(wind), Math.cos(ring), pull)) / 2;
  };
}

function alongSkyline(contour: readonly Point[]): Flow {
  return (x, y) => {
    const above = contour.findIndex((point) => point[0] > x);
    return headingAt(contour, Math.max(0, above), 2) * 0.8 + 0.3 * noise(x / 110, y / 70);
  };
}

function alongNearest(line: readonly Point[]): Flow {
  return (x, y) => {
    let nearest = 0;
    let least = Infinity;
    for (let index = 0; index < line.length; index += 2) {
      const dx = line[index][0] - x;
      const dy = line[index][1] - y;
      if (dx * dx + dy * dy >= least) continue;
      least = dx * dx + dy * dy;
      nearest = index;
    }
    return headingAt(line, nearest, 2);
  };
}

/** The brush circles the sun, rides the skyline of land and waves, and follows the outline of anything else. */
export function flowOf(shape: Shape, sun: Point): Flow {
  if (shape.kind === 'sky') return aroundSun(sun);
  if (shape.contour) return alongSkyline(shape.contour);
  if (shape.land) return (x, y) => (shape.brush ?? 0) + 0.25 * noise(x / 110, y / 70);
  return alongNearest(shape.spine ?? shape.points);
}

/** A short stroke that follows the flow both ways from `start`, and stops where it leaves the shape. */
export function strokeThrough(start: Point, stride: number, flow: Flow, mask: Mask, random: Random): Point[] {
  const stray = random(-0.16, 0.16);
  const follow = (firstHeading: number): Point[] => {
    const points: Point[] = [];
    let [x, y] = start;
    for (let steps = Math.round(random(2, 4.4)), heading = firstHeading; steps > 0; steps--) {
      heading += clamp(Math.atan(Math.tan(flow(x, y) + stray - heading)), -0.35, 0.35);
      x += Math.cos(heading) * stride;
      y += Math.sin(heading) * stride;
      points.push([x, y]);
      if (mask.at(x, y) < 0.5) break;
    }
    return points;
  };
  const heading = flow(...start);
  return [...follow(heading + Math.PI).reverse(), start, ...follow(heading)];
}
