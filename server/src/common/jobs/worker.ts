import { EventEmitter, once } from 'node:events';
import { setTimeout as waitForDelay } from 'node:timers/promises';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import type { ServerContext } from '../context';
import type { ServerModule } from '../serverModule';
import type { StopService } from '../shutdown';
import { recordWorkerHeartbeat, releaseJobsOfLostWorkers } from './repository';

const HEARTBEATS_PER_TIMEOUT = 6;
const RESTART_DELAY_MS = 2000;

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

async function startRunner(context: ServerContext, modules: ServerModule[]): Promise<Runner> {
  let heartbeatTimer: NodeJS.Timeout | undefined;
  const events: WorkerEvents = new EventEmitter();
  events.once('pool:create', ({ workerPool }) => {
    heartbeatTimer = startHeartbeat(context, workerPool.id);
  });
  // In batch mode, a failure to release a job stops the runner. Otherwise it is an unhandled rejection.
  const preset = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };
  const runner = await run({ ...createWorkerOptions(context, modules), events, preset });
  void runner.promise.finally(() => clearInterval(heartbeatTimer));
  return runner;
}

/**
 * Replaces a runner that has stopped, which happens when the database restarts. The new runner has
 * another id, so the jobs that the old one had locked are released like those of a killed worker.
 */
export function startWorker(context: ServerContext, modules: ServerModule[]): StopService {
  const stopController = new AbortController();
  const stopRequest = once(stopController.signal, 'abort').then(() => 'stop_requested');

  async function superviseRunner(): Promise<void> {
    while (!stopController.signal.aborted) {
      try {
        const runner = await startRunner(context, modules);
        const outcome = await Promise.race([runner.promise, stopRequest]);
        if (outcome === 'stop_requested') await runner.stop();
      } catch (error) {
        context.logger.error({ err: error }, 'The job runner failed');
        await waitForDelay(RESTART_DELAY_MS);
      }
    }
  }

  const supervision = superviseRunner();
  return () => {
    stopController.abort();
    return supervision;
  };
}
