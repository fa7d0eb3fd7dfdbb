import type { ServerModule } from '../../common/serverModule';

export const groupsModule: ServerModule = { name: 'groups', operations: [] };
