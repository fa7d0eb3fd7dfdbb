import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button } from '@/shared/ui';
import { getNoteEditKind, type NoteEdit } from '../model/noteEdit';

interface UndoBarProps {
  edit: NoteEdit;
  isBusy: boolean;
  onUndo: () => void;
}

export function UndoBar({ edit, isBusy, onUndo }: UndoBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center border-t border-divider bg-muted pl-lg pr-xs">
      <AppText aria-live="polite" className="flex-1">
        {t(`roadbook.undo.${getNoteEditKind(edit)}`, { noteNumber: edit.noteNumber })}
      </AppText>
      <Button
        variant="plain"
        icon={Undo2}
        label={t('roadbook.undo.action')}
        isBusy={isBusy}
        onPress={onUndo}
      />
    </View>
  );
}
