import { queryFirstRow, type Queryable, type Transaction } from '../../common/database/database';

/** An account as it was when its credentials were checked. It matches no row after they change. */
export interface AccountVersion {
  id: string;
  credentialVersion: number;
}

export interface Account extends AccountVersion {
  /** Null until the first session creates the profile. */
  userId: string | null;
  userName: string;
  passwordHash: string;
  recoveryCodeHash: string;
}

export type SecretHashes = Pick<Account, 'passwordHash' | 'recoveryCodeHash'>;

const ACCOUNT_COLUMNS = `id, credential_version AS "credentialVersion", user_id AS "userId",
  user_name AS "userName", password_hash AS "passwordHash", recovery_code_hash AS "recoveryCodeHash"`;

/** Returns null when `userName` is taken, in any letter case. */
export function insertAccount(
  database: Queryable,
  { userId, userName, passwordHash, recoveryCodeHash }: Omit<Account, keyof AccountVersion>
): Promise<Account | null> {
  return queryFirstRow(
    database,
    `INSERT INTO accounts (user_id, user_name, password_hash, recovery_code_hash)
     VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING RETURNING ${ACCOUNT_COLUMNS}`,
    [userId, userName, passwordHash, recoveryCodeHash]
  );
}

export function findAccountByUserName(
  database: Queryable,
  lowerCaseUserName: string
): Promise<Account | null> {
  return queryFirstRow(
    database,
    `SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE lower(user_name) = $1`,
    [lowerCaseUserName]
  );
}

export function findAccountByUserId(database: Queryable, userId: string): Promise<Account | null> {
  return queryFirstRow(database, `SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE user_id = $1`, [
    userId,
  ]);
}

/** Returns null when the account was deleted or its credentials have changed. */
export function lockAccount(
  transaction: Transaction,
  { id, credentialVersion }: AccountVersion
): Promise<Account | null> {
  return queryFirstRow(
    transaction,
    `SELECT ${ACCOUNT_COLUMNS} FROM accounts WHERE id = $1 AND credential_version = $2 FOR UPDATE`,
    [id, credentialVersion]
  );
}

export async function updateSecretHashes(
  transaction: Transaction,
  accountId: string,
  { passwordHash, recoveryCodeHash }: Partial<SecretHashes>
): Promise<AccountVersion> {
  const { rows } = await transaction.query<AccountVersion>(
    `UPDATE accounts
     SET password_hash = coalesce($2, password_hash),
         recovery_code_hash = coalesce($3, recovery_code_hash),
         credential_version = credential_version + 1
     WHERE id = $1 RETURNING id, credential_version AS "credentialVersion"`,
    [accountId, passwordHash, recoveryCodeHash]
  );
  return rows[0];
}

/** Creates the account's user, with the user name as display name, and returns the user's id. */
export async function insertProfile(transaction: Transaction, account: Account): Promise<string> {
  const { rows } = await transaction.query<{ userId: string }>(
    `WITH profile AS (INSERT INTO users (display_name) VALUES ($2) RETURNING id)
     UPDATE accounts SET user_id = (SELECT id FROM profile) WHERE id = $1
     RETURNING user_id AS "userId"`,
    [account.id, account.userName]
  );
  return rows[0].userId;
}

/** Every table with a rider's data cascades from `users`. */
export async function deleteAccountAndUser(
  transaction: Transaction,
  { id, userId }: Account
): Promise<void> {
  await transaction.query('DELETE FROM accounts WHERE id = $1', [id]);
  await transaction.query('DELETE FROM users WHERE id = $1', [userId]);
}
