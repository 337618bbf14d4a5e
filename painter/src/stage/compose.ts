import { effectsFor, type Effect, type Surroundings } from '../atmosphere';
import { drawSky, sunPosition } from '../atmosphere/sky';
import { Colourist } from '../colour/colourist';
import type { Rgb } from '../colour/rgb';
import { seededRandom, type Point } from '../geometry';
import type { Recipe } from '../recipe';
import type { Scene } from './scene';
import type { Depth, Glow, Shape, Subject } from './shape';
import { Stage } from './stage';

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
}

/** Draws the scene by itself, then slips the recipe's sky, weather and motifs in between its layers. */
export function compose(scene: Scene, recipe: Recipe): Composition {
  const drawn = new Stage(seededRandom(scene.id), 'middle');
  scene.draw(drawn);

  const { subjects } = drawn;
  const sun = sunPosition(scene, recipe);
  const surroundings: Surroundings = { scene, recipe, subjects, sun, taken: [] };
  const effects = effectsFor(recipe);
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

  const firstNearSubject = drawn.shapes.findIndex((shape) => shape.subject && shape.depth === 'near');
  const split = firstNearSubject < 0 ? drawn.shapes.length : firstNearSubject;
  const shapes = [
    ...layer('sky', (stage) => drawSky(stage, surroundings)),
    ...hook('afterSky', 'sky'),
    ...drawn.shapes.slice(0, split).flatMap(dressed),
    ...hook('beforeSubjects', 'near'),
    ...drawn.shapes.slice(split).flatMap(dressed),
    ...hook('onTop', 'near'),
  ];

  const colourist = new Colourist(scene, recipe);
  return {
    shapes: shapes.map((shape) => ({ ...shape, colourAt: colourist.blendFor(shape) })),
    subjects,
    glows: glows.filter((glow) => !glow.onlyAfterDark || recipe.light === 'night'),
    sun,
    colour: (role) => colourist.colour(role),
  };
}
