import { buildFileName } from '@dustbook/core/file-name';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getListFilesQueryKey, useDeleteFile, type StoredFile } from '@/shared/api';
import { getLoadState } from '@/shared/lib/load-state';
import type { PageProps } from '@/shared/navigation';
import { getServices } from '@/shared/platform';
import { useToast } from '@/shared/ui';
import { fetchFileBytes, listAllFiles } from '../api/storedFiles';
import { StoredFilesScreen } from './StoredFilesScreen';

export function StoredFilesPage({ navigation }: PageProps<'StoredFiles'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const filesQuery = useQuery({
    queryKey: [...getListFilesQueryKey(), 'all'],
    queryFn: ({ signal }) => listAllFiles(signal),
  });
  const download = useMutation({ mutationFn: fetchFileBytes });
  const sharing = useMutation({ mutationFn: getServices().documents.shareDocument });
  const deletion = useDeleteFile({
    mutation: {
      async onSuccess() {
        await filesQuery.refetch();
        toast.showMessage(t('files.stored.deleted'));
      },
    },
  });

  function shareFile(file: StoredFile): void {
    // A callback of `mutate` does not run after the rider has left the page.
    download.mutate(file, {
      onSuccess: (bytes) =>
        sharing.mutate({ name: buildFileName(file.name, file.kind), kind: file.kind, bytes }),
    });
  }

  function getBusyFileId(): string | null {
    if (download.isPending) return download.variables.id;
    return deletion.isPending ? deletion.variables.id : null;
  }

  return (
    <StoredFilesScreen
      filesState={getLoadState(filesQuery)}
      busyFileId={getBusyFileId()}
      onBack={navigation.goBack}
      onImport={() => navigation.replace('Import')}
      onShare={shareFile}
      onDelete={({ id }) => deletion.mutate({ id })}
    />
  );
}
