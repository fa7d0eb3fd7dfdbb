import { computeBounds, type Position } from '@dustbook/core/geometry';
import { useCallback, useMemo, type ReactElement } from 'react';
import type { RideWaypoint } from '@/shared/api';
import { mapColors } from '@/shared/config';
import { i18n } from '@/shared/i18n';
import { useStepsResult, type Steps } from '@/shared/lib/steps';
import {
  createCasedLinesInSteps,
  createEndMarkers,
  MapView,
  type MapLine,
  type MapMarker,
  type MapViewProps,
} from '@/shared/map';

/** More markers than this hide the line, and each is a native view. */
const MAX_MARKER_COUNT_PER_KIND = 15;

export interface RiddenLineMapProps extends Pick<MapViewProps, 'coveredInsets' | 'tilePack'> {
  /** At least one position. */
  positions: readonly Position[];
  waypoints: readonly RideWaypoint[];
  /** Drawn below the ride, so that it shows only where the rider did not follow it. */
  routeGeometry?: readonly Position[];
}

function createWaypointMarkers(
  waypoints: readonly RideWaypoint[],
  kind: 'hit' | 'missed'
): MapMarker[] {
  const matchingWaypoints = waypoints.filter(({ hitT, mandatory }) =>
    kind === 'hit' ? hitT !== null : hitT === null && mandatory
  );
  const step = Math.ceil(matchingWaypoints.length / MAX_MARKER_COUNT_PER_KIND);
  return matchingWaypoints
    .filter((_waypoint, index) => index % step === 0)
    .map(({ lat, lon, order }) => ({
      id: `waypoint-${order}`,
      kind,
      position: { lat, lon },
      accessibilityLabel: i18n.t('common.map.waypoint', { number: order }),
    }));
}

function* createLines(
  positions: readonly Position[],
  routeGeometry?: readonly Position[]
): Steps<MapLine[]> {
  const routeLines = routeGeometry?.length
    ? yield* createCasedLinesInSteps('route', routeGeometry, mapColors.text)
    : [];
  const rideLines = yield* createCasedLinesInSteps('ride', positions, mapColors.accent);
  return [...routeLines, ...rideLines];
}

export function RiddenLineMap({
  positions,
  waypoints,
  routeGeometry,
  ...mapProps
}: RiddenLineMapProps): ReactElement {
  const lines = useStepsResult(
    useCallback(() => createLines(positions, routeGeometry), [positions, routeGeometry])
  );
  const bounds = useMemo(
    () => computeBounds(positions.concat(routeGeometry ?? [])),
    [positions, routeGeometry]
  );
  const markers = [
    ...createEndMarkers(positions),
    ...createWaypointMarkers(waypoints, 'hit'),
    ...createWaypointMarkers(waypoints, 'missed'),
  ];
  return <MapView {...mapProps} camera={{ bounds }} lines={lines ?? []} markers={markers} />;
}
