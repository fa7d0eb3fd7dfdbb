import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../test/testServer';
import { consumeAttempt, refundAttempt, type AttemptLimit } from './rateLimiting';

const LIMIT: AttemptLimit = { name: 'test', maxAttemptCount: 2, windowS: 600 };

const server = setUpTestServer();
const getDatabase = () => server.getContext().database;

async function createSubjectAtLimit() {
  const subject = randomUUID();
  await consumeAttempt(getDatabase(), LIMIT, subject);
  await consumeAttempt(getDatabase(), LIMIT, subject);
  return subject;
}

it('rejects the attempt above the limit with 429', async () => {
  const subject = await createSubjectAtLimit();

  await expect(consumeAttempt(getDatabase(), LIMIT, subject)).rejects.toMatchObject({
    status: 429,
    code: 'too_many_attempts',
  });
});

it('counts each subject separately', async () => {
  await createSubjectAtLimit();

  await expect(consumeAttempt(getDatabase(), LIMIT, randomUUID())).resolves.toBeUndefined();
});

it('enforces the limit on concurrent attempts', async () => {
  const subject = randomUUID();

  const results = await Promise.allSettled(
    Array.from({ length: 8 }, () => consumeAttempt(getDatabase(), LIMIT, subject))
  );

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(2);
});

it('does not count a refunded attempt', async () => {
  const subject = await createSubjectAtLimit();

  await refundAttempt(getDatabase(), LIMIT, subject);

  await expect(consumeAttempt(getDatabase(), LIMIT, subject)).resolves.toBeUndefined();
});

it('allows attempts again after the window', async () => {
  const subject = await createSubjectAtLimit();

  await getDatabase().query('UPDATE attempt_counters SET expire = 1');

  await expect(consumeAttempt(getDatabase(), LIMIT, subject)).resolves.toBeUndefined();
});
