const SHIPPED_AS_MODULES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  '@bugsnag',
  '@shopify/flash-list',
  'standard-navigation',
  'country-to-currency',
  'p-timeout',
];

const project = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  // The presets' mocks record every call, React's reads of the clock included, and would fill the heap.
  clearMocks: true,
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  transformIgnorePatterns: [`node_modules/(?!${SHIPPED_AS_MODULES.join('|')})`],
});

// Code that is the same on every platform is tested once; `*.native.test` runs under both presets.
module.exports = {
  testTimeout: 180_000,
  // A screen test that times out can leave the app mounted, and its timers would keep Jest waiting.
  forceExit: true,
  projects: [
    project('ios', ['<rootDir>/tests/**/*.test.{js,jsx}']),
    project('android', ['<rootDir>/tests/**/*.native.test.{js,jsx}']),
  ],
};
