import { expect, it, onTestFinished } from 'vitest';
import { runWithLostConnection } from '../test/databaseLocks';
import { createReadyRoute, fetchRoute } from '../test/routeFactory';
import { startServerProcess } from '../test/serverProcess';
import { setUpTestServer } from '../test/testServer';
import { runTransaction } from './common/database/database';

const POLL_OPTIONS = { timeout: 60_000, interval: 100 };

const server = setUpTestServer(() => ({ LOG_LEVEL: 'silent' }));

function startWorkerProcess() {
  const { DATABASE_URL } = server.getContext().config;
  const worker = startServerProcess('worker', { DATABASE_URL, WORKER_TIMEOUT_S: '1' });
  onTestFinished(async () => void (await worker.stopProcess('SIGKILL')));
  return worker;
}

async function queueSecondConversion() {
  const rider = await server.createUser();
  const firstVersion = await createReadyRoute(server, rider);
  await rider.api.post(`/routes/${firstVersion.id}/convert`).expect(204);
  return { firstVersion, fetchCurrentRoute: () => fetchRoute(rider, firstVersion.id) };
}

it(
  'finishes a conversion whose worker was killed',
  { timeout: 2 * POLL_OPTIONS.timeout },
  async () => {
    const { firstVersion, fetchCurrentRoute } = await queueSecondConversion();
    await runTransaction(server.getContext().database, async (transaction) => {
      // The lock holds the worker inside the conversion until it is killed.
      await transaction.query('LOCK TABLE osm.ways');
      const worker = startWorkerProcess();
      await expect
        .poll(fetchCurrentRoute, POLL_OPTIONS)
        .toMatchObject({ conversionStep: 'loading_roads' });
      await worker.stopProcess('SIGKILL');
    });

    startWorkerProcess();

    await expect.poll(fetchCurrentRoute, POLL_OPTIONS).toMatchObject({
      status: 'ready',
      version: 2,
      previousVersion: { notes: firstVersion.notes },
    });
  }
);

it('repeats a conversion that lost its database connection', async () => {
  const { fetchCurrentRoute } = await queueSecondConversion();
  await runWithLostConnection(server.getContext().database, 'osm.ways', server.runJobs);

  await server.retryJobs();

  expect(await fetchCurrentRoute()).toMatchObject({ version: 2, hasConversionFailed: false });
});

it('returns to the previous version when a conversion has no attempt left', async () => {
  const { firstVersion, fetchCurrentRoute } = await queueSecondConversion();
  await server
    .getContext()
    .database.query(
      'SELECT graphile_worker.permanently_fail_jobs(array_agg(id)) FROM graphile_worker.jobs'
    );

  await server.runScheduledJob('fail_abandoned_conversions');

  expect(await fetchCurrentRoute()).toMatchObject({
    status: 'ready',
    hasConversionFailed: true,
    notes: firstVersion.notes,
  });
});
