// Reads a length of time from the Hours and Minutes fields.
import { Refusal } from './refusal';
import { checkMinutes } from './shifts';
import { plainNumber } from './text';

const HOURS_AND_MINUTES = /^(\d*)\s*(?::|h|hrs?|hours?)\s*(\d\d?)\s*(?:m|mins?|minutes?)?$/i;
const DECIMAL_HOURS = /^(\d*)(?:[.,:]|[.,](\d+))?\s*(?:h|hrs?|hours?)?$/i;

/** Whether Hours, as in `1.5` or `1:30`, leaves nothing for Minutes to add. */
export const hoursHoldMinutes = (typed) => /[.,:٫．，：]|h\D*\d/i.test(typed.slice(0, 40));

function readHours(typed) {
  const text = plainNumber(typed);
  const clock = HOURS_AND_MINUTES.exec(text);
  if (clock) {
    // "1:5" could be five minutes past, fifty, or half an hour.
    if (clock[2] >= 60 || /:\s*\d$/.test(text)) throw new Refusal('hoursUnclear');
    return Number(clock[1]) * 60 + Number(clock[2]);
  }
  const decimal = DECIMAL_HOURS.exec(text);
  if (!decimal) throw new Refusal('hoursNotNumber');
  const [, whole, fraction = ''] = decimal;
  return Number(whole) * 60 + Math.round((Number(fraction) * 60) / 10 ** fraction.length);
}

function readMinutes(typed) {
  const match = /^(\d*)\s*(?:m|mins?|minutes?)?$/i.exec(plainNumber(typed));
  if (!match) throw new Refusal('minutesNotWhole');
  return Number(match[1]);
}

export function readDuration(hours, minutes) {
  const [fromHours, fromMinutes] = [readHours(hours), readMinutes(minutes)];
  if (fromMinutes > 0 && hoursHoldMinutes(hours)) throw new Refusal('minutesTwice');
  return checkMinutes(fromHours + fromMinutes);
}

/** The text of the two fields for a length. */
export const durationFields = (minutes) => ({
  hours: String(Math.floor(minutes / 60) || ''),
  minutes: String(minutes % 60 || ''),
});
