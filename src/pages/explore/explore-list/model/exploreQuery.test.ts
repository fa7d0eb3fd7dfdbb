import { buildSearchParams, buildViewportParams, fitCameraToResults } from './exploreQuery';

it('rounds the position of a search to three decimals', () => {
  const position = { lat: 31.123456, lon: -4.987654 };

  expect(buildSearchParams({ searchText: '', filter: 'all', position })).toEqual({
    lat: 31.123,
    lon: -4.988,
  });
});

it('searches by text alone without a position', () => {
  expect(buildSearchParams({ searchText: ' mine ', filter: 'all', position: null })).toEqual({
    q: 'mine',
  });
});

it('normalizes a viewport that was panned around the globe', () => {
  expect(buildViewportParams({ south: 10, west: 725, north: 20, east: 735 })).toMatchObject({
    west: 5,
    east: 15,
  });
});

it('limits a viewport to the size of the globe', () => {
  expect(buildViewportParams({ south: -120, west: -400, north: 120, east: 400 })).toMatchObject({
    south: -90,
    west: -180,
    north: 90,
    east: 180,
  });
});

it('excludes results of another region from the camera', () => {
  const camera = fitCameraToResults([
    { position: { lat: 31, lon: -4 } },
    { position: { lat: 31.5, lon: -4.5 } },
    { position: { lat: 60, lon: 10 } },
  ]);

  expect(camera).toEqual({ bounds: { south: 31, west: -4.5, north: 31.5, east: -4 } });
});

it('returns no camera when no result has a position', () => {
  expect(fitCameraToResults([{ position: null }])).toBeNull();
});
