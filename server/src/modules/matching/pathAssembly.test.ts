import { measureDistanceM } from '@dustbook/core/geometry';
import { LEG_MODES } from '@dustbook/core/track';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildWay, parseLine } from '../../../test/roadFactory';
import { buildDrawing, setUpMatching } from '../../../test/roadMatching';
import type { MatchedPath } from './matchedPath';

const matchOnRoads = setUpMatching();

const ways = [
  '0,0 100,0 200,0 200,100 200,200 100,200 0,200 0,100 0,0',
  '0,100 100,100 200,100',
  '100,0 100,100 100,160',
].map((text) => buildWay(parseLine(text)));

const coordinateArbitrary = fc.constantFrom(-60, 0, 3, 20, 50, 97, 100, 130, 200, 210);
const controlPointsArbitrary = fc.array(
  fc.record({
    coordinates: fc.tuple(coordinateArbitrary, coordinateArbitrary),
    mode: fc.constantFrom(...LEG_MODES),
  }),
  { minLength: 1, maxLength: 12 }
);

describe('the path of an arbitrary track', () => {
  const paths: MatchedPath[] = [];

  beforeAll(async () => {
    for (const controlPoints of fc.sample(controlPointsArbitrary, { seed: 1, numRuns: 100 })) {
      const points = buildDrawing([
        [40, 0],
        ...controlPoints.map(({ coordinates }) => coordinates),
      ]);
      const legs = controlPoints.map(({ mode }, index) => ({ toIdx: index + 1, mode }));
      paths.push(await matchOnRoads({ ways, points, legs }));
    }
  });

  it('has no step without length', () => {
    const stepsM = paths.flatMap(({ geometry }) =>
      geometry.slice(1).map((point, index) => measureDistanceM(geometry[index], point))
    );

    expect(Math.min(...stepsM)).toBeGreaterThan(0);
  });

  it('has spans that cover its geometry', () => {
    for (const { geometry, spans } of paths) {
      const expectedBoundaries = [0, ...spans.map(({ toIdx }) => toIdx)];

      expect(spans).not.toEqual([]);
      expect([...spans.map(({ fromIdx }) => fromIdx), geometry.length - 1]).toEqual(
        expectedBoundaries
      );
    }
  });

  it('has branches that start at their junction', () => {
    const gapsM = paths.flatMap(({ geometry, junctions }) =>
      junctions.flatMap(({ pointIndex, branches }) =>
        branches.map((branch) => measureDistanceM(geometry[pointIndex], branch.geometry[0]))
      )
    );

    expect(gapsM).not.toEqual([]);
    expect(Math.max(...gapsM)).toBeLessThan(1);
  });
});
