import { measurePath, movePosition } from '@dustbook/core/geometry';
import { expect, it } from 'vitest';
import { buildTrackPoints } from '../../../test/trackFactory';
import { repositionOnPath } from './repositioning';

const start = { lat: 30, lon: -5 };
const outAndBack = measurePath([start, movePosition(start, 0, 1000), start]);

it('keeps an item of the return leg on the return leg', () => {
  expect(repositionOnPath(outAndBack, movePosition(start, 0, 300), 1650)).toBeCloseTo(1700);
});

it('returns null for a position more than 50 m from the path', () => {
  expect(repositionOnPath(outAndBack, movePosition(start, 90, 60), 0)).toBeNull();
});

it('finds a position near the end of a path of 1,000 km', () => {
  const points = buildTrackPoints({ bearingDeg: 0, pointCount: 1001, spacingM: 1000 });

  expect(repositionOnPath(measurePath(points), points[999], 0)).toBeCloseTo(999_000);
});
