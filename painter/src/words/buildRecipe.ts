import { isDarkLight } from '../colour/palettes';
import { presetRecipe, type Light, type MediumId, type Motif, type Recipe, type SkyElement } from '../recipe';
import { groupColours } from './colourGroups';
import { MOTIF_WORDS } from './motifWords';
import type { Term } from './terms';
import type { Settings } from './themes';

type ColourFields = Pick<Recipe, 'colours' | 'tints'>;

export const SETTING_KEYS = ['medium', 'mood', 'light', 'season', 'weather'] as const;

const MAX_MOTIF_COUNT = 8;
const MAX_COLOUR_COUNT = 4;
const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five', 'six'];
const MOTIFS_BY_LIGHT: Partial<Record<Light, Motif[]>> = {
  space: ['planets', 'stars'],
  underwater: ['fish', 'bubbles', 'seaweed'],
};

function removeDuplicates<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

/** Precedence: explicit settings, then themes, then the themes implied by a motif or part. The first mention wins. */
function selectSettings(requested: readonly Term[], negated: readonly Term[]): Settings {
  const isNoun = (term: Term): boolean => Boolean(term.motif ?? term.part);
  const candidates = [
    ...requested.map(({ settings }) => settings),
    ...requested.filter((term) => !isNoun(term)).map(({ theme }) => theme),
    ...requested.filter(isNoun).map(({ theme }) => theme),
  ];
  const entries = SETTING_KEYS.flatMap((key) => {
    const negatedValues = negated.map(({ settings }) => settings?.[key]);
    const value = candidates
      .map((candidate) => candidate?.[key])
      .find((option) => option && !negatedValues.includes(option));
    return value ? [[key, value] as const] : [];
  });
  return Object.fromEntries(entries);
}

/** Returns the medium that shows `settings` best and is not negated. */
function selectDefaultMedium({ light = 'day', mood, season, weather }: Settings, negated: readonly Term[]): MediumId {
  const candidates: MediumId[] = ['watercolour', 'crayon'];
  if (mood === 'bright' || season === 'winter') candidates.unshift('papercut');
  if (isDarkLight(light) || light === 'sunset' || weather === 'storm') candidates.unshift('oil');
  return candidates.find((medium) => !negated.some(({ settings }) => settings?.medium === medium)) ?? 'glass';
}

function selectMotifs(requested: readonly Term[], negated: readonly Term[], light: Light): Motif[] {
  const explicitMotifs = requested.flatMap(({ motif }) => motif ?? []);
  const impliedMotifs = [
    ...(MOTIFS_BY_LIGHT[light] ?? []),
    ...requested.flatMap(({ theme }) => theme?.motifs ?? []),
  ].filter((motif) => !negated.some((term) => term.motif === motif));
  return removeDuplicates([...explicitMotifs, ...impliedMotifs]).slice(0, MAX_MOTIF_COUNT);
}

/** Parses the number in "three big red dragons", where `nounIndex` is the index of "dragons" in `terms`. */
function parseCount(terms: readonly Term[], nounIndex: number): number | undefined {
  let firstIndex = nounIndex;
  while (firstIndex > 0 && terms[firstIndex].prefix === '' && !terms[firstIndex - 1].motif) firstIndex--;
  const lastWords = terms[firstIndex].prefix.split(' ').slice(-2);
  const numberIndex = NUMBER_WORDS.findIndex(
    (word, index) => lastWords.includes(word) || lastWords.includes(String(index + 1)),
  );
  return numberIndex < 0 ? undefined : numberIndex + 1;
}

function selectMotifCounts(requested: readonly Term[], motifs: readonly Motif[]): Recipe['motifCounts'] {
  const motifCounts: Recipe['motifCounts'] = {};
  requested.forEach(({ motif, isPlural }, index) => {
    if (!motif || !motifs.includes(motif)) return;
    const count = parseCount(requested, index) ?? (isPlural ? 'many' : undefined);
    if (count) motifCounts[motif] ??= count;
  });
  return motifCounts;
}

function selectThemeColours(requested: readonly Term[], negated: readonly Term[]): ColourFields {
  const isAllowed = (name: string): boolean => !negated.some(({ colour }) => colour && name.includes(colour));
  const themes = requested.flatMap(({ theme }) => theme ?? []);
  const colours = themes.find((theme) => theme.colours)?.colours ?? [];
  const tintEntries = themes
    .flatMap(({ tints = {} }) => Object.entries(tints))
    .map(([target, names]) => [target, names.filter(isAllowed)] as const);
  return {
    colours: colours.filter(isAllowed),
    tints: Object.fromEntries(tintEntries.filter(([, names]) => names.length > 0)),
  };
}

function selectExplicitColours(requested: readonly Term[], motifs: readonly Motif[]): ColourFields {
  const colours: string[] = [];
  const tints: Recipe['tints'] = {};
  for (const { colours: groupColourNames, target } of groupColours(requested)) {
    const isMotifTarget = target !== undefined && target in MOTIF_WORDS;
    if (isMotifTarget && !motifs.some((motif) => motif === target)) continue;
    if (target)
      tints[target] = removeDuplicates([...(tints[target] ?? []), ...groupColourNames]).slice(0, MAX_COLOUR_COUNT);
    // An instance of a motif has one main colour, so the scenery also shows a list of several.
    if (!target || (isMotifTarget && groupColourNames.length > 1)) colours.push(...groupColourNames);
  }
  return { colours: removeDuplicates(colours).slice(0, MAX_COLOUR_COUNT), tints };
}

/** Returns the negated sky elements that `light` would otherwise show. */
function selectHiddenSkyElements(negated: readonly Term[], light: Light): SkyElement[] {
  if (light === 'underwater') return [];
  const visibleElements: SkyElement[] = isDarkLight(light) ? ['moon', 'stars'] : ['sun'];
  if (light !== 'space') visibleElements.push('clouds');
  return visibleElements.filter((element) => negated.some(({ motif, part }) => (motif ?? part) === element));
}

function applyColours(recipe: Recipe, explicit: ColourFields, themed: ColourFields): Recipe {
  if (recipe.mood !== 'monochrome') {
    if (explicit.colours.length > 0) return { ...recipe, ...explicit };
    return { ...recipe, colours: themed.colours, tints: { ...themed.tints, ...explicit.tints } };
  }
  const hasSceneryColour =
    explicit.colours.length > 0 || Object.keys(explicit.tints).some((target) => !(target in MOTIF_WORDS));
  if (!hasSceneryColour) return { ...recipe, ...explicit };
  // In "red, black and white", the last two are colours: the monochrome mood would remove the red.
  const colours = [...explicit.colours, 'black', 'white'].slice(0, MAX_COLOUR_COUNT);
  return { ...recipe, mood: 'natural', colours, tints: explicit.tints };
}

export function buildRecipe(terms: readonly Term[]): Recipe {
  const requested = terms.filter(({ isNegated }) => !isNegated);
  const negated = terms.filter(({ isNegated }) => isNegated);
  const settings = selectSettings(requested, negated);
  const { light = 'day' } = settings;
  const motifs = selectMotifs(requested, negated, light);
  const recipe = {
    ...presetRecipe(selectDefaultMedium(settings, negated)),
    ...settings,
    motifs,
    motifCounts: selectMotifCounts(requested, motifs),
    hiddenSkyElements: selectHiddenSkyElements(negated, light),
  };
  return applyColours(recipe, selectExplicitColours(requested, motifs), selectThemeColours(requested, negated));
}
