import { correctSpelling } from './spelling';
import { getStem, tokeniseDescription, type Token } from './tokens';
import { MAX_PHRASE_WORD_COUNT, findEntry, getLookupKey, type VocabularyEntry } from './vocabulary';

/** A range of the description that matches a vocabulary entry. */
export interface Term extends VocabularyEntry {
  lookupKey: string;
  startIndex: number;
  endIndex: number;
  isPlural: boolean;
  isNegated: boolean;
  /** The unmatched words between the previous term and this one, joined by spaces. */
  prefix: string;
}

const NEGATION_WORD = /^(no|not|without|never|dont|doesnt|nothing|except|minus|remove|hate|hates)$/;
/** Words that may separate a negation from its term, as in "don't want any stars". */
const FILLER_WORD =
  /^(a|an|the|any|more|too|so|very|much|many|of|it|to|be|want|like|need|put|add|make|use|draw|paint|big|little)$/;
const DISJUNCTION = /^n?or( an?| any| the)?$/;

function findLongestMatch(tokens: readonly Token[]): { tokenCount: number; entry: VocabularyEntry } | undefined {
  for (let tokenCount = tokens.length; tokenCount > 0; tokenCount--) {
    const entry = findEntry(tokens.slice(0, tokenCount).map(({ word }) => word));
    if (entry) return { tokenCount, entry };
  }
  return undefined;
}

function findNegation(prefixTokens: readonly Token[]): Token | undefined {
  const candidate = prefixTokens.filter(({ word }) => !FILLER_WORD.test(word)).at(-1);
  if (!candidate) return undefined;
  const isInsteadOf = candidate.word === 'instead' && prefixTokens.some(({ word }) => word === 'of');
  return NEGATION_WORD.test(candidate.word) || isInsteadOf ? candidate : undefined;
}

/** A negation extends from an adjective to its noun ("no scary monsters") and across "or" ("no stars or moon"). */
function inheritsNegation(previous: Term | undefined, entry: VocabularyEntry, prefix: string): boolean {
  if (!previous?.isNegated) return false;
  const isAdjectiveAndNoun = !previous.motif && !previous.part && Boolean(entry.motif ?? entry.part);
  return prefix === '' ? isAdjectiveAndNoun : DISJUNCTION.test(prefix);
}

function createTerm(
  entry: VocabularyEntry,
  tokens: readonly Token[],
  prefixTokens: readonly Token[],
  previous?: Term,
): Term {
  const prefix = prefixTokens.map(({ word }) => word).join(' ');
  const negation = findNegation(prefixTokens);
  const lastToken = tokens[tokens.length - 1];
  return {
    ...entry,
    lookupKey: getLookupKey(tokens.map(({ word }) => word)),
    startIndex: (negation ?? tokens[0]).startIndex,
    endIndex: lastToken.endIndex,
    isPlural: getStem(lastToken.word) !== lastToken.word,
    isNegated: Boolean(negation) || inheritsNegation(previous, entry, prefix),
    prefix,
  };
}

/** Merges a modifier and the colour directly after it, such as "soft" and "coral", into one term. */
function mergeColourModifiers(terms: readonly Term[]): Term[] {
  const mergedTerms: Term[] = [];
  for (const term of terms) {
    const previous = mergedTerms.at(-1);
    if (term.colour && term.prefix === '' && previous?.colourModifier) {
      const { startIndex, isNegated, prefix, colourModifier } = previous;
      mergedTerms[mergedTerms.length - 1] = {
        ...term,
        startIndex,
        isNegated,
        prefix,
        colour: `${colourModifier} ${term.colour}`,
      };
    } else {
      mergedTerms.push(term);
    }
  }
  return mergedTerms;
}

export function findTerms(description: string): Term[] {
  const tokens = correctSpelling(tokeniseDescription(description));
  const terms: Term[] = [];
  let prefixStartIndex = 0;
  let index = 0;
  while (index < tokens.length) {
    const match = findLongestMatch(tokens.slice(index, index + MAX_PHRASE_WORD_COUNT));
    if (!match) {
      index++;
      continue;
    }
    const endIndex = index + match.tokenCount;
    terms.push(
      createTerm(match.entry, tokens.slice(index, endIndex), tokens.slice(prefixStartIndex, index), terms.at(-1)),
    );
    index = endIndex;
    prefixStartIndex = endIndex;
  }
  return mergeColourModifiers(terms);
}
