import { measureDistanceM, type Position } from '@dustbook/core/geometry';
import type { TrackPoint } from '@dustbook/core/track';
import { randomUUID } from 'expo-crypto';
import type { Draft } from '../draft/draft';
import {
  getLegEnd,
  getLegStart,
  isStraightLeg,
  type DraftLeg,
  type FallbackReason,
} from '../draft/draftLeg';
import { createLegLine, createTrackPoint } from '../draft/legLine';
import { replaceLegs } from '../draft/legReplacement';
import { MIN_LEG_LENGTH_M } from '../draft/lineEdits';

/** The end of a straight leg that is farther than this from a road was meant to be off the road. */
const MAX_STRAIGHT_END_SNAP_M = 100;
const RETRYABLE_STATUSES: DraftLeg['status'][] = [
  'offline',
  'request_failed',
  'saved_straight',
  'direction_unchecked',
];

export interface LegResult {
  points: Position[];
  fallbackReason: FallbackReason | null;
}

function replaceLine(leg: DraftLeg, points: TrackPoint[]): DraftLeg {
  return { ...leg, line: createLegLine(points), isReversed: false };
}

/** Returns `roadPoint` when the control point can move there, and otherwise `controlPoint` itself. */
function snapControlPoint(
  controlPoint: TrackPoint,
  roadPoint: TrackPoint,
  adjacentLeg: DraftLeg | undefined
): TrackPoint {
  if (!adjacentLeg) return roadPoint;
  if (!isStraightLeg(adjacentLeg)) return controlPoint;
  const isNear = measureDistanceM(controlPoint, roadPoint) <= MAX_STRAIGHT_END_SNAP_M;
  return isNear || adjacentLeg.status === 'routing' ? roadPoint : controlPoint;
}

function connectEnds(start: TrackPoint, roadPoints: TrackPoint[], end: TrackPoint): TrackPoint[] {
  const innerPoints = [...roadPoints];
  if (measureDistanceM(start, roadPoints[0]) < MIN_LEG_LENGTH_M) innerPoints.shift();
  if (measureDistanceM(end, roadPoints[roadPoints.length - 1]) < MIN_LEG_LENGTH_M)
    innerPoints.pop();
  return [start, ...innerPoints, end];
}

/** Control points move onto the road, because a spur to each tap would become a U-turn note. */
function applyRoadPoints(draft: Draft, legIndex: number, roadPoints: TrackPoint[]): Draft {
  const leg = draft.legs[legIndex];
  const previousLeg = legIndex > 0 ? draft.legs[legIndex - 1] : undefined;
  const nextLeg = draft.legs.at(legIndex + 1);
  const start = snapControlPoint(getLegStart(leg), roadPoints[0], previousLeg);
  const end = snapControlPoint(getLegEnd(leg), roadPoints[roadPoints.length - 1], nextLeg);

  const legsBefore =
    previousLeg && start !== getLegStart(leg)
      ? [replaceLine(previousLeg, [getLegStart(previousLeg), start])]
      : [];
  const legsAfter =
    nextLeg && end !== getLegEnd(leg) ? [replaceLine(nextLeg, [end, getLegEnd(nextLeg)])] : [];
  return replaceLegs(draft, legIndex - legsBefore.length, legIndex + 1 + legsAfter.length, [
    ...legsBefore,
    { ...replaceLine(leg, connectEnds(start, roadPoints, end)), status: 'complete' },
    ...legsAfter,
  ]);
}

/** Returns `draft` itself when it has no leg `legId` that waits for a result. */
export function applyLegResult(
  draft: Draft,
  legId: string,
  { points, fallbackReason }: LegResult
): Draft {
  const legIndex = draft.legs.findIndex(({ id, status }) => id === legId && status === 'routing');
  if (legIndex === -1) return draft;
  if (fallbackReason === null)
    return applyRoadPoints(draft, legIndex, points.map(createTrackPoint));
  // A reversed leg keeps its roads.
  const status = isStraightLeg(draft.legs[legIndex]) ? fallbackReason : 'direction_unchecked';
  return { ...draft, legs: draft.legs.map((leg) => (leg.id === legId ? { ...leg, status } : leg)) };
}

export function isRetryable(status: DraftLeg['status']): boolean {
  return RETRYABLE_STATUSES.includes(status);
}

export function retryFailedLegs(draft: Draft): Draft {
  const legs = draft.legs.map((leg): DraftLeg =>
    isRetryable(leg.status) ? { ...leg, id: randomUUID(), status: 'routing' } : leg
  );
  return { ...draft, legs };
}
