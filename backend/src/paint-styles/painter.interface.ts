import type { PresetStyleId, SceneId } from '@paintjar/core';
import type { ParsedDescription, Recipe } from '@paintjar/painter';

export type { ParsedDescription, Recipe };

export type ParseResult = ParsedDescription | 'descriptionRefused' | 'descriptionNotUnderstood';

export interface Painter {
  /** Runs the child-safe check, then parses `description` into a recipe. */
  parseDescription(description: string): Promise<ParseResult>;
  getPresetRecipe(styleId: PresetStyleId): Promise<Recipe>;
  /** Resolves with a WebP image. A job whose `signal` is aborted while it is queued does not run. */
  paintScene(sceneId: SceneId, recipe: Recipe, signal: AbortSignal): Promise<Uint8Array>;
}
