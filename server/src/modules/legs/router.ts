import type { ServerModule } from '../../common/serverModule';

export const legsModule: ServerModule = { name: 'legs', operations: [] };
