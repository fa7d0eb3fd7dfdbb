import { defineConfig } from '@playwright/test';
import which from 'which';
import { API_PORT, API_URL, APP_PORT, APP_URL } from './e2e/support/addresses';

/** The headless shell comes first, because the full browser builds a window for each test. */
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
const BUILD_TIMEOUT_MS = 600_000;

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/test-results',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
    storageState: {
      cookies: [],
      origins: [{ origin: APP_URL, localStorage: [{ name: 'dev/apiUrl', value: API_URL }] }],
    },
  },
  webServer: [
    {
      command: 'node --import tsx dev/main.ts --temporary-database',
      cwd: `${__dirname}/server`,
      env: { PORT: String(API_PORT), APP_PORT: String(APP_PORT) },
      url: `${API_URL}/health`,
      timeout: BUILD_TIMEOUT_MS,
      // The server drops its database on SIGTERM.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
    {
      command: 'npm --prefix dev run -s build:web && tsx e2e/support/serveApp.mts',
      cwd: __dirname,
      env: { PORT: String(APP_PORT), EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      url: APP_URL,
      timeout: BUILD_TIMEOUT_MS,
    },
  ],
});
