import { measurePathLengthM } from '@dustbook/core/geometry';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { Marker, Polyline } from 'react-native-maps';
import {
  computeMetersPerPixel,
  MarkerSymbol,
  type MapLine,
  type MapMarker,
  type MapViewProps,
} from '@/shared/map';
import { convertToLatLng, convertToPosition } from './coordinates';
import { convertDashPattern } from './dashPattern';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export const GoogleMapLine = memo(function GoogleMapLine({
  positions,
  color,
  width,
  isDashed = false,
  zIndex,
  zoom,
}: MapLine & { zIndex: number; zoom: number }): ReactElement {
  const coordinates = useMemo(() => positions.map(convertToLatLng), [positions]);
  const dashPattern = useMemo(() => {
    if (!isDashed || positions.length === 0) return undefined;
    const metersPerPixel = computeMetersPerPixel(positions[0].lat, zoom);
    return convertDashPattern(metersPerPixel, measurePathLengthM(positions));
  }, [isDashed, positions, zoom]);
  return (
    <Polyline
      // Both platforms ignore the removal of a dash pattern, so a solid line needs a new polyline.
      key={isDashed ? 'dashed' : 'solid'}
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineCap={isDashed ? 'butt' : 'round'}
      lineDashPattern={dashPattern}
      zIndex={zIndex}
    />
  );
});

interface GoogleMapMarkerProps extends Pick<MapViewProps, 'onMarkerPress' | 'onMarkerDragEnd'> {
  marker: MapMarker;
  zIndex: number;
}

export function GoogleMapMarker({
  marker,
  zIndex,
  onMarkerPress,
  onMarkerDragEnd,
}: GoogleMapMarkerProps): ReactElement {
  const [dragCount, setDragCount] = useState(0);
  return (
    <Marker
      // The symbol is rasterised once, so a new appearance needs a new marker. So does a drag, after
      // which the native marker stays where it was dropped unless `coordinate` changes.
      key={`${marker.kind}:${marker.text}:${dragCount}`}
      tracksViewChanges={false}
      identifier={marker.id}
      accessibilityLabel={marker.accessibilityLabel}
      coordinate={convertToLatLng(marker.position)}
      anchor={CENTER_ANCHOR}
      rotation={marker.headingDeg}
      zIndex={zIndex}
      draggable={marker.isDraggable}
      onPress={() => onMarkerPress?.(marker.id)}
      onDragEnd={({ nativeEvent }) => {
        setDragCount(dragCount + 1);
        onMarkerDragEnd?.(marker.id, convertToPosition(nativeEvent.coordinate));
      }}
    >
      <MarkerSymbol kind={marker.kind} text={marker.text} />
    </Marker>
  );
}
