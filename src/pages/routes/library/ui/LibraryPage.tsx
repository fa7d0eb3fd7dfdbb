import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, type ReactElement } from 'react';
import { useSyncBannerProps } from '@/entities/sync-queue';
import type { TabParams } from '@/shared/navigation';
import { useSession, useSyncState } from '@/shared/session';
import { useLibraryItems, type LibraryItem } from '../model/libraryItems';
import { LibraryScreen, type LibraryScreenProps } from './LibraryScreen';

export function LibraryPage({
  route,
  navigation: tabNavigation,
}: BottomTabScreenProps<TabParams, 'Routes'>): ReactElement {
  const navigation = useNavigation();
  const filter = route.params?.filter ?? 'route';
  const items = useLibraryItems(filter);
  const sync = useSyncState();
  const syncBannerProps = useSyncBannerProps();
  const refresh = useMutation({ mutationFn: useSession().requestSync });

  function getListState(): LibraryScreenProps['listState'] {
    if (sync.hasPulled || items.length > 0) return { status: 'ready', data: items };
    const isFirstSyncRunning = sync.status === 'starting' || sync.status === 'slow';
    if (isFirstSyncRunning || refresh.isPending) return { status: 'loading' };
    return { status: 'error', error: { code: sync.status }, onRetry: () => refresh.mutate() };
  }

  const openItem = useCallback(
    ({ recordType, summary: { id } }: LibraryItem) => {
      if (recordType === 'route') navigation.navigate('RouteDetail', { routeId: id });
      else if (recordType === 'track') navigation.navigate('TrackDetail', { trackId: id });
      else if (recordType === 'ride') navigation.navigate('RideDetail', { rideId: id });
      else navigation.navigate('PlaceDetail', { placeId: id });
    },
    [navigation]
  );

  return (
    <LibraryScreen
      filter={filter}
      listState={getListState()}
      sync={syncBannerProps}
      isRefreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      onSelectFilter={(newFilter) => tabNavigation.setParams({ filter: newFilter })}
      onOpenItem={openItem}
      onImport={() => navigation.navigate('Import')}
      onNewRoute={() => navigation.navigate('NewRoute')}
      onRecordRide={() => navigation.navigate('Ride', {})}
      onAddPlace={() => navigation.navigate('PlaceEditor', {})}
    />
  );
}
