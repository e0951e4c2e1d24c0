// The day timeline's geometry, in clock minutes from the day's midnight.
import { entriesBetween } from './book';
import { addDays, DAY_MINUTES, dayNumber } from './days';
import { clockSpan, timeAt } from './shifts';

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

/** A person's day: a block for each timed entry, at least `shortest` tall, and the untimed ones. */
export function layOutDay(book, personId, day, shortest) {
  const midnight = dayNumber(day) * DAY_MINUTES;
  const entries = entriesBetween(book, addDays(day, -1), day, personId).reverse();
  const blocks = entries
    .filter((entry) => entry.startTime !== null)
    .map((entry) => ({ entry, ...clockSpan(entry.date, entry) }))
    .filter(({ end }) => end > midnight)
    .map(({ entry, start, end }) => {
      const top = Math.min(Math.max(start - midnight, 0), DAY_MINUTES - shortest);
      return {
        entry,
        top,
        bottom: Math.min(Math.max(end - midnight, top + shortest), DAY_MINUTES),
      };
    });
  return {
    blocks: sideBySide(blocks),
    untimed: entries.filter((entry) => entry.startTime === null && entry.date === day),
  };
}
