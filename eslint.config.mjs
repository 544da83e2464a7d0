import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import globals from 'globals';
import typescript from 'typescript-eslint';

// A directory of apps/mobile/src imports only from its own layer and the layers after it.
const APP_LAYERS = [
  ['App.tsx'],
  ['navigation'],
  ['screens'],
  [
    'account',
    'customers',
    'inbox',
    'leads',
    'lock',
    'messages',
    'notes',
    'photos',
    'push',
    'review',
    'savedReplies',
    'search',
    'tasks',
    'thread',
  ],
  ['session'],
  ['sync'],
  ['state', 'api', 'native'],
  ['ui'],
  ['rules', 'routes', 'i18n'],
].map(layer => layer.map(name => `apps/mobile/src/${name}`));

const importZones = [
  { target: ['apps', 'packages'], from: ['dev', 'e2e', 'bench'] },
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1).flat(),
  })),
];

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/tests/**', 'e2e/**'];

// The rules that need types or React's compiler are in .oxlintrc.json, where they run natively.
export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.venv/',
    '**/build/',
    '**/Pods/',
    'server/staticfiles/',
    'server/baton/webchat/static/widget/',
    'dev/.data/',
    'e2e/test-results/',
    'packages/contracts/src/api.ts',
  ]),
  js.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/static/**/*.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['apps/mobile/index.js'],
    languageOptions: {
      globals: { __DEV__: 'readonly' },
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
  },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    files: ['apps/*/src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ExportAllDeclaration, ExportNamedDeclaration[source]',
          message: 'Import from the defining module instead of re-exporting.',
        },
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a color token from @baton/design.',
        },
      ],
    },
  }
);
