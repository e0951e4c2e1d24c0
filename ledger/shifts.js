// A shift is `{ startTime, endTime, minutes }`. Its times are `HH:mm`, or null for a plain duration.
import { DAY_MINUTES, dayNumber, MINUTE_MS } from './days';
import { Refusal } from './refusal';
import { clockAt, firstMomentAt } from './zones';

export const isTime = (text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

export const minuteOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** The clock time `minute` minutes after midnight, wrapping round the day. */
export const timeAt = (minute) => new Date(minute * MINUTE_MS).toISOString().slice(11, 16);

export const isTimed = (shift) => shift.startTime !== null;

/** Equal for two shifts with the same times, or without times and of the same length. */
export const shiftKey = (shift) =>
  isTimed(shift) ? `${shift.startTime}-${shift.endTime}` : String(shift.minutes);

export const hasStarted = (date, shift, { today, time }) =>
  date < today || (date === today && !(isTimed(shift) && shift.startTime > time));

export const endsNextDay = (shift) => isTimed(shift) && shift.endTime < shift.startTime;

/** Where a timed shift lies on the wall clock, in minutes from its day's midnight. */
export const daySpan = (shift) => ({
  start: minuteOf(shift.startTime),
  end: minuteOf(shift.endTime) + (endsNextDay(shift) ? DAY_MINUTES : 0),
});

/** The same in minutes since 1970. Clock changes are ignored. */
export function clockSpan(date, shift) {
  const midnight = dayNumber(date) * DAY_MINUTES;
  const { start, end } = daySpan(shift);
  return { start: midnight + start, end: midnight + end };
}

/** Ends that only touch do not count. */
export const spansMeet = (a, b) => a.start < b.end && b.start < a.end;

/** The moment at which the wall clock first shows `minute`, counted from the midnight of `date`. */
export function momentOf(date, minute, zone) {
  const moment = firstMomentAt(dayNumber(date) * DAY_MINUTES + minute, zone);
  if (moment === undefined) throw new Refusal('timeSkipped', { date, time: timeAt(minute) });
  return moment;
}

export function checkMinutes(minutes) {
  if (!(minutes >= 1)) throw new Refusal('lengthTooShort');
  if (minutes > DAY_MINUTES) throw new Refusal('lengthTooLong', { minutes });
  return minutes;
}

/** The minutes that pass in a shift on `date`. */
export function minutesWorked(date, shift, zone) {
  if (!isTimed(shift)) return checkMinutes(shift.minutes);
  if (!isTime(shift.startTime)) throw new Refusal('startMissing');
  if (!isTime(shift.endTime)) throw new Refusal('endMissing');
  if (shift.startTime === shift.endTime) throw new Refusal('sameTimes');
  const { start, end } = daySpan(shift);
  const minutes = momentOf(date, end, zone) - momentOf(date, start, zone);
  if (minutes > DAY_MINUTES) throw new Refusal('clockChangeTooLong', { date, minutes });
  return checkMinutes(minutes);
}

/** Minutes that a clock change adds to an entry (positive) or takes from it (negative). */
export function clockChangeIn(entry) {
  if (!isTimed(entry)) return 0;
  const { start, end } = daySpan(entry);
  return entry.minutes - (end - start);
}

/** What the clock shows once `minutes` have passed from `startTime`. */
export const endTimeAfter = (date, startTime, minutes, zone) =>
  timeAt(clockAt(momentOf(date, minuteOf(startTime), zone) + minutes, zone));
