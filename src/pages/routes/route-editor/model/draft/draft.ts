import type { Position } from '@dustbook/core/geometry';
import type { TrackPoint } from '@dustbook/core/track';
import { getLegEnd, type DraftLeg } from './draftLeg';

/** A fixed position, with its distance along the current line. */
export interface Anchor {
  position: Position;
  distM: number;
  /** False after an edit has moved the line away from `position`. */
  isOnLine: boolean;
}

export interface DraftWaypoint {
  id: string;
  name: string;
  radiusM: number;
  mandatory: boolean;
  anchor: Anchor;
}

export interface DraftSpeedZone {
  id: string;
  limitKmh: number;
  start: Anchor;
  end: Anchor;
}

/** An immutable snapshot of the edited route. */
export interface Draft {
  /** The first control point. Each leg ends at a further one. */
  start: TrackPoint | null;
  legs: DraftLeg[];
  waypoints: DraftWaypoint[];
  speedZones: DraftSpeedZone[];
  /** False while only waypoints and speed zones have changed, so that saving writes no track. */
  isLineEdited: boolean;
  /** Saving deletes only these plan items, never one that another phone has added since. */
  initialItemIds: string[];
}

export const EMPTY_DRAFT: Draft = {
  start: null,
  legs: [],
  waypoints: [],
  speedZones: [],
  isLineEdited: false,
  initialItemIds: [],
};

export function listControlPoints({ start, legs }: Draft): TrackPoint[] {
  return start ? [start, ...legs.map(getLegEnd)] : [];
}

/** Returns the distance of each control point from the start. */
export function listControlDistancesM(legs: readonly DraftLeg[]): number[] {
  const distancesM = [0];
  legs.forEach(({ line }, index) => distancesM.push(distancesM[index] + line.lengthM));
  return distancesM;
}

export function measureLegsM(legs: readonly DraftLeg[]): number {
  return legs.reduce((sumM, { line }) => sumM + line.lengthM, 0);
}

export function isRouting({ legs }: Draft): boolean {
  return legs.some(({ status }) => status === 'routing');
}
