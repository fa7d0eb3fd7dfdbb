import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { BlankMap } from './BlankMap';
import { computeZoom } from './camera';
import type { MapMarker, MapViewProps } from './mapViewProps';

const center = { lat: 0, lon: 10 };

/** Renders a map of 400 by 400 pixels, at 100 pixels per degree. */
function renderMap(props: Partial<MapViewProps>) {
  render(<BlankMap camera={{ center, zoom: computeZoom(100) }} {...props} />);
  fireEvent(screen.getByTestId('blank-map'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 400 } },
  });
}

function performGesture(testId: string, finalValues: object) {
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX: 0, scale: 1 },
      { state: State.ACTIVE, ...finalValues },
      { state: State.END, ...finalValues },
    ])
  );
}

const pressMap = (locationX: number) =>
  fireEvent.press(screen.getByLabelText('Map'), { nativeEvent: { locationX, locationY: 200 } });
const matchPosition = (lon: number) => ({ lat: expect.closeTo(0), lon: expect.closeTo(lon) });

it('moves with a pan', () => {
  const onPress = jest.fn();
  renderMap({ onPress });

  performGesture('map-pan', { translationX: 100 });
  pressMap(200);

  expect(onPress).toHaveBeenCalledWith(matchPosition(9));
});

it('magnifies around the focal point of a pinch', () => {
  const onPress = jest.fn();
  renderMap({ onPress });

  performGesture('map-pinch', { scale: 2, focalX: 300, focalY: 200 });
  pressMap(200);

  expect(onPress).toHaveBeenCalledWith(matchPosition(10.5));
});

it('reports the viewport after a gesture', () => {
  const onViewportChange = jest.fn();
  renderMap({ onViewportChange });

  performGesture('map-pan', { translationX: 100 });

  expect(onViewportChange.mock.lastCall[0].bounds.west).toBeCloseTo(7);
});

it('reports where a marker is dropped', () => {
  const onMarkerDragEnd = jest.fn();
  const marker: MapMarker = {
    id: 'start',
    kind: 'start',
    position: center,
    accessibilityLabel: '',
  };
  renderMap({ markers: [{ ...marker, isDraggable: true }], onMarkerDragEnd });

  performGesture('drag-start', { translationX: 50, translationY: 0 });

  expect(onMarkerDragEnd).toHaveBeenCalledWith('start', matchPosition(10.5));
});
