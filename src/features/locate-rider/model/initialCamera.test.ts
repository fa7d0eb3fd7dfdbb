import { encodeOutline } from '@/shared/lib/lines';
import { selectInitialCamera } from './initialCamera';

const place = { lat: 42, lon: 1, createdAt: '2026-01-02T00:00:00Z' };

it("prefers the rider's position to any record", () => {
  expect(selectInitialCamera({ lat: 31, lon: -4 }, [place])).toMatchObject({
    center: { lat: 31, lon: -4 },
  });
});

it('fits the newest record without a position', () => {
  const outline = encodeOutline([
    { lat: 31, lon: -4 },
    { lat: 32, lon: -3 },
  ]);

  const camera = selectInitialCamera(null, [place, { outline, createdAt: '2026-01-03T00:00:00Z' }]);

  expect(camera).toEqual({ bounds: { south: 31, west: -4, north: 32, east: -3 } });
});

it('skips a roadbook-only route', () => {
  const camera = selectInitialCamera(null, [
    place,
    { outline: '', createdAt: '2026-01-03T00:00:00Z' },
  ]);

  expect(camera).toMatchObject({ center: { lat: 42, lon: 1 } });
});

it('shows the world without a position and without records', () => {
  expect(selectInitialCamera(null, [])).toMatchObject({ zoom: 2 });
});
