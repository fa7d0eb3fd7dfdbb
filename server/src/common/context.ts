import type { Logger } from 'pino';
import type { Config } from './config';
import { createDatabase, type Database } from './database/database';
import { createLogger } from './logger';

/** The dependencies that request handlers and jobs receive. */
export interface ServerContext {
  config: Config;
  database: Database;
  logger: Logger;
}

export function createContext(config: Config): ServerContext {
  const logger = createLogger(config.LOG_LEVEL);
  return { config, logger, database: createDatabase(config, logger) };
}
