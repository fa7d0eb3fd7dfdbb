import argon2 from '@node-rs/argon2';
import { expect, it, vi } from 'vitest';
import { generateRecoveryCode, hashSecret, verifySecret } from './secrets';

it('hashes with Argon2id', async () => {
  expect(await hashSecret('secret')).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

it('accepts another Unicode encoding of the same password', async () => {
  expect(await verifySecret(await hashSecret('caf\u00e9'), 'cafe\u0301')).toBe(true);
});

it('computes one hash for an unknown account too', async () => {
  const hash = vi.spyOn(argon2, 'hash');

  expect(await verifySecret(undefined, 'secret')).toBe(false);
  expect(hash).toHaveBeenCalledOnce();
});

it('generates a recovery code of five groups without ambiguous characters', async () => {
  const { recoveryCode } = await generateRecoveryCode();

  expect(recoveryCode).toMatch(/^[2-9A-HJ-NP-Z]{4}(-[2-9A-HJ-NP-Z]{4}){4}$/);
});
