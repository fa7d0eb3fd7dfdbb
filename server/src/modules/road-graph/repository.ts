import type { Bounds } from '@dustbook/core/geometry';
import type { Queryable } from '../../common/database/database';
import { PEDESTRIAN_HIGHWAYS } from './footways';
import type { EncodedWay } from './roadWays';

interface CoveragePolygon extends Bounds {
  /** GeoJSON rings of `[lon, lat]` pairs. */
  rings: number[][][];
}

interface WayFilter {
  requiresMotorAccess?: boolean;
  /** True selects only the paved footways, and false all other ways. */
  isPavedFootway?: boolean;
  excludedWayIds?: number[];
  limit: number;
}

/** A subquery with one `envelope` row for each of the bounds in the parameters $1 to $4. */
export const ENVELOPES_SQL = `(
  SELECT ST_MakeEnvelope(west, south, east, north, 4326) AS envelope
  FROM unnest($1::float8[], $2::float8[], $3::float8[], $4::float8[])
    AS bounds (west, south, east, north)
) AS envelopes`;

export function toEnvelopeParameters(area: readonly Bounds[]): number[][] {
  const sides = ['west', 'south', 'east', 'north'] as const;
  return sides.map((side) => area.map((bounds) => bounds[side]));
}

/** Returns at most `limit` ways whose bounding box intersects `area`, ordered by id. */
export async function listWays(
  database: Queryable,
  area: readonly Bounds[],
  { requiresMotorAccess = false, isPavedFootway = false, excludedWayIds = [], limit }: WayFilter
): Promise<EncodedWay[]> {
  const { rows } = await database.query<EncodedWay>(
    `SELECT way_id AS "wayId", highway, surface, name, ref, oneway, motor_access AS "motorAccess",
       is_roundabout AS "isRoundabout", is_bridge AS "isBridge", is_tunnel AS "isTunnel",
       is_ford AS "isFord", ST_AsBinary(geom, 'NDR') AS line, array_send(node_ids) AS "nodeIds"
     FROM osm.ways
     WHERE geom && ANY (ARRAY(SELECT envelope FROM ${ENVELOPES_SQL}))
       AND (motor_access = 'allowed' OR NOT $5) AND way_id <> ALL ($6)
       AND (highway = ANY ($7) AND surface = 'paved') = $8
     LIMIT $9`,
    [
      ...toEnvelopeParameters(area),
      requiresMotorAccess,
      excludedWayIds,
      PEDESTRIAN_HIGHWAYS,
      isPavedFootway,
      limit,
    ]
  );
  // ORDER BY would hold back the first row until PostgreSQL has encoded the last one.
  return rows.sort((first, second) => first.wayId - second.wayId);
}

/** Returns the coverage near `area`. The import has divided it into polygons with few vertices. */
export async function listCoveragePolygons(
  database: Queryable,
  area: readonly Bounds[]
): Promise<CoveragePolygon[]> {
  const { rows } = await database.query<CoveragePolygon>(
    `SELECT ST_XMin(geom) AS west, ST_YMin(geom) AS south, ST_XMax(geom) AS east,
       ST_YMax(geom) AS north, ST_AsGeoJSON(geom)::json -> 'coordinates' AS rings
     FROM osm.coverage
     WHERE EXISTS (SELECT FROM ${ENVELOPES_SQL} WHERE geom && envelope)`,
    toEnvelopeParameters(area)
  );
  return rows;
}
