import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroupMutation, useStoredTrips, useTripSync } from '@/entities/trip';
import { createGroup, getListGroupsQueryKey, listGroups } from '@/shared/api';
import { getLoadState } from '@/shared/lib/load-state';
import { fetchAllPages } from '@/shared/lib/pagination';
import { NameDialog } from '@/shared/ui';
import { GroupListScreen } from './GroupListScreen';

export function GroupListPage(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isNameDialogOpen, setIsNameDialogOpen] = useState(false);
  const groupsQuery = useQuery({
    queryKey: [...getListGroupsQueryKey(), 'allPages'],
    queryFn: ({ signal }) => fetchAllPages((cursor) => listGroups({ cursor }, { signal })),
  });
  const { refetch: refetchGroups } = groupsQuery;
  const { refetch: syncTrips } = useTripSync();
  const { data: storedTrips = [] } = useStoredTrips();
  const creation = useGroupMutation((name: string) => createGroup({ name }));

  const refreshLists = useCallback(async () => {
    void syncTrips({ cancelRefetch: false });
    await refetchGroups();
  }, [syncTrips, refetchGroups]);
  const refresh = useMutation({ mutationFn: refreshLists });
  useFocusEffect(useCallback(() => void refreshLists(), [refreshLists]));

  function submitName(name: string): void {
    creation.mutate(name, {
      onSuccess({ id: groupId }) {
        setIsNameDialogOpen(false);
        navigation.navigate('GroupDetail', { groupId });
        navigation.navigate('GroupInvite', { groupId });
      },
    });
  }

  return (
    <>
      <GroupListScreen
        groupsState={getLoadState(groupsQuery)}
        refreshError={groupsQuery.error}
        joinedTrips={storedTrips.map(({ trip }) => trip)}
        isRefreshing={refresh.isPending}
        onRefresh={() => refresh.mutate()}
        onNewGroup={() => setIsNameDialogOpen(true)}
        onJoinGroup={() => navigation.navigate('JoinGroup', {})}
        onOpenGroup={(groupId) => navigation.navigate('GroupDetail', { groupId })}
        onOpenTrip={(tripId) => navigation.navigate('TripDetail', { tripId })}
      />
      {isNameDialogOpen && (
        <NameDialog
          title={t('groups.list.newGroup')}
          initialName=""
          confirmLabel={t('groups.list.create')}
          isBusy={creation.isPending}
          onSubmit={submitName}
          onCancel={() => setIsNameDialogOpen(false)}
        />
      )}
    </>
  );
}
