import type { Books } from '../changes/books';
import { childById } from '../family/children';
import type { Child, JarKind } from '../model/rows';
import { shareOf } from '../money/currency';
import { postEntry, type EntryHead } from './entries';

/** Odd minor units stay in Save. */
export function splitAmount(
  amountMinor: number,
  { spendPercent, sharePercent }: Pick<Child, 'spendPercent' | 'sharePercent'>,
): Record<JarKind, number> {
  const spend = shareOf(amountMinor, spendPercent, 100);
  const share = shareOf(amountMinor, sharePercent, 100);
  return { save: amountMinor - spend - share, spend, share };
}

export function payEarnings(books: Books, head: EntryHead, amountMinor: number, kind: 'chore' | 'allowance'): void {
  const shares = splitAmount(amountMinor, childById(books, head.childId));
  postEntry(books, head, (entry) => {
    entry.credit('save', amountMinor, kind, amountMinor);
    for (const jar of ['spend', 'share'] as const)
      if (shares[jar] > 0) entry.move('save', jar, shares[jar], shares[jar]);
  });
}
