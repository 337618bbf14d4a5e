import { presetRecipe, type Recipe, type SceneryPart } from '../recipe';
import { SCENES, sceneById } from '../scenes';
import type { Scene } from '../stage';
import { compose } from '../stage/compose';
import { parseColourName } from './names';
import { getSceneryPart } from './parts';
import { appearance } from './rgb';

const PURPLE_HUE = appearance(parseColourName('purple')).hue;
const HUE_TOLERANCE_DEGREES = 20;

function composeShapes(scene: Scene, overrides: Partial<Recipe>) {
  return compose(scene, { ...presetRecipe('oil'), ...overrides }).shapes;
}

function getPartHue(sceneId: string, part: SceneryPart, overrides: Partial<Recipe>) {
  const [largestShape] = composeShapes(sceneById(sceneId), overrides)
    .filter((shape) => getSceneryPart(shape) === part)
    .sort((a, b) => b.area - a.area);
  return appearance(largestShape.colourAt(largestShape.box.centreY)).hue;
}

function getSubjectColours(scene: Scene, overrides: Partial<Recipe>) {
  return composeShapes(scene, overrides)
    .filter(({ subject }) => subject)
    .map((shape) => shape.colourAt(shape.box.centreY));
}

it.each(['sky', 'water', 'ground'] as const)('applies a tint to the %s', (part) => {
  const hue = getPartHue('seaside', part, { tints: { [part]: ['purple'] } });
  expect(Math.abs(hue - PURPLE_HUE)).toBeLessThan(HUE_TOLERANCE_DEGREES);
});

it('does not lighten yellow ground to white', () => {
  const groundShapes = composeShapes(sceneById('bike'), { colours: ['yellow'] }).filter(
    (shape) => getSceneryPart(shape) === 'ground',
  );
  const chromas = groundShapes.map((shape) => appearance(shape.colourAt(shape.box.centreY)).chroma);
  expect(Math.min(...chromas)).toBeGreaterThan(0.08);
});

it('applies a water tint to the ground in a scene without water', () => {
  const hue = getPartHue('bike', 'ground', { tints: { water: ['purple'] } });
  expect(Math.abs(hue - PURPLE_HUE)).toBeLessThan(HUE_TOLERANCE_DEGREES);
});

it.each(SCENES)('does not apply the season or scenery colours to the subjects of $id', (scene) => {
  expect(getSubjectColours(scene, { season: 'winter', colours: ['purple'] })).toEqual(getSubjectColours(scene, {}));
});
