import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_ROOT = path.join(import.meta.dirname, '../..');

export const BUILD_ENVIRONMENT = {
  DUSTBOOK_API_URL: 'https://api.dustbook.example',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-maps-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
};

/** Throws an error with the command's standard error output when it fails. */
export function runExpoCommand(
  commandArguments: string[],
  {
    projectRoot = REPOSITORY_ROOT,
    environment = BUILD_ENVIRONMENT,
  }: { projectRoot?: string; environment?: Record<string, string> } = {}
): void {
  execFileSync('npx', ['expo', ...commandArguments], {
    cwd: projectRoot,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...environment },
    stdio: 'pipe',
  });
}
