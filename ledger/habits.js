// What a person's recent entries say about how they usually work.
import { compare, entriesBefore, entriesFor } from './book';
import { addDays, weekdayOf } from './days';
import { daySpan, isTimed, shiftKey, spansMeet } from './shifts';
import { grouped } from './totals';

const RECENT_COUNT = 100;
const RECENT_DAYS = 84;
const DAYS_HEARD = 8;
// What a day counts for beside the one after it: the last two just outweigh all before them.
const FADE = 0.7;
const SHIFTS_FOR_NEW_HOURS = 3;
const LONGEST_OVERRUN = 60;

/** The entries to learn from for `date`, newest first. Before a person's first, that is later ones. */
export function recentEntries(book, personId, date) {
  const before = entriesBefore(book, date, personId, RECENT_COUNT);
  if (before.length === 0) {
    return entriesFor(book, personId)
      .slice(-RECENT_COUNT)
      .filter((entry) => entry.date > date);
  }
  const cutoff = addDays(before[0].date, -RECENT_DAYS);
  return before.filter((entry) => entry.date >= cutoff);
}

/** A split day has a slot for each run. Without times, only the order in the day tells them apart. */
const shareSlot = (a, b) =>
  isTimed(a.entry) && isTimed(b.entry)
    ? spansMeet(daySpan(a.entry), daySpan(b.entry))
    : a.place === b.place;

function isOverrunOf(plain, shift) {
  const extra = shift.minutes - plain.minutes;
  return (
    shift.startTime === plain.startTime &&
    extra > 0 &&
    extra <= Math.min(LONGEST_OVERRUN, shift.minutes / 5)
  );
}

/** A shift that was repeated beats one that was not. Then the lately more frequent one wins. */
function strongest(worked, timesWorked) {
  const [best] = [...grouped(worked, ({ entry }) => shiftKey(entry)).values()]
    .map((same) => {
      const isRepeated = same[0].age !== same.at(-1).age;
      const weight = isRepeated
        ? same.reduce((sum, { age }) => sum + FADE ** age, 0)
        : timesWorked(same[0].entry);
      return { ...same[0], isRepeated, weight };
    })
    .sort((a, b) => b.isRepeated - a.isRepeated || b.weight - a.weight || a.age - b.age);
  return best;
}

/** The strongest shift of each slot that most of the last days had. `entries` are newest first. */
function usualAmong(entries, timesWorked) {
  const days = [...grouped(entries, (entry) => entry.date).values()].slice(0, DAYS_HEARD);
  const lastDays = Math.min(3, days.length);
  let left = days.flatMap((day, age) =>
    day.reverse().map((entry, place) => ({ entry, age, place })),
  );
  const usual = [];
  while (left.length > 0) {
    const best = strongest(left, timesWorked);
    const ages = left.filter((other) => shareSlot(best, other)).map(({ age }) => age);
    const isKept = new Set(ages.filter((age) => age < lastDays)).size > lastDays / 2;
    if (isKept || usual.length === 0) usual.push(best);
    left = left.filter((other) => !shareSlot(best, other));
  }
  return usual.sort(
    (a, b) => compare(a.entry.startTime ?? '', b.entry.startTime ?? '') || a.place - b.place,
  );
}

/** A new shift that has since taken the place of `usual` on the weekdays that used to have it. */
function successorOf(usual, recent) {
  const worked = recent.filter((entry) => shiftKey(entry) === shiftKey(usual));
  const weekdays = new Set(worked.map(({ date }) => weekdayOf(date)));
  const lastDay = worked[0].date;
  const from = addDays(lastDay, -14);
  const peers = recent.filter(({ date }) => date > from && weekdays.has(weekdayOf(date)));
  const distance = ([entry]) =>
    isTimed(entry) && isTimed(usual) ? Math.abs(daySpan(entry).start - daySpan(usual).start) : 0;
  return [...grouped(peers, shiftKey).values()]
    .filter((same) => {
      const since = same.filter(({ date }) => date > lastDay).length;
      return since >= SHIFTS_FOR_NEW_HOURS && same.length - since < 2;
    })
    .sort((a, b) => distance(a) - distance(b))[0]?.[0];
}

/**
 * The whole shifts that make up this person's usual `date`, in order, each as `{ entry, source }`.
 * The source is weekday, once (that weekday, but only on the entry's date), lately or last.
 */
export function usualDay(book, personId, date) {
  const recent = recentEntries(book, personId, date);
  const byShift = grouped(recent, shiftKey);
  const timesWorked = (entry) => byShift.get(shiftKey(entry)).length;
  const weekday = weekdayOf(date);
  const sameWeekday = recent.filter((entry) => weekdayOf(entry.date) === weekday);
  const heard = sameWeekday.length > 0 ? sameWeekday : recent;

  // Seen only once, a shift a little longer than a known one is taken for a late day.
  const withoutOverrun = (entry) =>
    recent
      .filter(
        (other) => isOverrunOf(other, entry) && (heard.includes(other) || timesWorked(other) > 1),
      )
      .sort((a, b) => timesWorked(b) - timesWorked(a) || a.minutes - b.minutes)[0] ?? entry;

  function sourceOf(entry) {
    if (heard === recent) return entry.date === recent[0].date ? 'last' : 'lately';
    return timesWorked(entry) > 1 ? 'weekday' : 'once';
  }

  return usualAmong(heard, timesWorked).map(({ entry, isRepeated }) => {
    const usual = isRepeated ? entry : withoutOverrun(entry);
    const successor = successorOf(usual, recent);
    return successor
      ? { entry: successor, source: 'lately' }
      : { entry: usual, source: sourceOf(usual) };
  });
}

/** Whether this person has been working for a fortnight, and never on the weekday of `date`. */
export function isUnusualDay(book, personId, date) {
  const recent = recentEntries(book, personId, date);
  return (
    recent.at(-1)?.date <= addDays(date, -14) &&
    recent.every((entry) => weekdayOf(entry.date) !== weekdayOf(date))
  );
}

/** The shifts that this person has lately worked more than once, commonest first. */
export const commonShifts = (book, personId) =>
  [...grouped(entriesFor(book, personId).slice(0, 30), shiftKey).values()]
    .filter((same) => same.length > 1)
    .map((same, age) => ({ same, age }))
    .sort((a, b) => b.same.length - a.same.length || a.age - b.age)
    .map(({ same }) => same[0]);
