import { prepareRoute } from './preparedRoute';
import { createPosition, STRAIGHT } from './test/routeFactory';
import {
  createFixes,
  readInstruments,
  simulateFixes,
  simulateRide,
  simulateStop,
} from './test/rideSimulation';

const recording = prepareRoute(null);

describe.each([true, false])('odometer with reportsVelocity=%s', (reportsVelocity) => {
  it('adds the distances between the fixes of a moving rider', () => {
    const fixes = createFixes(simulateRide(STRAIGHT), { reportsVelocity });

    expect(readInstruments(recording, fixes).distanceM).toBeCloseTo(2000);
  });

  it('adds nothing in a stop of 20 minutes', () => {
    const samples = simulateStop(createPosition(0, 0), 1200);
    const fixes = createFixes(samples, { noiseM: 5, reportsVelocity });

    expect(readInstruments(recording, fixes).distanceM).toBe(0);
  });

  it('adds nothing for the first 25 m at walking pace', () => {
    const samples = simulateRide(STRAIGHT, { speedMps: 1, endDistM: 24 });

    expect(readInstruments(recording, createFixes(samples, { reportsVelocity })).distanceM).toBe(0);
  });

  it('loses at most 25 m of a climb at walking pace', () => {
    const samples = simulateRide(STRAIGHT, { speedMps: 1, endDistM: 600 });

    const { distanceM } = readInstruments(recording, createFixes(samples, { reportsVelocity }));

    expect(Math.abs(distanceM - 600)).toBeLessThanOrEqual(25);
  });

  it('counts a recording with a fix every 5 s', () => {
    const fixes = createFixes(simulateRide(STRAIGHT), { reportsVelocity });
    const sparseFixes = fixes.filter((_fix, second) => second % 5 === 0);

    expect(readInstruments(recording, sparseFixes).distanceM).toBeCloseTo(2000);
  });

  it('counts the straight line across a GPS outage', () => {
    const fixes = createFixes(simulateRide(STRAIGHT), { reportsVelocity }).toSpliced(50, 90);

    expect(readInstruments(recording, fixes).distanceM).toBeCloseTo(2000);
  });
});

describe('speed and CAP', () => {
  const fixesWithoutVelocity = createFixes(simulateRide(STRAIGHT), { reportsVelocity: false });

  it('derives a missing speed from the displacement', () => {
    expect(readInstruments(recording, fixesWithoutVelocity).speedMps).toBeCloseTo(10);
  });

  it('derives a missing heading from the displacement', () => {
    expect(readInstruments(recording, fixesWithoutVelocity).capDeg).toBe(90);
  });

  it('keeps the CAP when a stopped receiver reports another heading', () => {
    const fixes = simulateFixes(STRAIGHT);
    const stoppedFix = { ...fixes[10], speedMps: 0.2, headingDeg: 200 };

    expect(readInstruments(recording, [...fixes.slice(0, 10), stoppedFix]).capDeg).toBe(90);
  });

  it('rounds a heading of 359.7° to a CAP of 0', () => {
    const [fix] = simulateFixes(STRAIGHT);

    expect(readInstruments(recording, [{ ...fix, headingDeg: 359.7 }]).capDeg).toBe(0);
  });
});
