import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ConfirmDialog, Sheet } from '@/shared/ui';
import { deletePlanItem } from '../../model/draft/planEdits';
import { clearSelection, commitEdit, type EditorProps } from '../../model/editorState';

interface PlanItemSheetProps extends Pick<EditorProps, 'onUpdate'> {
  title: string;
  itemId: string;
  isNew: boolean;
  /** True when the rider has changed a field, so that closing asks first. */
  isDirty: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

export function PlanItemSheet({
  title,
  itemId,
  isNew,
  isDirty,
  onSubmit,
  onUpdate,
  children,
}: PlanItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const closeSheet = (): void => onUpdate(clearSelection);
  const deleteItem = (): void =>
    onUpdate((state) => commitEdit(state, (draft) => deletePlanItem(draft, itemId)));
  return (
    <>
      <Sheet
        title={title}
        isSwipeEnabled={!isDirty}
        onClose={isDirty ? () => setIsConfirmingClose(true) : closeSheet}
      >
        {children}
        <View className="flex-row gap-md">
          {!isNew && (
            <Button
              variant="outlined"
              label={t('common.delete')}
              onPress={deleteItem}
              className="w-secondaryAction"
            />
          )}
          <Button
            label={t(isNew ? 'editor.forms.add' : 'common.done')}
            onPress={isNew || isDirty ? onSubmit : closeSheet}
            className="flex-1"
          />
        </View>
      </Sheet>
      {isConfirmingClose && (
        <ConfirmDialog
          isDestructive
          title={t('editor.forms.discardTitle')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('editor.leaving.stay')}
          onConfirm={closeSheet}
          onCancel={() => setIsConfirmingClose(false)}
        />
      )}
    </>
  );
}
