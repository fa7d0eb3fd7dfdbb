import { queryFirstRow, type Queryable } from '../database/database';

export interface AuthenticatedUser {
  id: string;
  premiumUntil: string | null;
}

export async function insertSession(
  database: Queryable,
  tokenHash: Buffer,
  userId: string
): Promise<void> {
  await database.query('INSERT INTO sessions (token_hash, user_id) VALUES ($1, $2)', [
    tokenHash,
    userId,
  ]);
}

export function findUserBySession(
  database: Queryable,
  tokenHash: Buffer
): Promise<AuthenticatedUser | null> {
  return queryFirstRow(
    database,
    `SELECT users.id, users.premium_until AS "premiumUntil"
     FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE sessions.token_hash = $1`,
    [tokenHash]
  );
}

export async function deleteSession(database: Queryable, tokenHash: Buffer): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

export async function deleteUserSessions(
  database: Queryable,
  userId: string,
  keptTokenHash: Buffer | null
): Promise<void> {
  await database.query(
    'DELETE FROM sessions WHERE user_id = $1 AND token_hash IS DISTINCT FROM $2',
    [userId, keptTokenHash]
  );
}
