import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Dialog } from '@/shared/ui';

interface RestoredDraftDialogProps {
  onContinue: () => void;
  onDiscard: () => void;
}

/** Dismissing it continues, so that a stray tap loses nothing. */
export function RestoredDraftDialog({
  onContinue,
  onDiscard,
}: RestoredDraftDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('editor.restored.title')}
      message={t('editor.restored.message')}
      onDismiss={onContinue}
    >
      <View className="gap-sm">
        <Button label={t('editor.restored.continue')} onPress={onContinue} />
        <Button variant="outlined" label={t('editor.restored.discard')} onPress={onDiscard} />
      </View>
    </Dialog>
  );
}

export function OutdatedDraftDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('editor.outdated.title')}
      message={t('editor.outdated.message')}
      onDismiss={onClose}
    >
      <Button label={t('editor.outdated.continue')} onPress={onClose} />
    </Dialog>
  );
}

interface LeaveDialogProps {
  onStay: () => void;
  onKeepDraft: () => void;
  onDiscard: () => void;
}

export function LeaveDialog({ onStay, onKeepDraft, onDiscard }: LeaveDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('editor.leaving.title')}
      message={t('editor.leaving.message')}
      onDismiss={onStay}
    >
      <View className="gap-sm">
        <Button label={t('common.keepEditing')} onPress={onStay} />
        <Button variant="outlined" label={t('editor.leaving.keepDraft')} onPress={onKeepDraft} />
        <Button
          variant="plainDestructive"
          label={t('editor.leaving.discard')}
          onPress={onDiscard}
        />
      </View>
    </Dialog>
  );
}
