import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { beforeEach, expect, it } from 'vitest';
import { createApp } from '../../src/common/http/app';
import { createReceiptClient, fetchPremiumUntil } from '../../test/stores/subscriptionChecks';
import { setUpTestServer, type TestUser } from '../../test/testServer';
import { createFakeVerifier } from './fakeVerifier';
import { fakeStoreModule } from './router';

const server = setUpTestServer();
const { sendReceipt, expectRefusal } = createReceiptClient('app_store');

beforeEach(() => {
  const { storeVerifiers, database } = server.getContext();
  storeVerifiers.app_store = createFakeVerifier(database);
});

async function createSubscriber() {
  const rider = await server.createUser();
  const receipt = `fake-purchase:${randomUUID()}`;
  await sendReceipt(rider, receipt).expect(200);
  return { rider, receipt };
}

function expireSubscription({ token }: TestUser) {
  return supertest(createApp(server.getContext(), [fakeStoreModule]))
    .post('/dev/subscription/expiry')
    .auth(token, { type: 'bearer' })
    .expect(204);
}

it('grants premium for a fake purchase', async () => {
  const { rider } = await createSubscriber();

  expect((await rider.api.get('/subscription')).body.subscription.status).toBe('active');
});

it.each([
  ['fake-pending:1', 'purchase_pending'],
  ['other', 'invalid_receipt'],
])('refuses the receipt %s with %s', async (receipt, code) => {
  await expectRefusal(await server.createUser(), receipt, 409, code);
});

it('expires the premium of a test user who has no purchase', async () => {
  const rider = await server.createUser({ isPremium: true });

  await expireSubscription(rider);

  expect(await fetchPremiumUntil(rider)).toBeNull();
});

it('grants nothing when an expired purchase is restored', async () => {
  const { rider, receipt } = await createSubscriber();
  await expireSubscription(rider);

  const { body } = await sendReceipt(rider, receipt);

  expect(body).toMatchObject({ premiumUntil: null, subscription: { status: 'expired' } });
});
