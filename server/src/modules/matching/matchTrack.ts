import { findCandidates } from './candidates';
import type { MatchedPath } from './matchedPath';
import { assemblePath } from './pathAssembly';
import type { RoadNetwork } from './roadNetwork';
import { listRoadSections } from './roadSections';
import type { CleanedTrack } from './trackCleaning';
import { estimateTrackProfile } from './trackProfile';
import { findMostLikelyMatches } from './viterbi';

/** Matches the track to the ways that it follows. Everywhere else it keeps the rider's line. */
export function matchTrack(network: RoadNetwork, track: CleanedTrack): MatchedPath {
  const { observations } = track;
  const candidates = findCandidates(network.graph, observations);
  const profile = estimateTrackProfile(network.graph, observations, candidates);
  const matches = findMostLikelyMatches(observations, candidates, profile);
  return assemblePath(network, track, listRoadSections(observations, matches, profile));
}
