import * as changes from '@/ledger/changes';
import { createDeviceSyncStore } from '@/services/sync';
import { SyncFailure } from '@/services/sync/failure';
import { encodeFile } from '@/services/sync/fileFormat';
import { createMemorySyncStore } from '@/services/sync/memorySyncStore';

import {
  byId,
  ANA,
  createRandom,
  DAY_MS,
  entryOf,
  historyOf,
  launchLedger,
  START,
  shiftFor,
  stampAt,
  stubOf,
  cycleFor,
} from '../support/ledgerFixtures';
import { diskWith, pairsOn, storedPairs } from '../support/fakeAsyncStorage';
import { createAccount, createFakeCloud } from '../support/fakeCloud';

beforeEach(() => jest.useFakeTimers({ now: START, doNotFake: ['setImmediate', 'nextTick'] }));

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const { id: newId } = createRandom(1);

async function appOn(syncStore, records = [], { disk: given, isOnline } = {}) {
  const disk = given ?? diskWith(await storedPairs(records));
  const app = launchLedger(disk, { clock: () => Date.now(), newId });
  await app.ledger.open();
  const cycle = cycleFor(app.ledger, syncStore, isOnline);
  const log = () => app.ledger.change(changes.logShifts(shiftFor(ANA.id)));
  const shown = [];
  cycle.state.subscribe((state) => shown.push(state));
  return {
    ...app,
    ...cycle,
    disk,
    shown,
    phase: () => cycle.state.getState().phase,
    now: () => app.ledger.state.getState(),
    log,
    logAndRun: () => log().then(cycle.run),
  };
}

describe('over the in-memory store', () => {
  let folder, store, app;
  beforeEach(async () => {
    folder = new Map();
    store = createMemorySyncStore(folder);
    app = await appOn(store, historyOf(1));
  });

  async function otherApp() {
    const other = await appOn(createMemorySyncStore(folder));
    await other.run();
    return other;
  }

  test('a run empties the queue, and another device gets the same records', async () => {
    await app.run();
    expect(app.now()).toMatchObject({ unsentCount: 0, local: { lastSyncAt: stampAt(START) } });
    expect(app.shown.map(({ phase }) => phase)).toContain('syncing');
    expect(app.phase()).toBe('idle');
    expect((await otherApp()).book().records).toEqual(app.book().records);
  });

  test('runs go one at a time, and those asked for meanwhile become one', async () => {
    await app.run();
    const pull = jest.spyOn(store, 'pull');
    store.behave({ delayMs: 1000 });
    app.run();
    await pass(500);
    [1, 2, 3].forEach(() => app.run());
    await pass(400);
    expect(pull).toHaveBeenCalledTimes(1);
    await pass(60_000);
    expect(pull).toHaveBeenCalledTimes(2);
  });

  test('a change is sent shortly after it is saved, and then all is quiet until stopped', async () => {
    await app.run();
    const stop = app.start();
    await app.log();
    await pass(2000);
    expect(app.now().unsentCount).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
    await app.log();
    stop();
    await pass(DAY_MS);
    expect(app.now().unsentCount).toBe(1);
  });

  test('failures are retried with growing gaps, up to five minutes', async () => {
    const times = [];
    const pull = jest.spyOn(store, 'pull').mockImplementation(async () => {
      times.push(Date.now());
      throw new SyncFailure('failed');
    });
    app.start();
    await app.run();
    await pass(1_110_000);
    const gaps = times.slice(1).map((time, index) => (time - times[index]) / 1000);
    expect(gaps).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
    expect(app.phase()).toBe('failed');
    pull.mockRestore();
    await pass(300_000);
    expect([app.phase(), app.now().unsentCount]).toEqual(['idle', 0]);
  });

  test('a call times out at 15 seconds, and its late answer changes nothing', async () => {
    await app.run();
    const other = await otherApp();
    await other.logAndRun();
    store.behave({ delayMs: 20_000 });
    const before = app.now();
    app.run();
    await pass(14_999);
    expect(app.phase()).toBe('syncing');
    await pass(1);
    expect(app.phase()).toBe('failed');
    await pass(10_000);
    expect(app.now()).toBe(before);
    store.behave();
    await app.run();
    expect(app.book().entries).toHaveLength(2);
  });

  test('a change made during a push is saved at once and stays queued', async () => {
    const { push } = store;
    jest.spyOn(store, 'push').mockImplementationOnce(async (...args) => {
      await app.ledger.change(byId.editEntry(entryOf(1).id, shiftFor(ANA.id, 'meanwhile')));
      return push(...args);
    });
    await app.run();
    expect(app.now().unsentCount).toBe(1);
    await app.run();
    expect((await otherApp()).book().entries[0].note).toBe('meanwhile');
  });

  test('unavailable stays up through retries, until one succeeds', async () => {
    store.behave({ failWith: 'unavailable' });
    await app.run();
    app.shown.length = 0;
    await app.run();
    store.behave({ failWith: 'failed' });
    await app.run();
    expect(new Set(app.shown.map(({ phase }) => phase))).toEqual(new Set(['unavailable']));
    expect(app.now().unsentCount).toBe(2);
    store.behave();
    await app.run();
    expect([app.phase(), app.now().unsentCount]).toEqual(['idle', 0]);
  });

  test('a long first download shows its progress', async () => {
    await (await appOn(store, historyOf(12_000))).run();
    const other = await otherApp();
    expect(other.shown.map(({ progress }) => progress).filter(Boolean)).toEqual([
      { done: 10, total: 25 },
      { done: 20, total: 25 },
    ]);
    expect(other.state.getState()).toEqual({ phase: 'idle', progress: null });
    expect(other.book().entries).toHaveLength(12_000);
  });

  test('both devices are told when a later edit undoes a paid mark', async () => {
    await app.run();
    const other = await otherApp();
    await app.ledger.change(changes.markEntries(app.book().entries, 'paid'));
    await pass(1000);
    await other.ledger.change(byId.editEntry(entryOf(1).id, shiftFor(ANA.id)));
    for (const device of [app, other, app]) await device.run();
    for (const device of [app, other]) {
      expect(device.book().entries[0].status).toBe('unpaid');
      expect(device.now().local.unpaidBySync).toEqual([entryOf(1).id]);
    }
  });

  test('a first download raises no notice of what was unmarked long ago', async () => {
    for (const status of ['paid', 'unpaid']) {
      await app.ledger.change(changes.markEntries(app.book().entries, status)).then(app.run);
    }
    await pass(DAY_MS);
    expect((await otherApp()).now().local.unpaidBySync).toBeUndefined();
  });

  test('an Undo of Mark paid during its own push raises no notice', async () => {
    await app.run();
    const marking = await app.ledger.change(changes.markEntries(app.book().entries, 'paid'));
    const { push } = store;
    jest.spyOn(store, 'push').mockImplementationOnce(async (...args) => {
      await app.ledger.change(changes.undoChange(marking));
      return push(...args);
    });
    await app.run();
    expect(app.now().local.unpaidBySync).toBeUndefined();
  });

  test('a pull that could not be saved is pulled again', async () => {
    await app.run();
    const other = await appOn(createMemorySyncStore(folder));
    jest.spyOn(other.keyValue, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    await other.run();
    expect([other.phase(), other.book().records.size]).toEqual(['failed', 0]);
    await other.run();
    expect(other.book().records).toEqual(app.book().records);
  });
});

test('a device without iCloud purges its tombstones all the same', async () => {
  const tombstone = entryOf(1, { note: 'private', deleted: true });
  const app = await appOn(null, [ANA, tombstone]);
  await pass(30 * DAY_MS);
  await app.run();
  await app.idle();
  expect(app.phase()).toBe('unsupported');
  expect(app.book().records.get(tombstone.id)).toEqual(stubOf(tombstone));
  expect(JSON.stringify(pairsOn(app.disk))).not.toContain('private');
});

describe('over iCloud', () => {
  let cloud, phone, app;
  beforeEach(async () => {
    cloud = createFakeCloud();
    phone = cloud.addDevice();
    app = await appOn(phone.syncStore, historyOf(1, { note: 'private' }));
    await app.run();
    cloud.exchange();
  });

  const textIn = ({ files }) => [...files.values()].map(({ text }) => text).join();

  function callsOn(device) {
    const calls = [];
    device.onCall = (method) => calls.push(method);
    return calls;
  }

  test("the iOS build's store is this one", async () => {
    phone.becomeThisPhone();
    const { records } = await createDeviceSyncStore().pull(new Set());
    expect(records).toEqual(historyOf(1, { note: 'private' }));
  });

  test('a placeholder is asked for until it comes, and only then is the sync complete', async () => {
    const second = cloud.addDevice({ firstTriggerFails: true });
    cloud.exchange();
    const other = await appOn(second.syncStore);
    other.start();
    await other.run();
    expect(other.state.getState()).toEqual({ phase: 'idle', progress: { done: 0, total: 1 } });
    expect(other.now().local.lastSyncAt).toBeUndefined();
    await pass(2000);
    cloud.exchange();
    await pass(4000);
    expect(other.book().records).toEqual(app.book().records);
    expect(other.now().local.lastSyncAt).toBe(stampAt(START + 6000));
  });

  test('slow reads and one that never answers do not stop a download', async () => {
    for (let count = 0; count < 30; count += 1) await app.logAndRun();
    const second = cloud.addDevice({ blocksOnRead: true });
    cloud.exchange();
    const stuck = [...second.container.keys()].sort().find((name) => name.startsWith('records'));
    second.onCall = (method, name) =>
      method === 'readFile' && new Promise((done) => name === stuck || setTimeout(done, 1000));
    const other = await appOn(second.syncStore);
    other.run();
    await pass(60_000);
    expect(other.state.getState()).toEqual({ phase: 'idle', progress: { done: 30, total: 31 } });
  });

  test('a file that fails to read is asked for and tried again, and until then nothing is done', async () => {
    const second = cloud.addDevice();
    cloud.deliver();
    second.unreadable = new Set(
      [...second.container.keys()].filter((name) => name.startsWith('records')),
    );
    const calls = callsOn(second);
    const other = await appOn(second.syncStore);
    other.start();
    await other.run();
    expect(calls).toContain('triggerSync');
    expect(other.state.getState().progress).toEqual({ done: 0, total: 1 });
    expect(other.now().local).toMatchObject({ download: 'partial' });
    expect(other.now().local.lastSyncAt).toBeUndefined();
    second.unreadable.clear();
    await pass(2000);
    expect(other.book().records).toEqual(app.book().records);
    expect(other.now().local.download).toBeNull();
  });

  test('a listing that outlasts its time-out is used by the next try, and not begun again', async () => {
    const calls = [];
    phone.onCall = (method) =>
      calls.push(method) &&
      method === 'listFiles' &&
      new Promise((done) => setTimeout(done, 20_000));
    app.start();
    app.run();
    await pass(21_000);
    expect([app.phase(), calls.filter((call) => call === 'listFiles').length]).toEqual(['idle', 1]);
  });

  test('offline, a run says so and notes no sync', async () => {
    const offline = await appOn(cloud.addDevice().syncStore, [ANA], {
      isOnline: async () => false,
    });
    await offline.logAndRun();
    expect([offline.phase(), offline.now().local.lastSyncAt]).toEqual(['offline', undefined]);
  });

  test('a purge is not done while a file fails to read', async () => {
    await app.ledger.change(byId.deleteEntry(entryOf(1).id)).then(app.run);
    phone.unreadable = new Set(
      [...phone.container.keys()].filter((name) => name.startsWith('records')).slice(0, 1),
    );
    await pass(31 * DAY_MS);
    await app.run();
    expect(app.now().local.cloudPurgeDue).toBe(true);
    phone.unreadable.clear();
    await app.run();
    cloud.exchange();
    expect(textIn(cloud.account)).not.toContain('private');
  });

  test('a long purge lets a change out, and after a relaunch goes on where it was', async () => {
    for (let count = 0; count < 1000; count += 1) {
      cloud.account.files.set(`records-1-old${count}.json`, { text: encodeFile([]), version: 1 });
    }
    cloud.deliver();
    await app.ledger.change(byId.deleteEntry(entryOf(1).id)).then(app.run);
    await pass(31 * DAY_MS);
    let reads = 0;
    let readsBeforePush;
    phone.onWrite = (name, text) => text.includes('2026-06-01') && (readsBeforePush ??= reads);
    const killed = new Promise((resolve) => {
      phone.onCall = async (method, name) => {
        if (method !== 'readFile' || !name.includes('old')) return;
        reads += 1;
        if (reads === 10) await app.log().then(() => void app.run());
        if (reads === 700) await new Promise(resolve);
      };
    });
    app.run();
    await killed;
    expect(readsBeforePush).toBeLessThanOrEqual(200);

    const relaunched = await appOn(phone.newSyncStore(), [], { disk: app.disk });
    await relaunched.run();
    expect(reads).toBeLessThanOrEqual(1200);
    expect(relaunched.now().local.cloudPurgeDue).toBe(false);
  });

  test('an evicted file is neither read again nor resent', async () => {
    phone.evict();
    const calls = callsOn(phone);
    await app.run();
    expect(calls).toEqual(['isCloudAvailable', 'listFiles']);
  });

  test('an oversized file is never opened', async () => {
    cloud.account.files.set('records-1-huge.json', { text: ' '.repeat(50_000_000), version: 1 });
    cloud.deliver();
    const calls = callsOn(phone);
    await app.run();
    expect(calls).toEqual(['isCloudAvailable', 'listFiles', 'statFile']);
    expect(app.state.getState()).toEqual({ phase: 'idle', progress: null });
  });

  test('one change takes the same calls with 250 entries as with 12,500', async () => {
    async function callsWith(count) {
      const device = createFakeCloud().addDevice();
      const sender = await appOn(device.syncStore, historyOf(count));
      await sender.run();
      const calls = callsOn(device);
      await sender.logAndRun();
      return calls;
    }
    const calls = await callsWith(250);
    // One listing; the account's marker, and the file written and read back.
    expect(calls.filter((call) => /^(list|read|create)File/.test(call))).toEqual([
      'listFiles',
      'readFile',
      'createFile',
      'readFile',
    ]);
    expect(await callsWith(12_500)).toEqual(calls);
  });

  test('a failed write is unavailable, and the change stays queued', async () => {
    phone.writesFail = true;
    await app.logAndRun();
    expect([app.phase(), app.now().unsentCount]).toEqual(['unavailable', 1]);
  });

  test('a file lost by signing out before its upload is sent again', async () => {
    await app.logAndRun();
    phone.signIn(null);
    await app.run();
    expect(app.phase()).toBe('unavailable');
    phone.signIn(cloud.account);
    cloud.deliver();
    await app.run();
    cloud.deliver();
    for (const { id } of app.book().entries) expect(textIn(cloud.account)).toContain(id);
  });

  test('another account gets nothing until the user agrees, and then everything', async () => {
    const stranger = createAccount();
    phone.signIn(stranger);
    await app.logAndRun();
    cloud.deliver();
    expect([app.phase(), stranger.files.size]).toEqual(['otherAccount', 0]);
    await app.acceptAccount();
    cloud.deliver();
    expect(app.phase()).toBe('idle');
    for (const id of app.book().records.keys()) expect(textIn(stranger)).toContain(id);
  });

  test('an agreement counts only while the question is being asked', async () => {
    phone.signIn(createAccount());
    await app.acceptAccount();
    expect([app.phase(), phone.container.size]).toEqual(['otherAccount', 0]);
  });

  test('the purge clears iCloud at 30 days, waiting for files that were evicted', async () => {
    await app.ledger.change(byId.deleteEntry(entryOf(1).id)).then(app.run);
    cloud.exchange();
    phone.evict();
    await pass(31 * DAY_MS);
    await app.run();
    cloud.exchange();
    expect(textIn(cloud.account)).toContain('private');
    await app.run();
    cloud.exchange();
    expect(textIn(cloud.account)).not.toContain('private');
    expect(textIn(cloud.account)).toContain('Ana');
    const calls = callsOn(phone);
    await app.run();
    expect(calls).not.toContain('readFile');
  });
});
