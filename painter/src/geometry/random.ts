import alea from 'alea';
import { createNoise2D } from 'simplex-noise';
import type { Point } from './polygon';

export interface Random {
  (low?: number, high?: number): number;
  pick<Choice>(choices: readonly Choice[]): Choice;
}

export function seededRandom(seed: number | string): Random {
  const next = alea(seed);
  return Object.assign((low = 0, high = 1) => low + next() * (high - low), {
    pick: <Choice>(choices: readonly Choice[]) => choices[Math.floor(next() * choices.length)],
  });
}

export const noise = createNoise2D(seededRandom(1));

/** An unsteady hand: a slow drift plus a fine tremor. Each `hand` drifts in its own way. */
export function wobble(points: readonly Point[], amount: number, hand = 0, tremor = 0.35): Point[] {
  return points.map(([x, y]) => [
    x + amount * (noise(x / 55 + hand, y / 55) + tremor * noise(x / 9 + hand, y / 9)),
    y + amount * (noise(x / 55, y / 55 + hand + 40) + tremor * noise(x / 9, y / 9 + hand + 40)),
  ]);
}
