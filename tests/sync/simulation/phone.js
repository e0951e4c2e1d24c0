// A simulated phone: the real ledger store, journal, sync cycle and iCloud store, on fakes that can
// fail, stall or be killed at any call. It needs Jest's fake timers.
import assert from 'node:assert/strict';

import pTimeout from 'p-timeout';

import {
  DAY_MS,
  launchLedger,
  LIFETIME,
  stampAt,
  cycleFor,
  rethrowBug,
} from '../../support/ledgerFixtures';
import { copyDisk, emptyDisk } from '../../support/fakeAsyncStorage';
import { createWatch } from './onTheWay';
import { randomPlan } from './userActions';

const never = () => new Promise(() => {});
const untilQuiet = () => new Promise(setImmediate);

export async function createPhone(world) {
  const { random, witness, cloud, count } = world;
  const skew = random.pick([-3, 0, 0, 2]) * DAY_MS;
  const clock = () => world.now + skew;
  const deviceCurrency = random.pick(['USD', 'CAD', 'AUD']);
  const device = cloud.addDevice({
    blocksOnRead: random.chance(0.3),
    firstTriggerFails: random.chance(0.5),
  });
  let disk = emptyDisk();
  let app, cycle, stored, lastChange, backup, isDead, isAccepting, isPlanned, breach;
  const watch = createWatch(device, { breach: (text) => (breach ??= text), count });
  let seen = new Map();
  let stalled = [];
  // The accounts that this phone's records may go to: the first it joined, or one the user chose.
  let agreed = new Set();

  const strikes = (what, odds) => world.isHostile && random.chance(odds) && count(what);

  function storageFault(step) {
    if (strikes('kills in storage', 0.015)) return 'kill';
    const isWrite = step !== 'read' && step !== 'list' && step !== 'return';
    return isWrite && strikes('failed storage calls', 0.01) ? 'fail' : undefined;
  }

  async function cloudFault(method) {
    await null;
    if (strikes('kills in iCloud', 0.006)) app.kill();
    else if (strikes('changes during a sync', 0.015)) await change();
    else if (strikes('files moved during a sync', 0.03)) world.moveSomeFiles();
    else if (strikes('late answers', 0.004)) {
      const answered = new Promise((resolve) => stalled.push(resolve));
      jest.advanceTimersByTime(15_000);
      await answered;
    } else if (method !== 'createFile' && !isAccepting && stalled.length === 0) {
      // Between the account check and the write itself a switch cannot be seen, so none is made.
      if (strikes('account changes during a sync', 0.005)) device.signIn(world.someAccount());
    }
    await null;
    if (isDead) await never();
  }

  function noteFirstAccount() {
    const marker = [...stored.token].find((name) => name.startsWith('account'));
    if (marker && agreed.size === 0) agreed.add(world.accountOfFile.get(marker));
  }

  device.onCall = cloudFault;
  device.onList = watch.onList;
  device.onWrite = (name, text) => {
    watch.onRewrite(name, text);
    world.accountOfFile.set(name, device.account);
    noteFirstAccount();
    if (name.startsWith('records') && !agreed.has(device.account)) {
      breach ??= 'Records went to an account that the user had not agreed to';
    }
  };

  async function launch() {
    jest.clearAllTimers();
    [isDead, stalled, lastChange] = [false, [], null];
    app = launchLedger(disk, { clock, newId: random.id, deviceCurrency, fault: storageFault });
    const launched = app;
    app.killed.then(() => (isDead ||= app === launched));
    // The witness hears of the user's commits only, so a version that sync makes up stands out.
    const { commit } = app.journal;
    app.journal.commit = (saving) => {
      if (isPlanned) witness.attempted(saving.records);
      watch[isPlanned ? 'onUserCommit' : 'onOtherCommit'](saving, stored);
      isPlanned = false;
      return commit(saving);
    };
    cycle = cycleFor(app.ledger, device.newSyncStore(), async () => device.online);
    await Promise.race([app.ledger.open(), app.killed]);
    if (isDead) return launch();
    assert.equal(app.ledger.state.getState().failure, null);
    stored = await app.journal.open();
    const show = () => watch.onShow(stored, cycle.state.getState());
    [app.ledger.state, cycle.state].forEach((state) => state.subscribe(show));
    show();
  }

  /** Runs `work` to its end or to a kill, then checks what the phone holds. */
  async function perform(work) {
    let isDone = false;
    const working = Promise.race([work(), app.killed]).finally(() => (isDone = true));
    // A call that has joined a stalled one ends only when its time is up.
    for (await untilQuiet(); !isDone; await untilQuiet()) jest.advanceTimersByTime(15_000);
    await working;
    if (random.chance(0.5)) await Promise.race([app.idle(), app.killed]);
    await untilQuiet();
    if (isDead) await launch();
    assert(!breach, breach);
    witness.checkStep(seen, stored.records);
    seen = new Map(stored.records);
  }

  async function change(planFor = randomPlan) {
    const { ledger, book } = app;
    try {
      await ledger.remember({ entitlement: { ...LIFETIME, checkedAt: stampAt(clock()) } });
      const plan = planFor(random, book(), lastChange);
      lastChange = await ledger.change((...args) => {
        const records = plan(...args);
        isPlanned = records.length > 0;
        return records;
      });
      witness.saved(lastChange.after);
      count('changes');
    } catch (error) {
      isPlanned = false;
      rethrowBug(error);
    }
  }

  async function acceptAccount() {
    if (cycle.state.getState().phase !== 'otherAccount') return;
    count('accounts accepted');
    noteFirstAccount();
    agreed.add(device.account);
    isAccepting = true;
    const asked = cycle;
    await perform(asked.acceptAccount);
    isAccepting = false;
    if (asked.state.getState().phase === 'idle') agreed = new Set([device.account]);
  }

  const answerLateCalls = () => perform(() => stalled.splice(0).forEach((answer) => answer()));

  await launch();
  return {
    device,
    stored: () => stored,
    phase: () => cycle.state.getState().phase,
    change: (planFor) => perform(() => change(planFor)),
    sync: () => perform(cycle.run),
    relaunch: () => perform(app.kill),
    acceptAccount,
    /** A purge that carries on with `stubs` although some of their records have since returned. */
    purgeLate(stubs) {
      const outdated = stubs.filter(
        ({ id, updatedAt }) => stored.records.get(id)?.updatedAt > updatedAt,
      );
      if (outdated.length === 0) return undefined;
      count('purges with outdated stubs');
      const purge = () =>
        pTimeout(device.newSyncStore().purge(outdated, new Set(stored.token)), {
          milliseconds: 15_000,
          fallback() {},
        });
      return perform(() => purge().catch(rethrowBug));
    },
    answerLateCalls,
    async signIn(account) {
      while (stalled.length > 0) await answerLateCalls();
      device.signIn(account);
    },
    backUp: () => (backup = { disk: copyDisk(disk), agreed: new Set(agreed) }),
    /** Erases the phone and restores its backup. `elsewhere` is every record kept off the phone. */
    async restore(elsewhere) {
      if (!backup) return;
      count('restores from a backup');
      const wiped = [...stored.records.values()];
      [disk, agreed] = [copyDisk(backup.disk), new Set(backup.agreed)];
      device.signIn(device.account);
      await launch();
      watch.onRestore(stored);
      seen = new Map(stored.records);
      witness.excuse(wiped, [...elsewhere, ...seen.values()]);
    },
  };
}
