// Between the fields of Quick entry and the shifts that they describe.
import { checkLoggableDay, isDay } from './days';
import { draftEntry } from './drafts';
import { durationFields, readDuration } from './duration';
import { DEFAULT_START } from './habits';
import { attempt, Refusal } from './refusal';
import { endTimeAfter } from './shifts';
import { readNote } from './text';

/** The fields that show `shift`, or empty ones for none. */
export function shiftFields(shift) {
  const isDuration = shift?.startTime === null;
  return {
    mode: isDuration ? 'duration' : 'times',
    start: shift?.startTime ?? '',
    end: shift?.endTime ?? '',
    ...durationFields(isDuration ? shift.minutes : 0),
  };
}

/** The fields that make the shift `minutes` long in `mode`, keeping its start. */
export function lengthFields({ start }, mode, date, minutes, zone) {
  if (mode === 'duration') return durationFields(minutes);
  const from = start || DEFAULT_START;
  const end = isDay(date) && attempt(() => endTimeAfter(date, from, minutes, zone)).value;
  return end ? { start: from, end } : {};
}

export const readShift = ({ mode, start, end, hours, minutes }) =>
  mode === 'times'
    ? { startTime: start, endTime: end }
    : { startTime: null, endTime: null, minutes: readDuration(hours, minutes) };

function readDates({ several, dates, date }, today, original) {
  if (several && dates.length === 0) throw new Refusal('noDaysTicked');
  if (several) return [...dates].sort();
  return [date === original?.date ? date : checkLoggableDay(date, today)];
}

function draftEach(values, dates, { rateCents, present, original }) {
  const shift = readShift(values);
  return dates.map((date) => {
    const fields = { personId: values.personId, date, shift, rateCents };
    const { value, refusal } = attempt(() => draftEntry(fields, present, original));
    if (refusal) throw new Refusal(refusal.code, { ...refusal.details, date });
    return { ...value, id: original?.id };
  });
}

/** A priced draft for each day, and any refusal under the field that caused it. */
export function readEntryFields(values, context) {
  const dates = attempt(() => readDates(values, context.present.today, context.original));
  const drafts = attempt(() => draftEach(values, dates.value ?? [], context));
  const note = attempt(() => readNote(values.note));
  return {
    drafts: drafts.value ?? [],
    refusals: { date: dates.refusal, shift: drafts.refusal, note: note.refusal },
  };
}
