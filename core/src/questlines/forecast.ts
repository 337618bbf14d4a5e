import { addDays, daysBetween, type Day, type Instant } from '../calendar/days';
import { dayOf, startOfDay } from '../calendar/zones';
import type { Deposit, Questline } from '../model/rows';
import { sumAmounts } from '../money/currency';
import { childMoneyIn, remainingMinor } from './progress';

export const PACE_WEEKS = 8;
const FURTHEST_FORECAST_DAYS = 20 * 365;

/** What to save each week to meet the target date; null without one, or once it has passed. */
export function weeklyToMeetTarget(questline: Questline, today: Day): number | null {
  if (questline.targetDate === null || questline.targetDate < today) return null;
  const wholeWeeks = Math.max(1, Math.floor(daysBetween(today, questline.targetDate) / 7));
  return Math.ceil(remainingMinor(questline) / wholeWeeks);
}

/** The earliest `createdAt` of a deposit that counts toward `recentPace`. */
export function getPaceWindowStart(today: Day, timeZone: string): Instant {
  return startOfDay(addDays(today, 1 - PACE_WEEKS * 7), timeZone);
}

export interface Pace {
  weeklyMinor: number;
  /** Null where it is more than twenty years away. */
  finishOn: Day | null;
}

/** The pace of the last eight weeks, or of a younger goal's life counted as a week at least; null with no savings then. */
export function recentPace(
  questline: Questline,
  deposits: readonly Deposit[],
  today: Day,
  timeZone: string,
): Pace | null {
  const since = getPaceWindowStart(today, timeZone);
  const savedMinor = sumAmounts(deposits.filter(({ createdAt }) => createdAt >= since));
  if (savedMinor === 0) return null;

  const began = deposits.reduce((first, { createdAt }) => (createdAt < first ? createdAt : first), questline.createdAt);
  const days = Math.min(PACE_WEEKS * 7, Math.max(7, daysBetween(dayOf(began, timeZone), today) + 1));
  const daysLeft = Math.ceil((remainingMinor(questline) * days) / savedMinor);
  return {
    weeklyMinor: Math.round((savedMinor * 7) / days),
    finishOn: daysLeft > FURTHEST_FORECAST_DAYS ? null : addDays(today, daysLeft),
  };
}

export interface Contribution {
  giver: 'child' | 'formerChild' | 'family' | 'match';
  childId: string | null;
  amountMinor: number;
}

/** Who gave what, the largest first. */
export function contributionsTo(deposits: readonly Deposit[]): Contribution[] {
  const others = (giver: Contribution['giver'], gave: (deposit: Deposit) => boolean): Contribution => ({
    giver,
    childId: null,
    amountMinor: sumAmounts(deposits.filter(gave)),
  });
  return [
    ...[...childMoneyIn(deposits)].map(([childId, amountMinor]) => ({ giver: 'child' as const, childId, amountMinor })),
    others('formerChild', ({ source, childId }) => source === 'childSave' && childId === null),
    others('family', ({ source, isMatch }) => source === 'family' && !isMatch),
    others('match', ({ isMatch }) => isMatch),
  ]
    .filter(({ amountMinor }) => amountMinor > 0)
    .sort((a, b) => b.amountMinor - a.amountMinor);
}
