// The real Bugsnag client, with `fetch` replaced so that nothing leaves the test.
jest.mock('@react-native-community/netinfo', () => ({
  __esModule: true,
  ...require('@react-native-community/netinfo/jest/netinfo-mock'),
  default: require('@react-native-community/netinfo/jest/netinfo-mock'),
}));
jest.mock('expo-secure-store', () => ({
  getItem: () => null,
  setItem: (key, id) => (global.deviceId = id),
}));

const KEY = '0123456789abcdef0123456789abcdef';
const PRIVATE =
  'Zoë Quist is owed 1234.56\n    at school gate 15:30\n    at Quist (notes.js:1234:56)';
const nextTurn = () => new Promise((resolve) => setTimeout(resolve, 20));

let throwUnhandled;
let reports;

beforeEach(() => {
  jest.resetModules();

  global.ErrorUtils = {
    getGlobalHandler: () => () => {},
    setGlobalHandler: (handler) => (throwUnhandled = handler),
  };
  reports = require('@/services/crashReports');
  // After the imports, since Expo installs a fetch of its own.
  global.fetch = jest.fn(async () => ({ ok: true, text: async () => '' }));
});

async function sentAfter(action) {
  reports.startCrashReports(KEY);
  await nextTurn();
  action();
  await nextTurn();
  return fetch.mock.calls.map(([, { body }]) => body);
}

test.each([
  [
    'an unhandled error',
    () => throwUnhandled(new TypeError(PRIVATE, { cause: new Error(PRIVATE) }), false),
  ],
  [
    'a screen’s error',
    () => reports.reportCrash(Object.assign(new Error(PRIVATE), { name: 'Zoë Quist' })),
  ],
  [
    'a thrown record',
    () => reports.reportCrash({ name: 'Zoë Quist', message: PRIVATE, amount: 1234.56 }),
  ],
  ['a thrown string', () => reports.reportCrash(PRIVATE)],
])('the report of %s holds no name, note, amount or device id', async (name, crash) => {
  const log = jest.spyOn(console, 'log').mockImplementation(() => {});
  const bodies = await sentAfter(() => {
    console.log(PRIVATE);
    crash();
  });
  log.mockRestore();
  expect(bodies).toHaveLength(1);
  expect(bodies[0]).not.toMatch(/Quist|school|1234\.56|notes\.js/);
  expect(bodies[0]).not.toContain(global.deviceId);
});

test('a report says where the code failed, and NetInfo pings nobody', async () => {
  const [body] = await sentAfter(() => reports.reportCrash(new RangeError(PRIVATE)));
  const [{ errorClass, stacktrace }] = JSON.parse(body).events[0].exceptions;
  expect(errorClass).toBe('RangeError');
  expect(stacktrace[0].file).toContain('crashReports.native.test.js');
  const [[{ reachabilityShouldRun }]] = require('@react-native-community/netinfo').configure.mock
    .calls;
  expect(reachabilityShouldRun()).toBe(false);
});

test('the app carries on when delivery fails', async () => {
  fetch.mockRejectedValue(Object.assign(new Error('offline'), { isRetryable: false }));
  expect(await sentAfter(() => reports.reportCrash(new Error('broken')))).toHaveLength(1);
});

test('without a key nothing starts and nothing is sent', async () => {
  reports.startCrashReports(undefined);
  reports.reportCrash(new Error('broken'));
  await nextTurn();
  expect(fetch).not.toHaveBeenCalled();
});
