import type { RoadEdge, RoadLocation } from '../road-graph/roadGraph';
import { ShortestPathSearch, type PathLabel } from '../road-graph/shortestPaths';
import { getEdgeWeight } from './costs';
import type { TrackProfile } from './trackProfile';

/** Noise can place an observation this far behind the previous one without a turnaround. */
const MAX_BACKWARD_STEP_M = 35;
const MAX_CACHED_SEARCH_COUNT = 100;
/** Bounds the time of one match to a few seconds, well below the worker's heartbeat timeout. */
const MAX_EDGE_VISIT_COUNT = 15_000_000;

/** The path from one location to another. */
export interface Route {
  /** Negative for a step backward. */
  lengthM: number;
  /** The length, with `getEdgeWeight` applied to each edge. */
  weightedLengthM: number;
  /** Null when the route stays on one edge. */
  path: PathLabel | null;
}

/** Returns the route of least weighted length without a turnaround, or null beyond the maximum. */
export type RouteSearch = (
  from: RoadLocation,
  to: RoadLocation,
  maxWeightedLengthM: number
) => Route | null;

/** Returns the length of the edges between the first and the last one of `path`. */
function measureInnerEdgesM(path: PathLabel): number {
  let lengthM = 0;
  for (let label = path.previous; label?.previous; label = label.previous) {
    lengthM += label.edge.lengthM;
  }
  return lengthM;
}

/**
 * Consecutive observations mostly start from the same edges, so searches are cached by edge.
 * The result throws once its calls have visited more than `maxVisitCount` edges in total.
 */
export function createRouteSearch(
  profile: TrackProfile,
  maxVisitCount: number = MAX_EDGE_VISIT_COUNT
): RouteSearch {
  const searchesByEdge = new Map<RoadEdge, ShortestPathSearch>();
  let visitCount = 0;

  function getWeightedLengthM(edge: RoadEdge): number {
    visitCount++;
    return getEdgeWeight(profile, edge) * edge.lengthM;
  }

  /** Path costs are weighted distances from the end of `edge`. */
  function getSearch(edge: RoadEdge): ShortestPathSearch {
    const cachedSearch = searchesByEdge.get(edge);
    if (cachedSearch) return cachedSearch;
    if (searchesByEdge.size === MAX_CACHED_SEARCH_COUNT) searchesByEdge.clear();
    const source = { edge, cost: -getWeightedLengthM(edge), previous: null };
    const search = new ShortestPathSearch([source], getWeightedLengthM);
    searchesByEdge.set(edge, search);
    return search;
  }

  return (from, to, maxWeightedLengthM) => {
    visitCount++;
    if (visitCount > maxVisitCount) {
      throw new RangeError(
        `The track is too scattered to match: the route search exceeds maxVisitCount=${maxVisitCount}`
      );
    }
    const lastWeight = getEdgeWeight(profile, to.edge);
    if (from.edge === to.edge && to.distM >= from.distM - MAX_BACKWARD_STEP_M) {
      const lengthM = to.distM - from.distM;
      const weightedLengthM = lastWeight * lengthM;
      return weightedLengthM <= maxWeightedLengthM
        ? { lengthM, weightedLengthM, path: null }
        : null;
    }

    const firstEdgeM = from.edge.lengthM - from.distM;
    const weightedEndsM = getEdgeWeight(profile, from.edge) * firstEdgeM + lastWeight * to.distM;
    if (weightedEndsM > maxWeightedLengthM) return null;
    const path = getSearch(from.edge).findPath(to.edge, maxWeightedLengthM - weightedEndsM);
    if (!path) return null;
    const lengthM = firstEdgeM + measureInnerEdgesM(path) + to.distM;
    return { lengthM, weightedLengthM: weightedEndsM + path.cost, path };
  };
}
