import type { Queryable } from '../../common/database/database';

export async function pingDatabase(database: Queryable): Promise<void> {
  await database.query('SELECT 1');
}
