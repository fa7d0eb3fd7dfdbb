import type { Position } from '@dustbook/core/geometry';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ReadingsStore, RiddenRoute } from '@/entities/ride';
import { mapColors } from '@/shared/config';
import { useStepsResult } from '@/shared/lib/steps';
import { createCasedLines, MapView, type MapMarker, type TilePack } from '@/shared/map';
import { useThemeScheme } from '@/shared/ui';
import { createNearbyOverlays, getMapArea } from '../model/nearbyOverlays';
import { useReadings } from '../model/useReadings';

const EMPTY_ROUTE = { geometry: [], segments: [], waypoints: [] };
const NO_OVERLAYS = { lines: [], markers: [] };

interface RiderMapProps {
  route: RiddenRoute | null;
  readings: ReadingsStore;
  tilePack: TilePack | null;
  zoom: number;
}

function CenteredMap({
  route,
  readings,
  tilePack,
  zoom,
  center,
}: RiderMapProps & { center: Position }): ReactElement {
  const { t } = useTranslation();
  const { position, capDeg, recentPath } = useReadings(readings, (values) => ({
    position: values.position,
    capDeg: values.capDeg,
    // On the route, the ridden path would only hide the line to follow.
    recentPath: route === null || values.isOffTrack ? values.recentPath : null,
  }));
  const { lat, lon, radiusDeg } = getMapArea(center, zoom);
  const createOverlays = useCallback(
    () => createNearbyOverlays(route ?? EMPTY_ROUTE, { lat, lon, radiusDeg }),
    [route, lat, lon, radiusDeg]
  );
  const overlays = useStepsResult(createOverlays) ?? NO_OVERLAYS;
  const lines = useMemo(
    () =>
      recentPath
        ? [...createCasedLines('ridden', recentPath, mapColors.tulipRoute), ...overlays.lines]
        : overlays.lines,
    [recentPath, overlays]
  );
  const riderMarker: MapMarker = {
    id: 'rider',
    kind: 'rider',
    position: center,
    headingDeg: capDeg ?? 0,
    accessibilityLabel: t('riding.yourPosition'),
  };
  return (
    <MapView
      isInteractive={false}
      camera={{ center, zoom }}
      tilePack={tilePack}
      lines={lines}
      markers={position ? [...overlays.markers, riderMarker] : overlays.markers}
    />
  );
}

/** Follows the rider with north up. Before the first fix it shows the start of the route. */
export function RiderMap(props: RiderMapProps): ReactElement {
  const isNight = useThemeScheme() === 'dark';
  const center =
    useReadings(props.readings, ({ position }) => position) ?? props.route?.geometry[0];
  return (
    <View className="flex-1 bg-sand">
      {center && <CenteredMap {...props} center={center} />}
      {isNight && <View className="absolute inset-0 bg-black opacity-40" />}
    </View>
  );
}
