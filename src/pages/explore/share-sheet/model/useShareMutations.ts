import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { invalidateShareQueries } from '@/entities/share';
import { ApiError, createShare, updateShare, useDeleteShare, type OwnShare } from '@/shared/api';
import { useSession } from '@/shared/session';
import { useToast } from '@/shared/ui';
import type { ShareSettings } from './shareForm';
import type { ShareTarget } from './shareTargets';

interface SaveRequest {
  target: ShareTarget;
  /** Without it, a share is created. */
  shareId?: string;
  settings: ShareSettings;
}

export interface ShareMutations {
  isSaving: boolean;
  saveError: unknown;
  isEnding: boolean;
  onSave: (request: SaveRequest) => void;
  onEnd: (shareId: string) => void;
  onResetError: () => void;
}

/** A successful mutation closes the sheet. */
export function useShareMutations(): ShareMutations {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const toast = useToast();
  const { store, scheduler, requestSync } = useSession();

  /** The server shares its own version of the record, so no edit of it may be waiting. */
  async function syncTarget({ id }: ShareTarget): Promise<void> {
    await requestSync();
    const hasWaitingEdit = store.tables
      .listQueueEntries()
      .some(({ state, change }) => state === 'waiting' && change.recordId === id);
    if (!hasWaitingEdit) return;

    const code = scheduler.getStatus() === 'offline' ? 'offline' : 'target_not_synced';
    throw new ApiError(code, `Record ${id} has a queue entry with state=waiting`);
  }

  async function saveShare({ target, shareId, settings }: SaveRequest): Promise<OwnShare> {
    await syncTarget(target);
    if (shareId) return updateShare(shareId, settings);

    const kind = target.recordType === 'place' ? 'place' : 'track';
    return createShare({ kind, targetId: target.id, ...settings });
  }

  function announceChange(message: string): void {
    toast.showMessage(message);
    void invalidateShareQueries(queryClient);
  }

  const saving = useMutation({
    mutationFn: saveShare,
    meta: { showsOwnError: true },
    onSuccess: ({ visibility, groupName }) =>
      announceChange(t(`explore.sheet.saved.${visibility}`, { groupName })),
  });
  const ending = useDeleteShare({
    mutation: { onSuccess: () => announceChange(t('explore.sheet.ended')) },
  });
  // A callback that is passed to `mutate` does not run after the rider has closed the sheet.
  const closeOnSuccess = { onSuccess: () => navigation.goBack() };

  return {
    isSaving: saving.isPending,
    saveError: saving.error,
    isEnding: ending.isPending,
    onSave: (request) => saving.mutate(request, closeOnSuccess),
    onEnd: (id) => ending.mutate({ id }, closeOnSuccess),
    onResetError: saving.reset,
  };
}
