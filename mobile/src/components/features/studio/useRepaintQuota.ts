import type { RepaintQuota } from '@paintjar/core';
import { useQuery } from '@tanstack/react-query';
import { fetchRepaintQuota } from '../../../services/paintingsApi';
import { useSyncStore } from '../../../stores/syncStore';

export const REPAINT_QUOTA_QUERY_KEY = ['repaintQuota'];

/** Undefined until the server has answered. */
export function useRepaintQuota(): RepaintQuota | undefined {
  const isServerReachable = useSyncStore(({ status }) => status !== 'offline');
  return useQuery({
    queryKey: REPAINT_QUOTA_QUERY_KEY,
    queryFn: fetchRepaintQuota,
    enabled: isServerReachable,
    gcTime: 0,
  }).data;
}
