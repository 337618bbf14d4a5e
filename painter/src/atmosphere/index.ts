import type { Recipe } from '../recipe';
import type { Effect } from './effect';
import { MOTIFS } from './motifs';
import { WEATHERS } from './weather';

export type * from './effect';

export function effectsFor(recipe: Recipe): Effect[] {
  return [...recipe.motifs.map((motif) => MOTIFS[motif]), WEATHERS[recipe.weather]];
}
