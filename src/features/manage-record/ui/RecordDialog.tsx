import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, NameDialog } from '@/shared/ui';

export interface RecordActions {
  onRename: (name: string) => void;
  onDelete: () => void;
}

interface RecordDialogProps extends RecordActions {
  action: 'rename' | 'delete';
  name: string;
  /** Says what else the deletion affects. */
  deletionMessage: string;
  onClose: () => void;
}

export function RecordDialog({
  action,
  name,
  deletionMessage,
  onRename,
  onDelete,
  onClose,
}: RecordDialogProps): ReactElement {
  const { t } = useTranslation();
  if (action === 'rename') {
    return (
      <NameDialog
        title={t('common.rename')}
        initialName={name}
        onCancel={onClose}
        onSubmit={(newName) => {
          onClose();
          onRename(newName);
        }}
      />
    );
  }
  return (
    <ConfirmDialog
      isDestructive
      title={t('routes.deleteTitle', { name })}
      message={deletionMessage}
      confirmLabel={t('common.delete')}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        onDelete();
      }}
    />
  );
}
