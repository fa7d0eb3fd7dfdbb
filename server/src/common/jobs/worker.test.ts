import { randomUUID } from 'node:crypto';
import { expect, it, onTestFinished, vi } from 'vitest';
import { setUpTestServer } from '../../../test/testServer';
import { runTransaction } from '../database/database';
import { enqueueJob } from './repository';
import { startWorker } from './worker';

const server = setUpTestServer(() => ({ WORKER_TIMEOUT_S: '1', LOG_LEVEL: 'silent' }));

function startTestWorker(runJob: (payload: unknown) => Promise<void>) {
  const job = {
    name: 'test_job',
    runJob: (_context: unknown, payload: unknown) => runJob(payload),
  };
  onTestFinished(startWorker(server.getContext(), [{ name: 'test', operations: [], jobs: [job] }]));
}

function enqueueTestJob(userId: string, label: string) {
  return enqueueJob(server.getContext().database, { name: 'test_job', payload: { label }, userId });
}

function failNextJobRelease() {
  return server.getContext().database.query(`
    CREATE SEQUENCE release_count;
    CREATE FUNCTION fail_release() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE admin_shutdown; END';
    CREATE TRIGGER fail_first_release BEFORE DELETE ON graphile_worker._private_jobs
      FOR EACH ROW WHEN (nextval('release_count') = 1) EXECUTE FUNCTION fail_release()`);
}

/** Adds a job that the running worker has locked without receiving it. */
async function enqueueOrphanedJob() {
  const { database } = server.getContext();
  await database.query('DELETE FROM worker_heartbeats');
  const workerId = await vi.waitUntil(
    async () => (await database.query('SELECT * FROM worker_heartbeats')).rows[0]?.worker_id,
    { timeout: 20_000 }
  );
  await runTransaction(database, async (transaction) => {
    const payload = { label: 'orphaned' };
    await enqueueJob(transaction, { name: 'test_job', payload, userId: randomUUID() });
    await transaction.query(
      `UPDATE graphile_worker._private_jobs SET locked_by = $1, locked_at = now()
       WHERE payload->>'label' = 'orphaned'`,
      [workerId]
    );
  });
}

it("runs another user's job while one user's jobs are waiting", async () => {
  const busyUserId = randomUUID();
  for (let index = 0; index < 3; index++) await enqueueTestJob(busyUserId, 'busy');
  await enqueueTestJob(randomUUID(), 'other');
  const startedPayloads: unknown[] = [];

  startTestWorker(async (payload) => {
    startedPayloads.push(payload);
    await vi.waitUntil(() => startedPayloads.length >= 2, { timeout: 20_000 });
  });

  await expect.poll(() => startedPayloads, { timeout: 20_000 }).toHaveLength(4);
  expect(startedPayloads.slice(0, 2)).toContainEqual({ label: 'other' });
});

it("continues with a user's jobs after the database has failed to release one", async () => {
  const userId = randomUUID();
  await failNextJobRelease();
  await enqueueTestJob(userId, 'first');
  await enqueueTestJob(userId, 'second');
  const runJob = vi.fn(async () => undefined);

  startTestWorker(runJob);

  await expect.poll(() => runJob, { timeout: 20_000 }).toHaveBeenCalledWith({ label: 'second' });
});

it('runs a job that it has locked but never received', async () => {
  const runJob = vi.fn(async () => undefined);
  startTestWorker(runJob);

  await enqueueOrphanedJob();

  await expect.poll(() => runJob, { timeout: 20_000 }).toHaveBeenCalledWith({ label: 'orphaned' });
});
