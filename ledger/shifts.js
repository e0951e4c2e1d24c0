// A shift is `{ startTime, endTime, minutes }`. Its times are `HH:mm`, or null for a plain duration.
import { lightFormat } from 'date-fns/lightFormat';

import { dayNumber } from './days';
import { Refusal } from './refusal';

export const DAY_MINUTES = 1440;
const MINUTE_MS = 60_000;

export const isTime = (text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

export const minuteOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** The clock time `minute` minutes after midnight, wrapping round the day. */
export const timeAt = (minute) => new Date(minute * MINUTE_MS).toISOString().slice(11, 16);

/** The time that it is on this device at `moment`. */
export const timeOf = (moment) => lightFormat(moment, 'HH:mm');

export const endsNextDay = ({ startTime, endTime }) => startTime !== null && endTime < startTime;

/** Where a timed shift lies on the wall clock, in minutes since 1970, with clock changes ignored. */
export function clockSpan(date, shift) {
  const midnight = dayNumber(date) * DAY_MINUTES;
  return {
    start: midnight + minuteOf(shift.startTime),
    end: midnight + minuteOf(shift.endTime) + (endsNextDay(shift) ? DAY_MINUTES : 0),
  };
}

const offsetAt = (minute) => new Date(minute * MINUTE_MS).getTimezoneOffset();

// Worked out from offsets, so that it does not rest on how an engine reads a repeated local time.
function firstMomentAt(clockMinute, time) {
  const moments = [-DAY_MINUTES, DAY_MINUTES]
    .map((away) => clockMinute + offsetAt(clockMinute + away))
    .filter((moment) => moment - offsetAt(moment) === clockMinute);
  if (moments.length === 0) throw new Refusal('timeSkipped', { time });
  return Math.min(...moments);
}

export function checkMinutes(minutes) {
  if (!(minutes >= 1)) throw new Refusal('lengthTooShort');
  if (minutes > DAY_MINUTES) throw new Refusal('lengthTooLong', { minutes });
  return minutes;
}

/** The minutes that pass in a shift on `date`, in this device's zone. */
export function minutesWorked(date, shift) {
  const { startTime, endTime } = shift;
  if (startTime === null) return checkMinutes(shift.minutes);
  if (!isTime(startTime)) throw new Refusal('startMissing');
  if (!isTime(endTime)) throw new Refusal('endMissing');
  if (startTime === endTime) throw new Refusal('sameTimes');
  const { start, end } = clockSpan(date, shift);
  const minutes = firstMomentAt(end, endTime) - firstMomentAt(start, startTime);
  if (minutes > DAY_MINUTES) throw new Refusal('clockChangeTooLong', { minutes });
  return checkMinutes(minutes);
}

/** Minutes that a clock change adds to an entry (positive) or takes from it (negative). */
export function clockChangeIn(entry) {
  if (entry.startTime === null) return 0;
  const { start, end } = clockSpan(entry.date, entry);
  return entry.minutes - (end - start);
}

/** What the clock shows once `minutes` have passed from `startTime`. */
export function endTimeAfter(date, startTime, minutes) {
  const start = firstMomentAt(dayNumber(date) * DAY_MINUTES + minuteOf(startTime), startTime);
  return timeOf((start + minutes) * MINUTE_MS);
}
