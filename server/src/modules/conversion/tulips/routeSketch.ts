import { normalizeSignedDeg, toRadians, type PlanePoint } from '@dustbook/core/geometry';
import type { TulipPose } from '@dustbook/core/roadbook';
import { ARROWHEAD_LENGTH, advancePose } from '@dustbook/core/tulip';
import type { NoteFrame } from '../noteFrame';
import { findFirstTurn, type NoteGroup } from '../noteGroups';
import { buildRouteArcs, type Proportions, type RouteArc } from './routeArcs';
import { listRouteKnots } from './routeKnots';
import {
  SAMPLE_SPACING,
  getArcPose,
  getRelativePose,
  measureClearance,
  sampleArcs,
  selectClearLayout,
} from './tulipArcs';
import { fitViewBox, selectLineWidthPct } from './viewBoxFit';

const MIN_CLEARANCE = 19;
/** Points that are nearer than this along the route do not count as an overlap. */
const MIN_OVERLAP_SEPARATION = 60;

/** The part of the arrowhead's half width that exceeds a line's. */
const ARROWHEAD_OVERHANG = 7;
const MAX_GROWING_STEM_TILT_DEG = 45;

/** Tried in this order until nothing overlaps. A smaller angle opens a route that crosses itself. */
const PROPORTIONS: Proportions[] = [
  { curve: 1, straight: 1, angle: 1 },
  { curve: 1.6, straight: 1, angle: 1 },
  { curve: 1, straight: 2, angle: 1 },
  { curve: 1, straight: 1, angle: 0.85 },
  { curve: 2.4, straight: 0.8, angle: 1 },
  { curve: 1.5, straight: 3, angle: 1 },
  { curve: 1, straight: 1.5, angle: 0.6 },
];

export interface RouteSketch {
  /** The first arc starts at the dot. */
  arcs: RouteArc[];
  /** Samples from the dot to the tip of the arrowhead. */
  points: PlanePoint[];
  /** The least distance in the view box between two separate parts of the route. */
  clearance: number;
  lineWidthPct: number;
  /** The factor for a length that must keep its proportion to the width of the lines. */
  lineUnit: number;
}

function sampleRoute(arcs: readonly RouteArc[]): PlanePoint[] {
  const arrowBase = getArcPose(arcs[arcs.length - 1], 1);
  return sampleArcs([...arcs, { start: arrowBase, length: ARROWHEAD_LENGTH, turnDeg: 0 }]);
}

/** Moves and rotates `arcs`, so that they arrive at `distM` upward and at the origin. */
function orientArcs(arcs: RouteArc[], distM: number): void {
  const origin = findArrivalPose({ arcs }, distM);
  for (const arc of arcs) arc.start = getRelativePose(arc.start, origin);
}

/** Lengthens an upright stem until the dot is the lowest point. Returns whether it did. */
function growStem(stem: RouteArc, points: readonly PlanePoint[]): boolean {
  const tiltDeg = normalizeSignedDeg(stem.start.headingDeg);
  const overhang = points.reduce((maxY, { y }) => Math.max(maxY, y), -Infinity) - stem.start.y;
  if (overhang <= 0 || Math.abs(tiltDeg) > MAX_GROWING_STEM_TILT_DEG) return false;
  const extraLength = overhang / Math.cos(toRadians(tiltDeg));
  stem.start = advancePose(stem.start, -extraLength);
  stem.length += extraLength;
  return true;
}

/** Returns the least distance in the view box between two separate parts of the route. */
function measureRouteClearance(points: readonly PlanePoint[], scale: number): number {
  const separation = MIN_OVERLAP_SEPARATION / SAMPLE_SPACING;
  const lineClearance = points.reduce(
    (min, point, index) => Math.min(min, measureClearance(point, points, index + separation)),
    Infinity
  );
  const baseIndex = points.length - Math.ceil(ARROWHEAD_LENGTH / SAMPLE_SPACING) - 1;
  const earlierPoints = points.slice(0, Math.max(0, baseIndex - separation));
  const arrowClearance = measureClearance(points[baseIndex], earlierPoints);
  return Math.min(scale * lineClearance, scale * arrowClearance - ARROWHEAD_OVERHANG);
}

function createSketch(arcs: RouteArc[]): RouteSketch {
  let points = sampleRoute(arcs);
  if (growStem(arcs[0], points)) points = sampleRoute(arcs);
  const { scale } = fitViewBox(points);
  const lineWidthPct = selectLineWidthPct(scale);
  const lineUnit = lineWidthPct / 100 / Math.min(1, scale);
  return { arcs, points, clearance: measureRouteClearance(points, scale), lineWidthPct, lineUnit };
}

/**
 * Draws the route of a note with its real headings and schematic lengths. The route enters its first
 * turn from below, so that "left" points left whatever bends come before it. Where that turn is a
 * mere bend of the way, the route starts upward instead.
 */
export function sketchRoute(group: NoteGroup, frame: NoteFrame): RouteSketch {
  const knots = listRouteKnots(frame);
  const firstTurn = findFirstTurn(group);
  return selectClearLayout(PROPORTIONS, MIN_CLEARANCE, (proportions) => {
    const arcs = buildRouteArcs(frame, knots, group.distM, proportions);
    if (firstTurn?.shape && !firstTurn.isMappedBend) orientArcs(arcs, firstTurn.shape.startDistM);
    return createSketch(arcs);
  });
}

export function getPoseAtDistance(arc: RouteArc, distM: number): TulipPose {
  return getArcPose(arc, (distM - arc.startDistM) / (arc.endDistM - arc.startDistM));
}

/** Returns the pose with which the sketch arrives at `distM`. */
export function findArrivalPose({ arcs }: Pick<RouteSketch, 'arcs'>, distM: number): TulipPose {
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
