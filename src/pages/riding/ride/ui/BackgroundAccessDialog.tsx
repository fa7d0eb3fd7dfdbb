import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/shared/ui';

export function BackgroundAccessDialog({
  onAnswer,
}: {
  onAnswer: (isAccepted: boolean) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      title={t('riding.backgroundAccess.title')}
      message={t('riding.backgroundAccess.message')}
      confirmLabel={t('riding.backgroundAccess.confirm')}
      cancelLabel={t('riding.backgroundAccess.cancel')}
      onConfirm={() => onAnswer(true)}
      onCancel={() => onAnswer(false)}
    />
  );
}
