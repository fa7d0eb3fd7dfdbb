const { availableParallelism } = require('node:os');
const expoPreset = require('jest-expo/jest-preset');

/** Packages that publish only ES modules, JSX or Flow. */
const transformedPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'lucide-react-native',
  'nativewind',
  '@exodus/bytes',
  'html-encoding-sniffer',
  'react-error-boundary',
];

const appProject = {
  roots: ['src', 'dev', 'test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['./test/setup.ts'],
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${transformedPackages.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  // With the build for React Native, responses have no body under Jest.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
};

module.exports = {
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 60_000,
  testSequencer: './test/entryPointSequencer.js',
  projects: [
    { displayName: 'core', roots: ['packages'] },
    { ...appProject, displayName: 'ios', preset: 'jest-expo/ios' },
    {
      ...appProject,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['**/productionEntry.test.tsx'],
    },
  ],
};
