import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameForm } from '../../lib/forms';
import { FormTextField } from '../controls/TextField';
import { ConfirmDialog } from './ConfirmDialog';

interface NameDialogProps {
  title: string;
  initialName: string;
  confirmLabel?: string;
  isBusy?: boolean;
  onSubmit: (name: string) => void;
  onCancel: () => void;
}

export function NameDialog({
  title,
  initialName,
  confirmLabel,
  isBusy,
  onSubmit,
  onCancel,
}: NameDialogProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useNameForm(initialName);
  const submitName = handleSubmit(({ name }) => {
    // The return key still works while the button is busy.
    if (!isBusy) onSubmit(name);
  });
  return (
    <ConfirmDialog
      title={title}
      confirmLabel={confirmLabel ?? t('common.save')}
      isBusy={isBusy}
      onConfirm={submitName}
      onCancel={onCancel}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
    </ConfirmDialog>
  );
}
