import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { presetRecipe, type Recipe } from '../recipe';
import { SETTING_KEYS, buildRecipe } from './buildRecipe';
import { buildStyleName } from './styleName';
import { findTerms, type Term } from './terms';

export interface ParsedDescription {
  recipe: Recipe;
  /** The words that affect the painting, as they were typed. */
  understoodWords: string[];
  /** At most 40 characters, built from the recipe alone. */
  styleName: string;
}

/** Bounds the quadratic cost of `isTermRequired`. A 200-character description has fewer terms. */
const MAX_TERM_COUNT = 200;
/** No description selects the pencil medium, so every medium counts as a non-default value. */
const DEFAULT_RECIPE = presetRecipe('pencil');

/** True if `recipe` contains a non-default value that `term` requests, even if another term requests it too. */
function isTermApplied(term: Term, recipe: Recipe): boolean {
  if (term.isNegated) return false;
  if (term.motif) return recipe.motifs.includes(term.motif);
  if (term.colour) return [recipe.colours, ...Object.values(recipe.tints)].flat().includes(term.colour);
  const values = { ...term.theme, ...term.settings };
  const hasSetting = SETTING_KEYS.some((key) => values[key] === recipe[key] && values[key] !== DEFAULT_RECIPE[key]);
  return hasSetting || (values.motifs ?? []).some((motif) => recipe.motifs.includes(motif));
}

/** True if the recipe changes when `term` and its repetitions are removed from `terms`. */
function isTermRequired(term: Term, terms: readonly Term[], recipe: Recipe): boolean {
  const otherTerms = terms.filter((other) => other.lookupKey !== term.lookupKey || other.isNegated !== term.isNegated);
  return !isDeepStrictEqual(buildRecipe(otherTerms), recipe);
}

/** Returns a non-negative 31-bit integer. */
function hashRecipe(recipe: Recipe): number {
  return createHash('sha256').update(JSON.stringify(recipe)).digest().readUInt32BE() >>> 1;
}

/** Parses `description` deterministically. Returns null if none of its words affects the painting. */
export function readDescription(description: string): ParsedDescription | null {
  const terms = findTerms(description).slice(0, MAX_TERM_COUNT);
  const recipe = buildRecipe(terms);
  const usedTerms = terms.filter((term) => isTermApplied(term, recipe) || isTermRequired(term, terms, recipe));
  if (usedTerms.length === 0) return null;
  return {
    recipe: { ...recipe, seed: hashRecipe(recipe) },
    understoodWords: [...new Set(usedTerms.map(({ startIndex, endIndex }) => description.slice(startIndex, endIndex)))],
    styleName: buildStyleName(recipe),
  };
}
