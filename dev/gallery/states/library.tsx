import type { ReactElement } from 'react';
import { LibraryScreen, type LibraryScreenProps } from '@/pages/routes/library/ui/LibraryScreen';
import {
  LONG_NAME,
  sampleDraftRoute,
  samplePlace,
  sampleRoadbookOnlyRoute,
  sampleRoute,
  sampleTrack,
} from '../../fixtures/sampleRecords';
import { createSampleRide, sampleRiddenRoute } from '../../fixtures/sampleRides';
import { ignoreEvent, type GalleryStates } from '../galleryStates';
import { TabFrame } from '../TabFrame';

const routes = [sampleRoute, sampleRoadbookOnlyRoute, { ...sampleDraftRoute, name: LONG_NAME }];

function Library(props: Partial<LibraryScreenProps>): ReactElement {
  return (
    <TabFrame tab="Routes">
      <LibraryScreen
        filter="route"
        listState={{
          status: 'ready',
          data: routes.map((summary) => ({ recordType: 'route', summary })),
        }}
        sync={{ status: 'synced', waitingCount: 0, refusedCount: 0, onPress: ignoreEvent }}
        isRefreshing={false}
        onRefresh={ignoreEvent}
        onSelectFilter={ignoreEvent}
        onOpenItem={ignoreEvent}
        onImport={ignoreEvent}
        onNewRoute={ignoreEvent}
        onRecordRide={ignoreEvent}
        onAddPlace={ignoreEvent}
        {...props}
      />
    </TabFrame>
  );
}

export default {
  routes: () => <Library />,
  empty: () => <Library listState={{ status: 'ready', data: [] }} />,
  loading: () => <Library listState={{ status: 'loading' }} />,
  error: () => (
    <Library listState={{ status: 'error', error: { code: 'offline' }, onRetry: ignoreEvent }} />
  ),
  offline: () => (
    <Library sync={{ status: 'offline', waitingCount: 3, refusedCount: 0, onPress: ignoreEvent }} />
  ),
  tracks: () => (
    <Library
      filter="track"
      listState={{ status: 'ready', data: [{ recordType: 'track', summary: sampleTrack }] }}
    />
  ),
  places: () => (
    <Library
      filter="place"
      listState={{ status: 'ready', data: [{ recordType: 'place', summary: samplePlace }] }}
    />
  ),
  rides: () => {
    const rides = [
      createSampleRide(sampleRiddenRoute, 19_000),
      { ...createSampleRide(sampleRiddenRoute, 9000), name: LONG_NAME },
      createSampleRide(null, 14_000),
    ];
    return (
      <Library
        filter="ride"
        listState={{
          status: 'ready',
          data: rides.map((summary) => ({ recordType: 'ride', summary })),
        }}
      />
    );
  },
  'no-tracks': () => <Library filter="track" listState={{ status: 'ready', data: [] }} />,
  'no-places': () => <Library filter="place" listState={{ status: 'ready', data: [] }} />,
  'no-rides': () => <Library filter="ride" listState={{ status: 'ready', data: [] }} />,
} satisfies GalleryStates;
