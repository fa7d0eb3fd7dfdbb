import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase, dropDatabase } from '../dev/databaseAdministration';
import { migrateDatabase } from '../src/common/database/migrations';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one database that each test file copies. */
export default async function createTemplateDatabase(
  project: TestProject
): Promise<() => Promise<void>> {
  const databaseUrl = await createTemporaryDatabase();
  await migrateDatabase(databaseUrl);
  project.provide('templateDatabaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
