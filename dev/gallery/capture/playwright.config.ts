import { defineConfig } from '@playwright/test';
import endToEndConfig from '../../../playwright.config';

export default defineConfig({
  ...endToEndConfig,
  testDir: '.',
  testMatch: 'captureStates.ts',
  outputDir: '../../../build/test-results',
  use: {
    ...endToEndConfig.use,
    // A phone does not round glyph widths, so hinted text would wrap at other words.
    launchOptions: { ...endToEndConfig.use?.launchOptions, args: ['--font-render-hinting=none'] },
  },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'small', use: { viewport: { width: 360, height: 640 } } },
    { name: 'large-text' },
  ],
});
