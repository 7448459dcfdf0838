const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.*', '**/testing/**', 'e2e/**'];

// A folder may import only from the layers after its own, so folders cannot form a circle.
const APP_LAYERS = [['navigation'], ['screens'], ['components'], ['hooks'], ['state'], ['services']];
const CORE_LAYERS = [['replica', 'hub', 'speech'], ['sync', 'parser'], ['local', 'wire'], ['model'], ['lexicon']].map(
  (layer) => layer.map((folder) => `core/${folder}`),
);
const APP = [...APP_LAYERS.flat(), 'consts', 'styles', 'translations'];

const zone = (target, from) => ({ target: `./${target}`, from: from.map((folder) => `./${folder}`) });
const oneWay = (layers) =>
  layers.flatMap((layer, index) =>
    layer.map((folder) =>
      zone(folder, [
        ...layers
          .slice(0, index + 1)
          .flat()
          .filter((other) => other !== folder),
        'server',
      ]),
    ),
  );
const zones = [...oneWay(APP_LAYERS), ...oneWay(CORE_LAYERS), zone('core', APP), zone('server', APP)];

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
      'import/no-cycle': ['error', { ignoreExternal: true }],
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
