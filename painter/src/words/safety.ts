import {
  RegExpMatcher,
  englishDataset,
  englishRecommendedTransformers,
  resolveConfusablesTransformer,
} from 'obscenity';
import { DICTIONARY, FREQUENT_WORDS, getEmojiName, normaliseText } from './english';
import { ALLOWED_PHRASES, BLOCKED_PHRASES, BLOCKED_SINGULARS } from './safetyWords';

const LEET_SUBSTITUTES: Partial<Record<string, string>> = {
  a: '4@',
  b: '8',
  c: '(',
  e: '3',
  g: '69',
  i: '1!|',
  l: '1!|',
  o: '0',
  s: '5$z',
  t: '7+',
  u: 'v',
  z: '2',
};
const MASK_CHARACTERS = '*#';
const HATE_SYMBOLS = /[卐卍]/u;
const PLURAL_SUFFIX = '(?:(?:(?<=[hsx])e)?[sz5$]+)?';
const SPACED_LETTERS = /(?<![a-z0-9'])(?:[a-z0-9@$][^a-z0-9@$]+){2,}[a-z0-9@$](?![a-z0-9])/g;

/**
 * Returns a regular expression source that matches `phrase` with repeated letters, leet substitutes, and any letter
 * but the first masked. All quantifiers are bounded, which prevents catastrophic backtracking.
 */
function buildObfuscationPattern(phrase: string): string {
  return phrase.replace(/(.)\1*/g, (run: string, letter: string, index: number) => {
    if (letter === ' ') return '[^a-z]{0,4}';
    const characters = letter + (LEET_SUBSTITUTES[letter] ?? '');
    return `[${characters}${index > 0 ? MASK_CHARACTERS : ''}]{${run.length}}[${characters}]{0,3}`;
  });
}

function buildAlternation(phrases: readonly string[]): string {
  return `(?:${phrases.map(buildObfuscationPattern).join('|')})`;
}

const BLOCKED_PATTERN = new RegExp(
  `(?<![a-z])(?:${buildAlternation(BLOCKED_PHRASES)}${PLURAL_SUFFIX}|${buildAlternation(BLOCKED_SINGULARS)})(?![a-z])`,
  'g',
);
const ALLOWED_PATTERN = new RegExp(`\\b(?:${ALLOWED_PHRASES.join('|').replaceAll(' ', '[ -]*')})s?\\b`, 'g');
const PROFANITY_MATCHER = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });
const CONFUSABLES_TRANSFORMER = resolveConfusablesTransformer();
const GRAPHEME_SEGMENTER = new Intl.Segmenter('en');

function replaceEmojiWithNames(text: string): string {
  const graphemes = [...GRAPHEME_SEGMENTER.segment(text)].map(({ segment }) => {
    const emojiName = getEmojiName(segment);
    return emojiName ? ` ${emojiName} ` : segment;
  });
  return graphemes.join('');
}

function replaceHomoglyph(character: string): string {
  const codePoint = CONFUSABLES_TRANSFORMER.transform(character.codePointAt(0) ?? 0);
  return codePoint ? String.fromCodePoint(codePoint).toLowerCase() : character;
}

function normaliseDescription(description: string): string {
  return normaliseText(replaceEmojiWithNames(description))
    .replace(/’/g, "'")
    .replace(/\P{ASCII}/gu, replaceHomoglyph)
    .replace(/(.)\1{3,}/gs, '$1$1$1')
    .replace(/\b(i|you|he|she|it|we|they)'ll\b/g, '$1 will')
    .replace(/n't\b/g, 'nt');
}

function removeAllowedPhrases(text: string): string {
  return text.replace(ALLOWED_PATTERN, ';');
}

/** `obscenity` parses a standalone number such as 455 as leet. */
function removeNumbers(text: string): string {
  return text.replace(/(?<!\S)\p{Sc}?\d[\d.,]*(?!\S)/gu, ';');
}

/** "k.i.l.l" becomes "kill". */
function removeInnerPunctuation(text: string): string {
  return text.replace(/(?<=[a-z])[^a-z\s]+(?=[a-z])/g, '');
}

/** "a g u n" yields "agun" and "gun", because a one-letter word may be adjacent to the spaced letters. */
function joinSpacedLetters(text: string): string[] {
  return (text.match(SPACED_LETTERS) ?? []).flatMap((match) => {
    const word = match.replace(/[^a-z0-9@$]/g, '');
    return [word, word.replace(/^[ai]/, ''), word.replace(/[aiu]$/, '')];
  });
}

function isDictionaryWord(word: string): boolean {
  return word.length > 1 && DICTIONARY.has(word);
}

/** "mur der" yields "murder". Two adjacent dictionary words are not joined. */
function joinWordFragments(text: string): string[] {
  const words = text.split(/\s+/);
  return words.slice(1).flatMap((word, index) => {
    const pair = [words[index], word];
    return pair.every(isDictionaryWord) ? [] : pair.join('');
  });
}

/** "killeveryone" yields "kill everyone". */
function splitConcatenatedWords(text: string): string[] {
  const unknownWords = (text.match(/[a-z]{6,30}/g) ?? []).filter((word) => !DICTIONARY.has(word));
  return unknownWords.flatMap((word) =>
    [...word]
      .map((_, index) => [word.slice(0, index), word.slice(index)])
      .filter((pair) => pair.every(isDictionaryWord))
      .filter((pair) => pair.some((part) => FREQUENT_WORDS.has(part) && !containsBlockedPhrase(part)))
      .map((pair) => pair.join(' ')),
  );
}

function containsBlockedPhrase(text: string): boolean {
  // A match without a letter, such as the number 455, is not leet.
  return (text.match(BLOCKED_PATTERN) ?? []).some((match) => /[a-z]/.test(match));
}

/** Returns false for profanity, sexual content, violence, weapons, drugs, hate and self-harm, in English only. */
export function isChildSafe(description: string): boolean {
  if (HATE_SYMBOLS.test(description)) return false;
  const text = removeAllowedPhrases(normaliseDescription(description));
  const spellings = [text, removeInnerPunctuation(text), ...joinSpacedLetters(text)].map(removeAllowedPhrases);
  if (spellings.some((spelling) => PROFANITY_MATCHER.hasMatch(removeNumbers(spelling)))) return false;
  const variants = [...spellings, ...spellings.flatMap(splitConcatenatedWords), ...joinWordFragments(text)];
  return !variants.some(containsBlockedPhrase);
}
