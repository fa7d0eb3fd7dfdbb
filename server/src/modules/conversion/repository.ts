import type { Bounds, Position } from '@dustbook/core/geometry';
import type { Queryable } from '../../common/database/database';
import { ENVELOPES_SQL, toEnvelopeParameters } from '../road-graph/repository';

export interface MapLandmark extends Position {
  kind: 'ford' | 'gate' | 'cattle_grid' | 'level_crossing' | 'fuel' | 'village';
}

export async function listLandmarks(
  database: Queryable,
  area: readonly Bounds[]
): Promise<MapLandmark[]> {
  const { rows } = await database.query<MapLandmark>(
    `SELECT DISTINCT kind, ST_Y(geom) AS lat, ST_X(geom) AS lon
     FROM ${ENVELOPES_SQL} JOIN osm.landmarks ON geom && envelope
     ORDER BY kind, lat, lon`,
    toEnvelopeParameters(area)
  );
  return rows;
}
