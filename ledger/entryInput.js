// From the values of Quick entry to the entries that saving would make.
//
// A value is null until the user gives it, and until then follows the entry being edited or the
// suggestion: `date`, `typed` (the fields of one shift for all days) and `rate`. With `several`,
// `dates` are the days ticked, and `own` holds, by key, the rows changed singly or (null) left out.
import { personIn } from './book';
import { addDays, checkLoggableDay, isDay } from './days';
import { draftEntry } from './drafts';
import { readRate } from './money';
import { attempt, Refusal } from './refusal';
import { fieldsOf, offeredFields, readShift } from './shiftFields';
import { meansLastNight, shiftsToLog, suggestNow, suggestOn } from './suggestions';
import { readNote } from './text';

const usualFields = (usual) => (usual ? offeredFields(usual.entry) : fieldsOf());

/** `openedAt` is the present as the form opened, so that its day stays put over midnight. */
export function suggestionFor({ personId, date: picked, typed }, { book, openedAt, original }) {
  const isLastNight = typed?.mode === 'times' && meansLastNight(typed, openedAt);
  const date = picked ?? (isLastNight ? addDays(openedAt.today, -1) : null);
  if (date === null) return suggestNow(book, personId, openedAt);
  if (!isDay(date)) return { date, logged: [] };
  const { usual, logged } = suggestOn(book, personId, date);
  return original
    ? { date, logged: logged.filter(({ id }) => id !== original.id) }
    : { date, usual, logged };
}

function rowsOfDay(date, { personId, typed, own }, book) {
  const usual = typed ? [] : shiftsToLog(book, personId, date);
  return (usual.length > 0 ? usual.map(usualFields) : [typed ?? fieldsOf()])
    .map((fields, place) => ({ key: `${date}_${place}`, date, fields }))
    .map((row) => (row.key in own ? { ...row, fields: own[row.key] } : row))
    .filter((row) => row.fields);
}

function rowsOf(values, suggestion, { book, original }) {
  if (values.several)
    return [...values.dates].sort().flatMap((date) => rowsOfDay(date, values, book));
  const fields = values.typed ?? (original ? fieldsOf(original) : usualFields(suggestion.usual));
  return [{ key: 'only', date: suggestion.date, fields }];
}

function checkDates(rows, { present, original }) {
  if (rows.length === 0) throw new Refusal('noDaysTicked');
  rows.forEach(({ date }) => date === original?.date || checkLoggableDay(date, present.today));
}

const UNFILLED = ['startMissing', 'endMissing', 'lengthTooShort'];

/** Among several days, a refusal has to say which day is not filled in. */
function shiftRefusal(rows, { several, typed }) {
  const { date, refusal } = rows.find((row) => row.refusal) ?? {};
  return several && !typed && UNFILLED.includes(refusal?.code)
    ? new Refusal('dayUnfilled', { date })
    : refusal;
}

/**
 * `rows`, each `{ key, date, fields }` with a priced `draft` or a `refusal`; `drafts`, if all can be
 * saved; and any refusal under the field that caused it.
 */
export function readEntryValues(values, suggestion, context) {
  const { book, present, original } = context;
  const { personId } = values;
  const standingRate = original?.rateCentsSnapshot ?? personIn(book, personId)?.rateCents ?? 0;
  const rate = attempt(() => (values.rate === null ? standingRate : readRate(values.rate)));
  const rateCents = rate.value ?? standingRate;

  const rows = rowsOf(values, suggestion, context).map((row) => {
    const { value, refusal } = attempt(() =>
      draftEntry(
        { personId, date: row.date, shift: readShift(row.fields), rateCents },
        present,
        original,
      ),
    );
    return {
      ...row,
      refusal,
      draft: value && { ...value, id: original?.id ?? row.key, status: 'unpaid' },
    };
  });
  const date = attempt(() => checkDates(rows, context)).refusal;
  const shift = date ? undefined : shiftRefusal(rows, values);
  return {
    rows,
    rateCents,
    drafts: rate.refusal || date || shift ? [] : rows.map((row) => row.draft),
    refusals: {
      rate: rate.refusal,
      date,
      shift,
      note: attempt(() => readNote(values.note)).refusal,
    },
  };
}
