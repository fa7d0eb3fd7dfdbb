import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/testServer';
import { runTransaction } from './database';

const RAISE_DEADLOCK = "DO 'BEGIN RAISE deadlock_detected; END'";

const server = setUpTestServer();

it('repeats a transaction that PostgreSQL aborts to end a deadlock', async () => {
  const statements = [RAISE_DEADLOCK, 'SELECT 1 AS value'];

  const { rows } = await runTransaction(server.getContext().database, (transaction) =>
    transaction.query(statements.shift() ?? '')
  );

  expect(rows).toEqual([{ value: 1 }]);
});

it('rejects when every attempt ends in a deadlock', async () => {
  const result = runTransaction(server.getContext().database, (transaction) =>
    transaction.query(RAISE_DEADLOCK)
  );

  await expect(result).rejects.toMatchObject({ code: '40P01' });
});
