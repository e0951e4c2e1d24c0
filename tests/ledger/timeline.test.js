import { hourFrom, layOutDay, shiftOfSpan } from '@/ledger/timeline';

import { bookOf, entry, person, shiftOf, TODAY } from '../support/household';

const ana = person('Ana');

function blocksOf(shifts, ...others) {
  const book = bookOf(ana, ...shifts.map((when) => entry(ana, TODAY, when)), ...others);
  return layOutDay(book, ana.id, TODAY, 44).blocks.map(({ top, bottom, column, columns }) => [
    top,
    bottom,
    column,
    columns,
  ]);
}

test('the timeline shares the width among blocks that meet, and keeps short ones tappable', () => {
  const nights = ['20:00-00:00', '22:00-01:30'].map((when) => entry(ana, '2026-06-16', when));
  expect(
    blocksOf(
      ['09:00-12:00', '10:00-11:00', '11:00-13:00', '15:00-15:05', '23:55-00:00'],
      ...nights,
    ),
  ).toEqual([
    [0, 90, 0, 1],
    [540, 720, 0, 2],
    [600, 660, 1, 2],
    [660, 780, 1, 2],
    [900, 944, 0, 1],
    [1396, 1440, 0, 1],
  ]);
});

test('a short block’s target keeps clear of the next block, where there is room', () => {
  expect(blocksOf(['14:00-14:05', '14:30-15:30'])).toEqual([
    [826, 870, 0, 1],
    [870, 930, 0, 1],
  ]);
});

test('a tap in the last hour offers time up to midnight', () => {
  expect(shiftOfSpan(hourFrom(1420))).toEqual(shiftOf('23:30-00:00'));
});
