import { movePosition } from '@dustbook/core/geometry';
import { expect, it } from 'vitest';
import { simplifyLine, simplifyToOutline } from './lineSimplification';

const start = { lat: 42.5, lon: 1.5 };

it('keeps only the ends of a straight line', () => {
  const line = [0, 100, 200, 300].map((distanceM) => movePosition(start, 45, distanceM));

  expect(simplifyLine(line, 1)).toEqual([line[0], line[3]]);
});

it('limits the outline of a long spiral to 100 points', () => {
  const spiral = Array.from({ length: 50_000 }, (_, index) =>
    movePosition(start, index / 5, index)
  );

  expect(simplifyToOutline(spiral).length).toBeLessThanOrEqual(100);
});
