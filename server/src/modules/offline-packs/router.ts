import type { ServerModule } from '../../common/serverModule';

export const offlinePacksModule: ServerModule = { name: 'offline-packs', operations: [] };
