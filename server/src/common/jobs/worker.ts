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
import { startHeartbeat } from './heartbeat';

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

async function startRunner(
  context: ServerContext,
  modules: ServerModule[],
  onOrphanedJob: () => void
): Promise<Runner> {
  const events: WorkerEvents = new EventEmitter();
  const stopHeartbeat = startHeartbeat(context, events, onOrphanedJob);
  // In batch mode, a failure to release a job stops the runner. Otherwise it is an unhandled rejection.
  const preset = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };
  const runner = await run({ ...createWorkerOptions(context, modules), events, preset });
  void runner.promise.finally(stopHeartbeat);
  return runner;
}

async function waitForStopRequest({ signal }: AbortController): Promise<'stop_requested'> {
  await once(signal, 'abort');
  return 'stop_requested';
}

/**
 * Replaces a runner that has an orphaned job, or that a restart of the database has stopped. The new
 * runner has another id, so the old one's locks are released like those of a killed worker.
 */
export function startWorker(context: ServerContext, modules: ServerModule[]): StopService {
  const stopController = new AbortController();
  const stopRequest = waitForStopRequest(stopController);

  async function superviseRunner(): Promise<void> {
    while (!stopController.signal.aborted) {
      try {
        const restartController = new AbortController();
        const restartRequest = waitForStopRequest(restartController);
        const runner = await startRunner(context, modules, () => restartController.abort());
        const outcome = await Promise.race([runner.promise, stopRequest, restartRequest]);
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
