import type { ReactElement } from 'react';
import {
  BlockedRidersScreen,
  type BlockedRidersScreenProps,
} from '@/pages/explore/blocked-riders/ui/BlockedRidersScreen';
import { LONG_NAME } from '../../fixtures/sampleRecords';
import { ignoreEvent, type GalleryStates } from '../galleryStates';

const riders = ['Ingrid Moe', LONG_NAME].map((displayName) => ({ id: displayName, displayName }));

function BlockedRiders({ state }: Pick<BlockedRidersScreenProps, 'state'>): ReactElement {
  return (
    <BlockedRidersScreen
      state={state}
      unblockingRiderId={null}
      onUnblock={ignoreEvent}
      onEndReached={ignoreEvent}
      onBack={ignoreEvent}
    />
  );
}

export default {
  ready: () => <BlockedRiders state={{ status: 'ready', data: riders }} />,
  empty: () => <BlockedRiders state={{ status: 'ready', data: [] }} />,
  loading: () => <BlockedRiders state={{ status: 'loading' }} />,
  offline: () => (
    <BlockedRiders state={{ status: 'error', error: { code: 'offline' }, onRetry: ignoreEvent }} />
  ),
} satisfies GalleryStates;
