// Everything a user can do to the records. Each action makes a plan, which the write path runs
// under its lock: `(book, { today, stamp, newId, deviceCurrency }) => the records as they will be`.
import { entryIn, personIn } from './book';
import { atRate, draftEntry } from './drafts';
import { checkRate } from './money';
import { kindOf } from './records';
import { Refusal } from './refusal';
import { readName, readNote } from './text';

function livingPerson(book, id) {
  const person = personIn(book, id);
  if (!person) throw new Refusal('personGone');
  return person;
}

function activePerson(book, id) {
  const person = livingPerson(book, id);
  if (person.archived) throw new Refusal('archived');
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

const born = ({ newId, stamp }) => ({ id: newId(), createdAt: stamp, deleted: false });
const buried = (record) => ({ ...record, deleted: true });
const marked = (status, stamp) => ({ status, paidMarkedAt: status === 'paid' ? stamp : null });

const personFields = ({ name, role, rateCents, note }) => ({
  name: readName(name),
  role,
  rateCents: checkRate(rateCents),
  note: readNote(note),
});

export const addPerson = (fields) => (book, context) => [
  { ...born(context), ...personFields(fields), archived: false },
  // Stored now, so that a change of region never relabels a balance.
  ...(book.currency ? [] : [{ id: 'currency', value: context.deviceCurrency, chosen: false }]),
];

export const editPerson = (id, fields) => (book) => {
  const person = livingPerson(book, id);
  return [{ ...person, ...personFields(fields), archived: fields.archived ?? person.archived }];
};

export const deletePerson = (id) => (book) =>
  [livingPerson(book, id), ...book.entries.filter((entry) => entry.personId === id)].map(buried);

/** One shift on each of `dates`, at the person's current rate. */
export const logShifts =
  ({ personId, dates, shift, note }) =>
  (book, context) => {
    const { rateCents } = activePerson(book, personId);
    return dates.map((date) => ({
      ...born(context),
      ...draftEntry({ personId, date, shift, rateCents }, context.today),
      ...marked('unpaid'),
      note: readNote(note),
    }));
  };

function edited(book, entry, fields, today) {
  if (fields.personId !== entry.personId) activePerson(book, fields.personId);
  return { ...entry, ...draftEntry(fields, today, entry), note: readNote(fields.note) };
}

/** `fields` is `{ personId, date, shift, rateCents, note }`. */
export const editEntry =
  (id, fields) =>
  (book, { today }) => [edited(book, unpaidEntry(book, id), fields, today)];

/** Unmarks a paid entry, edits it and gives it `status`, as one action. */
export const reopenEntry =
  (entry, fields, status) =>
  (book, { today, stamp }) => {
    checkUnchanged(book, [entry]);
    return [{ ...edited(book, entry, fields, today), ...marked(status, stamp) }];
  };

export const deleteEntry = (id) => (book) => [buried(unpaidEntry(book, id))];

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

export const discardStrays = (personId) => (book) => straysOf(book, personId).map(buried);

export const restorePerson = (id) => (book) => {
  const person = book.records.get(id);
  if (kindOf(person) !== 'person') throw new Refusal('personGone');
  return [{ ...person, deleted: false }];
};

/** Reverses a saved change, and leaves alone any record that has changed since. */
export const undoChange =
  ({ before, after }) =>
  (book) =>
    after.flatMap((record, index) =>
      isUnchanged(book, record) ? [before[index] ?? buried(record)] : [],
    );
