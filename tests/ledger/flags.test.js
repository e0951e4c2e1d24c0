import { entriesToReprice, flagsOf, warningsOf } from '@/ledger/flags';
import { shiftKey } from '@/ledger/shifts';
import { amPmCorrection } from '@/ledger/slips';

import { bookOf, entry, PAID, person, PRESENT, TODAY } from '../support/household';

const [ana, zoe] = [person('Ana'), person('Zoë')];
const YESTERDAY = '2026-06-16';
const context = { present: PRESENT };
const namesFor = (subject, ...others) =>
  flagsOf(bookOf(ana, zoe, subject, ...others), subject, context).map(({ name }) => name);
const before = (...shifts) =>
  shifts.map((when, index) => entry(ana, `2026-06-0${index + 1}`, when, PAID));

test.each([
  ['a shift that it meets', entry(ana, TODAY, '11:59-13:00'), ['overlap']],
  ['last night’s shift', entry(ana, YESTERDAY, '22:00-09:01'), ['overlap']],
  ['the same shift', entry(ana, TODAY, '09:00-12:00'), ['twice']],
  ['the same shift, paid', entry(ana, TODAY, '09:00-12:00', PAID), ['twicePaid']],
  ['a shift whose end it only touches', entry(ana, TODAY, '12:00-13:00'), []],
  ['another person’s shift', entry(zoe, TODAY, '09:00-12:00'), []],
  ['a deleted shift', entry(ana, TODAY, '09:00-12:00', { deleted: true }), []],
  ['an entry without times that day', entry(ana, TODAY, 60), ['sameDay']],
  ['an entry without times the day before', entry(ana, YESTERDAY, 1440), []],
])('09:00-12:00 beside %s', (name, other, flags) => {
  expect(namesFor(entry(ana, TODAY, '09:00-12:00'), other)).toEqual(flags);
});

test.each([
  ['21:30-12:00', [], ['long']],
  ['14:20-14:10', [], ['long']],
  [721, [], ['long']],
  ['07:00-19:00', [], []],
  ['07:00-20:30', ['07:00-20:00'], ['long']],
  ['07:00-20:30', ['07:00-20:00', '07:00-20:00'], []],
  ['07:00-06:00', ['07:00-20:00', '07:00-20:00'], ['long']],
  ['07:00-08:00', ['07:00-20:00', '07:00-20:00'], ['short']],
])('%s after %j is flagged %j', (when, history, flags) => {
  expect(namesFor(entry(ana, YESTERDAY, when), ...before(...history))).toEqual(flags);
});

test.each([
  [TODAY, '18:00-20:00', []],
  [TODAY, '18:01-20:00', ['notStarted']],
  [TODAY, 60, []],
  ['2026-06-18', 60, ['future']],
])('at 18:00, %s %s is flagged %j', (date, when, flags) => {
  expect(namesFor(entry(ana, date, when))).toEqual(flags);
});

test.each([
  [2499, ['oddRate']],
  [2501, []],
  [5000, []],
  [5001, ['oddRate']],
])('beside a current 25.00, %i cents is flagged %j', (rateCents, flags) => {
  expect(namesFor(entry(ana, TODAY, 60, { rateCents }))).toEqual(flags);
});

test('a paid entry has no flags', () => {
  expect(namesFor(entry(ana, '2026-06-18', 1440, { rateCents: 1, ...PAID }))).toEqual([]);
});

test('a pair has one warning', () => {
  const pair = [entry(ana, TODAY, '09:00-12:00'), entry(ana, TODAY, '09:00-12:00')];
  expect(warningsOf(bookOf(ana, ...pair), pair, context)).toEqual([
    { entry: pair[0], name: 'twice', other: pair[1] },
  ]);
});

test('the current rate goes to the flagged entries, or failing those to all that differ', () => {
  const [old, dearer, plain] = [2000, 3000, 2500].map((rateCents) =>
    entry(ana, TODAY, 60, { rateCents }),
  );
  expect(entriesToReprice(bookOf(ana), [old, dearer, plain])).toEqual([old]);
  expect(entriesToReprice(bookOf(ana), [dearer, plain])).toEqual([dearer]);
});

test.each([
  ['21:30-12:00', [], '09:30-12:00'],
  ['08:00-05:30', [], '08:00-17:30'],
  ['21:30-12:00', ['21:30-00:00'], '21:30-00:00'],
  ['10:00-06:00', ['22:00-06:00'], '22:00-06:00'],
  ['07:00-08:00', ['07:00-20:00'], '07:00-20:00'],
  ['14:20-14:10', ['14:20-16:00'], undefined],
])('%s after %j was meant as %s', (when, history, expected) => {
  const meant = amPmCorrection(bookOf(ana, ...before(...history)), entry(ana, TODAY, when));
  expect(meant && shiftKey(meant)).toBe(expected);
});
