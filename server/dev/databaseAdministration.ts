import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const developmentDatabaseUrl =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/dustbook';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `sql` in the maintenance database of the server that `databaseUrl` names. */
async function queryServer(
  databaseUrl: string,
  sql: string,
  values: unknown[] = []
): Promise<pg.QueryResult> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function isPostgisAvailable(databaseUrl: string): Promise<boolean> {
  const { rowCount } = await queryServer(
    databaseUrl,
    "SELECT 1 FROM pg_available_extensions WHERE name = 'postgis'"
  );
  return rowCount === 1;
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateUrl?: string
): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  const { rowCount } = await queryServer(
    databaseUrl,
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [databaseName]
  );
  if (rowCount === 1) return;
  const template = pg.escapeIdentifier(templateUrl ? getDatabaseName(templateUrl) : 'template0');
  await queryServer(
    databaseUrl,
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE ${template} ENCODING 'UTF8'`
  );
}

/** Returns the address of a new database on the development server: empty, or a copy of `templateUrl`. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    developmentDatabaseUrl,
    `dustbook_test_${randomBytes(6).toString('hex')}`
  );
  await createDatabaseIfMissing(databaseUrl, templateUrl);
  return databaseUrl;
}

/** A commit then does not wait for the disk. Use it only for a database whose data can be lost. */
export async function disableSynchronousCommit(databaseUrl: string): Promise<void> {
  await queryServer(
    databaseUrl,
    `ALTER DATABASE ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} SET synchronous_commit = off`
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryServer(
    databaseUrl,
    `DROP DATABASE ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`
  );
}
