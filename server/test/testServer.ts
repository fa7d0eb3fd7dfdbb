import { once } from 'node:events';
import type { Server } from 'node:http';
import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { afterAll, beforeAll, inject } from 'vitest';
import {
  createTemporaryDatabase,
  disableSynchronousCommit,
  dropDatabase,
} from '../dev/databaseAdministration';
import { insertTestUser } from '../dev/testLogins/repository';
import { createSession } from '../src/common/authentication/sessions';
import { parseConfig } from '../src/common/config';
import { createContext, type ServerContext } from '../src/common/context';
import { createApp } from '../src/common/http/app';
import { createWorkerOptions } from '../src/common/jobs/worker';
import { serverModules } from '../src/modules';

export interface TestUser {
  id: string;
  token: string;
  /** Sends the user's bearer token with every request. */
  api: supertest.Agent;
}

async function hasDueJobs({ database }: ServerContext) {
  const { rows } = await database.query(
    'SELECT 1 FROM graphile_worker.jobs WHERE attempts < max_attempts AND run_at <= now()'
  );
  return rows.length > 0;
}

/** Runs the production modules on a database of the test file's own. Call it once, at file level. */
export function setUpTestServer(getEnvironment: () => NodeJS.ProcessEnv = () => ({})) {
  let context: ServerContext;
  let httpServer: Server;

  beforeAll(async () => {
    const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
    await disableSynchronousCommit(databaseUrl);
    context = createContext(
      parseConfig({ DATABASE_URL: databaseUrl, LOG_LEVEL: 'error', ...getEnvironment() })
    );
    httpServer = createApp(context, serverModules).listen(0, '127.0.0.1');
    await once(httpServer, 'listening');
  });

  afterAll(async () => {
    httpServer.close();
    await context.database.end();
    await dropDatabase(context.config.DATABASE_URL);
  });

  /** Runs the queued jobs until none is due. */
  async function runJobs() {
    // runOnce returns early while the queue of a finished job is still locked.
    do await runOnce(createWorkerOptions(context, serverModules));
    while (await hasDueJobs(context));
  }

  return {
    getContext: () => context,
    createAnonymousApi: () => supertest.agent(httpServer),
    async createUser({ displayName = 'Test rider', isPremium = false } = {}): Promise<TestUser> {
      const id = await insertTestUser(context.database, { displayName, isPremium });
      const token = await createSession(context.database, id);
      return { id, token, api: supertest.agent(httpServer).auth(token, { type: 'bearer' }) };
    },
    runScheduledJob(name: string) {
      const job = serverModules.flatMap(({ jobs = [] }) => jobs).find((job) => job.name === name);
      if (!job?.schedule) throw new Error(`No scheduled job has name=${name}`);
      return job.runJob(context, {});
    },
    runJobs,
    /** Runs the failed jobs that have an attempt left, without their backoff delay. */
    async retryJobs() {
      await context.database
        .query(`SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
         FROM graphile_worker.jobs`);
      await runJobs();
    },
  };
}
