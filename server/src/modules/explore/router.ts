import type { ServerModule } from '../../common/serverModule';

export const exploreModule: ServerModule = { name: 'explore', operations: [] };
