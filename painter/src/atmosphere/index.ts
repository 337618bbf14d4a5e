import type { Recipe } from '../recipe';
import { AURORA, RAINBOW, UNDERWATER_LIGHT } from './backdrops';
import type { Effect } from './effect';
import { WEATHER_EFFECTS } from './weather';

export type * from './effect';

export function getEffects({ light, motifs, weather }: Recipe): Effect[] {
  const effects: Effect[] = [];
  if (light === 'underwater') effects.push(UNDERWATER_LIGHT);
  if (motifs.includes('aurora')) effects.push(AURORA);
  if (motifs.includes('rainbow')) effects.push(RAINBOW);
  return [...effects, ...WEATHER_EFFECTS[weather]];
}
