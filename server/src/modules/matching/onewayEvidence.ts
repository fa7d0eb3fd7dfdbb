import { measureBearingDeg, measureTurnDeg } from '@dustbook/core/geometry';
import type { RoadProjection } from '../road-graph/edgeIndex';
import {
  getVertexPosition,
  isAgainstOneway,
  type RoadEdge,
  type RoadGraph,
} from '../road-graph/roadGraph';
import type { WayAttributes } from './matchedPath';
import type { Observation } from './trackCleaning';

const MAX_DEVIATION_DEG = 45;
/** A way that is at most this much farther away than the nearest one may be the ridden one. */
const MAX_EXTRA_OFFSET_M = 20;

/** The one-way roads that are nearest to some observation, by what that observation shows. */
export interface OnewayEvidence {
  /** The track runs with the tag, and no other way runs beside it. */
  obeyed: Set<WayAttributes>;
  /** The track runs against the tag, and no legal way runs beside it. */
  violated: Set<WayAttributes>;
  /** The track runs with the tag, but may be on a way beside it. */
  legalSide: Set<WayAttributes>;
  /** The track runs against the tag, but may be on a legal way beside it. */
  illegalSide: Set<WayAttributes>;
}

/** Returns the direction of the edge that runs like `headingDeg`, or null when neither does. */
function orientEdge(
  graph: RoadGraph,
  { edge, vertex }: RoadProjection,
  headingDeg: number
): RoadEdge | null {
  const from = getVertexPosition(graph, vertex);
  const to = getVertexPosition(graph, vertex + 1);
  const deviationDeg = Math.abs(measureTurnDeg(measureBearingDeg(from, to), headingDeg));
  if (deviationDeg <= MAX_DEVIATION_DEG) return edge;
  return deviationDeg >= 180 - MAX_DEVIATION_DEG ? edge.reverse : null;
}

/** Returns null when the track crosses the nearest of the candidates. */
function classifyObservation(
  graph: RoadGraph,
  [nearest, ...others]: readonly RoadProjection[],
  headingDeg: number
): keyof OnewayEvidence | null {
  const nearestEdge = orientEdge(graph, nearest, headingDeg);
  if (!nearestEdge) return null;
  const parallelEdges = others
    .filter(({ offsetM }) => offsetM <= nearest.offsetM + MAX_EXTRA_OFFSET_M)
    .map((candidate) => orientEdge(graph, candidate, headingDeg))
    .filter((edge) => edge !== null);
  if (!isAgainstOneway(nearestEdge)) return parallelEdges.length === 0 ? 'obeyed' : 'legalSide';
  return parallelEdges.every(isAgainstOneway) ? 'violated' : 'illegalSide';
}

export function collectOnewayEvidence(
  graph: RoadGraph,
  observations: readonly Observation[],
  candidates: readonly RoadProjection[][]
): OnewayEvidence {
  const evidence: OnewayEvidence = {
    obeyed: new Set(),
    violated: new Set(),
    legalSide: new Set(),
    illegalSide: new Set(),
  };
  for (let index = 1; index < observations.length - 1; index++) {
    const way = candidates[index].at(0)?.edge.way;
    if (!way || way.oneway === 0) continue;
    const headingDeg = measureBearingDeg(
      observations[index - 1].point,
      observations[index + 1].point
    );
    const kind = classifyObservation(graph, candidates[index], headingDeg);
    if (kind) evidence[kind].add(way);
  }
  return evidence;
}
