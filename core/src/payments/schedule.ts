import { addDays, everyWeek, weekdayAfter, weekOf, type Day } from '../calendar/days';
import { isPaused } from '../family/children';
import { childrenOf } from '../family/selectors';
import { LIMITS } from '../model/limits';
import type { Allowance, Child, InterestSetting } from '../model/rows';
import type { FamilyState } from '../model/state';

export interface DueDates {
  /** The latest eight at most, oldest first. */
  paid: Day[];
  skipped: Day[];
}

function catchUp(dates: Day[]): DueDates {
  return { paid: dates.slice(-LIMITS.catchUps), skipped: dates.slice(0, -LIMITS.catchUps) };
}

export function dueAllowance(child: Child, allowance: Allowance | undefined, today: Day): DueDates {
  return catchUp(allowance ? everyWeek(allowance.nextDueOn, today).filter((day) => !isPaused(child, day)) : []);
}

export function nextInterestOn(setting: InterestSetting | undefined, today: Day): Day {
  return addDays(setting?.weeklyRateBp ? setting.lastAppliedOn : today, 7);
}

export function dueInterest(setting: InterestSetting | undefined, today: Day): DueDates {
  return catchUp(everyWeek(nextInterestOn(setting, today), today));
}

/** The first due date if the allowance is set to this weekday today. A week that has paid does not pay again. */
export function firstDueOn(child: Child, allowance: Allowance | undefined, weekday: number, today: Day): Day {
  if (allowance?.weekday === weekday) return allowance.nextDueOn;
  const lastPaidOn = allowance?.lastPaidOn ?? child.lastAllowanceOn;
  const endOfPaidWeek = lastPaidOn ? addDays(weekOf(lastPaidOn), 6) : today;
  return weekdayAfter(endOfPaidWeek > today ? endOfPaidWeek : today, weekday);
}

/** The first date from `dueOn` that a holiday does not cover; null during an open-ended one. */
export function nextPaymentOn(child: Child, dueOn: Day, weekday: number): Day | null {
  if (!isPaused(child, dueOn)) return dueOn;
  return child.pausedUntil ? weekdayAfter(child.pausedUntil, weekday) : null;
}

export function allowanceOf({ allowances }: Pick<FamilyState, 'allowances'>, childId: string): Allowance | undefined {
  return Object.values(allowances).find((allowance) => allowance.childId === childId);
}

export interface DuePayments {
  child: Child;
  allowance: DueDates;
  interest: DueDates;
}

/** The children who have something due; empty when there is nothing to settle. */
export function duePayments(
  state: Pick<FamilyState, 'children' | 'allowances' | 'interestSettings'>,
  today: Day,
  withInterest: boolean,
): DuePayments[] {
  return childrenOf(state)
    .map((child) => ({
      child,
      allowance: dueAllowance(child, allowanceOf(state, child.id), today),
      interest: dueInterest(withInterest ? state.interestSettings[child.id] : undefined, today),
    }))
    .filter(({ allowance, interest }) => allowance.paid.length + interest.paid.length > 0);
}
