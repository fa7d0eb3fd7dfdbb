import { selectTurnType } from '@dustbook/core/roadbook';
import { sortByDistance, type TurnShape } from '../maneuvers/routeEvent';
import type { NoteFrame } from '../noteFrame';

/** A sharper vertex would hide its own entry. The arc after it turns the rest. */
const MAX_VERTEX_DEG = 135;
/** A hairpin at a junction is a vertex and a tight curve, which leaves room for the arrowhead. */
const HAIRPIN_VERTEX_DEG = 100;
const HAIRPIN_CURVE_LENGTH_M = 0.5;
const MIN_RING_SWEEP_DEG = 65;
const MAX_RING_SWEEP_DEG = 305;
/** The headings of a junction are measured over chords, so they stand for this much of the route. */
const JUNCTION_REACH_M = 10;

/** A point of the route whose real headings the tulip keeps. One arc joins it to the next. */
export interface RouteKnot {
  distM: number;
  entryHeadingDeg: number;
  exitHeadingDeg: number;
  /** The turn that starts here. */
  shape: TurnShape | null;
  /** Only a `vertex` changes the heading abruptly. A `note_end` is an event without a turn. */
  kind: 'vertex' | 'curve_end' | 'reversal_end' | 'note_end';
}

function createSmoothKnot(
  kind: RouteKnot['kind'],
  distM: number,
  headingDeg: number,
  shape: TurnShape | null = null
): RouteKnot {
  return { distM, entryHeadingDeg: headingDeg, exitHeadingDeg: headingDeg, shape, kind };
}

function createVertexKnot(
  distM: number,
  entryHeadingDeg: number,
  turnDeg: number,
  shape: TurnShape | null
): RouteKnot {
  const exitHeadingDeg =
    entryHeadingDeg + Math.max(-MAX_VERTEX_DEG, Math.min(MAX_VERTEX_DEG, turnDeg));
  return { distM, entryHeadingDeg, exitHeadingDeg, shape, kind: 'vertex' };
}

function listShapeKnots(shape: TurnShape): RouteKnot[] {
  const { startDistM, endDistM, entryHeadingDeg, exitHeadingDeg } = shape;
  const turnDeg = exitHeadingDeg - entryHeadingDeg;
  if (shape.form === 'vertex') {
    if (selectTurnType(turnDeg) !== 'hairpin') {
      return [createVertexKnot(startDistM, entryHeadingDeg, turnDeg, shape)];
    }
    return [
      createVertexKnot(startDistM, entryHeadingDeg, Math.sign(turnDeg) * HAIRPIN_VERTEX_DEG, shape),
      createVertexKnot(startDistM + HAIRPIN_CURVE_LENGTH_M, exitHeadingDeg, 0, null),
    ];
  }
  if (shape.form !== 'ring') {
    const kind = shape.form === 'reversal' ? 'reversal_end' : 'curve_end';
    return [
      createSmoothKnot(kind, startDistM, entryHeadingDeg, shape),
      createSmoothKnot(kind, endDistM, exitHeadingDeg),
    ];
  }
  // The entry and the exit are drawn at right angles to the ring.
  const side = shape.isClockwise ? 1 : -1;
  const sweepDeg = Math.max(MIN_RING_SWEEP_DEG, Math.min(MAX_RING_SWEEP_DEG, 180 + side * turnDeg));
  return [
    createVertexKnot(startDistM, entryHeadingDeg, -side * 90, shape),
    createVertexKnot(endDistM, entryHeadingDeg + side * (sweepDeg - 90), -side * 90, null),
  ];
}

function isWithinJunction(
  { distM }: RouteKnot,
  { form, startDistM, endDistM }: TurnShape
): boolean {
  if (form !== 'vertex' && form !== 'ring') return false;
  return distM >= startDistM - JUNCTION_REACH_M && distM <= endDistM + JUNCTION_REACH_M;
}

/** Returns at least one knot, in route order. */
export function listRouteKnots(frame: NoteFrame): RouteKnot[] {
  const shapeKnots = sortByDistance(frame.shapes.flatMap(listShapeKnots));
  const knots = shapeKnots.filter(
    (knot) => knot.kind === 'vertex' || !frame.shapes.some((shape) => isWithinJunction(knot, shape))
  );
  if (knots.length === 0 || knots[0].distM - frame.startDistM > JUNCTION_REACH_M) {
    knots.unshift(createSmoothKnot('note_end', frame.startDistM, frame.entryHeadingDeg));
  }
  if (frame.endDistM - knots[knots.length - 1].distM > JUNCTION_REACH_M) {
    knots.push(createSmoothKnot('note_end', frame.endDistM, frame.exitHeadingDeg));
  }
  return knots;
}
