import type { ReactElement } from 'react';
import { NewRouteScreen } from '@/pages/routes/new-route/ui/NewRouteScreen';
import type { TrackSummary } from '@/shared/api';
import { sampleTrack } from '../../fixtures/sampleRecords';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

function NewRoute({ tracks }: { tracks: TrackSummary[] }): ReactElement {
  return (
    <NewRouteScreen
      tracks={tracks}
      isPremiumLocked
      onBack={ignoreEvent}
      onDraw={ignoreEvent}
      onImport={ignoreEvent}
      onWriteRoadbook={ignoreEvent}
      onSelectTrack={ignoreEvent}
    />
  );
}

export default {
  'with-tracks': () => <NewRoute tracks={[sampleTrack]} />,
  empty: () => <NewRoute tracks={[]} />,
} satisfies GalleryStates;
