import {
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { getDefaultConnection, type TripRoute } from '@/shared/api';
import {
  getDeviceStorage,
  useLastSyncTimeMs,
  useSession,
  type ActiveSession,
} from '@/shared/session';
import { syncJoinedTrips } from './syncJoinedTrips';
import { TripStore, type StoredTrip } from './tripStore';

const STORED_TRIPS_QUERY_KEY = 'storedTrips';
const TRIP_SYNC_QUERY_KEY = 'tripSync';
const BACKGROUND_SYNC_INTERVAL_MS = 5 * 60_000;

const storesBySession = new WeakMap<ActiveSession, TripStore>();

function getTripStore(session: ActiveSession, queryClient: QueryClient): TripStore {
  const existingStore = storesBySession.get(session);
  if (existingStore) return existingStore;
  const store = new TripStore(getDeviceStorage(), session.userId);
  store.addListener(() => restartQuery(queryClient, STORED_TRIPS_QUERY_KEY));
  session.addCloseHandler(() => store.closeStore());
  storesBySession.set(session, store);
  return store;
}

/** `invalidateQueries` alone lets a query's first run continue, although its data is already stale. */
async function restartQuery(queryClient: QueryClient, key: string): Promise<void> {
  await queryClient.cancelQueries({ queryKey: [key] });
  await queryClient.invalidateQueries({ queryKey: [key] });
}

/** Reads a joined trip's route without the network. Resolves to null when it is not on this phone. */
export function readTripRoute(userId: string, tripId: string): Promise<TripRoute | null> {
  return new TripStore(getDeviceStorage(), userId).readRoute(tripId);
}

/** Lists the joined trips that are on this phone, without the network. */
export function useStoredTrips(): UseQueryResult<StoredTrip[]> {
  const session = useSession();
  const store = getTripStore(session, useQueryClient());
  return useQuery({
    queryKey: [STORED_TRIPS_QUERY_KEY, session.userId],
    queryFn: () => store.listTrips(),
  });
}

/** Syncs the joined trips when the caller mounts, and returns the state of that sync. */
export function useTripSync(): UseQueryResult<null> {
  const session = useSession();
  const store = getTripStore(session, useQueryClient());
  return useQuery({
    queryKey: [TRIP_SYNC_QUERY_KEY, session.userId],
    async queryFn({ signal }) {
      await syncJoinedTrips(store, { connection: getDefaultConnection(), signal });
      return null;
    },
  });
}

/** Syncs the joined trips at the start, and after a sync of own data, which shows that there is signal. */
export function useBackgroundTripSync(): void {
  const { isError, dataUpdatedAt, refetch } = useTripSync();
  const lastSyncTimeMs = useLastSyncTimeMs();
  const syncIfDue = useEffectEvent(() => {
    const isDue = isError || Date.now() - dataUpdatedAt > BACKGROUND_SYNC_INTERVAL_MS;
    if (isDue) void refetch({ cancelRefetch: false });
  });
  useEffect(() => syncIfDue(), [lastSyncTimeMs]);
}

export function restartTripSync(queryClient: QueryClient): Promise<void> {
  return restartQuery(queryClient, TRIP_SYNC_QUERY_KEY);
}
