import { createHash, randomBytes } from 'node:crypto';
import type { Request } from 'express';
import type { Queryable } from '../database/database';
import { UnauthorizedError } from '../errors';
import {
  deleteSession,
  deleteUserSessions,
  findUserBySession,
  insertSession,
  type AuthenticatedUser,
} from './repository';

const TOKEN_BYTE_COUNT = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(database: Queryable, userId: string): Promise<string> {
  const token = generateToken();
  await insertSession(database, hashToken(token), userId);
  return token;
}

export function revokeSession(database: Queryable, token: string): Promise<void> {
  return deleteSession(database, hashToken(token));
}

/** Revokes every session of the user, except that of `keptToken`. */
export function revokeUserSessions(
  database: Queryable,
  userId: string,
  keptToken?: string
): Promise<void> {
  return deleteUserSessions(database, userId, keptToken ? hashToken(keptToken) : null);
}

export function getBearerToken(request: Request): string {
  const token = request.get('authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new UnauthorizedError('The Authorization header has no bearer token');
  return token;
}

export async function authenticateRequest(
  database: Queryable,
  request: Request
): Promise<AuthenticatedUser> {
  const user = await findUserBySession(database, hashToken(getBearerToken(request)));
  if (!user) throw new UnauthorizedError('The bearer token is unknown or revoked');
  return user;
}
