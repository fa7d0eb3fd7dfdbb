import type { ServerModule } from '../../src/common/serverModule';

export const fakeStoreModule: ServerModule = { name: 'fake-store', operations: [] };
