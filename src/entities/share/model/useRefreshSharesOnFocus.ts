import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useSession } from '@/shared/session';
import { invalidateShareQueries } from './shareQueries';

/** Syncs first, because a queued deletion frees a slot or ends a share. */
export function useRefreshSharesOnFocus(): void {
  const queryClient = useQueryClient();
  const { requestSync } = useSession();
  useFocusEffect(
    useCallback(() => {
      void requestSync().then(() => invalidateShareQueries(queryClient));
    }, [queryClient, requestSync])
  );
}
