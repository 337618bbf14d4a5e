import { COLOUR_NAMES, type ColourModifier } from '../colour/names';
import type { Motif, SceneryPart } from '../recipe';
import { MOTIF_ADJECTIVES, MOTIF_WORDS } from './motifWords';
import {
  BASIC_COLOURS,
  LIGHT_WORDS,
  MEDIUM_WORDS,
  MODIFIER_WORDS,
  MOOD_WORDS,
  PART_WORDS,
  SEASON_WORDS,
  WEATHER_WORDS,
} from './styleWords';
import { THEMES, type Settings, type Theme } from './themes';
import { getStem } from './tokens';

/** All meanings of one word or phrase. */
export interface VocabularyEntry {
  /** Values that the phrase names explicitly. */
  settings?: Settings;
  /** Values that the phrase implies, which explicit ones override. */
  theme?: Theme;
  motif?: Motif;
  /** True if the phrase names `motif` as an adjective, such as "starry". */
  isAdjective?: boolean;
  part?: SceneryPart;
  colour?: string;
  colourModifier?: ColourModifier;
}

const entryByKey = new Map<string, VocabularyEntry>();
const registeredWords = new Set<string>();

export function getLookupKey(words: readonly string[]): string {
  return words.map(getStem).join(' ');
}

/** `phrases` is a comma-separated list. `entry` is merged into any existing entry of each phrase. */
function registerPhrases(phrases: string, entry: VocabularyEntry): void {
  for (const phrase of phrases.toLowerCase().split(', ')) {
    const words = phrase.split(/[ -]/);
    const key = getLookupKey(words);
    words.forEach((word) => registeredWords.add(word));
    entryByKey.set(key, { ...entryByKey.get(key), ...entry });
  }
}

function registerTable<Key extends string>(
  table: Record<Key, string>,
  createEntry: (key: Key) => VocabularyEntry,
): void {
  for (const key of Object.keys(table) as Key[]) registerPhrases(table[key], createEntry(key));
}

/** Skips a name that has another meaning ("ocean") or reads as a list of colours ("pink purple"). */
function registerLibraryColour(colour: string): void {
  const words = colour.split(' ');
  const key = getLookupKey(words);
  const isColourList = words.filter((word) => BASIC_COLOURS.includes(word)).length > 1;
  if (!entryByKey.has(key) && !isColourList) entryByKey.set(key, { colour });
}

for (const colour of BASIC_COLOURS) registerPhrases(colour, { colour });
registerTable(MOTIF_WORDS, (motif) => ({ motif }));
registerTable(MOTIF_ADJECTIVES, (motif) => ({ motif, isAdjective: true }));
registerTable(MEDIUM_WORDS, (medium) => ({ settings: { medium } }));
registerTable(MOOD_WORDS, (mood) => ({ settings: { mood } }));
registerTable(LIGHT_WORDS, (light) => ({ settings: { light } }));
registerTable(SEASON_WORDS, (season) => ({ settings: { season } }));
registerTable(WEATHER_WORDS, (weather) => ({ settings: { weather } }));
registerTable(PART_WORDS, (part) => ({ part }));
registerTable(MODIFIER_WORDS, (colourModifier) => ({ colourModifier }));
for (const [phrases, theme] of Object.entries(THEMES)) registerPhrases(phrases, { theme });
COLOUR_NAMES.forEach(registerLibraryColour);

const stemLists = [...entryByKey.keys()].map((key) => key.split(' '));

export const MAX_PHRASE_WORD_COUNT = Math.max(...stemLists.map((stems) => stems.length));
export const KNOWN_STEMS: ReadonlySet<string> = new Set(stemLists.flat());
/** The words that a typo may be corrected to. Library colour names are excluded. */
export const CORRECTION_TARGETS: readonly string[] = [...registeredWords];

export function findEntry(words: readonly string[]): VocabularyEntry | undefined {
  return entryByKey.get(getLookupKey(words));
}
