import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { invalidateShareQueries } from '@/entities/share';
import { useBlockUser, useLeaveShare, useReportShare, type ShareReportInput } from '@/shared/api';
import { useSession } from '@/shared/session';
import { useToast } from '@/shared/ui';

type DialogName = 'leave' | 'report' | 'block';

export interface ShareDialogControl {
  openDialog: DialogName | null;
  isBusy: boolean;
  onChangeDialog: (dialog: DialogName | null) => void;
  onLeave: () => void;
  onReport: (report: ShareReportInput) => void;
  onBlock: (ownerId: string) => void;
}

/** A dialog stays open until its request succeeds, so that a failure loses no typed text. */
export function useShareDialog(shareId: string): ShareDialogControl {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const toast = useToast();
  const { requestSync } = useSession();
  const [openDialog, setOpenDialog] = useState<DialogName | null>(null);

  function finishDialog(message: string): void {
    setOpenDialog(null);
    toast.showMessage(message);
  }

  const leaving = useLeaveShare({
    mutation: {
      async onSuccess() {
        await Promise.all([requestSync(), invalidateShareQueries(queryClient)]);
        finishDialog(t('explore.detail.left'));
      },
    },
  });
  const reporting = useReportShare({
    mutation: { onSuccess: () => finishDialog(t('explore.report.sent')) },
  });
  const blocking = useBlockUser({
    mutation: {
      onSuccess() {
        finishDialog(t('explore.blocking.blocked'));
        void invalidateShareQueries(queryClient);
      },
    },
  });

  return {
    openDialog,
    isBusy: leaving.isPending || reporting.isPending || blocking.isPending,
    onChangeDialog: setOpenDialog,
    onLeave: () => leaving.mutate({ id: shareId }),
    onReport: (report) => reporting.mutate({ id: shareId, data: report }),
    onBlock: (ownerId) =>
      blocking.mutate({ id: ownerId }, { onSuccess: () => navigation.goBack() }),
  };
}
