import { revokeUserSessions } from '../../common/authentication/sessions';
import { runTransaction, type Database, type Transaction } from '../../common/database/database';
import { ConflictError } from '../../common/errors';
import { consumeAttempt, type AttemptLimit } from '../../common/rateLimiting';
import { lockOwnerRecords } from '../../common/sync/repository';
import { checkRecoveryCode, WrongSecretError } from './credentialChecks';
import {
  deleteAccountAndUser,
  insertAccount,
  lockAccount,
  updateSecretHashes,
  type Account,
  type AccountVersion,
  type SecretHashes,
} from './repository';
import type { Credentials, RecoveryInput } from './schemas';
import { generateRecoveryCode, hashSecret } from './secrets';

/** High enough for a riding group that signs up on one hotel network. */
export const SIGN_UP_LIMIT: AttemptLimit = { name: 'sign_up', maxAttemptCount: 50, windowS: 3600 };

export interface IssuedRecoveryCode {
  account: AccountVersion;
  userName: string;
  /** Only its hash is stored, so it can be shown once. */
  recoveryCode: string;
}

/** Throws when a concurrent request has replaced the secret that the caller checked. */
async function lockCheckedAccount(
  transaction: Transaction,
  account: AccountVersion,
  checkedHashName: keyof SecretHashes
): Promise<Account> {
  const lockedAccount = await lockAccount(transaction, account);
  if (!lockedAccount) throw new WrongSecretError(checkedHashName);
  return lockedAccount;
}

export async function createAccount(
  database: Database,
  { userName, password }: Credentials,
  clientAddress: string
): Promise<IssuedRecoveryCode> {
  await consumeAttempt(database, SIGN_UP_LIMIT, clientAddress);
  const passwordHash = await hashSecret(password);
  const { recoveryCode, recoveryCodeHash } = await generateRecoveryCode();
  const account = await insertAccount(database, {
    userId: null,
    userName,
    passwordHash,
    recoveryCodeHash,
  });
  if (!account) throw new ConflictError('user_name_taken', `userName=${userName} is taken`);
  return { account, userName, recoveryCode };
}

/** Revokes every session except that of `keptToken`. */
export async function changePassword(
  database: Database,
  account: AccountVersion,
  { newPassword, keptToken }: { newPassword: string; keptToken?: string }
): Promise<void> {
  const passwordHash = await hashSecret(newPassword);
  await runTransaction(database, async (transaction) => {
    const { id, userId } = await lockCheckedAccount(transaction, account, 'passwordHash');
    await updateSecretHashes(transaction, id, { passwordHash });
    if (userId) await revokeUserSessions(transaction, userId, keptToken);
  });
}

/** Returns the new code. The previous one stops working. */
export async function replaceRecoveryCode(
  database: Database,
  account: AccountVersion
): Promise<string> {
  const { recoveryCode, recoveryCodeHash } = await generateRecoveryCode();
  await runTransaction(database, async (transaction) => {
    const { id } = await lockCheckedAccount(transaction, account, 'passwordHash');
    await updateSecretHashes(transaction, id, { recoveryCodeHash });
  });
  return recoveryCode;
}

/** Sets the password, replaces the recovery code and revokes every session. */
export async function recoverAccount(
  database: Database,
  input: RecoveryInput,
  clientAddress: string
): Promise<IssuedRecoveryCode> {
  const checkedAccount = await checkRecoveryCode(database, input, clientAddress);
  const passwordHash = await hashSecret(input.newPassword);
  const { recoveryCode, recoveryCodeHash } = await generateRecoveryCode();
  return runTransaction(database, async (transaction) => {
    const { id, userId, userName } = await lockCheckedAccount(
      transaction,
      checkedAccount,
      'recoveryCodeHash'
    );
    const account = await updateSecretHashes(transaction, id, { passwordHash, recoveryCodeHash });
    if (userId) await revokeUserSessions(transaction, userId);
    return { account, userName, recoveryCode };
  });
}

export function deleteAccount(database: Database, account: AccountVersion): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const lockedAccount = await lockCheckedAccount(transaction, account, 'passwordHash');
    // Edits and conversions take this lock first. The same order here prevents a deadlock with them.
    if (lockedAccount.userId) await lockOwnerRecords(transaction, lockedAccount.userId);
    await deleteAccountAndUser(transaction, lockedAccount);
  });
}
