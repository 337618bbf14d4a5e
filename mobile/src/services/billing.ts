export type PlanId = 'monthly' | 'annual';

/** A subscription plan, with the price that the store confirmed. */
export interface Plan {
  id: PlanId;
  /** The billed amount, as the store formats it. */
  price: string;
  priceMinor: number;
  currency: string;
  /** 0 when this account has used its trial. */
  trialDays: number;
}

export interface Entitlement {
  isPro: boolean;
  plan: PlanId | 'none';
  inTrial: boolean;
  /** An ISO time. */
  expiresAt: string | null;
}

/** A store's subscriptions. Every call rejects when the store fails or is out of reach. */
export interface BillingService {
  /** Names the account that the other calls are about; null after sign-out. */
  identify(userId: string | null): Promise<void>;
  loadPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<Entitlement | 'cancelled'>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
