import type { StoredTrip } from '@/entities/trip';
import type { Trip } from '@/shared/api';

export interface RouteAvailability {
  status: 'saved' | 'saving' | 'stale' | 'missing' | 'deleted';
  canNavigate: boolean;
}

export function getRouteAvailability(
  trip: Trip,
  storedStatus: StoredTrip['routeStatus'],
  isSyncing: boolean
): RouteAvailability {
  if (trip.routeId === null) return { status: 'deleted', canNavigate: false };
  if (storedStatus === 'current') return { status: 'saved', canNavigate: true };
  return { status: isSyncing ? 'saving' : storedStatus, canNavigate: storedStatus === 'stale' };
}
