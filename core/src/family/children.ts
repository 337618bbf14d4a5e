import type { Day } from '../calendar/days';
import type { Books } from '../changes/books';
import { refuse } from '../changes/refusal';
import type { Child } from '../model/rows';

export function childById(books: Books, childId: string): Child {
  return books.working('children').find(({ id }) => id === childId) ?? refuse('childNotFound');
}

export function isPaused({ pausedFrom, pausedUntil }: Child, day: Day): boolean {
  return pausedFrom !== null && day >= pausedFrom && (pausedUntil === null || day <= pausedUntil);
}

/** The age that the child reaches this year. */
export function ageOf({ birthYear }: Pick<Child, 'birthYear'>, today: Day): number | null {
  return birthYear === null ? null : Number(today.slice(0, 4)) - birthYear;
}
