import { measureTurnDeg, normalizeBearingDeg } from '@dustbook/core/geometry';
import type { TulipPose } from '@dustbook/core/roadbook';
import type { MeasuredBranch, RouteJunction } from '../maneuvers/routeJunctions';
import { findArrivalPose, findDeparturePose, type RouteSketch } from './routeSketch';

/** A branch shrinks with the tulip from `full`, but keeps `min` relative to the width of the lines. */
const BRANCH_LENGTHS = {
  singleTurn: { full: 66, min: 50 },
  severalTurns: { full: 50, min: 46 },
  sideRoad: { full: 42, min: 36 },
  ringExit: { full: 34, min: 32 },
};
const MIN_SPREAD_DEG = 42;
/** A way that turns further back cannot be taken for the route, unless the route turns that way too. */
const MAX_CHOICE_TURN_DEG = 115;
const MAX_CHOICE_SPREAD_DEG = 70;
const MIN_DOT_DISTANCE = 24;

export interface PositionedBranch {
  branch: MeasuredBranch;
  start: TulipPose;
  length: number;
  isAtTurn: boolean;
  /** True for a way at a turn that a rider could take instead of the route. */
  isChoice: boolean;
}

export function selectBranchLength(
  { lineUnit }: RouteSketch,
  kind: keyof typeof BRANCH_LENGTHS
): number {
  const { full, min } = BRANCH_LENGTHS[kind];
  return Math.max(full, min * lineUnit);
}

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

function isPlausibleWay(junction: RouteJunction, { bearingDeg }: MeasuredBranch): boolean {
  return (
    Math.abs(measureTurnDeg(junction.entryHeadingDeg, bearingDeg)) <= MAX_CHOICE_TURN_DEG ||
    Math.abs(measureTurnDeg(junction.exitHeadingDeg, bearingDeg)) <= MAX_CHOICE_SPREAD_DEG
  );
}

function hasTurn({ arcs }: RouteSketch, { distM }: RouteJunction): boolean {
  return arcs.some(({ shape }) => shape?.form === 'vertex' && shape.startDistM === distM);
}

/** Each branch keeps its side of the route and its order on that side. */
function positionJunctionBranches(
  sketch: RouteSketch,
  junction: RouteJunction,
  turnLength: number
): PositionedBranch[] {
  const isTurn = hasTurn(sketch, junction);
  const { x, y, headingDeg: arrivalDeg } = findArrivalPose(sketch, junction.distM);
  const [dot] = sketch.points;
  if (!isTurn && Math.hypot(x - dot.x, y - dot.y) < MIN_DOT_DISTANCE * sketch.lineUnit) return [];

  const departure = findDeparturePose(sketch, junction.distM);
  const ahead = { realDeg: junction.exitHeadingDeg, drawnDeg: departure.headingDeg };
  const behind = { realDeg: junction.entryHeadingDeg + 180, drawnDeg: arrivalDeg + 180 };
  const rightSide = orientSector(junction.branches, ahead, behind);
  const leftSide = orientSector(junction.branches, behind, ahead);
  return rightSide.concat(leftSide).map(({ branch, headingDeg }) => ({
    branch,
    start: { x, y, headingDeg },
    length: isTurn ? turnLength : selectBranchLength(sketch, 'sideRoad'),
    isAtTurn: isTurn,
    isChoice: isTurn && isPlausibleWay(junction, branch),
  }));
}

/** Returns the last junction's branches first, so that an earlier fork can bend away from them. */
export function positionBranches(
  sketch: RouteSketch,
  junctions: readonly RouteJunction[]
): PositionedBranch[] {
  if (junctions.length === 0) return [];
  const turnCount = junctions.filter((junction) => hasTurn(sketch, junction)).length;
  const turnLength = selectBranchLength(sketch, turnCount > 1 ? 'severalTurns' : 'singleTurn');
  return junctions
    .toReversed()
    .flatMap((junction) => positionJunctionBranches(sketch, junction, turnLength));
}
