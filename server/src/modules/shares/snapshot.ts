import type { Position } from '@dustbook/core/geometry';
import type { RouteVersion } from '../route-versions/schemas';

export type SharedRoadbook = Pick<
  RouteVersion,
  'notes' | 'waypoints' | 'speedZones' | 'accessWarnings'
>;

/** What other riders can receive of a track. Its points have no timestamps. */
export interface ShareSnapshot extends Pick<RouteVersion, 'geometry' | 'segments'> {
  /** Null unless the track was shared from a route. That of a draft route has no notes. */
  roadbook: SharedRoadbook | null;
}

/** Returns null for a roadbook without coordinates. */
export function findStartPosition({ geometry, roadbook }: ShareSnapshot): Position | null {
  return (
    geometry.at(0) ??
    roadbook?.notes.find((note) => note.position)?.position ??
    roadbook?.waypoints.at(0) ??
    null
  );
}
