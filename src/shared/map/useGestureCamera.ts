import { useEffect, useEffectEvent, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  computeViewport,
  NO_INSETS,
  panCamera,
  resolveCamera,
  zoomCamera,
  type CameraPosition,
  type ViewSize,
} from './camera';
import type { MapViewProps } from './mapViewProps';

const MIN_PAN_DISTANCE_PX = 12;

interface Cameras {
  currentCamera: CameraPosition;
  /** The camera at the end of the latest gesture. */
  settledCamera: CameraPosition;
}

/** Follows the `camera` prop whenever its values change, and the rider's pan and pinch in between. */
export function useGestureCamera(
  { camera, coveredInsets = NO_INSETS, onViewportChange }: MapViewProps,
  size: ViewSize
): Cameras & { gesture: ComposedGesture } {
  const requestedCamera = resolveCamera(camera, size, coveredInsets);
  const { center, zoom } = requestedCamera;
  const requestedState = {
    requestKey: [center.lat, center.lon, zoom, camera.revision].join(),
    currentCamera: requestedCamera,
    settledCamera: requestedCamera,
  };
  const [{ requestKey, currentCamera, settledCamera }, setState] = useState(requestedState);
  if (requestKey !== requestedState.requestKey) setState(requestedState);

  const reportViewport = useEffectEvent((cameraPosition: CameraPosition) =>
    onViewportChange?.(computeViewport(cameraPosition, size, coveredInsets))
  );
  useEffect(() => void reportViewport(settledCamera), [settledCamera]);

  const updateCamera = (moveCamera: (current: CameraPosition) => CameraPosition): void =>
    setState((state) => ({ ...state, currentCamera: moveCamera(state.currentCamera) }));
  const settleCamera = (): void =>
    setState((state) => ({ ...state, settledCamera: state.currentCamera }));

  const panGesture = Gesture.Pan()
    .withTestId('map-pan')
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(MIN_PAN_DISTANCE_PX)
    .onChange(({ changeX, changeY }) =>
      updateCamera((current) => panCamera(current, { x: changeX, y: changeY }))
    )
    .onEnd(settleCamera);
  const pinchGesture = Gesture.Pinch()
    .withTestId('map-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      updateCamera((current) =>
        zoomCamera(current, scaleChange, { x: focalX, y: focalY }, size, coveredInsets)
      )
    )
    .onEnd(settleCamera);
  return { currentCamera, settledCamera, gesture: Gesture.Simultaneous(panGesture, pinchGesture) };
}
