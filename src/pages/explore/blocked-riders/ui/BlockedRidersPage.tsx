import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { invalidateShareQueries } from '@/entities/share';
import {
  getListBlockedUsersQueryKey,
  listBlockedUsers,
  useUnblockUser,
  type ListBlockedUsersParams,
} from '@/shared/api';
import { getLoadState } from '@/shared/lib/load-state';
import type { PageProps } from '@/shared/navigation';
import { useToast } from '@/shared/ui';
import { BlockedRidersScreen } from './BlockedRidersScreen';

const FIRST_PAGE_PARAMS: ListBlockedUsersParams = {};

export function BlockedRidersPage({ navigation }: PageProps<'BlockedRiders'>): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const toast = useToast();

  const ridersQuery = useInfiniteQuery({
    queryKey: [...getListBlockedUsersQueryKey(), 'pages'],
    queryFn: ({ pageParam }) => listBlockedUsers(pageParam),
    initialPageParam: FIRST_PAGE_PARAMS,
    getNextPageParam: ({ nextCursor }) => (nextCursor ? { cursor: nextCursor } : null),
    select: ({ pages }) => pages.flatMap((page) => page.items),
    gcTime: 0,
  });
  const unblocking = useUnblockUser({
    mutation: {
      async onSuccess() {
        await invalidateShareQueries(queryClient);
        toast.showMessage(t('explore.blocking.unblocked'));
      },
    },
  });

  return (
    <BlockedRidersScreen
      state={getLoadState(ridersQuery)}
      unblockingRiderId={unblocking.isPending ? unblocking.variables.id : null}
      onUnblock={(id) => unblocking.mutate({ id })}
      onEndReached={() => ridersQuery.fetchNextPage({ cancelRefetch: false })}
      onBack={navigation.goBack}
    />
  );
}
