import { logShifts, markEntries } from '@/ledger/changes';

import { copyDisk, diskWith, emptyDisk, pairsOn, storedPairs } from '../support/fakeAsyncStorage';
import {
  ANA,
  entryOf,
  historyOf,
  launchLedger,
  plainContents,
  shiftFor,
  stubOf,
} from '../support/ledgerFixtures';

async function opened(disk, options) {
  const app = launchLedger(disk, options);
  await app.ledger.open();
  return { ...app, stored: await app.journal.open() };
}

const reopened = async (disk, options) => (await opened(disk, options)).stored;
const diskOf = async (records) => diskWith(await storedPairs(records));

/** A fault that strikes the steps in its `steps`, which a test sets and clears. */
function faultSwitch(...steps) {
  const fault = (step) => fault.steps.includes(step) && 'fail';
  return Object.assign(fault, { steps });
}

describe('saving', () => {
  test('a first launch is empty and writes nothing', async () => {
    const disk = emptyDisk();
    const stored = await reopened(disk);
    expect(plainContents(stored)).toEqual({ records: [], unsent: [], token: [], local: {} });
    expect(disk).toEqual(emptyDisk());
  });

  test('a restart finds every part of every commit', async () => {
    const disk = emptyDisk();
    const { journal, stored } = await opened(disk);
    const [entry, stub] = [entryOf(1, { note: 'Zoë 🎈\n"' }), stubOf(entryOf(2))];
    await journal.commit({
      records: [ANA, entry, stub],
      queue: [ANA.id, entry.id],
      tokenAdd: ['a', 'b'],
      local: { kept: 1, replaced: 1 },
    });
    const { local } = stored;
    await journal.commit({
      dequeue: [ANA.id, stub.id],
      queue: [stub.id],
      tokenRemove: ['a'],
      local: { replaced: 2 },
    });
    const expected = {
      records: [ANA, entry, stub],
      unsent: [entry.id, stub.id],
      token: ['b'],
      local: { kept: 1, replaced: 2 },
    };
    expect(plainContents(stored)).toStrictEqual(expected);
    expect(plainContents(await reopened(disk))).toStrictEqual(expected);
    expect(stored.local).not.toBe(local);
  });

  test('a save costs as much as the change, not the history', async () => {
    async function costWith(count) {
      const app = await opened(await diskOf(historyOf(count)));
      const calls = Object.keys(app.keyValue).map((name) => jest.spyOn(app.keyValue, name));
      await app.ledger.change(logShifts(shiftFor(ANA.id)));
      await app.idle();
      return calls.flatMap(({ mock }) => mock.calls).map(([, value]) => value.length);
    }
    const cost = await costWith(250);
    expect(cost).toHaveLength(1);
    expect(await costWith(12_500)).toEqual(cost);
  });

  test('Android can read back thousands of entries with the longest notes', async () => {
    const disk = emptyDisk();
    const records = historyOf(2000, { note: '\u0001'.repeat(500) });
    const app = await opened(disk, { platform: 'android' });
    await app.journal.commit({ records, queue: records.map(({ id }) => id) });
    expect((await reopened(disk, { platform: 'android' })).records.size).toBe(2001);
  });
});

describe('a failed write', () => {
  test.each([
    ['writeManifest', 1],
    ['writeManifest', 1200],
    ['writeFile', 1200],
    ['call', 1],
  ])('at %s of %i entries changes nothing, then or later', async (step, count) => {
    const disk = await diskOf(historyOf(1200));
    const fault = faultSwitch(step);
    const { ledger, book, stored } = await opened(disk, { fault });
    const [before, bookBefore] = [plainContents(stored), book()];
    const marking = markEntries(book().entries.slice(0, count), 'paid');
    await expect(ledger.change(marking)).rejects.toMatchObject({ code: 'unwritable' });
    expect(plainContents(stored)).toEqual(before);
    expect(book()).toBe(bookBefore);

    fault.steps = [];
    await ledger.remember({ later: true });
    expect(plainContents(await reopened(disk))).toEqual({ ...before, local: { later: true } });
  });

  test('is not made durable by a snapshot that follows it', async () => {
    const disk = await diskOf([ANA, entryOf(1)]);
    const fault = faultSwitch();
    const { journal, idle } = await opened(disk, { fault });
    await journal.commit({ records: [stubOf(entryOf(1))] });
    fault.steps = ['writeManifest'];
    await expect(journal.commit({ local: { failed: true } })).rejects.toThrow();
    fault.steps = [];
    await idle();
    expect((await reopened(disk)).local).toEqual({});
  });

  test('of the marker does not fail the save, and the next save makes up for it', async () => {
    const disk = emptyDisk();
    const fault = faultSwitch('marker');
    const { journal } = await opened(disk, { fault });
    await journal.commit({ records: [ANA] });
    fault.steps = [];
    await journal.commit({ records: [entryOf(1)] });
    expect(disk.marker).toBe(true);
  });
});

describe('snapshots', () => {
  test('keep start-up from reading a ledger many times over', async () => {
    const disk = await diskOf(historyOf(2000));
    const app = await opened(disk);
    for (const status of ['paid', 'unpaid', 'paid']) {
      await app.ledger.change(markEntries(app.book().entries, status));
    }
    await app.idle();
    expect(disk.manifest.size).toBe(5);
    expect(disk.files.size).toBeLessThanOrEqual(5);
    expect(plainContents(await reopened(disk))).toEqual(plainContents(app.stored));
  });

  test('take a purged record off the device, even after a restart', async () => {
    const entry = entryOf(1, { note: 'private', deleted: true });
    const disk = await diskOf([ANA, entry]);
    await (await opened(disk)).journal.commit({ records: [stubOf(entry)] });
    expect(JSON.stringify(pairsOn(disk))).toContain('private');
    await (await opened(disk)).idle();
    expect(JSON.stringify(pairsOn(disk))).not.toContain('private');
  });

  test('let a save through before they are finished', async () => {
    const disk = await diskOf(historyOf(5000));
    const { journal, idle, stored } = await opened(disk);
    await journal.commit({ records: [stubOf(entryOf(1))] });
    const snapshot = idle();
    await journal.commit({ records: [entryOf(6000)] });
    expect(disk.manifest.has('ledger/1/snapshot/2')).toBe(false);
    await snapshot;
    expect(disk.manifest.has('ledger/1/snapshot/2')).toBe(true);
    expect(plainContents(await reopened(disk))).toEqual(plainContents(stored));
  });
});

describe('opening', () => {
  let healthy;
  beforeAll(async () => {
    healthy = await diskOf(historyOf(600));
    const { journal } = await opened(healthy);
    await journal.commit({ records: [entryOf(601)] });
    await journal.commit({ records: historyOf(700).slice(602) });
  });

  const [PART, MIDDLE, LAST] = ['1/1', '2', '3'].map((end) => `ledger/1/commit/${end}`);

  test.each([
    ['damaged', 'a gap', (disk) => disk.manifest.delete(MIDDLE)],
    ['damaged', 'a missing start', (disk) => disk.manifest.delete('ledger/1/commit/1')],
    ['damaged', 'a missing part', (disk) => disk.manifest.delete(PART)],
    ['damaged', 'a missing file', (disk) => disk.files.delete(LAST)],
    ['damaged', 'a value cut short', (disk) => disk.files.set(LAST, '{"records":[[')],
    ['damaged', 'a value of another shape', (disk) => disk.manifest.set(MIDDLE, '{}')],
    ['newer', 'a later format', (disk) => disk.manifest.set('ledger/2/anything', '')],
    ['lost', 'a manifest that reads as empty', (disk) => disk.manifest.clear()],
  ])('says %s for %s, also on Retry, and writes nothing', async (code, _, harm) => {
    const disk = copyDisk(healthy);
    harm(disk);
    const before = copyDisk(disk);
    const { journal, idle } = launchLedger(disk);
    await expect(journal.open()).rejects.toMatchObject({ code });
    await expect(journal.open()).rejects.toThrow();
    await expect(journal.commit({ records: [ANA] })).rejects.toThrow('not open');
    await idle();
    expect(disk).toEqual(before);
  });

  test.each([
    ['ios', 'list'],
    ['android', 'read'],
  ])('on %s succeeds on Retry after a failed %s', async (platform, step) => {
    const fault = faultSwitch(step);
    const { journal } = launchLedger(copyDisk(healthy), { platform, fault });
    await expect(journal.open()).rejects.toMatchObject({ code: 'unreadable' });
    fault.steps = [];
    expect((await journal.open()).records.size).toBe(701);
  });

  test('asks for a relaunch once iOS has dropped a key that it failed to read', async () => {
    const disk = copyDisk(healthy);
    const { journal } = launchLedger(disk, { fault: (_, key) => key === LAST && 'fail' });
    await expect(journal.open()).rejects.toMatchObject({ code: 'unreadable' });
    await expect(journal.open()).rejects.toMatchObject({ code: 'relaunch' });
    expect((await reopened(disk)).records.size).toBe(701);
  });

  test("leaves other libraries' keys alone", async () => {
    const disk = copyDisk(healthy);
    disk.manifest.set('other', 'value');
    const { journal, idle } = await opened(disk);
    await journal.commit({ records: [stubOf(entryOf(1))] });
    await idle();
    expect(disk.manifest.get('other')).toBe('value');
  });
});
