import type { Books } from '../changes/books';
import type { RuleContext } from '../changes/rule';
import type { Score, ScoreReason } from '../model/rows';

export const POINTS: Record<ScoreReason, number> = { deposit: 2, chore: 3, lesson: 5, goal: 20, streak: 10 };

export function runningScore(books: Books): Score {
  return books.working('scores')[0];
}

function addPoints(books: Books, points: number): void {
  const score = runningScore(books);
  books.put('scores', { ...score, points: score.points + points });
}

export function award({ books, family, at }: RuleContext, id: string, reason: ScoreReason): void {
  books.put('scoreEvents', { id, familyId: family.id, points: POINTS[reason], reason, createdAt: at });
  addPoints(books, POINTS[reason]);
}

export function revoke(books: Books, id: string, reason: ScoreReason): void {
  books.remove('scoreEvents', id);
  addPoints(books, -POINTS[reason]);
}
