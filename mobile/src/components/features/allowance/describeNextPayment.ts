import { firstDueOn, nextPaymentOn, type Allowance, type Child, type Day } from '@paintjar/core';
import { i18n } from '../../../i18n';
import { friendlyDay } from '../../../i18n/dates';

/** Describes the next payment to `child` if `allowance` (undefined for a new one) is paid on `weekday`. */
export function describeNextPayment(
  child: Child,
  allowance: Allowance | undefined,
  weekday: number,
  today: Day,
): string {
  const paymentDate = nextPaymentOn(child, firstDueOn(child, allowance, weekday, today), weekday);
  if (paymentDate === null) return i18n.t('chores.allowance.paused');
  const date = friendlyDay(paymentDate, today);
  return i18n.t(allowance?.lastPaidOn ? 'chores.allowance.nextPayment' : 'chores.allowance.firstPayment', { date });
}
