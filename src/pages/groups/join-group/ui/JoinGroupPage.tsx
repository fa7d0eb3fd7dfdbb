import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { invalidateShareQueries } from '@/entities/share';
import { useGroupMutation } from '@/entities/trip';
import { getGetGroupQueryKey, joinGroupByCode, type Group, type Invite } from '@/shared/api';
import type { PageProps } from '@/shared/navigation';
import { JoinGroupScreen } from './JoinGroupScreen';

export function JoinGroupPage({ route, navigation }: PageProps<'JoinGroup'>): ReactElement {
  const { inviteCode } = route.params;
  const queryClient = useQueryClient();
  const joining = useGroupMutation((invite: Invite) => joinGroupByCode(invite), {
    showsOwnError: true,
  });

  function openGroup(group: Group): void {
    queryClient.setQueryData(getGetGroupQueryKey(group.id), group);
    void invalidateShareQueries(queryClient);
    navigation.replace('GroupDetail', { groupId: group.id });
  }

  return (
    <JoinGroupScreen
      key={inviteCode}
      linkCode={inviteCode}
      isJoining={joining.isPending}
      joinError={joining.error}
      onJoin={(invite) => joining.mutate(invite, { onSuccess: openGroup })}
      onBack={navigation.goBack}
    />
  );
}
