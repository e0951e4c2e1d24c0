// A random thing that a user could do with the book in front of them.
import * as changes from '@/ledger/changes';
import { kindOf } from '@/ledger/records';
import * as repairs from '@/ledger/repairs';

import { byId, shiftFor } from '../../support/ledgerFixtures';

/** A plan for `ledger.change`. The ledger may still refuse it. */
export function randomPlan(random, book, lastChange) {
  const person = random.pick(book.people);
  const entry = random.pick(book.entries);
  const stray = random.pick(book.strays);
  const strays = book.strays.filter(({ personId }) => personId === stray.personId);
  const twins = repairs.findTwins(book.people);
  const minutes = random.pick([60, 60, 90, 120]);
  const note = `note ${random.below(1e6)}`;
  const fields = { name: 'Ana', role: 'nanny', rateCents: 100 + random.below(5000), note };
  const status = entry?.status === 'paid' ? 'unpaid' : 'paid';
  const canUndo = lastChange?.after.every((record) => kindOf(record) !== 'setting');
  const weighted = [
    [book.people.length < 3 && 1, () => changes.addPerson(fields)],
    [person && 1, () => byId.editPerson(person.id, fields)],
    [person && 1, () => byId.deletePerson(person.id)],
    [person && 4, () => changes.logShifts(shiftFor(person.id, note))],
    [entry && 3, () => byId.editEntry(entry.id, shiftFor(entry.personId, note, { minutes }))],
    [entry && 3, () => changes.markEntries([entry], status)],
    [entry && 3, () => byId.deleteEntry(entry.id)],
    [stray && 1, () => repairs.restorePerson(strays)],
    [
      twins && random.chance(0.3) && 1,
      () => repairs.mergeTwins(...twins, book.entriesOf[twins[1].id]),
    ],
    [stray && 1, () => repairs.discardStrays(strays)],
    [stray && person && 1, () => repairs.moveStrays(strays, person.id)],
    [canUndo && 1, () => changes.undoChange(lastChange)],
    [1, () => changes.chooseSetting('currency', random.pick(['EUR', 'GBP', 'CHF']))],
  ];
  return random.pick(weighted.flatMap(([weight, plan]) => Array(weight || 0).fill(plan)))();
}

/** An edit that every phone makes to the same record, so that stamps often tie. */
export const clashingPlan = (random, book) =>
  byId.editPerson(book.people[0]?.id, { ...book.people[0], note: `note ${random.below(1e6)}` });
