import { isAgainstOneway, type RoadEdge, type RoadLocation } from '../road-graph/roadGraph';
import { ShortestPathSearch, type PathLabel } from '../road-graph/shortestPaths';

/** Noise can place an observation this far behind the previous one without a turnaround. */
const MAX_BACKWARD_STEP_M = 35;
const MAX_CACHED_SEARCH_COUNT = 100;

/** The path from one location to another. */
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
  const searchesByEdge = new Map<RoadEdge, ShortestPathSearch>();

  function getWeightedLengthM(edge: RoadEdge): number {
    return isAgainstOneway(edge) ? againstOnewayFactor * edge.lengthM : edge.lengthM;
  }

  /** Path costs are distances from the end of `edge`. */
  function getSearch(edge: RoadEdge): ShortestPathSearch {
    const cachedSearch = searchesByEdge.get(edge);
    if (cachedSearch) return cachedSearch;
    if (searchesByEdge.size === MAX_CACHED_SEARCH_COUNT) searchesByEdge.clear();
    const source = { edge, cost: -getWeightedLengthM(edge), previous: null };
    const search = new ShortestPathSearch([source], getWeightedLengthM);
    searchesByEdge.set(edge, search);
    return search;
  }

  return (from, to, maxLengthM) => {
    if (from.edge === to.edge && to.distM >= from.distM - MAX_BACKWARD_STEP_M) {
      const lengthM = to.distM - from.distM;
      return lengthM <= maxLengthM ? { weightedLengthM: lengthM, path: null } : null;
    }
    const endEdgesM = from.edge.lengthM - from.distM + to.distM;
    if (endEdgesM > maxLengthM) return null;
    const path = getSearch(from.edge).findPath(to.edge, maxLengthM - endEdgesM);
    return path && { weightedLengthM: endEdgesM + path.cost, path };
  };
}
