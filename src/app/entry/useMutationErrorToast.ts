import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useToast } from '@/shared/ui';

/** Shows every failed mutation as a toast, unless it sets `meta.showsOwnError`. */
export function useMutationErrorToast(): void {
  const queryClient = useQueryClient();
  const toast = useToast();
  useEffect(
    () =>
      queryClient.getMutationCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'error') return;
        if (!event.mutation.meta?.showsOwnError) toast.showError(event.action.error);
      }),
    [queryClient, toast]
  );
}
