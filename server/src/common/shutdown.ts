import type { ServerContext } from './context';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Stops accepting work and resolves when the work in progress has finished. */
export type StopService = () => Promise<void>;

export function registerShutdown(
  { database, logger }: ServerContext,
  stopFunctions: StopService[]
): void {
  let isShuttingDown = false;

  async function shutDownProcess(signal: string): Promise<void> {
    if (isShuttingDown) return;
    isShuttingDown = true;
    logger.info({ signal }, 'Shutting down');
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    await Promise.all(stopFunctions.map((stopService) => stopService()));
    await database.end();
  }

  process.on('SIGINT', shutDownProcess);
  process.on('SIGTERM', shutDownProcess);
}
