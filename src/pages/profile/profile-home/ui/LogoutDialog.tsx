import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ConfirmDialog } from '@/shared/ui';

interface LogoutDialogProps {
  unsyncedCount: number;
  hasUnsavedRide: boolean;
  isBusy: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function LogoutDialog({
  unsyncedCount,
  hasUnsavedRide,
  ...dialogProps
}: LogoutDialogProps): ReactElement {
  const { t } = useTranslation();
  const warnings = [
    unsyncedCount > 0 && t('account.logout.unsynced', { count: unsyncedCount }),
    hasUnsavedRide && t('account.logout.unsavedRide'),
  ].filter(Boolean);
  const losesData = warnings.length > 0;
  return (
    <ConfirmDialog
      {...dialogProps}
      title={t('account.logout.title')}
      message={t('account.logout.message')}
      confirmLabel={t(losesData ? 'account.logout.confirmLoss' : 'account.logout.action')}
      isDestructive={losesData}
    >
      {losesData && <Banner tone="danger" icon={TriangleAlert} message={warnings.join(' ')} />}
    </ConfirmDialog>
  );
}
