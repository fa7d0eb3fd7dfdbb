import { measureTurnDeg } from '@dustbook/core/geometry';
import { MAX_STRAIGHT_DEG, type Turn } from '@dustbook/core/roadbook';
import type { PathSpan, WayAttributes } from '../../matching/matchedPath';
import { classifyTurn, createVertexShape, type RouteEvent } from './routeEvent';
import type { MeasuredBranch, RouteJunction } from './routeJunctions';

/** An equal way that turns less than this much more than the route could be taken for it. */
const AMBIGUITY_MARGIN_DEG = 35;
/** The same, for a way one rank lower, if it has the same surface or the route changes road. */
const LOWER_RANK_MARGIN_DEG = 15;
const EQUAL_TURN_TOLERANCE_DEG = 3;
const MIN_ROAD_CHANGE_TURN_DEG = 45;
const MAX_FORK_TURN_DEG = 55;
const MAX_FORK_SPREAD_DEG = 65;
const MAX_SIDE_ROAD_TURN_DEG = 85;
/** A road that crosses at a smaller angle could be taken for the way ahead, so it forms a fork. */
const MIN_CROSSING_DEG = 30;
const MIN_OPPOSITE_ARM_DEG = 150;

/** Paths and every other `highway` value have rank 0. */
const HIGHWAY_RANKS: Partial<Record<string, number>> = {
  track: 1,
  service: 2,
  living_street: 3,
  residential: 3,
  unclassified: 3,
  road: 3,
  raceway: 3,
  tertiary: 4,
  secondary: 5,
  primary: 6,
  trunk: 7,
  motorway: 8,
};

function getRank({ highway }: WayAttributes): number {
  return HIGHWAY_RANKS[highway.replace('_link', '')] ?? 0;
}

function getRoadName({ ref, name }: WayAttributes): string | null {
  return ref ?? name;
}

function isSameRoad(first: WayAttributes, second: WayAttributes): boolean {
  if (first.wayId === second.wayId) return true;
  return getRoadName(first) !== null && getRoadName(first) === getRoadName(second);
}

/**
 * Where a two-way road divides, the carriageway of the oncoming traffic is no choice, unless it runs
 * straighter than the route and so invites a wrong-way ride.
 */
function isObviousOncomingCarriageway(
  { entry, exit, entryHeadingDeg, exitHeadingDeg }: RouteJunction,
  { way, isOutbound, bearingDeg }: MeasuredBranch
): boolean {
  if (isOutbound || entry.way?.oneway !== 0 || !exit.way?.oneway) return false;
  const routeTurnDeg = Math.abs(measureTurnDeg(entryHeadingDeg, exitHeadingDeg));
  const branchTurnDeg = Math.abs(measureTurnDeg(entryHeadingDeg, bearingDeg));
  if (branchTurnDeg < routeTurnDeg - EQUAL_TURN_TOLERANCE_DEG) return false;
  return getRank(way) === getRank(entry.way) && getRank(way) === getRank(exit.way);
}

/** Returns whether a rider without a note could take a wrong way, or must give way. */
function isDecision(junction: RouteJunction): boolean {
  const { entryHeadingDeg, exitHeadingDeg } = junction;
  const entryWay = junction.entry.way;
  const exitWay = junction.exit.way;
  if (!entryWay || !exitWay || junction.isStaggered) return true;

  const routeTurnDeg = Math.abs(measureTurnDeg(entryHeadingDeg, exitHeadingDeg));
  const isTurn = routeTurnDeg >= MIN_ROAD_CHANGE_TURN_DEG;
  const branches = junction.branches.filter(
    (branch) => isTurn || !isObviousOncomingCarriageway(junction, branch)
  );
  const isRoadChange = !isSameRoad(entryWay, exitWay);
  if (isRoadChange) {
    const isRoadLeft = branches.some(
      ({ way, isOutbound }) => isOutbound && isSameRoad(entryWay, way)
    );
    if (isRoadLeft || isTurn) return true;
  }

  const routeRank = Math.min(getRank(entryWay), getRank(exitWay));
  return branches.some(({ way, bearingDeg }) => {
    const rank = getRank(way);
    const branchTurnDeg = Math.abs(measureTurnDeg(entryHeadingDeg, bearingDeg));
    if (rank > getRank(entryWay)) return true;
    if (rank >= routeRank) return branchTurnDeg < routeTurnDeg + AMBIGUITY_MARGIN_DEG;
    const isSimilar = rank === routeRank - 1 && (isRoadChange || way.surface === exitWay.surface);
    return isSimilar && branchTurnDeg < routeTurnDeg + LOWER_RANK_MARGIN_DEG;
  });
}

/** "Bear right" would also describe a way that turns further right, so that way forms a fork too. */
function isForkCandidate(branchTurnDeg: number, routeTurn: Turn): boolean {
  if (Math.abs(branchTurnDeg) <= MAX_FORK_TURN_DEG) return true;
  return routeTurn.type !== 'straight' && branchTurnDeg * routeTurn.angleDeg > 0;
}

/** Returns whether the branch at `bearingDeg` is one arm of a road that crosses the route. */
function isCrossingArm({ exitHeadingDeg, branches }: RouteJunction, bearingDeg: number): boolean {
  return (
    Math.abs(measureTurnDeg(exitHeadingDeg, bearingDeg)) >= MIN_CROSSING_DEG &&
    branches.some(
      (other) => Math.abs(measureTurnDeg(bearingDeg, other.bearingDeg)) >= MIN_OPPOSITE_ARM_DEG
    )
  );
}

/** With one way on each side, "keep left" would describe the one on the left too. */
function isMiddleOfThree({ entryHeadingDeg, exitHeadingDeg, branches }: RouteJunction): boolean {
  if (branches.length !== 2) return false;
  const routeTurnDeg = measureTurnDeg(entryHeadingDeg, exitHeadingDeg);
  const turnsDeg = branches.map(({ bearingDeg }) => measureTurnDeg(entryHeadingDeg, bearingDeg));
  const hasLeftWay = turnsDeg.some(
    (turnDeg) =>
      turnDeg < routeTurnDeg && turnDeg >= Math.min(0, routeTurnDeg) - MAX_SIDE_ROAD_TURN_DEG
  );
  const hasRightWay = turnsDeg.some(
    (turnDeg) =>
      turnDeg > routeTurnDeg && turnDeg <= Math.max(0, routeTurnDeg) + MAX_SIDE_ROAD_TURN_DEG
  );
  return hasLeftWay && hasRightWay;
}

function classifyJunctionTurn(junction: RouteJunction): Turn {
  const { entryHeadingDeg, exitHeadingDeg, branches } = junction;
  const turn = classifyTurn(measureTurnDeg(entryHeadingDeg, exitHeadingDeg));
  const spreadsDeg = branches
    .filter(({ bearingDeg }) => isForkCandidate(measureTurnDeg(entryHeadingDeg, bearingDeg), turn))
    .filter(({ bearingDeg }) => turn.type !== 'straight' || !isCrossingArm(junction, bearingDeg))
    .map(({ bearingDeg }) => measureTurnDeg(exitHeadingDeg, bearingDeg))
    .filter((spreadDeg) => Math.abs(spreadDeg) <= MAX_FORK_SPREAD_DEG);
  if (Math.abs(turn.angleDeg) > MAX_FORK_TURN_DEG || spreadsDeg.length === 0) return turn;
  if (isMiddleOfThree(junction)) return { ...turn, type: 'keep_middle' };

  // Where the whole fork leans to the other side, the lean counts as a curve of the approach, so
  // that "keep left" never has the angle of a right turn.
  if (spreadsDeg.every((spreadDeg) => spreadDeg >= 0)) {
    return { type: 'keep_left', angleDeg: Math.min(0, turn.angleDeg) };
  }
  if (spreadsDeg.every((spreadDeg) => spreadDeg < 0)) {
    return { type: 'keep_right', angleDeg: Math.max(0, turn.angleDeg) };
  }
  return Math.abs(turn.angleDeg) < MAX_STRAIGHT_DEG ? { ...turn, type: 'keep_middle' } : turn;
}

/** Returns the fields of a maneuver that name the change of road from `entry` to `exit`. */
export function describeRoadChange(
  entry: PathSpan,
  exit: PathSpan
): Pick<RouteEvent, 'name' | 'previousRoadName'> {
  const previousRoadName = entry.way && getRoadName(entry.way);
  const name = exit.way && getRoadName(exit.way);
  if (name) return name === previousRoadName ? {} : { name };
  return previousRoadName ? { previousRoadName } : {};
}

export function createJunctionEvent(junction: RouteJunction, turn: Turn): RouteEvent {
  const { distM, entry, exit, exitHeadingDeg } = junction;
  const shape = createVertexShape(distM, exitHeadingDeg, turn);
  const event: RouteEvent = {
    kind: 'junction',
    distM,
    turn,
    shape,
    ...describeRoadChange(entry, exit),
  };
  if (exit.surface !== entry.surface) event.surface = exit.surface;
  return event;
}

export function findDecisions(junctions: readonly RouteJunction[]): RouteEvent[] {
  return junctions
    .filter(isDecision)
    .map((junction) => createJunctionEvent(junction, classifyJunctionTurn(junction)));
}
