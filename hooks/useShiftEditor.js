// The ways to change one shift's fields in Quick entry.
import { DAY_MINUTES, isDay } from '@/ledger/days';
import { attempt } from '@/ledger/refusal';
import {
  offeredFields,
  readShift,
  withLength,
  withMode,
  withStart,
  withTyped,
} from '@/ledger/shiftFields';
import { isTime, minuteOf, minutesWorked, momentOf } from '@/ledger/shifts';

import { usePresent, useStores } from './useStores';

const isLength = (minutes) => minutes >= 1 && minutes <= DAY_MINUTES;

/** `row` is `{ date, fields, draft }`, and `onChange` gets the new fields. */
export function useShiftEditor({ date: chosen, fields, draft }, onChange) {
  const { ledger } = useStores();
  const present = usePresent();
  const { zone } = present;
  const date = isDay(chosen) ? chosen : present.today;
  const length =
    draft?.minutes ?? attempt(() => minutesWorked(date, readShift(fields), zone)).value;

  const setLength = (minutes) =>
    isLength(minutes) && onChange(withLength(fields, minutes, { date, zone }));
  const sinceStart = ({ moment }) =>
    fields.mode === 'times' && isTime(fields.start)
      ? moment - attempt(() => momentOf(date, minuteOf(fields.start), zone)).value
      : 0;

  return {
    setMode: (mode) =>
      mode !== fields.mode && onChange(withMode(fields, mode, length, { date, zone })),
    setStart: (start) => onChange(withStart(fields, start)),
    type: (changes) => onChange(withTyped(fields, changes)),
    take: (shift) => onChange(offeredFields(shift)),
    canNudge: (minutes) => isLength(length + minutes),
    nudge: (minutes) => setLength(length + minutes),
    canEndNow: isLength(sinceStart(present)),
    // The clock's beat may be some seconds behind.
    endNow: () => setLength(sinceStart(ledger.readPresent())),
  };
}
