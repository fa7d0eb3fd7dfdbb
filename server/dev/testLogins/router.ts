import { z } from 'zod';
import { createSession } from '../../src/common/authentication/sessions';
import { definePublicOperation } from '../../src/common/http/operation';
import { defineJsonResponse } from '../../src/common/http/responses';
import { nameSchema } from '../../src/common/schemas';
import type { ServerModule } from '../../src/common/serverModule';
import { getUser } from '../../src/modules/users/repository';
import { userSchema } from '../../src/modules/users/schemas';
import { ensureTestCredentials } from '../testCredentials';
import { insertTestUser } from './repository';
import { TEST_USERS } from './testUsers';

export const testLoginsModule: ServerModule = {
  name: 'test-logins',
  operations: [
    definePublicOperation({
      operationId: 'createTestSession',
      method: 'post',
      path: '/dev/sessions',
      summary: 'Sign in as a fixed test user, or as a new user without data',
      body: z.union([
        z.object({ login: z.enum(['free', 'premium']) }),
        z.object({ displayName: nameSchema, isPremium: z.boolean() }),
      ]),
      response: defineJsonResponse(z.object({ token: z.string(), user: userSchema })),
      async handleRequest({ database, body }) {
        const userId = await insertTestUser(
          database,
          'login' in body ? TEST_USERS[body.login] : body
        );
        await ensureTestCredentials(database, userId);
        return {
          token: await createSession(database, userId),
          user: await getUser(database, userId),
        };
      },
    }),
  ],
};
