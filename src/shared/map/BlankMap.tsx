import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { mapColors, sizes } from '../config';
import { createScreenProjection, NO_INSETS, resolveCamera, type ViewSize } from './camera';
import { DASH_PATTERN } from './lineStyles';
import type { MapViewProps } from './mapViewProps';
import { MarkerSymbol } from './MarkerSymbol';
import { useViewSize } from './useViewSize';

function BlankMapContent({
  size,
  camera,
  coveredInsets = NO_INSETS,
  lines = [],
  markers = [],
  onPress,
  onMarkerPress,
}: MapViewProps & { size: ViewSize }): ReactElement {
  const { t } = useTranslation();
  const { toScreen, toPosition } = createScreenProjection(
    resolveCamera(camera, size, coveredInsets),
    size,
    coveredInsets
  );
  return (
    <>
      <Svg width={size.width} height={size.height}>
        {lines.map(({ id, positions, color, width, isDashed }) => (
          <Polyline
            key={id}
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
        ))}
      </Svg>
      {onPress && (
        <Pressable
          aria-label={t('common.map.label')}
          className="absolute inset-0"
          onPress={({ nativeEvent }) =>
            onPress(toPosition({ x: nativeEvent.locationX, y: nativeEvent.locationY }))
          }
        />
      )}
      {markers.map((marker) => {
        const { x, y } = toScreen(marker.position);
        return (
          <Pressable
            key={marker.id}
            role={onMarkerPress ? 'button' : 'img'}
            aria-label={marker.accessibilityLabel}
            onPress={() => onMarkerPress?.(marker.id)}
            className="absolute"
            style={{
              left: x - sizes.touch / 2,
              top: y - sizes.touch / 2,
              transform: [{ rotate: `${marker.headingDeg ?? 0}deg` }],
            }}
          >
            <MarkerSymbol kind={marker.kind} text={marker.text} />
          </Pressable>
        );
      })}
    </>
  );
}

/** Draws lines and markers without a base map. A build without a Google Maps key uses it. */
export function BlankMap(props: MapViewProps): ReactElement {
  const { size, onLayout } = useViewSize();
  return (
    <View
      onLayout={onLayout}
      className="flex-1 overflow-hidden"
      style={{ backgroundColor: mapColors.sand }}
    >
      {size && <BlankMapContent {...props} size={size} />}
    </View>
  );
}
