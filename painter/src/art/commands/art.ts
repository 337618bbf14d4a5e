import { writeFile } from 'node:fs/promises';
import { SCENES, sceneById } from '../../scenes';
import { bundleScene } from '../bundle';
import { assetPath, bundledSceneIds } from '../folders';
import { catalogueModule } from '../modules';

async function bundle(sceneIds: string[]): Promise<void> {
  for (const scene of sceneIds.length > 0 ? sceneIds.map(sceneById) : SCENES) {
    console.log(`${scene.id}: bundled at WebP quality ${await bundleScene(scene)}`);
  }
  await writeFile(assetPath('index.ts'), catalogueModule(bundledSceneIds()));
}

void bundle(process.argv.slice(2));
