import { vi } from 'vitest';
import { runTransaction, type Database } from '../src/common/database/database';

/** Resolves to the process id of a connection to this database, once that waits for a lock. */
export function waitForBlockedBackend(database: Database): Promise<number> {
  return vi.waitUntil(
    async () => {
      const { rows } = await database.query<{ pid: number }>(
        `SELECT pid FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock'`
      );
      return rows.at(0)?.pid;
    },
    { timeout: 30_000 }
  );
}

/** Runs `runQueries` and ends the connection with which it reads `tableName`, as a restart does. */
export async function runWithLostConnection(
  database: Database,
  tableName: string,
  runQueries: () => Promise<void>
): Promise<void> {
  const { completion } = await runTransaction(database, async (transaction) => {
    await transaction.query(`LOCK TABLE ${tableName}`);
    const completion = runQueries();
    await transaction.query('SELECT pg_terminate_backend($1, 30000)', [
      await waitForBlockedBackend(database),
    ]);
    return { completion };
  });
  await completion;
}
