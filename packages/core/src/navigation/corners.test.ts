import simplify from 'simplify-js';

import type { Position } from '../geometry';
import { createLineSimplifier } from '../simplification';
import { completeSteps } from '../steps';
import { findCorners } from './corners';
import { selectNextCorners } from './nextCorner';
import { replayRide } from './rideReducer';
import { createArc, createPosition, createRoute, parsePath, STRAIGHT } from './test/routeFactory';
import { createFixes, simulateFixes, simulateRide } from './test/rideSimulation';

const { simplifyLine } = createLineSimplifier(simplify);
const RIGHT_THEN_LEFT = parsePath('0,0 0,500 230,500 230,1000');

function listCornerAngles(geometry: Position[]): number[] {
  const corners = completeSteps(findCorners(createRoute({ geometry }), simplifyLine));
  return corners.map(({ angleDeg }) => angleDeg);
}

describe('findCorners', () => {
  it('finds a heading change of 31°', () => {
    expect(listCornerAngles(parsePath('0,0 0,500 300,1000'))).toEqual([31]);
  });

  it('ignores a heading change of 27°', () => {
    expect(listCornerAngles(parsePath('0,0 0,500 250,1000'))).toEqual([]);
  });

  it('ignores a wide curve', () => {
    expect(listCornerAngles(createArc(300, 180))).toEqual([]);
  });

  it.each([15, 70])('makes one corner of a hairpin with a radius of %i m', (radiusM) => {
    const hairpin = [
      createPosition(0, -300),
      ...createArc(radiusM, 180),
      createPosition(2 * radiusM, -300),
    ];

    expect(listCornerAngles(hairpin)).toEqual([expect.closeTo(180, -1)]);
  });

  it('keeps both turns of an S-bend', () => {
    expect(listCornerAngles(parsePath('0,0 0,500 25,500 25,1000'))).toEqual([90, -90]);
  });

  it('separates two right turns with a straight between them', () => {
    expect(listCornerAngles(parsePath('0,0 0,500 80,500 80,0'))).toEqual([90, 90]);
  });

  it.each([1.2, 6, 25])('finds none in the GPS noise of a line recorded at %d m/s', (speedMps) => {
    const geometry = createFixes(simulateRide(STRAIGHT, { speedMps }), { noiseM: 5 });

    expect(listCornerAngles(geometry)).toEqual([]);
  });

  it('finds the real corners of a noisy recording', () => {
    const geometry = createFixes(simulateRide(RIGHT_THEN_LEFT), { noiseM: 5 });

    expect(listCornerAngles(geometry).map(Math.sign)).toEqual([1, -1]);
  });
});

describe('selectNextCorners', () => {
  const route = createRoute({ geometry: RIGHT_THEN_LEFT });

  function readCornersAt(endDistM: number) {
    const state = replayRide(route, simulateFixes(RIGHT_THEN_LEFT, { endDistM }));
    return selectNextCorners(completeSteps(findCorners(route, simplifyLine)), state);
  }

  it('gives the next corner and the one after it', () => {
    expect(readCornersAt(180)).toEqual({
      next: { angleDeg: 90, distanceM: expect.closeTo(320, 0) },
      following: { angleDeg: -90, distanceM: expect.closeTo(230, 0) },
    });
  });

  it('advances after a corner', () => {
    expect(readCornersAt(530).next).toEqual({ angleDeg: -90, distanceM: expect.closeTo(200, 0) });
  });

  it('gives no corner after the last one', () => {
    expect(readCornersAt(800)).toEqual({ next: null, following: null });
  });
});
