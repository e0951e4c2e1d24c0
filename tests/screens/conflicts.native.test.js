// What two devices do to the same records, and what each is told.
import './nativeMocks';

import { act } from '@testing-library/react-native';

import { logShifts } from '@/ledger/changes';
import { restorePerson } from '@/ledger/repairs';

import { confirmPaid, saveEntry } from '../flows/steps';
import { entry, NOW, PAID, person, TODAY } from '../support/household';
import { byId, shiftFor } from '../support/ledgerFixtures';
import { openApp } from './nativeUser';
import { changeOn, inMemory, openPair } from './pair';

const ana = person('Ana');
const shift = entry(ana, '2026-06-01', 180);
const four = ['08', '09', '10', '11'].map((day) => entry(ana, `2026-06-${day}`, 180));
const toFiveHours = byId.editEntry(shift.id, shiftFor(ana.id, '', { minutes: 300 }));
const logFifth = logShifts(shiftFor(ana.id, '', { minutes: 180 }));
const raise = byId.editPerson(ana.id, { ...ana, rateCents: 3000 });

test('an entry that changed while its form was open is not overwritten', async () => {
  const { first, second, syncBoth } = await openPair(inMemory(), [ana, shift]);
  await first.tap('latest-entry');
  await first.type('entry-note', 'park');
  await changeOn(second, toFiveHours);
  await syncBoth();
  await first.tap('entry-save');
  await first.sees('save-error', 'Amount was $75.00 and is now $125.00');
  await first.holds('entry-note', 'park');
  await saveEntry(first);
  await first.sees('latest-entry', /\$125\.00.*park/);
});

test('a form with its times edited keeps them, and takes the other device’s note', async () => {
  const { first, second, syncBoth } = await openPair(inMemory(), [ana, shift]);
  await first.tap('latest-entry');
  await first.tap('entry-longer');
  await changeOn(second, byId.editEntry(shift.id, shiftFor(ana.id, 'zoo', { minutes: 180 })));
  await syncBoth();
  await first.tap('entry-save');
  await first.holds('entry-note', 'zoo');
  await saveEntry(first);
  await first.sees('latest-entry', /\$81\.25.*zoo/);
});

test('the Person form does not undo a raise, and Delete counts again', async () => {
  const { first, second, syncBoth } = await openPair(inMemory(), [ana, shift]);
  await first.tap('person-row');
  await first.tap('edit-person');
  await first.type('person-note', 'keys');
  await changeOn(second, raise);
  await syncBoth();
  await first.tap('person-save');
  await first.sees('save-error', 'Rate was $25.00/h and is now $30.00/h');
  await first.holds('person-rate', '30.00');
  await first.holds('person-note', 'keys');

  await first.tap('person-delete');
  await changeOn(second, logFifth);
  await syncBoth();
  await first.tap('confirm');
  await first.sees('changed');
  await first.sees('dialog-message', '2 unpaid entries');
});

test('Restore brings back a person with the entries that their deletion took', async () => {
  const { first, second, syncBoth } = await openPair(inMemory(), [ana, ...four]);
  await changeOn(second, byId.deletePerson(ana.id));
  await changeOn(first, logFifth);
  await syncBoth();
  await first.tap('review-strays');
  await first.tap('confirm', 'Restore Ana');
  await first.reads('total-owed', '$375.00');
  await syncBoth();
  await second.reads('total-owed', '$375.00');
  await second.counts('revived', 0);
});

test('a person who outlives their deletion is offered their entries, on both devices', async () => {
  const { first, second, syncBoth } = await openPair(inMemory(), [ana, ...four]);
  await changeOn(first, byId.deletePerson(ana.id));
  await changeOn(second, raise);
  await syncBoth();
  await second.sees('revived', 'back without 4 entries');
  await first.tap('review-revived');
  await first.tap('confirm', 'Restore 4 entries');
  await first.reads('total-owed', '$300.00');
});

async function payOn(user) {
  await user.tap('card-mark-paid');
  await confirmPaid(user);
  await user.tap('back');
}

test.each([
  ['marked paid', payOn, 'now $75.00 and marked paid'],
  ['deleted', (user) => changeOn(user, byId.deleteEntry(shift.id)), 'now deleted'],
])(
  'both are told when a correction loses to the old entry being %s',
  async (_, change, outcome) => {
    const link = inMemory();
    const { first, second, syncBoth } = await openPair(link, [ana, shift], NOW - 60_000);
    link.setOnline(false);
    await changeOn(second, toFiveHours);
    await act(second.stores.sync.run);
    await change(first);
    link.setOnline(true);
    await syncBoth();
    for (const user of [first, second])
      await user.sees('replaced', `Ana · Mon, Jun 1 · was $125.00, ${outcome}`);
  },
);

test('Discard says so when the person was restored while it asked', async () => {
  const { first, second, syncBoth } = await openPair(inMemory(), [ana]);
  await changeOn(first, byId.deletePerson(ana.id));
  await changeOn(second, logFifth);
  await syncBoth();
  await first.tap('review-strays');
  await changeOn(second, restorePerson(second.stores.ledger.state.getState().book.strays));
  await syncBoth();
  await first.tap('choice-2', 'Discard');
  await first.sees('notice', 'This changed on another device');
  await first.reads('total-owed', '$75.00');
});

test('on the free plan, a nanny added again before iCloud lists her becomes one person', async () => {
  const link = inMemory();
  const twin = person('ana', { rateCents: 3000 });
  await openApp({ records: [ana, entry(ana, '2026-06-01', 180, PAID)], syncStore: link.stores[1] });
  const user = await openApp({
    records: [twin, entry(twin, TODAY, 60)],
    syncStore: link.stores[0],
  });
  await act(user.stores.sync.run);
  await user.tap('review-twins');
  await user.tap('confirm');
  await user.counts('person-row', 1);
  await user.reads('total-owed', '$30.00');
  await payOn(user);
  await user.reads('total-owed', '$0.00');
});
