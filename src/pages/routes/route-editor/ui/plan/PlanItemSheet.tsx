import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar, DiscardDialog, Sheet } from '@/shared/ui';
import { deletePlanItem } from '../../model/draft/planEdits';
import { clearSelection, commitEdit, type EditorProps } from '../../model/editorState';

interface PlanItemSheetProps extends EditorProps {
  listName: 'waypoints' | 'speedZones';
  itemId: string;
  /** True when the rider has changed a field, so that closing asks first. */
  isDirty: boolean;
  onSubmit: () => void;
  children: ReactNode;
}

export function PlanItemSheet({
  state,
  listName,
  itemId,
  isDirty,
  onSubmit,
  onUpdate,
  children,
}: PlanItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  const isNew = !state.draft[listName].some(({ id }) => id === itemId);
  const closeSheet = (): void => onUpdate(clearSelection);
  const deleteItem = (): void =>
    onUpdate((current) => commitEdit(current, (draft) => deletePlanItem(draft, itemId)));
  return (
    <>
      <Sheet
        title={t(isNew ? `editor.${listName}.newTitle` : `editor.${listName}.title`)}
        isSwipeEnabled={!isDirty}
        onClose={isDirty ? () => setIsConfirmingClose(true) : closeSheet}
        footer={
          <ActionBar
            secondary={isNew ? undefined : { label: t('common.delete'), onPress: deleteItem }}
            primary={{
              label: t(isNew ? 'editor.forms.add' : 'common.done'),
              onPress: isNew || isDirty ? onSubmit : closeSheet,
            }}
          />
        }
      >
        {children}
      </Sheet>
      {isConfirmingClose && (
        <DiscardDialog onLeave={closeSheet} onStay={() => setIsConfirmingClose(false)} />
      )}
    </>
  );
}
