import { defineOperation } from '../../common/http/operation';
import { defineJsonResponse } from '../../common/http/responses';
import type { ServerModule } from '../../common/serverModule';
import { refreshSubscriptionsJob } from './refreshJob';
import { receiptInputSchema, subscriptionStateSchema } from './schemas';
import { getSubscriptionState, verifySubscription } from './service';

export const subscriptionsModule: ServerModule = {
  name: 'subscriptions',
  operations: [
    defineOperation({
      operationId: 'getSubscription',
      method: 'get',
      path: '/subscription',
      summary: "Get the user's subscription and the end of premium",
      response: defineJsonResponse(subscriptionStateSchema),
      handleRequest: ({ database, user }) => getSubscriptionState(database, user.id),
    }),
    defineOperation({
      operationId: 'verifySubscription',
      method: 'post',
      path: '/subscription/verify',
      summary:
        'Verify a store receipt and set `premiumUntil`. Refusals are 409 `invalid_receipt`, ' +
        '`purchase_pending` and `purchase_of_other_account`, and 503 `store_not_configured` and ' +
        '`store_unavailable`',
      body: receiptInputSchema,
      response: defineJsonResponse(subscriptionStateSchema),
      handleRequest: ({ user, body, ...context }) => verifySubscription(context, user.id, body),
    }),
  ],
  jobs: [refreshSubscriptionsJob],
};
