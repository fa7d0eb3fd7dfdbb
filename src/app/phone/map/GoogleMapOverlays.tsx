import { memo, type ReactElement } from 'react';
import { Marker, Polyline } from 'react-native-maps';
import {
  DASH_PATTERN,
  MarkerSymbol,
  type MapLine,
  type MapMarker,
  type MapViewProps,
} from '@/shared/map';
import { convertToLatLng, convertToPosition } from './coordinates';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export const GoogleMapLine = memo(function GoogleMapLine({
  line,
  zIndex,
}: {
  line: MapLine;
  zIndex: number;
}): ReactElement {
  return (
    <Polyline
      coordinates={line.positions.map(convertToLatLng)}
      strokeColor={line.color}
      strokeWidth={line.width}
      lineCap={line.isDashed ? 'butt' : 'round'}
      lineDashPattern={line.isDashed ? DASH_PATTERN : undefined}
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
  return (
    <Marker
      // The symbol is rasterised once, so a new appearance needs a new marker.
      key={`${marker.kind}:${marker.text}`}
      tracksViewChanges={false}
      identifier={marker.id}
      accessibilityLabel={marker.accessibilityLabel}
      coordinate={convertToLatLng(marker.position)}
      anchor={CENTER_ANCHOR}
      rotation={marker.headingDeg}
      zIndex={zIndex}
      draggable={marker.isDraggable}
      onPress={() => onMarkerPress?.(marker.id)}
      onDragEnd={({ nativeEvent }) =>
        onMarkerDragEnd?.(marker.id, convertToPosition(nativeEvent.coordinate))
      }
    >
      <MarkerSymbol kind={marker.kind} text={marker.text} />
    </Marker>
  );
}
