import { singular } from 'pluralize';
import { getEmojiName, normaliseText } from './english';

/** A normalised word or punctuation mark. */
export interface Token {
  word: string;
  /** Range in the description. All words of an emoji's name share the emoji's range. */
  startIndex: number;
  endIndex: number;
}

const WORD_SEGMENTER = new Intl.Segmenter('en', { granularity: 'word' });
/** Plurals whose singular has a different meaning, as in "a sweet bunny". */
const UNSTEMMED_WORDS = new Set(['sweets', 'spots', 'notes', 'woods', 'glasses']);

/** Returns the vocabulary lookup form of `word`: singular, with British spelling. */
export function getStem(word: string): string {
  if (UNSTEMMED_WORDS.has(word)) return word;
  return singular(word.replace('color', 'colour').replace('gray', 'grey'));
}

function extractWords(segment: string): string[] {
  const emojiName = getEmojiName(segment);
  if (emojiName) return normaliseText(emojiName).match(/[a-z]+/g) ?? [];
  const word = normaliseText(segment).replace(/['’"“”-]|[^\S\n]/g, '');
  if (word === '&' || word === '+') return ['and'];
  return word ? [word] : [];
}

export function tokeniseDescription(description: string): Token[] {
  // The segmenter does not split "stars.moon" or "pink_sky". These replacements preserve indexes.
  const separatedText = description.replace(/[.:]/g, ';').replace(/_/g, ' ');
  return [...WORD_SEGMENTER.segment(separatedText)].flatMap(({ segment, index }) =>
    extractWords(segment).map((word) => ({ word, startIndex: index, endIndex: index + segment.length })),
  );
}
