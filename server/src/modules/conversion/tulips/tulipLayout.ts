import { normalizeSignedDeg, type PlanePoint } from '@dustbook/core/geometry';
import type { Tulip, TulipPose, TulipStroke } from '@dustbook/core/roadbook';
import {
  ARROWHEAD_LENGTH,
  PIN_LENGTH,
  TULIP_HEIGHT,
  TULIP_WIDTH,
  advancePose,
} from '@dustbook/core/tulip';
import { clampTurnDeg, sliceByDistance } from '../maneuvers/routeEvent';
import { MAX_JUNCTION_LENGTH_M, type RouteJunction } from '../maneuvers/routeJunctions';
import type { NoteFrame } from '../noteFrame';
import type { NoteGroup } from '../noteGroups';
import { findSpan, type RouteLine } from '../routeLine';
import { sketchBranches, sketchRing } from './branchSketch';
import {
  END_ARC_LENGTH_M,
  findArrivalPose,
  findDeparturePose,
  sketchRoute,
  type RouteSketch,
} from './routeSketch';
import {
  getArcPose,
  measureClearance,
  sampleArcs,
  selectClearLayout,
  type SurfacedArc,
} from './tulipArcs';
import { fitViewBox, projectPoint, type ViewBoxFit } from './viewBoxFit';

/** Directions of the pin relative to the route's arrival, in order of preference. */
const PIN_ANGLES_DEG = [-135, 135, -90, 90, -45, 45, 0];
const MIN_PIN_CLEARANCE = 19;
const PIN_EDGE_ALLOWANCE = 12;
/** Offsets across the route that a landmark's mark covers. */
const LANDMARK_OFFSETS = [-40, -20, 20, 40];
/** The end points of a longer arc are too close to define it after rounding. */
const MAX_STORED_TURN_DEG = 180;

/** Returns the junctions of the note, and the side roads that a rider could take for them. */
function listVisibleJunctions(
  junctions: readonly RouteJunction[],
  frame: NoteFrame
): RouteJunction[] {
  const entryDistM = Math.max(frame.startDistM - END_ARC_LENGTH_M, frame.previousEndDistM + 1);
  return sliceByDistance(junctions, Math.min(entryDistM, frame.startDistM), frame.endDistM);
}

/** Divides the arcs of the route at the maneuvers that change the surface. */
function assignSurfaces(line: RouteLine, sketch: RouteSketch, group: NoteGroup): SurfacedArc[] {
  const changes = group.events.filter((event) => event.surface !== undefined);
  const surfacedArcs: SurfacedArc[] = [];
  let { surface } = findSpan(line, (changes.at(0)?.distM ?? group.distM) - MAX_JUNCTION_LENGTH_M);
  for (const arc of sketch.arcs) {
    const { startDistM, endDistM, length, turnDeg } = arc;
    let startFraction = 0;
    const appendPart = (endFraction: number): void => {
      const share = endFraction - startFraction;
      const start = getArcPose(arc, startFraction);
      surfacedArcs.push({ start, length: share * length, turnDeg: share * turnDeg, surface });
      startFraction = endFraction;
    };
    for (const change of changes) {
      if (change.distM < startDistM || change.distM >= endDistM) continue;
      appendPart((change.distM - startDistM) / (endDistM - startDistM));
      surface = change.surface ?? surface;
    }
    appendPart(1);
  }
  return surfacedArcs.filter(({ length }) => length > 0);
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

export function layOutTulip(
  line: RouteLine,
  junctions: readonly RouteJunction[],
  group: NoteGroup,
  frame: NoteFrame
): Tulip {
  const sketch = sketchRoute(frame);
  const branches = sketchBranches(sketch, listVisibleJunctions(junctions, frame));
  for (const arc of sketch.arcs) {
    if (arc.shape?.form !== 'ring') continue;
    const { surface } = findSpan(line, arc.endDistM);
    branches.push(...sketchRing(arc, arc.shape.skippedExitCount, surface));
  }

  const points = sketch.points.concat(...branches.map((branch) => sampleArcs([branch])));
  const arrowBase = getArcPose(sketch.arcs[sketch.arcs.length - 1], 1);
  const fit = fitWithArrowhead(points, arrowBase);
  const obstacles = points.map((point) => projectPoint(fit, point));

  const landmarks: Tulip['landmarks'] = [];
  for (const { landmark, distM } of group.events) {
    if (!landmark) continue;
    const pose = projectPose(fit, findDeparturePose(sketch, distM));
    const across = { ...pose, headingDeg: pose.headingDeg + 90 };
    landmarks.push({ kind: landmark, ...pose });
    obstacles.push(...LANDMARK_OFFSETS.map((offset) => advancePose(across, offset)));
  }

  return {
    route: encodeStrokes(fit, assignSurfaces(line, sketch, group)),
    branches: branches.flatMap((branch) => encodeStrokes(fit, [branch])),
    arrow: projectPose(fit, arrowBase),
    pin: orientPin(projectPose(fit, findArrivalPose(sketch, group.distM)), obstacles),
    landmarks,
  };
}
