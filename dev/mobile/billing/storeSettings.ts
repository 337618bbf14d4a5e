import type { Entitlement, Plan } from '@paintjar/mobile/src/services/billing';

/** How the pretend store behaves for one account. */
export interface StoreSettings {
  entitlement: Entitlement;
  plans: Plan[];
  purchases: 'succeed' | 'cancel' | 'fail';
  isFailing: boolean;
  delayMs: number;
}

export const DEFAULT_STORE: StoreSettings = {
  entitlement: { isPro: false, plan: 'none', inTrial: false, expiresAt: null },
  plans: [
    { id: 'monthly', price: '$3.99', priceMinor: 399, currency: 'USD', trialDays: 7 },
    { id: 'annual', price: '$29.99', priceMinor: 2999, currency: 'USD', trialDays: 7 },
  ],
  purchases: 'succeed',
  isFailing: false,
  delayMs: 0,
};

/** Outside the account's own keys: a store remembers a subscription after sign-out. */
export function storeKey(userId: string): string {
  return `dev.store.${userId}`;
}

export function subscribedTo({ id, trialDays }: Plan): Entitlement {
  const days = trialDays || (id === 'annual' ? 365 : 30);
  return {
    isPro: true,
    plan: id,
    inTrial: trialDays > 0,
    expiresAt: new Date(Date.now() + days * 86_400_000).toISOString(),
  };
}
