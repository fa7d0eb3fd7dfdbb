import { getSegmentSpan, listSpanRuns, type RouteLine } from '../routeLine';
import type { RouteEvent } from './routeEvent';

/** A change between track and trail is no maneuver: both are mapped off-road ways. */
export function findSurfaceChanges(line: RouteLine): RouteEvent[] {
  return listSpanRuns(line, ({ surface }) => (surface === 'trail' ? 'track' : surface))
    .slice(1)
    .map(({ startDistM, fromIdx }) => ({
      kind: 'surface_change',
      distM: startDistM,
      surface: getSegmentSpan(line, fromIdx).surface,
    }));
}
