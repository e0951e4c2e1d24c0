// What Quick entry offers: the usual shifts that a day still lacks, and the day to open on.
import { entriesOn } from './book';
import { addDays, DAY_MINUTES } from './days';
import { usualDay } from './habits';
import { daySpan, hasStarted, isTime, isTimed, minuteOf, spansMeet } from './shifts';

export const DEFAULT_START = '09:00';

const [DAWN, EVENING] = ['05:00', '16:00'];
const LATE_END = minuteOf('21:00');
const JUST_ENDED_MINUTES = 360;

/** The parts of `usualDay` that are not logged yet. A day with as many entries as usual has none. */
export function shiftsToLog(book, personId, date) {
  const logged = entriesOn(book, date, personId);
  const usual = usualDay(book, personId, date);
  if (logged.length >= usual.length) return [];
  return usual.filter(({ entry }, place) =>
    isTimed(entry)
      ? logged.every((other) => isTimed(other) && !spansMeet(daySpan(entry), daySpan(other)))
      : place >= logged.length && !logged.some(isTimed),
  );
}

/** Whether yesterday's `shift` ran into the night, and is not long over at `time`. */
function isLastNights(shift, time) {
  const end = isTimed(shift) ? daySpan(shift).end : 0;
  return end >= LATE_END && DAY_MINUTES + minuteOf(time) <= end + JUST_ENDED_MINUTES;
}

/** `{ date, usual, logged }`: a part of `usualDay` if one is due, and the entries to keep in view. */
export function suggestOn(book, personId, date) {
  return {
    date,
    usual: shiftsToLog(book, personId, date)[0],
    logged: entriesOn(book, date, personId),
  };
}

/** The same, while the user has picked no date. */
export function suggestNow(book, personId, present) {
  const yesterday = addDays(present.today, -1);
  const logged = entriesOn(book, yesterday, personId);
  const usual = shiftsToLog(book, personId, yesterday).find(({ entry }) =>
    isLastNights(entry, present.time),
  );
  if (usual) return { date: yesterday, usual, logged };

  const today = suggestOn(book, personId, present.today);
  const justLogged = logged.filter((entry) => isLastNights(entry, present.time));
  // Someone who forgot that they logged last night does not mean tonight.
  const isRepeat =
    justLogged.length > 0 && today.usual && !hasStarted(today.date, today.usual.entry, present);
  return isRepeat ? { date: today.date, logged: [...justLogged, ...today.logged] } : today;
}

/** Whether typed times can only mean last night. Before dawn, a start alone is enough. */
export function meansLastNight({ start, end }, { time }) {
  if (!isTime(start) || start <= time) return false;
  return isTime(end)
    ? isLastNights({ startTime: start, endTime: end }, time)
    : time < DAWN && start >= EVENING;
}

export const usualStart = (book, personId, date) =>
  usualDay(book, personId, date)[0]?.entry.startTime ?? DEFAULT_START;
