import type { EdgeTraversal } from '../road-graph/edgeGeometry';
import { reverseLocation, type RoadLocation } from '../road-graph/roadGraph';
import { listPathLabels } from '../road-graph/shortestPaths';
import type { ElevationSample } from './elevation';
import type { Observation } from './trackCleaning';
import type { TrackProfile } from './trackProfile';
import type { Match } from './viterbi';

const MIN_TRAVERSAL_LENGTH_M = 0.05;

/** A part of the track that follows ways without interruption. */
export interface RoadSection {
  firstObservationIndex: number;
  lastObservationIndex: number;
  traversals: EdgeTraversal[];
  elevations: ElevationSample[];
}

interface IndexedMatch {
  observationIndex: number;
  match: Match;
}

function groupConnectedMatches(matches: readonly (Match | null)[]): IndexedMatch[][] {
  const groups: IndexedMatch[][] = [];
  matches.forEach((match, observationIndex) => {
    if (!match) return;
    if (!match.route) groups.push([]);
    groups[groups.length - 1].push({ observationIndex, match });
  });
  return groups;
}

/**
 * The model switches to off-piste only at a clear distance from the way. This drops the matches at
 * the ends of the group that already diverge from it, so the path leaves it where the rider did.
 */
function trimDivergingEnds(
  group: readonly IndexedMatch[],
  observations: readonly Observation[],
  { noiseM }: TrackProfile
): IndexedMatch[] {
  const isDiverging = (outerIndex: number, innerIndex: number): boolean =>
    group[outerIndex].match.location.offsetM > group[innerIndex].match.location.offsetM + noiseM;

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

function buildSection(
  group: readonly IndexedMatch[],
  observations: readonly Observation[]
): RoadSection {
  const traversals: EdgeTraversal[] = [];
  const elevations: ElevationSample[] = [];
  let start: RoadLocation = group[0].match.location;
  let completedM = 0;

  function completeTraversal(endDistM: number): void {
    if (endDistM - start.distM < MIN_TRAVERSAL_LENGTH_M) return;
    traversals.push({ edge: start.edge, startDistM: start.distM, endDistM });
    completedM += endDistM - start.distM;
  }

  group.forEach(({ observationIndex, match: { location, route, isTurnaround } }, index) => {
    const nextLabels = index > 0 && route?.path ? listPathLabels(route.path).slice(1) : [];
    for (const { edge } of nextLabels) {
      completeTraversal(start.edge.lengthM);
      start = { edge, distM: 0 };
    }
    const { ele } = observations[observationIndex].point;
    if (ele !== null) elevations.push({ distM: completedM + location.distM - start.distM, ele });
    if (isTurnaround || index === group.length - 1) {
      completeTraversal(location.distM);
      start = reverseLocation(location);
    }
  });
  return {
    firstObservationIndex: group[0].observationIndex,
    lastObservationIndex: group[group.length - 1].observationIndex,
    traversals,
    elevations,
  };
}

export function listRoadSections(
  observations: readonly Observation[],
  matches: readonly (Match | null)[],
  profile: TrackProfile
): RoadSection[] {
  return groupConnectedMatches(matches)
    .map((group) => trimDivergingEnds(group, observations, profile))
    .map((group) => buildSection(group, observations))
    .filter(({ traversals }) => traversals.length > 0);
}
