import type { ServerModule } from '../../common/serverModule';

export const thumbnailsModule: ServerModule = { name: 'thumbnails', operations: [] };
