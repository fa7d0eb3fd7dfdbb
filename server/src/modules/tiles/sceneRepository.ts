import type { Queryable } from '../../common/database/database';
import type { LabelKind } from '../map-data/mapKinds';
import { getMetersPerPixel } from '../map-data/webMercator';
import { LABEL_BUFFER_PX, type MapLabel, type MapLayer, type Viewport } from './mapScene';

/** More than half the width of the widest line. */
const FEATURE_BUFFER_PX = 8;
const SIMPLIFICATION_TOLERANCE_PX = 0.2;

const ENVELOPE = 'ST_MakeEnvelope($1, $2, $3, $4, 3857)';

/** Returns $1 to $4 of `ENVELOPE`, the top left corner ($5, $6) and the metres per pixel ($7). */
function listViewportValues(viewport: Viewport, bufferPx: number): number[] {
  const { westM, northM, widthPx, heightPx, zoom } = viewport;
  const metersPerPixel = getMetersPerPixel(zoom);
  return [
    westM - bufferPx * metersPerPixel,
    northM - (heightPx + bufferPx) * metersPerPixel,
    westM + (widthPx + bufferPx) * metersPerPixel,
    northM + bufferPx * metersPerPixel,
    westM,
    northM,
    metersPerPixel,
  ];
}

/** Lines are not clipped, so that their dashes continue across tile edges. ST_AsSVG negates y. */
export async function listLayers(
  database: Queryable,
  viewport: Viewport,
  detailZoom: number
): Promise<MapLayer[]> {
  const { rows } = await database.query<MapLayer>(
    `SELECT kind, string_agg(ST_AsSVG(pixels, 0, 1), ' ') AS "pathData"
     FROM osm.features, ST_Simplify(ST_TransScale(
       CASE WHEN ST_Dimension(geom) = 2 THEN ST_ClipByBox2D(geom, ${ENVELOPE}) ELSE geom END,
       -$5::float8, -$6::float8, 1 / $7::float8, 1 / $7::float8), $8) AS pixels
     WHERE geom && ${ENVELOPE} AND min_zoom <= $9 AND NOT ST_IsEmpty(pixels)
     GROUP BY kind`,
    [...listViewportValues(viewport, FEATURE_BUFFER_PX), SIMPLIFICATION_TOLERANCE_PX, detailZoom]
  );
  return rows;
}

export async function listLabels(
  database: Queryable,
  viewport: Viewport,
  detailZoom: number,
  kinds: LabelKind[] | undefined
): Promise<MapLabel[]> {
  const { rows } = await database.query<MapLabel>(
    `SELECT id, kind, text, angle_deg AS "angleDeg",
            round((ST_X(geom) - $5) / $7) AS x, round(($6 - ST_Y(geom)) / $7) AS y
     FROM osm.labels
     WHERE geom && ${ENVELOPE} AND min_zoom <= $8 AND ($9::text[] IS NULL OR kind = ANY($9))`,
    [...listViewportValues(viewport, LABEL_BUFFER_PX), detailZoom, kinds]
  );
  return rows;
}
