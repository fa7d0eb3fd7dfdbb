import { createLocalProjection, toRadians, type Position } from '@dustbook/core/geometry';

/** Kilometres east and north of the region's south-west corner. */
export type GridPoint = readonly [xKm: number, yKm: number];

const projection = createLocalProjection({ lat: 28.9, lon: -6.3 });
const CURVE_SPACING_KM = 0.025;
const OUTLINE_POINT_COUNT = 160;

export function toPosition([xKm, yKm]: GridPoint): Position {
  const { lat, lon } = projection.toPosition({ x: xKm * 1000, y: yKm * 1000 });
  return { lat: Number(lat.toFixed(7)), lon: Number(lon.toFixed(7)) };
}

export function measureDistanceKm(from: GridPoint, to: GridPoint): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

/** Returns `origin` plus `offset`, with the offset rotated anticlockwise by `angleDeg`. */
export function addOffset(origin: GridPoint, [x, y]: GridPoint, angleDeg: number = 0): GridPoint {
  const sine = Math.sin(toRadians(angleDeg));
  const cosine = Math.cos(toRadians(angleDeg));
  return [origin[0] + x * cosine - y * sine, origin[1] + x * sine + y * cosine];
}

export function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** Returns a pseudo-random number in [-1, 1) that depends only on the arguments. */
export function getRandomValue(seed: number, index: number): number {
  const value = Math.sin(seed * 91.7 + index * 37.3) * 10_000;
  return 2 * (value - Math.floor(value)) - 1;
}

/** Returns smooth fractal noise. Its longest wave has about one peak per two units of `position`. */
export function sampleNoise(seed: number, position: number, octaveCount: number): number {
  let sum = 0;
  for (let octave = 0; octave < octaveCount; octave++) {
    const scaledPosition = position * 2.3 ** octave;
    const index = Math.floor(scaledPosition);
    const weight = (1 - Math.cos((scaledPosition - index) * Math.PI)) / 2;
    const start = getRandomValue(seed + octave, index);
    const end = getRandomValue(seed + octave, index + 1);
    sum += (start + weight * (end - start)) * 0.42 ** octave;
  }
  return sum;
}

export function getSeed([x, y]: GridPoint): number {
  return 7 * x + 13 * y;
}

function getDirection(from: GridPoint, to: GridPoint): GridPoint {
  const lengthKm = measureDistanceKm(from, to);
  return [(to[0] - from[0]) / lengthKm, (to[1] - from[1]) / lengthKm];
}

/**
 * Returns a cubic Hermite spline through `controlPoints`, which it contains by reference.
 * Between them it meanders sideways by about `meanderKm`.
 */
export function buildCurve(controlPoints: readonly GridPoint[], meanderKm: number): GridPoint[] {
  const curve = [controlPoints[0]];
  for (let index = 1; index < controlPoints.length; index++) {
    const start = controlPoints[index - 1];
    const end = controlPoints[index];
    const lengthKm = measureDistanceKm(start, end);
    const startTangent = getDirection(controlPoints[index - 2] ?? start, end);
    const endTangent = getDirection(start, controlPoints[index + 1] ?? end);
    const normal = addOffset([0, 0], getDirection(start, end), 90);
    const stepCount = Math.ceil(lengthKm / CURVE_SPACING_KM);
    for (let step = 1; step < stepCount; step++) {
      const fraction = step / stepCount;
      const rest = 1 - fraction;
      const amplitudeKm = meanderKm * Math.tanh(4 * fraction * rest * lengthKm) ** 2;
      const sidewaysKm =
        amplitudeKm * sampleNoise(getSeed(start) + lengthKm, 2 * fraction * lengthKm, 3);
      const [x, y] = [0, 1].map(
        (axis) =>
          start[axis] +
          (end[axis] - start[axis]) * fraction ** 2 * (3 - 2 * fraction) +
          lengthKm * fraction * rest * (startTangent[axis] * rest - endTangent[axis] * fraction) +
          normal[axis] * sidewaysKm
      );
      curve.push([x, y]);
    }
    curve.push(end);
  }
  return curve;
}

/** Returns a closed ring: an ellipse with an irregular edge. */
export function buildOutline(center: GridPoint, radiiKm: GridPoint, angleDeg: number): GridPoint[] {
  const seed = getSeed(center);
  const ring = listIndexes(OUTLINE_POINT_COUNT).map((index) => {
    const fraction = index / OUTLINE_POINT_COUNT;
    // Blending two turns makes the noise periodic.
    const noise =
      (1 - fraction) * sampleNoise(seed, 9 * fraction, 4) +
      fraction * sampleNoise(seed, 9 * (fraction - 1), 4);
    const [x, y] = addOffset([0, 0], [1 + 0.33 * noise, 0], 360 * fraction);
    return addOffset(center, [x * radiiKm[0], y * radiiKm[1]], angleDeg);
  });
  return [...ring, ring[0]];
}

export function buildRectangle(
  center: GridPoint,
  sizeKm: GridPoint,
  angleDeg: number
): GridPoint[] {
  return [45, 135, 225, 315, 45].map((cornerDeg) => {
    const [x, y] = addOffset([0, 0], [Math.SQRT1_2, 0], cornerDeg);
    return addOffset(center, [x * sizeKm[0], y * sizeKm[1]], angleDeg);
  });
}

/** Parses `"x,y"`. */
export function parseGridPoint(text: string): GridPoint {
  const [xKm, yKm] = text.split(',').map(Number);
  if (!Number.isFinite(xKm + yKm)) throw new Error(`Expected "x,y" but got text="${text}"`);
  return [xKm, yKm];
}

/** Parses `"x,y x,y …"`. */
export function parseGridPoints(text: string): GridPoint[] {
  return text.split(/\s+/).map(parseGridPoint);
}
