import type { Router } from 'express';
import type { ServerContext } from './context';
import type { Operation } from './http/operation';
import type { Job } from './jobs/job';

/** What one directory of `modules/` adds to the server. */
export interface ServerModule {
  /** The OpenAPI tag of its operations. */
  name: string;
  operations: Operation[];
  jobs?: Job[];
  /** Routes outside the API description, such as HTML pages. */
  createRouter?: (context: ServerContext) => Router;
}
