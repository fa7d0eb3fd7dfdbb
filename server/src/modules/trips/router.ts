import type { ServerModule } from '../../common/serverModule';

export const tripsModule: ServerModule = { name: 'trips', operations: [] };
