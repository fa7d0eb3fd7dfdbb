import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/testServer';
import { runWithOwnerLock } from './ownerLock';

const server = setUpTestServer();

it("serves another user while more of one user's writes wait than the pool has connections", async () => {
  const { config, database } = server.getContext();
  const busyUser = await server.createUser();
  const otherUser = await server.createUser();
  const writeCount = config.DATABASE_POOL_SIZE + 1;

  const statuses = await Promise.all(
    Array.from({ length: writeCount }, () =>
      runWithOwnerLock(database, busyUser.id, async () => (await otherUser.api.get('/me')).status)
    )
  );

  expect(statuses).toEqual(Array(writeCount).fill(200));
});
