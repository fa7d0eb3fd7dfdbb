import { createHash, randomBytes } from 'node:crypto';
import type { Request } from 'express';
import type { Queryable } from '../database/database';
import { UnauthorizedError } from '../errors';
import { findUserBySession, insertSession, type AuthenticatedUser } from './repository';

const TOKEN_BYTE_COUNT = 32;

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(database: Queryable, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await insertSession(database, hashToken(token), userId);
  return token;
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
