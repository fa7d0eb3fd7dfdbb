import type { ServerModule } from '../../common/serverModule';

export const filesModule: ServerModule = { name: 'files', operations: [] };
