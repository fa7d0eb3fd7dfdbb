import { getPositionAtDistance, type MeasuredPath } from '@dustbook/core/geometry';
import type { SpeedZone } from '@dustbook/core/route';
import { repositionOnPath } from '../routes/repositioning';
import type { ConversionResult } from './conversionContract';
import type { RouteEvent } from './maneuvers/routeEvent';

type RiderPlan = Pick<ConversionResult, 'waypoints' | 'speedZones'>;
type RepositionedPlan = RiderPlan &
  Pick<ConversionResult, 'detachedWaypoints' | 'detachedSpeedZones'>;

/** Returns null when an end of `zone` is not on `path`. On a reversed route the ends are swapped. */
function repositionZone(path: MeasuredPath, zone: SpeedZone): SpeedZone | null {
  const { start, end } = zone;
  const startDistM = start && repositionOnPath(path, start, zone.startDistM);
  if (startDistM === null) return null;
  // Expecting the end one zone length after the new start keeps both on the same lap.
  const expectedEndDistM = startDistM + zone.endDistM - zone.startDistM;
  const endDistM = end && repositionOnPath(path, end, expectedEndDistM);
  if (endDistM === null || endDistM === startDistM) return null;
  if (startDistM < endDistM) return { ...zone, startDistM, endDistM };
  return { ...zone, start: end, end: start, startDistM: endDistM, endDistM: startDistM };
}

/** Moves the rider's waypoints and zones onto `path` by their coordinates. */
export function repositionPlan(path: MeasuredPath, plan: RiderPlan): RepositionedPlan {
  const result: RepositionedPlan = {
    waypoints: [],
    speedZones: [],
    detachedWaypoints: [],
    detachedSpeedZones: [],
  };
  for (const waypoint of plan.waypoints) {
    const distM = repositionOnPath(path, waypoint, waypoint.distM);
    if (distM === null) result.detachedWaypoints.push(waypoint);
    else result.waypoints.push({ ...waypoint, ...getPositionAtDistance(path, distM), distM });
  }
  for (const zone of plan.speedZones) {
    const repositionedZone = repositionZone(path, zone);
    if (repositionedZone) result.speedZones.push(repositionedZone);
    else result.detachedSpeedZones.push(zone);
  }
  result.speedZones.sort((first, second) => first.startDistM - second.startDistM);
  return result;
}

export function createWaypointEvent({ distM, name }: { distM: number; name: string }): RouteEvent {
  return { kind: 'waypoint', distM: Math.floor(distM), ...(name === '' ? {} : { name }) };
}

export function createZoneEvents({ startDistM, endDistM, limitKmh }: SpeedZone): RouteEvent[] {
  return [
    { kind: 'speed_zone', distM: Math.floor(startDistM), limitKmh },
    { kind: 'speed_zone', distM: Math.floor(endDistM) },
  ];
}
