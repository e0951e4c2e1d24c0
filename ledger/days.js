// Days are `YYYY-MM-DD` strings, which sort as text and belong to no time zone.
import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';

import { Refusal } from './refusal';

export const EARLIEST_DAY = '2000-01-01';
const MAX_DAYS_AHEAD = 7;
export const MINUTE_MS = 60_000;
export const DAY_MINUTES = 1440;
export const HALF_DAY = DAY_MINUTES / 2;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;

/** Days since 1970-01-01. */
export const dayNumber = (day) => Date.parse(day) / DAY_MS;

export const addDays = (day, count) =>
  new Date((dayNumber(day) + count) * DAY_MS).toISOString().slice(0, 10);

export const daysFrom = (first, count) =>
  Array.from({ length: count }, (_, index) => addDays(first, index));

// The pattern bounds the month, since Hermes reads a thirteenth as next January.
export const isDay = (text) =>
  /^\d{4}-(0[1-9]|1[0-2])-\d\d$/.test(text) &&
  new Date(text).getUTCDate() === Number(text.slice(8));

/** 0 for Sunday to 6 for Saturday. */
export const weekdayOf = (day) => new Date(day).getUTCDay();

export const lastLoggableDay = (today) => addDays(today, MAX_DAYS_AHEAD);

export function checkDay(day) {
  if (!isDay(day)) throw new Refusal('dayMissing');
  return day;
}

export function checkLoggableDay(day, today) {
  if (checkDay(day) < EARLIEST_DAY) throw new Refusal('dayTooEarly');
  if (day > lastLoggableDay(today)) throw new Refusal('dayTooLate', { limit: MAX_DAYS_AHEAD });
  return day;
}

export function firstDayOfWeek(day, weekStart) {
  const sinceSunday = weekdayOf(day);
  return addDays(day, -(weekStart === 'sun' ? sinceSunday : (sinceSunday + 6) % 7));
}

export function monthsLater(day, count) {
  const [year, month, date] = day.split('-').map(Number);
  // Noon, which no zone skips.
  return lightFormat(addMonths(new Date(year, month - 1, date, 12), count), 'yyyy-MM-dd');
}

/** The week, month or year that holds `day`, with both ends included. */
export function periodAround(day, unit, weekStart) {
  if (unit === 'week') {
    const from = firstDayOfWeek(day, weekStart);
    return { from, to: addDays(from, 6) };
  }
  const from = unit === 'month' ? `${day.slice(0, 7)}-01` : `${day.slice(0, 4)}-01-01`;
  return { from, to: addDays(monthsLater(from, unit === 'month' ? 1 : 12), -1) };
}
