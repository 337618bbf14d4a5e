import { LIMITS } from '../model/limits';
import { majorToMinor, shareOf } from '../money/currency';

export function weeklyInterest(balanceMinor: number, weeklyRateBp: number, currency: string): number {
  if (balanceMinor >= majorToMinor(LIMITS.interestBalanceMajor, currency)) return 0;
  return shareOf(balanceMinor, weeklyRateBp, 10_000);
}

/** The balance now and after each coming week, if nothing else goes in or out. */
export function interestProjection(
  balanceMinor: number,
  weeklyRateBp: number,
  currency: string,
  weeks: number,
): number[] {
  const balances = [balanceMinor];
  for (let week = 0; week < weeks; week++) {
    balances.push(balances[week] + weeklyInterest(balances[week], weeklyRateBp, currency));
  }
  return balances;
}
