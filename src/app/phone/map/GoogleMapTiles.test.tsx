import { fireEvent, render, screen } from '@testing-library/react-native';
import NativeMapView, { UrlTile } from 'react-native-maps';
import type { TilePack } from '@/shared/map';
import { GoogleMap } from './GoogleMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'NativeMapView',
  UrlTile: 'UrlTile',
  PROVIDER_GOOGLE: 'google',
}));

const CAMERA = { center: { lat: 30, lon: -5 }, zoom: 12 };
const TILE_PACK = { id: 'a', pathTemplate: 'packs/a/{z}/{x}/{y}.png', minZoom: 4, maxZoom: 15 };

function renderStartingMap(tilePack: TilePack | null) {
  render(<GoogleMap camera={CAMERA} tilePack={tilePack} />);
  fireEvent(screen.getByTestId('google-map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
}

function renderMap(tilePack: TilePack | null) {
  renderStartingMap(tilePack);
  fireEvent(screen.UNSAFE_getByType(NativeMapView), 'mapReady');
}

const getMapProps = () => screen.UNSAFE_getByType(NativeMapView).props;

it('passes a file URL with unescaped placeholders', () => {
  renderMap(TILE_PACK);

  expect(screen.UNSAFE_getByType(UrlTile).props.urlTemplate).toBe(
    'file:///mock/document/packs/a/{z}/{x}/{y}.png'
  );
});

it("hides Google's base map below a pack", () => {
  renderMap(TILE_PACK);

  expect(getMapProps().mapType).toBe('none');
});

it("keeps Google's base map until the map is ready", () => {
  renderStartingMap(TILE_PACK);

  expect(getMapProps().mapType).toBe('terrain');
});

it("limits the zoom to the pack's range", () => {
  renderMap(TILE_PACK);

  expect(getMapProps()).toMatchObject({ minZoomLevel: 4, maxZoomLevel: 15 });
});

it("shows only Google's base map without a pack", () => {
  renderMap(null);

  expect(getMapProps().mapType).toBe('terrain');
  expect(screen.UNSAFE_queryByType(UrlTile)).toBeNull();
});

it('mounts a new tile layer for a new pack', () => {
  renderMap(TILE_PACK);
  const firstLayer = screen.UNSAFE_getByType(UrlTile);

  screen.rerender(<GoogleMap camera={CAMERA} tilePack={{ ...TILE_PACK, id: 'b' }} />);

  expect(screen.UNSAFE_getByType(UrlTile)).not.toBe(firstLayer);
});
