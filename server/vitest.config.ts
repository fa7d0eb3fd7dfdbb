import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const OSM_IMPORT_TESTS = 'src/**/*.osm.test.ts';

export default defineConfig({
  test: {
    // Uses both cores of a small machine, and stays below PostgreSQL's 100 connections on a large one.
    maxWorkers: Math.min(4, availableParallelism()),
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
