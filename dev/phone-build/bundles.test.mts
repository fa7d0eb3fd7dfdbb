import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';
import { REPOSITORY_ROOT, runExpoCommand } from './expoCommand.mjs';

const outputDirectory = path.join(REPOSITORY_ROOT, 'build/phone');

function listBundledSources(platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources
    );
}

before(() =>
  runExpoCommand([
    'export',
    '--platform',
    'android',
    '--platform',
    'ios',
    '--source-maps',
    '--no-bytecode',
    '--output-dir',
    outputDirectory,
  ])
);

for (const platform of ['android', 'ios']) {
  describe(`the ${platform} bundle`, () => {
    it('contains the production services', () => {
      assert.ok(listBundledSources(platform).includes('/src/app/phone/phoneServices.ts'));
    });

    it('contains nothing from dev/, test/, e2e/ or server/', () => {
      assert.deepEqual(
        listBundledSources(platform).filter((source) => /^\/(dev|test|e2e|server)\//.test(source)),
        []
      );
    });
  });
}

it('refuses to build without a server address', () => {
  assert.throws(
    () => runExpoCommand(['export'], { environment: { DUSTBOOK_API_URL: '' } }),
    /Set DUSTBOOK_API_URL/
  );
});
