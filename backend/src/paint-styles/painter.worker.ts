import type { SceneId } from '@paintjar/core';
import * as painter from '@paintjar/painter';
import type { ParseResult, Recipe } from './painter.interface';

export function parseDescription(description: string): ParseResult {
  if (!painter.isChildSafe(description)) return 'descriptionRefused';
  return painter.readDescription(description) ?? 'descriptionNotUnderstood';
}

export const getPresetRecipe = painter.presetRecipe;

export function paintScene({ sceneId, recipe }: { sceneId: SceneId; recipe: Recipe }): Promise<Uint8Array> {
  return painter.paintScene(sceneId, recipe);
}
