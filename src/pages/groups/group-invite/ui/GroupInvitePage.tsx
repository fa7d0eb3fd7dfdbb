import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { createInviteLink, getMemberLoadState } from '@/entities/group';
import { useGroupMutation } from '@/entities/trip';
import { renewInviteCode, useGetGroup } from '@/shared/api';
import type { PageProps } from '@/shared/navigation';
import { useSession } from '@/shared/session';
import { PendingScreen, useCopyText } from '@/shared/ui';
import { GroupInviteScreen } from './GroupInviteScreen';

export function GroupInvitePage({ route, navigation }: PageProps<'GroupInvite'>): ReactElement {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const { userId } = useSession();
  const queryClient = useQueryClient();
  const copyText = useCopyText();
  const groupQuery = useGetGroup(groupId);
  const renewal = useGroupMutation(async () =>
    queryClient.setQueryData(groupQuery.queryKey, await renewInviteCode(groupId))
  );
  const sharing = useMutation({ mutationFn: (message: string) => Share.share({ message }) });

  const state = getMemberLoadState(groupQuery);
  if (state.status !== 'ready')
    return (
      <PendingScreen title={t('groups.invite.title')} state={state} onBack={navigation.goBack} />
    );

  const { name, inviteCode: code, ownerId } = state.data;
  const link = createInviteLink(code);
  return (
    <GroupInviteScreen
      groupName={name}
      inviteCode={code}
      inviteLink={link}
      refreshError={groupQuery.error}
      isOrganiser={ownerId === userId}
      isRenewing={renewal.isPending}
      onCopyCode={() => copyText(code, t('groups.invite.codeCopied'))}
      onCopyLink={() => copyText(link, t('groups.invite.linkCopied'))}
      onShare={() => sharing.mutate(t('groups.invite.shareText', { name, code, link }))}
      onRenew={() => renewal.mutate()}
      onBack={navigation.goBack}
    />
  );
}
