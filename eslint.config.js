const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// A folder may import only from those after it.
const LAYERS = [
  'app',
  'components',
  'hooks',
  'store',
  'services',
  'locales',
  'ledger',
  'constants',
];

// These pass in Jest and Chromium, and crash on a phone.
const message = 'Hermes, the engine on phones, lacks this.';
const MISSING_INTL = [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'DurationFormat',
  'Segmenter',
  'Locale',
  'supportedValuesOf',
];
const MISSING_METHODS = [
  'toSorted',
  'groupBy',
  'formatRange',
  'formatRangeToParts',
  'formatToParts',
];
const ITERATOR_HELPER =
  'CallExpression[callee.property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
  '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
  ':not([callee.object.callee.object.name="Object"])';

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'ios', 'android', 'test-results'] },
  expo,
  prettier,
  {
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: LAYERS.map((layer) => `${layer}/**`),
    rules: {
      'no-restricted-globals': ['error', { name: 'Iterator', message }],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL.map((property) => ({ object: 'Intl', property, message })),
        ...MISSING_METHODS.map((property) => ({ property, message })),
      ],
      'no-restricted-syntax': ['error', { selector: ITERATOR_HELPER, message }],
    },
  },
  LAYERS.slice(1).map((layer, index) => ({
    files: [`${layer}/**`],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: LAYERS.slice(0, index + 1).map((above) => `@/${above}/*`) },
      ],
    },
  })),
  { ...i18next.configs['flat/recommended'], files: ['app/**/*.jsx', 'components/**/*.jsx'] },
  {
    files: ['tests/**', 'bench/**', 'plugins/**', 'scripts/**', '*.config.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
