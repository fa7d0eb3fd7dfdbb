import { normalizeSignedDeg, toRadians } from '@dustbook/core/geometry';
import type { TurnShape } from '../maneuvers/routeEvent';
import type { NoteFrame } from '../noteFrame';
import type { RouteKnot } from './routeKnots';
import { getArcPose, type TulipArc } from './tulipArcs';

export const RING_RADIUS = 30;
const REVERSAL_RADIUS = 16;
/** The length of route that the entry and the exit of a tulip stand for. */
export const END_ARC_LENGTH_M = 25;
const STEM_LENGTHS = { singleTurn: 40, severalTurns: 16 };
const ENTRY_LENGTHS = { point: 42, curve: 14 };
const EXIT_LENGTHS = { point: 50, curve: 26 };
/** Drawn lengths grow with the square root of real ones, so that close turns stay apart. */
const LENGTH_PER_ROOT_METER = 7.5;
const MIN_LENGTH_BETWEEN_VERTICES = 44;
const VERTEX_STRAIGHT_LENGTH = 18;
const MIN_SEPARATED_CURVE_DEG = 35;
const CURVE_LENGTH_PER_ROOT_DEGREE = 5.4;
/** A larger heading change between two knots is a loop, which is not drawn. */
const MAX_ARC_TURN_DEG = 270;
/** Bends before the pin are drawn smaller, which leaves more of the view box to the note's turns. */
const APPROACH_LENGTH_FACTOR = 0.75;

/** An arc of the route, with the part of the real route that it stands for. */
export interface RouteArc extends TulipArc {
  startDistM: number;
  endDistM: number;
  /** The turn that starts with this arc. */
  shape: TurnShape | null;
}

/** Factors for the lengths of curves, for the lengths of the other arcs, and for the angles of curves. */
export interface Proportions {
  curve: number;
  straight: number;
  angle: number;
}

type ArcSize = Omit<TulipArc, 'start'>;

function measureArcTurnDeg(startHeadingDeg: number, endHeadingDeg: number): number {
  const turnDeg = endHeadingDeg - startHeadingDeg;
  return Math.abs(turnDeg) > MAX_ARC_TURN_DEG ? normalizeSignedDeg(turnDeg) : turnDeg;
}

function selectArcSize(turnDeg: number, minLength: number, proportions: Proportions): ArcSize {
  const curveLength = CURVE_LENGTH_PER_ROOT_DEGREE * Math.sqrt(Math.abs(turnDeg));
  return {
    turnDeg: proportions.angle * turnDeg,
    length: Math.max(minLength, proportions.curve * curveLength),
  };
}

function createCircularSize(radius: number, turnDeg: number): ArcSize {
  return { turnDeg, length: radius * toRadians(Math.abs(turnDeg)) };
}

function selectInnerArcSize(from: RouteKnot, to: RouteKnot, proportions: Proportions): ArcSize {
  const form = from.shape?.form;
  const fullTurnDeg = to.entryHeadingDeg - from.exitHeadingDeg;
  if (form === 'ring') return createCircularSize(RING_RADIUS, fullTurnDeg);
  if (form === 'reversal') {
    return createCircularSize(proportions.curve * REVERSAL_RADIUS, proportions.angle * fullTurnDeg);
  }
  const straightLength = Math.max(
    LENGTH_PER_ROOT_METER * Math.sqrt(to.distM - from.distM),
    from.kind === 'vertex' && to.kind === 'vertex' ? MIN_LENGTH_BETWEEN_VERTICES : 0
  );
  const turnDeg = measureArcTurnDeg(from.exitHeadingDeg, to.entryHeadingDeg);
  return selectArcSize(turnDeg, proportions.straight * straightLength, proportions);
}

function appendArc(
  arcs: RouteArc[],
  from: RouteKnot | null,
  endDistM: number,
  { length, turnDeg }: ArcSize
): void {
  const previous = arcs[arcs.length - 1];
  const start = getArcPose(previous, 1);
  if (from) start.headingDeg += from.exitHeadingDeg - from.entryHeadingDeg;
  const shape = from?.shape ?? null;
  arcs.push({ start, length, turnDeg, startDistM: previous.endDistM, endDistM, shape });
}

/** Returns whether the route turns abruptly at `knot`. The curve of a hairpin starts no turn. */
function isTurnVertex({ entryHeadingDeg, exitHeadingDeg, shape }: RouteKnot): boolean {
  return shape?.form === 'vertex' || entryHeadingDeg !== exitHeadingDeg;
}

/** Joins two knots. A curve would hide the angle of a vertex, so a short straight separates them. */
function appendSection(arcs: RouteArc[], from: RouteKnot, to: RouteKnot, size: ArcSize): void {
  const lengthM = to.distM - from.distM;
  const isCurve =
    from.shape?.form !== 'ring' &&
    lengthM >= 1 &&
    Math.abs(size.turnDeg) >= MIN_SEPARATED_CURVE_DEG;
  const straight = { length: VERTEX_STRAIGHT_LENGTH, turnDeg: 0 };
  const hasFirstStraight = isCurve && isTurnVertex(from);
  const hasLastStraight = isCurve && isTurnVertex(to);
  if (hasFirstStraight) appendArc(arcs, from, from.distM + lengthM / 4, straight);
  const curveEndDistM = hasLastStraight ? to.distM - lengthM / 4 : to.distM;
  appendArc(arcs, hasFirstStraight ? null : from, curveEndDistM, size);
  if (hasLastStraight) appendArc(arcs, null, to.distM, straight);
}

/** Returns the arcs from the dot, which is at the origin and points up, to the arrowhead. */
export function buildRouteArcs(
  frame: NoteFrame,
  knots: RouteKnot[],
  pinDistM: number,
  proportions: Proportions
): RouteArc[] {
  const first = knots[0];
  const entryDistM = first.distM - END_ARC_LENGTH_M;
  const stem: RouteArc = {
    start: { x: 0, y: 0, headingDeg: 0 },
    length: frame.shapes.length > 1 ? STEM_LENGTHS.severalTurns : STEM_LENGTHS.singleTurn,
    turnDeg: 0,
    startDistM: entryDistM - END_ARC_LENGTH_M,
    endDistM: entryDistM,
    shape: null,
  };
  const arcs = [stem];

  const entryLength = first.kind === 'curve_end' ? ENTRY_LENGTHS.curve : ENTRY_LENGTHS.point;
  const entryTurnDeg = measureArcTurnDeg(frame.entryHeadingDeg, first.entryHeadingDeg);
  appendArc(arcs, null, first.distM, selectArcSize(entryTurnDeg, entryLength, proportions));
  for (let index = 1; index < knots.length; index++) {
    const [from, to] = [knots[index - 1], knots[index]];
    const size = selectInnerArcSize(from, to, proportions);
    if (to.distM < pinDistM) size.length *= APPROACH_LENGTH_FACTOR;
    appendSection(arcs, from, to, size);
  }
  const last = knots[knots.length - 1];
  const exitLength = last.kind === 'curve_end' ? EXIT_LENGTHS.curve : EXIT_LENGTHS.point;
  const exitTurnDeg = measureArcTurnDeg(last.exitHeadingDeg, frame.exitHeadingDeg);
  const exitSize = selectArcSize(exitTurnDeg, exitLength, proportions);
  appendArc(arcs, last, last.distM + END_ARC_LENGTH_M, exitSize);
  return arcs;
}
