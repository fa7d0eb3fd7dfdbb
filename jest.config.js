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

module.exports = {
  preset: 'jest-expo',
  roots: ['src', 'dev', 'packages', 'test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 30_000,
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
