import type { Point } from '../geometry';
import type { Recipe } from '../recipe';
import type { Scene, Shape, Stage, Subject } from '../stage';

export interface Surroundings {
  scene: Scene;
  recipe: Recipe;
  subjects: readonly Subject[];
  sun: Point;
  /** Spots that effects have filled so far. */
  taken: Point[];
}

/** Weather or a motif: something drawn in and around any scene. */
export interface Effect {
  /** Over the sky and behind the whole scene. */
  afterSky?: (stage: Stage, surroundings: Surroundings) => void;
  /** Directly over each of the scene's shapes, as snow lies on a hill. */
  afterShape?: (stage: Stage, shape: Shape, surroundings: Surroundings) => void;
  /** On the open ground, behind the subjects of the foreground. */
  beforeSubjects?: (stage: Stage, surroundings: Surroundings) => void;
  onTop?: (stage: Stage, surroundings: Surroundings) => void;
}
