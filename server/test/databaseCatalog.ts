import type { Database } from '../src/common/database/database';

/** Returns every table of the application, except those of extensions such as PostGIS. */
export async function listTableNames(database: Database): Promise<string[]> {
  const { rows } = await database.query<{ name: string }>(
    `SELECT oid::regclass::text AS name FROM pg_class
     WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace
       AND oid NOT IN (SELECT objid FROM pg_depend WHERE deptype = 'e')
     ORDER BY name`
  );
  return rows.map(({ name }) => name);
}

export async function countRowsByTable(database: Database): Promise<Record<string, number>> {
  const rowCounts: Record<string, number> = {};
  for (const tableName of await listTableNames(database)) {
    rowCounts[tableName] = (
      await database.query(`SELECT count(*) FROM ${tableName}`)
    ).rows[0].count;
  }
  return rowCounts;
}

/** Searches every column, `bytea` included. */
export async function findTablesContaining(database: Database, text: string): Promise<string[]> {
  const matchingNames: string[] = [];
  for (const tableName of await listTableNames(database)) {
    const { rows } = await database.query(
      `SELECT 1 FROM ${tableName} AS record
       WHERE strpos(record::text, $1) > 0 OR strpos(record::text, $2) > 0`,
      [text, Buffer.from(text).toString('hex')]
    );
    if (rows.length > 0) matchingNames.push(tableName);
  }
  return matchingNames;
}

/** Returns `users` and every table that a chain of `ON DELETE CASCADE` keys connects to it. */
export async function listTablesCascadingFromUsers(database: Database): Promise<string[]> {
  const { rows } = await database.query<{ name: string }>(
    `WITH RECURSIVE cascading AS (
       SELECT 'users'::regclass::oid AS table_id
       UNION
       SELECT conrelid FROM pg_constraint JOIN cascading ON confrelid = table_id
       WHERE confdeltype = 'c'
     )
     SELECT table_id::regclass::text AS name FROM cascading`
  );
  return rows.map(({ name }) => name);
}
