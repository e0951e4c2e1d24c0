// Plans for what two devices can leave behind: entries without their person, a person without their
// entries, and one person twice.
import { entriesFor } from './book';
import { asDeleted, checkSame, checkUnchanged } from './changes';
import { asRepair } from './guard';
import { nameKey } from './names';
import { kindOf } from './records';
import { Refusal } from './refusal';

const revived = (record) => ({ ...record, deleted: false });

/** The entries that went with a person's deletion, which gave them all its own stamp. */
export const entriesTaken = (book, personId, deletedAt) =>
  [...book.records.values()].filter(
    (record) => record.deleted && record.personId === personId && record.updatedAt === deletedAt,
  );

/** A plan over `strays`, which must still be all the entries of their deleted person. */
const onStrays = (strays, plan) => (book) => {
  checkSame(
    book.strays.filter(({ personId }) => personId === strays[0].personId),
    strays,
  );
  return plan(book);
};

/** Amounts stay as they are. */
export const moveStrays = (strays, personId) =>
  onStrays(strays, () => strays.map((entry) => ({ ...entry, personId })));

export const discardStrays = (strays) => onStrays(strays, () => strays.map(asDeleted));

export const restorePerson = (strays) =>
  onStrays(strays, (book) => {
    const person = book.records.get(strays[0].personId);
    if (kindOf(person) !== 'person') throw new Refusal('personGone');
    return [person, ...entriesTaken(book, person.id, person.updatedAt)].map(revived);
  });

export const restoreEntries = (entries) =>
  asRepair((book) => {
    checkUnchanged(book, entries);
    return entries.map(revived);
  });

/** `[first, twin]` for the first person whose name matches an earlier one's. */
export function findTwins(people, keptApart = []) {
  const pairs = people.map((twin) => [
    people.find((first) => nameKey(first) === nameKey(twin)),
    twin,
  ]);
  return pairs.find(([first, twin]) => first !== twin && !keptApart.includes(twin.id));
}

/** Gives the twin's `entries` to the first person, with amounts and status unchanged. */
export const mergeTwins = (first, twin, entries) =>
  asRepair((book) => {
    checkUnchanged(book, [first, twin]);
    checkSame(entriesFor(book, twin.id), entries);
    const note = first.note || twin.note;
    return [
      { ...first, note, archived: first.archived && twin.archived },
      asDeleted(twin),
      ...entries.map((entry) => ({ ...entry, personId: first.id })),
    ];
  });
