import { normalizeSignedDeg, toRadians } from './angles';
import { findSegmentIndex, type MeasuredPath } from './path';
import { METERS_PER_DEGREE, type Position } from './position';

export interface SegmentProjection {
  /** 0 at the start of the segment and 1 at its end. */
  fraction: number;
  /** Distance from the projected position to the segment. */
  offsetM: number;
}

export interface PathProjection {
  segmentIndex: number;
  /** Distance along the path to the nearest point. */
  distM: number;
  /** Distance from the projected position to the nearest point. */
  offsetM: number;
}

export function projectOntoSegment(
  position: Position,
  from: Position,
  to: Position
): SegmentProjection {
  const lonScale = Math.cos(toRadians(position.lat));
  const positionX = normalizeSignedDeg(position.lon - from.lon) * lonScale;
  const positionY = position.lat - from.lat;
  const segmentX = normalizeSignedDeg(to.lon - from.lon) * lonScale;
  const segmentY = to.lat - from.lat;
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  const dotProduct = positionX * segmentX + positionY * segmentY;
  const fraction = squaredLength === 0 ? 0 : Math.min(1, Math.max(0, dotProduct / squaredLength));
  const offsetX = positionX - fraction * segmentX;
  const offsetY = positionY - fraction * segmentY;
  return {
    fraction,
    offsetM: Math.sqrt(offsetX * offsetX + offsetY * offsetY) * METERS_PER_DEGREE,
  };
}

/**
 * Returns the nearest point on the segments that overlap `startDistM` to `endDistM`.
 * The cost is linear in the number of those segments.
 */
export function projectOntoPath(
  path: MeasuredPath,
  position: Position,
  startDistM: number = 0,
  endDistM: number = path.lengthM
): PathProjection {
  const { positions, distancesM } = path;
  const lastIndex = findSegmentIndex(path, endDistM);
  let nearest: PathProjection = { segmentIndex: 0, distM: 0, offsetM: Infinity };
  for (let index = findSegmentIndex(path, startDistM); index <= lastIndex; index++) {
    const { fraction, offsetM } = projectOntoSegment(
      position,
      positions[index],
      positions[index + 1]
    );
    if (offsetM < nearest.offsetM) {
      const distM = distancesM[index] + fraction * (distancesM[index + 1] - distancesM[index]);
      nearest = { segmentIndex: index, distM, offsetM };
    }
  }
  return nearest;
}
