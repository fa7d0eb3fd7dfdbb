import { pino, type Logger } from 'pino';

/** Keeps the message and stack only: `detail` of a database error quotes row values. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  return { type: error.name, message: error.message, stack: error.stack };
}

export function createLogger(level: string): Logger {
  return pino({ level, serializers: { err: serializeError } });
}
