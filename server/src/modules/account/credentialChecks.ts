import type { Database } from '../../common/database/database';
import { ConflictError } from '../../common/errors';
import { consumeAttempt, refundAttempt, type AttemptLimit } from '../../common/rateLimiting';
import {
  findAccountByUserId,
  findAccountByUserName,
  type Account,
  type SecretHashes,
} from './repository';
import type { Credentials, RecoveryInput } from './schemas';
import { normalizeRecoveryCode, verifySecret } from './secrets';

const WINDOW_S = 15 * 60;
export const MAX_FAILURES_PER_ACCOUNT = 10;
export const MAX_FAILURES_PER_ADDRESS = 50;

interface FailureCounter {
  limit: AttemptLimit;
  subject: string;
}

interface SecretCheck {
  account: Account | null;
  hashName: keyof SecretHashes;
  secret: string;
  counters: FailureCounter[];
}

/** Not a 401, which tells the app that its session has ended. */
export class WrongSecretError extends ConflictError {
  constructor(hashName: keyof SecretHashes) {
    super(
      hashName === 'passwordHash' ? 'wrong_password' : 'wrong_recovery_code',
      `The account is unknown, or the secret does not match its ${hashName}`
    );
  }
}

/** Each `name` counts apart, so a stranger's guesses block neither recovery nor a signed-in rider. */
function getAccountCounter(name: string, subject: string): FailureCounter {
  return { limit: { name, maxAttemptCount: MAX_FAILURES_PER_ACCOUNT, windowS: WINDOW_S }, subject };
}

function getAddressCounter(clientAddress: string): FailureCounter {
  return {
    limit: { name: 'client_address', maxAttemptCount: MAX_FAILURES_PER_ADDRESS, windowS: WINDOW_S },
    subject: clientAddress,
  };
}

function normalizeUserName(userName: string): string {
  return userName.trim().toLowerCase();
}

/** Counts before it verifies and refunds a success, so concurrent guesses cannot exceed a limit. */
async function checkSecret(
  database: Database,
  { account, hashName, secret, counters }: SecretCheck
): Promise<Account> {
  for (const { limit, subject } of counters) await consumeAttempt(database, limit, subject);
  const isMatch = await verifySecret(account?.[hashName], secret);
  if (!account || !isMatch) throw new WrongSecretError(hashName);
  for (const { limit, subject } of counters) await refundAttempt(database, limit, subject);
  return account;
}

export async function checkCredentials(
  database: Database,
  credentials: Credentials,
  clientAddress: string
): Promise<Account> {
  const userName = normalizeUserName(credentials.userName);
  return checkSecret(database, {
    account: await findAccountByUserName(database, userName),
    hashName: 'passwordHash',
    secret: credentials.password,
    counters: [getAddressCounter(clientAddress), getAccountCounter('password', userName)],
  });
}

export async function checkRecoveryCode(
  database: Database,
  input: RecoveryInput,
  clientAddress: string
): Promise<Account> {
  const userName = normalizeUserName(input.userName);
  return checkSecret(database, {
    account: await findAccountByUserName(database, userName),
    hashName: 'recoveryCodeHash',
    secret: normalizeRecoveryCode(input.recoveryCode),
    counters: [getAddressCounter(clientAddress), getAccountCounter('recovery_code', userName)],
  });
}

/** Checks the password of a signed-in user. */
export async function confirmPassword(
  database: Database,
  userId: string,
  password: string
): Promise<Account> {
  return checkSecret(database, {
    account: await findAccountByUserId(database, userId),
    hashName: 'passwordHash',
    secret: password,
    counters: [getAccountCounter('password_confirmation', userId)],
  });
}
