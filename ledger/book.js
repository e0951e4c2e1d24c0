// The book is what screens read: living records in order, with each person's totals.
// A change makes a new book, from the old one and the records that changed.
import { kindOf } from './records';
import { byPerson, totalsOf } from './totals';

export const compare = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

const oldestFirst = (a, b) => compare(a.createdAt, b.createdAt) || compare(a.id, b.id);

const newestFirst = (a, b) =>
  compare(b.date, a.date) || compare(b.startTime ?? '', a.startTime ?? '') || oldestFirst(b, a);

/** The first index at which `isPast` holds, in a list where it holds from there on. */
function firstIndex(list, isPast) {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isPast(list[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}

export const isLive = (record, kind) =>
  record !== undefined && !record.deleted && kindOf(record) === kind;

/** Builds the book from `records`, a Map by id. */
export function openBook(records) {
  const people = [];
  const logged = [];
  records.forEach((record) => {
    const kind = !record.deleted && kindOf(record);
    if (kind === 'entry') logged.push(record);
    else if (kind === 'person') people.push(record);
  });
  people.sort(oldestFirst);
  // Stored oldest first, entries are nearly in order once reversed, which is quick to sort.
  logged.reverse().sort(newestFirst);
  const groups = byPerson(logged);
  const perPerson = (make) =>
    Object.fromEntries(people.map(({ id }) => [id, make(groups.get(id) ?? [])]));
  const totals = perPerson(totalsOf);
  const isEveryoneHere = [...groups.keys()].every((id) => id in totals);
  return {
    records,
    people,
    totals,
    entriesOf: perPerson((entries) => entries),
    entries: isEveryoneHere ? logged : logged.filter((entry) => entry.personId in totals),
    // An entry whose person is not here yet is in neither list: sync may still bring them.
    strays: [...groups].flatMap(([id, entries]) => (records.get(id)?.deleted ? entries : [])),
    currency: records.get('currency')?.value,
    weekStart: records.get('weekStart')?.value,
  };
}

// Past this many changes, moving each entry into place costs more than sorting them all.
const MOST_SINGLE_MOVES = 200;

/** The book after `before[i]` became `after[i]` in `book.records`. */
export function reviseBook(book, before, after) {
  const [removed, added] = [before, after].map((list) =>
    list.filter((record) => record && !record.deleted),
  );
  const isCounted = (record) => kindOf(record) === 'entry' && record.personId in book.totals;
  const onlyEntries = after.every((record) => kindOf(record) === 'entry');
  if (
    after.length > MOST_SINGLE_MOVES ||
    !onlyEntries ||
    ![...removed, ...added].every(isCounted)
  ) {
    return openBook(book.records);
  }
  const entries = book.entries.slice();
  const entriesOf = { ...book.entriesOf };
  const totals = { ...book.totals };
  function move(entry, sign) {
    const { personId } = entry;
    if (entriesOf[personId] === book.entriesOf[personId])
      entriesOf[personId] = entriesOf[personId].slice();
    for (const list of [entries, entriesOf[personId]]) {
      const place = firstIndex(list, (other) => newestFirst(other, entry) >= 0);
      if (sign > 0) list.splice(place, 0, entry);
      else list.splice(place, 1);
    }
    totals[personId] = totalsOf([entry], totals[personId], sign);
  }
  removed.forEach((entry) => move(entry, -1));
  added.forEach((entry) => move(entry, 1));
  return { ...book, entries, entriesOf, totals };
}

export const personIn = (book, id) => book.people.find((person) => person.id === id);

export function entryIn(book, id) {
  const record = book.records.get(id);
  return isLive(record, 'entry') && record.personId in book.totals ? record : undefined;
}

/** Entries newest first: one person's, or everyone's. */
export const entriesFor = (book, personId) =>
  personId ? (book.entriesOf[personId] ?? []) : book.entries;

/** Those worked from `from` to `to` inclusive. */
export function entriesBetween(book, from, to, personId) {
  const entries = entriesFor(book, personId);
  return entries.slice(
    firstIndex(entries, (entry) => entry.date <= to),
    firstIndex(entries, (entry) => entry.date < from),
  );
}

/** A person's entries of one day, in the order worked. */
export const entriesOn = (book, day, personId) =>
  entriesBetween(book, day, day, personId).reverse();

/** A person's newest `limit` entries before `day`. */
export function entriesBefore(book, day, personId, limit) {
  const entries = entriesFor(book, personId);
  const first = firstIndex(entries, (entry) => entry.date < day);
  return entries.slice(first, first + limit);
}

/** The first of `entries` that pass `test`. It stops at `limit`, so a long history costs nothing. */
export function firstPassing(entries, test, limit) {
  const found = [];
  for (const entry of entries) {
    if (test(entry) && found.push(entry) === limit) break;
  }
  return found;
}
