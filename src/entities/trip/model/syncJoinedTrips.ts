import { getTripRoute, listTrips, TRANSFER_TIMEOUT_MS, type RequestOptions } from '@/shared/api';
import { fetchAllPages } from '@/shared/lib/pagination';
import type { TripStore } from './tripStore';

/**
 * Stores the joined trips and downloads each missing or stale route, the latest trip first. A failed
 * download does not stop the others; the promise then rejects with the first error.
 */
export async function syncJoinedTrips(store: TripStore, options: RequestOptions): Promise<void> {
  await store.replaceTrips(await fetchAllPages((cursor) => listTrips({ cursor }, options)));

  const pendingTrips = (await store.listTrips())
    .filter(({ trip, routeStatus }) => trip.routeId !== null && routeStatus !== 'current')
    .map(({ trip }) => trip)
    .sort((first, second) => Date.parse(second.date) - Date.parse(first.date));
  const errors: unknown[] = [];
  for (const { id } of pendingTrips) {
    try {
      const route = await getTripRoute(id, { ...options, timeoutMs: TRANSFER_TIMEOUT_MS });
      await store.saveRoute(id, route);
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}
