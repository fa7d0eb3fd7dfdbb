import { selectTurnType, type Maneuver, type Turn } from '@dustbook/core/roadbook';
import { findPartitionIndex } from '@dustbook/core/search';

const REVERSAL_HALF_LENGTH_M = 1;

/** Where a turn starts and ends, with the continuous headings of `RouteLine` there. */
export interface TurnExtent {
  startDistM: number;
  endDistM: number;
  entryHeadingDeg: number;
  exitHeadingDeg: number;
}

export interface RingShape extends TurnExtent {
  form: 'ring';
  isClockwise: boolean;
  /** The exits before and after the route's own. */
  skippedExitCount: number;
  laterExitCount: number;
}

/** How the tulip draws a turn. A `vertex` has no length. */
export type TurnShape = RingShape | (TurnExtent & { form: 'vertex' | 'arc' | 'reversal' });

/** A maneuver before it is assigned to a note. `distM` is a whole number. */
export interface RouteEvent extends Omit<Maneuver, 'lat' | 'lon'> {
  shape?: TurnShape;
  /** A corner on a mapped way. It never displaces another maneuver. */
  isMappedBend?: boolean;
}

export function sortByDistance<Item extends { distM: number }>(items: readonly Item[]): Item[] {
  return items.toSorted((first, second) => first.distM - second.distM);
}

/** Returns the items from `startDistM` to `endDistM` inclusive. `items` must be sorted by distance. */
export function sliceByDistance<Item extends { distM: number }>(
  items: readonly Item[],
  startDistM: number,
  endDistM: number
): Item[] {
  return items.slice(
    findPartitionIndex(items, ({ distM }) => distM < startDistM),
    findPartitionIndex(items, ({ distM }) => distM <= endDistM)
  );
}

/** Returns a whole angle from -180 to 180. A larger turn keeps its side. */
export function clampTurnDeg(turnDeg: number): number {
  // Adding 0 turns -0 into 0.
  return Math.max(-180, Math.min(180, Math.round(turnDeg))) + 0;
}

export function classifyTurn(turnDeg: number): Turn {
  const angleDeg = clampTurnDeg(turnDeg);
  return { type: selectTurnType(angleDeg), angleDeg };
}

export function createVertexShape(
  distM: number,
  exitHeadingDeg: number,
  { angleDeg }: Turn
): TurnShape {
  return {
    form: 'vertex',
    startDistM: distM,
    endDistM: distM,
    entryHeadingDeg: exitHeadingDeg - angleDeg,
    exitHeadingDeg,
  };
}

export function createReversalShape(
  distM: number,
  entryHeadingDeg: number,
  exitHeadingDeg: number
): TurnShape {
  return {
    form: 'reversal',
    startDistM: distM - REVERSAL_HALF_LENGTH_M,
    endDistM: distM + REVERSAL_HALF_LENGTH_M,
    entryHeadingDeg,
    exitHeadingDeg,
  };
}

export function listTurnShapes(events: readonly RouteEvent[]): TurnShape[] {
  return events.map(({ shape }) => shape).filter((shape) => shape !== undefined);
}
