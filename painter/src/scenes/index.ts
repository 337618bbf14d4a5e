import type { Scene } from '../stage';
import { AT_HOME } from './atHome';
import { OUTINGS } from './outings';

export const SCENES: readonly Scene[] = [...OUTINGS, ...AT_HOME];

export function sceneById(sceneId: string): Scene {
  const scene = SCENES.find(({ id }) => id === sceneId);
  if (!scene) throw new Error(`No scene is called "${sceneId}". There are: ${SCENES.map(({ id }) => id).join(', ')}`);
  return scene;
}
