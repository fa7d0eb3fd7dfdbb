import type { Bounds, Position } from '@dustbook/core/geometry';
import type { Queryable } from '../../common/database/database';
import { computeCorridorBounds } from '../road-graph/corridor';
import { loadCoverageTest, type CoverageTest } from '../road-graph/coverage';
import { listWays } from '../road-graph/repository';
import { buildRoadGraph, type RoadGraph } from '../road-graph/roadGraph';
import { decodeWays } from '../road-graph/roadWays';
import type { CleanedTrack, Observation } from './trackCleaning';

const MIN_CORRIDOR_MARGIN_M = 75;
const MAX_CORRIDOR_MARGIN_M = 500;
/** A longer step is matched only to a road that runs straight along it. */
const MAX_WINDING_STEP_M = 3000;
/** Bounds the memory of one conversion. */
const MAX_WAY_COUNT = 200_000;

export interface RoadNetwork {
  graph: RoadGraph;
  isCovered: CoverageTest;
}

/** The corridor widens around a long step, because the road can bend far away from its chord. */
function computeSearchArea(observations: readonly Observation[]): Bounds[] {
  const matchableLines: Position[][] = [];
  const longStepBounds: Bounds[] = [];
  observations.forEach(({ point, stepM, isStepMatchable }, index) => {
    if (!isStepMatchable) return;
    const previous = observations[index - 1];
    if (!previous.isStepMatchable) matchableLines.push([previous.point]);
    matchableLines[matchableLines.length - 1].push(point);
    if (stepM > 2 * MIN_CORRIDOR_MARGIN_M && stepM <= MAX_WINDING_STEP_M) {
      const marginM = Math.min(MAX_CORRIDOR_MARGIN_M, stepM / 2);
      longStepBounds.push(...computeCorridorBounds([previous.point, point], marginM));
    }
  });
  return matchableLines
    .flatMap((line) => computeCorridorBounds(line, MIN_CORRIDOR_MARGIN_M))
    .concat(longStepBounds);
}

/** Loads the ways near the track, whatever their access tags: the track shows what was ridden. */
export async function loadRoadNetwork(
  database: Queryable,
  { points, observations }: CleanedTrack
): Promise<RoadNetwork> {
  const [ways, isCovered] = await Promise.all([
    listWays(database, computeSearchArea(observations), {
      requiresMotorAccess: false,
      limit: MAX_WAY_COUNT + 1,
    }),
    loadCoverageTest(database, points),
  ]);
  if (ways.length > MAX_WAY_COUNT) {
    throw new RangeError(`The ways near the track exceed the maximum of ${MAX_WAY_COUNT}`);
  }
  return { graph: buildRoadGraph(decodeWays(ways)), isCovered };
}
