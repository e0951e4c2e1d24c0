// Everything a user can do to the records. Each action makes a plan, which the write path runs
// under its lock: `(book, { present, stamp, newId, deviceCurrency }) => the records as they will be`.
import { entryIn, personIn } from './book';
import { atRate, draftEntry } from './drafts';
import { asRepair } from './guard';
import { checkRate } from './money';
import { kindOf } from './records';
import { Refusal } from './refusal';
import { readName, readNote } from './text';

function livingPerson(book, id) {
  const person = personIn(book, id);
  if (!person) throw new Refusal('personGone');
  return person;
}

function unpaidEntry(book, id) {
  const entry = entryIn(book, id);
  if (!entry) throw new Refusal('entryGone');
  if (entry.status === 'paid') throw new Refusal('paidLocked');
  return entry;
}

const isUnchanged = (book, seen) => book.records.get(seen.id) === seen;

/** What the user confirmed is exactly what is applied. */
function checkUnchanged(book, seen) {
  if (!seen.every((record) => isUnchanged(book, record))) throw new Refusal('changed');
}

const newRecord = ({ newId, stamp }) => ({ id: newId(), createdAt: stamp, deleted: false });
const asDeleted = (record) => ({ ...record, deleted: true });
const marked = (status, stamp) => ({ status, paidMarkedAt: status === 'paid' ? stamp : null });

const personFields = ({ name, role, rateCents, note }) => ({
  name: readName(name),
  role,
  rateCents: checkRate(rateCents),
  note: readNote(note),
});

export const addPerson = (fields) => (book, context) => [
  { ...newRecord(context), ...personFields(fields), archived: false },
  // Stored now, so that a change of region never relabels a balance.
  ...(book.currency ? [] : [{ id: 'currency', value: context.deviceCurrency, chosen: false }]),
];

export const editPerson = (id, fields) => (book) => {
  const person = livingPerson(book, id);
  return [{ ...person, ...personFields(fields), archived: fields.archived ?? person.archived }];
};

export const deletePerson = (id) => (book) =>
  [livingPerson(book, id), ...book.entries.filter((entry) => entry.personId === id)].map(asDeleted);

/** One shift on each of `dates`, at the person's current rate. */
export const logShifts =
  ({ personId, dates, shift, note }) =>
  (book, context) => {
    const { rateCents } = livingPerson(book, personId);
    return dates.map((date) => ({
      ...newRecord(context),
      ...draftEntry({ personId, date, shift, rateCents }, context.present),
      ...marked('unpaid'),
      note: readNote(note),
    }));
  };

const edited = (entry, fields, present) => ({
  ...entry,
  ...draftEntry(fields, present, entry),
  note: readNote(fields.note),
});

/** `fields` is `{ personId, date, shift, rateCents, note }`. */
export const editEntry =
  (id, fields) =>
  (book, { present }) => [edited(unpaidEntry(book, id), fields, present)];

/** Unmarks a paid entry, edits it and gives it `status`, as one action. */
export const reopenEntry =
  (entry, fields, status) =>
  (book, { present, stamp }) => {
    checkUnchanged(book, [entry]);
    return [{ ...edited(entry, fields, present), ...marked(status, stamp) }];
  };

export const deleteEntry = (id) => (book) => [asDeleted(unpaidEntry(book, id))];

export const markEntries =
  (entries, status) =>
  (book, { stamp }) => {
    checkUnchanged(book, entries);
    const mark = marked(status, stamp);
    return entries
      .filter((entry) => entry.status !== status)
      .map((entry) => ({ ...entry, ...mark }));
  };

/** Moves unpaid `entries` to the rates of `people`, both as the user saw them. */
export const repriceEntries = (entries, people) => (book) => {
  checkUnchanged(book, [...entries, ...people]);
  return entries.map(({ id, personId }) =>
    atRate(unpaidEntry(book, id), livingPerson(book, personId).rateCents),
  );
};

export const chooseSetting = (id, value) => () => [{ id, value, chosen: true }];

const straysOf = (book, personId) => book.strays.filter((entry) => entry.personId === personId);

/** Gives the entries of a person deleted on another device to someone else, amounts unchanged. */
export const moveStrays = (fromId, personId) => (book) =>
  straysOf(book, fromId).map((entry) => ({ ...entry, personId }));

export const discardStrays = (personId) => (book) => straysOf(book, personId).map(asDeleted);

export const restorePerson = (id) => (book) => {
  const person = book.records.get(id);
  if (kindOf(person) !== 'person') throw new Refusal('personGone');
  return [{ ...person, deleted: false }];
};

/** Reverses a saved change, and leaves alone any record that has changed since. */
export const undoChange = ({ before, after }) =>
  asRepair((book) =>
    after.flatMap((record, index) =>
      isUnchanged(book, record) ? [before[index] ?? asDeleted(record)] : [],
    ),
  );
