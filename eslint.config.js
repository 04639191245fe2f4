const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

// Imports point down these lists, never up.
const APP_LAYERS = [
  'navigation',
  'app',
  'components',
  'hooks',
  'src/state',
  'src/services',
  'src/theme',
];
const CORE_LAYERS = ['core/rules', 'core/schedule', 'core/text', 'core/api'];
const LAYERS = [...APP_LAYERS, ...CORE_LAYERS];
const zones = [
  ...LAYERS.map((target, i) => ({ target, from: ['server', ...LAYERS.slice(0, i)] })),
  { target: 'server', from: APP_LAYERS },
  { target: 'core', from: ['server', ...APP_LAYERS] },
];

const COLOUR =
  '/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\\(.*|white|black|red|green|blue|gr[ae]y|gold|navy)$/i';

module.exports = defineConfig([
  expoConfig,
  { ignores: ['**/dist', '.expo', 'test-results'] },
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['{navigation,app,components,hooks,src}/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${COLOUR}]`, message: 'Colours live in src/theme.' },
      ],
    },
  },
  {
    files: ['core/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(node:|@?react|@?expo)', message: 'core/ has no React and no I/O.' },
          ],
        },
      ],
    },
  },
]);
