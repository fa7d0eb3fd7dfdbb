import type { RideSummary } from '@dustbook/core/navigation';
import dayjs from 'dayjs';
import { randomUUID } from 'expo-crypto';
import type { RideSession } from '@/entities/ride';
import type { Ride, RidePoint } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { encodeOutline } from '@/shared/lib/lines';

/** `acceptedPoints` and `summary` are those of `points`. Returns null when no point is usable. */
export function buildRide(
  { userId, header }: Pick<RideSession, 'userId' | 'header'>,
  points: RidePoint[],
  acceptedPoints: RidePoint[],
  summary: RideSummary
): Ride | null {
  const { firstFixT, firstOnRouteT, lastOnRouteT, ...figures } = summary;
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
    outline: encodeOutline(acceptedPoints),
  };
}
