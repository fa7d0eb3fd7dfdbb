import type { ReactElement } from 'react';
import type { ShareList } from '@/entities/share';
import {
  ExploreScreen,
  type ExploreScreenProps,
} from '@/pages/explore/explore-list/ui/ExploreScreen';
import { ApiError, type ExploreItem } from '@/shared/api';
import { LONG_NAME, samplePlace } from '../../fixtures/sampleRecords';
import {
  samplePlaceShare,
  sampleRoadbookShare,
  sampleTrackShare,
} from '../../fixtures/sampleShares';
import { ignoreEvent, type GalleryStates } from '../galleryStates';
import { TabFrame } from '../TabFrame';

const fullShare = { ...sampleTrackShare, id: 'full', name: 'Forest switchbacks', ridersCount: 20 };
const offlineError = new ApiError('offline', 'Network Error');
const rider = {
  position: null,
  isUnavailable: false,
  isRequesting: false,
  requestPosition: ignoreEvent,
};

function createResults(shares: ExploreItem[], error: unknown = null): ShareList {
  const isFailure = error !== null && shares.length === 0;
  return {
    state: isFailure
      ? { status: 'error', error, onRetry: ignoreEvent }
      : { status: 'ready', data: shares },
    error,
    isStale: false,
    hasNextPage: false,
    isLoadingNextPage: false,
    loadNextPage: ignoreEvent,
    refetch: async () => undefined,
  };
}

function Explore(props: Partial<ExploreScreenProps>): ReactElement {
  return (
    <TabFrame tab="Explore">
      <ExploreScreen
        searchText=""
        filter="all"
        isMapOpen={false}
        results={createResults([sampleTrackShare, fullShare, samplePlaceShare])}
        resultsKey=""
        camera={{ center: samplePlace, zoom: 12 }}
        rider={rider}
        shareActions={{
          viewerId: 'viewer',
          joiningShareId: null,
          onOpenShare: ignoreEvent,
          onJoinShare: ignoreEvent,
        }}
        isRefreshing={false}
        onRefresh={ignoreEvent}
        onChangeSearchText={ignoreEvent}
        onSelectFilter={ignoreEvent}
        onToggleMap={ignoreEvent}
        onChangeMapBounds={ignoreEvent}
        onCreateShare={ignoreEvent}
        {...props}
      />
    </TabFrame>
  );
}

export default {
  nearby: () => <Explore />,
  'no-location': () => (
    <Explore
      rider={{ ...rider, isUnavailable: true }}
      results={createResults([
        { ...sampleRoadbookShare, name: LONG_NAME, ridersCount: 20 },
        { ...samplePlaceShare, hasJoined: true },
      ])}
    />
  ),
  map: () => <Explore isMapOpen />,
  loading: () => <Explore results={{ ...createResults([]), state: { status: 'loading' } }} />,
  empty: () => <Explore filter="groups" results={createResults([])} />,
  'no-match': () => <Explore searchText="glacier" results={createResults([])} />,
  error: () => <Explore results={createResults([], { code: 'timeout' })} />,
  offline: () => <Explore results={createResults([], offlineError)} />,
  'failed-refresh': () => <Explore results={createResults([fullShare], offlineError)} />,
} satisfies GalleryStates;
