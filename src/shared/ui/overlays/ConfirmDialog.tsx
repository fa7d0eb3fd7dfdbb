import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../controls/Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={title} message={message} onDismiss={onCancel}>
      {children}
      <View className="flex-row flex-wrap-reverse gap-sm">
        <Button
          variant="outlined"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onCancel}
          className="grow"
        />
        <Button
          variant={isDestructive ? 'destructive' : 'accent'}
          label={confirmLabel}
          isBusy={isBusy}
          onPress={onConfirm}
          className="grow"
        />
      </View>
    </Dialog>
  );
}
