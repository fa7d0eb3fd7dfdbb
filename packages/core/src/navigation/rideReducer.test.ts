import fc from 'fast-check';

import { measurePathLengthM } from '../geometry';
import { reduceRide, replayRide } from './rideReducer';
import type { RideState } from './rideState';
import { summarizeRide } from './rideSummary';
import {
  createRoute,
  createWaypoint,
  FIGURE_EIGHT,
  LOOP,
  OUT_AND_BACK,
  SWITCHBACKS,
  TWO_LAPS,
} from './test/routeFactory';
import { createFixes, simulateRide, traceInstruments } from './test/rideSimulation';

const PARAMETERS = { seed: 20260417, numRuns: 30 };

const noisyRideArbitrary = fc
  .record({
    geometry: fc.constantFrom(LOOP, TWO_LAPS, OUT_AND_BACK, FIGURE_EIGHT, SWITCHBACKS),
    speedMps: fc.integer({ min: 4, max: 25 }),
    noiseM: fc.integer({ min: 2, max: 5 }),
    seed: fc.integer(),
    reportsVelocity: fc.boolean(),
  })
  .map(({ geometry, speedMps, ...receiverOptions }) => {
    const lengthM = measurePathLengthM(geometry);
    const waypoints = [0.3, 0.6, 0.9].map((part) => createWaypoint(geometry, part * lengthM));
    const samples = simulateRide(geometry, { speedMps });
    const fixes = createFixes(samples, receiverOptions);
    return { route: createRoute({ geometry, waypoints }), samples, fixes };
  });

describe('a ride along the route with correlated GPS noise', () => {
  it('keeps progress within 60 m of the true distance', () => {
    const property = fc.property(noisyRideArbitrary, ({ route, samples, fixes }) => {
      const errorsM = traceInstruments(route, fixes).map(({ progressM }, index) =>
        Math.abs(progressM - samples[index].distM)
      );

      expect(Math.max(...errorsM)).toBeLessThan(60);
    });

    fc.assert(property, PARAMETERS);
  });

  it('scores 100', () => {
    const property = fc.property(noisyRideArbitrary, ({ route, fixes }) => {
      expect(summarizeRide(route, fixes).score).toBe(100);
    });

    fc.assert(property, PARAMETERS);
  });

  it('has the same summary when its fixes are reordered and duplicated', () => {
    const property = fc.property(noisyRideArbitrary, fc.nat(40), ({ route, fixes }, index) => {
      const deliveredFixes = [...fixes.slice(index), ...fixes.slice(0, index + 5).reverse()];

      expect(summarizeRide(route, deliveredFixes)).toEqual(summarizeRide(route, fixes));
    });

    fc.assert(property, PARAMETERS);
  });

  it('reaches the same state when it is resumed from a JSON snapshot', () => {
    const property = fc.property(noisyRideArbitrary, fc.nat(200), ({ route, fixes }, index) => {
      const snapshot = JSON.stringify(replayRide(route, fixes.slice(0, index)));

      const resumedState = fixes
        .slice(index)
        .reduce<RideState>((state, fix) => reduceRide(route, state, fix), JSON.parse(snapshot));

      expect(resumedState).toEqual(replayRide(route, fixes));
    });

    fc.assert(property, PARAMETERS);
  });

  it('does not mutate an earlier state', () => {
    const property = fc.property(noisyRideArbitrary, fc.nat(200), ({ route, fixes }, index) => {
      const earlierState = replayRide(route, fixes.slice(0, index));
      const snapshot = JSON.stringify(earlierState);

      fixes.slice(index).reduce((state, fix) => reduceRide(route, state, fix), earlierState);

      expect(JSON.stringify(earlierState)).toBe(snapshot);
    });

    fc.assert(property, PARAMETERS);
  });
});
