import type { ServerModule } from '../../common/serverModule';

export const exportsModule: ServerModule = { name: 'exports', operations: [] };
