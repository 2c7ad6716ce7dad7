const reactNativeConfig = require('@react-native/eslint-config/flat');
const {defineConfig, globalIgnores} = require('eslint/config');
const tseslint = require('typescript-eslint');

const hermesRules = require('./scripts/eslint/hermesRules');
const importRules = require('./scripts/eslint/importRules');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'jest.setup.js'];

// No rule needs type information, which keeps a full run to seconds.
module.exports = defineConfig([
  globalIgnores([
    '.cache/',
    'android/',
    'build/',
    'coverage/',
    'ios/',
    'playwright-report/',
    'server/',
    'src/services/generatedApi.ts',
    'test-results/',
    'vendor/',
  ]),
  reactNativeConfig,
  {files: ['**/*.mts'], extends: [tseslint.configs.recommended]},
  {
    rules: {'no-void': ['error', {allowAsStatement: true}], 'prefer-const': 'error'},
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        {fixStyle: 'inline-type-imports', disallowTypeAnnotations: false},
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: [...TEST_FILES, '**/*.spec.ts'],
    rules: {'@typescript-eslint/explicit-module-boundary-types': 'error'},
  },
  {
    files: ['jest.setup.js'],
    languageOptions: {globals: {jest: 'readonly'}},
  },
  {
    files: ['e2e/**'],
    // Playwright's expect takes a message as its second argument.
    rules: {'jest/valid-expect': 'off'},
  },
  {
    files: ['src/**', 'index.js'],
    ignores: TEST_FILES,
    rules: hermesRules,
  },
  {ignores: TEST_FILES, extends: importRules},
]);
