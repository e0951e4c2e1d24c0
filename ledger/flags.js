// Reasons to look at an entry twice before paying it. None of them ever blocks a change.
import { entriesBetween, personIn } from './book';
import { addDays } from './days';
import { clockSpan } from './shifts';
import { grouped } from './totals';

function overlap(a, b) {
  const [first, second] = [clockSpan(a.date, a), clockSpan(b.date, b)];
  return first.start < second.end && second.start < first.end;
}

/** The same person's entries that `entry` overlaps, and those it may repeat for want of times. */
export function clashesOf(book, entry) {
  const { id, personId, date } = entry;
  const nearby = entriesBetween(book, addDays(date, -1), addDays(date, 1), personId).filter(
    (other) => other.id !== id,
  );
  const bothTimed = (other) => entry.startTime !== null && other.startTime !== null;
  return {
    overlaps: nearby.filter((other) => bothTimed(other) && overlap(entry, other)),
    repeats: nearby.filter((other) => !bothTimed(other) && other.date === date),
  };
}

export const needsRepricing = (entry, book) =>
  entry.status === 'unpaid' &&
  entry.rateCentsSnapshot !== personIn(book, entry.personId)?.rateCents;

/** The names of an entry's flags. `unpaidBySync` lists entries whose paid mark lost a conflict. */
export function flagsOf(book, entry, today, unpaidBySync = []) {
  if (entry.status === 'paid') return [];
  const { overlaps, repeats } = clashesOf(book, entry);
  const isCopy = (other) => other.startTime === entry.startTime && other.endTime === entry.endTime;
  return [
    unpaidBySync.includes(entry.id) && 'wasPaid',
    overlaps.length > 0 && 'overlap',
    (repeats.length > 0 || overlaps.some(isCopy)) && 'twice',
    entry.date > today && 'future',
    needsRepricing(entry, book) && 'otherRate',
  ].filter(Boolean);
}

/** `[flag, count]` for each flag that any of `entries` has. */
export function countFlags(book, entries, today, unpaidBySync) {
  const flags = entries.flatMap((entry) => flagsOf(book, entry, today, unpaidBySync));
  return [...grouped(flags, (flag) => flag)].map(([flag, all]) => [flag, all.length]);
}
