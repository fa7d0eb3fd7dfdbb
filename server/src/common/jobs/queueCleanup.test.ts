import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { waitForBlockedBackend } from '../../../test/databaseLocks';
import { setUpTestServer } from '../../../test/testServer';
import { runTransaction, type Queryable } from '../database/database';
import { enqueueJob } from './repository';

const server = setUpTestServer();

function enqueueTestJob(database: Queryable, userId: string) {
  return enqueueJob(database, { name: 'test_job', payload: {}, userId, key: randomUUID() });
}

async function createFailedJob() {
  const { database } = server.getContext();
  const userId = randomUUID();
  await enqueueTestJob(database, userId);
  await database.query(
    'SELECT graphile_worker.permanently_fail_jobs(array_agg(id)) FROM graphile_worker.jobs'
  );
  return userId;
}

async function listQueueNames() {
  const { rows } = await server
    .getContext()
    .database.query('SELECT queue_name FROM graphile_worker._private_job_queues');
  return rows.map((row) => row.queue_name);
}

it('deletes a queue whose jobs have no attempt left', async () => {
  await createFailedJob();

  await server.runScheduledJob('clean_up_job_queues');

  expect(await listQueueNames()).toEqual([]);
});

it('keeps the queue of a job whose transaction has not committed', async () => {
  const { database } = server.getContext();
  const userId = await createFailedJob();

  const { cleanup } = await runTransaction(database, async (transaction) => {
    await enqueueTestJob(transaction, userId);
    const cleanup = server.runScheduledJob('clean_up_job_queues');
    await waitForBlockedBackend(database);
    return { cleanup };
  });
  await cleanup;

  expect(await listQueueNames()).toEqual([`test_job:${userId}`]);
});
