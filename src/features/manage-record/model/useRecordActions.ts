import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSaveChanges } from '@/shared/session';
import { useToast } from '@/shared/ui';
import type { RecordActions } from '../ui/RecordDialog';

/** Returns the handlers of a detail page. Deleting also leaves the page. */
export function useRecordActions(
  recordType: 'track' | 'route' | 'ride',
  recordId: string
): RecordActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { mutate: saveChanges } = useMutation({ mutationFn: useSaveChanges() });

  function leaveDeletedRecord(): void {
    toast.showMessage(t(`routes.deleted.${recordType}`));
    navigation.goBack();
  }

  return {
    onRename: (name) => saveChanges([{ kind: 'rename', recordType, recordId, name }]),
    onDelete: () =>
      saveChanges([{ kind: 'delete', recordType, recordId }], { onSuccess: leaveDeletedRecord }),
  };
}
