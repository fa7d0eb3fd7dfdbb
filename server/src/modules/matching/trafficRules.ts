import type { RoadProjection } from '../road-graph/edgeIndex';
import { isAgainstOneway, type RoadEdge, type RoadGraph } from '../road-graph/roadGraph';
import type { WayAttributes } from './matchedPath';
import { collectOnewayEvidence, type OnewayEvidence } from './onewayEvidence';
import type { Observation } from './trackCleaning';

const MIN_OBEYED_WAYS_PER_VIOLATED_WAY = 5;
/** Position error often puts a legal ride nearer to the opposite carriageway, but not mostly. */
const MIN_LEGAL_SIDES_PER_ILLEGAL_SIDE = 1.5;
/** A track can obey fewer one-way roads by chance. */
const MIN_OBEYED_WAY_COUNT = 6;
/** One carriageway is several ways, so a smaller surplus of legal ways can be chance too. */
const MIN_LEGAL_SURPLUS = 15;

/** An observation identifies its way when every other candidate is this much farther away. */
const MIN_OFFSET_MARGIN_M = 7;
/** Noise places this fraction of the observations on a way beside the one that was ridden. */
const MAX_STRAY_FRACTION = 0.015;

/** The ways on which travel against a one-way tag is unlikely for a track. */
type OnewayScope = 'all' | 'roundabouts' | 'none';

/** The rules that a track appears to follow. */
export interface TrafficRules {
  onewayScope: OnewayScope;
  avoidsCycleways: boolean;
}

interface WayUsage {
  usesNonMotorWays: boolean;
  usesCycleways: boolean;
}

export function isOnewayViolation(scope: OnewayScope, edge: RoadEdge): boolean {
  const isInScope = scope === 'all' || (scope === 'roundabouts' && edge.way.isRoundabout);
  return isInScope && isAgainstOneway(edge);
}

function findUnambiguousWay(candidates: readonly RoadProjection[]): WayAttributes | null {
  if (candidates.length === 0) return null;
  const [nearest] = candidates;
  const secondOffsetM = candidates.length > 1 ? candidates[1].offsetM : Infinity;
  return secondOffsetM - nearest.offsetM >= MIN_OFFSET_MARGIN_M ? nearest.edge.way : null;
}

function inferWayUsage(candidates: readonly RoadProjection[][]): WayUsage {
  const ways = candidates.map(findUnambiguousWay);
  const maxStrayCount = MAX_STRAY_FRACTION * ways.length;
  const nonMotorCount = ways.filter((way) => way?.motorAccess === 'no_motor_vehicles').length;
  const cyclewayCount = ways.filter((way) => way?.highway === 'cycleway').length;
  return {
    usesNonMotorWays: nonMotorCount > maxStrayCount,
    usesCycleways: cyclewayCount > maxStrayCount,
  };
}

/**
 * A walked or reversed track ignores one-way tags. Single one-way roads are the strongest evidence,
 * and then the side taken on dual carriageways. Without evidence, roundabouts still count, because
 * their direction decides the exit number.
 */
function inferOnewayScope(
  { obeyed, violated, legalSide, illegalSide }: OnewayEvidence,
  { usesNonMotorWays, usesCycleways }: WayUsage
): OnewayScope {
  if (obeyed.size < MIN_OBEYED_WAYS_PER_VIOLATED_WAY * violated.size) return 'none';
  if (obeyed.size >= MIN_OBEYED_WAY_COUNT) return 'all';

  const legalSurplus = obeyed.size + legalSide.size - illegalSide.size;
  if (!usesNonMotorWays && legalSurplus >= MIN_LEGAL_SURPLUS) return 'all';
  const takesEitherSide =
    illegalSide.size > 1 && legalSide.size < MIN_LEGAL_SIDES_PER_ILLEGAL_SIDE * illegalSide.size;
  return takesEitherSide || usesCycleways ? 'none' : 'roundabouts';
}

export function inferTrafficRules(
  graph: RoadGraph,
  observations: readonly Observation[],
  candidates: readonly RoadProjection[][]
): TrafficRules {
  const usage = inferWayUsage(candidates);
  const evidence = collectOnewayEvidence(graph, observations, candidates);
  const onewayScope = inferOnewayScope(evidence, usage);
  return { onewayScope, avoidsCycleways: onewayScope === 'all' && !usage.usesCycleways };
}
