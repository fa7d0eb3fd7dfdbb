import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';
import { REPOSITORY_ROOT, runExpoCommand } from './expoCommand.mjs';

const outputDirectory = path.join(REPOSITORY_ROOT, 'build/phone');

const hermesCompilerPath = path.join(
  REPOSITORY_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc'
);
const canRunHermesCompiler =
  process.platform === 'darwin' || (process.platform === 'linux' && process.arch === 'x64');

function findBundlePath(platform: string): string {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const [fileName] = readdirSync(bundleDirectory).filter((name) => name.endsWith('.js'));
  return path.join(bundleDirectory, fileName);
}

function listBundledSources(platform: string): string[] {
  return JSON.parse(readFileSync(`${findBundlePath(platform)}.map`, 'utf8')).sources;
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

    it('registers the compiled Tailwind styles', () => {
      const bundle = readFileSync(findBundlePath(platform), 'utf8');

      assert.ok(/injectData\)\(\{"?\$compiled"?:.*"bg-accent":/.test(bundle));
    });

    it('compiles to Hermes bytecode', { skip: !canRunHermesCompiler }, () => {
      const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);

      const { status, stderr } = spawnSync(
        hermesCompilerPath,
        ['-emit-binary', '-O0', '-w', '-out', bytecodePath, findBundlePath(platform)],
        { encoding: 'utf8' }
      );

      assert.equal(status, 0, stderr);
    });
  });
}

it('refuses to build without a server address', () => {
  assert.throws(
    () => runExpoCommand(['export'], { environment: { DUSTBOOK_API_URL: '' } }),
    /Set DUSTBOOK_API_URL/
  );
});
