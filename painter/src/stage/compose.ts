import { getEffects, type Effect, type Surroundings } from '../atmosphere';
import { drawSky, sunPosition } from '../atmosphere/sky';
import { Colourist } from '../colour/colourist';
import { isDarkLight } from '../colour/palettes';
import type { Rgb } from '../colour/rgb';
import { seededRandom, type Point } from '../geometry';
import { createMotifRequests, drawMotifs } from '../motifs/layout';
import { SurfaceMap } from '../motifs/surfaceMap';
import type { Recipe } from '../recipe';
import type { Scene } from './scene';
import type { Depth, Glow, Shape, Subject } from './shape';
import { MOTIF_SUBJECT_KEY, Stage } from './stage';

export interface ColouredShape extends Shape {
  colourAt: (y: number) => Rgb;
}

/** Everything that a medium needs in order to paint. */
export interface Composition {
  shapes: ColouredShape[];
  subjects: Subject[];
  glows: Glow[];
  sun: Point;
  colour: (role: string) => Rgb;
  /** True if the recipe changes the scenery's colours, which a medium with a fixed palette must then follow. */
  hasCustomColours: boolean;
  /** True for night and space, which a translucent medium paints with denser pigment. */
  isDark: boolean;
}

function hasCustomColours({ colours, tints, motifs, light, mood, season }: Recipe): boolean {
  const hasSceneryTint = Object.keys(tints).some((key) => !motifs.some((motif) => motif === key));
  return colours.length > 0 || hasSceneryTint || light !== 'day' || mood !== 'natural' || season !== 'summer';
}

/** Draws the scene by itself, then slips the recipe's sky, weather and motifs in between its layers. */
export function compose(scene: Scene, recipe: Recipe): Composition {
  const drawn = new Stage(seededRandom(scene.id), 'middle');
  scene.draw(drawn);

  const { subjects } = drawn;
  const sun = sunPosition(scene, recipe);
  const surroundings: Surroundings = { scene, recipe, sun, surfaceMap: SurfaceMap.fromScene(scene, drawn.shapes, sun) };
  const effects = getEffects(recipe);
  const random = seededRandom(recipe.seed);
  const glows = [...drawn.glows];
  const layer = (depth: Depth, draw: (stage: Stage) => void): Shape[] => {
    const stage = new Stage(random, depth);
    draw(stage);
    glows.push(...stage.glows);
    return stage.shapes;
  };
  const hook = (name: Exclude<keyof Effect, 'afterShape'>, depth: Depth): Shape[] =>
    layer(depth, (stage) => effects.forEach((effect) => effect[name]?.(stage, surroundings)));
  const dressed = (shape: Shape): Shape[] => [
    shape,
    ...layer(shape.depth, (stage) => effects.forEach((effect) => effect.afterShape?.(stage, shape, surroundings))),
  ];

  // Motifs are placed first, so that weather gets only the space that they leave.
  const motifShapes = layer('near', (stage) => drawMotifs(stage, surroundings, createMotifRequests(recipe)));
  const shapes = [
    ...layer('sky', (stage) => drawSky(stage, surroundings)),
    ...hook('afterSky', 'sky'),
    ...drawn.shapes.flatMap(dressed),
    ...hook('onTop', 'near'),
    ...motifShapes.map((shape) => ({ ...shape, subject: MOTIF_SUBJECT_KEY })),
  ];

  const colourist = new Colourist(scene, recipe, shapes);
  const isDark = isDarkLight(recipe.light);
  return {
    shapes: shapes.map((shape) => ({ ...shape, colourAt: colourist.blendFor(shape) })),
    subjects,
    glows: glows.filter((glow) => !glow.onlyAfterDark || isDark),
    sun,
    colour: (role) => colourist.colour(role),
    hasCustomColours: hasCustomColours(recipe),
    isDark,
  };
}
