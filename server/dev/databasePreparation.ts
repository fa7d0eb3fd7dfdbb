import { migrateDatabase } from '../src/common/database/migrations';
import {
  createDatabaseIfMissing,
  createTemporaryDatabase,
  developmentDatabaseUrl,
  isPostgisAvailable,
} from './databaseAdministration';

/** Returns one line that says what to do, or null when the database server is usable. */
export async function findDatabaseServerProblem(): Promise<string | null> {
  const { host, username } = new URL(developmentDatabaseUrl);
  try {
    if (await isPostgisAvailable(developmentDatabaseUrl)) return null;
    return `PostgreSQL at ${host} has no PostGIS extension. Install PostGIS for that server.`;
  } catch (error) {
    const cause = error instanceof Error && error.message ? error.message : 'connection refused';
    return `Cannot connect to PostgreSQL at ${host} as ${username} (${cause}). Start it, or set DATABASE_URL.`;
  }
}

/** Returns the address of the migrated database. */
export async function prepareDatabase(isTemporary: boolean): Promise<string> {
  const databaseUrl = isTemporary ? await createTemporaryDatabase() : developmentDatabaseUrl;
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  return databaseUrl;
}
