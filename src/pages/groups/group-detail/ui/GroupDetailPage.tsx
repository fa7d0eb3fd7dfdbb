import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getMemberLoadState } from '@/entities/group';
import { invalidateShareQueries, useRefreshSharesOnFocus, useShareList } from '@/entities/share';
import { useGroupMutation } from '@/entities/trip';
import { useShareActions } from '@/features/join-share';
import { useGetGroup, type Group } from '@/shared/api';
import type { PageProps } from '@/shared/navigation';
import { useSession } from '@/shared/session';
import { PendingScreen, useToast } from '@/shared/ui';
import { sendGroupAction, type GroupAction } from '../model/groupActions';
import type { GroupSection } from '../model/sectionItems';
import { GroupDetailScreen } from './GroupDetailScreen';
import { GroupDialog, type GroupDialogState } from './GroupDialog';

export function GroupDetailPage({ route, navigation }: PageProps<'GroupDetail'>): ReactElement {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const { userId } = useSession();
  const queryClient = useQueryClient();
  const toast = useToast();
  const [section, setSection] = useState<GroupSection>('trips');
  const [dialog, setDialog] = useState<GroupDialogState | null>(null);
  const groupQuery = useGetGroup(groupId);
  const shareList = useShareList({ groupId });
  const shareActions = useShareActions();
  const change = useGroupMutation((action: GroupAction) => sendGroupAction(groupId, action));
  const refresh = useMutation({
    mutationFn: () => Promise.all([groupQuery.refetch(), shareList.refetch()]),
  });

  useRefreshSharesOnFocus();

  function showChangedGroup(group: Group | null, action: GroupAction): void {
    setDialog(null);
    toast.showMessage(t(`groups.detail.confirmations.${action.type}`));
    if (group) queryClient.setQueryData(groupQuery.queryKey, group);
    else navigation.goBack();
    void invalidateShareQueries(queryClient);
  }

  const state = getMemberLoadState(groupQuery);
  if (state.status !== 'ready')
    return (
      <PendingScreen title={t('groups.detail.title')} state={state} onBack={navigation.goBack} />
    );

  return (
    <>
      <GroupDetailScreen
        group={state.data}
        viewerId={userId}
        section={section}
        sharesState={shareList.state}
        shareActions={shareActions}
        refreshError={groupQuery.error}
        isRefreshing={refresh.isPending}
        onRefresh={() => refresh.mutate()}
        onSelectSection={setSection}
        onLoadMoreShares={shareList.loadNextPage}
        onOpenMenu={() => setDialog({ type: 'groupMenu' })}
        onManageMember={(member) => setDialog({ type: 'memberMenu', member })}
        onInvite={() => navigation.navigate('GroupInvite', { groupId })}
        onNewTrip={() => navigation.navigate('NewTrip', { groupId })}
        onOpenTrip={(tripId) => navigation.navigate('TripDetail', { tripId })}
        onShareItem={() => navigation.navigate('ShareSheet', { groupId })}
        onBack={navigation.goBack}
      />
      {dialog && (
        <GroupDialog
          dialog={dialog}
          groupName={state.data.name}
          isOrganiser={state.data.ownerId === userId}
          isBusy={change.isPending}
          onChangeDialog={setDialog}
          onSubmit={(action) => change.mutate(action, { onSuccess: showChangedGroup })}
        />
      )}
    </>
  );
}
