import type { Position } from '@dustbook/core/geometry';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getServices } from '@/shared/platform';
import { useToast } from '@/shared/ui';

const POSITION_QUERY_KEY = ['riderPosition'];
const POSITION_STALE_TIME_MS = 5 * 60_000;

export interface RiderPosition {
  /** Read without a permission prompt. Null until there is a fix, and without the permission. */
  position: Position | null;
  /** True when the read has finished without a position. */
  isUnavailable: boolean;
  /** True while `requestPosition` is in progress. */
  isRequesting: boolean;
  /** Reads a new fix, with a permission prompt if needed. Without a fix it shows a toast. */
  requestPosition: (onLocated?: (position: Position) => void) => void;
}

export function useRiderPosition(): RiderPosition {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const toast = useToast();

  const { data: position = null, isPending } = useQuery({
    queryKey: POSITION_QUERY_KEY,
    queryFn: () => getServices().location.getCurrentPosition({ canAskPermission: false }),
    staleTime: POSITION_STALE_TIME_MS,
    gcTime: 0,
  });

  const request = useMutation({
    mutationFn: () => getServices().location.getCurrentPosition({ canAskPermission: true }),
    onSuccess(newPosition) {
      if (newPosition) queryClient.setQueryData(POSITION_QUERY_KEY, newPosition);
      else toast.showMessage(t('explore.positionUnavailable'));
    },
  });

  return {
    position,
    isUnavailable: !isPending && position === null,
    isRequesting: request.isPending,
    requestPosition: (onLocated) =>
      request.mutate(undefined, {
        onSuccess(newPosition) {
          if (newPosition) onLocated?.(newPosition);
        },
      }),
  };
}
