import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { useSession } from '@/shared/session';
import { invalidateShareQueries } from './shareQueries';

/**
 * Refetches the shares when the rider returns to the page. It syncs first, because a queued
 * deletion frees a slot or ends a share.
 */
export function useRefreshSharesOnFocus(): void {
  const queryClient = useQueryClient();
  const { requestSync } = useSession();
  const isFirstFocus = useRef(true);

  useFocusEffect(
    useCallback(() => {
      if (!isFirstFocus.current) void requestSync().then(() => invalidateShareQueries(queryClient));
      isFirstFocus.current = false;
    }, [queryClient, requestSync])
  );
}
