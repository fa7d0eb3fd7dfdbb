import { measurePathLengthM, type Position } from '../geometry';
import {
  createPosition,
  createRoute,
  FIGURE_EIGHT,
  LOOP,
  OUT_AND_BACK,
  parsePath,
  STRAIGHT,
  SWITCHBACKS,
  TWO_LAPS,
} from './test/routeFactory';
import {
  createFixes,
  simulateFixes,
  simulateRide,
  simulateStop,
  START_T,
  traceInstruments,
  type FixEvent,
} from './test/rideSimulation';

const ANTIMERIDIAN = [
  { lat: -16.8, lon: 179.99 },
  { lat: -16.79, lon: -179.995 },
  { lat: -16.78, lon: 179.998 },
];

function traceProgressM(geometry: Position[], fixes: FixEvent[]): number[] {
  const trace = traceInstruments(createRoute({ geometry }), fixes);
  return trace.map(({ progressM }) => Math.round(progressM));
}

describe.each([true, false])('route progress with reportsVelocity=%s', (reportsVelocity) => {
  function simulateRiddenPath(points: string): FixEvent[] {
    return createFixes(simulateRide(parsePath(points)), { reportsVelocity });
  }

  it.each([
    ['a loop', LOOP],
    ['two laps', TWO_LAPS],
    ['an out-and-back on one line', OUT_AND_BACK],
    ['a figure eight', FIGURE_EIGHT],
    ['tight switchbacks', SWITCHBACKS],
    ['a route across the antimeridian', ANTIMERIDIAN],
    ['a route with repeated points', parsePath('0,0 0,0 300,0 300,0 300,0 300,300 300,300')],
  ])('follows %s within 20 m', (_name, geometry) => {
    const samples = simulateRide(geometry);

    const trace = traceProgressM(geometry, createFixes(samples, { reportsVelocity }));

    const errorsM = samples.map(({ distM }, index) => Math.abs(trace[index] - distM));
    expect(Math.max(...errorsM)).toBeLessThanOrEqual(20);
  });

  it('starts partway', () => {
    expect(traceProgressM(STRAIGHT, simulateRiddenPath('1200,0 1300,0'))[0]).toBe(1200);
  });

  it('finds the return leg within 30 m of a start on it', () => {
    expect(traceProgressM(OUT_AND_BACK, simulateRiddenPath('600,0 570,0')).at(-1)).toBe(1430);
  });

  it('starts a loop at 0 from a position on its closing leg', () => {
    const trace = traceProgressM(LOOP, simulateRiddenPath('0,120 0,0 100,0'));

    expect(Math.max(...trace)).toBe(100);
  });

  it('stays on the outbound leg in a long stop', () => {
    const samples = [
      ...simulateRide(OUT_AND_BACK, { endDistM: 800 }),
      ...simulateStop(createPosition(800, 0), 900),
    ];

    const trace = traceProgressM(
      OUT_AND_BACK,
      createFixes(samples, { noiseM: 5, reportsVelocity })
    );

    expect(Math.max(...trace)).toBeLessThan(830);
  });

  it('rejoins within 20 m after a shortcut', () => {
    const geometry = parsePath('0,0 2000,0 2000,300 0,300');

    const trace = traceProgressM(geometry, simulateRiddenPath('0,0 500,0 500,300 480,300'));

    expect(trace.at(-1)).toBe(3820);
  });

  it('rejoins the same lap after a shortcut', () => {
    const trace = traceProgressM(TWO_LAPS, simulateRiddenPath('0,0 250,0 250,500 100,500'));

    expect(Math.max(...trace)).toBe(1400);
  });

  it('rejoins the second lap after a GPS outage in it', () => {
    const samples = simulateRide(TWO_LAPS, { endDistM: 3700 });
    const fixes = createFixes(samples, { reportsVelocity }).toSpliced(220, 150);

    expect(traceProgressM(TWO_LAPS, fixes).at(-1)).toBe(3700);
  });

  it('rejoins the return leg after a GPS outage over the turnaround', () => {
    const samples = simulateRide(OUT_AND_BACK, { endDistM: 1330 });
    const fixes = createFixes(samples, { reportsVelocity }).toSpliced(50, 80);

    expect(traceProgressM(OUT_AND_BACK, fixes).at(-1)).toBe(1330);
  });

  it('does not join a later leg that an off-track rider crosses', () => {
    const geometry = parsePath('0,0 2000,0 2000,300 0,300');

    const trace = traceProgressM(geometry, simulateRiddenPath('0,0 500,0 500,600'));

    expect(Math.max(...trace)).toBe(500);
  });

  it('stays on the outbound leg when the rider returns from a wrong fork', () => {
    const trace = traceProgressM(OUT_AND_BACK, simulateRiddenPath('0,0 300,0 600,170 300,0 500,0'));

    expect(Math.max(...trace)).toBeLessThan(510);
  });

  it('stays on the outbound leg when the rider backtracks 80 m', () => {
    const trace = traceProgressM(OUT_AND_BACK, simulateRiddenPath('0,0 500,0 420,0 600,0'));

    expect(Math.max(...trace)).toBe(600);
  });

  it('changes to the return leg when the rider turns around early', () => {
    expect(traceProgressM(OUT_AND_BACK, simulateRiddenPath('0,0 600,0 450,0')).at(-1)).toBe(1550);
  });
});

describe('route progress', () => {
  it('ignores a stale first fix on a later part of the route', () => {
    const fixes = simulateFixes(TWO_LAPS, { endDistM: 300 });
    const staleFix = { ...fixes[0], ...createPosition(0, 400), t: START_T - 1000 };

    expect(traceProgressM(TWO_LAPS, [staleFix, ...fixes]).at(-1)).toBe(300);
  });

  it('stays on its switchback when one fix falls on another', () => {
    const fixes = simulateFixes(SWITCHBACKS, { endDistM: 100 });
    const outlier = { ...fixes[5], ...createPosition(50, 60) };

    expect(Math.max(...traceProgressM(SWITCHBACKS, fixes.with(5, outlier)))).toBe(100);
  });

  it('keeps the lap when the laps were recorded with different GPS errors', () => {
    const geometry = createFixes(simulateRide(TWO_LAPS), { noiseM: 5, seed: 1 });
    const fixes = createFixes(simulateRide(LOOP), { noiseM: 5, seed: 2 });

    const trace = traceProgressM(geometry, fixes);

    expect(Math.max(...trace)).toBeLessThan(measurePathLengthM(geometry) / 2 + 50);
  });

  it('counts 60 laps of a short circuit', () => {
    const lap = parsePath('60,0 60,60 0,60 0,0');
    const geometry = [createPosition(0, 0), ...Array.from({ length: 60 }, () => lap).flat()];

    const trace = traceProgressM(geometry, simulateFixes(geometry, { speedMps: 30 }));

    expect(trace.at(-1)).toBeCloseTo(14_400, -1);
  });
});
