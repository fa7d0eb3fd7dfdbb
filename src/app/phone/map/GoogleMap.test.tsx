import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { setCamera } from '@test/reactNativeMapsMock';
import type { MapViewProps } from '@/shared/map';
import { convertDashPattern } from './dashPattern';
import { GoogleMap } from './GoogleMap';

jest.mock('react-native-maps', () => jest.requireActual('@test/reactNativeMapsMock'));

const camera = { center: { lat: 0, lon: 10 }, zoom: 12 };
const coordinate = { latitude: 1, longitude: 2 };

function renderMap(props: Partial<MapViewProps> = {}) {
  render(<GoogleMap camera={camera} {...props} />);
  fireEvent(screen.getByTestId('google-map'), 'layout', {
    nativeEvent: { layout: { width: 256, height: 600 } },
  });
  const nativeMap = screen.getByTestId('native-map');
  fireEvent(nativeMap, 'mapReady');
  return nativeMap;
}

afterEach(() => jest.restoreAllMocks());

it('does not report a marker press as a map press', () => {
  const onPress = jest.fn();

  fireEvent.press(renderMap({ onPress }), { nativeEvent: { action: 'marker-press', coordinate } });

  expect(onPress).not.toHaveBeenCalled();
});

it('reports a press on a point of interest as a map press', () => {
  const onPress = jest.fn();

  fireEvent(renderMap({ onPress }), 'poiClick', { nativeEvent: { coordinate } });

  expect(onPress).toHaveBeenCalledWith({ lat: 1, lon: 2 });
});

it('derives the zoom from the width of the region', () => {
  const onViewportChange = jest.fn();
  const region = { ...coordinate, latitudeDelta: 1, longitudeDelta: 360 / 2 ** 10 };

  fireEvent(renderMap({ onViewportChange }), 'regionChangeComplete', region);

  expect(onViewportChange).toHaveBeenCalledWith(expect.objectContaining({ zoom: 10 }));
});

it('passes zoom limits without a tile pack', () => {
  expect(renderMap().props).toMatchObject({ minZoomLevel: 2, maxZoomLevel: 19 });
});

it('hides the Google base map under a tile pack', () => {
  const tilePack = { id: 'pack', pathTemplate: 'pack/{z}/{x}/{y}.png', minZoom: 8, maxZoom: 15 };

  expect(renderMap({ tilePack }).props).toMatchObject({ mapType: 'none', maxZoomLevel: 15 });
});

it.each([
  ['does not move for an equal camera', undefined, 0],
  ['moves for a new revision of the same camera', 1, 1],
])('%s', (_title, revision, expectedCallCount) => {
  renderMap();
  setCamera.mockClear();

  screen.rerender(<GoogleMap camera={{ ...camera, revision }} />);

  expect(setCamera).toHaveBeenCalledTimes(expectedCallCount);
});

it('mounts a new marker after a drag, so that it returns to its position', () => {
  const position = camera.center;
  renderMap({ markers: [{ id: 'start', kind: 'start', position, accessibilityLabel: 'Start' }] });
  const draggedMarker = screen.getByTestId('native-marker');

  fireEvent(draggedMarker, 'dragEnd', { nativeEvent: { coordinate } });

  expect(screen.getByTestId('native-marker') === draggedMarker).toBe(false);
});

describe('convertDashPattern', () => {
  it('returns metres on iOS', () => {
    expect(convertDashPattern(10, 1000)).toEqual([60, 50]);
  });

  it('limits a long line to 2,000 dashes on iOS', () => {
    expect(convertDashPattern(0.5, 220_000)).toEqual([60, 50]);
  });

  it('returns physical pixels on Android', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

    expect(convertDashPattern(10, 1000)).toEqual([18, 15]);
  });
});
