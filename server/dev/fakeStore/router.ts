import { defineOperation } from '../../src/common/http/operation';
import { emptyResponse } from '../../src/common/http/responses';
import type { ServerModule } from '../../src/common/serverModule';
import { updatePremiumUntil } from '../../src/modules/subscriptions/repository';
import { expirePurchases } from './repository';

export const fakeStoreModule: ServerModule = {
  name: 'fake-store',
  operations: [
    defineOperation({
      operationId: 'expireSubscription',
      method: 'post',
      path: '/dev/subscription/expiry',
      summary: "End the user's premium now. Restoring an expired purchase grants nothing",
      response: emptyResponse,
      async handleRequest({ database, user }) {
        await expirePurchases(database, user.id);
        await updatePremiumUntil(database, [user.id]);
      },
    }),
  ],
};
