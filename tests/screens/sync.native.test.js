// Two whole apps, kept in step through a SyncStore.
import './nativeMocks';

import { act } from '@testing-library/react-native';
import { listeners } from 'expo-network';
import { Platform } from 'react-native';

import { logShifts } from '@/ledger/changes';
import { createMemorySyncStore } from '@/services/sync/memorySyncStore';

import { confirmPaid, pickTimes, saveEntry } from '../flows/steps';
import { byId, shiftFor } from '../support/ledgerFixtures';
import { createAccount, createFakeCloud } from '../support/fakeCloud';
import { entry, NOW, person, TODAY } from '../support/household';
import { openApp, settle } from './nativeUser';

const ana = person('Ana');
const shift = entry(ana, TODAY, '13:00-16:00');

function inMemory() {
  const folder = new Map();
  const stores = [createMemorySyncStore(folder), createMemorySyncStore(folder)];
  return {
    stores,
    deliver() {},
    setOnline: (isOnline) => stores[0].behave(isOnline ? {} : { failWith: 'failed' }),
  };
}

function inICloud() {
  const cloud = createFakeCloud();
  const phones = [cloud.addDevice(), cloud.addDevice()];
  return {
    phones,
    stores: phones.map((phone) => phone.syncStore),
    deliver: cloud.deliver,
    setOnline: (isOnline) => (phones[0].online = isOnline),
  };
}

async function openPair(link, records) {
  // Only the app that started last can be tapped.
  const second = await openApp({ syncStore: link.stores[1], now: NOW + 60_000 });
  link.deliver();
  const first = await openApp({ records, syncStore: link.stores[0] });
  async function syncBoth() {
    for (const user of [first, second, first]) {
      await act(user.stores.sync.run);
      link.deliver();
    }
  }
  await syncBoth();
  return { first, second, syncBoth };
}

const changeOn = (user, plan) => act(() => user.stores.ledger.change(plan));

const LINKS = [
  ['the in-memory store', inMemory],
  ...(Platform.OS === 'ios' ? [['iCloud', inICloud]] : []),
];

test.each(LINKS)('acceptance 11: offline logging, through %s', async (name, connect) => {
  const link = connect();
  const { first, second } = await openPair(link, [ana]);
  async function announceNetwork() {
    await act(async () => listeners.forEach((listener) => listener({ isConnected: true })));
    await settle();
    link.deliver();
  }

  link.setOnline(false);
  await first.tap('card-log-time');
  await pickTimes(first, '13:00', '16:00');
  await saveEntry(first);
  await announceNetwork();
  await first.reads('total-owed', '$75.00');
  await second.reads('total-owed', '$0.00');

  link.setOnline(true);
  await announceNetwork();
  await announceNetwork();
  await second.reads('total-owed', '$75.00');
  await second.restart();
  await second.tap('person-row', 'Ana');
  await second.sees('entry-row', '$75.00');
});

test('with no account the banner shows, and Settings counts what waits', async () => {
  const syncStore = createMemorySyncStore();
  syncStore.behave({ failWith: 'unavailable' });
  const user = await openApp({ records: [ana, shift], syncStore });
  await user.sees('sync-banner', 'on this device only');
  await user.tap('tab-settings');
  await user.reads('sync-waiting', '2 changes waiting');
  syncStore.behave();
  await user.tap('sync-now');
  await user.reads('sync-status', 'Saved to iCloud Drive.');
  await user.reads('sync-last', 'Last sync: Wed, Jun 17, 6:00 PM');
});

test('without iCloud the banner can be dismissed for good', async () => {
  const user = await openApp({ records: [ana] });
  await user.tap('dismiss-banner');
  await user.restart();
  await user.counts('sync-banner', 0);
  await user.tap('tab-settings');
  await user.sees('sync-status', 'no iCloud');
});

test('an entry that changes during the confirmation is shown again first', async () => {
  const { first, second, syncBoth } = await openPair(inMemory(), [ana, shift]);
  await first.tap('card-mark-paid');
  await first.tap('mark-paid');
  await changeOn(second, byId.editEntry(shift.id, shiftFor(ana.id)));
  await syncBoth();
  await first.reads('confirm-total', '$75.00');
  await first.tap('confirm');
  await first.sees('changed');
  await first.reads('unpaid-amount', '$25.00');
  await first.reads('confirm-total', '$25.00');
  await first.tap('confirm');
  await first.reads('paid-amount', '$25.00');
});

test('a paid mark that loses to a later edit is reported, with no date of payment', async () => {
  const { first, second, syncBoth } = await openPair(inMemory(), [ana, shift]);
  await first.tap('card-mark-paid');
  await confirmPaid(first);
  await changeOn(second, byId.editEntry(shift.id, shiftFor(ana.id)));
  await syncBoth();
  await first.sees('entry-row', 'Was marked paid before a sync');
  await first.tap('back');
  await first.sees('unpaid-again', 'Ana · Mon, Jun 1 · $25.00');
  expect(await first.everything()).not.toContain('Jun 17');
});

test.each([
  ['Restore Ana', 'confirm', 1],
  ['Discard', 'choice-2', 0],
])('an entry for a person deleted elsewhere: %s', async (label, choice, people) => {
  const { first, second, syncBoth } = await openPair(inMemory(), [ana]);
  await first.tap('person-row');
  await first.tap('edit-person');
  await first.tap('person-delete');
  await first.tap('confirm');
  await changeOn(second, logShifts(shiftFor(ana.id)));
  await syncBoth();
  await first.tap('review-strays');
  await first.tap(choice, label);
  await first.counts('strays', 0);
  await first.counts('person-row', people, '$25.00');
});

if (Platform.OS === 'ios') {
  test('nothing goes to another iCloud account until the user agrees', async () => {
    const link = inICloud();
    const { first, syncBoth } = await openPair(link, [ana]);
    const other = createAccount();
    link.phones[0].signIn(other);
    await syncBoth();
    await first.tap('review-account');
    expect(other.files.size).toBe(0);
    await first.tap('confirm');
    await first.counts('sync-banner', 0);
    link.deliver();
    expect([...other.files.values()].map(({ text }) => text).join()).toContain('Ana');
  });
}
