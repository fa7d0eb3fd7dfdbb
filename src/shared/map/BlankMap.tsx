import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { G, Polyline } from 'react-native-svg';
import { mapColors } from '../config';
import { BlankMapMarker } from './BlankMapMarker';
import {
  createCenteredProjection,
  createScreenProjection,
  NO_INSETS,
  type CameraPosition,
  type ViewSize,
} from './camera';
import { DASH_PATTERN } from './lineStyles';
import type { MapLine, MapViewProps } from './mapViewProps';
import { useGestureCamera } from './useGestureCamera';
import { useViewSize } from './useViewSize';

/** Draws in pixels from the centre of `camera`. */
const BlankMapLine = memo(function BlankMapLine({
  camera,
  positions,
  color,
  width,
  isDashed,
}: MapLine & { camera: CameraPosition }): ReactElement {
  const { toScreen } = createCenteredProjection(camera);
  return (
    <Polyline
      points={positions
        .map(toScreen)
        .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
        .join(' ')}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinejoin="round"
      strokeDasharray={isDashed ? DASH_PATTERN : undefined}
    />
  );
});

function BlankMapContent({ size, ...mapProps }: MapViewProps & { size: ViewSize }): ReactElement {
  const { t } = useTranslation();
  const { coveredInsets = NO_INSETS, lines = [], markers = [], onPress } = mapProps;
  const { gesture, currentCamera, settledCamera } = useGestureCamera(mapProps, size);
  const projection = createScreenProjection(currentCamera, size, coveredInsets);
  // During a gesture the lines are only transformed. They are projected again when it ends.
  const origin = projection.toScreen(settledCamera.center);
  const scale = 2 ** (currentCamera.zoom - settledCamera.zoom);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="flex-1">
        <Svg width={size.width} height={size.height}>
          <G transform={`translate(${origin.x} ${origin.y}) scale(${scale})`}>
            {lines.map((line) => (
              <BlankMapLine key={line.id} {...line} camera={settledCamera} />
            ))}
          </G>
        </Svg>
        {onPress && (
          <Pressable
            aria-label={t('common.map.label')}
            className="absolute inset-0"
            onPress={({ nativeEvent }) =>
              onPress(projection.toPosition({ x: nativeEvent.locationX, y: nativeEvent.locationY }))
            }
          />
        )}
        {markers.map((marker) => (
          <BlankMapMarker
            key={marker.id}
            marker={marker}
            projection={projection}
            onMarkerPress={mapProps.onMarkerPress}
            onMarkerDragEnd={mapProps.onMarkerDragEnd}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

/** Draws lines and markers without a base map. A build without a Google Maps key uses it. */
export function BlankMap(props: MapViewProps): ReactElement {
  const { size, onLayout } = useViewSize();
  return (
    <View
      testID="blank-map"
      onLayout={onLayout}
      pointerEvents={props.isInteractive === false ? 'none' : 'auto'}
      className="flex-1 overflow-hidden"
      style={{ backgroundColor: mapColors.sand }}
    >
      {size && <BlankMapContent {...props} size={size} />}
    </View>
  );
}
