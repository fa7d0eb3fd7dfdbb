import path from 'node:path';
import { Logger as WorkerLogger, runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, '../../../migrations');

const discardMessage = (): void => undefined;

/** Applies the pending migrations, those of the job queue included, and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATION_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: discardMessage,
  });
  await runJobQueueMigrations({
    connectionString: databaseUrl,
    logger: new WorkerLogger(() => discardMessage),
  });
  return migrations.map(({ name }) => name);
}
