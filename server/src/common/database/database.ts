import pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from '../config';
import { isDeadlockError } from './databaseErrors';

export type Database = pg.Pool;
export type Transaction = pg.PoolClient;
export type Queryable = Database | Transaction;

const CONNECTION_TIMEOUT_MS = 15_000;
const MAX_TRANSACTION_ATTEMPT_COUNT = 3;

/** Rows carry timestamps as ISO 8601 strings and `bigint` as numbers, as the API does. */
function createTypeParsers(): pg.TypeOverrides {
  const { INT8, TIMESTAMPTZ } = pg.types.builtins;
  const parseDate: (value: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
  const typeParsers = new pg.TypeOverrides();
  typeParsers.setTypeParser(TIMESTAMPTZ, (value: string) => parseDate(value).toISOString());
  typeParsers.setTypeParser(INT8, Number);
  return typeParsers;
}

export function createDatabase(config: Config, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // PostGIS cost estimates trigger JIT compilation, which takes longer than the queries do.
    options: '-c jit=off',
    types: createTypeParsers(),
  });
  // Without both listeners, a database restart is an unhandled 'error' event that ends the process.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

async function attemptTransaction<Result>(
  database: Database,
  runStatements: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  const transaction = await database.connect();
  try {
    await transaction.query('BEGIN');
    const result = await runStatements(transaction);
    await transaction.query('COMMIT');
    return result;
  } catch (error) {
    await transaction.query('ROLLBACK');
    throw error;
  } finally {
    transaction.release();
  }
}

/**
 * Commits when `runStatements` resolves and rolls back when it rejects. Cascades and triggers lock
 * rows in no fixed order, so a deadlock repeats `runStatements`, which must be safe to repeat.
 */
export async function runTransaction<Result>(
  database: Database,
  runStatements: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attemptTransaction(database, runStatements);
    } catch (error) {
      if (!isDeadlockError(error) || attemptCount === MAX_TRANSACTION_ATTEMPT_COUNT) throw error;
    }
  }
}

/** Returns the first row of the result, or null when it has none. */
export async function queryFirstRow<Row extends pg.QueryResultRow>(
  database: Queryable,
  sql: string,
  values: unknown[]
): Promise<Row | null> {
  const { rows } = await database.query<Row>(sql, values);
  return rows.at(0) ?? null;
}
