// The one way in which entries are added up. Every figure on every screen comes from here.

const emptyTally = () => ({ count: 0, minutes: 0, cents: 0 });

/** Totals of `entries`, added to (or with `sign` -1 taken from) `start`. */
export function totalsOf(entries, start, sign = 1) {
  const paid = { ...(start?.paid ?? emptyTally()) };
  const unpaid = { ...(start?.unpaid ?? emptyTally()) };
  for (const entry of entries) {
    const tally = entry.status === 'paid' ? paid : unpaid;
    tally.count += sign;
    tally.minutes += sign * entry.minutes;
    tally.cents += sign * entry.amountCents;
  }
  const all = {
    count: paid.count + unpaid.count,
    minutes: paid.minutes + unpaid.minutes,
    cents: paid.cents + unpaid.cents,
  };
  return { paid, unpaid, all };
}

/** A Map from each key to its items, in the order met. */
export function grouped(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export const byPerson = (entries) => grouped(entries, (entry) => entry.personId);

/** The days on which `entries` were worked, oldest first. */
export const daysOf = (entries) => [...new Set(entries.map((entry) => entry.date))].sort();

/** What is owed to `people` together. */
export const owedTo = (book, people) =>
  people.reduce((cents, person) => cents + book.totals[person.id].unpaid.cents, 0);

/** What the people of `entries` will be owed once those are saved, in place of any with their ids. */
export function owedAfter(book, entries) {
  const affected = new Set(entries.map((entry) => entry.personId));
  const people = book.people.filter(({ id }) => affected.has(id));
  const replaced = entries
    .map(({ id }) => book.records.get(id))
    .filter((entry) => entry && !entry.deleted && affected.has(entry.personId));
  return owedTo(book, people) - totalsOf(replaced).unpaid.cents + totalsOf(entries).unpaid.cents;
}
