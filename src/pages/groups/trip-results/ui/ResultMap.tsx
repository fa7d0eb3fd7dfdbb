import { computeBounds } from '@dustbook/core/geometry';
import { useMemo, type ReactElement } from 'react';
import { MapView, type MapViewProps } from '@/shared/map';
import { listComparedRiders } from '../model/comparedRiders';
import {
  createResultMarkers,
  createResultRouteLines,
  createRiderLines,
  decodeRoute,
  raiseSelectedLine,
} from '../model/resultOverlays';
import type { ResultViewProps } from './resultViewProps';

type ResultMapProps = ResultViewProps & Pick<MapViewProps, 'coveredInsets' | 'isInteractive'>;

/** The route of `results` must have a section or a waypoint. */
export function ResultMap({
  results,
  viewerId,
  selectedRider,
  coveredInsets,
  isInteractive,
}: ResultMapProps): ReactElement {
  const route = useMemo(() => decodeRoute(results.route), [results.route]);
  const hasRiderLines = results.riders.some(({ ride }) => ride?.line);
  const routeLines = useMemo(
    () => createResultRouteLines(route, hasRiderLines),
    [route, hasRiderLines]
  );
  const lines = useMemo(() => {
    const comparedRiders = listComparedRiders(results.riders, viewerId, selectedRider);
    const riderLines = createRiderLines(results.riders, comparedRiders);
    return [...routeLines, ...raiseSelectedLine(riderLines, selectedRider?.userId)];
  }, [routeLines, results.riders, viewerId, selectedRider]);
  const bounds = useMemo(() => computeBounds([...route.geometry, ...route.waypoints]), [route]);
  return (
    <MapView
      coveredInsets={coveredInsets}
      isInteractive={isInteractive}
      camera={{ bounds }}
      lines={lines}
      markers={createResultMarkers(route, selectedRider?.ride)}
    />
  );
}
