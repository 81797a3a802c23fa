const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** A layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'services', 'stores', 'lib', 'types'];
const SHIPPED_PATHS = [...LAYERS, 'constants', 'modules', 'App.tsx', 'index.ts'];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: SHIPPED_PATHS, from: ['dev', 'test', 'bench'] },
  { target: LAYERS.filter((layer) => layer !== 'services'), from: 'modules' },
  { target: 'components/ui', from: ['services', 'stores', 'types'] },
];

module.exports = defineConfig([
  { ignores: ['ios', '**/dist', '.build', '**/.expo', 'test-results', '**/expo-env.d.ts'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  {
    files: ['app/**', 'components/**', 'hooks/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Color literals belong in constants/design.',
        },
      ],
    },
  },
  {
    files: ['lib/**'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-*', 'expo', 'expo-*'],
              message: 'lib/ also runs in the widget extension.',
            },
            {
              group: ['@/types/*', 'zod'],
              allowTypeImports: true,
              message: 'zod must stay out of the widget bundle.',
            },
          ],
        },
      ],
    },
  },
]);
