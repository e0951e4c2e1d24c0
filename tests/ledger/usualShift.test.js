// What Quick entry suggests, and which days count as missed.
import { missedDays } from '@/ledger/attendance';
import { addDays } from '@/ledger/days';
import { shiftKey } from '@/ledger/shifts';
import { suggestNow } from '@/ledger/suggestions';

import { bookOf, entry, PAID, person } from '../support/household';

const ana = person('Ana');
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const WORKWEEK = 'Mon Tue Wed Thu Fri';

/** A day of the week that began `weeks` before Monday 2026-06-15. */
const dayOf = (weekday, weeks = 0) => addDays('2026-06-15', WEEKDAYS.indexOf(weekday) - 7 * weeks);

const worked = (weekdays, weeks, when, fields) =>
  weeks.flatMap((week) =>
    weekdays.split(' ').map((weekday) => entry(ana, dayOf(weekday, week), when, fields)),
  );

function suggested(history, weekday, time = '20:00') {
  const { date, usual } = suggestNow(bookOf(ana, ...history), ana.id, {
    today: dayOf(weekday),
    time,
  });
  return [
    WEEKDAYS.find((name) => dayOf(name) === date),
    usual && shiftKey(usual.entry),
    usual?.source,
  ];
}

const [DAY, LATE] = ['08:15-17:30', '08:15-17:45'];
const oneWeek = [
  ...worked('Mon Tue Thu', [1], DAY),
  ...worked('Wed', [1], LATE),
  ...worked('Fri', [1], '08:15-13:00'),
];
const byDuration = Object.entries({ Mon: 480, Tue: 180, Wed: 300 }).flatMap(([day, minutes]) =>
  worked(day, [1, 2], minutes),
);
const schoolRuns = ['07:30-09:00', '15:00-18:00'].flatMap((when) => worked('Mon', [1, 2], when));
const sixWeeks = worked(WORKWEEK, [1, 2, 3, 4, 5, 6], '08:00-17:00');
const nights = [...worked(WORKWEEK, [1, 2], '22:00-06:00'), ...worked('Mon', [0], '22:00-06:00')];

test.each(
  [
    [
      'one late day',
      [...worked('Tue', [2, 3, 4], DAY), ...worked('Tue', [1], LATE)],
      'Tue',
      DAY,
      'weekday',
    ],
    ['a late day in the only week', oneWeek, 'Wed', DAY, 'weekday'],
    ['a short Friday in the only week', oneWeek, 'Fri', '08:15-13:00', 'once'],
    [
      'a late day in the second week',
      [...worked('Tue', [2], DAY), ...worked('Tue', [1], LATE)],
      'Tue',
      DAY,
      'once',
    ],
    [
      'a late second day',
      [...worked('Mon', [0], DAY), ...worked('Tue', [0], LATE)],
      'Wed',
      DAY,
      'lately',
    ],
    [
      'two late days apart',
      [...worked('Tue', [2, 4, 5, 6, 7, 8], DAY), ...worked('Tue', [1, 3], LATE)],
      'Tue',
      DAY,
      'weekday',
    ],
    [
      'a weekday’s change',
      [...worked('Thu', [3, 4, 5, 6], '09:00-17:00'), ...worked('Thu', [1, 2], '09:00-15:00')],
      'Thu',
      '09:00-15:00',
      'weekday',
    ],
    [
      'a change on three days',
      [...sixWeeks, ...worked('Mon Tue Wed', [0], '09:00-16:00')],
      'Thu',
      '09:00-16:00',
      'lately',
    ],
    [
      'two odd days',
      [...sixWeeks, ...worked('Mon Tue', [0], '09:00-16:00')],
      'Wed',
      '08:00-17:00',
      'weekday',
    ],
    [
      'a change that spares a short Friday',
      [
        ...worked('Mon Tue Wed', [1, 2], DAY),
        ...worked('Fri', [1, 2], '08:15-13:00'),
        ...worked('Mon Tue Wed', [0], '09:00-16:00'),
      ],
      'Fri',
      '08:15-13:00',
      'weekday',
    ],
    ['durations', byDuration, 'Tue', '180', 'weekday'],
    ['a split day', schoolRuns, 'Mon', '07:30-09:00', 'weekday'],
    [
      'a split day, half logged',
      [...schoolRuns, ...worked('Mon', [0], '07:30-09:10')],
      'Mon',
      '15:00-18:00',
      'weekday',
    ],
    [
      'a split day by duration, half logged',
      [...worked('Mon', [0, 1, 2], 90), ...worked('Mon', [1, 2], 180)],
      'Mon',
      '180',
      'weekday',
    ],
    [
      'a day that is logged',
      [...worked('Fri', [0, 1, 2], '18:00-22:00'), ...worked('Tue', [0, 1], DAY)],
      'Fri',
    ],
    [
      'a day logged at other hours',
      [...worked('Fri', [1, 2], '18:00-22:00'), ...worked('Fri', [0], '13:00-17:00')],
      'Fri',
    ],
    [
      'one date night',
      [...sixWeeks, ...worked('Fri', [1], '19:00-23:00'), ...worked('Fri', [0], '08:00-17:00')],
      'Fri',
    ],
    ['another weekday only', worked('Mon', [0], 45), 'Wed', '45', 'last'],
    ['nothing', [], 'Wed'],
  ].map(([name, history, weekday, shift, source]) => [name, history, weekday, shift, source]),
)('after %s', (name, history, weekday, shift, source) => {
  expect(suggested(history, weekday)).toEqual([weekday, shift, source]);
});

test.each([
  ['a sitter', worked('Sat', [1, 2], '19:00-00:15'), 'Sun', '00:20', ['Sat', '19:00-00:15']],
  [
    'a sitter who left before midnight',
    worked('Sat', [1, 2], '19:00-23:30'),
    'Sun',
    '00:20',
    ['Sat', '19:00-23:30'],
  ],
  ['a night nurse', nights, 'Wed', '06:10', ['Tue', '22:00-06:00']],
  ['a night nurse, by evening', nights, 'Wed', '21:00', ['Wed', '22:00-06:00']],
  ['a night that is logged', nights, 'Tue', '06:10', ['Tue', undefined]],
  ['a day nanny', sixWeeks, 'Wed', '00:20', ['Wed', '08:00-17:00']],
])('the day that opens for %s', (name, history, weekday, time, expected) => {
  expect(suggested(history, weekday, time).slice(0, 2)).toEqual(expected);
});

test.each([
  ['both weeks before', worked('Mon Tue', [1, 2], DAY), [dayOf('Mon'), dayOf('Tue')]],
  ['three weeks of four', worked('Mon', [2, 3, 4], DAY), [dayOf('Mon', 1), dayOf('Mon')]],
  ['a fortnightly cleaner', worked('Mon', [2, 4, 6], DAY), []],
  ['today', worked('Wed', [1, 2], DAY), []],
  [
    'days before one that is paid',
    [...worked('Mon', [1, 2], DAY), ...worked('Tue', [0], DAY, PAID)],
    [],
  ],
  ['over 14 days ago', worked('Tue', [3, 4], DAY), []],
])('missed days: %s', (name, history, days) => {
  expect(missedDays(bookOf(ana, ...history), ana.id, dayOf('Wed'))).toEqual(days);
});
