import type { ServerModule } from '../../common/serverModule';

export const sharesModule: ServerModule = { name: 'shares', operations: [] };
