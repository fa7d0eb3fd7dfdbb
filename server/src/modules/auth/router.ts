import type { ServerModule } from '../../common/serverModule';

export const authModule: ServerModule = { name: 'auth', operations: [] };
