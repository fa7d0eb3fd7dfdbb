import { parseConfig } from '../src/common/config';
import { createContext, type ServerContext } from '../src/common/context';

/** The origin of the app in a browser. */
export const appOrigin = `http://localhost:${process.env.APP_PORT ?? 8081}`;

export function createDevelopmentContext(databaseUrl: string): ServerContext {
  const config = parseConfig({
    // Test logins need no password, so the default keeps them off the network.
    HOST: 'localhost',
    LOG_LEVEL: 'warn',
    OAUTH_REDIRECT_URIS: `dustbook://sign-in,${appOrigin}/sign-in`,
    ...process.env,
    DATABASE_URL: databaseUrl,
  });
  return createContext(config);
}
