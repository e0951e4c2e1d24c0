// The fields of one shift in Quick entry, and how they move together. Beside what is shown, they
// hold `typedIn`, the mode last edited, and `offered`, a suggested shift whose end still stands.
import { durationFields, readDuration } from './duration';
import { attempt } from './refusal';
import {
  endsNextDay,
  endTimeAfter,
  isTime,
  isTimed,
  minuteOf,
  minutesWorked,
  timeAt,
} from './shifts';
import { DEFAULT_START } from './suggestions';

/** The fields that show `shift`, or empty ones for none. */
export function fieldsOf(shift) {
  const mode = shift && !isTimed(shift) ? 'duration' : 'times';
  return {
    mode,
    start: shift?.startTime ?? '',
    end: shift?.endTime ?? '',
    ...durationFields(mode === 'duration' ? shift.minutes : 0),
    typedIn: mode,
    offered: null,
  };
}

export function offeredFields({ startTime, endTime, minutes }) {
  const shift = { startTime, endTime, minutes };
  return { ...fieldsOf(shift), offered: isTimed(shift) ? shift : null };
}

export const readShift = ({ mode, start, end, hours, minutes }) =>
  mode === 'times'
    ? { startTime: start, endTime: end }
    : { startTime: null, endTime: null, minutes: readDuration(hours, minutes) };

/** The fields after the user has given any of `end`, `hours` or `minutes`. */
export const withTyped = (fields, changes) => ({
  ...fields,
  ...changes,
  typedIn: fields.mode,
  offered: null,
});

// After a night's end there is a gap until its start. A time in its later half is an early start.
const isPastEnd = (start, offered) =>
  start >= offered.endTime &&
  (!endsNextDay(offered) ||
    2 * minuteOf(start) < minuteOf(offered.endTime) + minuteOf(offered.startTime));

/** A start moved past a suggested end takes the end with it. */
export function withStart(fields, start) {
  const { offered } = fields;
  const moved = { ...fields, start, typedIn: 'times' };
  if (!offered || !isTime(start)) return moved;
  const end = isPastEnd(start, offered)
    ? timeAt(minuteOf(start) + offered.minutes)
    : offered.endTime;
  return { ...moved, end };
}

/** Undefined if no end time says it, as in the second run of a repeated hour. */
function endFor(startTime, minutes, { date, zone }) {
  return attempt(() => {
    const endTime = endTimeAfter(date, startTime, minutes, zone);
    return minutesWorked(date, { startTime, endTime }, zone) === minutes ? endTime : undefined;
  }).value;
}

/** The shift made `minutes` long by moving its end, or as a duration if times cannot say that. */
export function withLength(fields, minutes, where) {
  const end = fields.mode === 'times' && endFor(fields.start, minutes, where);
  return end
    ? withTyped(fields, { end })
    : withTyped({ ...fields, mode: 'duration' }, durationFields(minutes));
}

/** The other mode shows the same `length`, unless it holds what was last typed. */
export function withMode(fields, mode, length, where) {
  if (mode === fields.typedIn || !length) return { ...fields, mode };
  if (mode === 'duration') return { ...fields, mode, ...durationFields(length) };
  const start = fields.start || DEFAULT_START;
  return { ...fields, mode, start, end: endFor(start, length, where) ?? '' };
}
