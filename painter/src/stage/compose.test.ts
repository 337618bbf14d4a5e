import { presetRecipe, type Recipe } from '../recipe';
import { SCENES } from '../scenes';
import { compose } from './compose';
import { MOTIF_SUBJECT_KEY } from './stage';

const RECIPES: Recipe[] = [
  { ...presetRecipe('oil'), light: 'night', motifs: ['stars', 'sparkles'], seed: 2 },
  {
    ...presetRecipe('glass'),
    light: 'sunset',
    season: 'autumn',
    weather: 'snow',
    motifs: ['rainbow'],
    seed: 2 ** 32 - 1,
  },
];

it.each(SCENES)('draws the subjects of $id in the same place under any recipe', (scene) => {
  const geometry = (recipe: Recipe) => {
    const { subjects, shapes } = compose(scene, recipe);
    return {
      subjects,
      outlines: shapes
        .filter(({ subject }) => subject && subject !== MOTIF_SUBJECT_KEY)
        .map(({ points }) => points.join()),
    };
  };
  const sketch = geometry(presetRecipe('pencil'));
  expect(sketch.outlines.length).toBeGreaterThan(3);
  for (const recipe of RECIPES) expect(geometry(recipe)).toEqual(sketch);
});
