// The day, the zone and the calendar that the screens go by.
import './nativeMocks';

import { act } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';

import { deviceRegion } from '@/services/region';

import { pickTimes } from '../flows/steps';
import { NOW, person } from '../support/household';
import { openApp } from './nativeUser';

const records = [person('Ana')];

afterEach(() => jest.restoreAllMocks());

test('the zone is read afresh on return to the app', async () => {
  let zone = 'America/New_York';
  const user = await openApp({ records, timeZone: () => zone });
  zone = 'Australia/Lord_Howe';
  await user.comeBackAt(NOW);
  await user.tap('card-log-time');
  await user.picked('entry-date', '2026-06-18');
  await user.pick('entry-date', '2026-04-04');
  await pickTimes(user, '20:00', '08:00');
  await user.reads('entry-working', '12 h 30 min × 25.00 = 312.50');
});

test('the clock’s beat moves today on while the app is in front, and stops with the app', async () => {
  const [start, stop] = ['setInterval', 'clearInterval'].map((name) => jest.spyOn(global, name));
  let now = Date.parse('2026-06-17T23:59:50-04:00');
  const user = await openApp({ records, clock: () => now });
  const index = start.mock.calls.findIndex(([, gap]) => gap === 20_000);
  now += 20_000;
  await act(async () => start.mock.calls[index][0]());
  await user.tap('card-log-time');
  await user.picked('entry-date', '2026-06-18');
  await user.restart();
  expect(stop).toHaveBeenCalledWith(start.mock.results[index].value);
});

test.each([
  ['TH', 'en-GB'],
  ['SA', 'en-GB'],
  ['IR', 'en-GB'],
  ['AF', 'en-GB'],
  ['CA', 'en-CA'],
])('dates in %s are written as in %s, which is Gregorian', (regionCode, dateLocale) => {
  getLocales.mockReturnValueOnce([{ languageTag: `en-${regionCode}`, regionCode }]);
  expect(deviceRegion()).toMatchObject({ dateLocale });
});
