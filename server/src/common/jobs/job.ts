import type { z } from 'zod';
import type { ServerContext } from '../context';

export interface Job<Payload = unknown> {
  name: string;
  /** A cron expression in UTC, for a job that runs on a schedule. */
  schedule?: string;
  runJob: (context: ServerContext, payload: Payload) => Promise<void>;
}

/** Defines a job that takes a payload. The stored payload is validated before `runJob` receives it. */
export function defineJob<Payload>(
  definition: Job<Payload> & { payloadSchema: z.ZodType<Payload> }
): Job {
  return {
    ...definition,
    runJob: (context, payload) =>
      definition.runJob(context, definition.payloadSchema.parse(payload)),
  };
}
