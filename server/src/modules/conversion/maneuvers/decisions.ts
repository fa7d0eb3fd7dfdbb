import { measureTurnDeg } from '@dustbook/core/geometry';
import type { Turn } from '@dustbook/core/roadbook';
import type { WayAttributes } from '../../matching/matchedPath';
import { MAX_STRAIGHT_DEG, classifyTurn, createVertexShape, type RouteEvent } from './routeEvent';
import type { MeasuredBranch, RouteJunction } from './routeJunctions';

/** An equal way that turns less than this much more than the route could be taken for it. */
const AMBIGUITY_MARGIN_DEG = 35;
const MIN_ROAD_CHANGE_TURN_DEG = 45;
const MAX_FORK_TURN_DEG = 55;
const MAX_FORK_SPREAD_DEG = 65;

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

function isSameRoad(first: WayAttributes, second: WayAttributes): boolean {
  if (first.wayId === second.wayId) return true;
  const roadName = first.ref ?? first.name;
  return roadName !== null && roadName === (second.ref ?? second.name);
}

/** Returns whether a rider without a note could take a wrong way, or must give way. */
function isDecision(junction: RouteJunction): boolean {
  const { entryHeadingDeg, exitHeadingDeg, branches } = junction;
  const entryWay = junction.entry.way;
  const exitWay = junction.exit.way;
  if (!entryWay || !exitWay) return true;

  const routeTurnDeg = Math.abs(measureTurnDeg(entryHeadingDeg, exitHeadingDeg));
  if (!isSameRoad(entryWay, exitWay)) {
    const isRoadLeft = branches.some(
      ({ way, isOutbound }) => isOutbound && isSameRoad(entryWay, way)
    );
    if (isRoadLeft || routeTurnDeg >= MIN_ROAD_CHANGE_TURN_DEG) return true;
  }

  const routeRank = Math.min(getRank(entryWay), getRank(exitWay));
  return branches.some(({ way, bearingDeg }) => {
    const rank = getRank(way);
    const branchTurnDeg = Math.abs(measureTurnDeg(entryHeadingDeg, bearingDeg));
    if (rank > getRank(entryWay)) return true;
    if (rank >= routeRank) return branchTurnDeg < routeTurnDeg + AMBIGUITY_MARGIN_DEG;
    return (
      rank === routeRank - 1 && way.surface === exitWay.surface && branchTurnDeg < routeTurnDeg
    );
  });
}

function classifyJunctionTurn({ entryHeadingDeg, exitHeadingDeg, branches }: RouteJunction): Turn {
  const turn = classifyTurn(measureTurnDeg(entryHeadingDeg, exitHeadingDeg));
  const isAhead = ({ bearingDeg }: MeasuredBranch): boolean =>
    Math.abs(measureTurnDeg(entryHeadingDeg, bearingDeg)) <= MAX_FORK_TURN_DEG;
  const spreadsDeg = branches
    .filter(isAhead)
    .map(({ bearingDeg }) => measureTurnDeg(exitHeadingDeg, bearingDeg))
    .filter((spreadDeg) => Math.abs(spreadDeg) <= MAX_FORK_SPREAD_DEG);
  if (Math.abs(turn.angleDeg) > MAX_FORK_TURN_DEG || spreadsDeg.length === 0) return turn;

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

/** Returns the fields of a maneuver that describe the change from `entry` to `exit`. */
export function describeRoadChange({
  entry,
  exit,
}: Pick<RouteJunction, 'entry' | 'exit'>): Pick<
  RouteEvent,
  'surface' | 'name' | 'previousRoadName'
> {
  const surfaceChange = entry.surface === exit.surface ? {} : { surface: exit.surface };
  const previousRoadName = entry.way?.ref ?? entry.way?.name;
  const name = exit.way?.ref ?? exit.way?.name;
  if (name) return name === previousRoadName ? surfaceChange : { ...surfaceChange, name };
  return previousRoadName ? { ...surfaceChange, previousRoadName } : surfaceChange;
}

export function createJunctionEvent(junction: RouteJunction, turn: Turn): RouteEvent {
  const { distM, exitHeadingDeg } = junction;
  const shape = createVertexShape(distM, exitHeadingDeg, turn);
  return { kind: 'junction', distM, turn, shape, ...describeRoadChange(junction) };
}

export function findDecisions(junctions: readonly RouteJunction[]): RouteEvent[] {
  return junctions
    .filter(isDecision)
    .map((junction) => createJunctionEvent(junction, classifyJunctionTurn(junction)));
}
