import type { Point } from '../geometry';
import type { SurfaceMap } from '../motifs/surfaceMap';
import type { Recipe } from '../recipe';
import type { Scene, Shape, Stage } from '../stage';

export interface Surroundings {
  scene: Scene;
  recipe: Recipe;
  sun: Point;
  surfaceMap: SurfaceMap;
}

/** Weather or a backdrop: hooks that draw between the layers of any scene. */
export interface Effect {
  /** Over the sky and behind the whole scene. */
  afterSky?: (stage: Stage, surroundings: Surroundings) => void;
  /** Directly over each of the scene's shapes, as snow lies on a hill. */
  afterShape?: (stage: Stage, shape: Shape, surroundings: Surroundings) => void;
  onTop?: (stage: Stage, surroundings: Surroundings) => void;
}
