import FileSearch from 'lucide-react-native/icons/file-search';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ProgressBar, StackLayout } from '@/shared/ui';
import type { ImportFile, ReadingState } from '../model/readDocument';

interface ReadingScreenProps {
  state: ReadingState;
  onBack: () => void;
  onPickFile: () => void;
  onCancel: () => void;
  onPreviewFile: (file: ImportFile) => void;
}

function ReadingContent({
  state,
  onPickFile,
  onCancel,
  onPreviewFile,
}: ReadingScreenProps): ReactElement {
  const { t } = useTranslation();
  if (state.status === 'idle')
    return (
      <EmptyState
        icon={FileUp}
        title={t('files.import.chooseTitle')}
        message={t('files.import.chooseMessage')}
      >
        <Button label={t('files.import.choose')} onPress={onPickFile} />
      </EmptyState>
    );
  if (state.status === 'reading')
    return (
      <EmptyState icon={FileSearch} title={t('files.import.reading')} message={state.fileName}>
        <ProgressBar label={t('files.import.reading')} fraction={state.progress} />
        <Button
          variant="outlined"
          label={t('common.cancel')}
          onPress={onCancel}
          className="mt-lg"
        />
      </EmptyState>
    );

  const { cause, fittingFile } = state;
  const message = fittingFile
    ? t('files.import.fittingMessage', { count: fittingFile.content.tracks.length })
    : t(`files.import.failures.${cause}.message`);
  return (
    <EmptyState
      icon={FileX}
      tone="danger"
      title={t(`files.import.failures.${cause}.title`)}
      message={message}
    >
      {fittingFile && (
        <Button
          label={t('files.import.chooseFittingTrack')}
          onPress={() => onPreviewFile(fittingFile)}
        />
      )}
      <Button
        variant={fittingFile ? 'outlined' : 'accent'}
        label={t('files.import.chooseAnother')}
        onPress={onPickFile}
      />
    </EmptyState>
  );
}

/** Import before its preview: choosing a file, reading it, and each refusal. */
export function ReadingScreen(props: ReadingScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StackLayout title={t('files.import.title')} onBack={props.onBack}>
      <ReadingContent {...props} />
    </StackLayout>
  );
}
