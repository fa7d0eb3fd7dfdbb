import { useMemo } from 'react';
import { useSummaries } from '@/shared/session';

export const TARGET_TYPES = ['route', 'track', 'place'] as const;

/** An own record that can be shared. */
export interface ShareTarget {
  recordType: (typeof TARGET_TYPES)[number];
  id: string;
  name: string;
  createdAt: string;
  /** Absent for a place. */
  distanceM?: number;
  /** Present for a route. */
  noteCount?: number;
}

/** Returns the newest record first. A copy of another rider's share cannot be shared again. */
export function useShareTargets(): ShareTarget[] {
  const routes = useSummaries('route');
  const tracks = useSummaries('track');
  const places = useSummaries('place');

  return useMemo(() => {
    const lineTargets = [
      ...routes.map((route) => ({ ...route, recordType: 'route' as const })),
      ...tracks.map((track) => ({ ...track, recordType: 'track' as const })),
    ];
    return [
      ...lineTargets.filter(({ sourceShareId }) => sourceShareId === null),
      ...places.map((place) => ({ ...place, recordType: 'place' as const })),
    ].sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  }, [routes, tracks, places]);
}
