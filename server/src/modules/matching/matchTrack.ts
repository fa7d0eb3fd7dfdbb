import { isAgainstOneway } from '../road-graph/roadGraph';
import { findCandidates } from './candidates';
import { LENIENT_ONEWAY_PENALTY, STRICT_ONEWAY_PENALTY, type OnewayPenalty } from './costs';
import type { MatchedPath, WayAttributes } from './matchedPath';
import { assemblePath } from './pathAssembly';
import type { RoadNetwork } from './roadNetwork';
import { listRoadSections, type RoadSection } from './roadSections';
import type { CleanedTrack } from './trackCleaning';
import { estimateTrackProfile } from './trackProfile';
import { findMostLikelyMatches } from './viterbi';

const MIN_OBEYED_WAYS_PER_VIOLATED_WAY = 2;

/**
 * In a track that obeys most one-way tags, a violation is probably a match to the wrong carriageway.
 * A reversed or walked track violates them throughout, and then they are no evidence.
 */
function hasUnlikelyOnewayViolations(sections: readonly RoadSection[]): boolean {
  const obeyedWays = new Set<WayAttributes>();
  const violatedWays = new Set<WayAttributes>();
  for (const { edge } of sections.flatMap(({ traversals }) => traversals)) {
    if (isAgainstOneway(edge)) violatedWays.add(edge.way);
    else if (edge.way.oneway !== 0) obeyedWays.add(edge.way);
  }
  const maxViolationCount = obeyedWays.size / MIN_OBEYED_WAYS_PER_VIOLATED_WAY;
  return violatedWays.size > 0 && violatedWays.size <= maxViolationCount;
}

/** Matches the track to the ways that it follows. Everywhere else it keeps the rider's line. */
export function matchTrack(network: RoadNetwork, track: CleanedTrack): MatchedPath {
  const { observations } = track;
  const candidates = findCandidates(network.graph, observations);
  const profile = estimateTrackProfile(observations, candidates);

  function findRoadSections(onewayPenalty: OnewayPenalty): RoadSection[] {
    const matches = findMostLikelyMatches(observations, candidates, profile, onewayPenalty);
    return listRoadSections(observations, matches, profile);
  }

  let sections = findRoadSections(LENIENT_ONEWAY_PENALTY);
  if (hasUnlikelyOnewayViolations(sections)) sections = findRoadSections(STRICT_ONEWAY_PENALTY);
  return assemblePath(network, track, sections);
}
