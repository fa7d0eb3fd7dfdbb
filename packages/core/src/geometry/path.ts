import { interpolatePosition, measureDistanceM, type Position } from './position';

/** A polyline of at least two positions, with the distance from its start to each of them. */
export interface MeasuredPath {
  positions: readonly Position[];
  distancesM: Float64Array;
  lengthM: number;
}

export function computeCumulativeDistancesM(positions: readonly Position[]): Float64Array {
  const distancesM = new Float64Array(positions.length);
  for (let index = 1; index < positions.length; index++) {
    distancesM[index] =
      distancesM[index - 1] + measureDistanceM(positions[index - 1], positions[index]);
  }
  return distancesM;
}

export function measurePath(positions: readonly Position[]): MeasuredPath {
  const distancesM = computeCumulativeDistancesM(positions);
  return { positions, distancesM, lengthM: distancesM.at(-1) ?? 0 };
}

export function measurePathLengthM(positions: readonly Position[]): number {
  return measurePath(positions).lengthM;
}

/** Returns the start index of the segment that contains `distM`, clamped to the path. */
export function findSegmentIndex({ distancesM }: MeasuredPath, distM: number): number {
  let lowIndex = 0;
  let highIndex = distancesM.length - 2;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (distancesM[middleIndex] <= distM) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

/** Returns the position `distM` from the start, clamped to the path. */
export function getPositionAtDistance(path: MeasuredPath, distM: number): Position {
  const index = findSegmentIndex(path, distM);
  const segmentLengthM = path.distancesM[index + 1] - path.distancesM[index];
  const fraction = segmentLengthM === 0 ? 0 : (distM - path.distancesM[index]) / segmentLengthM;
  const clampedFraction = Math.min(1, Math.max(0, fraction));
  return interpolatePosition(path.positions[index], path.positions[index + 1], clampedFraction);
}

/** Returns the part from `startDistM` to `endDistM`, with interpolated end positions. */
export function slicePath(path: MeasuredPath, startDistM: number, endDistM: number): Position[] {
  const firstInnerIndex = findSegmentIndex(path, startDistM) + 1;
  const lastInnerIndex = findSegmentIndex(path, endDistM);
  return [
    getPositionAtDistance(path, startDistM),
    ...path.positions.slice(firstInnerIndex, lastInnerIndex + 1),
    getPositionAtDistance(path, endDistM),
  ];
}
