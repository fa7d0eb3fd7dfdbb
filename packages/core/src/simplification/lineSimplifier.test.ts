import simplify from 'simplify-js';
import { measurePath, movePosition, projectOntoPath } from '../geometry';
import { createLineSimplifier } from './lineSimplifier';

const { simplifyLine, simplifyToOutline } = createLineSimplifier(simplify);

function createWindingLine(pointCount: number) {
  let position = { lat: 29, lon: -6 };
  return Array.from({ length: pointCount }, (_, index) => {
    position = movePosition(position, 90 + 60 * Math.sin(index / 10), 10);
    return position;
  });
}

it.each([0, 1, 2])('returns a line of %d points unchanged', (pointCount) => {
  const points = createWindingLine(pointCount);

  expect(simplifyLine(points, 5)).toEqual(points);
});

it.each([128, 129, 130, 1000])('keeps both ends of a line of %d points', (pointCount) => {
  const points = createWindingLine(pointCount);

  const keptPoints = simplifyLine(points, 5);

  expect([keptPoints[0], keptPoints.at(-1)]).toEqual([points[0], points.at(-1)]);
});

it('does not repeat the point between two sections', () => {
  const keptPoints = simplifyLine(createWindingLine(1000), 5);

  expect(new Set(keptPoints).size).toBe(keptPoints.length);
});

it('stays within the tolerance', () => {
  const points = createWindingLine(500);

  const path = measurePath(simplifyLine(points, 5));

  const offsetsM = points.map((point) => projectOntoPath(path, point).offsetM);
  expect(Math.max(...offsetsM)).toBeLessThanOrEqual(5);
});

it('limits the outline of a long line to 100 points', () => {
  expect(simplifyToOutline(createWindingLine(50_000)).length).toBeLessThanOrEqual(100);
});
