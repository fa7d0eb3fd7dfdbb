const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const tseslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx,mts}', 'e2e/**', 'test/**'];

const restrictedPaths = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>.',
  },
];
const developmentImports = {
  group: ['@dev/*', '@test/*', '**/dev/**'],
  message: 'Production code must build without dev/ and test/.',
};
const paperImport = { name: 'react-native-paper', message: 'Only shared/ui imports Paper.' };

module.exports = defineConfig(
  globalIgnores([
    'server',
    '**/build',
    '**/android',
    '**/ios',
    '**/.expo',
    'src/shared/api/generated',
  ]),
  expoConfig,
  { files: ['**/*.mts'], extends: [tseslint.configs.recommended] },
  {
    rules: {
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no toSorted.' },
      ],
      // tsc reports these faults, and the rules parse every imported package.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['dev/index.tsx'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { varsIgnorePattern: '^_', argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': [
        'error',
        { paths: [...restrictedPaths, paperImport], patterns: [developmentImports] },
      ],
    },
  },
  {
    files: ['src/shared/ui/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: restrictedPaths, patterns: [developmentImports] },
      ],
    },
  }
);
