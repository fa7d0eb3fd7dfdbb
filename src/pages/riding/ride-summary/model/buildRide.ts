import { MAX_RIDE_POINT_COUNT } from '@dustbook/core/limits';
import { listAcceptedFixes, summarizeRide } from '@dustbook/core/navigation';
import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';
import type { RideSession } from '@/entities/ride';
import type { Ride, RidePoint } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { encodeOutline } from '@/shared/lib/lines';

/** Sorts and deduplicates by time, and thins evenly to the number of points that the server accepts. */
function selectRidePoints(fixes: readonly RidePoint[]): RidePoint[] {
  const uniqueFixes = [...new Map(fixes.map((fix) => [fix.t, fix])).values()];
  const step = Math.ceil(uniqueFixes.length / MAX_RIDE_POINT_COUNT);
  return uniqueFixes
    .sort((first, second) => first.t - second.t)
    .filter((_fix, index) => index % step === 0);
}

/**
 * Computes the figures from all logged fixes, as the server does, so that late ones count too.
 * Returns null when no fix is usable.
 */
export function buildRide(
  { userId, header, preparedRoute }: Pick<RideSession, 'userId' | 'header' | 'preparedRoute'>,
  fixes: readonly RidePoint[]
): Ride | null {
  const points = selectRidePoints(fixes);
  const { firstFixT, firstOnRouteT, lastOnRouteT, ...figures } = summarizeRide(
    preparedRoute,
    points
  );
  if (firstFixT === null) return null;
  const { rideId, route } = header;
  const startTime = dayjs(firstFixT);
  return {
    ...figures,
    id: rideId,
    userId,
    contentId: randomUUID(),
    name: route?.name ?? i18n.t('riding.recordingName', { date: startTime.format('D MMMM YYYY') }),
    routeId: route?.routeId ?? null,
    routeVersion: route?.version ?? null,
    routeName: route?.name ?? null,
    tripId: route?.tripId ?? null,
    startedAt: startTime.toISOString(),
    scoredBy: 'phone',
    points,
    pointCount: points.length,
    outline: encodeOutline(listAcceptedFixes(points)),
  };
}
