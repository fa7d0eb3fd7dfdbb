import type { Bounds, Position } from '@dustbook/core/geometry';
import type { Queryable } from '../../common/database/database';
import { computeCorridorBounds } from '../road-graph/corridor';
import { listWays } from '../road-graph/repository';
import { buildRoadGraph, type RoadGraph } from '../road-graph/roadGraph';
import { decodeWays, type EncodedWay } from '../road-graph/roadWays';
import { listStepLines } from './stepLines';
import type { CleanedTrack, Observation } from './trackCleaning';

const MIN_CORRIDOR_MARGIN_M = 75;
const MAX_CORRIDOR_MARGIN_M = 500;
/** A longer step is matched only to a road that runs straight along it. */
const MAX_WINDING_STEP_M = 3000;
/** Wide enough to include the footways that connect a pedestrian street to the roads. */
const FOOTWAY_MARGIN_M = 150;
/** Bounds the memory of one conversion. */
const MAX_WAY_COUNT = 200_000;

export interface RoadNetwork {
  ways: EncodedWay[];
  graph: RoadGraph;
}

/** A road can bend far away from the chord of a long step, so its corridor is wider. */
function computeLongStepArea(
  from: Position,
  { point, stepM, isStepMatchable }: Observation
): Bounds[] {
  const isLongStep = stepM > 2 * MIN_CORRIDOR_MARGIN_M && stepM <= MAX_WINDING_STEP_M;
  if (!isStepMatchable || !isLongStep) return [];
  return computeCorridorBounds([from, point], Math.min(MAX_CORRIDOR_MARGIN_M, stepM / 2));
}

function computeSearchArea(observations: readonly Observation[]): Bounds[] {
  const lines = listStepLines(observations, (index) => observations[index].isStepMatchable);
  return [
    ...lines.flatMap((line) => computeCorridorBounds(line, MIN_CORRIDOR_MARGIN_M)),
    ...observations
      .slice(1)
      .flatMap((to, index) => computeLongStepArea(observations[index].point, to)),
  ];
}

function buildRoadNetwork(ways: EncodedWay[]): RoadNetwork {
  if (ways.length > MAX_WAY_COUNT) {
    throw new RangeError(`The ways near the track exceed the maximum of ${MAX_WAY_COUNT}`);
  }
  return { ways, graph: buildRoadGraph(decodeWays(ways)) };
}

/**
 * Loads the ways near the track, except paved footways. Access tags are ignored: the track shows
 * what was ridden.
 */
export async function loadRoadNetwork(
  database: Queryable,
  { observations }: CleanedTrack
): Promise<RoadNetwork> {
  const area = computeSearchArea(observations);
  return buildRoadNetwork(await listWays(database, area, { limit: MAX_WAY_COUNT + 1 }));
}

/** Returns the network with the paved footways near `lines`, or null when there are none. */
export async function addPavedFootways(
  database: Queryable,
  { ways }: RoadNetwork,
  lines: readonly Position[][]
): Promise<RoadNetwork | null> {
  if (lines.length === 0) return null;
  const area = lines.flatMap((line) => computeCorridorBounds(line, FOOTWAY_MARGIN_M));
  const limit = MAX_WAY_COUNT + 1 - ways.length;
  const footways = await listWays(database, area, { isPavedFootway: true, limit });
  return footways.length === 0 ? null : buildRoadNetwork(ways.concat(footways));
}
