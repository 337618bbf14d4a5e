import { existsSync } from 'node:fs';
import path from 'node:path';
import { SCENE_IDS, type SceneId } from '@paintjar/core';

export const REPO_ROOT = path.resolve(__dirname, '../../..');

export function assetPath(...parts: string[]): string {
  return path.join(REPO_ROOT, 'mobile/assets/paintings', ...parts);
}

export function bundledSceneIds(): SceneId[] {
  return SCENE_IDS.filter((sceneId) => existsSync(assetPath(sceneId, 'index.ts')));
}
