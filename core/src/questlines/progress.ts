import type { Deposit, Questline } from '../model/rows';
import { shareOf } from '../money/currency';

export const MILESTONES = [25, 50, 75, 100] as const;

type Totals = Pick<Questline, 'savedMinor' | 'targetMinor'>;

/** Rounds down, so that 100 is shown only when the target is met. */
export function percentSaved({ savedMinor, targetMinor }: Totals): number {
  return Math.min(100, shareOf(savedMinor, 100, targetMinor));
}

export function remainingMinor({ savedMinor, targetMinor }: Totals): number {
  return Math.max(0, targetMinor - savedMinor);
}

export function isReached(totals: Totals): boolean {
  return remainingMinor(totals) === 0;
}

/** Rounds half up. */
export function matchMinor(amountMinor: number, matchPercent: number): number {
  return Math.floor((amountMinor * matchPercent + 50) / 100);
}

/** The smallest deposit that reaches the target when a match of `matchPercent` is added to it. */
export function getCompletingDepositMinor(totals: Totals, matchPercent: number): number {
  // The inverse of `matchMinor`, whose half-up rounding is the 50.
  return Math.max(0, Math.ceil((remainingMinor(totals) * 100 - 50) / (100 + matchPercent)));
}

/** The amount still to save before `percentSaved` reaches `percent`. */
export function getMinorToPercent({ savedMinor, targetMinor }: Totals, percent: number): number {
  return Math.max(0, Math.ceil((targetMinor * percent) / 100) - savedMinor);
}

/** Whether taking this much out of a completed goal would put it below its target. */
export function wouldReopen(questline: Totals, removedMinor: number): boolean {
  return isReached(questline) && !isReached({ ...questline, savedMinor: questline.savedMinor - removedMinor });
}

/** What each child who is still in the family has put in, by child id. */
export function childMoneyIn(deposits: readonly Deposit[]): Map<string, number> {
  const totals = new Map<string, number>();
  for (const { childId, amountMinor } of deposits) {
    if (childId) totals.set(childId, (totals.get(childId) ?? 0) + amountMinor);
  }
  return totals;
}
