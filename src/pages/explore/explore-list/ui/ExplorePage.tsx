import type { Bounds } from '@dustbook/core/geometry';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useDebounce } from 'use-debounce';
import { useRefreshSharesOnFocus, useShareList } from '@/entities/share';
import { useShareActions } from '@/features/join-share';
import { useInitialCamera, useRiderPosition } from '@/features/locate-rider';
import {
  buildSearchParams,
  buildViewportParams,
  fitCameraToResults,
  type ExploreFilter,
} from '../model/exploreQuery';
import { ExploreScreen } from './ExploreScreen';

const SEARCH_DEBOUNCE_MS = 300;

export function ExplorePage(): ReactElement {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<ExploreFilter>('all');
  const [isMapOpen, setIsMapOpen] = useState(false);
  const [mapBounds, setMapBounds] = useState<Bounds | null>(null);
  const [debouncedText] = useDebounce(searchText, SEARCH_DEBOUNCE_MS);
  const rider = useRiderPosition();
  const initialCamera = useInitialCamera();
  const shareActions = useShareActions();

  const params = buildSearchParams({ searchText: debouncedText, filter, position: rider.position });
  const results = useShareList(params);
  const viewportResults = useShareList({
    ...params,
    ...(mapBounds && buildViewportParams(mapBounds)),
  });
  const refresh = useMutation({ mutationFn: () => results.refetch() });
  useRefreshSharesOnFocus();

  const resultsCamera = fitCameraToResults(
    results.state.status === 'ready' ? results.state.data : []
  );

  function toggleMap(): void {
    setIsMapOpen(!isMapOpen);
    setMapBounds(null);
  }

  return (
    <ExploreScreen
      searchText={searchText}
      filter={filter}
      isMapOpen={isMapOpen}
      results={isMapOpen ? viewportResults : results}
      resultsKey={`${filter}/${debouncedText}`}
      camera={resultsCamera ?? initialCamera}
      rider={rider}
      shareActions={shareActions}
      isRefreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      onChangeSearchText={setSearchText}
      onSelectFilter={setFilter}
      onToggleMap={toggleMap}
      onChangeMapBounds={setMapBounds}
      onCreateShare={() => navigation.navigate('ShareSheet', {})}
    />
  );
}
