import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, {
  PROVIDER_GOOGLE,
  UrlTile,
  type Camera,
  type Region,
} from 'react-native-maps';
import {
  MapAttribution,
  MAX_ZOOM,
  MIN_ZOOM,
  NO_INSETS,
  resolveCamera,
  useViewSize,
  type MapViewProps,
  type ViewSize,
} from '@/shared/map';
import { getFileStoreUri } from '../expoFileStore';
import { convertToPosition, convertToViewport } from './coordinates';
import { GoogleMapLine, GoogleMapMarker } from './GoogleMapOverlays';

function SizedGoogleMap({
  size,
  camera,
  coveredInsets = NO_INSETS,
  lines = [],
  markers = [],
  tilePack,
  isInteractive = true,
  onPress,
  onMarkerPress,
  onMarkerDragEnd,
  onViewportChange,
}: MapViewProps & { size: ViewSize }): ReactElement {
  const mapRef = useRef<NativeMapView>(null);
  const [isReady, setIsReady] = useState(false);
  const {
    center: { lat, lon },
    zoom,
  } = resolveCamera(camera, size, coveredInsets);
  const nativeCamera = useMemo<Camera>(
    () => ({ center: { latitude: lat, longitude: lon }, zoom, heading: 0, pitch: 0 }),
    [lat, lon, zoom]
  );
  // Whole levels, so that dashed lines are not rebuilt after every pan.
  const [dashZoom, setDashZoom] = useState(Math.round(zoom));

  useEffect(() => {
    if (isReady) mapRef.current?.setCamera(nativeCamera);
  }, [isReady, nativeCamera, camera.revision]);

  function handleRegionChange(region: Region): void {
    // A map that is not laid out yet reports an empty region, which has no zoom.
    if (region.longitudeDelta === 0) return;
    const viewport = convertToViewport(region, size.width);
    setDashZoom(Math.round(viewport.zoom));
    onViewportChange?.(viewport);
  }

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      // iOS reports readiness, and mounts the pack's layer, once it requests a tile. `none` has no tiles.
      mapType={tilePack && isReady ? 'none' : 'terrain'}
      userInterfaceStyle="light"
      // A removed limit reaches the native map as 0, which would lock it at zoom level 0.
      minZoomLevel={tilePack?.minZoom ?? MIN_ZOOM}
      maxZoomLevel={tilePack?.maxZoom ?? MAX_ZOOM}
      initialCamera={nativeCamera}
      // Android has no map object to pad until the map is ready.
      mapPadding={isReady ? { ...coveredInsets, left: 0, right: 0 } : undefined}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press')
          onPress?.(convertToPosition(nativeEvent.coordinate));
      }}
      onPoiClick={({ nativeEvent }) => onPress?.(convertToPosition(nativeEvent.coordinate))}
      onRegionChangeComplete={handleRegionChange}
    >
      {tilePack && (
        <UrlTile
          key={tilePack.id}
          urlTemplate={getFileStoreUri(tilePack.pathTemplate)}
          zIndex={0}
        />
      )}
      {lines.map((line, index) => (
        <GoogleMapLine key={line.id} {...line} zIndex={index + 1} zoom={dashZoom} />
      ))}
      {markers.map((marker, index) => (
        <GoogleMapMarker
          key={marker.id}
          marker={marker}
          zIndex={index}
          onMarkerPress={onMarkerPress}
          onMarkerDragEnd={onMarkerDragEnd}
        />
      ))}
    </NativeMapView>
  );
}

export function GoogleMap(props: MapViewProps): ReactElement {
  const { size, onLayout } = useViewSize();
  return (
    <View
      testID="google-map"
      onLayout={onLayout}
      pointerEvents={props.isInteractive === false ? 'none' : 'auto'}
      className="flex-1 bg-sand"
    >
      {size && <SizedGoogleMap {...props} size={size} />}
      <MapAttribution bottomInset={props.coveredInsets?.bottom} />
    </View>
  );
}
