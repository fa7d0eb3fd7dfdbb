import type { PlanePoint } from '@dustbook/core/geometry';
import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { sizes } from '../config';
import type { ScreenProjection } from './camera';
import type { MapMarker, MapViewProps } from './mapViewProps';
import { MarkerSymbol } from './MarkerSymbol';

/** Less than the distance at which the map starts to pan, so that the marker's gesture wins. */
const MIN_DRAG_DISTANCE_PX = 8;
const NO_OFFSET: PlanePoint = { x: 0, y: 0 };

interface BlankMapMarkerProps extends Pick<MapViewProps, 'onMarkerPress' | 'onMarkerDragEnd'> {
  marker: MapMarker;
  projection: ScreenProjection;
}

export function BlankMapMarker({
  marker,
  projection,
  onMarkerPress,
  onMarkerDragEnd,
}: BlankMapMarkerProps): ReactElement {
  const [dragOffset, setDragOffset] = useState(NO_OFFSET);
  const { x, y } = projection.toScreen(marker.position);
  const dragGesture = Gesture.Pan()
    .withTestId(`drag-${marker.id}`)
    .runOnJS(true)
    .enabled(marker.isDraggable === true)
    .maxPointers(1)
    .minDistance(MIN_DRAG_DISTANCE_PX)
    .onUpdate(({ translationX, translationY }) =>
      setDragOffset({ x: translationX, y: translationY })
    )
    .onEnd(({ translationX, translationY }, isCompleted) => {
      const position = projection.toPosition({ x: x + translationX, y: y + translationY });
      if (isCompleted) onMarkerDragEnd?.(marker.id, position);
    })
    .onFinalize(() => setDragOffset(NO_OFFSET));
  return (
    <GestureDetector gesture={dragGesture}>
      <Pressable
        role={onMarkerPress ? 'button' : 'img'}
        aria-label={marker.accessibilityLabel}
        onPress={() => onMarkerPress?.(marker.id)}
        className="absolute"
        style={{
          left: x + dragOffset.x - sizes.touch / 2,
          top: y + dragOffset.y - sizes.touch / 2,
          transform: [{ rotate: `${marker.headingDeg ?? 0}deg` }],
        }}
      >
        <MarkerSymbol kind={marker.kind} text={marker.text} />
      </Pressable>
    </GestureDetector>
  );
}
