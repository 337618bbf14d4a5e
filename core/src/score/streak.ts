import { daysBetween, weekOf, type Day } from '../calendar/days';
import type { Books } from '../changes/books';
import type { Score } from '../model/rows';
import { runningScore } from './points';

export const STREAK_WEEKS = 4;

function runFrom(counts: readonly number[], start: number, direction: 1 | -1): number {
  let length = 0;
  while (counts[start + length * direction] > 0) length += 1;
  return length;
}

function indexOf({ firstWeek }: Score, week: Day): number {
  return daysBetween(firstWeek ?? week, week) / 7;
}

function zeros(length: number): number[] {
  return Array<number>(Math.max(0, length)).fill(0);
}

/**
 * Counts a deposit toward its week, and says whether it earns the streak award. One that arrives late and joins two
 * runs earns what the joined run is due, so the order in which phones sync costs no points.
 */
export function countDeposit(books: Books, week: Day): boolean {
  const score = runningScore(books);
  const offset = indexOf(score, week);
  const counts = [...zeros(-offset), ...score.weeklyDeposits, ...zeros(offset + 1 - score.weeklyDeposits.length)];
  const index = Math.max(0, offset);
  counts[index] += 1;
  books.put('scores', { ...score, firstWeek: index === 0 ? week : score.firstWeek, weeklyDeposits: counts });
  if (counts[index] > 1) return false;

  const unrewarded = (runFrom(counts, index - 1, -1) % STREAK_WEEKS) + (runFrom(counts, index + 1, 1) % STREAK_WEEKS);
  return unrewarded + 1 >= STREAK_WEEKS;
}

export function uncountDeposit(books: Books, week: Day): void {
  const score = runningScore(books);
  const counted = indexOf(score, week);
  const weeklyDeposits = score.weeklyDeposits.map((count, index) => (index === counted ? count - 1 : count));
  books.put('scores', { ...score, weeklyDeposits });
}

export interface Streak {
  /** Weeks in a row with a deposit. This week breaks the run only once it is over. */
  weeks: number;
  savedThisWeek: boolean;
  weeksToAward: number;
}

export function streakOf(score: Score, today: Day): Streak {
  const index = indexOf(score, weekOf(today));
  const savedThisWeek = score.weeklyDeposits[index] > 0;
  const weeks = runFrom(score.weeklyDeposits, savedThisWeek ? index : index - 1, -1);
  return { weeks, savedThisWeek, weeksToAward: STREAK_WEEKS - (weeks % STREAK_WEEKS) };
}
