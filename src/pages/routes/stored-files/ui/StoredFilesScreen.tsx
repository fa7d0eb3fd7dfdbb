import Files from 'lucide-react-native/icons/files';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StoredFile } from '@/shared/api';
import { spacing } from '@/shared/config';
import type { LoadState } from '@/shared/lib/load-state';
import {
  AppText,
  Button,
  ConfirmDialog,
  EmptyState,
  ErrorState,
  RecyclingList,
  SectionRow,
  Skeleton,
  StackLayout,
} from '@/shared/ui';
import { StoredFileRow } from './StoredFileRow';

interface StoredFilesScreenProps {
  filesState: LoadState<StoredFile[]>;
  /** The file that is being downloaded or deleted. */
  busyFileId: string | null;
  onBack: () => void;
  onImport: () => void;
  onShare: (file: StoredFile) => void;
  onDelete: (file: StoredFile) => void;
}

export function StoredFilesScreen({
  filesState,
  busyFileId,
  onBack,
  onImport,
  onShare,
  onDelete,
}: StoredFilesScreenProps): ReactElement {
  const { t } = useTranslation();
  const [fileToDelete, setFileToDelete] = useState<StoredFile | null>(null);
  const hasFiles = filesState.status === 'ready' && filesState.data.length > 0;
  return (
    <StackLayout title={t('files.stored.title')} onBack={onBack} isScrollable={!hasFiles}>
      {filesState.status === 'loading' && <Skeleton shape="row" />}
      {filesState.status === 'error' && (
        <ErrorState error={filesState.error} onRetry={filesState.onRetry} />
      )}
      {filesState.status === 'ready' && !hasFiles && (
        <EmptyState
          icon={Files}
          title={t('files.stored.emptyTitle')}
          message={t('files.stored.emptyMessage')}
        >
          <Button label={t('files.import.title')} onPress={onImport} />
        </EmptyState>
      )}
      {hasFiles && (
        <RecyclingList
          data={filesState.data}
          extraData={busyFileId}
          contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: spacing['2xl'] }}
          keyExtractor={(file) => file.id}
          ListHeaderComponent={
            <AppText color="secondary" className="pb-lg">
              {t('files.stored.description')}
            </AppText>
          }
          renderItem={({ item, index }) => (
            <SectionRow index={index} rowCount={filesState.data.length}>
              <StoredFileRow
                file={item}
                isBusy={item.id === busyFileId}
                onShare={() => onShare(item)}
                onDelete={() => setFileToDelete(item)}
              />
            </SectionRow>
          )}
        />
      )}
      {fileToDelete && (
        <ConfirmDialog
          isDestructive
          title={t('routes.deleteTitle', { name: fileToDelete.name })}
          message={t('files.stored.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            onDelete(fileToDelete);
            setFileToDelete(null);
          }}
          onCancel={() => setFileToDelete(null)}
        />
      )}
    </StackLayout>
  );
}
