import { daysBetween, type Day } from '@paintjar/core';
import { createPersistedStore } from '../../../stores/persistedStore';

const RETENTION_DAYS = 3;

/** What one settlement paid to one child, for one kind of payment. */
export interface PaymentSummary {
  childId: string;
  kind: 'allowance' | 'interest';
  amountMinor: number;
  currency: string;
  paidCount: number;
  skippedDates: Day[];
  settledOn: Day;
}

const store = createPersistedStore<{ summaries: PaymentSummary[] }>('paymentNotice', { summaries: [] });

export const loadPaymentSummaries = store.loadState;

/** A summary with `skippedDates` never expires, because the jar history has no record of them. */
function filterUnexpired(summaries: PaymentSummary[], today: Day): PaymentSummary[] {
  return summaries.filter(
    ({ skippedDates, settledOn }) => skippedDates.length > 0 || daysBetween(settledOn, today) < RETENTION_DAYS,
  );
}

export function usePaymentSummaries(today: Day): PaymentSummary[] {
  return filterUnexpired(store.useStore().summaries, today);
}

export function addPaymentSummaries(summaries: PaymentSummary[], today: Day): Promise<void> {
  const previous = filterUnexpired(store.useStore.getState().summaries, today);
  return store.saveState({ summaries: [...previous, ...summaries] });
}

export function clearPaymentSummaries(): Promise<void> {
  return store.saveState({ summaries: [] });
}
