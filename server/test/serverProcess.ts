import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  child: ChildProcess;
  logLines: string[];
  /** Resolves to the exit code, or to null when the signal ended the process. */
  stopProcess: (signal: NodeJS.Signals) => Promise<number | null>;
}

/** Starts a production entry point in its own process. */
export function startServerProcess(
  entryPoint: 'api' | 'worker',
  environment: NodeJS.ProcessEnv
): ServerProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', `src/${entryPoint}.ts`], {
    cwd: path.join(import.meta.dirname, '..'),
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const logLines: string[] = [];
  createInterface({ input: child.stdout }).on('line', (line) => {
    logLines.push(line);
    if (line.includes('"Listening"')) child.emit('listening', JSON.parse(line).address.port);
  });
  const closed = once(child, 'close');
  return {
    child,
    logLines,
    async stopProcess(signal) {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}

export async function startApiProcess(environment: NodeJS.ProcessEnv) {
  const apiProcess = startServerProcess('api', environment);
  const [port] = await once(apiProcess.child, 'listening');
  return { ...apiProcess, url: `http://127.0.0.1:${port}` };
}
