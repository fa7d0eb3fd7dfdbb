import type { ReactElement } from 'react';
import type { ShareDialogControl } from '@/pages/explore/share-detail/model/useShareDialog';
import { EndedShareScreen } from '@/pages/explore/share-detail/ui/EndedShareScreen';
import { ShareDetailScreen } from '@/pages/explore/share-detail/ui/ShareDetailScreen';
import type { ShareDetail } from '@/shared/api';
import { LONG_NAME } from '../../fixtures/sampleRecords';
import {
  samplePlaceShare,
  sampleRoadbookShare,
  sampleTrackShare,
} from '../../fixtures/sampleShares';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

function Detail({
  openDialog = null,
  ...shareFields
}: Partial<ShareDetail & Pick<ShareDialogControl, 'openDialog'>>): ReactElement {
  return (
    <ShareDetailScreen
      share={{ ...sampleTrackShare, ...shareFields }}
      viewerId="viewer"
      dialog={{
        openDialog,
        isBusy: false,
        onChangeDialog: ignoreEvent,
        onLeave: ignoreEvent,
        onReport: ignoreEvent,
        onBlock: ignoreEvent,
      }}
      isBusy={false}
      onBack={ignoreEvent}
      onJoin={ignoreEvent}
      onOpenCopy={ignoreEvent}
      onEdit={ignoreEvent}
      onCopyCoordinates={ignoreEvent}
    />
  );
}

export default {
  track: () => <Detail />,
  full: () => <Detail name={LONG_NAME} ridersCount={20} />,
  own: () => <Detail ownerId="viewer" />,
  leave: () => <Detail hasJoined openDialog="leave" />,
  report: () => <Detail openDialog="report" />,
  place: () => <Detail {...samplePlaceShare} />,
  'roadbook-only': () => <Detail {...sampleRoadbookShare} hasJoined />,
  ended: () => <EndedShareScreen onBack={ignoreEvent} />,
} satisfies GalleryStates;
