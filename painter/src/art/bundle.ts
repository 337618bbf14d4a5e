import { mkdir, writeFile } from 'node:fs/promises';
import { PRESET_STYLE_IDS } from '@paintjar/core';
import type { Sharp } from 'sharp';
import { render } from '../paint';
import { presetRecipe } from '../recipe';
import { layOutReveal } from '../reveal';
import type { Scene } from '../stage';
import { compose } from '../stage/compose';
import { assetPath } from './folders';
import { sceneModule } from './modules';

const SCENE_BUDGET_BYTES = 1_500_000;
const THUMBNAIL_WIDTH = 400;

/** Encodes all at the best quality at which they fit the budget together. */
async function encodeWithinBudget(pictures: readonly Sharp[]): Promise<{ files: Buffer[]; quality: number }> {
  for (let quality = 78; quality > 0; quality -= 8) {
    const files = await Promise.all(pictures.map((picture) => picture.clone().webp({ quality }).toBuffer()));
    if (files.reduce((bytes, file) => bytes + file.length, 0) <= SCENE_BUDGET_BYTES) return { files, quality };
  }
  throw new Error(`The pictures do not fit in ${SCENE_BUDGET_BYTES} bytes at any quality`);
}

/** Writes everything that the app bundles for one scene, and returns the WebP quality that fitted. */
export async function bundleScene(scene: Scene): Promise<number> {
  const { subjects } = compose(scene, presetRecipe('pencil'));
  if (subjects.map(({ percent }) => percent).join() !== '25,50,75,100') {
    throw new Error(`"${scene.id}" needs exactly one subject at each of 25, 50, 75 and 100`);
  }
  const layout = layOutReveal(subjects, scene.id);
  const paintings = PRESET_STYLE_IDS.map((styleId) => render(scene, presetRecipe(styleId)));
  const { files, quality } = await encodeWithinBudget([...paintings, render(scene, presetRecipe('pencil'))]);

  await mkdir(assetPath(scene.id), { recursive: true });
  for (const [index, name] of [...PRESET_STYLE_IDS, 'sketch'].entries()) {
    await writeFile(assetPath(scene.id, `${name}.webp`), files[index]);
  }
  for (const [index, styleId] of PRESET_STYLE_IDS.entries()) {
    const thumbnail = paintings[index].resize(THUMBNAIL_WIDTH).webp({ quality: 70 });
    await thumbnail.toFile(assetPath(scene.id, `${styleId}-thumbnail.webp`));
  }
  await writeFile(assetPath(scene.id, 'subjects.json'), `${JSON.stringify(subjects, null, 2)}\n`);
  await writeFile(assetPath(scene.id, 'layout.json'), `${JSON.stringify(layout)}\n`);
  await writeFile(assetPath(scene.id, 'index.ts'), sceneModule(scene.id));
  return quality;
}
