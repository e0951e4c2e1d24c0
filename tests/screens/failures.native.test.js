// What the user and the crash reporter hear when something fails.
import './nativeMocks';

import { act } from '@testing-library/react-native';

import { reportCrash } from '@/services/crashReports';
import { createMemorySyncStore } from '@/services/sync/memorySyncStore';

import { entry, person } from '../support/household';
import { openApp } from './nativeUser';

beforeEach(() => reportCrash.mockClear());

const ana = person('Ana');
const records = [ana, entry(ana, '2026-06-10', '13:00-16:00')];
const bug = new TypeError('broken');
const breaks = () => {
  throw bug;
};

test('an Undo that cannot be saved stays on offer, and is no bug', async () => {
  let isFull = false;
  const user = await openApp({ records, fault: (step) => isFull && step === 'call' && 'fail' });
  await user.tap('person-row');
  await user.tap('entry-row');
  await user.tap('entry-delete');
  isFull = true;
  await user.tap('undo');
  await user.sees('notice', 'free space');
  isFull = false;
  await user.tap('undo');
  await user.reads('unpaid-amount', '$75.00');
  expect(reportCrash).not.toHaveBeenCalled();
});

test('a bug in a save is reported, and not blamed on free space', async () => {
  const user = await openApp({ records, newId: breaks });
  await user.tap('card-log-time');
  await user.tap('entry-save');
  await user.sees('save-error', 'Something went wrong in the app');
  expect(reportCrash.mock.calls).toEqual([[bug]]);
});

test('a bug in opening the ledger is reported', async () => {
  const user = await openApp({ createJournal: () => ({ open: breaks }) });
  await user.sees('trouble', 'Something went wrong in the app');
  expect(reportCrash.mock.calls).toEqual([[bug]]);
});

test('a bug in the sync cycle is reported, and a failure of the cloud is not', async () => {
  const syncStore = createMemorySyncStore();
  syncStore.behave({ failWith: 'failed' });
  const user = await openApp({ records, syncStore });
  expect(reportCrash).not.toHaveBeenCalled();
  syncStore.pull = breaks;
  await act(user.stores.sync.run);
  expect(reportCrash.mock.calls).toEqual([[bug]]);
});

test('the error page opens what can be read, and says to check it', async () => {
  const harm = (disk) => disk.manifest.set('ledger/1/commit/2', '{"local":');
  const user = await openApp({ records, harm });
  await user.tap('storage-recover');
  await user.reads('total-owed', '$75.00');
  await user.restart();
  await user.sees('recovered', 'paid marks');
});

test('a stored record that turns out malformed leads to the same page', async () => {
  const user = await openApp({
    records: [...records, entry(ana, '2026-06-11', 60, { amountCents: -1 })],
  });
  await user.tap('storage-recover');
  await user.reads('total-owed', '$75.00');
});
