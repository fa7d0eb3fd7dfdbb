import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Share } from '@/entities/share';
import { ConfirmDialog } from '@/shared/ui';
import type { ShareDialogControl } from '../model/useShareDialog';
import { useReportForm } from '../model/useReportForm';
import { ReportFields } from './ReportFields';

export function ShareDialog({
  share,
  openDialog,
  isBusy,
  onChangeDialog,
  onLeave,
  onReport,
  onBlock,
}: ShareDialogControl & { share: Share }): ReactElement | null {
  const { t } = useTranslation();
  // The form outlives its dialog, so a comment survives an accidental dismissal.
  const reportForm = useReportForm();
  const commonProps = { isBusy, onCancel: () => onChangeDialog(null) };

  switch (openDialog) {
    case null:
      return null;
    case 'leave':
      return (
        <ConfirmDialog
          {...commonProps}
          isDestructive
          title={t('explore.detail.leaveTitle', { name: share.name })}
          message={t('explore.detail.leaveMessage')}
          confirmLabel={t('explore.detail.leave')}
          onConfirm={onLeave}
        />
      );
    case 'block':
      return (
        <ConfirmDialog
          {...commonProps}
          isDestructive
          title={t('explore.blocking.blockTitle', { name: share.ownerName })}
          message={t('explore.blocking.blockMessage')}
          confirmLabel={t('explore.blocking.block')}
          onConfirm={() => onBlock(share.ownerId)}
        />
      );
    case 'report':
      return (
        <ConfirmDialog
          {...commonProps}
          title={t(`explore.report.titles.${share.kind}`)}
          message={t('explore.report.message')}
          confirmLabel={t('explore.report.send')}
          onConfirm={reportForm.handleSubmit((report) => onReport(report))}
        >
          <ReportFields control={reportForm.control} />
        </ConfirmDialog>
      );
  }
}
