import { computeBounds, measureDistanceM } from '@dustbook/core/geometry';
import { MAX_ROUTED_LEG_LENGTH_M } from '@dustbook/core/limits';
import type { Queryable } from '../../common/database/database';
import { InvalidRequestError } from '../../common/errors';
import { expandBounds } from '../road-graph/corridor';
import { loadCoverageTest } from '../road-graph/coverage';
import { listWays } from '../road-graph/repository';
import { buildRoadGraph } from '../road-graph/roadGraph';
import { decodeWays, type EncodedWay } from '../road-graph/roadWays';
import { findLegEnds, findLegPath, type LegPath } from './legPath';
import type { LegRoute, LegRouteInput } from './schemas';

/** Around the control points. The wide margin finds the way around a mountain or a lake. */
const SEARCH_MARGINS_M = [4000, 20_000];
/** Bounds the time for which one request occupies the process. */
const MAX_WAY_COUNT = 100_000;

function createLegTooLongError(message: string): InvalidRequestError {
  return new InvalidRequestError('leg_too_long', message, { maxLengthM: MAX_ROUTED_LEG_LENGTH_M });
}

/** Widens the search area until a path connects the roads nearest to both control points. */
async function searchLegPath(database: Queryable, leg: LegRouteInput): Promise<LegPath | null> {
  let path: LegPath | null = null;
  let ways: EncodedWay[] = [];
  for (const marginM of SEARCH_MARGINS_M) {
    const area = expandBounds(computeBounds([leg.from, leg.to]), marginM);
    const additionalWays = await listWays(database, area, {
      requiresMotorAccess: true,
      excludedWayIds: ways.map(({ wayId }) => wayId),
      limit: MAX_WAY_COUNT + 1 - ways.length,
    });
    ways = ways.concat(additionalWays);
    if (ways.length > MAX_WAY_COUNT) {
      if (marginM > SEARCH_MARGINS_M[0]) break;
      throw createLegTooLongError(`The ways near the leg exceed the maximum of ${MAX_WAY_COUNT}`);
    }
    const graph = buildRoadGraph(decodeWays(ways));
    const ends = findLegEnds(graph, leg);
    if (!ends) break;
    path = findLegPath(graph, ends, leg.mode);
    if (path?.connectsNearestRoads) break;
  }
  return path;
}

export async function routeLeg(database: Queryable, leg: LegRouteInput): Promise<LegRoute> {
  const distanceM = measureDistanceM(leg.from, leg.to);
  if (distanceM > MAX_ROUTED_LEG_LENGTH_M) {
    throw createLegTooLongError(
      `distanceM=${Math.round(distanceM)} exceeds the maximum of ${MAX_ROUTED_LEG_LENGTH_M}`
    );
  }
  const path = await searchLegPath(database, leg);
  if (path) return { points: path.points, fallbackReason: null };

  const points = [leg.from, leg.to];
  const isCovered = await loadCoverageTest(database, points);
  return { points, fallbackReason: points.every(isCovered) ? 'no_path' : 'no_road_data' };
}
