import { TrackDetailScreen } from '@/pages/routes/track-detail/ui/TrackDetailScreen';
import { sampleRoute, sampleTrack } from '../../fixtures/sampleRecords';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

export default {
  ready: () => (
    <TrackDetailScreen
      track={sampleTrack}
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
  ),
} satisfies GalleryStates;
