import { WIDTH, distance, type Box, type Point } from '../geometry';
import type { Stage } from '../stage';
import type { Surroundings } from './effect';

export interface Spread {
  count: number;
  /** The lowest that one may fall. */
  floor: number;
  gap: number;
}

const MARGIN = 45;
const MAX_TRIES = 3000;

function crowds([x, y]: Point, box: Box): boolean {
  const [halfWidth, halfHeight] = [box.width / 2, box.height / 2];
  return ((x - box.x - halfWidth) / (halfWidth + 30)) ** 4 + ((y - box.y - halfHeight) / (halfHeight + 25)) ** 4 < 1;
}

/** Claims spots that keep clear of the subjects, the sun and each other. */
export function scatter({ random }: Stage, { subjects, sun, taken }: Surroundings, spread: Spread): Point[] {
  const spots: Point[] = [];
  for (let tries = 0; spots.length < spread.count && tries < MAX_TRIES; tries++) {
    const spot: Point = [random(MARGIN, WIDTH - MARGIN), random(MARGIN, spread.floor)];
    if (subjects.some(({ box }) => crowds(spot, box)) || distance(spot, sun) < 90) continue;
    if (taken.some((other) => distance(spot, other) < spread.gap)) continue;
    taken.push(spot);
    spots.push(spot);
  }
  return spots;
}
