// Reasons to look at an entry twice before paying it. None of them ever blocks a change.
import { entriesBefore, entriesBetween, entriesFor, firstPassing, personIn } from './book';
import { addDays, HALF_DAY } from './days';
import { clockSpan, hasStarted, isTimed, shiftKey, spansMeet } from './shifts';

const ABOUT_AS_LONG = 60;

function clashOf(entry, other) {
  const isSameDay = other.date === entry.date;
  if (isSameDay && shiftKey(entry) === shiftKey(other))
    return other.status === 'paid' ? 'twicePaid' : 'twice';
  if (!isTimed(entry) || !isTimed(other)) return isSameDay && 'sameDay';
  return spansMeet(clockSpan(entry.date, entry), clockSpan(other.date, other)) && 'overlap';
}

/** `{ name, other }` for each entry of the same person that this one repeats or overlaps, or may. */
function clashesOf(book, entry, drafts) {
  const { id, personId, date } = entry;
  return [...entriesBetween(book, addDays(date, -1), addDays(date, 1), personId), ...drafts]
    .filter((other) => other.id !== id)
    .map((other) => ({ name: clashOf(entry, other), other }));
}

/** Whether at least two of `entries` before `entry` were about `minutes` long. */
function hasPrecedent(entries, entry, minutes) {
  const isPrecedent = (other) =>
    Math.abs(other.minutes - minutes) <= ABOUT_AS_LONG &&
    other.date < entry.date &&
    other.id !== entry.id;
  return firstPassing(entries, isPrecedent, 2).length === 2;
}

const isUnusuallyLong = (book, entry) =>
  entry.minutes > HALF_DAY && !hasPrecedent(entriesFor(book, entry.personId), entry, entry.minutes);

/** For someone who works over twelve hours, AM for PM makes a shift twelve hours too short. */
function isUnusuallyShort(book, entry) {
  const recent = isTimed(entry) ? entriesBefore(book, entry.date, entry.personId, 20) : [];
  return (
    hasPrecedent(recent, entry, entry.minutes + HALF_DAY) &&
    !hasPrecedent(recent, entry, entry.minutes)
  );
}

const currentRateOf = (book, entry) => personIn(book, entry.personId)?.rateCents;

export const isAtOtherRate = (book, entry) =>
  entry.status !== 'paid' && entry.rateCentsSnapshot !== currentRateOf(book, entry);

/** A somewhat higher rate is no slip: it is a date night's, or a second child's. */
function isAtOddRate(book, entry) {
  const current = currentRateOf(book, entry);
  return entry.rateCentsSnapshot < current || entry.rateCentsSnapshot > 2 * current;
}

/** What Use current rate changes: the entries flagged for their rate, or else all that differ. */
export function entriesToReprice(book, entries) {
  const differing = entries.filter((entry) => isAtOtherRate(book, entry));
  const flagged = differing.filter((entry) => isAtOddRate(book, entry));
  return flagged.length > 0 ? flagged : differing;
}

/**
 * Whether an edit of `entry` into `draft` should offer the current rate ahead of the entry's own.
 * That includes one moved to someone else at its former person's rate, which nobody chose for it.
 */
export function prefersCurrentRate(book, entry, draft) {
  const isMovedPlain = draft.personId !== entry.personId && !isAtOtherRate(book, entry);
  return entry.status !== 'paid' && (isMovedPlain || isAtOddRate(book, draft));
}

/**
 * The flags of an entry or a draft, each `{ name, other }`. `unpaidBySync` lists entries whose paid
 * mark lost a conflict, and `drafts` those about to be saved with this one.
 */
export function flagsOf(book, entry, { present, unpaidBySync = [], drafts = [] }) {
  if (entry.status === 'paid') return [];
  const flag = (name, isRaised) => ({ name: isRaised && name });
  return [
    flag('wasPaid', unpaidBySync.includes(entry.id)),
    flag('long', isUnusuallyLong(book, entry)),
    flag('short', isUnusuallyShort(book, entry)),
    ...clashesOf(book, entry, drafts),
    flag(
      entry.date > present.today ? 'future' : 'notStarted',
      !hasStarted(entry.date, entry, present),
    ),
    flag('oddRate', isAtOddRate(book, entry)),
  ].filter(({ name }) => name);
}

/** `{ entry, name, other }` for each flag of `entries`, with one for a pair that is among them. */
export function warningsOf(book, entries, context) {
  const seen = new Set();
  return entries.flatMap((entry) => {
    seen.add(entry.id);
    return flagsOf(book, entry, context)
      .filter(({ other }) => !seen.has(other?.id))
      .map((flag) => ({ entry, ...flag }));
  });
}
