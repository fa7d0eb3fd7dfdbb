import { listAcceptedFixes, summarizeRide } from './rideSummary';
import {
  createPosition,
  createRoute,
  createWaypoint,
  parsePath,
  STRAIGHT,
} from './test/routeFactory';
import { createFixes, simulateFixes, simulateStop, START_T } from './test/rideSimulation';

const waypoints = [createWaypoint(STRAIGHT, 800), createWaypoint(STRAIGHT, 2000)];
const route = createRoute({ geometry: STRAIGHT, waypoints });
const fixes = simulateFixes(STRAIGHT);
const staleFix = { ...fixes[0], ...createPosition(0, 5000), t: START_T - 3_600_000 };

describe('summarizeRide', () => {
  it('summarises half a route', () => {
    expect(summarizeRide(route, simulateFixes(STRAIGHT, { endDistM: 1000 }))).toMatchObject({
      distanceM: expect.closeTo(1000),
      durationS: 100,
      waypointsHit: 1,
      waypointsTotal: 2,
      offTrackM: 0,
      riddenFraction: expect.closeTo(0.5),
      score: 50,
    });
  });

  it('summarises a ride without fixes', () => {
    expect(summarizeRide(route, [])).toMatchObject({ distanceM: 0, durationS: 0, score: 0 });
  });

  it('does not start the duration at a stale first fix', () => {
    expect(summarizeRide(route, [staleFix, ...fixes]).durationS).toBe(200);
  });

  it('gives the times of the first and last fix on the route', () => {
    const summary = summarizeRide(route, simulateFixes(parsePath('0,305 0,0 1000,0 1000,300')));

    expect(summary).toMatchObject({
      firstOnRouteT: START_T + 26_000,
      lastOnRouteT: START_T + 135_000,
    });
  });
});

describe('riddenFraction', () => {
  it('is 0 for a rider who stays at the start', () => {
    const stopFixes = createFixes(simulateStop(createPosition(0, 0), 600), { noiseM: 5 });

    expect(summarizeRide(route, stopFixes).riddenFraction).toBe(0);
  });

  it('counts a part that was ridden twice only once', () => {
    const riddenPath = parsePath('0,0 1000,0 1000,200 200,200 200,0 600,0');

    expect(summarizeRide(route, simulateFixes(riddenPath)).riddenFraction).toBeCloseTo(0.5);
  });

  it('omits a part that the rider bypassed', () => {
    const riddenPath = parsePath('0,0 500,0 500,200 1000,200 1000,0 2000,0');

    expect(summarizeRide(route, simulateFixes(riddenPath)).riddenFraction).toBeCloseTo(0.75);
  });
});

describe('listAcceptedFixes', () => {
  it('sorts the fixes and drops duplicates, jumps and a stale first fix', () => {
    const jump = { ...fixes[9], ...createPosition(0, 900), t: fixes[9].t + 500 };

    expect(listAcceptedFixes([jump, ...fixes, { ...fixes[3] }, staleFix])).toEqual(fixes);
  });
});
