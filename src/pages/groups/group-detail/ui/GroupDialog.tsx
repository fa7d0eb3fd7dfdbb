import Crown from 'lucide-react-native/icons/crown';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rider } from '@/shared/api';
import { AppText, ConfirmDialog, ListRow, ListSection, NameDialog, Sheet } from '@/shared/ui';
import type { ConfirmedAction, GroupAction } from '../model/groupActions';

const ACTION_ICONS = { delete: Trash, leave: LogOut, transfer: Crown, removeMember: UserMinus };

export type GroupDialogState =
  | { type: 'groupMenu' }
  | { type: 'memberMenu'; member: Rider }
  | { type: 'rename' }
  | ConfirmedAction;

interface GroupDialogProps {
  dialog: GroupDialogState;
  groupName: string;
  isOrganiser: boolean;
  isBusy: boolean;
  /** Null closes the dialog. */
  onChangeDialog: (dialog: GroupDialogState | null) => void;
  onSubmit: (action: GroupAction) => void;
}

export function GroupDialog({
  dialog,
  groupName,
  isOrganiser,
  isBusy,
  onChangeDialog,
  onSubmit,
}: GroupDialogProps): ReactElement {
  const { t } = useTranslation();
  const closeDialog = (): void => onChangeDialog(null);

  function renderActionRow(action: ConfirmedAction): ReactElement {
    return (
      <ListRow
        icon={ACTION_ICONS[action.type]}
        title={t(`groups.detail.${action.type}.action`)}
        trailing={null}
        isDestructive={action.type !== 'transfer'}
        onPress={() => onChangeDialog(action)}
      />
    );
  }

  switch (dialog.type) {
    case 'groupMenu':
      return (
        <Sheet title={groupName} onClose={closeDialog}>
          <ListSection>
            {isOrganiser && (
              <ListRow
                icon={Pencil}
                title={t('groups.detail.rename')}
                trailing={null}
                onPress={() => onChangeDialog({ type: 'rename' })}
              />
            )}
            {renderActionRow({ type: isOrganiser ? 'delete' : 'leave' })}
          </ListSection>
          {isOrganiser && (
            <AppText variant="metadata" color="secondary">
              {t('groups.detail.organiserLeaveHint')}
            </AppText>
          )}
        </Sheet>
      );
    case 'memberMenu':
      return (
        <Sheet title={dialog.member.displayName} onClose={closeDialog}>
          <ListSection>
            {renderActionRow({ type: 'transfer', member: dialog.member })}
            {renderActionRow({ type: 'removeMember', member: dialog.member })}
          </ListSection>
        </Sheet>
      );
    case 'rename':
      return (
        <NameDialog
          title={t('groups.detail.rename')}
          initialName={groupName}
          isBusy={isBusy}
          onSubmit={(name) => onSubmit({ type: 'rename', name })}
          onCancel={closeDialog}
        />
      );
    default: {
      const name = 'member' in dialog ? dialog.member.displayName : groupName;
      return (
        <ConfirmDialog
          title={t(`groups.detail.${dialog.type}.title`, { name })}
          message={t(`groups.detail.${dialog.type}.message`)}
          confirmLabel={t(`groups.detail.${dialog.type}.confirm`)}
          isDestructive={dialog.type !== 'transfer'}
          isBusy={isBusy}
          onConfirm={() => onSubmit(dialog)}
          onCancel={closeDialog}
        />
      );
    }
  }
}
