import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameForm } from '@/shared/lib/forms';
import { useDiscardGuard } from '@/shared/navigation';
import { DiscardDialog } from '@/shared/ui';
import {
  createInitialSelection,
  isSingleRoute,
  planImport,
  type ImportSelection,
} from '../model/importPlan';
import type { ImportFile } from '../model/readDocument';
import { useSaveImport, type SavedImport } from '../model/useSaveImport';
import { PreviewScreen } from './PreviewScreen';

interface ImportFormProps {
  file: ImportFile;
  onBack: () => void;
  onSaved: (savedImport: SavedImport) => void;
}

/** Holds the rider's choices for one file, and saves them. */
export function ImportForm({ file, onBack, onSaved }: ImportFormProps): ReactElement {
  const { t } = useTranslation();
  const { content } = file;
  const saving = useSaveImport();
  const {
    control,
    formState: { isDirty: isNameEdited },
    handleSubmit,
    reset,
  } = useNameForm(content.name);
  const [selection, setSelection] = useState(() => createInitialSelection(content));
  const plan = useMemo(() => planImport(content, selection), [content, selection]);
  const blockedExit = useDiscardGuard(isNameEdited);

  function changeSelection(changes: Partial<ImportSelection>): void {
    const nextSelection = { ...selection, ...changes };
    setSelection(nextSelection);
    if (!isNameEdited && content.tracks.length > 0 && nextSelection.indexes.length > 0)
      reset({ name: content.tracks[nextSelection.indexes[0]].name });
  }

  function saveImport({ name }: { name: string }): void {
    saving.mutate({ file, plan, routeName: name }, { onSuccess: onSaved });
  }

  return (
    <>
      <PreviewScreen
        content={content}
        selection={selection}
        plan={plan}
        nameControl={control}
        isSaving={saving.isPending}
        onChangeSelection={changeSelection}
        onSave={isSingleRoute(content, plan) ? handleSubmit(saveImport) : () => saveImport(content)}
        onBack={onBack}
      />
      {blockedExit && (
        <DiscardDialog
          {...blockedExit}
          title={t('files.import.discardTitle')}
          message={t('files.import.discardMessage')}
        />
      )}
    </>
  );
}
