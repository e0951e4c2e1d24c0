// Damages each value of a real journal in turn, and opens what is left.
import * as changes from '@/ledger/changes';
import { decodeSlice } from '@/services/storage/slices';
import { createMemorySyncStore } from '@/services/sync/memorySyncStore';

import { copyDisk, diskWith, emptyDisk, pairsOn, storedPairs } from '../support/fakeAsyncStorage';
import {
  ANA,
  byId,
  cycleFor,
  entryOf,
  historyOf,
  idOf,
  launchLedger,
  plainContents,
  shiftFor,
  stubOf,
} from '../support/ledgerFixtures';

const FIELDS = Object.keys({ ...ANA, ...entryOf(1) });
const textOf = (records) => JSON.stringify(records, FIELDS);
const nameFor = (number) => `Recovered person ${number}`;
const statusOf = ({ ledger }) => ledger.state.getState().failure ?? 'ready';

async function opened(disk, options) {
  const app = launchLedger(disk, options);
  await app.ledger.open();
  return app;
}

async function recovered(disk, options) {
  const app = await opened(disk, options);
  if (statusOf(app) !== 'ready') await app.ledger.recover(nameFor);
  return app;
}

function cutShort(disk, key) {
  const place = disk.files.has(key) ? disk.files : disk.manifest;
  place.set(key, place.get(key).slice(0, -7));
}

const HARMS = {
  'cut short': cutShort,
  removed: (disk, key) => [disk.manifest, disk.files].forEach((place) => place.delete(key)),
  'left without its file': (disk, key) =>
    disk.files.has(key) ? disk.files.delete(key) : cutShort(disk, key),
};

let healthy, whole, folder;

// A snapshot in several values, then commits: small, in parts, of sync alone, and without records.
beforeAll(async () => {
  healthy = diskWith(await storedPairs([...historyOf(600), entryOf(2000, { deleted: true })]));
  folder = new Map();
  const { ledger, journal, book, idle } = await opened(healthy);
  await ledger.transact(() => ({ records: [stubOf(entryOf(2000))] }));
  await idle();
  await ledger.change(changes.logShifts(shiftFor(ANA.id)));
  await ledger.change(changes.markEntries(book().entries.slice(0, 510), 'paid'));
  await ledger.remember({ isBannerDismissed: true });
  await ledger.change(byId.editEntry(idOf(590), shiftFor(ANA.id)));
  await ledger.change(byId.deleteEntry(idOf(591)));
  await cycleFor(ledger, createMemorySyncStore(folder)).run();
  whole = plainContents(await journal.open()).records;
});

function idsIn(key) {
  const { records = [], queued = [] } = decodeSlice(new Map(pairsOn(healthy)).get(key));
  return new Set([...records, ...queued].map(({ id }) => id));
}

describe.each(Object.entries(HARMS))('with any one value %s', (_, harm) => {
  function harmed(key) {
    const disk = copyDisk(healthy);
    harm(disk, key);
    return disk;
  }

  test.each(['ios', 'android'])(
    '%s loses no more than it held, now and after a restart',
    async (platform) => {
      expect(healthy.manifest.size).toBeGreaterThan(10);
      for (const key of healthy.manifest.keys()) {
        const disk = harmed(key);
        const app = await recovered(disk, { platform });
        const held = idsIn(key);
        const { records, totals } = app.book();
        const isKept = (record) =>
          held.has(record.id) || textOf(records.get(record.id)) === textOf(record);
        expect([key, whole.filter((record) => !isKept(record))]).toEqual([key, []]);
        expect(totals[ANA.id].all.count).toBeGreaterThanOrEqual(600 - held.size);

        await app.ledger.change(changes.logShifts(shiftFor(ANA.id)));
        const restarted = await opened(disk, { platform });
        expect(restarted.book().totals).toEqual(app.book().totals);
      }
    },
  );

  test('iCloud’s copy brings back the rest', async () => {
    for (const key of healthy.manifest.keys()) {
      const { ledger, journal } = await recovered(harmed(key));
      const cycle = cycleFor(ledger, createMemorySyncStore(new Map(folder)));
      // Where the account's marker was lost too, the user is asked first.
      await cycle.run().then(cycle.acceptAccount);
      expect(textOf(plainContents(await journal.open()).records) === textOf(whole)).toBe(true);
    }
  });

  test('a kill at any step of the recovery loses nothing more', async () => {
    const recordsOf = async (app) =>
      JSON.stringify(plainContents(await app.journal.open()).records);
    for (const key of healthy.manifest.keys()) {
      const expected = await recordsOf(await recovered(harmed(key)));
      for (let target = 1, isKilled = true; isKilled; target += 1) {
        const disk = harmed(key);
        let steps = 0;
        // Reads change nothing on the disk, so a kill in one is the same as a kill before it.
        const app = await opened(disk, {
          fault: (step) => step !== 'read' && (steps += 1) === target + 1 && 'kill',
        });
        if (statusOf(app) === 'ready') break;
        isKilled = await Promise.race([
          app.ledger.recover(nameFor).then(() => false),
          app.killed.then(() => true),
        ]);
        expect([key, target, (await recordsOf(await recovered(disk))) === expected]).toEqual([
          key,
          target,
          true,
        ]);
      }
    }
  });
});

test('a damaged value is kept aside through later snapshots', async () => {
  const disk = copyDisk(healthy);
  const key = 'ledger/1/commit/3';
  cutShort(disk, key);
  const damaged = disk.manifest.get(key);
  await recovered(disk);
  const app = await opened(disk);
  await app.ledger.transact(() => ({ records: [stubOf(entryOf(1))] }));
  await app.idle();
  expect(disk.manifest.get(key)).toBe(damaged);
});

test('the parts of an action that was never saved stay out', async () => {
  const disk = copyDisk(healthy);
  const app = await opened(disk, {
    fault: (step, key) => step === 'call' && /commit\/\d+$/.test(key) && 'kill',
  });
  await Promise.race([
    app.ledger.change(changes.markEntries(app.book().entries, 'unpaid')),
    app.killed,
  ]);
  cutShort(disk, 'ledger/1/commit/5');
  expect((await recovered(disk)).book().totals[ANA.id].paid.count).toBe(510);
});

test('a value that never reads is passed over', async () => {
  const fault = (step, key) => step === 'read' && key === 'ledger/1/commit/7' && 'fail';
  const app = await recovered(copyDisk(healthy), { platform: 'android', fault });
  // That value held the deletion.
  expect(app.book().entries).toHaveLength(601);
});

test('a lost store opens empty, and takes in iCloud’s copy', async () => {
  const app = await recovered({ ...emptyDisk(), marker: true });
  await cycleFor(app.ledger, createMemorySyncStore(new Map(folder))).run();
  expect(app.book().entries).toHaveLength(600);
});

test('after a recovery, records still go to no other account unasked', async () => {
  const other = new Map();
  for (const key of healthy.manifest.keys()) {
    const disk = copyDisk(healthy);
    cutShort(disk, key);
    await cycleFor((await recovered(disk)).ledger, createMemorySyncStore(other)).run();
    expect([key, other.size]).toEqual([key, 0]);
  }
});

test('a malformed record gives way to its earlier version', async () => {
  const disk = diskWith(await storedPairs(historyOf(2)));
  await (await opened(disk)).journal.commit({ records: [entryOf(1, { amountCents: '7500' })] });
  const app = await opened(disk);
  await app.ledger.verify();
  await app.ledger.open();
  expect(statusOf(app)).toBe('damaged');
  await app.ledger.recover(nameFor);
  expect(app.book().totals[ANA.id].unpaid.cents).toBe(15_000);
});
