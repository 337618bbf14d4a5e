import { skipToken, useQuery } from '@tanstack/react-query';
import { services } from '../../../services/appServices';
import type { Plan } from '../../../services/billing';
import { withStoreTimeout } from '../../../services/withStoreTimeout';
import { useSyncStore } from '../../../stores/syncStore';

export const PLANS_QUERY = 'plans';

export type PlansProblem = 'unavailable' | 'offline' | 'failed';

interface Plans {
  status: 'loading' | 'ready' | PlansProblem;
  /** Empty unless the store confirmed them since the Paywall opened. The annual plan comes first. */
  plans: Plan[];
  reload: () => Promise<unknown>;
}

export function usePlans(): Plans {
  const { billing } = services();
  const isOnline = useSyncStore((sync) => sync.isOnline);
  const { data, isFetching, isError, refetch } = useQuery({
    queryKey: [PLANS_QUERY],
    queryFn: billing ? () => withStoreTimeout(billing.loadPlans()) : skipToken,
    enabled: isOnline,
    gcTime: 0,
  });
  const none = { plans: [], reload: refetch };

  if (!billing) return { ...none, status: 'unavailable' };
  if (!isOnline) return { ...none, status: 'offline' };
  if (isFetching) return { ...none, status: 'loading' };
  if (isError || !data?.length) return { ...none, status: 'failed' };
  return { status: 'ready', plans: [...data].sort((a, b) => a.id.localeCompare(b.id)), reload: refetch };
}
