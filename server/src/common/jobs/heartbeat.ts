import type { WorkerEvents } from 'graphile-worker';
import type { ServerContext } from '../context';
import { hasOrphanedJob, recordWorkerHeartbeat, releaseJobsOfLostWorkers } from './repository';

const HEARTBEATS_PER_TIMEOUT = 6;

/**
 * Sends the heartbeats of the runner that emits `events`, and returns the function that ends them.
 * Without them, graphile-worker keeps two kinds of job locked for 4 hours: those of a killed worker,
 * and an orphaned job, whose lock was committed just before the worker's connection failed.
 */
export function startHeartbeat(
  { config, database, logger }: ServerContext,
  events: WorkerEvents,
  onOrphanedJob: () => void
): () => void {
  const timeoutS = config.WORKER_TIMEOUT_S;
  const runningJobIds = new Set<string>();
  let timer: NodeJS.Timeout | undefined;

  async function sendHeartbeat(workerId: string): Promise<void> {
    try {
      await recordWorkerHeartbeat(database, workerId);
      await releaseJobsOfLostWorkers(database, timeoutS);
      if (await hasOrphanedJob(database, workerId, [...runningJobIds], timeoutS)) onOrphanedJob();
    } catch (error) {
      logger.warn({ err: error }, 'Worker heartbeat failed');
    }
  }

  events.on('job:start', ({ job }) => runningJobIds.add(job.id));
  events.on('job:complete', ({ job }) => runningJobIds.delete(job.id));
  events.once('pool:create', ({ workerPool }) => {
    timer = setInterval(sendHeartbeat, (timeoutS * 1000) / HEARTBEATS_PER_TIMEOUT, workerPool.id);
  });
  return () => clearInterval(timer);
}
