import { PRESET_STYLE_IDS } from '@paintjar/core';
import sharp from 'sharp';
import { paintScene, presetRecipe } from '.';
import { assetPath } from './art/folders';

async function meanDifference(first: Buffer, second: string) {
  const [a, b] = await Promise.all([first, second].map((image) => sharp(image).resize(160).raw().toBuffer()));
  return a.reduce((sum, value, index) => sum + Math.abs(value - b[index]), 0) / a.length;
}

it.each(PRESET_STYLE_IDS)('paints the %s preset as a 1280×960 WebP that matches the bundled one', async (styleId) => {
  const painting = await paintScene('seaside', presetRecipe(styleId));
  expect(await sharp(painting).metadata()).toMatchObject({ format: 'webp', width: 1280, height: 960 });
  expect(await meanDifference(painting, assetPath('seaside', `${styleId}.webp`))).toBeLessThan(8);
});

it('paints a visibly different picture from a different recipe', async () => {
  const night = await paintScene('seaside', { ...presetRecipe('glass'), light: 'night' });
  expect(await meanDifference(night, assetPath('seaside', 'glass.webp'))).toBeGreaterThan(20);
});
