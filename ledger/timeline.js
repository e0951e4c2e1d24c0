// The day timeline's geometry, in clock minutes from the day's midnight.
import { entriesBetween } from './book';
import { addDays, DAY_MINUTES, dayNumber } from './days';
import { clockSpan, isTimed, timeAt } from './shifts';

export const STEP_MINUTES = 15;

/** The shift for a selected span. Times cannot say "a whole day", so that is a duration. */
export const shiftOfSpan = ({ from, to }) =>
  to - from === DAY_MINUTES
    ? { startTime: null, endTime: null, minutes: DAY_MINUTES }
    : { startTime: timeAt(from), endTime: timeAt(to), minutes: to - from };

/** An hour from the quarter that holds `minute`, cut short at midnight. */
export function hourFrom(minute) {
  const quarter = Math.floor(minute / STEP_MINUTES) * STEP_MINUTES;
  const from = Math.max(0, Math.min(quarter, DAY_MINUTES - STEP_MINUTES));
  return { from, to: Math.min(from + 60, DAY_MINUTES) };
}

// Blocks that meet, directly or through others, share the width between them.
function sideBySide(blocks) {
  let columnEnds = [];
  const placed = blocks.map((block) => {
    if (columnEnds.every((end) => end <= block.top)) columnEnds = [];
    const free = columnEnds.findIndex((end) => end <= block.top);
    const column = free === -1 ? columnEnds.length : free;
    columnEnds[column] = block.bottom;
    return { block, column, columnEnds };
  });
  return placed.map(({ block, column, columnEnds }) => ({
    ...block,
    column,
    columns: columnEnds.length,
  }));
}

/** A short block's target grows down, or up where the next block is near. */
function withTargets(blocks, shortest) {
  let floor = 0;
  return blocks.map((block, index) => {
    const { start, end } = block;
    const ceiling = blocks.slice(index + 1).find((next) => next.start >= end)?.start ?? DAY_MINUTES;
    const raised = Math.min(start, ceiling - shortest);
    const top = raised >= floor ? raised : Math.min(start, DAY_MINUTES - shortest);
    floor = Math.max(floor, end, top + shortest);
    return { ...block, top, bottom: Math.max(end, top + shortest) };
  });
}

/**
 * A person's day: its own `entries`, the `untimed` among them, and a block for each timed one and
 * for last night's tail. A block runs from `start` to `end`, within a target at least `shortest` tall.
 */
export function layOutDay(book, personId, day, shortest) {
  const midnight = dayNumber(day) * DAY_MINUTES;
  const nearby = entriesBetween(book, addDays(day, -1), day, personId).reverse();
  const blocks = nearby
    .filter(isTimed)
    .map((entry) => ({ entry, ...clockSpan(entry.date, entry) }))
    .filter(({ end }) => end > midnight)
    .map(({ entry, start, end }) => ({
      entry,
      isTail: start < midnight,
      start: Math.max(start - midnight, 0),
      end: Math.min(end - midnight, DAY_MINUTES),
    }));
  const entries = nearby.filter((entry) => entry.date === day);
  return {
    entries,
    untimed: entries.filter((entry) => !isTimed(entry)),
    blocks: sideBySide(withTargets(blocks, shortest)),
  };
}
