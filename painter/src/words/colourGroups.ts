import type { Motif, SceneryPart } from '../recipe';
import type { Term } from './terms';

/** Colours that are listed together. Without a `target` they apply to all the scenery. */
export interface ColourGroup {
  colours: string[];
  target?: Motif | SceneryPart;
}

const LIST_SEPARATOR = /^(,|\/|and|, and|or|n)?$/;
const ADJECTIVE_RUN = /^((big|little|small|tiny|huge|giant|fluffy|friendly|flying|pretty|colou?red) ?)*$/;
const COPULA = /^((that|which|to|should|must) )?(is|are|be)( all)?$/;
const PART_LINK = /^(in|all|to|painted|colou?red)?$/;

/** A rainbow has fixed colours, and the colour of "purple starry night" is not for the stars. */
function getTarget(term: Term | undefined): ColourGroup['target'] {
  if (term?.motif === 'rainbow' || term?.isAdjective) return undefined;
  return term?.motif ?? term?.part;
}

/** Finds the target in "pink sparkly unicorn". `startIndex` is the index of the first term after the colours. */
function findFollowingTarget(terms: readonly Term[], startIndex: number): ColourGroup['target'] {
  for (const term of terms.slice(startIndex)) {
    if (term.colour || !ADJECTIVE_RUN.test(term.prefix)) return undefined;
    const target = getTarget(term);
    if (target) return target;
  }
  return undefined;
}

/** Finds the target in "make the sky pink" and in "a dragon that is red". */
function findPrecedingTarget(noun: Term | undefined, firstColour: Term): ColourGroup['target'] {
  if (!noun) return undefined;
  const link = firstColour.prefix;
  const isLinked = COPULA.test(link) || (noun.part ? PART_LINK.test(link) : link === '' && noun.prefix.endsWith('the'));
  return isLinked ? getTarget(noun) : undefined;
}

export function groupColours(terms: readonly Term[]): ColourGroup[] {
  const groups: ColourGroup[] = [];
  let startIndex = 0;
  while (startIndex < terms.length) {
    let endIndex = startIndex + 1;
    if (terms[startIndex].colour) {
      while (terms[endIndex]?.colour && LIST_SEPARATOR.test(terms[endIndex].prefix)) endIndex++;
      groups.push({
        colours: terms.slice(startIndex, endIndex).flatMap(({ colour }) => colour ?? []),
        target: findFollowingTarget(terms, endIndex) ?? findPrecedingTarget(terms[startIndex - 1], terms[startIndex]),
      });
    }
    startIndex = endIndex;
  }
  return groups;
}
