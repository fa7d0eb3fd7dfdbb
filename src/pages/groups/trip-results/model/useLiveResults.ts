import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useGetTripResults, type TripResults } from '@/shared/api';
import { useLastSyncTimeMs } from '@/shared/session';

const SCORING_POLL_INTERVAL_MS = 1500;

/** Polls while a ride awaits its score, and refetches after each sync, which can upload a ride. */
export function useLiveResults(tripId: string): UseQueryResult<TripResults> {
  const lastSyncTimeMs = useLastSyncTimeMs();
  const resultsQuery = useGetTripResults(tripId, {
    query: {
      refetchInterval({ state: { data, error } }) {
        const isScoring = data?.riders.some((rider) => rider.isScoring);
        return isScoring && !error ? SCORING_POLL_INTERVAL_MS : false;
      },
    },
  });
  const { refetch } = resultsQuery;
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch, lastSyncTimeMs]);
  return resultsQuery;
}
