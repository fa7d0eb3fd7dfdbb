import type { Logger } from 'pino';
import { createStoreVerifiers } from '../modules/subscriptions/stores/configuredVerifiers';
import type { StoreVerifiers } from '../modules/subscriptions/stores/storeVerifier';
import type { Config } from './config';
import { createDatabase, type Database } from './database/database';
import { createLogger } from './logger';

/** The dependencies that request handlers and jobs receive. */
export interface ServerContext {
  config: Config;
  database: Database;
  logger: Logger;
  storeVerifiers: StoreVerifiers;
}

export function createContext(config: Config): ServerContext {
  const logger = createLogger(config.LOG_LEVEL);
  return {
    config,
    logger,
    database: createDatabase(config, logger),
    storeVerifiers: createStoreVerifiers(config, fetch),
  };
}
