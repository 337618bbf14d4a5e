import type { DeviceServices } from '@paintjar/mobile/src/device/types';
import type { BillingService, Entitlement, Plan, PlanId } from '@paintjar/mobile/src/services/billing';
import { DEFAULT_STORE, storeKey, subscribedTo, type StoreSettings } from './storeSettings';

/** A pretend store that keeps its settings per account, across reloads. */
export class LocalBilling implements BillingService {
  private userId: string | null = null;

  constructor(private readonly device: Pick<DeviceServices, 'secrets' | 'network'>) {}

  async settings(): Promise<StoreSettings> {
    const kept = this.userId && (await this.device.secrets.get(storeKey(this.userId)));
    return { ...DEFAULT_STORE, ...(JSON.parse(kept ?? '{}') as Partial<StoreSettings>) };
  }

  async change(edit: Partial<StoreSettings>): Promise<void> {
    if (!this.userId) throw new Error('Nobody is signed in');
    await this.device.secrets.set(storeKey(this.userId), JSON.stringify({ ...(await this.settings()), ...edit }));
  }

  identify(userId: string | null): Promise<void> {
    this.userId = userId;
    return Promise.resolve();
  }

  async loadPlans(): Promise<Plan[]> {
    return (await this.reach()).plans;
  }

  async purchase(planId: PlanId): Promise<Entitlement | 'cancelled'> {
    const { plans, purchases } = await this.reach();
    const plan = plans.find(({ id }) => id === planId);
    if (purchases === 'cancel') return 'cancelled';
    if (purchases === 'fail' || !plan) throw new Error('The payment was declined');
    const entitlement = subscribedTo(plan);
    await this.change({ entitlement, plans: plans.map((offered) => ({ ...offered, trialDays: 0 })) });
    return entitlement;
  }

  restore(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<Entitlement> {
    const { entitlement } = await this.reach();
    const hasRunOut = entitlement.expiresAt !== null && Date.parse(entitlement.expiresAt) <= Date.now();
    return hasRunOut ? DEFAULT_STORE.entitlement : entitlement;
  }

  private async reach(): Promise<StoreSettings> {
    const settings = await this.settings();
    await new Promise<void>((resolve) => setTimeout(resolve, settings.delayMs));
    if (settings.isFailing || !(await this.device.network.isOnline())) throw new Error('The store is out of reach');
    return settings;
  }
}
