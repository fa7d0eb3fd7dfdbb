import { measureDialAngleDeg, stepAngleDeg } from './dialAngle';

it.each([
  [-2, -80, 0],
  [80, 6, 90],
  [-60, 60, -135],
  [0, 80, 180],
])('snaps a touch at (%d, %d) to %d degrees', (offsetX, offsetY, expectedDeg) => {
  expect(measureDialAngleDeg(offsetX, offsetY)).toBe(expectedDeg);
});

it('ignores a touch at the centre of the dial', () => {
  expect(measureDialAngleDeg(4, 4)).toBeNull();
});

it.each([
  [87, 5, 90],
  [87, -5, 85],
  [5, -5, 0],
  [180, 5, 180],
])('steps from %d by %d to %d degrees', (angleDeg, stepDeg, expectedDeg) => {
  expect(stepAngleDeg(angleDeg, stepDeg)).toBe(expectedDeg);
});
