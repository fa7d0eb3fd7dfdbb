import 'leaflet/dist/leaflet.css';
import * as L from 'leaflet';
import { useCallback, useLayoutEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  createScreenProjection,
  MapAttribution,
  NO_INSETS,
  resolveCamera,
  useViewSize,
  type MapViewProps,
  type ViewSize,
} from '@/shared/map';
import { BaseLayer } from './BaseLayer';
import { convertToPosition, LeafletLine, LeafletMarker } from './LeafletOverlays';

function MapContent({
  map,
  size,
  camera,
  coveredInsets = NO_INSETS,
  lines = [],
  markers = [],
  tilePack,
  onPress,
  onMarkerPress,
  onMarkerDragEnd,
  onViewportChange,
}: MapViewProps & { map: L.Map; size: ViewSize }): ReactElement {
  const cameraPosition = resolveCamera(camera, size, coveredInsets);
  const { lat, lon } = createScreenProjection(cameraPosition, size, coveredInsets).toPosition({
    x: size.width / 2,
    y: size.height / 2,
  });

  const reportPress = useEffectEvent((event: L.LeafletMouseEvent) =>
    onPress?.(convertToPosition(event.latlng))
  );
  const reportViewport = useEffectEvent(() => {
    const bounds = L.latLngBounds(
      map.containerPointToLatLng([0, coveredInsets.top]),
      map.containerPointToLatLng([size.width, size.height - coveredInsets.bottom])
    );
    onViewportChange?.({
      bounds: {
        south: bounds.getSouth(),
        west: bounds.getWest(),
        north: bounds.getNorth(),
        east: bounds.getEast(),
      },
      zoom: map.getZoom(),
    });
  });

  useLayoutEffect(() => {
    map.on('click', (event) => reportPress(event)).on('moveend', () => reportViewport());
  }, [map]);

  useLayoutEffect(() => {
    map.invalidateSize({ pan: false }).setView([lat, lon], cameraPosition.zoom, { animate: false });
  }, [map, lat, lon, cameraPosition.zoom, camera.revision, size.width, size.height]);

  return (
    <>
      <BaseLayer map={map} tilePack={tilePack} />
      {lines.map((line) => (
        <LeafletLine key={line.id} map={map} line={line} />
      ))}
      {markers.map((marker, index) => (
        <LeafletMarker
          key={marker.id}
          map={map}
          marker={marker}
          zIndex={index}
          onMarkerPress={onMarkerPress}
          onMarkerDragEnd={onMarkerDragEnd}
        />
      ))}
    </>
  );
}

export function LeafletMap(props: MapViewProps): ReactElement {
  const { size, onLayout } = useViewSize();
  const [map, setMap] = useState<L.Map | null>(null);
  const mountMap = useCallback((container: HTMLDivElement) => {
    const leafletMap = L.map(container, {
      zoomControl: false,
      attributionControl: false,
      keyboard: false,
      zoomSnap: 0,
      fadeAnimation: false,
      doubleClickZoom: false,
    });
    setMap(leafletMap);
    return () => void leafletMap.remove();
  }, []);

  return (
    <View
      onLayout={onLayout}
      pointerEvents={props.isInteractive === false ? 'none' : 'auto'}
      style={{ flex: 1 }}
    >
      <div ref={mountMap} data-testid="map" />
      {map && size && <MapContent {...props} map={map} size={size} />}
      <MapAttribution bottomInset={props.coveredInsets?.bottom} />
    </View>
  );
}
