import { describe, expect, it } from 'vitest';
import { createReceiptClient } from '../../../test/stores/subscriptionChecks';
import { setUpTestServer } from '../../../test/testServer';
import { consumeAttempt } from '../../common/rateLimiting';
import { serverModules } from '..';
import { getUser } from '../users/repository';
import { VERIFICATION_LIMIT } from './service';

const server = setUpTestServer(() => ({ LOG_LEVEL: 'silent' }));

it('reports no subscription for a new user', async () => {
  const rider = await server.createUser();

  const { body } = await rider.api.get('/subscription');

  expect(body).toEqual({ premiumUntil: null, subscription: null });
});

it.each(['app_store', 'google_play'] as const)(
  'refuses receipts while %s is not configured',
  async (store) => {
    const rider = await server.createUser();

    await createReceiptClient(store).expectRefusal(
      rider,
      'fake-purchase:1',
      503,
      'store_not_configured'
    );
  }
);

it("limits a user's verifications", async () => {
  const rider = await server.createUser();
  for (let count = 0; count < VERIFICATION_LIMIT.maxAttemptCount; count++) {
    await consumeAttempt(server.getContext().database, VERIFICATION_LIMIT, rider.id);
  }

  await createReceiptClient('app_store').expectRefusal(rider, 'receipt', 429, 'too_many_attempts');
});

describe('premiumUntil sent by a client', () => {
  const FUTURE_TIME = '2099-01-01T00:00:00.000Z';
  const CLAIMS = {
    premiumUntil: FUTURE_TIME,
    premium_until: FUTURE_TIME,
    periodEnd: FUTURE_TIME,
    isPremium: true,
  };

  it('is ignored in a valid profile update', async () => {
    const rider = await server.createUser();

    await rider.api
      .patch('/me')
      .send({ displayName: 'Ana', units: 'mi', ...CLAIMS })
      .expect(204);

    expect((await rider.api.get('/me')).body).toMatchObject({
      displayName: 'Ana',
      premiumUntil: null,
    });
  });

  it.each(serverModules.flatMap(({ operations }) => operations))(
    'is ignored by $operationId',
    async ({ method, path }) => {
      const rider = await server.createUser();

      await rider.api[method](path.replaceAll(/\{\w+\}/g, rider.id))
        .query(CLAIMS)
        .send({ ...CLAIMS, user: CLAIMS, name: 'Name', store: 'app_store', receipt: 'receipt' });

      expect((await getUser(server.getContext().database, rider.id)).premiumUntil).toBeNull();
    }
  );

  it('finds no test login in production', async () => {
    const response = await server
      .createAnonymousApi()
      .post('/dev/sessions')
      .send({ login: 'premium' });

    expect(response.status).toBe(404);
  });
});
