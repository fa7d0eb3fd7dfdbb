import { expect, it, vi } from 'vitest';
import { generateRecoveryCode, hashSecret, verifySecret } from './secrets';

it('hashes with Argon2id', async () => {
  expect(await hashSecret('secret')).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

it('accepts another Unicode encoding of the same password', async () => {
  expect(await verifySecret(await hashSecret('caf\u00e9'), 'cafe\u0301')).toBe(true);
});

it('computes one hash for an unknown account too', async () => {
  // Test files share their modules, so the spy needs a new instance of the module.
  vi.resetModules();
  vi.doMock('@node-rs/argon2', { spy: true });
  onTestFinished(() => {
    vi.doUnmock('@node-rs/argon2');
    vi.resetModules();
  });
  const { hash } = await import('@node-rs/argon2');
  const secrets = await import('./secrets');

  expect(await secrets.verifySecret(undefined, 'secret')).toBe(false);
  expect(hash).toHaveBeenCalledOnce();
});

it('generates a recovery code of five groups without ambiguous characters', async () => {
  const { recoveryCode } = await generateRecoveryCode();

  expect(recoveryCode).toMatch(/^[2-9A-HJ-NP-Z]{4}(-[2-9A-HJ-NP-Z]{4}){4}$/);
});
