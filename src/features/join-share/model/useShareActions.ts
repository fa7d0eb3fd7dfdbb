import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { invalidateShareQueries, type Share, type ShareActions } from '@/entities/share';
import { joinShare } from '@/shared/api';
import { useSession } from '@/shared/session';
import { useToast } from '@/shared/ui';
import { useOpenCopy } from './useOpenCopy';

/** Returns the props that every `ShareCard` of a page shares. */
export function useShareActions(): ShareActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const toast = useToast();
  const { userId } = useSession();
  const openCopy = useOpenCopy();

  const joining = useMutation({
    async mutationFn({ id, kind }: Share) {
      const copy = await joinShare(id);
      toast.showMessage(t(`explore.share.joinedMessage.${kind}`));
      if (kind === 'track') await openCopy(copy);
    },
    // A refusal also means that the displayed rider count is stale.
    onSettled: () => invalidateShareQueries(queryClient),
  });

  return {
    viewerId: userId,
    joiningShareId: joining.isPending ? joining.variables.id : null,
    onOpenShare: ({ id }) => navigation.navigate('ShareDetail', { shareId: id }),
    onJoinShare: joining.mutate,
  };
}
