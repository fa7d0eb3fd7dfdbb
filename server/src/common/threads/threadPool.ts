import { Piscina } from 'piscina';

const THREAD_IDLE_TIMEOUT_MS = 60_000;

interface ThreadPoolOptions {
  moduleUrl: URL;
  exportName: string;
  maxThreadCount: number;
  taskCountPerThread?: number;
}

/** Returns a pool that runs one exported function, of type `Task`, in threads that start on demand. */
export function createThreadPool<Task extends (input: never) => unknown>({
  moduleUrl,
  exportName,
  maxThreadCount,
  taskCountPerThread = 1,
}: ThreadPoolOptions): Piscina<Parameters<Task>[0], Awaited<ReturnType<Task>>> {
  return new Piscina({
    filename: moduleUrl.href,
    name: exportName,
    execArgv: ['--import', new URL('./prepareThread.js', import.meta.url).href],
    minThreads: 0,
    maxThreads: maxThreadCount,
    concurrentTasksPerWorker: taskCountPerThread,
    idleTimeout: THREAD_IDLE_TIMEOUT_MS,
  });
}
