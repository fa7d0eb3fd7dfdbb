import { findSegmentIndex, getPositionAtDistance } from '@dustbook/core/geometry';
import type { LegMode, TrackPoint } from '@dustbook/core/track';
import { randomUUID } from 'expo-crypto';
import type { LegRouteInput } from '@/shared/api';
import { createLegLine, createTrackPoint, type LegLine } from './legLine';

/** A split this near to a point of the line uses that point, so that the point count stays the same. */
const SPLIT_SNAP_DISTANCE_M = 25;

/** Why a leg that should follow roads has no result from the router. */
export const FALLBACK_REASONS = [
  'offline',
  'request_failed',
  'no_road_data',
  'no_path',
  'leg_too_long',
  'saved_straight',
  'direction_unchecked',
] as const;
export type FallbackReason = (typeof FALLBACK_REASONS)[number];

export type RoadMode = LegRouteInput['mode'];
export type DrawingMode = Exclude<LegMode, 'original'>;

export interface DraftLeg {
  /** Also identifies the routing request, so a leg that needs another request gets a new id. */
  id: string;
  mode: LegMode;
  status: 'complete' | 'routing' | FallbackReason;
  line: LegLine;
  /** True when the leg runs from the last point of `line` to its first. */
  isReversed: boolean;
}

export function isRoadMode(mode: LegMode): mode is RoadMode {
  return mode === 'dirt' || mode === 'shortest';
}

export function getFallbackReason({ status }: DraftLeg): FallbackReason | null {
  return status === 'complete' || status === 'routing' ? null : status;
}

export function isStraightLeg({ mode, status, line }: DraftLeg): boolean {
  return mode === 'straight' || (status !== 'complete' && line.positions.length === 2);
}

/** A leg that follows roads is straight until the router has responded. */
export function createLeg(start: TrackPoint, end: TrackPoint, mode: DrawingMode): DraftLeg {
  return {
    id: randomUUID(),
    mode,
    status: isRoadMode(mode) ? 'routing' : 'complete',
    line: createLegLine([start, end]),
    isReversed: false,
  };
}

export function getLegStart({ line: { positions }, isReversed }: DraftLeg): TrackPoint {
  return positions[isReversed ? positions.length - 1 : 0];
}

export function getLegEnd({ line: { positions }, isReversed }: DraftLeg): TrackPoint {
  return positions[isReversed ? 0 : positions.length - 1];
}

/** A reversed leg loses its timestamps, which would otherwise decrease. */
export function listLegPoints({ line, isReversed }: DraftLeg): readonly TrackPoint[] {
  if (!isReversed) return line.positions;
  return line.positions.map((point) => ({ ...point, t: null })).reverse();
}

/** Converts a distance along `leg` to one along its line, or back. */
export function orientDistanceM({ line, isReversed }: DraftLeg, distM: number): number {
  return isReversed ? line.lengthM - distM : distM;
}

/** A leg on roads is routed again, because its line can contain one-way roads. */
export function reverseLeg(leg: DraftLeg): DraftLeg {
  const status = isRoadMode(leg.mode) ? 'routing' : leg.status;
  return { ...leg, id: randomUUID(), status, isReversed: !leg.isReversed };
}

function splitLinePoints(line: LegLine, distM: number): TrackPoint[][] {
  const { positions, distancesM } = line;
  const segmentIndex = findSegmentIndex(line, distM);
  const isNearerToNext = distancesM[segmentIndex + 1] - distM < distM - distancesM[segmentIndex];
  const nearestIndex = isNearerToNext ? segmentIndex + 1 : segmentIndex;
  const isInnerPoint = nearestIndex > 0 && nearestIndex < positions.length - 1;
  if (isInnerPoint && Math.abs(distancesM[nearestIndex] - distM) <= SPLIT_SNAP_DISTANCE_M)
    return [positions.slice(0, nearestIndex + 1), positions.slice(nearestIndex)];

  const splitPoint = createTrackPoint(getPositionAtDistance(line, distM));
  return [
    [...positions.slice(0, segmentIndex + 1), splitPoint],
    [splitPoint, ...positions.slice(segmentIndex + 1)],
  ];
}

/** Returns two legs that together have the line of `leg`. The halves of a fallback are routed again. */
export function splitLeg(leg: DraftLeg, distM: number): DraftLeg[] {
  const halves = splitLinePoints(leg.line, orientDistanceM(leg, distM)).map((points): DraftLeg => ({
    ...leg,
    id: randomUUID(),
    status: leg.status === 'complete' ? 'complete' : 'routing',
    line: createLegLine(points),
  }));
  return leg.isReversed ? halves.reverse() : halves;
}
