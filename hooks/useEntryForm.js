// The fields of Quick entry: what they open with, how they move together, and what they add up to.
import { useState } from 'react';

import { personIn } from '@/ledger/book';
import { DAY_MINUTES, isDay } from '@/ledger/days';
import { hoursHoldMinutes } from '@/ledger/duration';
import { lengthFields, readEntryFields, readShift, shiftFields } from '@/ledger/entryInput';
import { usualShift } from '@/ledger/habits';
import { attempt } from '@/ledger/refusal';
import { minutesWorked } from '@/ledger/shifts';

import { useSheetForm } from './useSheetForm';
import { useBook, usePresent } from './useStores';

/** With several days ticked, the first one ticked speaks for them all. */
const leadingDay = ({ several, dates, date }) => (several && dates[0]) || date;

/** `original` is the entry being edited. A new one starts from `preset`: `{ personId, date, shift }`. */
export function useEntryForm(original, preset) {
  const book = useBook();
  const present = usePresent();
  const { today, zone } = present;
  const [followsHabit, setFollowsHabit] = useState(!original && !preset.shift);
  const [defaultValues] = useState(() => {
    const { personId, date = today, note = '' } = original ?? preset;
    const shift = original ?? preset.shift ?? usualShift(book, personId, date);
    return { personId, date, several: false, dates: [], note, ...shiftFields(shift) };
  });

  const read = (values) =>
    readEntryFields(values, {
      present,
      original,
      rateCents: original?.rateCentsSnapshot ?? personIn(book, values.personId)?.rateCents ?? 0,
    });
  const form = useSheetForm({ defaultValues, refusalsOf: (values) => read(values).refusals });
  const { values } = form;
  const { drafts, refusals } = read(values);
  const day = isDay(leadingDay(values)) ? leadingDay(values) : today;
  const length =
    drafts.find(({ date }) => date === day)?.minutes ??
    attempt(() => minutesWorked(day, readShift(values), zone)).value;

  /** Changes who or when. Until the times are edited, they follow. */
  function setContext(changes) {
    const next = { ...values, ...changes };
    const follows = followsHabit && isDay(leadingDay(next));
    const habit = follows && shiftFields(usualShift(book, next.personId, leadingDay(next)));
    form.set({ ...changes, ...habit });
  }

  function setShift(changes) {
    setFollowsHabit(false);
    form.set(changes);
  }

  const setLength = (minutes) => setShift(lengthFields(values, values.mode, day, minutes, zone));
  const longest = values.mode === 'times' ? DAY_MINUTES - 1 : DAY_MINUTES;

  return {
    ...form,
    book,
    drafts,
    length,
    hint: refusals.date ?? refusals.shift,
    setContext,
    setShift,
    setLength,
    canNudge: (minutes) => length + minutes >= 1 && length + minutes <= longest,
    nudge: (minutes) => setLength(length + minutes),
    setHours: (hours) => setShift({ hours, ...(hoursHoldMinutes(hours) && { minutes: '' }) }),
    setMode(mode) {
      if (mode !== values.mode)
        setShift({ mode, ...(length && lengthFields(values, mode, day, length, zone)) });
    },
    toggleDay(date) {
      const others = values.dates.filter((ticked) => ticked !== date);
      setContext({ dates: others.length < values.dates.length ? others : [...others, date] });
    },
  };
}
