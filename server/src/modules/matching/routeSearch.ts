import { isAgainstOneway, type RoadEdge, type RoadLocation } from '../road-graph/roadGraph';
import { findShortestPaths, type PathLabel, type ShortestPaths } from '../road-graph/shortestPaths';

/** Noise can place an observation this far behind the previous one without a turnaround. */
const MAX_BACKWARD_STEP_M = 35;
/** A search reaches this much farther than required, so that the next observation can reuse it. */
const SEARCH_RADIUS_RESERVE_M = 60;
const MAX_CACHED_PATH_COUNT = 50_000;

/** The way from one location to another. */
export interface Route {
  /** The length, with the factor for edges against a one-way tag. Negative for a step backward. */
  weightedLengthM: number;
  /** Null when the route stays on one edge. */
  path: PathLabel | null;
}

/** Returns the shortest route without a turnaround, or null when none is within `maxLengthM`. */
export type RouteSearch = (
  from: RoadLocation,
  to: RoadLocation,
  maxLengthM: number
) => Route | null;

/** Consecutive observations mostly start from the same edges, so searches are cached by edge. */
export function createRouteSearch(againstOnewayFactor: number): RouteSearch {
  const cache = new Map<RoadEdge, { radiusM: number; paths: ShortestPaths }>();
  let cachedPathCount = 0;

  function getWeightedLengthM(edge: RoadEdge): number {
    return isAgainstOneway(edge) ? againstOnewayFactor * edge.lengthM : edge.lengthM;
  }

  /** Path costs are distances from the end of `edge`. */
  function findPathsFrom(edge: RoadEdge, radiusM: number): ShortestPaths {
    const cached = cache.get(edge);
    if (cached && cached.radiusM >= radiusM) return cached.paths;
    if (cachedPathCount > MAX_CACHED_PATH_COUNT) {
      cache.clear();
      cachedPathCount = 0;
    }
    const source = { edge, cost: -getWeightedLengthM(edge), previous: null };
    const searchRadiusM = radiusM + SEARCH_RADIUS_RESERVE_M;
    const paths = findShortestPaths([source], getWeightedLengthM, searchRadiusM);
    cache.set(edge, { radiusM: searchRadiusM, paths });
    cachedPathCount += paths.size;
    return paths;
  }

  return (from, to, maxLengthM) => {
    if (from.edge === to.edge && to.distM >= from.distM - MAX_BACKWARD_STEP_M) {
      const lengthM = to.distM - from.distM;
      return lengthM <= maxLengthM ? { weightedLengthM: lengthM, path: null } : null;
    }
    const endEdgesM = from.edge.lengthM - from.distM + to.distM;
    if (endEdgesM > maxLengthM) return null;
    const path = findPathsFrom(from.edge, maxLengthM - endEdgesM).get(to.edge);
    if (!path || endEdgesM + path.cost > maxLengthM) return null;
    return { weightedLengthM: endEdgesM + path.cost, path };
  };
}
