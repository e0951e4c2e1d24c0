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

const DEVICE = {
  group: [
    'expo-*',
    '!expo-font',
    '!expo-splash-screen',
    '!expo-status-bar',
    '@bugsnag/*',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    'react-native-cloud-storage',
  ],
  message: 'Only services/ reaches outside the app.',
};
const BARE_BUTTONS = {
  name: 'react-native',
  importNames: [
    'Button',
    'Pressable',
    'TouchableHighlight',
    'TouchableOpacity',
    'TouchableWithoutFeedback',
  ],
  message: 'Use Touchable, which takes a double tap as one.',
};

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
  {
    files: LAYERS.map((layer) => `${layer}/**`),
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: LAYERS.slice(1).map((layer, index) => ({
            target: layer,
            from: LAYERS.slice(0, index + 1),
            message: 'Imports point only down the layers.',
          })),
        },
      ],
    },
  },
  {
    files: LAYERS.map((layer) => `${layer}/**`),
    ignores: ['services/**', 'components/taps/**'],
    rules: { 'no-restricted-imports': ['error', { paths: [BARE_BUTTONS], patterns: [DEVICE] }] },
  },
  { ...i18next.configs['flat/recommended'], files: ['app/**/*.jsx', 'components/**/*.jsx'] },
  {
    files: ['tests/**', 'bench/**', 'plugins/**', '*.config.js', 'metro.*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
