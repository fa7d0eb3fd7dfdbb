import type { Queryable } from '../../common/database/database';
import { loadCoverageTest } from '../road-graph/coverage';
import type { RoadGraph } from '../road-graph/roadGraph';
import { findCandidates } from './candidates';
import type { MatchedPath } from './matchedPath';
import { assemblePath } from './pathAssembly';
import { addPavedFootways, type RoadNetwork } from './roadNetwork';
import { listRoadSections } from './roadSections';
import { listStepLines } from './stepLines';
import type { CleanedTrack, Observation } from './trackCleaning';
import { estimateTrackProfile, type TrackProfile } from './trackProfile';
import { findMostLikelyMatches, type Match } from './viterbi';

const MAX_CLOSE_FIT_OFFSET_M = 25;

interface Matching {
  graph: RoadGraph;
  profile: TrackProfile;
  matches: (Match | null)[];
}

interface MatchedTrack {
  path: MatchedPath;
  /** Contains every way of the path. */
  graph: RoadGraph;
}

function matchObservations({ graph }: RoadNetwork, observations: readonly Observation[]): Matching {
  const candidates = findCandidates(graph, observations);
  const profile = estimateTrackProfile(graph, observations, candidates);
  return { graph, profile, matches: findMostLikelyMatches(observations, candidates, profile) };
}

/** A missing way shows as a step without a route or as a large offset. */
function isPoorFit(match: Match | null): boolean {
  return !match?.route || match.location.offsetM > MAX_CLOSE_FIT_OFFSET_M;
}

/**
 * Matches the track to the ways that it follows. Everywhere else it keeps the rider's line.
 * Sidewalks would multiply the work in a town, so paved footways are added only where the other ways
 * fit poorly.
 */
export async function matchTrack(
  database: Queryable,
  roads: RoadNetwork,
  track: CleanedTrack
): Promise<MatchedTrack> {
  const { observations } = track;
  const roadMatching = matchObservations(roads, observations);
  const poorFitLines = listStepLines(
    observations,
    (index) => observations[index].isStepMatchable && isPoorFit(roadMatching.matches[index])
  );
  const roadsAndFootways = await addPavedFootways(database, roads, poorFitLines);
  const { graph, profile, matches } = roadsAndFootways
    ? matchObservations(roadsAndFootways, observations)
    : roadMatching;

  // Coverage only classifies the steps that follow no way.
  const followsWays = matches.slice(1).every((match) => match?.route);
  const isCovered = followsWays ? () => true : await loadCoverageTest(database, track.points);
  const sections = listRoadSections(observations, matches, profile);
  return { path: assemblePath({ graph, isCovered }, track, sections), graph };
}
