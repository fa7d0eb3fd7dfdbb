import {
  getPositionAtDistance,
  measurePath,
  movePosition,
  type Position,
} from '@dustbook/core/geometry';
import type { Leg, TrackPoint } from '@dustbook/core/track';
import fc from 'fast-check';
import type { MatchedPath } from '../src/modules/matching/matchedPath';
import { matchTrack } from '../src/modules/matching/matchTrack';
import { loadRoadNetwork } from '../src/modules/matching/roadNetwork';
import { cleanTrack } from '../src/modules/matching/trackCleaning';
import { replaceRoads, toPositions, type PlaneCoordinates, type TestWay } from './roadFactory';
import { setUpTestServer } from './testServer';

interface RecordingOptions {
  spacingM?: number;
  /** Standard deviation of the position error, which is independent from point to point. */
  noiseM?: number;
  hasTimes?: boolean;
  origin?: Position;
}

interface MatchingScenario {
  ways: TestWay[];
  points: TrackPoint[];
  legs?: Leg[];
  origin?: Position;
  coverageRadiusM?: number;
}

/** Returns the same errors in every run. */
function addNoise(positions: Position[], noiseM: number): Position[] {
  const uniform = fc.integer({ min: 1, max: 1000 }).map((value) => value / 1000);
  const draws = fc.sample(fc.tuple(uniform, uniform), {
    seed: 1,
    unbiased: true,
    numRuns: positions.length,
  });
  return draws.map(([direction, magnitude], index) =>
    movePosition(positions[index], 360 * direction, noiseM * Math.sqrt(-2 * Math.log(magnitude)))
  );
}

/** Returns evenly spaced points along the line, one second apart. */
export function buildRecording(
  line: PlaneCoordinates[],
  { spacingM = 10, noiseM = 0, hasTimes = true, origin }: RecordingOptions = {}
): TrackPoint[] {
  const path = measurePath(toPositions(line, origin));
  const stepCount = Math.round(path.lengthM / spacingM);
  const positions = Array.from({ length: stepCount + 1 }, (_, index) =>
    getPositionAtDistance(path, (index * path.lengthM) / stepCount)
  );
  return addNoise(positions, noiseM).map((position, index) => ({
    ...position,
    ele: null,
    t: hasTimes ? index * 1000 : null,
  }));
}

/** Returns one point without a time for each vertex of the line. */
export function buildDrawing(line: PlaneCoordinates[]): TrackPoint[] {
  return toPositions(line).map((position) => ({ ...position, ele: null, t: null }));
}

/** Returns the name of each span's way, or its surface where it has no name. */
export function listSpanLabels({ spans }: MatchedPath): string[] {
  return spans.map(({ way, surface }) => way?.name ?? surface);
}

/** Returns a function that matches a track on the given ways. Call it once, at file level. */
export function setUpMatching(): (scenario: MatchingScenario) => Promise<MatchedPath> {
  const server = setUpTestServer();
  return async ({ ways, points, legs, ...coverage }) => {
    const { database } = server.getContext();
    await replaceRoads(database, ways, coverage);
    const track = cleanTrack({ points, legs: legs ?? null });
    const { path } = await matchTrack(database, await loadRoadNetwork(database, track), track);
    return path;
  };
}
