import { dayOf, duePayments, familyOf, PLAN_ALLOWS, type Patch } from '@paintjar/core';
import { Mutex } from 'async-mutex';
import { checkEntitlement, useEntitlementStore } from '../../../stores/entitlementStore';
import { now, useFamilyStore } from '../../../stores/familyStore';
import { submitOrWarn } from '../../../stores/submitOrWarn';
import { syncNow } from '../../../stores/syncStore';
import { addPaymentSummaries, type PaymentSummary } from './paymentNoticeStore';

const PAYMENT_KINDS = ['allowance', 'interest'] as const;
const REFRESH_TIMEOUT_MS = 3000;

const settlementMutex = new Mutex();

/** The `withInterest` value for every change that settles payments. */
export function canPayInterest(): boolean {
  return PLAN_ALLOWS[useEntitlementStore.getState().tier].interest;
}

/** Stale rows would report dates that another device has paid, and a stale tier would pay interest out of order. */
function refreshFamilyAndTier(): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, REFRESH_TIMEOUT_MS);
    void Promise.all([syncNow(), checkEntitlement()]).finally(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

function sumPayments(patch: Patch, childId: string, kind: PaymentSummary['kind']): number {
  return (patch.rows.jarTransactions ?? [])
    .filter((transaction) => transaction.childId === childId && transaction.kind === kind)
    .reduce((sum, { amountMinor }) => sum + amountMinor, 0);
}

async function submitSettlement(): Promise<void> {
  const { state } = useFamilyStore.getState();
  const family = familyOf(state);
  if (!family) return;
  const today = dayOf(now(), family.timeZone);
  const withInterest = canPayInterest();
  const payments = duePayments(state, today, withInterest);
  if (payments.length === 0) return;

  const result = await submitOrWarn({ kind: 'payments.settle', data: { withInterest } });
  if (!result.ok) return;
  const summaries = payments
    .flatMap((payment) =>
      PAYMENT_KINDS.map((kind) => ({
        childId: payment.child.id,
        kind,
        amountMinor: sumPayments(result.patch, payment.child.id, kind),
        currency: family.currency,
        paidCount: payment[kind].paid.length,
        skippedDates: payment[kind].skipped,
        settledOn: today,
      })),
    )
    .filter(({ amountMinor }) => amountMinor > 0);
  await addPaymentSummaries(summaries, today);
}

/** Queues one `payments.settle` change if a payment is due, and records it for `PaymentsNotice`. */
export async function settlePayments(): Promise<void> {
  await refreshFamilyAndTier();
  await settlementMutex.runExclusive(submitSettlement);
}
