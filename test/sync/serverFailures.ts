import { MemoryServerError, type MemoryServer } from '@dev/memory-server';

/** Makes the operation `pattern` respond with an error, and returns the function that restores it. */
export function failOperation(server: MemoryServer, pattern: string, status: number, code: string) {
  const handleRequest = server.handlers[pattern];
  server.handlers[pattern] = () => {
    throw new MemoryServerError(status, code);
  };
  return () => void (server.handlers[pattern] = handleRequest);
}
