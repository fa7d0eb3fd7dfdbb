import { normalizeBearingDeg, toRadians, type PlanePoint } from '@dustbook/core/geometry';
import type { TulipPose } from '@dustbook/core/roadbook';
import type { RingShape } from '../maneuvers/routeEvent';
import type { MeasuredBranch, RouteJunction } from '../maneuvers/routeJunctions';
import { RING_RADIUS, findArrivalPose, findDeparturePose, type RouteSketch } from './routeSketch';
import {
  getArcPose,
  measureClearance,
  sampleArcs,
  selectClearLayout,
  type SurfacedArc,
} from './tulipArcs';

const TURN_BRANCH_LENGTHS = { singleTurn: 66, severalTurns: 50 };
const SIDE_BRANCH_LENGTH = 42;
const RING_EXIT_LENGTH = 32;
const MIN_SPREAD_DEG = 42;
const MAX_CURVE_DEG = 35;
const MIN_CURVE_DEG = 12;
const MIN_CLEARANCE = 27;
/** A side road with less clearance is left out, since it would obscure a turn. */
const MIN_SIDE_BRANCH_CLEARANCE = 22;

/** Factors for the curve and the length of a branch, tried until it touches no other line. */
const BRANCH_VARIANTS = [
  { curve: 1, length: 1 },
  { curve: 0, length: 1 },
  { curve: 0, length: 0.75 },
  { curve: 0, length: 0.55 },
];

/** Moves ascending angles apart, and away from both sides of a sector that is `sectorDeg` wide. */
function spreadAngles(anglesDeg: readonly number[], sectorDeg: number): number[] {
  const gapDeg = Math.min(MIN_SPREAD_DEG, sectorDeg / (anglesDeg.length + 1));
  let previousDeg = 0;
  return anglesDeg.map((angleDeg, index) => {
    const maxDeg = sectorDeg - gapDeg * (anglesDeg.length - index);
    previousDeg = Math.min(maxDeg, Math.max(angleDeg, previousDeg + gapDeg));
    return previousDeg;
  });
}

/** One direction of the route at a junction, on the map and in the tulip. */
interface RouteDirection {
  realDeg: number;
  drawnDeg: number;
}

interface OrientedBranch {
  branch: MeasuredBranch;
  headingDeg: number;
}

/** Returns the drawn heading of each branch that lies clockwise between `from` and `to`. */
function orientSector(
  branches: readonly MeasuredBranch[],
  from: RouteDirection,
  to: RouteDirection
): OrientedBranch[] {
  const realSectorDeg = normalizeBearingDeg(to.realDeg - from.realDeg);
  const drawnSectorDeg = normalizeBearingDeg(to.drawnDeg - from.drawnDeg);
  const members = branches
    .map((branch) => ({
      branch,
      fraction: normalizeBearingDeg(branch.bearingDeg - from.realDeg) / realSectorDeg,
    }))
    .filter(({ fraction }) => fraction < 1)
    .sort((first, second) => first.fraction - second.fraction);
  const anglesDeg = members.map(({ fraction }) => fraction * drawnSectorDeg);
  return spreadAngles(anglesDeg, drawnSectorDeg).map((angleDeg, index) => ({
    branch: members[index].branch,
    headingDeg: from.drawnDeg + angleDeg,
  }));
}

/** Each branch keeps its side of the route and its order on that side. */
function orientBranches(
  junction: RouteJunction,
  arrival: TulipPose,
  departure: TulipPose
): OrientedBranch[] {
  const ahead = { realDeg: junction.exitHeadingDeg, drawnDeg: departure.headingDeg };
  const behind = { realDeg: junction.entryHeadingDeg + 180, drawnDeg: arrival.headingDeg + 180 };
  const rightSide = orientSector(junction.branches, ahead, behind);
  const leftSide = orientSector(junction.branches, behind, ahead);
  return rightSide.concat(leftSide);
}

function sketchBranch(
  { way, curveDeg }: MeasuredBranch,
  start: TulipPose,
  fullLength: number,
  obstacles: readonly PlanePoint[]
): { arc: SurfacedArc; clearance: number } {
  const isCurved = Math.abs(curveDeg) >= MIN_CURVE_DEG;
  const fullTurnDeg = isCurved ? Math.max(-MAX_CURVE_DEG, Math.min(MAX_CURVE_DEG, curveDeg)) : 0;
  return selectClearLayout(BRANCH_VARIANTS, MIN_CLEARANCE, (variant) => {
    const length = variant.length * fullLength;
    const arc = { start, length, turnDeg: variant.curve * fullTurnDeg, surface: way.surface };
    // A branch diverges from the route, so a point at a fraction of its length needs that fraction
    // of the clearance.
    const clearances = [0.5, 0.75, 1].map(
      (fraction) => measureClearance(getArcPose(arc, fraction), obstacles) / fraction
    );
    return { arc, clearance: Math.min(...clearances) };
  });
}

function hasTurn({ arcs }: RouteSketch, { distM }: RouteJunction): boolean {
  return arcs.some(({ shape }) => shape?.form === 'vertex' && shape.startDistM === distM);
}

/** Draws the ways not taken: first those at the turns, then the side roads that have space. */
export function sketchBranches(
  sketch: RouteSketch,
  junctions: readonly RouteJunction[],
  occupiedPoints: readonly PlanePoint[]
): SurfacedArc[] {
  if (junctions.length === 0) return [];
  const arcs: SurfacedArc[] = [];
  const obstacles = sketch.points.concat(occupiedPoints);
  const turns = junctions.filter((junction) => hasTurn(sketch, junction));
  const sideRoads = junctions.filter((junction) => !turns.includes(junction));
  const turnLength = TURN_BRANCH_LENGTHS[turns.length > 1 ? 'severalTurns' : 'singleTurn'];
  for (const junction of [...turns, ...sideRoads]) {
    const isTurn = turns.includes(junction);
    const length = isTurn ? turnLength : SIDE_BRANCH_LENGTH;
    const arrival = findArrivalPose(sketch, junction.distM);
    const departure = findDeparturePose(sketch, junction.distM);
    for (const { branch, headingDeg } of orientBranches(junction, arrival, departure)) {
      const start = { x: arrival.x, y: arrival.y, headingDeg };
      const { arc, clearance } = sketchBranch(branch, start, length, obstacles);
      if (!isTurn && clearance < MIN_SIDE_BRANCH_CLEARANCE) continue;
      arcs.push(arc);
      obstacles.push(...sampleArcs([arc]));
    }
  }
  return arcs;
}

function sketchRingExits(ringArc: SurfacedArc, exitCount: number): SurfacedArc[] {
  return Array.from({ length: exitCount }, (_, index) => {
    const { x, y, headingDeg } = getArcPose(ringArc, (index + 1) / (exitCount + 1));
    const start = { x, y, headingDeg: headingDeg - Math.sign(ringArc.turnDeg) * 90 };
    return { start, length: RING_EXIT_LENGTH, turnDeg: 0, surface: ringArc.surface };
  });
}

/** Draws the rest of the ring of which `riddenArc` is a part, and the exits not taken. */
export function sketchRing(riddenArc: SurfacedArc, ring: RingShape): SurfacedArc[] {
  const restDeg = 360 - Math.abs(riddenArc.turnDeg);
  const rest = {
    start: getArcPose(riddenArc, 1),
    length: RING_RADIUS * toRadians(restDeg),
    turnDeg: Math.sign(riddenArc.turnDeg) * restDeg,
    surface: riddenArc.surface,
  };
  return [
    rest,
    ...sketchRingExits(riddenArc, ring.skippedExitCount),
    ...sketchRingExits(rest, ring.laterExitCount),
  ];
}
