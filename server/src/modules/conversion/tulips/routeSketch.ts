import { normalizeSignedDeg, toRadians, type PlanePoint } from '@dustbook/core/geometry';
import type { TulipPose } from '@dustbook/core/roadbook';
import { ARROWHEAD_LENGTH } from '@dustbook/core/tulip';
import type { TurnShape } from '../maneuvers/routeEvent';
import type { NoteFrame } from '../noteFrame';
import { listRouteKnots, type RouteKnot } from './routeKnots';
import {
  SAMPLE_SPACING,
  getArcPose,
  measureClearance,
  sampleArcs,
  selectClearLayout,
  type TulipArc,
} from './tulipArcs';
import { fitViewBox } from './viewBoxFit';

export const RING_RADIUS = 30;
const REVERSAL_RADIUS = 13;
/** The length of route that the entry and the exit of a tulip stand for. */
export const END_ARC_LENGTH_M = 25;
const STEM_LENGTHS = { singleTurn: 40, severalTurns: 22 };
const ENTRY_LENGTHS = { point: 42, curve: 14 };
const EXIT_LENGTHS = { point: 50, curve: 26 };
/** Drawn lengths grow with the square root of real ones, so that close turns stay apart. */
const LENGTH_PER_ROOT_METER = 7.5;
const MIN_LENGTH_BETWEEN_VERTICES = 44;
const CURVE_LENGTH_PER_ROOT_DEGREE = 5.4;
/** A larger heading change between two knots is a loop, which is not drawn. */
const MAX_ARC_TURN_DEG = 270;
const MIN_CLEARANCE = 19;
/** Points that are nearer than this along the route do not count as an overlap. */
const MIN_OVERLAP_SEPARATION = 60;

/** Factors for the lengths of curves and of the other arcs, tried until nothing overlaps. */
const PROPORTIONS = [
  { curve: 1, straight: 1 },
  { curve: 1.6, straight: 1 },
  { curve: 1, straight: 2 },
  { curve: 2.4, straight: 0.8 },
  { curve: 1.5, straight: 3 },
];

/** An arc of the route, with the part of the real route that it stands for. */
export interface RouteArc extends TulipArc {
  startDistM: number;
  endDistM: number;
  /** The turn that starts with this arc. */
  shape: TurnShape | null;
}

export interface RouteSketch {
  /** The first arc starts at the dot, at x = 0, and points up. */
  arcs: RouteArc[];
  /** Samples from the dot to the tip of the arrowhead. */
  points: PlanePoint[];
  /** The least distance in the view box between two separate parts of the route. */
  clearance: number;
}

type ArcSize = Omit<TulipArc, 'start'>;
type Proportions = (typeof PROPORTIONS)[number];

function measureArcTurnDeg(startHeadingDeg: number, endHeadingDeg: number): number {
  const turnDeg = endHeadingDeg - startHeadingDeg;
  return Math.abs(turnDeg) > MAX_ARC_TURN_DEG ? normalizeSignedDeg(turnDeg) : turnDeg;
}

function selectArcSize(turnDeg: number, minLength: number, proportions: Proportions): ArcSize {
  const curveLength = CURVE_LENGTH_PER_ROOT_DEGREE * Math.sqrt(Math.abs(turnDeg));
  return { turnDeg, length: Math.max(minLength, proportions.curve * curveLength) };
}

function selectInnerArcSize(from: RouteKnot, to: RouteKnot, proportions: Proportions): ArcSize {
  const form = from.shape?.form;
  if (form === 'ring' || form === 'reversal') {
    const turnDeg = to.entryHeadingDeg - from.exitHeadingDeg;
    const radius = form === 'ring' ? RING_RADIUS : REVERSAL_RADIUS * proportions.curve;
    return { turnDeg, length: radius * toRadians(Math.abs(turnDeg)) };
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

function buildArcs(frame: NoteFrame, knots: RouteKnot[], proportions: Proportions): RouteArc[] {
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
    appendArc(arcs, from, to.distM, selectInnerArcSize(from, to, proportions));
  }
  const last = knots[knots.length - 1];
  const exitLength = last.kind === 'curve_end' ? EXIT_LENGTHS.curve : EXIT_LENGTHS.point;
  const exitTurnDeg = measureArcTurnDeg(last.exitHeadingDeg, frame.exitHeadingDeg);
  const exitSize = selectArcSize(exitTurnDeg, exitLength, proportions);
  appendArc(arcs, last, last.distM + END_ARC_LENGTH_M, exitSize);
  return arcs;
}

function sampleRoute(arcs: readonly RouteArc[]): PlanePoint[] {
  const arrowBase = getArcPose(arcs[arcs.length - 1], 1);
  return sampleArcs([...arcs, { start: arrowBase, length: ARROWHEAD_LENGTH, turnDeg: 0 }]);
}

function createSketch(arcs: RouteArc[]): RouteSketch {
  let points = sampleRoute(arcs);
  // The stem grows until the dot is the lowest point.
  const overhang = points.reduce((maxY, { y }) => Math.max(maxY, y), 0);
  if (overhang > 0) {
    arcs[0].start.y = overhang;
    arcs[0].length += overhang;
    points = sampleRoute(arcs);
  }
  const separation = MIN_OVERLAP_SEPARATION / SAMPLE_SPACING;
  const clearance = points.reduce(
    (min, point, index) => Math.min(min, measureClearance(point, points, index + separation)),
    Infinity
  );
  return { arcs, points, clearance: clearance * fitViewBox(points).scale };
}

/** Draws the route of a note with its real headings and schematic lengths. */
export function sketchRoute(frame: NoteFrame): RouteSketch {
  const knots = listRouteKnots(frame);
  return selectClearLayout(PROPORTIONS, MIN_CLEARANCE, (proportions) =>
    createSketch(buildArcs(frame, knots, proportions))
  );
}

export function getPoseAtDistance(arc: RouteArc, distM: number): TulipPose {
  return getArcPose(arc, (distM - arc.startDistM) / (arc.endDistM - arc.startDistM));
}

/** Returns the pose with which the sketch arrives at `distM`. */
export function findArrivalPose({ arcs }: RouteSketch, distM: number): TulipPose {
  const arc = arcs.find(({ endDistM }) => endDistM >= distM) ?? arcs[arcs.length - 1];
  return getPoseAtDistance(arc, distM);
}

/** Returns the pose with which the sketch leaves `distM`. */
export function findDeparturePose({ arcs }: RouteSketch, distM: number): TulipPose {
  return getPoseAtDistance(
    arcs.findLast(({ startDistM }) => startDistM <= distM) ?? arcs[0],
    distM
  );
}
