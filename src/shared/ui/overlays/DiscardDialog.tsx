import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  title?: string;
  message?: string;
  onLeave: () => void;
  onStay: () => void;
}

export function DiscardDialog({
  title,
  message,
  onLeave,
  onStay,
}: DiscardDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isDestructive
      title={title ?? t('common.discardChanges')}
      message={message}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={onLeave}
      onCancel={onStay}
    />
  );
}
