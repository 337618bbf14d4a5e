import type { Books } from '../changes/books';
import { refuse } from '../changes/refusal';
import { deriveId } from '../model/ids';
import type { Chore, ChoreCompletion } from '../model/rows';
import { isLaterPeriod, ONCE } from './periods';

export function choreById(books: Books, choreId: string): Chore {
  return books.find('chores', choreId, [choreId]) ?? refuse('choreNotFound');
}

export function markId(choreId: string, period: string): string {
  return deriveId(choreId, `mark/${period}`);
}

export function findMark(books: Books, chore: Chore, period: string): ChoreCompletion | undefined {
  if (isLaterPeriod(period, chore.latestPeriod)) return undefined;
  return books.find('choreCompletions', markId(chore.id, period), [chore.id, period]);
}

export function pendingMarksOf(books: Books, choreId: string): ChoreCompletion[] {
  return books.working('choreCompletions').filter((mark) => mark.choreId === choreId);
}

/** A one-off chore closes once it is approved and nothing of it waits. */
export function openOrClose(books: Books, chore: Chore): void {
  const isFinished =
    chore.repeat === 'none' &&
    findMark(books, chore, ONCE)?.state === 'approved' &&
    pendingMarksOf(books, chore.id).length === 0;
  books.update('chores', chore, { active: !chore.isRemoved && !isFinished });
}

export function putMark(books: Books, chore: Chore, mark: ChoreCompletion): void {
  books.put('choreCompletions', mark);
  const isLatest = mark.period === chore.latestPeriod || isLaterPeriod(mark.period, chore.latestPeriod);
  const latest = isLatest ? { latestPeriod: mark.period, latestState: mark.state } : {};
  openOrClose(books, books.update('chores', chore, latest));
}
