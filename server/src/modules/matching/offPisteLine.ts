import {
  computeCumulativeDistancesM,
  interpolatePosition,
  projectOntoSegment,
  type Position,
} from '@dustbook/core/geometry';
import type { RoutePoint } from '@dustbook/core/route';
import { computeMedian } from './median';
import { selectSpacedIndexes } from './thinning';
import type { CleanedTrack } from './trackCleaning';

const POINT_SPACING_M = 10;
const BANDWIDTH_PER_JITTER = 10;
const MAX_BANDWIDTH_M = 25;
const WINDOW_PER_BANDWIDTH = 2.5;

/** Returns the median distance of a point from the chord of its neighbours: 0 for a drawn line. */
function measureJitterM(points: readonly Position[]): number {
  const offsetsM = points
    .slice(1, -1)
    .map((point, index) => projectOntoSegment(point, points[index], points[index + 2]).offsetM);
  return computeMedian(offsetsM);
}

/** Applies a Gaussian filter whose width follows the noise of the line. Both ends stay in place. */
function smoothLine(line: readonly RoutePoint[]): RoutePoint[] {
  const points = selectSpacedIndexes(line, POINT_SPACING_M).map((index) => line[index]);
  const distancesM = computeCumulativeDistancesM(points);
  const bandwidthM = Math.min(MAX_BANDWIDTH_M, BANDWIDTH_PER_JITTER * measureJitterM(points));
  const windowM = WINDOW_PER_BANDWIDTH * bandwidthM;

  return points.map((point, index) => {
    if (index === 0 || index === points.length - 1) return point;
    let mean: Position = point;
    let totalWeight = 1;
    for (const direction of [-1, 1]) {
      for (let other = index + direction; other >= 0 && other < points.length; other += direction) {
        const separationM = Math.abs(distancesM[other] - distancesM[index]);
        if (separationM >= windowM) break;
        const weight = Math.exp(-((separationM / bandwidthM) ** 2) / 2);
        totalWeight += weight;
        mean = interpolatePosition(mean, points[other], weight / totalWeight);
      }
    }
    return { lat: mean.lat, lon: mean.lon, ele: point.ele };
  });
}

/**
 * Returns the rider's own line from one observation to another, both included. It is smoothed,
 * except for the steps that must stay straight.
 */
export function buildOffPisteLine(
  { points, observations }: CleanedTrack,
  firstObservationIndex: number,
  lastObservationIndex: number
): RoutePoint[] {
  const parts: RoutePoint[][] = [];
  let firstPointIndex = observations[firstObservationIndex].pointIndex;
  for (let index = firstObservationIndex + 1; index <= lastObservationIndex; index++) {
    if (observations[index].isStepMatchable) continue;
    parts.push(points.slice(firstPointIndex, observations[index - 1].pointIndex + 1));
    firstPointIndex = observations[index].pointIndex;
  }
  parts.push(points.slice(firstPointIndex, observations[lastObservationIndex].pointIndex + 1));
  return parts.flatMap(smoothLine);
}
