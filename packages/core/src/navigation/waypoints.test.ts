import type { Position } from '../geometry';
import { replayRide } from './rideReducer';
import { selectNextWaypoint } from './rideSelectors';
import { summarizeRide } from './rideSummary';
import {
  createPosition,
  createRoute,
  createWaypoint,
  FIGURE_EIGHT,
  LOOP,
  OUT_AND_BACK,
  parsePath,
  STRAIGHT,
  SWITCHBACKS,
  TWO_LAPS,
} from './test/routeFactory';
import { simulateFixes, START_T } from './test/rideSimulation';
import type { NavigationWaypoint } from './waypoints';

const detourFixes = simulateFixes(parsePath('0,0 700,0 800,85 1200,85 1300,0 2000,0'));

describe.each(['geometry', 'roadbook_only'])('waypoints of a %s route', (kind) => {
  function createWaypointRoute(geometry: Position[], waypoints: NavigationWaypoint[]) {
    return createRoute({ geometry: kind === 'geometry' ? geometry : [], waypoints });
  }

  it('records the time of the first fix within the radius', () => {
    const route = createWaypointRoute(STRAIGHT, [createWaypoint(STRAIGHT, 505)]);

    expect(summarizeRide(route, simulateFixes(STRAIGHT)).waypoints[0].hitT).toBe(START_T + 48_000);
  });

  it('counts a waypoint that falls between two fixes', () => {
    const route = createWaypointRoute(STRAIGHT, [createWaypoint(STRAIGHT, 525, { radiusM: 10 })]);

    expect(summarizeRide(route, simulateFixes(STRAIGHT, { speedMps: 50 })).waypointsHit).toBe(1);
  });

  it('counts a waypoint on the line across a GPS outage', () => {
    const route = createWaypointRoute(STRAIGHT, [createWaypoint(STRAIGHT, 1000)]);

    expect(summarizeRide(route, simulateFixes(STRAIGHT).toSpliced(50, 100)).waypointsHit).toBe(1);
  });

  it('records the closest approach to a missed waypoint', () => {
    const route = createWaypointRoute(STRAIGHT, [createWaypoint(STRAIGHT, 1000)]);

    expect(summarizeRide(route, detourFixes).waypoints).toMatchObject([
      { hitT: null, closestApproachM: expect.closeTo(85) },
    ]);
  });

  it('counts a wide waypoint from more than 50 m beside the route', () => {
    const route = createWaypointRoute(STRAIGHT, [createWaypoint(STRAIGHT, 1000, { radiusM: 90 })]);

    expect(summarizeRide(route, detourFixes).waypointsHit).toBe(1);
  });

  it('leaves an optional waypoint out of both counts', () => {
    const waypoint = createWaypoint(STRAIGHT, 500, { mandatory: false });

    const summary = summarizeRide(createWaypointRoute(STRAIGHT, [waypoint]), detourFixes);

    expect(summary).toMatchObject({ waypointsHit: 0, waypointsTotal: 0 });
  });

  it.each([
    { name: 'the finish of a loop', geometry: LOOP, distM: 2000, endDistM: 1000 },
    { name: 'the return leg', geometry: OUT_AND_BACK, distM: 1500, endDistM: 1200 },
    { name: 'the second lap', geometry: TWO_LAPS, distM: 2700, endDistM: 2400 },
    { name: 'a later crossing', geometry: FIGURE_EIGHT, distM: 1500, endDistM: 1200 },
    { name: 'the next switchback', geometry: SWITCHBACKS, distM: 400, endDistM: 200 },
  ])('does not count a waypoint of $name too early', ({ geometry, distM, endDistM }) => {
    const route = createWaypointRoute(geometry, [createWaypoint(geometry, distM)]);

    expect(summarizeRide(route, simulateFixes(geometry, { endDistM })).waypointsHit).toBe(0);
  });

  it('counts only the waypoints of the lap that was ridden', () => {
    const waypoints = [700, 1400, 2700, 3400].map((distM) => createWaypoint(TWO_LAPS, distM));

    const summary = summarizeRide(createWaypointRoute(TWO_LAPS, waypoints), simulateFixes(LOOP));

    expect(summary.waypoints.map(({ hitT }) => hitT !== null)).toEqual([true, true, false, false]);
  });

  it('counts the waypoints after a start partway', () => {
    const waypoints = [500, 1300, 1900].map((distM) => createWaypoint(STRAIGHT, distM));
    const fixes = simulateFixes(STRAIGHT, { startDistM: 1000 });

    expect(summarizeRide(createWaypointRoute(STRAIGHT, waypoints), fixes).waypointsHit).toBe(2);
  });

  it('does not count a waypoint on the line from a stale first fix', () => {
    const route = createWaypointRoute(STRAIGHT, [createWaypoint(STRAIGHT, 200)]);
    const fixes = simulateFixes(STRAIGHT, { startDistM: 1000 });
    const staleFix = { ...fixes[0], ...createPosition(0, 0), t: START_T - 600_000 };

    expect(summarizeRide(route, [staleFix, ...fixes]).waypointsHit).toBe(0);
  });
});

describe('selectNextWaypoint', () => {
  const waypoints = [createWaypoint(LOOP, 300), createWaypoint(LOOP, 1200, { order: 2 })];
  const route = createRoute({ geometry: LOOP, waypoints });

  it('measures along the route to the waypoint after the one just hit', () => {
    const state = replayRide(route, simulateFixes(LOOP, { endDistM: 280 }));

    expect(selectNextWaypoint(route, state)).toEqual({ order: 2, distanceM: expect.closeTo(920) });
  });

  it('returns null after the last waypoint', () => {
    expect(selectNextWaypoint(route, replayRide(route, simulateFixes(LOOP)))).toBeNull();
  });
});
