const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.*', '**/testing/**', 'e2e/**'];

/** Each layer may import only from those after it. */
const LAYERS = [['navigation'], ['screens'], ['components', 'hooks'], ['state'], ['services'], ['core']];
const APP = [...LAYERS.flat().filter((folder) => folder !== 'core'), 'consts', 'styles', 'translations'];
const zone = (target, from) => ({ target: `./${target}`, from: from.map((folder) => `./${folder}`) });
const zones = [
  ...LAYERS.slice(1).flatMap((layer, index) => layer.map((folder) => zone(folder, LAYERS.slice(0, index + 1).flat()))),
  ...[...APP, 'core'].map((folder) => zone(folder, ['server'])),
  zone('core', APP),
  zone('server', APP),
];

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.expo', 'ios', 'android', 'data', 'test-results'] },
  expo,
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    // The compiler checks imports, and much faster.
    rules: Object.fromEntries(
      ['namespace', 'default', 'no-named-as-default', 'no-named-as-default-member', 'export', 'no-unresolved'].map(
        (rule) => [`import/${rule}`, 'off'],
      ),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*', 'mobx*', 'node:*'] }],
    },
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
