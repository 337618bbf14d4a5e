import { plural } from 'pluralize';
import type { Light, Recipe, SceneryPart } from '../recipe';
import { MOTIF_WORDS } from './motifWords';
import { MEDIUM_WORDS, MOOD_WORDS, PART_WORDS, WEATHER_WORDS } from './styleWords';

const MAX_NAME_LENGTH = 40;
const LIGHT_LABELS: Record<Light, string> = {
  day: '',
  sunny: 'on a bright day',
  sunrise: 'at sunrise',
  sunset: 'at sunset',
  night: 'at night',
  space: 'in space',
  underwater: 'under the sea',
};

function getFirstPhrase(phrases: string): string {
  return phrases.split(', ')[0];
}

function getSubjectLabels({ motifs, motifCounts, tints }: Recipe): string[] {
  const motifLabels = motifs.map((motif) => {
    const noun = getFirstPhrase(MOTIF_WORDS[motif]);
    const colour = tints[motif]?.length === 1 ? tints[motif][0] : '';
    return `${colour} ${(motifCounts[motif] ?? 1) === 1 ? noun : plural(noun)}`;
  });
  const partLabels = (Object.keys(PART_WORDS) as SceneryPart[]).flatMap((part) =>
    tints[part]
      ? `${tints[part].length > 2 ? 'colourful' : tints[part].join(' and ')} ${getFirstPhrase(PART_WORDS[part])}`
      : [],
  );
  return [...motifLabels, ...partLabels];
}

function getAdjective({ colours, weather, season, mood }: Recipe): string {
  if (weather !== 'fair') return getFirstPhrase(WEATHER_WORDS[weather]);
  if (season !== 'summer') return season;
  if (colours.length > 0) return colours.slice(0, 2).join(' and ');
  return mood === 'natural' ? '' : getFirstPhrase(MOOD_WORDS[mood]);
}

/** Builds a title such as "Pink unicorn and stars at night" from vocabulary words only, never from typed text. */
export function buildStyleName(recipe: Recipe): string {
  const medium = recipe.medium === 'pencil' ? 'pencil' : getFirstPhrase(MEDIUM_WORDS[recipe.medium]);
  const light = LIGHT_LABELS[recipe.light];
  const adjective = getAdjective(recipe);
  const subjects = getSubjectLabels(recipe);
  const subjectPair = subjects.slice(0, 2).join(' and ');
  const candidates =
    subjects.length > 0
      ? [`${subjectPair} ${light || `in ${medium}`}`, subjectPair, `${subjects[0]} ${light}`, subjects[0]]
      : [`${adjective} ${medium} ${light}`, `${adjective} ${medium}`, `${medium} ${light}`];
  const name =
    candidates
      .map((candidate) => candidate.replace(/ +/g, ' ').trim())
      .find(({ length }) => length <= MAX_NAME_LENGTH) ?? medium;
  return name[0].toUpperCase() + name.slice(1);
}
