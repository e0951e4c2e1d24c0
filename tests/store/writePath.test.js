// The rules hold on the write path, whatever a screen offers.
import * as changes from '@/ledger/changes';
import { discardStrays, moveStrays, restorePerson } from '@/ledger/repairs';

import { byId, shiftFor } from '../support/ledgerFixtures';
import { entry, PAID, person, PRO, TODAY } from '../support/household';
import { openLedger } from '../support/openLedger';

const [ana, ben, retired] = [person('Ana'), person('Ben'), person('Cleo', { archived: true })];
const [owed, paid, bens] = [
  entry(ana, TODAY, 60),
  entry(ana, TODAY, 120, PAID),
  entry(ben, TODAY, 60),
];
const gone = person('Gone', { deleted: true });
const records = [ana, ben, retired, owed, paid, bens, gone, entry(gone, TODAY, 60)];
const NEW_PERSON = { name: 'Dee', role: 'tutor', rateCents: 3000, note: '' };

async function expectRefusal(plan, code, local) {
  const { ledger, book } = await openLedger(records, local);
  const before = book();
  await expect(ledger.change(plan(before))).rejects.toMatchObject({ code });
  expect(book()).toBe(before);
}

test.each([
  ['editing a paid entry', () => byId.editEntry(paid.id, shiftFor(ana.id)), 'paidLocked'],
  ['deleting a paid entry', () => byId.deleteEntry(paid.id), 'paidLocked'],
  [
    'repricing a paid entry',
    (book) => changes.repriceEntries([book.records.get(paid.id)], []),
    'paidLocked',
  ],
  ['logging for an archived person', () => changes.logShifts(shiftFor(retired.id)), 'archived'],
  ['moving strays to them', (book) => moveStrays(book.strays, retired.id), 'archived'],
  [
    'one late day among several',
    () => changes.logShifts(shiftFor(ana.id, '', { dates: [TODAY, '2026-06-25'] })),
    'dayTooLate',
  ],
  [
    'a rate over the limit',
    () => byId.editPerson(ana.id, { ...NEW_PERSON, rateCents: 100_001 }),
    'rateTooHigh',
  ],
  [
    'a rate for one entry over the limit',
    () => changes.logShifts({ ...shiftFor(ana.id), rateCents: 100_001 }),
    'rateTooHigh',
  ],
  [
    'a note over the limit',
    () => changes.logShifts(shiftFor(ana.id, 'x'.repeat(501))),
    'noteTooLong',
  ],
  [
    'marking a version that is not the stored one',
    () => changes.markEntries([{ ...owed, minutes: 1 }], 'paid'),
    'changed',
  ],
])('%s is refused', (name, plan, code) => expectRefusal(plan, code, PRO));

test.each([
  ['editing an entry', () => changes.editEntry({ ...owed }, shiftFor(ana.id))],
  ['deleting an entry', () => changes.deleteEntry({ ...owed })],
  ['reopening a paid entry', () => changes.reopenEntry({ ...paid }, shiftFor(ana.id), 'paid')],
  ['deleting a reopened entry', () => changes.deleteReopenedEntry({ ...paid })],
  ['editing a person', () => changes.editPerson({ ...ana }, NEW_PERSON)],
  [
    'deleting a person with an entry that was not counted',
    (book) => changes.deletePerson(book.records.get(ana.id), book.entriesOf[ana.id].slice(1)),
  ],
  [
    'repricing to a person',
    (book) => changes.repriceEntries([book.records.get(owed.id)], [{ ...ana }]),
  ],
])('%s is refused when the user saw another version', (name, plan) =>
  expectRefusal(plan, 'changed', PRO),
);

test.each([
  ['adding a person', () => changes.addPerson(NEW_PERSON), 'freeLimit'],
  ['editing a later person', () => byId.editPerson(ben.id, NEW_PERSON), 'readOnly'],
  ['deleting them', () => byId.deletePerson(ben.id), 'readOnly'],
  ['logging for them', () => changes.logShifts(shiftFor(ben.id)), 'readOnly'],
  [
    'marking their entry',
    (book) => changes.markEntries([book.records.get(bens.id)], 'paid'),
    'readOnly',
  ],
  ['moving an entry to them', () => byId.editEntry(owed.id, shiftFor(ben.id)), 'readOnly'],
  ['moving an entry from them', () => byId.editEntry(bens.id, shiftFor(ana.id)), 'readOnly'],
])('without Pro, %s is refused', (name, plan, code) => expectRefusal(plan, code));

test('an archived person fills the free place', async () => {
  const { ledger } = await openLedger([retired]);
  await expect(ledger.change(changes.addPerson(NEW_PERSON))).rejects.toMatchObject({
    code: 'freeLimit',
  });
});

test('without Pro, Undo still brings back the person just deleted, with their entries', async () => {
  const { ledger, book } = await openLedger(records);
  await ledger.change(changes.undoChange(await ledger.change(byId.deletePerson(ana.id))));
  expect(book().totals[ana.id].all).toMatchObject({ count: 2, cents: 7500 });
});

test('of two people made in one instant, the lower id is the editable one', async () => {
  const { ledger } = await openLedger([{ ...ben, createdAt: ana.createdAt }, ana]);
  await expect(ledger.change(changes.logShifts(shiftFor(ben.id)))).rejects.toMatchObject({
    code: 'readOnly',
  });
  expect((await ledger.change(changes.logShifts(shiftFor(ana.id)))).after).toHaveLength(1);
});

test('Undo is a new change that leaves alone what has changed since', async () => {
  const { ledger, book } = await openLedger([ana]);
  const logged = await ledger.change(
    changes.logShifts(shiftFor(ana.id, '', { dates: ['2026-06-01', '2026-06-02'] })),
  );
  const [first, second] = logged.after;
  await ledger.change(changes.markEntries([first], 'paid'));
  const { after } = await ledger.change(changes.undoChange(logged));
  expect(after).toMatchObject([{ id: second.id, deleted: true }]);
  expect(after[0].updatedAt > second.updatedAt).toBe(true);
  expect(book().entries).toMatchObject([{ id: first.id, status: 'paid' }]);
});

test('records have exactly the specified fields, and the first person fixes the currency', async () => {
  const { ledger, book } = await openLedger([]);
  const [added] = (await ledger.change(changes.addPerson(NEW_PERSON))).after;
  const [logged] = (await ledger.change(changes.logShifts(shiftFor(added.id)))).after;
  const fieldsOf = (record) => Object.keys(record).sort().join(' ');
  expect(fieldsOf(added)).toBe('archived createdAt deleted id name note rateCents role updatedAt');
  expect(fieldsOf(logged)).toBe(
    'amountCents createdAt date deleted endTime id minutes note paidMarkedAt personId rateCentsSnapshot startTime status updatedAt',
  );
  expect(book().currency).toBe('USD');
  const [marked] = (await ledger.change(changes.markEntries([logged], 'paid'))).after;
  expect(marked.paidMarkedAt).toBe('2026-06-17T22:00:00.000Z');
  expect(
    (await ledger.change(changes.markEntries([marked], 'unpaid'))).after[0].paidMarkedAt,
  ).toBeNull();
});

test('Discard takes only the strays of the person that it was asked about', async () => {
  const other = person('Other', { deleted: true });
  const { ledger, book } = await openLedger([...records, other, entry(other, TODAY, 120)], PRO);
  await ledger.change(discardStrays(book().strays.filter(({ personId }) => personId === gone.id)));
  expect(book().strays).toMatchObject([{ personId: other.id }]);
});

test('Restore brings back what the deletion took, and not what was deleted before it', async () => {
  const fromFastClock = entry(ana, TODAY, 60, { updatedAt: '2026-07-01T00:00:00.000Z' });
  const { ledger, book } = await openLedger([ana, owed, paid, fromFastClock]);
  await ledger.change(byId.deleteEntry(owed.id));
  await ledger.change(byId.deletePerson(ana.id));
  const stray = entry(ana, TODAY, 30);
  await ledger.transact(() => ({ records: [stray] }));
  await ledger.change(restorePerson(book().strays));
  expect(
    book()
      .entries.map(({ id }) => id)
      .sort(),
  ).toEqual([paid.id, fromFastClock.id, stray.id]);
});

test('nothing is marked while the history is known to be partial', () =>
  expectRefusal((book) => changes.markEntries([book.records.get(owed.id)], 'paid'), 'downloading', {
    download: 'partial',
  }));
