// Where a person's logging stands, and which of their usual days have no entry.
import { entriesBefore, entriesBetween, entriesOn } from './book';
import { addDays, daysFrom } from './days';

const DAYS_BACK = 14;
const WEEKS_BEFORE = [1, 2, 3, 4];

/** Usual days without an entry, oldest first. Each may have been a day off. */
export function missedDays(book, personId, today) {
  const first = addDays(today, -DAYS_BACK - 7 * WEEKS_BEFORE.length);
  const entries = entriesBetween(book, first, '9999', personId);
  const worked = new Set(entries.map((entry) => entry.date));
  const lastPaid = entries.find((entry) => entry.status === 'paid')?.date ?? '';
  const days = entries.length > 0 ? daysFrom(first, DAYS_BACK + 7 * WEEKS_BEFORE.length) : [];

  function isUsual(index) {
    const before = WEEKS_BEFORE.map((weeks) => worked.has(days[index - 7 * weeks]));
    return (before[0] && before[1]) || before.filter(Boolean).length >= 3;
  }
  return days.filter(
    (day, index) =>
      index >= days.length - DAYS_BACK && day > lastPaid && !worked.has(day) && isUsual(index),
  );
}

/** The entries of the last day worked up to `today`, in order. */
export function lastDayWorked(book, personId, today) {
  const [last] = entriesBefore(book, addDays(today, 1), personId, 1);
  return last ? entriesOn(book, last.date, personId) : [];
}
