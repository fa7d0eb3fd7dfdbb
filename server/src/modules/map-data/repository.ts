import { queryFirstRow, type Queryable, type Transaction } from '../../common/database/database';

const TABLE_NAMES = [
  'ways',
  'landmarks',
  'coverage',
  'boundaries',
  'features',
  'labels',
  'dataset',
];

export interface MapDataCounts {
  wayCount: number;
  landmarkCount: number;
  featureCount: number;
  labelCount: number;
  coverageKm2: number;
}

/** Returns null before the first import. */
export async function findDatasetId(database: Queryable): Promise<string | null> {
  const dataset = await queryFirstRow<{ id: string }>(database, 'SELECT id FROM osm.dataset', []);
  return dataset?.id ?? null;
}

/** Returns false when another transaction holds the lock. */
export async function tryLockMapData(transaction: Transaction): Promise<boolean> {
  const { rows } = await transaction.query<{ isLocked: boolean }>(
    `SELECT pg_try_advisory_xact_lock(hashtext('map-data'), 0) AS "isLocked"`
  );
  return rows[0].isLocked;
}

export async function createStagingTables(transaction: Transaction): Promise<void> {
  // The transaction is idle while osm2pgsql runs, and a statement takes minutes on a large extract.
  await transaction.query(
    `SET LOCAL idle_in_transaction_session_timeout = 0;
     SET LOCAL statement_timeout = 0;
     CREATE SCHEMA osm_staging;
     CREATE TEMPORARY TABLE source_features (
       kind text NOT NULL, name text, geom geometry(Geometry, 3857) NOT NULL
     ) ON COMMIT DROP`
  );
  for (const tableName of TABLE_NAMES) {
    await transaction.query(
      `CREATE TABLE osm_staging.${tableName} (LIKE osm.${tableName} INCLUDING ALL)`
    );
  }
}

export async function countStagedRows(transaction: Transaction): Promise<MapDataCounts> {
  const { rows } = await transaction.query<MapDataCounts>(
    `SELECT (SELECT count(*) FROM osm_staging.ways) AS "wayCount",
            (SELECT count(*) FROM osm_staging.landmarks) AS "landmarkCount",
            (SELECT count(*) FROM osm_staging.features) AS "featureCount",
            (SELECT count(*) FROM osm_staging.labels) AS "labelCount",
            (SELECT round(sum(ST_Area(geom::geography)) / 1e6) FROM osm_staging.coverage)
              AS "coverageKm2"`
  );
  return rows[0];
}

/** Renaming a schema locks no table, so running queries neither wait nor deadlock. */
export async function activateStagingSchema(transaction: Transaction): Promise<void> {
  await transaction.query('INSERT INTO osm_staging.dataset DEFAULT VALUES');
  for (const tableName of TABLE_NAMES) await transaction.query(`ANALYZE osm_staging.${tableName}`);
  await dropPreviousSchema(transaction);
  await transaction.query(
    'ALTER SCHEMA osm RENAME TO osm_previous; ALTER SCHEMA osm_staging RENAME TO osm'
  );
}

export async function dropPreviousSchema(database: Queryable): Promise<void> {
  await database.query('DROP SCHEMA IF EXISTS osm_previous CASCADE');
}
