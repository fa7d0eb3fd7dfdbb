import type { ReactElement } from 'react';
import { TrackDetailScreen } from '@/pages/routes/track-detail/ui/TrackDetailScreen';
import type { Track } from '@/shared/api';
import { LONG_NAME, sampleRoute, sampleTrack } from '../../fixtures/sampleRecords';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

function TrackDetail({ track }: { track: Track }): ReactElement {
  return (
    <TrackDetailScreen
      track={track}
      routes={[sampleRoute]}
      isCreatingRoute={false}
      onBack={ignoreEvent}
      onShare={ignoreEvent}
      onOpenEditor={ignoreEvent}
      onOpenRoute={ignoreEvent}
      onCreateRoute={ignoreEvent}
      onRename={ignoreEvent}
      onDelete={ignoreEvent}
    />
  );
}

export default {
  ready: () => <TrackDetail track={sampleTrack} />,
  'long-name': () => (
    <TrackDetail track={{ ...sampleTrack, name: LONG_NAME, source: 'recorded' }} />
  ),
} satisfies GalleryStates;
