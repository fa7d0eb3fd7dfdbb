import { computeBounds } from '@dustbook/core/geometry';
import { useMemo, type ReactElement } from 'react';
import type { RouteVersion } from '@/shared/api';
import { MapView, type MapViewProps } from '@/shared/map';
import { createRouteLines, createRouteMarkers } from '../model/routeOverlays';

interface RouteMapProps extends Partial<MapViewProps> {
  /** Must have geometry. */
  route: Pick<RouteVersion, 'geometry' | 'segments' | 'waypoints'>;
}

/** A map that is fitted to the route. `lines` and `markers` are drawn above those of the route. */
export function RouteMap({
  route,
  lines = [],
  markers = [],
  ...mapProps
}: RouteMapProps): ReactElement {
  const { geometry, segments, waypoints } = route;
  const routeLines = useMemo(() => createRouteLines(geometry, segments), [geometry, segments]);
  const routeMarkers = useMemo(
    () => createRouteMarkers({ geometry, waypoints }),
    [geometry, waypoints]
  );
  const bounds = useMemo(() => computeBounds(routeLines[0].positions), [routeLines]);
  return (
    <MapView
      camera={{ bounds }}
      {...mapProps}
      lines={[...routeLines, ...lines]}
      markers={[...routeMarkers, ...markers]}
    />
  );
}
