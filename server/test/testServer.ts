import { once } from 'node:events';
import type { Server } from 'node:http';
import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { afterAll, beforeAll, inject } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../dev/databaseAdministration';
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
    'SELECT 1 FROM graphile_worker.jobs WHERE attempts = 0 AND run_at <= now()'
  );
  return rows.length > 0;
}

/** Runs the production modules on a database of the test file's own. Call it once, at file level. */
export function setUpTestServer(getEnvironment: () => NodeJS.ProcessEnv = () => ({})) {
  let context: ServerContext;
  let httpServer: Server;

  beforeAll(async () => {
    const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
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

  return {
    getContext: () => context,
    createAnonymousApi: () => supertest.agent(httpServer),
    async createUser({ displayName = 'Test rider', isPremium = false } = {}): Promise<TestUser> {
      const id = await insertTestUser(context.database, { displayName, isPremium });
      const token = await createSession(context.database, id);
      return { id, token, api: supertest.agent(httpServer).auth(token, { type: 'bearer' }) };
    },
    /** Runs the queued jobs until none is due. */
    async runJobs() {
      // runOnce returns early while the queue of a finished job is still locked.
      do await runOnce(createWorkerOptions(context, serverModules));
      while (await hasDueJobs(context));
    },
  };
}
