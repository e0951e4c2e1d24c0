// A fresh install on an iPhone, while a year of history comes in from iCloud.
import './nativeMocks';

import { act } from '@testing-library/react-native';

import { addDays } from '@/ledger/days';
import { encodeFile } from '@/services/sync/fileFormat';

import { saveEntry } from '../flows/steps';
import { createFakeCloud } from '../support/fakeCloud';
import { entry, PAID, person, TODAY } from '../support/household';
import { openApp } from './nativeUser';

const ana = person('Ana');
const entries = Array.from({ length: 208 }, (_, age) => entry(ana, addDays(TODAY, -1 - age), 180));
const marks = entries.map((one) => ({ ...one, ...PAID, updatedAt: '2026-06-17T12:00:00.000Z' }));

/** The person and every entry are in, and no paid mark is. */
async function halfWay() {
  const cloud = createFakeCloud();
  const put = (name, records) =>
    cloud.account.files.set(name, { text: encodeFile(records), version: 1 });
  put('account-1.json', []);
  [ana, ...entries].forEach((record, index) => put(`records-1-logged${index}.json`, [record]));
  const phone = cloud.addDevice();
  cloud.deliver();
  marks.forEach((record, index) => put(`records-1-paid${index}.json`, [record]));
  cloud.exchange();
  const user = await openApp({ syncStore: phone.syncStore });
  await user.sees('download-banner', '209 of 417 files');
  async function finish() {
    cloud.deliver();
    await act(user.stores.sync.run);
  }
  return { user, finish };
}

test('no balance shows until the download is whole, also after a relaunch, and logging works', async () => {
  const { user, finish } = await halfWay();
  await user.restart();
  await user.reads('total-owed', '—');
  await user.counts('card-mark-paid', 0);
  await user.tap('person-row');
  await user.reads('unpaid-amount', '—');
  await user.counts('week-header', 0, '$');
  await user.tap('log-time');
  await user.counts('entry-balance', 0);
  await saveEntry(user);
  await finish();
  await user.reads('unpaid-amount', '$75.00');
  await user.tap('back');
  for (const id of ['download-banner', 'unpaid-again', 'replaced']) await user.counts(id, 0);
});

test('a note on an entry whose paid mark is still to come gets the notice', async () => {
  const { user, finish } = await halfWay();
  await user.tap('latest-entry');
  await user.type('entry-note', 'park');
  await saveEntry(user);
  await act(user.stores.sync.run);
  await finish();
  await user.sees('unpaid-again', '1 entry was marked paid');
});

test('if the download never ends, the user can go on with a warning', async () => {
  const { user } = await halfWay();
  await user.tap('use-what-is-here');
  await user.tap('confirm');
  await user.sees('person-row', '$15,600.00owed so far');
  await user.tap('card-mark-paid');
  await user.tap('mark-paid');
  await user.sees('mark-doubt');
});

test('before iCloud has answered, an empty app says that it is looking', async () => {
  const phone = createFakeCloud().addDevice();
  let answer;
  phone.onCall = () => new Promise((resolve) => (answer = resolve));
  const user = await openApp({ syncStore: phone.syncStore });
  await user.sees('download-banner', 'Looking in iCloud');
  phone.onCall = null;
  await act(async () => answer());
  await user.counts('download-banner', 0);
});
