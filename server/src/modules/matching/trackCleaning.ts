import { measureDistanceM } from '@dustbook/core/geometry';
import type { Leg, TrackPoint } from '@dustbook/core/track';
import { removeRepeatedPositions } from '../road-graph/edgeGeometry';
import { removeSpikes } from './spikeRemoval';
import { collapseStops } from './stopCollapsing';
import { selectSpacedIndexes } from './thinning';

const OBSERVATION_SPACING_M = 35;
const MIN_TRACK_EXTENT_M = 1;
/** Two points farther apart than this are no evidence for any road between them. */
const MAX_MATCHED_STEP_M = 50_000;

/** A track point that the hidden Markov model explains. */
export interface Observation {
  point: TrackPoint;
  /** Index of `point` in the cleaned track. */
  pointIndex: number;
  /** Straight-line distance from the previous observation. */
  stepM: number;
  /** False when the step from the previous observation must stay a straight line. */
  isStepMatchable: boolean;
}

export interface CleanedTrack {
  points: TrackPoint[];
  observations: Observation[];
}

/** Appends a leg. Its first point is skipped unless the track is empty, since legs share it. */
function appendLeg(track: CleanedTrack, legPoints: TrackPoint[], isStraight: boolean): void {
  const { points, observations } = track;
  if (points.length === 0) {
    points.push(legPoints[0]);
    observations.push({ point: legPoints[0], pointIndex: 0, stepM: 0, isStepMatchable: false });
  }
  const firstPointIndex = points.length - 1;
  for (const point of legPoints.slice(1)) points.push(point);

  const spacingM = isStraight ? 0 : OBSERVATION_SPACING_M;
  for (const index of selectSpacedIndexes(legPoints, spacingM).slice(1)) {
    const point = legPoints[index];
    const stepM = measureDistanceM(observations[observations.length - 1].point, point);
    const isStepMatchable = !isStraight && stepM <= MAX_MATCHED_STEP_M;
    observations.push({ point, pointIndex: firstPointIndex + index, stepM, isStepMatchable });
  }
}

/**
 * Removes spikes and stops from the recorded or imported legs, and selects the observations.
 * Throws when the track has no length.
 */
export function cleanTrack(input: { points: TrackPoint[]; legs: Leg[] | null }): CleanedTrack {
  const legs = input.legs ?? [{ toIdx: input.points.length - 1, mode: 'original' }];
  const mergedLegs = legs.filter((leg, index) => leg.mode !== legs.at(index + 1)?.mode);
  const track: CleanedTrack = { points: [], observations: [] };
  let fromIdx = 0;
  for (const { toIdx, mode } of mergedLegs) {
    const legPoints = removeRepeatedPositions(input.points.slice(fromIdx, toIdx + 1));
    const cleanedPoints = mode === 'original' ? collapseStops(removeSpikes(legPoints)) : legPoints;
    if (cleanedPoints.length > 1) appendLeg(track, cleanedPoints, mode === 'straight');
    fromIdx = toIdx;
  }

  const [start] = track.points;
  if (
    !track.observations.some(({ point }) => measureDistanceM(start, point) >= MIN_TRACK_EXTENT_M)
  ) {
    throw new RangeError(
      `The track has no length: its pointCount=${input.points.length} points are at one position`
    );
  }
  return track;
}
