// Sync as the user sees it: its status, and its banners.
import './nativeMocks';

import { act } from '@testing-library/react-native';
import { getNetworkStateAsync, listeners } from 'expo-network';
import { Platform } from 'react-native';

import { logShifts } from '@/ledger/changes';
import { createMemorySyncStore } from '@/services/sync/memorySyncStore';

import { confirmPaid, pickTimes, saveEntry } from '../flows/steps';
import { byId, shiftFor } from '../support/ledgerFixtures';
import { createAccount } from '../support/fakeCloud';
import { entry, NOW, person, TODAY } from '../support/household';
import { openApp, settle } from './nativeUser';
import { changeOn, inICloud, inMemory, openPair } from './pair';

const ana = person('Ana');
const shift = entry(ana, TODAY, '13:00-16:00');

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

test('offline, Settings says so and shows no new sync', async () => {
  const user = await openApp({ records: [ana, shift], syncStore: createMemorySyncStore() });
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  await user.comeBackAt(NOW + 3_600_000);
  await user.tap('tab-settings');
  await user.sees('sync-status', 'This device is offline');
  await user.reads('sync-last', 'Last sync: Wed, Jun 17, 6:00 PM');
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
});

test('files that cannot be used are counted, and the balance is not called final', async () => {
  const folder = new Map([
    ['records-1-bad.json', '{'],
    ['records-2-new.json', '{}'],
  ]);
  const user = await openApp({ records: [ana, shift], syncStore: createMemorySyncStore(folder) });
  await user.sees('download-banner', '2 files in iCloud could not be used');
  await user.sees('person-row', 'owed so far');
  await user.tap('dismiss-banner');
  await user.counts('download-banner', 0);
  await user.tap('tab-settings');
  await user.reads('sync-status', 'Sync is on.');
  await user.sees('sync-skipped', '1 file in iCloud cannot be used');
  await user.sees('sync-skipped', '1 file in iCloud is from a newer version');
});

test('sync runs now and then while the app is in front, and as payday opens', async () => {
  const beats = jest.spyOn(global, 'setInterval');
  const syncStore = createMemorySyncStore();
  const user = await openApp({ records: [ana, shift], syncStore });
  const pull = jest.spyOn(syncStore, 'pull');
  await act(async () => beats.mock.calls.find(([, gap]) => gap === 120_000)[0]());
  beats.mockRestore();
  expect(pull).toHaveBeenCalledTimes(1);
  await user.tap('card-mark-paid');
  expect(pull).toHaveBeenCalledTimes(2);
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
