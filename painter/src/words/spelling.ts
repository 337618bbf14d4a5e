import { distance } from 'fastest-levenshtein';
import { plural } from 'pluralize';
import { DICTIONARY } from './english';
import { getStem, type Token } from './tokens';
import { CORRECTION_TARGETS, KNOWN_STEMS } from './vocabulary';

const MIN_CORRECTABLE_LENGTH = 4;
/** Shorter candidates must match phonetically, because one edit changes too much of them. */
const MIN_FUZZY_CANDIDATE_LENGTH = 5;
const NAME_PREFIXES = new Set(['for', 'called', 'named', 'by', 'from', 'son', 'daughter']);
const CANDIDATES = [...new Set(CORRECTION_TARGETS.flatMap((word) => [word, plural(word)]))].map((word) => ({
  word,
  phoneticKey: getPhoneticKey(word),
}));

/** Children spell by sound, so "nite" and "night" get the same key. */
function getPhoneticKey(word: string): string {
  return word
    .replace(/ph/g, 'f')
    .replace(/ight/g, 'ite')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/ck?/g, 'k')
    .replace(/y/g, 'i')
    .replace(/(.)\1+/g, '$1');
}

function isAdjacentTransposition(source: string, target: string): boolean {
  const index = [...source].findIndex((letter, letterIndex) => letter !== target[letterIndex]);
  return target === source.slice(0, index) + source[index + 1] + source[index] + source.slice(index + 2);
}

/** Levenshtein distance, except that swapping two adjacent letters counts as one edit. */
function countEdits(source: string, target: string): number {
  const editCount = distance(source, target);
  return editCount === 2 && isAdjacentTransposition(source, target) ? 1 : editCount;
}

function getMaxEditCount(word: string): number {
  if (word.length >= 7) return 2;
  return word.length >= 5 ? 1 : 0;
}

function correctWord(word: string): string {
  if (word.length < MIN_CORRECTABLE_LENGTH || DICTIONARY.has(word) || KNOWN_STEMS.has(getStem(word))) return word;
  const phoneticKey = getPhoneticKey(word);
  const matches = CANDIDATES.filter((candidate) => candidate.phoneticKey[0] === phoneticKey[0])
    .filter((candidate) => candidate.word.length >= MIN_FUZZY_CANDIDATE_LENGTH || candidate.phoneticKey === phoneticKey)
    .map((candidate) => {
      const literalEditCount = countEdits(word, candidate.word);
      const editCount = Math.min(literalEditCount, countEdits(phoneticKey, candidate.phoneticKey));
      return { word: candidate.word, editCount, literalEditCount };
    })
    .filter(({ editCount }) => editCount <= getMaxEditCount(word))
    .sort((a, b) => a.editCount - b.editCount || a.literalEditCount - b.literalEditCount);
  return matches.at(0)?.word ?? word;
}

/** Corrects small typos. Dictionary words, and words that follow one of NAME_PREFIXES, are never changed. */
export function correctSpelling(tokens: readonly Token[]): Token[] {
  return tokens.map((token, index) =>
    NAME_PREFIXES.has(tokens[index - 1]?.word) ? token : { ...token, word: correctWord(token.word) },
  );
}
