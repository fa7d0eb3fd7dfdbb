import { computeBounds, type Position } from '@dustbook/core/geometry';
import pointInPolygon from 'point-in-polygon-hao';
import type { Queryable } from '../../common/database/database';
import { createBoundsSearch } from './boundsSearch';
import { expandBounds } from './corridor';
import { listCoveragePolygons } from './repository';

/** Returns whether road data was imported for the position. */
export type CoverageTest = (position: Position) => boolean;

/** The result is valid inside the bounding box of `positions`. */
export async function loadCoverageTest(
  database: Queryable,
  positions: readonly Position[]
): Promise<CoverageTest> {
  const polygons = await listCoveragePolygons(database, expandBounds(computeBounds(positions), 0));
  const searchPolygons = createBoundsSearch(polygons);
  return ({ lat, lon }) =>
    searchPolygons({ south: lat, west: lon, north: lat, east: lon }).some(
      // pointInPolygon returns 0 on the boundary.
      (index) => pointInPolygon([lon, lat], polygons[index].rings) !== false
    );
}
