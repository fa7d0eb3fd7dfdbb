import type { Database, Queryable, Transaction } from '../../common/database/database';

export async function dropOsm2pgsqlSchema(database: Queryable): Promise<void> {
  await database.query('DROP SCHEMA IF EXISTS osm2pgsql_output CASCADE');
}

/** Runs outside a transaction, because osm2pgsql uses connections of its own. */
export async function recreateOsm2pgsqlSchema(database: Database): Promise<void> {
  await dropOsm2pgsqlSchema(database);
  await database.query('CREATE SCHEMA osm2pgsql_output');
}

export async function copyOsm2pgsqlOutput(transaction: Transaction): Promise<void> {
  const wayColumns = `way_id, highway, surface, name, ref, oneway, motor_access, is_roundabout,
                      is_bridge, is_tunnel, is_ford, node_ids, geom`;
  await transaction.query(
    `INSERT INTO osm_staging.ways (${wayColumns})
     SELECT ${wayColumns} FROM osm2pgsql_output.ways ORDER BY geom;
     INSERT INTO osm_staging.landmarks (kind, name, geom)
     SELECT kind, name, geom FROM osm2pgsql_output.landmarks;
     INSERT INTO osm_staging.boundaries (is_country, geom)
     SELECT is_country, geom FROM osm2pgsql_output.boundaries;
     INSERT INTO source_features (kind, name, geom)
     SELECT kind, name, ST_Transform(geom, 3857) FROM osm2pgsql_output.features
     WHERE ST_YMin(geom) > -90 AND ST_YMax(geom) < 90`
  );
}

/**
 * Restores one node id for each point. osm2pgsql omits the point of a node that the extract lacks
 * or that repeats the previous position. Each point of such a way takes the id that a connected,
 * intact way has at its position, or else a negative id that is unique to the position.
 */
export async function alignNodeIds(transaction: Transaction): Promise<void> {
  await transaction.query(
    `WITH vertices AS (
       SELECT way.way_id, vertex.path, coalesce(
         (SELECT min(intact.node_ids[point.path[1]])
          FROM osm_staging.ways AS intact, ST_DumpPoints(intact.geom) AS point
          WHERE intact.geom && vertex.geom AND intact.node_ids && way.node_ids
            AND cardinality(intact.node_ids) = ST_NPoints(intact.geom) AND point.geom = vertex.geom),
         -dense_rank() OVER (ORDER BY ST_X(vertex.geom), ST_Y(vertex.geom))
       ) AS node_id
       FROM osm_staging.ways AS way, ST_DumpPoints(way.geom) AS vertex
       WHERE cardinality(way.node_ids) <> ST_NPoints(way.geom)
     ), aligned AS (
       SELECT way_id, array_agg(node_id ORDER BY path) AS node_ids FROM vertices GROUP BY way_id
     )
     UPDATE osm_staging.ways SET node_ids = aligned.node_ids
     FROM aligned WHERE ways.way_id = aligned.way_id`
  );
}
