import type { ServerModule } from '../../common/serverModule';

export const accountModule: ServerModule = { name: 'account', operations: [] };
