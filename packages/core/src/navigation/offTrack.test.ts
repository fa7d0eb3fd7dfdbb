import { replayRide } from './rideReducer';
import { selectRouteReturn } from './rideSelectors';
import { summarizeRide } from './rideSummary';
import { createPosition, createRoute, LOOP, parsePath, STRAIGHT } from './test/routeFactory';
import {
  createFixes,
  readInstruments,
  simulateFixes,
  simulateStop,
  traceInstruments,
} from './test/rideSimulation';

const route = createRoute({ geometry: STRAIGHT });
const detourFixes = simulateFixes(parsePath('0,0 500,0 500,200 800,200 800,0 1000,0'));

describe('off-track alert', () => {
  it('starts after 10 s at 80 m from the route', () => {
    const trace = traceInstruments(route, createFixes(simulateStop(createPosition(500, 80), 12)));

    expect(trace.findIndex(({ isOffTrack }) => isOffTrack)).toBe(10);
  });

  it('does not start at 49 m from the route', () => {
    const fixes = createFixes(simulateStop(createPosition(500, 49), 60));

    expect(readInstruments(route, fixes).isOffTrack).toBe(false);
  });

  it('does not start beside the dense points of a stop in a recorded route', () => {
    const stopPoints = createFixes(simulateStop(STRAIGHT[0], 1000), { noiseM: 3 });
    const recordedRoute = createRoute({ geometry: [...stopPoints, STRAIGHT[1]] });

    const trace = traceInstruments(
      recordedRoute,
      simulateFixes(STRAIGHT, { speedMps: 2, endDistM: 100 })
    );

    expect(trace.some(({ isOffTrack }) => isOffTrack)).toBe(false);
  });

  it('ends when the rider is back on the route', () => {
    expect(readInstruments(route, detourFixes).isOffTrack).toBe(false);
  });
});

describe('offTrackM', () => {
  it('is the distance ridden more than 50 m from the route', () => {
    expect(summarizeRide(route, detourFixes).offTrackM).toBeCloseTo(600, 0);
  });

  it('omits an excursion shorter than 10 s', () => {
    const fixes = simulateFixes(parsePath('0,0 500,0 500,90 500,0 1000,0'));

    expect(summarizeRide(route, fixes).offTrackM).toBe(0);
  });

  it('does not grow in a stop off the route', () => {
    const fixes = createFixes(simulateStop(createPosition(500, 200), 600), { noiseM: 5 });

    expect(summarizeRide(route, fixes).offTrackM).toBe(0);
  });

  it('omits a GPS outage that began on the route', () => {
    const fixes = simulateFixes(parsePath('0,0 1500,0 1500,300')).toSpliced(10, 150);

    expect(summarizeRide(route, fixes).offTrackM).toBeCloseTo(200, 0);
  });
});

describe('selectRouteReturn', () => {
  it('gives the direction and distance to the nearest part of the route', () => {
    const loop = createRoute({ geometry: LOOP });
    const state = replayRide(loop, simulateFixes(parsePath('3500,0 3500,200')));

    expect(selectRouteReturn(loop, state)).toMatchObject({
      distanceM: expect.closeTo(3000, 0),
      bearingDeg: expect.closeTo(270, 0),
      turnDeg: expect.closeTo(-90, 0),
    });
  });

  it('returns null on the route', () => {
    expect(selectRouteReturn(route, replayRide(route, detourFixes))).toBeNull();
  });
});
