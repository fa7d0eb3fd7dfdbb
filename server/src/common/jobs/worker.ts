import { EventEmitter } from 'node:events';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type RunnerOptions,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import type { ServerContext } from '../context';
import type { ServerModule } from '../serverModule';
import type { StopService } from '../shutdown';
import { recordWorkerHeartbeat, releaseJobsOfLostWorkers } from './repository';

const HEARTBEATS_PER_TIMEOUT = 6;

export function createWorkerOptions(
  context: ServerContext,
  modules: ServerModule[]
): RunnerOptions {
  const jobs = modules.flatMap((serverModule) => serverModule.jobs ?? []);
  const tasks = jobs.map((job): [string, Task] => [
    job.name,
    (payload) => job.runJob(context, payload),
  ]);
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : []
  );
  return {
    pgPool: context.database,
    concurrency: context.config.WORKER_CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(tasks),
    parsedCronItems: parseCronItems(cronItems),
    logger: new WorkerLogger(
      () => (level, message) => context.logger[level === 'warning' ? 'warn' : level](message)
    ),
  };
}

/** graphile-worker itself keeps the jobs of a killed worker locked for 4 hours. */
function startHeartbeat(
  { config, database, logger }: ServerContext,
  workerId: string
): NodeJS.Timeout {
  async function sendHeartbeat(): Promise<void> {
    try {
      await recordWorkerHeartbeat(database, workerId);
      await releaseJobsOfLostWorkers(database, config.WORKER_TIMEOUT_S);
    } catch (error) {
      logger.warn({ err: error }, 'Worker heartbeat failed');
    }
  }
  return setInterval(sendHeartbeat, (config.WORKER_TIMEOUT_S * 1000) / HEARTBEATS_PER_TIMEOUT);
}

export async function startWorker(
  context: ServerContext,
  modules: ServerModule[]
): Promise<StopService> {
  let heartbeatTimer: NodeJS.Timeout | undefined;
  const events: WorkerEvents = new EventEmitter();
  events.once('pool:create', ({ workerPool }) => {
    heartbeatTimer = startHeartbeat(context, workerPool.id);
  });
  const runner = await run({ ...createWorkerOptions(context, modules), events });
  return async () => {
    await runner.stop();
    clearInterval(heartbeatTimer);
  };
}
