import type { Transaction } from '../../common/database/database';
import { PEDESTRIAN_HIGHWAYS } from '../road-graph/footways';
import { AREA_MIN_ZOOMS, LABEL_MIN_ZOOMS, LINE_MIN_ZOOMS } from './mapKinds';
import { getMetersPerPixel } from './webMercator';

const MIN_AREA_SIZE_PX = 2;
const CHARACTER_WIDTH_PX = 6;
const MAX_LABEL_LENGTH = 32;
/** A line counts as straight under its name when it deviates by less than this, in projected metres. */
const STRAIGHTNESS_TOLERANCE_M = 25;
const ROAD_REF_SPACING_M = 5000;

/** Polygons get one ring orientation, so that the non-zero fill rule joins overlaps and keeps holes. */
async function buildAreas(transaction: Transaction): Promise<void> {
  await transaction.query(
    `INSERT INTO osm_staging.features (kind, min_zoom, geom)
     SELECT kind, greatest(value::int, ceil(ln($2 / sqrt(ST_Area(part.geom))) / ln(2))),
            ST_ForcePolygonCW(part.geom)
     FROM source_features JOIN json_each_text($1) ON key = kind, ST_Dump(geom) AS part
     WHERE ST_Area(part.geom) > 0
     ORDER BY part.geom`,
    [AREA_MIN_ZOOMS, MIN_AREA_SIZE_PX * getMetersPerPixel(0)]
  );
}

async function buildLines(transaction: Transaction): Promise<void> {
  await transaction.query(
    `WITH lines AS (
       SELECT kind, geom FROM source_features
       UNION ALL
       SELECT CASE
                WHEN surface = 'trail' OR highway IN ('path', 'cycleway', 'bridleway') THEN 'trail'
                WHEN surface = 'track' AND highway ~ '^(trunk|primary|secondary|tertiary)'
                  THEN 'unpaved_road'
                WHEN surface = 'track' THEN 'track'
                WHEN highway = 'service' THEN 'service_road'
                WHEN highway IN ('residential', 'living_street') THEN 'street'
                WHEN is_tunnel THEN 'tunnel'
                WHEN highway ~ '^(motorway|trunk|primary)' THEN 'main_road'
                WHEN highway ~ '^secondary' THEN 'secondary_road'
                ELSE 'minor_road'
              END,
              ST_Transform(geom, 3857)
       FROM osm_staging.ways WHERE NOT (highway = ANY ($2) AND surface = 'paved')
     )
     INSERT INTO osm_staging.features (kind, min_zoom, geom)
     SELECT kind, value::int, geom FROM lines JOIN json_each_text($1) ON key = kind ORDER BY geom`,
    [LINE_MIN_ZOOMS, PEDESTRIAN_HIGHWAYS]
  );
}

/** A line's name lies on its longest straight part, from the zoom at which it fits there. */
async function buildLabels(transaction: Transaction): Promise<void> {
  await transaction.query(
    `WITH named AS (
       SELECT kind, name, value::int AS min_zoom, geom
       FROM source_features JOIN json_each_text($1) ON key = kind
       WHERE char_length(name) BETWEEN 1 AND $2
     )
     INSERT INTO osm_staging.labels (kind, text, min_zoom, angle_deg, geom)
     SELECT kind, name, min_zoom, 0, ST_PointOnSurface(geom) FROM named WHERE ST_Dimension(geom) <> 1
     UNION ALL
     SELECT kind, name,
            greatest(min_zoom, ceil(ln(char_length(name) * $3::float8 / ST_Length(chord)) / ln(2))),
            degrees(ST_Azimuth(ST_StartPoint(chord), ST_EndPoint(chord)))::numeric % 180 - 90,
            ST_ClosestPoint(geom, ST_Centroid(chord))
     FROM named, LATERAL (
       SELECT segment.geom AS chord FROM ST_DumpSegments(ST_Simplify(named.geom, $4)) AS segment
       ORDER BY ST_Length(segment.geom) DESC LIMIT 1
     ) AS longest
     WHERE ST_Dimension(geom) = 1 AND kind <> 'road_ref' AND ST_Length(chord) > 0
     UNION ALL (
       SELECT DISTINCT ON (name, cell) kind, name, min_zoom, 0, vertex.geom
       FROM named, ST_DumpPoints(named.geom) AS vertex, ST_SnapToGrid(vertex.geom, $5::float8) AS cell
       WHERE kind = 'road_ref'
       ORDER BY name, cell, ST_Distance(vertex.geom, cell)
     )`,
    [
      LABEL_MIN_ZOOMS,
      MAX_LABEL_LENGTH,
      CHARACTER_WIDTH_PX * getMetersPerPixel(0),
      STRAIGHTNESS_TOLERANCE_M,
      ROAD_REF_SPACING_M,
    ]
  );
}

/** Derives what map images show from `osm_staging.ways` and `source_features`. */
export async function buildFeaturesAndLabels(transaction: Transaction): Promise<void> {
  await buildAreas(transaction);
  await buildLines(transaction);
  await buildLabels(transaction);
}
