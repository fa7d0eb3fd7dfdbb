import type { Queryable } from '../../src/common/database/database';

/** The table exists only in development databases, so no migration creates it. */
export async function listCompletedSeedNames(database: Queryable): Promise<string[]> {
  await database.query('CREATE TABLE IF NOT EXISTS development_seeds (name text PRIMARY KEY)');
  const { rows } = await database.query<{ name: string }>('SELECT name FROM development_seeds');
  return rows.map(({ name }) => name);
}

export async function markSeedCompleted(database: Queryable, name: string): Promise<void> {
  await database.query('INSERT INTO development_seeds (name) VALUES ($1)', [name]);
}
