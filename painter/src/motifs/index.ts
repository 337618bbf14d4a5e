import type { MotifDefinition } from './definition';
import { DECORATION_MOTIFS } from './drawings/decorations';
import { FANTASY_MOTIFS } from './drawings/fantasy';
import { FOOD_MOTIFS } from './drawings/food';
import { OBJECT_MOTIFS } from './drawings/objects';
import { PEOPLE_MOTIFS } from './drawings/people';
import { PLANT_MOTIFS } from './drawings/plants';
import { SEA_LIFE_MOTIFS } from './drawings/seaLife';
import { SEATED_ANIMAL_MOTIFS } from './drawings/seatedAnimals';
import { SKY_MOTIFS } from './drawings/sky';
import { SMALL_CREATURE_MOTIFS } from './drawings/smallCreatures';
import { STANDING_ANIMAL_MOTIFS } from './drawings/standingAnimals';
import { VEHICLE_MOTIFS } from './drawings/vehicles';

/** Motifs that are placed in the free space of a scene. */
export const PLACED_MOTIFS = {
  ...SKY_MOTIFS,
  ...DECORATION_MOTIFS,
  ...FOOD_MOTIFS,
  ...PLANT_MOTIFS,
  ...OBJECT_MOTIFS,
  ...SMALL_CREATURE_MOTIFS,
  ...SEATED_ANIMAL_MOTIFS,
  ...STANDING_ANIMAL_MOTIFS,
  ...SEA_LIFE_MOTIFS,
  ...FANTASY_MOTIFS,
  ...PEOPLE_MOTIFS,
  ...VEHICLE_MOTIFS,
} satisfies Record<string, MotifDefinition>;

export type PlacedMotif = keyof typeof PLACED_MOTIFS;

/** Motifs that are drawn with the sky, behind the whole scene. */
export type BackdropMotif = 'rainbow' | 'aurora' | 'moon';

export type Motif = PlacedMotif | BackdropMotif;

export function isPlacedMotif(motif: Motif): motif is PlacedMotif {
  return motif in PLACED_MOTIFS;
}
