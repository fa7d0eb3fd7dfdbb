import {
  createLocalProjection,
  getPositionAtDistance,
  measurePath,
  toRadians,
  type Position,
} from '../../geometry';
import { prepareRoute, type NavigationRoute, type PreparedRoute } from '../preparedRoute';
import type { NavigationWaypoint } from '../waypoints';

const PROJECTION = createLocalProjection({ lat: 31, lon: -4 });

/** Returns the position `x` metres east and `y` metres north of the test origin. */
export function createPosition(x: number, y: number): Position {
  return PROJECTION.toPosition({ x, y });
}

/** Reads `x,y` pairs in metres, as in the `points` of an SVG polyline: `'0,0 500,0 500,300'`. */
export function parsePath(points: string): Position[] {
  return points.split(' ').map((point) => {
    const [x, y] = point.split(',').map(Number);
    return createPosition(x, y);
  });
}

/** Returns a right-hand arc that starts northward at the origin, with a point every 5°. */
export function createArc(radiusM: number, angleDeg: number): Position[] {
  return Array.from({ length: angleDeg / 5 + 1 }, (_item, index) => {
    const angleRad = toRadians(index * 5);
    return createPosition(radiusM * (1 - Math.cos(angleRad)), radiusM * Math.sin(angleRad));
  });
}

export function createWaypoint(
  geometry: readonly Position[],
  distM: number,
  overrides: Partial<NavigationWaypoint> = {}
): NavigationWaypoint {
  const position = getPositionAtDistance(measurePath(geometry), distM);
  return { ...position, distM, radiusM: 30, order: 1, mandatory: true, ...overrides };
}

export function createRoute(fields: Partial<NavigationRoute>): PreparedRoute {
  return prepareRoute({ geometry: [], waypoints: [], speedZones: [], notes: [], ...fields });
}

export const STRAIGHT = parsePath('0,0 2000,0');
export const LOOP = parsePath('0,0 500,0 500,500 0,500 0,0');
export const TWO_LAPS = [...LOOP, ...LOOP.slice(1)];
export const OUT_AND_BACK = parsePath('0,0 1000,0 0,0');
export const FIGURE_EIGHT = parsePath('0,0 600,0 600,300 300,300 300,-300 0,-300 0,0');
export const SWITCHBACKS = parsePath(
  '0,0 200,0 200,15 0,15 0,30 200,30 200,45 0,45 0,60 200,60 200,75 0,75'
);
