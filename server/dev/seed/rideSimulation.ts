import { getPositionAtDistance, measurePath, type Position } from '@dustbook/core/geometry';
import { prepareRoute, summarizeRide } from '@dustbook/core/navigation';
import type { RideInput, RidePoint } from '../../src/modules/rides/schemas';

type RideLinks = Pick<RideInput, 'routeId' | 'routeVersion' | 'routeName' | 'tripId'>;

/** Returns one fix per second along `line`, at a constant speed. */
export function simulateFixes(
  line: readonly Position[],
  { startT, speedMps }: { startT: number; speedMps: number }
): RidePoint[] {
  const path = measurePath(line);
  return Array.from({ length: Math.round(path.lengthM / speedMps) + 1 }, (_, elapsedS) => {
    const { lat, lon } = getPositionAtDistance(path, elapsedS * speedMps);
    const t = startT + elapsedS * 1000;
    return { lat, lon, ele: null, t, accuracyM: 5, speedMps, headingDeg: null };
  });
}

/** The figures are those of an empty ride, until the server scores `points`. */
export function buildUnscoredRide(
  name: string,
  { routeId, routeVersion, routeName, tripId }: RideLinks,
  points: RidePoint[]
): RideInput {
  const startedAt = new Date(points[0].t).toISOString();
  const figures = summarizeRide(prepareRoute(null), []);
  return { ...figures, name, routeId, routeVersion, routeName, tripId, startedAt, points };
}
