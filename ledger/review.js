// Which entries a review list shows, and how they fall into weeks.
import { entriesBetween } from './book';
import { cached } from './cached';
import { addDays, firstDayOfWeek } from './days';
import { fold } from './text';

// Notes repeat, and a search reads them all at every keystroke.
const foldedNote = cached(fold);

/** A test for entries. Each word of `query` must be in the note or in the person's name. */
export function entryFilter(people, { personId, status, query = '' }) {
  const words = fold(query).split(/\s+/).filter(Boolean);
  const wordsLeft = new Map(
    people.map(({ id, name }) => [id, words.filter((word) => !fold(name).includes(word))]),
  );
  return (entry) =>
    (!personId || entry.personId === personId) &&
    (status === 'all' || entry.status === status) &&
    Boolean(wordsLeft.get(entry.personId)?.every((word) => foldedNote(entry.note).includes(word)));
}

/** `entries`, newest first, with `{ from, to, entries }` before each week's. */
export function withWeekHeaders(book, entries, weekStart, personId) {
  const rows = [];
  let week;
  for (const entry of entries) {
    if (!week || entry.date < week.from) {
      const from = firstDayOfWeek(entry.date, weekStart);
      const to = addDays(from, 6);
      // The whole week, whatever the filter hides: a header shows every day worked.
      week = { id: from, from, to, entries: entriesBetween(book, from, to, personId) };
      rows.push(week);
    }
    rows.push(entry);
  }
  return rows;
}
