import { queryFirstRow, type Queryable } from '../../common/database/database';
import type { AccountVersion } from '../account/repository';

interface StoredAuthorizationCode {
  account: AccountVersion;
  redirectUri: string;
  codeChallenge?: string;
  expiresAt: string;
}

export async function insertAuthorizationCode(
  database: Queryable,
  codeHash: Buffer,
  { account, redirectUri, codeChallenge, expiresAt }: StoredAuthorizationCode
): Promise<void> {
  await database.query(
    `INSERT INTO authorization_codes
       (code_hash, account_id, credential_version, redirect_uri, code_challenge, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [codeHash, account.id, account.credentialVersion, redirectUri, codeChallenge, expiresAt]
  );
}

export function findAuthorizationCode(
  database: Queryable,
  codeHash: Buffer
): Promise<StoredAuthorizationCode | null> {
  return queryFirstRow(
    database,
    `SELECT json_build_object('id', account_id, 'credentialVersion', credential_version) AS account,
            redirect_uri AS "redirectUri", code_challenge AS "codeChallenge",
            expires_at AS "expiresAt"
     FROM authorization_codes WHERE code_hash = $1`,
    [codeHash]
  );
}

/** Returns true to exactly one of several concurrent callers. */
export async function deleteAuthorizationCode(
  database: Queryable,
  codeHash: Buffer
): Promise<boolean> {
  const { rowCount } = await database.query(
    'DELETE FROM authorization_codes WHERE code_hash = $1',
    [codeHash]
  );
  return rowCount === 1;
}

export async function insertContinuationToken(
  database: Queryable,
  tokenHash: Buffer,
  {
    account,
    codeChallenge,
    lifetimeS,
  }: { account: AccountVersion; codeChallenge: string; lifetimeS: number }
): Promise<void> {
  await database.query(
    `INSERT INTO continuation_tokens
       (token_hash, account_id, credential_version, code_challenge, expires_at)
     VALUES ($1, $2, $3, $4, now() + make_interval(secs => $5))`,
    [tokenHash, account.id, account.credentialVersion, codeChallenge, lifetimeS]
  );
}

/** Deletes the token and returns its account. Returns null for an expired or unknown token. */
export function consumeContinuationToken(
  database: Queryable,
  tokenHash: Buffer,
  codeChallenge: string
): Promise<AccountVersion | null> {
  return queryFirstRow(
    database,
    `DELETE FROM continuation_tokens
     WHERE token_hash = $1 AND code_challenge = $2 AND expires_at > now()
     RETURNING account_id AS id, credential_version AS "credentialVersion"`,
    [tokenHash, codeChallenge]
  );
}

export async function deleteExpiredSignInRecords(database: Queryable): Promise<void> {
  await database.query('DELETE FROM authorization_codes WHERE expires_at < now()');
  await database.query('DELETE FROM continuation_tokens WHERE expires_at < now()');
  await database.query('DELETE FROM attempt_counters WHERE expire < $1', [Date.now()]);
}
