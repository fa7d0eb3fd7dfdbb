import type { ServerModule } from '../../common/serverModule';

export const subscriptionsModule: ServerModule = { name: 'subscriptions', operations: [] };
