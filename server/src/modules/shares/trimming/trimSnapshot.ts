import { findSegmentIndex, getPositionAtDistance } from '@dustbook/core/geometry';
import { renumberWaypoints, type SpeedZone, type Waypoint } from '@dustbook/core/route';
import { ConflictError } from '../../../common/errors';
import type { ShareTrim } from '../schemas';
import type { SharedRoadbook, ShareSnapshot } from '../snapshot';
import { computeSharedRange, isHiddenPosition, isInRange, type SharedRange } from './sharedRange';
import { trimNotes } from './trimNotes';

type Line = Pick<ShareSnapshot, 'geometry' | 'segments'>;

function trimLine({ geometry, segments }: Line, { path, startDistM, endDistM }: SharedRange): Line {
  if (!path) return { geometry, segments };
  const firstIndex = findSegmentIndex(path, startDistM);
  const lastIndex = findSegmentIndex(path, endDistM) + 1;
  return {
    geometry: [
      { ...getPositionAtDistance(path, startDistM), ele: geometry[firstIndex].ele },
      ...geometry.slice(firstIndex + 1, lastIndex),
      { ...getPositionAtDistance(path, endDistM), ele: geometry[lastIndex].ele },
    ],
    segments: segments
      .map((segment) => ({
        ...segment,
        fromIdx: Math.max(segment.fromIdx, firstIndex) - firstIndex,
        toIdx: Math.min(segment.toIdx, lastIndex) - firstIndex,
      }))
      .filter(({ fromIdx, toIdx }) => toIdx > fromIdx),
  };
}

function trimIntervals<Interval extends { startDistM: number; endDistM: number }>(
  intervals: Interval[],
  range: SharedRange
): Interval[] {
  return intervals
    .map((interval) => ({
      ...interval,
      startDistM: Math.max(interval.startDistM, range.startDistM) - range.startDistM,
      endDistM: Math.min(interval.endDistM, range.endDistM) - range.startDistM,
    }))
    .filter(({ startDistM, endDistM }) => endDistM > startDistM);
}

function trimSpeedZones(speedZones: SpeedZone[], range: SharedRange): SpeedZone[] {
  const { path, startDistM } = range;
  return trimIntervals(speedZones, range).map((zone) => ({
    ...zone,
    start: path && getPositionAtDistance(path, startDistM + zone.startDistM),
    end: path && getPositionAtDistance(path, startDistM + zone.endDistM),
  }));
}

/** The last generated waypoint marks the finish, so it moves to the new end. */
function moveFinishWaypoint(waypoints: Waypoint[], range: SharedRange): Waypoint[] {
  const { path, endDistM } = range;
  const finish = waypoints.findLast((waypoint) => waypoint.generated);
  if (!path || !finish || isInRange(range, finish.distM)) return waypoints;
  const movedFinish = { ...finish, ...getPositionAtDistance(path, endDistM), distM: endDistM };
  return waypoints.map((waypoint) => (waypoint === finish ? movedFinish : waypoint));
}

function trimWaypoints(waypoints: Waypoint[], range: SharedRange): Waypoint[] {
  return renumberWaypoints(
    moveFinishWaypoint(waypoints, range)
      .filter((waypoint) => isInRange(range, waypoint.distM) && !isHiddenPosition(range, waypoint))
      .map((waypoint) => ({ ...waypoint, distM: waypoint.distM - range.startDistM }))
  );
}

function trimRoadbook(roadbook: SharedRoadbook, range: SharedRange): SharedRoadbook {
  const notes = trimNotes(roadbook.notes, range);
  if (notes.length === 0 && roadbook.notes.length > 0) {
    const { startM, endM } = range.trim;
    throw new ConflictError('trim_too_long', `startM=${startM} and endM=${endM} leave no note`);
  }
  return {
    notes,
    waypoints: trimWaypoints(roadbook.waypoints, range),
    speedZones: trimSpeedZones(roadbook.speedZones, range),
    accessWarnings: trimIntervals(roadbook.accessWarnings, range),
  };
}

/** Removes everything that lies on the hidden ends. Distances then count from the new start. */
export function trimSnapshot(snapshot: ShareSnapshot, trim: ShareTrim): ShareSnapshot {
  if (trim.startM === 0 && trim.endM === 0) return snapshot;
  const range = computeSharedRange(snapshot, trim);
  return {
    ...trimLine(snapshot, range),
    roadbook: snapshot.roadbook && trimRoadbook(snapshot.roadbook, range),
  };
}
