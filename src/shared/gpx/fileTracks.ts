import { measureDistanceM, measurePathLengthM } from '@dustbook/core/geometry';
import { MAX_ROUTE_LENGTH_M, MAX_TRACK_POINT_COUNT } from '@dustbook/core/limits';
import type { TrackPoint } from '@dustbook/core/track';
import type { FileTrack, SkippedCounts } from './fileContent';
import type { GpxLine } from './gpxDocument';
import { dropOutliers } from './outliers';
import { shortenName } from './values';

const MAX_SEGMENT_GAP_M = 500;

/** Joins consecutive segments, and starts another part after each gap. */
function joinNearbySegments(segments: readonly TrackPoint[][]): TrackPoint[][] {
  const groups: TrackPoint[][][] = [];
  let lastPoint: TrackPoint | undefined;
  for (const segment of segments.filter((points) => points.length > 0)) {
    if (!lastPoint || measureDistanceM(lastPoint, segment[0]) > MAX_SEGMENT_GAP_M) groups.push([]);
    groups[groups.length - 1].push(segment);
    lastPoint = segment.at(-1);
  }
  return groups.map((group) => group.flat());
}

function numberRepeatedNames(tracks: readonly FileTrack[]): FileTrack[] {
  const countsByName = new Map<string, number>();
  return tracks.map((track) => {
    const count = (countsByName.get(track.name) ?? 0) + 1;
    countsByName.set(track.name, count);
    return count === 1 ? track : { ...track, name: shortenName(track.name, ` (${count})`) };
  });
}

/** Returns the selectable tracks of `lines`, and adds what it leaves out to `skipped`. */
export function* buildTracks(
  lines: readonly GpxLine[],
  defaultName: string,
  skipped: SkippedCounts
): Generator<undefined, FileTrack[]> {
  const tracks: FileTrack[] = [];
  for (const line of lines) {
    const parts = joinNearbySegments(line.segments.map(dropOutliers));
    skipped.invalidPointCount += line.invalidPointCount;
    skipped.outlierPointCount += countPoints(line.segments) - countPoints(parts);
    if (parts.length === 0) skipped.emptyTrackCount++;
    yield;
    for (const points of parts) {
      const distanceM = measurePathLengthM(points);
      if (distanceM > 0) tracks.push({ name: line.name || defaultName, points, distanceM });
      else skipped.emptyTrackCount++;
      yield;
    }
  }
  return numberRepeatedNames(tracks);
}

export function countPoints(pointLists: readonly TrackPoint[][]): number {
  return pointLists.reduce((count, points) => count + points.length, 0);
}

/** Connects `tracks`, which must not be empty, in the given order and under the first one's name. */
export function joinTracks(tracks: readonly FileTrack[]): FileTrack {
  let distanceM = 0;
  let lastPoint = tracks[0].points[0];
  for (const track of tracks) {
    distanceM += measureDistanceM(lastPoint, track.points[0]) + track.distanceM;
    lastPoint = track.points[track.points.length - 1];
  }
  return { name: tracks[0].name, points: tracks.flatMap((track) => track.points), distanceM };
}

/** Returns the reason for which the server would refuse `track`, or null. */
export function findExceededTrackLimit(
  track: FileTrack
): 'too_many_points' | 'route_too_long' | null {
  if (track.points.length > MAX_TRACK_POINT_COUNT) return 'too_many_points';
  return track.distanceM > MAX_ROUTE_LENGTH_M ? 'route_too_long' : null;
}
