import { measurePath } from '../geometry';
import type { RoutePoint, RouteSegment, Surface } from './route';

/** Elevation changes below this value are GPS noise. */
const MIN_ELEVATION_CHANGE_M = 5;

export interface RouteStatistics {
  distanceM: number;
  /** Leaves out the `unknown` surface. Null when no part of the route has road data. */
  offroadPct: number | null;
  /** Null when no point has an elevation. */
  climbM: number | null;
  surfaceDistancesM: Record<Surface, number>;
}

export function computeClimbM(points: readonly Pick<RoutePoint, 'ele'>[]): number | null {
  let referenceM: number | null = null;
  let climbM = 0;
  for (const { ele } of points) {
    if (ele === null) continue;
    referenceM ??= ele;
    if (Math.abs(ele - referenceM) < MIN_ELEVATION_CHANGE_M) continue;
    climbM += Math.max(0, ele - referenceM);
    referenceM = ele;
  }
  return referenceM === null ? null : Math.round(climbM);
}

/** Without geometry, the distance is that of the last note. */
export function computeRouteStatistics({
  geometry,
  segments,
  notes,
}: {
  geometry: readonly RoutePoint[];
  segments: readonly RouteSegment[];
  notes: readonly { totalDistM: number }[];
}): RouteStatistics {
  const { distancesM, lengthM } = measurePath(geometry);
  const surfaceDistancesM = { paved: 0, track: 0, trail: 0, off_piste: 0, unknown: 0 };
  for (const { fromIdx, toIdx, surface } of segments) {
    surfaceDistancesM[surface] += distancesM[toIdx] - distancesM[fromIdx];
  }
  const offroadM = surfaceDistancesM.track + surfaceDistancesM.trail + surfaceDistancesM.off_piste;
  const knownM = offroadM + surfaceDistancesM.paved;
  return {
    distanceM: geometry.length > 0 ? lengthM : (notes.at(-1)?.totalDistM ?? 0),
    offroadPct: knownM === 0 ? null : (100 * offroadM) / knownM,
    climbM: computeClimbM(geometry),
    surfaceDistancesM,
  };
}
