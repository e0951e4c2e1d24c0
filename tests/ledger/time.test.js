import * as fc from 'fast-check';

import { addDays, checkLoggableDay, periodAround } from '@/ledger/days';
import { draftEntry } from '@/ledger/drafts';
import { readDuration } from '@/ledger/duration';
import { attempt } from '@/ledger/refusal';
import { clockChangeIn, endTimeAfter, timeAt } from '@/ledger/shifts';
import { summarise } from '@/ledger/summary';
import { presentAt } from '@/ledger/zones';
import { createFormats } from '@/locales/formats';
import { i18n } from '@/locales/i18n';

import { bookOf, entry, person, refusalOf, SEEDED, shiftOf } from '../support/household';

const draftIn = (zone) => (date, when, original) =>
  draftEntry({ date, shift: shiftOf(when), rateCents: 2500 }, { today: date, zone }, original);
const formats = () =>
  createFormats({
    region: { dateLocale: 'en-US', uses24hourClock: true },
    currency: 'USD',
    thisYear: '2026',
    t: i18n.t,
  });

describe('in New York', () => {
  const draft = draftIn('America/New_York');

  test.each([
    ['2026-06-17', '22:00-01:30', 210, 8750, 0],
    ['2026-06-17', '09:30-09:15', 1425, 59_375, 0],
    ['2026-02-28', '23:50-00:10', 20, 833, 0],
    ['2026-10-31', '22:00-06:00', 540, 22_500, 60],
    ['2026-03-07', '22:00-06:00', 420, 17_500, -60],
    ['2026-11-01', '01:30-02:30', 120, 5000, 60],
    ['2026-11-01', '00:30-01:30', 60, 2500, 0],
  ])('%s %s is %i min and %i cents', (date, when, minutes, amountCents, clockChange) => {
    expect(draft(date, when)).toMatchObject({ date, minutes, amountCents });
    expect(clockChangeIn(draft(date, when))).toBe(clockChange);
  });

  test.each([
    ['2026-06-17', '09:00-09:00', 'sameTimes'],
    ['2026-10-31', '09:30-09:15', 'clockChangeTooLong'],
    ['2026-03-08', '02:30-05:00', 'timeSkipped'],
    ['2026-03-07', '22:00-02:00', 'timeSkipped'],
  ])('%s %s is refused as %s', (date, when, code) => {
    expect(refusalOf(() => draft(date, when))).toBe(code);
  });

  test('an overnight shift is shown as ending the next day, and counts on its first', () => {
    const ana = person('Ana');
    const late = entry(ana, '2026-02-28', '23:50-00:10');
    expect(formats().times(late)).toBe('23:50–00:10 next day');
    const minutesIn = (day) =>
      summarise(bookOf(ana, late), 'month', periodAround(day, 'month')).totals.all.minutes;
    expect([minutesIn('2026-02-01'), minutesIn('2026-03-01')]).toEqual([20, 0]);
  });

  test('a length is kept across a clock change', () => {
    expect(endTimeAfter('2026-10-31', '22:00', 540, 'America/New_York')).toBe('06:00');
  });
});

describe('in Los Angeles', () => {
  const draft = draftIn('America/Los_Angeles');

  test('at 18:30 it is still today, and seven days ahead is the limit', () => {
    const today = presentAt(Date.parse('2026-08-02T01:30:00Z'), 'America/Los_Angeles').today;
    expect(today).toBe('2026-08-01');
    expect(checkLoggableDay('2026-08-08', today)).toBe('2026-08-08');
    expect(refusalOf(() => checkLoggableDay('2026-08-09', today))).toBe('dayTooLate');
  });

  test('an entry logged in Tokyo keeps its date, times and amount until they are edited', () => {
    const fromTokyo = entry(person('Ana'), '2026-10-31', '22:00-06:00');
    expect(formats().day(fromTokyo.date)).toBe('Sat, Oct 31');
    expect(formats().shift(fromTokyo)).toBe('22:00–06:00 next day · 8 h');
    expect(draft('2026-10-31', '22:00-06:00', fromTokyo)).toMatchObject({
      minutes: 480,
      amountCents: 20_000,
    });
    expect(draft('2026-10-31', '22:00-06:15', fromTokyo).minutes).toBe(555);
  });
});

describe('in Tokyo', () => {
  const draft = draftIn('Asia/Tokyo');

  test('that night has no clock change', () => {
    expect(draft('2026-10-31', '22:00-06:00')).toMatchObject({ minutes: 480, amountCents: 20_000 });
  });
});

test('Lord Howe Island’s clocks go back by half an hour', () => {
  expect(draftIn('Australia/Lord_Howe')('2026-04-04', '20:00-08:00').minutes).toBe(750);
});

test.each([
  ['', 'dayMissing'],
  ['2026-02-30', 'dayMissing'],
  ['0026-06-17', 'dayTooEarly'],
])('the date %j is refused as %s', (day, code) => {
  expect(refusalOf(() => checkLoggableDay(day, '2026-06-17'))).toBe(code);
});

test.each([
  ['2026-03-15', 'week', 'mon', '2026-03-09', '2026-03-15'],
  ['2026-03-15', 'week', 'sun', '2026-03-15', '2026-03-21'],
  ['2026-12-31', 'week', 'mon', '2026-12-28', '2027-01-03'],
  ['2027-01-01', 'week', 'mon', '2026-12-28', '2027-01-03'],
  ['2026-12-31', 'year', 'mon', '2026-01-01', '2026-12-31'],
  ['2027-01-01', 'year', 'mon', '2027-01-01', '2027-12-31'],
  ['2028-02-10', 'month', 'mon', '2028-02-01', '2028-02-29'],
])('%s lies in the %s (from %s) %s to %s', (day, unit, weekStart, from, to) => {
  expect(periodAround(day, unit, weekStart)).toEqual({ from, to });
});

test.each([
  ['1.5', '', 90],
  ['1,5', '', 90],
  ['1:30', '', 90],
  ['', '90', 90],
  ['1', '30', 90],
  ['1h30', '', 90],
  [' 2 h ', '15 min', 135],
  ['0.33', '', 20],
  ['.25', '', 15],
  ['24', '', 1440],
  ['45 min', '', 45],
  ['1½', '', 90],
  ['1.5', '30', 90],
  ['1.', '30', 90],
])('hours %j and minutes %j are %i min', (hours, minutes, total) => {
  expect(readDuration(hours, minutes)).toBe(total);
});

test.each([
  ['', '', 'lengthTooShort'],
  ['0.001', '', 'lengthTooShort'],
  ['24', '1', 'lengthTooLong'],
  ['-1', '', 'hoursNotNumber'],
  ['1:5', '', 'hoursUnclear'],
  ['1:75', '', 'hoursUnclear'],
  ['', '1.5', 'minutesNotWhole'],
  ['2²', '', 'hoursNotNumber'],
  ['', '3⁰', 'minutesNotWhole'],
])('hours %j and minutes %j are refused as %s', (hours, minutes, code) => {
  expect(refusalOf(() => readDuration(hours, minutes))).toBe(code);
});

// Each zone's days are on or just before its clock changes.
describe.each([
  ['America/New_York', ['2026-03-07', '2026-03-08', '2026-10-31', '2026-11-01']],
  ['Europe/London', ['2026-03-28', '2026-03-29', '2026-10-24', '2026-10-25']],
  ['Australia/Lord_Howe', ['2026-04-04', '2026-04-05', '2026-10-03', '2026-10-04']],
  ['America/Santiago', ['2026-04-04', '2026-04-05', '2026-09-05', '2026-09-06']],
  ['Asia/Kathmandu', ['2026-06-17']],
])('in %s', (timeZone, days) => {
  const draft = draftIn(timeZone);

  test('minutes equal a count of the minutes that a wall clock goes through', () => {
    const clock = new Intl.DateTimeFormat('sv-SE', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const readingsAround = (day) =>
      Array.from({ length: 4 * 288 }, (_, step) =>
        clock.format(Date.parse(day) + (step - 288) * 300_000),
      );
    const readings = Object.fromEntries(days.map((day) => [day, readingsAround(day)]));
    const times = fc.integer({ min: 0, max: 287 }).map((step) => timeAt(step * 5));
    fc.assert(
      fc.property(fc.constantFrom(...days), times, times, (day, start, end) => {
        const from = readings[day].indexOf(`${day} ${start}`);
        const to = readings[day].indexOf(`${end < start ? addDays(day, 1) : day} ${end}`);
        const counted = (to - from) * 5;
        const isValid = from >= 0 && to >= 0 && counted >= 1 && counted <= 1440;
        expect(attempt(() => draft(day, `${start}-${end}`)).value?.minutes).toBe(
          isValid ? counted : undefined,
        );
      }),
      { ...SEEDED, numRuns: 1000 },
    );
  });
});
