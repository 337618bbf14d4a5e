import type { Stage } from '../stage';

/** `air` is the sky or a wall; `sky` excludes walls. */
export type Habitat = 'sky' | 'air' | 'ground' | 'water' | 'waterSurface' | 'anywhere';

/** Draws one instance at any origin and scale, facing right. `role` is its main colour role. */
export type DrawMotif = (stage: Stage, role: string) => void;

export interface MotifDefinition {
  /** A figure is one large character or object. A pattern is a small shape that repeats. */
  type: 'figure' | 'pattern';
  habitat: Habitat;
  draw: DrawMotif;
  /** Default colour roles, cycled over the instances. */
  roles: readonly string[];
  /** Preferred size of an instance: the square root of its bounding box area, in pixels. */
  size: number;
  /** Instance count when the recipe asks for "many". */
  pluralCount: number;
  /** If true, the motif is never mirrored to face the centre of the painting. */
  hasFixedOrientation?: boolean;
}

export function defineFigure(habitat: Habitat, draw: DrawMotif, roles: string[], size = 235): MotifDefinition {
  return { type: 'figure', habitat, draw, roles, size, pluralCount: 3 };
}

export function definePattern(
  habitat: Habitat,
  draw: DrawMotif,
  roles: string[],
  { size, count }: { size: number; count: number },
): MotifDefinition {
  return { type: 'pattern', habitat, draw, roles, size, pluralCount: count };
}
