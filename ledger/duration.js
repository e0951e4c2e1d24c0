// Reads a length of time from the Hours and Minutes fields.
import { attempt, Refusal } from './refusal';
import { checkMinutes } from './shifts';
import { plainNumber } from './text';

const HOURS_AND_MINUTES = /^(\d*)\s*(?::|h|hrs?|hours?)\s*(\d\d?)\s*(?:m|mins?|minutes?)?$/i;
const DECIMAL_HOURS = /^(\d*)(?:[.,:]|[.,](\d+))?\s*(?:h|hrs?|hours?)?$/i;
const NAMED_MINUTES = /^(\d+)\s*(?:m|mins?|minutes?)$/i;

/** `isWhole` says that the text leaves the minutes to the other field. */
function readHours(typed) {
  const text = plainNumber(typed);
  const named = NAMED_MINUTES.exec(text);
  if (named) return { minutes: Number(named[1]) };
  const clock = HOURS_AND_MINUTES.exec(text);
  if (clock) {
    // "1:5" could be five minutes past, fifty, or half an hour.
    if (clock[2] >= 60 || /:\s*\d$/.test(text)) throw new Refusal('hoursUnclear');
    return { minutes: Number(clock[1]) * 60 + Number(clock[2]) };
  }
  const decimal = DECIMAL_HOURS.exec(text);
  if (!decimal) throw new Refusal('hoursNotNumber');
  const [, whole, fraction = ''] = decimal;
  const minutes = Number(whole) * 60 + Math.round((Number(fraction) * 60) / 10 ** fraction.length);
  return { minutes, isWhole: fraction === '' };
}

function readMinutes(typed) {
  const text = plainNumber(typed);
  const match = /^(\d*)$/.exec(text) ?? NAMED_MINUTES.exec(text);
  if (!match) throw new Refusal('minutesNotWhole');
  return Number(match[1]);
}

/** Whether Hours, as in `1.5`, `1:30` or `45 min`, sets the Minutes field aside. */
export function hoursHoldMinutes(typed) {
  const { value } = attempt(() => readHours(typed));
  return value !== undefined && !value.isWhole;
}

export function readDuration(hours, minutes) {
  const read = readHours(hours);
  return checkMinutes(read.minutes + (read.isWhole ? readMinutes(minutes) : 0));
}

/** The text of the two fields for a length. */
export const durationFields = (minutes) => ({
  hours: String(Math.floor(minutes / 60) || ''),
  minutes: String(minutes % 60 || ''),
});
