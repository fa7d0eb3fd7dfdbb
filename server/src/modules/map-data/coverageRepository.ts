import type { Transaction } from '../../common/database/database';

/** An extract has some ways beyond its border. Within this distance they are taken as that margin. */
const BORDER_MARGIN_DEG = 0.05;
const MARGIN_CELL_SIZE_DEG = 0.01;
/** Elsewhere, the land between ways is covered when they are up to one or two cells apart. */
const OPEN_CELL_SIZE_DEG = 0.25;
const SIMPLIFICATION_TOLERANCE_DEG = 0.0005;
const COVERAGE_BUFFER_DEG = 0.003;
const MAX_POLYGON_VERTEX_COUNT = 64;

/**
 * Coverage is the territory (the administrative areas that the extract contains whole), plus the
 * convex hulls of the other ways in each block of 2 × 2 grid cells, plus what those enclose.
 * An enclave has its whole border in the extract of the country around it, but no way at its
 * centre. It is left out.
 */
export async function buildCoverage(transaction: Transaction): Promise<void> {
  await transaction.query(
    `WITH areas AS MATERIALIZED (
       SELECT geom, is_country AND NOT EXISTS (
         SELECT 1 FROM ST_MaximumInscribedCircle(boundaries.geom) AS circle, osm_staging.ways
         WHERE ST_DWithin(ways.geom, circle.center, circle.radius * 0.75)
       ) AS is_enclave
       FROM osm_staging.boundaries
     ), territory AS MATERIALIZED (
       SELECT ST_SimplifyPreserveTopology(ST_Union(geom), $4) AS geom FROM areas WHERE NOT is_enclave
     ), margin AS MATERIALIZED (
       SELECT ST_Buffer(geom, $1::float8) AS geom FROM territory
     ), outer_ways AS MATERIALIZED (
       SELECT ST_Segmentize(ST_Simplify(ways.geom, $4, true), $2) AS geom,
              CASE WHEN ST_Intersects(margin.geom, ways.geom) THEN $2 ELSE $3::float8 END AS cell_size
       FROM osm_staging.ways, territory, margin
       WHERE ST_Covers(territory.geom, ways.geom) IS NOT TRUE
     ), cells AS (
       SELECT cell_size, floor(ST_X(vertex.geom) / cell_size) AS x,
              floor(ST_Y(vertex.geom) / cell_size) AS y, ST_ConvexHull(ST_Collect(vertex.geom)) AS geom
       FROM outer_ways, ST_DumpPoints(outer_ways.geom) AS vertex
       GROUP BY cell_size, x, y
     ), parts AS (
       SELECT ST_ConvexHull(ST_Collect(geom)) AS geom
       FROM cells, generate_series(0, 1) AS x_offset, generate_series(0, 1) AS y_offset
       GROUP BY cell_size, x + x_offset, y + y_offset
       UNION ALL SELECT geom FROM territory
     ), filled AS (
       SELECT ST_Union(ST_MakePolygon(ST_ExteriorRing(geom))) AS geom
       FROM ST_Dump((SELECT ST_Union(ST_Buffer(geom, $5::float8, 'quad_segs=2')) FROM parts))
     ), enclaves AS (
       SELECT coalesce(ST_Union(geom), 'SRID=4326;POLYGON EMPTY') AS geom FROM areas WHERE is_enclave
     )
     INSERT INTO osm_staging.coverage (geom)
     SELECT (ST_Dump(piece)).geom
     FROM filled, enclaves, ST_Subdivide(ST_Difference(filled.geom, enclaves.geom), $6) AS piece`,
    [
      BORDER_MARGIN_DEG,
      MARGIN_CELL_SIZE_DEG,
      OPEN_CELL_SIZE_DEG,
      SIMPLIFICATION_TOLERANCE_DEG,
      COVERAGE_BUFFER_DEG,
      MAX_POLYGON_VERTEX_COUNT,
    ]
  );
}
