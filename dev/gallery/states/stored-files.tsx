import type { ReactElement } from 'react';
import { StoredFilesScreen } from '@/pages/routes/stored-files/ui/StoredFilesScreen';
import type { StoredFile } from '@/shared/api';
import type { LoadState } from '@/shared/lib/load-state';
import { LONG_NAME, sampleTrack } from '../../fixtures/sampleRecords';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

const { createdAt } = sampleTrack;
const files: StoredFile[] = [
  { id: '1', name: 'High pass traverse.pdf', kind: 'pdf', sizeBytes: 184_000, createdAt },
  { id: '2', name: `${LONG_NAME}.gpx`, kind: 'gpx', sizeBytes: 5_400_000, createdAt },
  { id: '3', name: 'Club rally.openrally.gpx', kind: 'openrally', sizeBytes: 912_000, createdAt },
];

function StoredFiles(filesState: LoadState<StoredFile[]>): ReactElement {
  return (
    <StoredFilesScreen
      filesState={filesState}
      busyFileId={null}
      onBack={ignoreEvent}
      onImport={ignoreEvent}
      onShare={ignoreEvent}
      onDelete={ignoreEvent}
    />
  );
}

export default {
  ready: () => <StoredFiles status="ready" data={files} />,
  empty: () => <StoredFiles status="ready" data={[]} />,
  loading: () => <StoredFiles status="loading" />,
  offline: () => <StoredFiles status="error" error={{ code: 'offline' }} onRetry={ignoreEvent} />,
} satisfies GalleryStates;
