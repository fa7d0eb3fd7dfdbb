import type { ServerModule } from '../../src/common/serverModule';

export const previewTilesModule: ServerModule = { name: 'preview-tiles', operations: [] };
