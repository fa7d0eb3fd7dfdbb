import { makeWorkerUtils } from 'graphile-worker';
import type { ServerContext } from '../context';
import { runTransaction } from '../database/database';
import type { ServerModule } from '../serverModule';
import { lockJobQueues } from './repository';

/** Deletes the jobs without an attempt left, and the users' empty queues, which slow every poll. */
async function cleanUpJobQueues({ config, database }: ServerContext): Promise<void> {
  const workerUtils = await makeWorkerUtils({ connectionString: config.DATABASE_URL });
  try {
    await runTransaction(database, async (transaction) => {
      await lockJobQueues(transaction);
      await workerUtils.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS', 'GC_JOB_QUEUES'] });
    });
  } finally {
    await workerUtils.release();
  }
}

export const queueCleanupModule: ServerModule = {
  name: 'queue-cleanup',
  operations: [],
  jobs: [{ name: 'clean_up_job_queues', schedule: '5 * * * *', runJob: cleanUpJobQueues }],
};
