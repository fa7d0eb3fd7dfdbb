import { prepareRoute } from './preparedRoute';
import { reduceRide, replayRide } from './rideReducer';
import { createPosition, STRAIGHT } from './test/routeFactory';
import { readInstruments, simulateFixes, START_T, type FixEvent } from './test/rideSimulation';

const recording = prepareRoute(null);
const fixes = simulateFixes(STRAIGHT, { endDistM: 500 });

describe('fix filter', () => {
  it.each<[string, Partial<FixEvent>]>([
    ['an unknown accuracy', { accuracyM: null }],
    ['an accuracy worse than 25 m', { accuracyM: 25.1 }],
    ['a duplicate time', { t: fixes[9].t }],
    ['a late time', { t: fixes[5].t }],
  ])('leaves the state unchanged for a fix with %s', (_name, overrides) => {
    const state = replayRide(recording, fixes.slice(0, 10));

    expect(reduceRide(recording, state, { ...fixes[10], ...overrides })).toBe(state);
  });

  it('accepts an accuracy of exactly 25 m', () => {
    const { totalM } = readInstruments(recording, [fixes[0], { ...fixes[1], accuracyM: 25 }]);

    expect(totalM).toBeCloseTo(10);
  });

  it('does not count one position jump', () => {
    const events = fixes.with(20, { ...fixes[20], ...createPosition(200, 900) });

    expect(readInstruments(recording, events).totalM).toBeCloseTo(500);
  });

  it('continues from the new position after three consistent jumps, without counting the jump', () => {
    const jumps = [0, 1, 2].map((index) => ({
      ...fixes[11 + index],
      ...createPosition(10 * index, 900),
    }));

    const instruments = readInstruments(recording, [...fixes.slice(0, 11), ...jumps]);

    expect(instruments).toMatchObject({ position: jumps[2], totalM: expect.closeTo(120, 1) });
  });

  it('keeps the position after three jumps that contradict each other', () => {
    const jumps = [900, -900, 900].map((y, index) => ({
      ...fixes[11 + index],
      ...createPosition(0, y),
    }));

    expect(readInstruments(recording, [...fixes.slice(0, 11), ...jumps]).position).toBe(fixes[10]);
  });

  it.each([
    { distanceM: 5000, ageS: 1 },
    { distanceM: 100, ageS: 1 },
    { distanceM: 5000, ageS: 3600 },
  ])(
    'does not count a stale first fix $distanceM m away and $ageS s old',
    ({ distanceM, ageS }) => {
      const staleFix = { ...fixes[0], ...createPosition(0, distanceM), t: START_T - ageS * 1000 };

      const { totalM } = readInstruments(recording, [staleFix, ...fixes]);

      expect(Math.abs(totalM - 500)).toBeLessThan(11);
    }
  );
});
