// Data exactly as released versions stored it. Every later release must open it whole, so a sample
// is never edited: a new format gets a new folder.
import { createMemorySyncStore } from '@/services/sync/memorySyncStore';

import { launchLedger, plainContents, cycleFor } from '../support/ledgerFixtures';
import { diskWith, emptyDisk } from '../support/fakeAsyncStorage';
import device from './format-1/device.json';
import expected from './format-1/expected.json';
import iCloud from './format-1/icloud.json';

const clock = () => Date.parse(expected.local.lastSyncAt);

test('format 1 on the device, a snapshot and later commits, opens whole', async () => {
  const { ledger, journal, book } = launchLedger(diskWith(Object.entries(device)), { clock });
  await ledger.open();
  expect(plainContents(await journal.open())).toEqual(expected);
  const { paid, unpaid } = book().totals[book().people[0].id];
  expect([paid.cents, unpaid.cents]).toEqual([7500, 12_500]);
});

test('format 1 in iCloud reaches a new device whole', async () => {
  const { ledger, journal } = launchLedger(emptyDisk(), { clock });
  await ledger.open();
  const syncStore = createMemorySyncStore(new Map(Object.entries(iCloud)));
  await cycleFor(ledger, syncStore).run();
  const sent = expected.records.filter(({ id }) => !expected.unsent.includes(id));
  expect(plainContents(await journal.open()).records).toEqual(sent);
});
