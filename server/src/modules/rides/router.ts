import type { ServerModule } from '../../common/serverModule';

export const ridesModule: ServerModule = { name: 'rides', operations: [] };
