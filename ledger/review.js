// How the entries of a review list fall into weeks, and where a payment in arrears would stop.
import { entriesBetween } from './book';
import { periodAround } from './days';

/** `entries`, newest first, with `{ from, to, entries }` before each week's. */
export function withWeekHeaders(book, entries, weekStart, personId) {
  const rows = [];
  let week;
  for (const entry of entries) {
    if (!week || entry.date < week.from) {
      const { from, to } = periodAround(entry.date, 'week', weekStart);
      // The whole week, whatever the filter hides: a header says what is outstanding in it.
      week = { id: from, from, to, entries: entriesBetween(book, from, to, personId) };
      rows.push(week);
    }
    rows.push(entry);
  }
  return rows;
}

/** `{ unit, entries }` for this week's and this month's part of `unpaid`, where some would be left. */
export function currentParts(unpaid, today, weekStart) {
  return ['week', 'month']
    .map((unit) => {
      const { from } = periodAround(today, unit, weekStart);
      return { unit, entries: unpaid.filter((entry) => entry.date >= from) };
    })
    .filter(({ entries }, index, [week]) => index === 0 || entries.length !== week.entries.length)
    .filter(({ entries }) => entries.length > 0 && entries.length < unpaid.length);
}
