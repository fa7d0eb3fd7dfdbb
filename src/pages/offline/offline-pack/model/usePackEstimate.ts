import { useQuery } from '@tanstack/react-query';
import { getOfflinePackEstimate, type OfflinePackEstimate } from '@/shared/api';
import { getLoadState, type LoadState } from '@/shared/lib/load-state';
import { useSession } from '@/shared/session';

/** The server gives no estimate to a rider without premium. */
export type EstimateState = LoadState<OfflinePackEstimate> | { status: 'locked' };

export function usePackEstimate(
  routeId: string,
  { isLocked, isNeeded }: { isLocked: boolean; isNeeded: boolean }
): EstimateState {
  const { requestSync } = useSession();
  const query = useQuery({
    queryKey: ['packEstimate', routeId],
    async queryFn({ signal }) {
      // The route, or its latest line, can still be in the sync queue.
      await requestSync();
      return getOfflinePackEstimate(routeId, { signal });
    },
    enabled: isNeeded && !isLocked,
    gcTime: 0,
  });
  return isLocked ? { status: 'locked' } : getLoadState(query);
}
