import argon2 from '@node-rs/argon2';
import { generateRandomCode } from '../../common/randomCode';

/** OWASP's parameters for Argon2id, which is the library's default algorithm. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** 20 characters hold 100 bits. */
const RECOVERY_CODE_GROUP_COUNT = 5;
const RECOVERY_CODE_GROUP_LENGTH = 4;

/** Normalizes `secret` first, since keyboards encode accented letters in different ways. */
export function hashSecret(secret: string): Promise<string> {
  return argon2.hash(secret.normalize('NFKC'), ARGON2_OPTIONS);
}

/** Does the same work without a `secretHash`, so the duration does not reveal an unknown account. */
export async function verifySecret(
  secretHash: string | undefined,
  secret: string
): Promise<boolean> {
  if (secretHash !== undefined) return argon2.verify(secretHash, secret.normalize('NFKC'));
  await hashSecret(secret);
  return false;
}

export function normalizeRecoveryCode(recoveryCode: string): string {
  return recoveryCode.toUpperCase().replaceAll(/[^A-Z0-9]/g, '');
}

export async function generateRecoveryCode(): Promise<{
  recoveryCode: string;
  recoveryCodeHash: string;
}> {
  const groups = Array.from({ length: RECOVERY_CODE_GROUP_COUNT }, () =>
    generateRandomCode(RECOVERY_CODE_GROUP_LENGTH)
  );
  return { recoveryCode: groups.join('-'), recoveryCodeHash: await hashSecret(groups.join('')) };
}
