import {
  METERS_PER_DEGREE,
  findSegmentIndex,
  measurePath,
  measureTurnDeg,
  normalizeSignedDeg,
  toDegrees,
  toRadians,
  type MeasuredPath,
  type PlanePoint,
} from '@dustbook/core/geometry';
import type { MatchedPath, PathSpan } from '../matching/matchedPath';
import { replaceShortSurfaces } from './shortSurfaces';

/** A vertex that turns by at least this much reverses the direction of travel. */
export const MIN_REVERSAL_DEG = 175;

/**
 * The matched path, prepared for look-ups by distance. Its headings are continuous: they leave the
 * range 0 to 360, so the difference of two headings is the whole turn between them.
 */
export interface RouteLine extends MeasuredPath {
  /** Sums of the eastward and northward steps, so shapes are accurate locally along any route. */
  eastM: Float64Array;
  northM: Float64Array;
  /** One entry for each segment. A reversal counts as a left turn. */
  headingsDeg: Float64Array;
  spans: PathSpan[];
  /** The index in `spans` of each segment. */
  spanIndexes: Uint32Array;
}

/** Consecutive spans that have the same `value`. Distances are whole metres. */
interface SpanRun<Value> {
  value: Value;
  fromIdx: number;
  toIdx: number;
  startDistM: number;
  endDistM: number;
}

export function buildRouteLine({ geometry, spans: matchedSpans }: MatchedPath): RouteLine {
  const eastM = new Float64Array(geometry.length);
  const northM = new Float64Array(geometry.length);
  const headingsDeg = new Float64Array(geometry.length - 1);
  let headingDeg = 0;
  for (let index = 0; index < headingsDeg.length; index++) {
    const from = geometry[index];
    const to = geometry[index + 1];
    const lonScale = Math.cos(toRadians((from.lat + to.lat) / 2));
    const stepEastM = normalizeSignedDeg(to.lon - from.lon) * lonScale * METERS_PER_DEGREE;
    const stepNorthM = (to.lat - from.lat) * METERS_PER_DEGREE;
    eastM[index + 1] = eastM[index] + stepEastM;
    northM[index + 1] = northM[index] + stepNorthM;

    const turnDeg = measureTurnDeg(headingDeg, toDegrees(Math.atan2(stepEastM, stepNorthM)));
    headingDeg += turnDeg >= MIN_REVERSAL_DEG ? turnDeg - 360 : turnDeg;
    headingsDeg[index] = headingDeg;
  }
  const { positions, distancesM, lengthM } = measurePath(geometry);
  const spans = replaceShortSurfaces(matchedSpans, distancesM);
  const spanIndexes = new Uint32Array(headingsDeg.length);
  spans.forEach(({ fromIdx, toIdx }, spanIndex) => spanIndexes.fill(spanIndex, fromIdx, toIdx));
  return { positions, distancesM, lengthM, eastM, northM, headingsDeg, spans, spanIndexes };
}

/** Maneuvers stand at whole metres. Rounding down keeps the last one on the route. */
export function getPointDistM(line: RouteLine, pointIndex: number): number {
  return Math.floor(line.distancesM[pointIndex]);
}

/** Beyond an end of the route, the point lies on the extension of the end segment. */
export function getPlanePoint(
  line: RouteLine,
  distM: number,
  segmentIndex: number = findSegmentIndex(line, distM)
): PlanePoint {
  const { distancesM, eastM, northM } = line;
  const nextIndex = segmentIndex + 1;
  const fraction =
    (distM - distancesM[segmentIndex]) / (distancesM[nextIndex] - distancesM[segmentIndex]);
  return {
    x: eastM[segmentIndex] + fraction * (eastM[nextIndex] - eastM[segmentIndex]),
    y: northM[segmentIndex] + fraction * (northM[nextIndex] - northM[segmentIndex]),
  };
}

/** Returns the continuous heading of the chord between two different distances. */
export function measureHeadingDeg(line: RouteLine, startDistM: number, endDistM: number): number {
  const start = getPlanePoint(line, startDistM);
  const end = getPlanePoint(line, endDistM);
  const bearingDeg = toDegrees(Math.atan2(end.x - start.x, end.y - start.y));
  const middleHeadingDeg = line.headingsDeg[findSegmentIndex(line, (startDistM + endDistM) / 2)];
  return middleHeadingDeg + measureTurnDeg(middleHeadingDeg, bearingDeg);
}

export function getSegmentSpan(line: RouteLine, segmentIndex: number): PathSpan {
  return line.spans[line.spanIndexes[segmentIndex]];
}

export function findSpan(line: RouteLine, distM: number): PathSpan {
  return getSegmentSpan(line, findSegmentIndex(line, distM));
}

export function listSpanRuns<Value>(
  line: RouteLine,
  getValue: (span: PathSpan) => Value
): SpanRun<Value>[] {
  const runs: SpanRun<Value>[] = [];
  for (const span of line.spans) {
    const { fromIdx, toIdx } = span;
    const value = getValue(span);
    const endDistM = getPointDistM(line, toIdx);
    const lastRun = runs.at(-1);
    if (lastRun && lastRun.value === value) {
      lastRun.toIdx = toIdx;
      lastRun.endDistM = endDistM;
    } else {
      runs.push({ value, fromIdx, toIdx, startDistM: getPointDistM(line, fromIdx), endDistM });
    }
  }
  return runs;
}
