import { computeBounds } from '@dustbook/core/geometry';
import { useMemo, type ReactElement } from 'react';
import type { RiderResult, TripResults } from '@/shared/api';
import { MapView, type MapViewProps } from '@/shared/map';
import {
  createResultMarkers,
  createRiderLines,
  createWideRouteLines,
  decodeRoute,
  raiseSelectedLine,
} from '../model/resultOverlays';

interface ResultMapProps extends Pick<MapViewProps, 'coveredInsets' | 'isInteractive'> {
  /** Its route must have a section or a waypoint. */
  results: TripResults;
  selectedRider?: RiderResult;
}

export function ResultMap({ results, selectedRider, ...mapProps }: ResultMapProps): ReactElement {
  const route = useMemo(() => decodeRoute(results.route), [results.route]);
  const routeLines = useMemo(() => createWideRouteLines(route), [route]);
  const riderLines = useMemo(() => createRiderLines(results.riders), [results.riders]);
  const lines = useMemo(
    () => [...routeLines, ...raiseSelectedLine(riderLines, selectedRider?.userId)],
    [routeLines, riderLines, selectedRider?.userId]
  );
  const bounds = useMemo(() => computeBounds([...route.geometry, ...route.waypoints]), [route]);
  return (
    <MapView
      {...mapProps}
      camera={{ bounds }}
      lines={lines}
      markers={createResultMarkers(route, selectedRider?.ride)}
    />
  );
}
