import { computeBounds } from '@dustbook/core/geometry';
import { useCallback, useMemo, type ReactElement } from 'react';
import type { RouteVersion } from '@/shared/api';
import { useStepsResult } from '@/shared/lib/steps';
import { MapView, type MapViewProps } from '@/shared/map';
import { createRouteLinesInSteps, createRouteMarkers } from '../model/routeOverlays';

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
  const routeLines = useStepsResult(
    useCallback(() => createRouteLinesInSteps(geometry, segments), [geometry, segments])
  );
  const routeMarkers = useMemo(
    () => createRouteMarkers({ geometry, waypoints }),
    [geometry, waypoints]
  );
  const bounds = useMemo(() => computeBounds(geometry), [geometry]);
  return (
    <MapView
      camera={{ bounds }}
      {...mapProps}
      lines={[...(routeLines ?? []), ...lines]}
      markers={[...routeMarkers, ...markers]}
    />
  );
}
