import type { Fix, RideSummary as RideFigures } from '@dustbook/core/navigation';
import { computeRideScore } from '@dustbook/core/scoring';
import { encodeRideLine } from './resultLines';
import type { TripResult } from './resultRepository';
import type { TripRide } from './resultSchemas';

function measureElapsedS(startT: number, endT: number): number {
  return Math.max(0, Math.round((endT - startT) / 1000));
}

function listWaypointHits({
  waypoints,
  firstOnRouteT,
  firstFixT,
}: RideFigures): TripRide['waypointHits'] {
  const startT = firstOnRouteT ?? firstFixT;
  if (startT === null) return [];
  return waypoints.flatMap(({ order, hitT }) =>
    hitT === null ? [] : [{ order, hitT, elapsedS: measureElapsedS(startT, hitT) }]
  );
}

function measureTripDurationS({ firstOnRouteT, lastOnRouteT, durationS }: RideFigures): number {
  if (firstOnRouteT === null || lastOnRouteT === null) return durationS;
  return measureElapsedS(firstOnRouteT, lastOnRouteT);
}

/**
 * Omits the way to the route and back, which often shows the rider's home. Without route geometry,
 * only a waypoint hit is known to be on the route.
 */
function selectSharedFixes(figures: RideFigures, fixes: readonly Fix[]): Fix[] {
  const hitTimes = listWaypointHits(figures)
    .map(({ hitT }) => hitT)
    .sort((first, second) => first - second);
  const startT = figures.firstOnRouteT ?? hitTimes.at(0);
  const endT = figures.lastOnRouteT ?? hitTimes.at(-1);
  if (startT === undefined || endT === undefined) return [];
  return fixes.filter(({ t }) => t >= startT && t <= endT);
}

/** Computes everything that the results show of a ride, so that reading them needs no points. */
export function buildTripResult(
  tripRouteId: string,
  figures: RideFigures,
  acceptedFixes: readonly Fix[]
): TripResult {
  const { waypointsHit, waypointsTotal, offTrackM, riddenFraction } = figures;
  return {
    tripRouteId,
    waypointScore: computeRideScore(figures, { scoreWaypoints: true }),
    coverageScore: computeRideScore(figures, { scoreWaypoints: false }),
    ride: {
      waypointsHit,
      waypointsTotal,
      offTrackM,
      riddenFraction,
      durationS: measureTripDurationS(figures),
      waypointHits: listWaypointHits(figures),
      line: encodeRideLine(selectSharedFixes(figures, acceptedFixes)),
    },
  };
}
