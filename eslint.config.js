const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const NON_PRODUCTION_FILES = [
  'frontend/{dev,test,e2e,bench}/**',
  '**/*.test.{ts,tsx}',
  '**/*.bench.ts',
  '**/*.config.{js,ts}',
];

const SHARED_LAYERS = [
  'api',
  'components',
  'config',
  'constants',
  'context',
  'data',
  'hooks',
  'locales',
  'services',
  'storage',
  'types',
  'utils',
];

const INTL_APIS_MISSING_IN_HERMES = [
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
  'DisplayNames',
];
const HERMES_MESSAGE = 'Hermes does not implement it.';

module.exports = defineConfig([
  globalIgnores(['backend', '**/dist', '**/build', '**/.expo', '**/*.generated.*']),
  expoConfig,
  {
    settings: { react: { version: '19' } },
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The TypeScript compiler reports these, without parsing every dependency again.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.ts'],
    ignores: NON_PRODUCTION_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['frontend/**/*.{ts,tsx}'],
    ignores: NON_PRODUCTION_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: `${__dirname}/frontend`,
          zones: [
            { target: '.', from: ['dev', 'test', 'e2e', 'bench'] },
            { target: 'features', from: 'app' },
            { target: SHARED_LAYERS, from: ['app', 'features'] },
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'document', 'localStorage', 'window'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        ...INTL_APIS_MISSING_IN_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
