import type { RoadbookNote } from '@dustbook/core/roadbook';
import type {
  AccessWarning,
  RoutePoint,
  RouteSegment,
  SpeedZone,
  Waypoint,
} from '@dustbook/core/route';
import type { Leg, TrackPoint } from '@dustbook/core/track';

export const CONVERSION_STEPS = [
  'loading_roads',
  'matching',
  'placing_waypoints',
  'writing_notes',
] as const;
export type ConversionStep = (typeof CONVERSION_STEPS)[number];

export interface ConversionInput {
  points: TrackPoint[];
  legs: Leg[] | null;
  /** The rider's own waypoints. Like `speedZones`, they keep their ids and are repositioned by coordinate. */
  waypoints: Waypoint[];
  speedZones: SpeedZone[];
  junctionsOnly: boolean;
  /** Called when a step starts. */
  onStep?: (step: ConversionStep) => Promise<void>;
}

export interface ConversionResult {
  geometry: RoutePoint[];
  segments: RouteSegment[];
  waypoints: Waypoint[];
  speedZones: SpeedZone[];
  notes: RoadbookNote[];
  accessWarnings: AccessWarning[];
  /** The input waypoints and zones that do not lie on the new geometry. */
  detachedWaypoints: Waypoint[];
  detachedSpeedZones: SpeedZone[];
}
