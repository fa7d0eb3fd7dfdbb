import {
  useMutation,
  useQueryClient,
  type MutationMeta,
  type UseMutationResult,
} from '@tanstack/react-query';
import { getListGroupsUrl, getListTripsUrl } from '@/shared/api';
import { restartTripSync } from './joinedTrips';

/**
 * A mutation of a group or a trip. It then refetches groups, trips and results, and syncs the joined
 * trips. It also does so after a failure, because a refusal means that the displayed data is stale.
 */
export function useGroupMutation<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
  meta?: MutationMeta
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta,
    onSettled() {
      const paths = [getListGroupsUrl(), getListTripsUrl()];
      void restartTripSync(queryClient);
      void queryClient.invalidateQueries({
        predicate: ({ queryKey }) => paths.some((path) => String(queryKey[0]).startsWith(path)),
      });
    },
  });
}
