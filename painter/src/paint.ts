import type { SceneId } from '@paintjar/core';
import sharp, { type Sharp } from 'sharp';
import { HEIGHT, WIDTH, seededRandom } from './geometry';
import { MEDIA } from './media';
import { shine } from './media/glow';
import type { Recipe } from './recipe';
import { sceneById } from './scenes';
import type { Scene } from './stage';
import { compose } from './stage/compose';

/** Paints a scene and returns it ready to be encoded. */
export function render(scene: Scene, recipe: Recipe): Sharp {
  const composition = compose(scene, recipe);
  const sheet = MEDIA[recipe.medium](composition, seededRandom(recipe.seed));
  if (recipe.medium !== 'pencil') for (const glow of composition.glows) shine(sheet, glow);
  const pixels = new Uint8ClampedArray(sheet.length);
  for (let index = 0; index < sheet.length; index++) pixels[index] = sheet[index] * 255;
  return sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } });
}

/** A 1280×960 WebP. Painting holds its thread for a second or two, so a server calls this in a worker. */
export async function paintScene(sceneId: SceneId, recipe: Recipe): Promise<Buffer> {
  return render(sceneById(sceneId), recipe).webp({ quality: 80, effort: 2 }).toBuffer();
}
