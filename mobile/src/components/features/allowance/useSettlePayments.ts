import { duePayments, PLAN_ALLOWS, type DuePayments } from '@paintjar/core';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useTables } from '../../../hooks/useTables';
import { useToday } from '../../../hooks/useToday';
import { useTier } from '../../../stores/entitlementStore';
import { useSession } from '../../../stores/sessionStore';
import { loadPaymentSummaries } from './paymentNoticeStore';
import { settlePayments } from './settlePayments';

/** Identifies a set of due dates. Returns null if `payments` is empty. */
function getDueKey(payments: DuePayments[]): string | null {
  if (payments.length === 0) return null;
  return JSON.stringify(payments.map(({ child, allowance, interest }) => [child.id, allowance.paid, interest.paid]));
}

/** Pays allowance and interest as they fall due. Mount it once, while the family is ready. */
export function useSettlePayments(): void {
  const userId = useSession(({ account }) => account?.userId);
  const tables = useTables('children', 'allowances', 'interestSettings');
  const today = useToday();
  const tier = useTier();
  const dueKey = getDueKey(duePayments(tables, today, PLAN_ALLOWS[tier].interest));
  const attemptedKey = useRef<string | null>(null);

  useEffect(() => {
    if (userId) loadPaymentSummaries(userId).catch(console.error);
  }, [userId]);

  useEffect(() => {
    attemptedKey.current = null;
  }, [today, tier]);

  // A settlement that the server refuses makes the same dates due again; `attemptedKey` prevents a retry loop.
  useEffect(() => {
    if (dueKey === null || dueKey === attemptedKey.current) return;
    attemptedKey.current = dueKey;
    settlePayments().catch(console.error);
  }, [dueKey, today, tier]);

  useEffect(() => {
    if (dueKey === null) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') settlePayments().catch(console.error);
    });
    return () => subscription.remove();
  }, [dueKey]);
}
