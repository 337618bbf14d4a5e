import { useMutation } from '@tanstack/react-query';
import { services } from '../../../services/appServices';
import type { PlanId } from '../../../services/billing';
import { acceptEntitlement, checkEntitlement, useEntitlementStore } from '../../../stores/entitlementStore';

export type Outcome = 'cancelled' | 'purchaseFailed' | 'awaitingStore' | 'nothingToRestore' | 'restoreFailed';

interface Purchase {
  buy: (planId: PlanId) => Promise<unknown>;
  restore: () => Promise<unknown>;
  isBusy: boolean;
  /** Why the last try did not switch Pro on. */
  outcome?: Outcome;
}

async function buy(planId: PlanId): Promise<Outcome | undefined> {
  const { userId } = useEntitlementStore.getState();
  const answer = await services()
    .billing?.purchase(planId)
    .catch(() => undefined);
  if (answer === 'cancelled') return 'cancelled';
  if (!answer) {
    // The store may have taken the payment and lost only its reply.
    void checkEntitlement();
    return 'purchaseFailed';
  }
  acceptEntitlement(userId, answer);
  return answer.isPro ? undefined : 'awaitingStore';
}

async function restore(): Promise<Outcome | undefined> {
  const { userId } = useEntitlementStore.getState();
  const answer = await services()
    .billing?.restore()
    .catch(() => undefined);
  if (!answer) return 'restoreFailed';
  acceptEntitlement(userId, answer);
  return answer.isPro ? undefined : 'nothingToRestore';
}

export function usePurchase(): Purchase {
  const { mutateAsync, isPending, data } = useMutation({
    mutationFn: (call: () => Promise<Outcome | undefined>) => call(),
  });
  return {
    buy: (planId) => mutateAsync(() => buy(planId)),
    restore: () => mutateAsync(restore),
    isBusy: isPending,
    outcome: data,
  };
}
