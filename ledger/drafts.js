// What an entry will hold once saved. The form's preview and the write path both use this.
import { checkLoggableDay } from './days';
import { amountFor } from './money';
import { minutesWorked } from './shifts';

export const atRate = (entry, rateCents) => ({
  ...entry,
  rateCentsSnapshot: rateCents,
  amountCents: amountFor(entry.minutes, rateCents),
});

/** The work of one shift, priced. `original` is the entry being edited, if any. */
export function draftEntry({ personId, date, shift, rateCents }, { today, zone }, original) {
  const { startTime, endTime } = shift;
  const sameDay = date === original?.date;
  if (!sameDay) checkLoggableDay(date, today);
  // Untouched times keep their minutes, even when the phone is now in another zone.
  const sameTimes =
    sameDay &&
    startTime !== null &&
    startTime === original.startTime &&
    endTime === original.endTime;
  const minutes = sameTimes ? original.minutes : minutesWorked(date, shift, zone);
  return atRate({ personId, date, startTime, endTime, minutes }, rateCents);
}
