import type { ReactElement } from 'react';
import { ExportSheet, type ExportSheetProps } from '@/pages/routes/route-export/ui/ExportSheet';
import { ApiError } from '@/shared/api';
import {
  sampleDraftRoute,
  sampleRoadbookOnlyRoute,
  sampleRoute,
} from '../../fixtures/sampleRecords';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

function Export(props: Partial<ExportSheetProps>): ReactElement {
  return (
    <ExportSheet
      routeState={{ status: 'ready', data: sampleRoute }}
      isOffline={false}
      isExporting={false}
      error={null}
      onExport={ignoreEvent}
      onClearError={ignoreEvent}
      onClose={ignoreEvent}
      {...props}
    />
  );
}

export default {
  ready: () => <Export />,
  exporting: () => <Export isExporting />,
  'draft-offline': () => (
    <Export isOffline routeState={{ status: 'ready', data: sampleDraftRoute }} />
  ),
  'roadbook-only': () => <Export routeState={{ status: 'ready', data: sampleRoadbookOnlyRoute }} />,
  failed: () => <Export error={new ApiError('timeout', 'The request timed out')} />,
  loading: () => <Export routeState={{ status: 'loading' }} />,
} satisfies GalleryStates;
