import { defineConfig } from 'vitest/config';

const OSM_IMPORT_TESTS = 'src/**/*.osm.test.ts';

export default defineConfig({
  test: {
    globalSetup: './test/globalSetup.ts',
    // Importing the server takes longer than most test files do. Each file has its own database.
    isolate: false,
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{src,dev,test}/**/*.test.ts'],
          exclude: [OSM_IMPORT_TESTS],
        },
      },
      { extends: true, test: { name: 'osm-import', include: [OSM_IMPORT_TESTS] } },
    ],
  },
});
