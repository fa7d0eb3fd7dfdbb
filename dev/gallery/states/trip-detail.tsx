import type { ReactElement } from 'react';
import {
  TripDetailScreen,
  type TripDetailScreenProps,
} from '@/pages/groups/trip-detail/ui/TripDetailScreen';
import {
  sampleMemberId,
  sampleOrganiserId,
  sampleTrip,
  sampleUnrankedResults,
} from '../../fixtures/sampleGroups';
import { LONG_NAME } from '../../fixtures/sampleRecords';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

const roadbookOnlyTrip = {
  ...sampleUnrankedResults.trip,
  name: LONG_NAME,
  roadbookOnly: true,
  outline: '',
  offroadPct: null,
};

function TripDetail(props: Partial<TripDetailScreenProps>): ReactElement {
  return (
    <TripDetailScreen
      trip={sampleTrip}
      viewerId={sampleMemberId}
      routeAvailability={{ status: 'saved', canNavigate: true }}
      refreshError={null}
      isJoining={false}
      packStatus={null}
      isPremiumLocked={false}
      onOpenOfflinePack={ignoreEvent}
      onJoin={ignoreEvent}
      onLeave={ignoreEvent}
      onDelete={ignoreEvent}
      onRetryDownload={ignoreEvent}
      onEdit={ignoreEvent}
      onNavigate={ignoreEvent}
      onOpenResults={ignoreEvent}
      onBack={ignoreEvent}
      {...props}
    />
  );
}

export default {
  organiser: () => <TripDetail viewerId={sampleOrganiserId} />,
  'not-joined': () => <TripDetail trip={roadbookOnlyTrip} viewerId="other-member" />,
  'free-rider': () => <TripDetail isPremiumLocked />,
  offline: () => <TripDetail refreshError={{ code: 'offline' }} packStatus="ready" />,
  'download-failed': () => (
    <TripDetail routeAvailability={{ status: 'missing', canNavigate: false }} />
  ),
} satisfies GalleryStates;
