import { clearedCells, coverPath } from '@paintjar/core';
import sharp, { type Sharp } from 'sharp';
import { HEIGHT, WIDTH } from '../geometry';
import { render } from '../paint';
import { presetRecipe, type Recipe } from '../recipe';
import { layOutReveal } from '../reveal';
import type { Scene } from '../stage';
import { compose } from '../stage/compose';

const PERCENTS = [0, 10, 25, 50, 75, 95];
const QUICK = { compressionLevel: 0 };

/** The painting as the app shows it at several points on the way to the target. */
export async function revealFrames(scene: Scene, recipe: Recipe): Promise<Sharp[]> {
  const layout = layOutReveal(compose(scene, recipe).subjects, scene.id);
  const painting = render(scene, recipe);
  const sketch = render(scene, presetRecipe('pencil'));
  return Promise.all(
    PERCENTS.map(async (percent) => {
      const path = coverPath(layout, recipe.seed, clearedCells(percent, 100));
      const clip = Buffer.from(`<svg width="${WIDTH}" height="${HEIGHT}"><path d="${path}"/></svg>`);
      const cover = await sketch
        .clone()
        .composite([{ input: clip, blend: 'dest-in' }])
        .png(QUICK)
        .toBuffer();
      return sharp(
        await painting
          .clone()
          .composite([{ input: cover }])
          .png(QUICK)
          .toBuffer(),
      );
    }),
  );
}
