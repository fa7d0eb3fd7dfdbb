import type { Database } from '../src/common/database/database';
import { findAccountByUserId, insertAccount } from '../src/modules/account/repository';
import { generateRecoveryCode, hashSecret } from '../src/modules/account/secrets';

export const TEST_PASSWORD = 'dustbook-test';

/**
 * Gives a test user an account with `TEST_PASSWORD`, unless it has one. The operations that confirm
 * a password, such as account deletion, then need no exception for test users.
 */
export async function ensureTestCredentials(database: Database, userId: string): Promise<void> {
  if (await findAccountByUserId(database, userId)) return;
  const { recoveryCodeHash } = await generateRecoveryCode();
  await insertAccount(database, {
    userId,
    userName: `test-${userId.slice(-8)}`,
    passwordHash: await hashSecret(TEST_PASSWORD),
    recoveryCodeHash,
  });
}
