// How the fields of a shift move together.
import {
  fieldsOf,
  offeredFields,
  readShift,
  withLength,
  withMode,
  withStart,
  withTyped,
} from '@/ledger/shiftFields';
import { shiftKey } from '@/ledger/shifts';

import { shiftOf, TODAY, ZONE } from '../support/household';

const ORDINARY = { date: TODAY, zone: ZONE };
const CLOCKS_BACK = { date: '2026-10-31', zone: ZONE };
const shown = (fields) => shiftKey(readShift(fields));

test.each([
  ['13:00-16:00', ['17:00'], '17:00-20:00'],
  ['13:00-16:00', ['16:00'], '16:00-19:00'],
  ['13:00-16:00', ['14:00'], '14:00-16:00'],
  ['13:00-16:00', ['22:00', '', '10:00'], '10:00-16:00'],
  ['22:00-06:00', ['07:00'], '07:00-15:00'],
  ['22:00-06:00', ['20:00'], '20:00-06:00'],
  ['22:00-06:00', ['00:30'], '00:30-06:00'],
])('the suggested %s, started at %j, is %s', (when, starts, expected) => {
  expect(shown(starts.reduce(withStart, offeredFields(shiftOf(when))))).toBe(expected);
});

test('an end that the user gave stays where it is', () => {
  const fields = withTyped(offeredFields(shiftOf('13:00-16:00')), { end: '01:00' });
  expect(shown(withStart(fields, '19:00'))).toBe('19:00-01:00');
});

test.each([
  [405, '19:00-01:45'],
  [420, '420'],
  [465, '465'],
  [495, '19:00-02:15'],
])('on the night that the clocks go back, %i min from 19:00 is %s', (minutes, expected) => {
  expect(shown(withLength(fieldsOf(shiftOf('19:00-02:00')), minutes, CLOCKS_BACK))).toBe(expected);
});

test('a length that times cannot say leaves the end to the user', () => {
  const fields = withLength(fieldsOf(shiftOf('19:00-02:00')), 465, CLOCKS_BACK);
  expect(withMode(fields, 'times', 465, CLOCKS_BACK)).toMatchObject({ start: '19:00', end: '' });
});

test('a refused duration is still there after a look at the times', () => {
  const duration = withMode(fieldsOf(shiftOf('13:00-16:00')), 'duration', 180, ORDINARY);
  const times = withMode(withTyped(duration, { hours: '25' }), 'times', undefined, ORDINARY);
  expect(withMode(times, 'duration', 180, ORDINARY).hours).toBe('25');
});
