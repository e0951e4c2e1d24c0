// Everything a user can do to the records. Each action makes a plan, which the write path runs
// under its lock: `(book, context) => the records as they will be`.
// The context is `{ present, stamp, newId, deviceCurrency, isWithheld }`.
// A plan is given the records that the user saw, and refuses if they have changed since.
import { entriesFor, entryIn, personIn } from './book';
import { atRate, draftEntry } from './drafts';
import { asRepair } from './guard';
import { checkRate } from './money';
import { nextStamp } from './records';
import { Refusal } from './refusal';
import { readName, readNote } from './text';

function livingPerson(book, id) {
  const person = personIn(book, id);
  if (!person) throw new Refusal('personGone');
  return person;
}

const isUnchanged = (book, seen) => book.records.get(seen.id) === seen;

/** What the user confirmed is exactly what is applied. */
export function checkUnchanged(book, seen) {
  if (!seen.every((record) => isUnchanged(book, record))) throw new Refusal('changed');
}

export function checkSame(records, seen) {
  if (records.length !== seen.length || records.some((record, index) => record !== seen[index])) {
    throw new Refusal('changed');
  }
}

function seenEntry(book, entry) {
  if (!entryIn(book, entry.id)) throw new Refusal('entryGone');
  checkUnchanged(book, [entry]);
  return entry;
}

function unpaidEntry(book, entry) {
  if (seenEntry(book, entry).status === 'paid') throw new Refusal('paidLocked');
  return entry;
}

const newRecord = ({ newId, stamp }) => ({ id: newId(), createdAt: stamp, deleted: false });
export const asDeleted = (record) => ({ ...record, deleted: true });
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

export const editPerson = (person, fields) => (book) => {
  livingPerson(book, person.id);
  checkUnchanged(book, [person]);
  return [{ ...person, ...personFields(fields), archived: fields.archived ?? person.archived }];
};

/** `entries` are all of theirs, as the user was told of them. */
export const deletePerson =
  (person, entries) =>
  (book, { stamp }) => {
    livingPerson(book, person.id);
    checkUnchanged(book, [person]);
    checkSame(entriesFor(book, person.id), entries);
    // One stamp, later than any that they had, tells afterwards which entries went with the person.
    const latest = [...book.records.values()]
      .filter(({ personId }) => personId === person.id)
      .reduce((last, entry) => (entry.updatedAt > last.updatedAt ? entry : last), person);
    const updatedAt = nextStamp(latest, Date.parse(stamp));
    return [person, ...entries].map((record) => ({ ...asDeleted(record), updatedAt }));
  };

/** `shifts` are `{ date, shift }`. Without `rateCents` they take the person's current rate. */
export const logShifts =
  ({ personId, shifts, rateCents, note, status = 'unpaid' }) =>
  (book, context) => {
    const person = livingPerson(book, personId);
    const rate = checkRate(rateCents ?? person.rateCents);
    return shifts.map(({ date, shift }) => ({
      ...newRecord(context),
      ...draftEntry({ personId, date, shift, rateCents: rate }, context.present),
      ...marked(status, context.stamp),
      note: readNote(note),
    }));
  };

const edited = (entry, fields, present) => ({
  ...entry,
  ...draftEntry({ ...fields, rateCents: checkRate(fields.rateCents) }, present, entry),
  note: readNote(fields.note),
});

/** `fields` is `{ personId, date, shift, rateCents, note }`. */
export const editEntry =
  (entry, fields) =>
  (book, { present }) => [edited(unpaidEntry(book, entry), fields, present)];

/** Unmarks a paid entry, edits it and gives it `status`, as one action. */
export const reopenEntry =
  (entry, fields, status) =>
  (book, { present, stamp }) => [
    { ...edited(seenEntry(book, entry), fields, present), ...marked(status, stamp) },
  ];

export const deleteEntry = (entry) => (book) => [asDeleted(unpaidEntry(book, entry))];

/** Unmarks a paid entry and deletes it, as one action. */
export const deleteReopenedEntry = (entry) => (book) => [
  asDeleted({ ...seenEntry(book, entry), ...marked('unpaid') }),
];

export const markEntries =
  (entries, status) =>
  (book, { stamp, isWithheld }) => {
    if (isWithheld) throw new Refusal('downloading');
    checkUnchanged(book, entries);
    const mark = marked(status, stamp);
    return entries
      .filter((entry) => entry.status !== status)
      .map((entry) => ({ ...entry, ...mark }));
  };

/** Moves unpaid `entries` to the rates of `people`, both as the user saw them. */
export const repriceEntries = (entries, people) => (book) => {
  checkUnchanged(book, [...entries, ...people]);
  return entries.map((entry) =>
    atRate(unpaidEntry(book, entry), livingPerson(book, entry.personId).rateCents),
  );
};

export const chooseSetting = (id, value) => () => [{ id, value, chosen: true }];

/** Reverses a saved change, and leaves alone any record that has changed since. */
export const undoChange = ({ before, after }) =>
  asRepair((book) =>
    after.flatMap((record, index) =>
      isUnchanged(book, record) ? [before[index] ?? asDeleted(record)] : [],
    ),
  );
