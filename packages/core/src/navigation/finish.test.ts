import { prepareRoute } from './preparedRoute';
import {
  createPosition,
  createRoute,
  LOOP,
  parsePath,
  STRAIGHT,
  TWO_LAPS,
} from './test/routeFactory';
import { createFixes, readInstruments, simulateFixes, simulateStop } from './test/rideSimulation';

const loop = createRoute({ geometry: LOOP });

describe('finish', () => {
  it('is reached at the end of a loop', () => {
    expect(readInstruments(loop, simulateFixes(LOOP)).isFinished).toBe(true);
  });

  it('is not reached by waiting at the start of a loop', () => {
    const fixes = createFixes(simulateStop(createPosition(0, 10), 300), { noiseM: 5 });

    expect(readInstruments(loop, fixes).isFinished).toBe(false);
  });

  it('is not reached after the first of two laps', () => {
    const route = createRoute({ geometry: TWO_LAPS });

    expect(readInstruments(route, simulateFixes(LOOP)).isFinished).toBe(false);
  });

  it('is not reached by starting at the end of the route', () => {
    const fixes = simulateFixes(STRAIGHT, { startDistM: 1950 });

    expect(readInstruments(createRoute({ geometry: STRAIGHT }), fixes).isFinished).toBe(false);
  });

  it('is withdrawn when a rider who joined a loop partway continues into its first part', () => {
    const fixes = simulateFixes(parsePath('0,500 0,0 300,0'));

    expect(readInstruments(loop, fixes).isFinished).toBe(false);
  });

  it('is reached at the last note of a roadbook-only route', () => {
    const route = createRoute({ notes: [{ totalDistM: 1900, maneuvers: [] }] });

    expect(readInstruments(route, simulateFixes(STRAIGHT)).isFinished).toBe(true);
  });

  it('is never reached in a recording without a route', () => {
    expect(readInstruments(prepareRoute(null), simulateFixes(STRAIGHT)).isFinished).toBe(false);
  });
});
