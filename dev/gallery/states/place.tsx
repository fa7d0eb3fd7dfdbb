import type { ReactElement } from 'react';
import { PlaceDetailScreen } from '@/pages/explore/place-detail/ui/PlaceDetailScreen';
import { usePlaceForm } from '@/pages/explore/place-editor/model/usePlaceForm';
import { PlaceEditorScreen } from '@/pages/explore/place-editor/ui/PlaceEditorScreen';
import type { Place } from '@/shared/api';
import { samplePlace } from '../../fixtures/sampleRecords';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

function Editor({ place }: { place?: Place }): ReactElement {
  const { control, handleSubmit } = usePlaceForm(place);
  return (
    <PlaceEditorScreen
      isNew={!place}
      control={control}
      initialCamera={{ center: samplePlace, zoom: 12 }}
      rider={{
        position: null,
        isUnavailable: true,
        isRequesting: false,
        requestPosition: ignoreEvent,
      }}
      isSaving={false}
      onSave={handleSubmit(ignoreEvent)}
      onBack={ignoreEvent}
    />
  );
}

export default {
  detail: () => (
    <PlaceDetailScreen
      place={samplePlace}
      distanceAwayM={3400}
      onBack={ignoreEvent}
      onEdit={ignoreEvent}
      onShare={ignoreEvent}
      onCopyCoordinates={ignoreEvent}
      onDelete={ignoreEvent}
    />
  ),
  new: () => <Editor />,
  edit: () => <Editor place={samplePlace} />,
} satisfies GalleryStates;
