import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordDialog, type RecordActions } from '@/features/manage-record';
import type { Route } from '@/shared/api';
import { ConfirmDialog, ListRow, ListSection, Sheet } from '@/shared/ui';
import { JunctionsOnlySwitch } from './JunctionsOnlySwitch';

export type RouteDialogName = 'menu' | 'convert' | 'restore' | 'rename' | 'delete';

export interface RouteDialogActions extends RecordActions {
  onConvert: (isJunctionsOnly: boolean) => void;
  onRestorePreviousVersion: () => void;
}

interface RouteDialogProps extends RouteDialogActions {
  name: RouteDialogName;
  route: Route;
  onChangeDialog: (name: RouteDialogName | null) => void;
}

export function RouteDialog({
  name,
  route,
  onChangeDialog,
  onConvert,
  onRestorePreviousVersion,
  onRename,
  onDelete,
}: RouteDialogProps): ReactElement {
  const { t } = useTranslation();
  const [isJunctionsOnly, setIsJunctionsOnly] = useState(route.junctionsOnly);
  const closeDialog = (): void => onChangeDialog(null);

  if (name === 'menu') {
    return (
      <Sheet title={route.name} onClose={closeDialog}>
        <ListSection>
          <ListRow
            icon={TextCursorInput}
            title={t('common.rename')}
            trailing={null}
            onPress={() => onChangeDialog('rename')}
          />
          {route.version > 1 && (
            <ListRow
              icon={RotateCcw}
              title={t('routes.detail.restore')}
              trailing={null}
              onPress={() => onChangeDialog('restore')}
            />
          )}
        </ListSection>
      </Sheet>
    );
  }
  if (name === 'convert') {
    const hasImportedNotes = route.notes.some((note) => note.imported);
    return (
      <ConfirmDialog
        title={t('routes.detail.convertAgainTitle')}
        message={t(
          hasImportedNotes
            ? 'routes.detail.convertImportedMessage'
            : 'routes.detail.convertAgainMessage'
        )}
        confirmLabel={t('routes.detail.convert')}
        onCancel={closeDialog}
        onConfirm={() => {
          closeDialog();
          onConvert(isJunctionsOnly);
        }}
      >
        <JunctionsOnlySwitch isOn={isJunctionsOnly} onChange={setIsJunctionsOnly} />
      </ConfirmDialog>
    );
  }
  if (name === 'restore') {
    return (
      <ConfirmDialog
        title={t('routes.detail.restoreTitle')}
        message={t('routes.detail.restoreMessage')}
        confirmLabel={t('routes.detail.restoreConfirm')}
        onCancel={closeDialog}
        onConfirm={() => {
          closeDialog();
          onRestorePreviousVersion();
        }}
      />
    );
  }
  return (
    <RecordDialog
      action={name}
      name={route.name}
      deletionMessage={t('routes.detail.deletionMessage')}
      onRename={onRename}
      onDelete={onDelete}
      onClose={closeDialog}
    />
  );
}
