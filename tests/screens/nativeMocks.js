// Stand-ins for the native modules that the screens call, and an Intl as bare as Hermes's.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/datetimepicker', () => {
  const { createElement } = require('react');
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (props) => createElement(View, { ...props, testID: 'ios-picker' }),
    DateTimePickerAndroid: { open: jest.fn() },
  };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(80),
  };
});

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-network', () => {
  const listeners = new Set();
  return {
    listeners,
    getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
    addNetworkStateListener: (listener) =>
      listeners.add(listener) && { remove: () => listeners.delete(listener) },
  };
});
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [
    { languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD', decimalSeparator: '.' },
  ]),
  getCalendars: () => [{ uses24hourClock: false, firstWeekday: 1, timeZone: 'America/New_York' }],
}));
jest.mock('@/services/crashReports');

for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale']) {
  delete Intl[name];
}

// Under Jest no view has a native tag, which Reanimated would warn about on each timeline.
const { configureReanimatedLogger, ReanimatedLogLevel } = require('react-native-reanimated');

configureReanimatedLogger({ level: ReanimatedLogLevel.error });
