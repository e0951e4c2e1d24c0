import { clashesOf, flagsOf } from '@/ledger/flags';
import { commonLengths, usualShift } from '@/ledger/habits';
import { entryFilter } from '@/ledger/review';
import { hourFrom, layOutDay, shiftOfSpan } from '@/ledger/timeline';

import { bookOf, entry, PAID, person, shiftOf, TODAY } from '../support/household';

const [ana, zoe] = [person('Ana'), person('Zoë Søren')];
const YESTERDAY = '2026-06-16';

describe('a shift from 09:00 to 12:00', () => {
  const shift = entry(ana, TODAY, '09:00-12:00');

  test.each([
    ['a shift that it meets', entry(ana, TODAY, '11:59-13:00'), 1, 0],
    ['last night’s shift', entry(ana, YESTERDAY, '22:00-09:01'), 1, 0],
    ['a shift whose end it only touches', entry(ana, TODAY, '12:00-13:00'), 0, 0],
    ['another person’s shift', entry(zoe, TODAY, '09:00-12:00'), 0, 0],
    ['a deleted shift', entry(ana, TODAY, '09:00-12:00', { deleted: true }), 0, 0],
    ['an entry without times that day', entry(ana, TODAY, 60), 0, 1],
    ['an entry without times the day before', entry(ana, YESTERDAY, 1440), 0, 0],
  ])('beside %s', (name, other, overlapCount, repeatCount) => {
    const book = bookOf(ana, zoe, shift, other);
    const { overlaps, repeats } = clashesOf(book, shift);
    expect([overlaps.length, repeats.length]).toEqual([overlapCount, repeatCount]);
  });
});

test('tonight’s shift overlaps tomorrow morning’s, and an untimed one only repeats', () => {
  const morning = entry(ana, TODAY, '05:00-08:00');
  const book = bookOf(ana, morning);
  expect(clashesOf(book, entry(ana, YESTERDAY, '22:00-06:00')).overlaps).toEqual([morning]);
  expect(clashesOf(book, entry(ana, TODAY, 600))).toEqual({ overlaps: [], repeats: [morning] });
});

test('only unpaid entries are flagged, also against paid ones', () => {
  const [paid, copy] = [PAID, { rateCents: 2000 }].map((fields) =>
    entry(ana, TODAY, '09:00-12:00', fields),
  );
  const book = bookOf(ana, paid, copy);
  expect(flagsOf(book, paid, YESTERDAY)).toEqual([]);
  expect(flagsOf(book, copy, YESTERDAY)).toEqual(['overlap', 'twice', 'future', 'otherRate']);
});

describe('the usual shift', () => {
  const wednesdays = [
    entry(ana, '2026-06-10', '08:00-12:00'),
    entry(ana, '2026-06-03', '13:00-16:30'),
    entry(ana, '2026-05-27', '13:00-17:00'),
    ...['2026-05-13', '2026-05-06'].map((day) => entry(ana, day, '08:00-12:00')),
  ];
  const usualWith = (...entries) => usualShift(bookOf(ana, zoe, ...entries), ana.id, TODAY);

  test('is that weekday’s commonest start in four weeks, with its latest end', () => {
    expect(usualWith(...wednesdays, entry(ana, YESTERDAY, 45))).toEqual(shiftOf('13:00-16:30'));
  });

  test('skips a shift that would overlap', () => {
    expect(usualWith(...wednesdays, entry(ana, TODAY, '14:00-15:00'))).toEqual(
      shiftOf('08:00-12:00'),
    );
    expect(usualWith(entry(ana, TODAY, '14:00-15:00'))).toBeNull();
  });

  test('is otherwise this person’s latest shift, which may be a duration', () => {
    expect(
      usualWith(
        entry(ana, '2026-06-12', '09:00-10:00'),
        entry(ana, '2026-06-15', 45),
        entry(zoe, YESTERDAY, 90),
      ),
    ).toEqual(shiftOf(45));
  });

  test('has common lengths beside it', () => {
    expect(commonLengths(bookOf(ana, ...wednesdays, entry(ana, '2026-01-01', 5)), ana.id)).toEqual([
      5, 210, 240,
    ]);
  });
});

test.each([
  ['zoe', true],
  ['SOREN', true],
  [' creme  zoë ', true],
  ["l'ecole", true],
  ['ana', false],
  ['.*', false],
])('searching for %j finds the entry: %s', (query, isFound) => {
  const noted = entry(zoe, TODAY, 60, { note: 'Crème brûlée à l’école' });
  expect(entryFilter([ana, zoe], { status: 'all', query })(noted)).toBe(isFound);
});

test('the timeline shares the width among blocks that meet, and keeps short ones tappable', () => {
  const entries = ['09:00-12:00', '10:00-11:00', '11:00-13:00', '15:00-15:05', '23:55-00:00'].map(
    (when) => entry(ana, TODAY, when),
  );
  const nights = ['20:00-00:00', '22:00-01:30'].map((when) => entry(ana, YESTERDAY, when));
  const { blocks } = layOutDay(bookOf(ana, ...entries, ...nights), ana.id, TODAY, 44);
  expect(blocks.map(({ top, bottom, column, columns }) => [top, bottom, column, columns])).toEqual([
    [0, 90, 0, 1],
    [540, 720, 0, 2],
    [600, 660, 1, 2],
    [660, 780, 1, 2],
    [900, 944, 0, 1],
    [1396, 1440, 0, 1],
  ]);
});

test('a tap in the last hour offers time up to midnight', () => {
  expect(shiftOfSpan(hourFrom(1420))).toEqual(shiftOf('23:30-00:00'));
});
