// What a person's recent entries say about the next one.
import { entriesBetween, newestEntries } from './book';
import { addDays } from './days';
import { clashesOf } from './flags';
import { minuteOf } from './shifts';
import { grouped } from './totals';

const RECENT_COUNT = 30;
const WEEKS_BACK = [1, 2, 3, 4];

const recentEntries = (book, personId) =>
  newestEntries(book, (entry) => entry.personId === personId, RECENT_COUNT);

/** The newest entry of each kind, commonest kind first, and the more recent of two equals. */
const commonest = (entries, kindOf) =>
  [...grouped(entries, kindOf).values()]
    .map((group, age) => ({ group, age }))
    .sort((a, b) => b.group.length - a.group.length || a.age - b.age)
    .map(({ group }) => group[0]);

const isTimed = (entry) => entry.startTime !== null;
const startOf = (entry) => entry.startTime;

/** The shift most likely worked on `date`, or null if there is none to go by. */
export function usualShift(book, personId, date) {
  const sameWeekday = WEEKS_BACK.map((weeks) => addDays(date, -7 * weeks)).flatMap((day) =>
    entriesBetween(book, day, day, personId),
  );
  const match = [
    ...commonest(sameWeekday.filter(isTimed), startOf),
    ...recentEntries(book, personId),
  ]
    .map(({ startTime, endTime, minutes }) => ({ startTime, endTime, minutes }))
    .find((shift) => clashesOf(book, { ...shift, personId, date }).overlaps.length === 0);
  return match ?? null;
}

/** Up to three lengths that this person often works, shortest first. */
export const commonLengths = (book, personId) =>
  commonest(recentEntries(book, personId), (entry) => entry.minutes)
    .slice(0, 3)
    .map((entry) => entry.minutes)
    .sort((a, b) => a - b);

export const DEFAULT_START = '09:00';

export const usualStartMinute = (book, personId) =>
  minuteOf(
    commonest(recentEntries(book, personId).filter(isTimed), startOf)[0]?.startTime ??
      DEFAULT_START,
  );
