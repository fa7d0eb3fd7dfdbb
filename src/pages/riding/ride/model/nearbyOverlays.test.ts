import { completeSteps } from '@/shared/lib/steps';
import { createNearbyOverlays, getMapArea } from './nearbyOverlays';

const ZOOM = 14;

function listNearbyPositions(longitudes: number[], riderLon: number) {
  const geometry = longitudes.map((lon, index) => ({ lat: (index % 2) / 1000, lon, ele: null }));
  const area = getMapArea({ lat: 0, lon: riderLon }, ZOOM);
  const { lines } = completeSteps(
    createNearbyOverlays({ geometry, segments: [], waypoints: [] }, area)
  );
  return lines.filter(({ id }) => !id.endsWith('casing')).map(({ positions }) => positions);
}

it('passes only the surroundings of the rider from a route of 50,000 points', () => {
  const longitudes = Array.from({ length: 50_000 }, (_item, index) => index / 1000);

  const [positions] = listNearbyPositions(longitudes, 25);

  expect(positions).toContainEqual(expect.objectContaining({ lon: 25 }));
  expect(positions.length).toBeLessThan(150);
});

it('includes a straight whose ends are both outside the area', () => {
  expect(listNearbyPositions([-1, 1], 0)).toHaveLength(1);
});

it('does not join two passes through the area', () => {
  expect(listNearbyPositions([0, 1, 2, 1, 0], 0)).toHaveLength(2);
});

it('includes the other side of the antimeridian', () => {
  expect(listNearbyPositions([-179.99, -179.98], 179.99)).toHaveLength(1);
});
