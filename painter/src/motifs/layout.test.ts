import { HEIGHT, WIDTH } from '../geometry';
import { Mask } from '../media/raster/mask';
import { presetRecipe, type Recipe } from '../recipe';
import { SCENES, sceneById } from '../scenes';
import { MOTIF_SUBJECT_KEY, type Scene, type Shape } from '../stage';
import { compose } from '../stage/compose';
import { PLACED_MOTIFS, type PlacedMotif } from '.';

const CROWDED_TINTS = {
  unicorn: ['pink'],
  dragon: ['red'],
  castle: ['lilac'],
  dolphin: ['teal'],
  boat: ['navy'],
  flowers: ['yellow'],
  butterflies: ['orange'],
  sparkles: ['silver'],
};
const CROWDED_RECIPE = { motifs: Object.keys(CROWDED_TINTS) as PlacedMotif[], tints: CROWDED_TINTS };

function composeShapes(scene: Scene, overrides: Partial<Recipe>) {
  return compose(scene, { ...presetRecipe('oil'), ...overrides }).shapes;
}

function rasteriseShapes(shapes: Shape[]) {
  const isCovered = new Uint8Array(WIDTH * HEIGHT);
  for (const shape of shapes) new Mask(shape).eachCovered((_coverage, pixelIndex) => (isCovered[pixelIndex] = 1));
  return isCovered;
}

describe.each(SCENES)('eight motifs in $id', (scene) => {
  const shapes = composeShapes(scene, CROWDED_RECIPE);
  const motifShapes = shapes.filter(({ subject }) => subject === MOTIF_SUBJECT_KEY);

  it('are all drawn', () => {
    const expectedRoles = Object.values(CROWDED_TINTS).map(([colour]) => `named:${colour}`);
    expect(motifShapes.map(({ paint }) => paint)).toEqual(expect.arrayContaining(expectedRoles));
  });

  it('cover no pixel of the hero or a discovery', () => {
    const motifPixels = rasteriseShapes(motifShapes);
    const subjectPixels = rasteriseShapes(shapes.filter(({ subject }) => subject && subject !== MOTIF_SUBJECT_KEY));
    expect(motifPixels.filter((isCovered, index) => isCovered && subjectPixels[index]).length).toBe(0);
  });
});

it.each(Object.keys(PLACED_MOTIFS) as PlacedMotif[])('draws %s in its tint', (motif) => {
  const shapes = composeShapes(sceneById('seaside'), {
    motifs: [motif],
    motifCounts: { [motif]: 1 },
    tints: { [motif]: ['teal'] },
  });
  expect(shapes.some(({ paint }) => String(paint).startsWith('named:teal'))).toBe(true);
});

it('draws the requested number of instances', () => {
  const shapes = composeShapes(sceneById('bike'), { motifs: ['hearts'], motifCounts: { hearts: 3 } });
  expect(shapes.filter(({ subject }) => subject === MOTIF_SUBJECT_KEY)).toHaveLength(3);
});
