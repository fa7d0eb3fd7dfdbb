import pg from 'pg';

const DEADLOCK_SQLSTATE = '40P01';
/** Connection exception, transaction rollback, insufficient resources and operator intervention. */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;
const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'];
/** pg gives its own connection errors no code. */
const CONNECTION_MESSAGE_PATTERN =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect/;

export function isDeadlockError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === DEADLOCK_SQLSTATE;
}

/** Returns true when the same statements can succeed later, as after a database restart. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const isSocketError = 'code' in error && SOCKET_ERROR_CODES.includes(String(error.code));
  return isSocketError || CONNECTION_MESSAGE_PATTERN.test(error.message);
}
