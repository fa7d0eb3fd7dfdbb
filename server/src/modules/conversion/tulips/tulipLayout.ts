import { normalizeSignedDeg, type PlanePoint } from '@dustbook/core/geometry';
import type { Tulip, TulipPose, TulipStroke } from '@dustbook/core/roadbook';
import type { Surface } from '@dustbook/core/route';
import {
  ARROWHEAD_LENGTH,
  PIN_LENGTH,
  TULIP_HEIGHT,
  TULIP_WIDTH,
  advancePose,
} from '@dustbook/core/tulip';
import { clampTurnDeg, sliceByDistance } from '../maneuvers/routeEvent';
import type { RouteJunction } from '../maneuvers/routeJunctions';
import type { NoteFrame } from '../noteFrame';
import type { NoteGroup } from '../noteGroups';
import { findSpan, type RouteLine } from '../routeLine';
import { positionBranches } from './branchPositions';
import { sketchBranches } from './branchSketch';
import { sketchMarks } from './markSketch';
import { sketchRing } from './ringSketch';
import { END_ARC_LENGTH_M, type RouteArc } from './routeArcs';
import { findArrivalPose, getPoseAtDistance, sketchRoute, type RouteSketch } from './routeSketch';
import {
  getArcPose,
  measureClearance,
  sampleArcs,
  selectClearLayout,
  type SurfacedArc,
} from './tulipArcs';
import { fitViewBox, projectPoint, type ViewBoxFit } from './viewBoxFit';

/** Directions of the pin relative to the route's arrival, in order of preference. */
const PIN_ANGLES_DEG = [-135, 135, -90, 90, -45, 45, 0, -112, 112, -68, 68, -22, 22];
const MIN_PIN_CLEARANCE = 19;
const PIN_EDGE_ALLOWANCE = 12;
/** A side road further before the pin cannot be taken for the note's junction. */
const MAX_SIDE_ROAD_LEAD_M = 50;
/** A side road this far after a note without a turn still belongs to its landmark or surface change. */
const MAX_SIDE_ROAD_LAG_M = 10;
/** The end points of a longer arc are too close to define it after rounding. */
const MAX_STORED_TURN_DEG = 180;

/** Returns the junctions of the note, and the side roads that a rider could take for them. */
function listVisibleJunctions(
  junctions: readonly RouteJunction[],
  group: NoteGroup,
  frame: NoteFrame
): RouteJunction[] {
  const entryDistM = Math.max(
    frame.startDistM - END_ARC_LENGTH_M,
    frame.previousEndDistM + 1,
    group.distM - MAX_SIDE_ROAD_LEAD_M
  );
  const lagM = frame.shapes.length === 0 ? MAX_SIDE_ROAD_LAG_M : 0;
  // A ring already includes its exit.
  return sliceByDistance(
    junctions,
    Math.min(entryDistM, group.distM),
    frame.endDistM + lagM
  ).filter(
    ({ distM }) => !frame.shapes.some(({ form, endDistM }) => form === 'ring' && endDistM === distM)
  );
}

function sliceArc(
  arc: RouteArc,
  startDistM: number,
  endDistM: number,
  surface: Surface
): SurfacedArc {
  const share = (endDistM - startDistM) / (arc.endDistM - arc.startDistM);
  const start = getPoseAtDistance(arc, startDistM);
  return { start, length: share * arc.length, turnDeg: share * arc.turnDeg, surface };
}

/** Divides the arcs of the route at the maneuvers that change the surface. */
function assignSurfaces(line: RouteLine, sketch: RouteSketch, group: NoteGroup): SurfacedArc[] {
  const firstChange = group.events.find((event) => event.surface !== undefined);
  const surfacedArcs: SurfacedArc[] = [];
  let { surface } = findSpan(line, (firstChange ?? group).distM - 1);
  for (const arc of sketch.arcs) {
    let { startDistM } = arc;
    for (const { distM, surface: nextSurface } of group.events) {
      if (!nextSurface || distM < startDistM || distM >= arc.endDistM) continue;
      if (distM > startDistM) surfacedArcs.push(sliceArc(arc, startDistM, distM, surface));
      startDistM = distM;
      surface = nextSurface;
    }
    surfacedArcs.push(
      startDistM === arc.startDistM
        ? { start: arc.start, length: arc.length, turnDeg: arc.turnDeg, surface }
        : sliceArc(arc, startDistM, arc.endDistM, surface)
    );
  }
  return surfacedArcs;
}

/** Joins consecutive arcs of one surface into a stroke. */
function encodeStrokes(fit: ViewBoxFit, arcs: readonly SurfacedArc[]): TulipStroke[] {
  const strokes: TulipStroke[] = [];
  for (const arc of arcs) {
    if (strokes.at(-1)?.surface !== arc.surface) {
      const { x, y } = projectPoint(fit, arc.start);
      strokes.push({ surface: arc.surface, arcs: [x, y, 0] });
    }
    const partCount = Math.abs(arc.turnDeg) > MAX_STORED_TURN_DEG ? 2 : 1;
    for (let part = 1; part <= partCount; part++) {
      const { x, y } = projectPoint(fit, getArcPose(arc, part / partCount));
      strokes[strokes.length - 1].arcs.push(x, y, clampTurnDeg(arc.turnDeg / partCount));
    }
  }
  return strokes;
}

function projectPose(fit: ViewBoxFit, pose: TulipPose): TulipPose {
  const { x, y } = projectPoint(fit, pose);
  return { x, y, headingDeg: clampTurnDeg(normalizeSignedDeg(pose.headingDeg)) };
}

/** Points the pin into free space. */
function orientPin({ x, y, headingDeg }: TulipPose, obstacles: readonly PlanePoint[]): TulipPose {
  return selectClearLayout(PIN_ANGLES_DEG, MIN_PIN_CLEARANCE, (angleDeg) => {
    const pin = { x, y, headingDeg: normalizeSignedDeg(headingDeg + angleDeg) };
    const head = advancePose(pin, PIN_LENGTH);
    const edgeDistance = Math.min(head.x, head.y, TULIP_WIDTH - head.x, TULIP_HEIGHT - head.y);
    const clearance = Math.min(
      measureClearance(head, obstacles),
      edgeDistance + PIN_EDGE_ALLOWANCE
    );
    return { pin, clearance };
  }).pin;
}

/** The arrowhead keeps its size when the tulip shrinks, so the fit is repeated with its real tip. */
function fitWithArrowhead(points: readonly PlanePoint[], arrowBase: TulipPose): ViewBoxFit {
  const tip = advancePose(arrowBase, ARROWHEAD_LENGTH / fitViewBox(points).scale);
  return fitViewBox([...points, tip]);
}

function sketchRings(line: RouteLine, sketch: RouteSketch): SurfacedArc[] {
  const ringArcs: SurfacedArc[] = [];
  for (const { start, length, turnDeg, shape, startDistM, endDistM } of sketch.arcs) {
    if (shape?.form !== 'ring') continue;
    const { surface } = findSpan(line, (startDistM + endDistM) / 2);
    ringArcs.push(...sketchRing(sketch, { start, length, turnDeg, surface }, shape));
  }
  return ringArcs;
}

function sampleEachArc(arcs: readonly SurfacedArc[]): PlanePoint[] {
  const points: PlanePoint[] = [];
  for (const arc of arcs) points.push(...sampleArcs([arc]));
  return points;
}

export function layOutTulip(
  line: RouteLine,
  junctions: readonly RouteJunction[],
  group: NoteGroup,
  frame: NoteFrame
): Tulip {
  const sketch = sketchRoute(group, frame);
  const ways = positionBranches(sketch, listVisibleJunctions(junctions, group, frame));
  const choices = ways.filter(({ isChoice }) => isChoice);
  const otherWays = ways.filter(({ isChoice }) => !isChoice);

  // Each kind of line takes the space that the more important kinds have left.
  const branches = sketchRings(line, sketch);
  const obstacles = sketch.points.concat(sampleEachArc(branches));
  branches.push(...sketchBranches(sketch, choices, obstacles));
  const marks = sketchMarks(sketch, group.events, obstacles.slice(sketch.points.length));
  for (const { points } of marks) obstacles.push(...points);
  branches.push(...sketchBranches(sketch, otherWays, obstacles));

  const arrowBase = getArcPose(sketch.arcs[sketch.arcs.length - 1], 1);
  const fit = fitWithArrowhead(obstacles, arrowBase);
  const pin = projectPose(fit, findArrivalPose(sketch, group.distM));
  const pinObstacles = obstacles.map((point) => projectPoint(fit, point));
  const tulip: Tulip = {
    route: encodeStrokes(fit, assignSurfaces(line, sketch, group)),
    branches: branches.map((branch) => encodeStrokes(fit, [branch])[0]),
    arrow: projectPose(fit, arrowBase),
    pin: orientPin(pin, pinObstacles),
    landmarks: marks.map(({ kind, pose }) => ({ kind, ...projectPose(fit, pose) })),
  };
  if (sketch.lineWidthPct < 100) tulip.lineWidthPct = sketch.lineWidthPct;
  return tulip;
}
