import { sortByDistance, type TurnShape } from '../maneuvers/routeEvent';
import type { NoteFrame } from '../noteFrame';

/** A sharper vertex would hide its own entry. The arc after it turns the rest. */
const MAX_VERTEX_DEG = 135;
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
  /** The heading changes abruptly here, or other ways meet the route. */
  isVertex: boolean;
}

function createSmoothKnot(distM: number, headingDeg: number, shape: TurnShape | null): RouteKnot {
  return { distM, entryHeadingDeg: headingDeg, exitHeadingDeg: headingDeg, shape, isVertex: false };
}

function createVertexKnot(
  distM: number,
  entryHeadingDeg: number,
  turnDeg: number,
  shape: TurnShape | null
): RouteKnot {
  const exitHeadingDeg =
    entryHeadingDeg + Math.max(-MAX_VERTEX_DEG, Math.min(MAX_VERTEX_DEG, turnDeg));
  return { distM, entryHeadingDeg, exitHeadingDeg, shape, isVertex: true };
}

function listShapeKnots(shape: TurnShape): RouteKnot[] {
  const { startDistM, endDistM, entryHeadingDeg, exitHeadingDeg } = shape;
  const turnDeg = exitHeadingDeg - entryHeadingDeg;
  if (shape.form === 'vertex')
    return [createVertexKnot(startDistM, entryHeadingDeg, turnDeg, shape)];
  if (shape.form !== 'ring') {
    return [
      createSmoothKnot(startDistM, entryHeadingDeg, shape),
      createSmoothKnot(endDistM, exitHeadingDeg, null),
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

/** Returns at least one knot, in route order. */
export function listRouteKnots(frame: NoteFrame): RouteKnot[] {
  const shapeKnots = sortByDistance(frame.shapes.flatMap(listShapeKnots));
  const junctions = frame.shapes.filter(({ form }) => form === 'vertex' || form === 'ring');
  const isNearJunction = ({ distM }: RouteKnot): boolean =>
    junctions.some(
      ({ startDistM, endDistM }) =>
        distM >= startDistM - JUNCTION_REACH_M && distM <= endDistM + JUNCTION_REACH_M
    );
  const knots = shapeKnots.filter((knot) => knot.isVertex || !isNearJunction(knot));
  if (knots.length === 0 || knots[0].distM - frame.startDistM > JUNCTION_REACH_M) {
    knots.unshift(createSmoothKnot(frame.startDistM, frame.entryHeadingDeg, null));
  }
  if (frame.endDistM - knots[knots.length - 1].distM > JUNCTION_REACH_M) {
    knots.push(createSmoothKnot(frame.endDistM, frame.exitHeadingDeg, null));
  }
  return knots;
}
