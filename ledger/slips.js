// The shift that was probably meant, when AM for PM put it out by twelve hours.
import { HALF_DAY } from './days';
import { recentEntries } from './habits';
import { daySpan, isTimed, minuteOf, timeAt } from './shifts';

const WAKING = { start: minuteOf('06:00'), end: minuteOf('23:59') + 1 };
const MIDDAY = minuteOf('13:00');
const NEAR_MINUTES = 120;

const flipped = (time) => timeAt(minuteOf(time) + HALF_DAY);

/** `{ startTime, endTime }`, or undefined if neither reading is a likely shift for this person. */
export function amPmCorrection(book, entry) {
  const { personId, date, startTime, endTime } = entry;
  if (!isTimed(entry)) return undefined;
  const known = recentEntries(book, personId, date).filter(isTimed).map(daySpan);
  return [
    { startTime: flipped(startTime), endTime },
    { startTime, endTime: flipped(endTime) },
  ]
    .map((shift) => {
      const { start, end } = daySpan(shift);
      const gaps = known.map((span) => Math.abs(span.start - start) + Math.abs(span.end - end));
      const gap = Math.min(...gaps, NEAR_MINUTES);
      const isLikely = gap < NEAR_MINUTES || (start >= WAKING.start && end <= WAKING.end);
      return {
        shift,
        gap,
        isLikely: isLikely && end > start,
        lateness: Math.abs((start + end) / 2 - MIDDAY),
      };
    })
    .filter(({ isLikely }) => isLikely)
    .sort((a, b) => a.gap - b.gap || a.lateness - b.lateness)[0]?.shift;
}
