import type { EdgeTraversal } from '../road-graph/edgeGeometry';
import { reverseLocation, type RoadLocation } from '../road-graph/roadGraph';
import { listPathEdges } from '../road-graph/shortestPaths';
import type { TrackProfile } from './costs';
import type { ElevationSample } from './elevation';
import type { Observation } from './trackCleaning';
import type { Match } from './viterbi';

const MAX_BOUNDARY_OFFSET_PER_NOISE = 1.5;
const MIN_TRAVERSAL_LENGTH_M = 0.05;

/** A part of the track that follows ways without interruption. */
export interface RoadSection {
  firstObservationIndex: number;
  lastObservationIndex: number;
  traversals: EdgeTraversal[];
  elevations: ElevationSample[];
}

interface RoadMatch {
  observationIndex: number;
  location: RoadLocation;
  match: Match;
}

function groupConnectedMatches(matches: readonly Match[]): RoadMatch[][] {
  const groups: RoadMatch[][] = [];
  matches.forEach((match, observationIndex) => {
    if (!match.location) return;
    if (!match.route) groups.push([]);
    groups[groups.length - 1].push({ observationIndex, location: match.location, match });
  });
  return groups;
}

/**
 * The model switches to off-piste only at a clear distance from the way. This drops the matches at
 * the ends of the group that already diverge from it, so the path leaves it where the rider did.
 */
function trimDivergingEnds(
  group: readonly RoadMatch[],
  observations: readonly Observation[],
  { noiseM }: TrackProfile
): RoadMatch[] {
  const isDiverging = (outerIndex: number, innerIndex: number): boolean =>
    group[outerIndex].match.offsetM >
    Math.max(MAX_BOUNDARY_OFFSET_PER_NOISE * noiseM, group[innerIndex].match.offsetM);

  let first = 0;
  let last = group.length - 1;
  if (observations[group[first].observationIndex].isStepMatchable) {
    while (first < last && isDiverging(first, first + 1)) first++;
  }
  if (observations.at(group[last].observationIndex + 1)?.isStepMatchable) {
    while (first < last && isDiverging(last, last - 1)) last--;
  }
  return group.slice(first, last + 1);
}

function startTraversal({ edge, distM }: RoadLocation): EdgeTraversal {
  return { edge, startDistM: distM, endDistM: distM };
}

function listTraversals(group: readonly RoadMatch[]): EdgeTraversal[] {
  const traversals = [startTraversal(group[0].location)];
  group.forEach(({ location, match: { route, isTurnaround } }, index) => {
    if (index > 0 && route?.path) {
      const [currentEdge, ...nextEdges] = listPathEdges(route.path);
      traversals[traversals.length - 1].endDistM = currentEdge.lengthM;
      for (const edge of nextEdges) {
        traversals.push({ edge, startDistM: 0, endDistM: edge.lengthM });
      }
    }
    traversals[traversals.length - 1].endDistM = location.distM;
    if (isTurnaround) traversals.push(startTraversal(reverseLocation(location)));
  });
  return traversals.filter(
    ({ startDistM, endDistM }) => endDistM - startDistM >= MIN_TRAVERSAL_LENGTH_M
  );
}

function listElevations(
  group: readonly RoadMatch[],
  observations: readonly Observation[]
): ElevationSample[] {
  const samples: ElevationSample[] = [];
  let distM = 0;
  group.forEach(({ observationIndex, match: { route } }, index) => {
    if (index > 0 && route) distM += route.lengthM;
    const { ele } = observations[observationIndex].point;
    if (ele !== null) samples.push({ distM, ele });
  });
  return samples;
}

export function listRoadSections(
  observations: readonly Observation[],
  matches: readonly Match[],
  profile: TrackProfile
): RoadSection[] {
  return groupConnectedMatches(matches)
    .map((group) => trimDivergingEnds(group, observations, profile))
    .map((group) => ({
      firstObservationIndex: group[0].observationIndex,
      lastObservationIndex: group[group.length - 1].observationIndex,
      traversals: listTraversals(group),
      elevations: listElevations(group, observations),
    }))
    .filter(({ traversals }) => traversals.length > 0);
}
