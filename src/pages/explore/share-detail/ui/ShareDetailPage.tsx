import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCopyCoordinates } from '@/entities/place';
import { useRefreshSharesOnFocus } from '@/entities/share';
import { useOpenCopy, useShareActions } from '@/features/join-share';
import { useGetShare } from '@/shared/api';
import { getLoadState } from '@/shared/lib/load-state';
import type { PageProps } from '@/shared/navigation';
import { PendingScreen } from '@/shared/ui';
import { useShareDialog } from '../model/useShareDialog';
import { EndedShareScreen } from './EndedShareScreen';
import { ShareDetailScreen } from './ShareDetailScreen';

export function ShareDetailPage({
  navigation,
  route: { params },
}: PageProps<'ShareDetail'>): ReactElement {
  const { t } = useTranslation();
  const shareQuery = useGetShare(params.shareId);
  const { viewerId, joiningShareId, onJoinShare } = useShareActions();
  const copyOpening = useMutation({ mutationFn: useOpenCopy() });
  const copyCoordinates = useCopyCoordinates();
  const dialog = useShareDialog(params.shareId);
  useRefreshSharesOnFocus();

  const share = shareQuery.data;
  if (shareQuery.error?.code === 'not_found')
    return <EndedShareScreen onBack={navigation.goBack} />;
  if (!share) {
    return (
      <PendingScreen
        title={t('common.tabs.Explore')}
        state={getLoadState(shareQuery)}
        onBack={navigation.goBack}
      />
    );
  }
  return (
    <ShareDetailScreen
      share={share}
      viewerId={viewerId}
      dialog={dialog}
      isBusy={joiningShareId !== null || copyOpening.isPending}
      onBack={navigation.goBack}
      onJoin={() => onJoinShare(share)}
      onOpenCopy={() => copyOpening.mutate(share.copy)}
      onEdit={() =>
        navigation.navigate('ShareSheet', { share: { id: share.id, targetId: share.targetId } })
      }
      onCopyCoordinates={copyCoordinates}
    />
  );
}
