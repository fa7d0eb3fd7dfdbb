import { parseConfig } from '../src/common/config';
import { createContext, type ServerContext } from '../src/common/context';
import { createFakeVerifier } from './fakeStore/fakeVerifier';

/** The origin of the app in a browser. */
export const appOrigin = `http://localhost:${process.env.APP_PORT ?? 8081}`;

export function createDevelopmentContext(databaseUrl: string): ServerContext {
  const config = parseConfig({
    // Test logins need no password, so the default keeps them off the network.
    HOST: 'localhost',
    LOG_LEVEL: 'warn',
    OAUTH_REDIRECT_URIS: `dustbook://sign-in,${appOrigin}/sign-in`,
    OPERATOR_NAME: 'Dustbook development server',
    OPERATOR_EMAIL: 'operator@example.com',
    ...process.env,
    DATABASE_URL: databaseUrl,
  });
  const context = createContext(config);
  const fakeVerifier = createFakeVerifier(context.database);
  return { ...context, storeVerifiers: { app_store: fakeVerifier, google_play: fakeVerifier } };
}
