import { afterEach, beforeAll } from 'vitest';
import { loadDemoRegion } from '../../dev/demoRegion/demoRegion';
import { setUpTestServer } from '../testServer';

/** Runs a test server with the demo region. Call it once, at file level. */
export function setUpContractServer() {
  const server = setUpTestServer(() => ({ LOG_LEVEL: 'silent' }));

  beforeAll(() => loadDemoRegion(server.getContext().database));

  // A test that runs its jobs would otherwise also run those of all earlier tests.
  afterEach(() =>
    server
      .getContext()
      .database.query(
        'SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs'
      )
  );

  return server;
}
