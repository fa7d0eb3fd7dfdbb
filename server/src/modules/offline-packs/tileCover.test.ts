import { movePosition, type Position } from '@dustbook/core/geometry';
import { MAX_ROUTE_LENGTH_M } from '@dustbook/core/limits';
import { pointToTile } from '@mapbox/tilebelt';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { listBufferTiles } from './tileCover';

const START = { lat: 30, lon: -5 };

function getTileAt({ lat, lon }: Position, zoom: number) {
  const [x, y, z] = pointToTile(lon, lat, zoom);
  return { z, x, y };
}

it('contains each position of the buffer at each zoom', () => {
  const tiles = listBufferTiles([START, movePosition(START, 50, 10_000)], 2000);

  fc.assert(
    fc.property(
      fc.nat(10_000),
      fc.nat(359),
      fc.integer({ min: 4, max: 15 }),
      (distM, bearingDeg, zoom) => {
        const position = movePosition(movePosition(START, 50, distM), bearingDeg, 2000);

        expect(tiles).toContainEqual(getTileAt(position, zoom));
      }
    )
  );
});

it('leaves out the corners of the bounding box', () => {
  const end = movePosition(START, 45, 10_000);

  expect(listBufferTiles([START, end], 2000)).not.toContainEqual(
    getTileAt({ lat: START.lat, lon: end.lon }, 15)
  );
});

it('wraps around the antimeridian', () => {
  const tiles = listBufferTiles(
    [
      { lat: -17, lon: 179.99 },
      { lat: -17, lon: -179.99 },
    ],
    2000
  );

  expect(tiles.filter(({ z }) => z === 4).map(({ x }) => x)).toEqual([15, 0]);
});

it('accepts the longest route at the latitude of the Sahara', () => {
  const tiles = listBufferTiles([START, movePosition(START, 90, MAX_ROUTE_LENGTH_M)], 2000);

  expect(tiles.length).toBeGreaterThan(30_000);
});

it('refuses more than 50,000 tiles', () => {
  const line = [
    { lat: 65, lon: 20 },
    { lat: 65, lon: 100 },
  ];

  expect(() => listBufferTiles(line, 2000)).toThrow('maxTileCount=50000');
});
