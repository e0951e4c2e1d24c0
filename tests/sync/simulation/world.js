// One seeded history of three phones on a hostile iCloud, followed by calm and the final checks.
import assert from 'node:assert/strict';

import { createRandom, DAY_MS, START, sortedRecords, stubOf } from '../../support/ledgerFixtures';
import { createAccount, createFakeCloud } from '../../support/fakeCloud';
import { createPhone } from './phone';
import { clashingPlan } from './userActions';
import { createWitness } from './witness';

const STEPS = 200;
const CALM_ROUNDS = 5;

const recordsIn = ({ files }) =>
  [...files.values()].flatMap(({ text }) => JSON.parse(text).records);
const recordsOn = (phone) => sortedRecords(phone.stored().records.values());
// Each phone purges by its own clock, so a tombstone and its stub count as equal.
const asPurged = (record) => (record.deleted ? stubOf(record) : record);
const isStub = (record) => Object.keys(record).length === 3;

/** Throws if a promise is broken. `count(what)` is told of each kind of event, and returns true. */
export async function simulate(seed, count) {
  const random = createRandom(seed);
  const cloud = createFakeCloud({ newId: random.id });
  const home = cloud.account;
  const accounts = [home, home, home, createAccount(), null];
  const witness = createWitness();
  const world = {
    random,
    cloud,
    witness,
    count,
    now: START,
    isHostile: true,
    accountOfFile: new Map(),
    someAccount: () => random.pick(accounts),
    moveSomeFiles: () => cloud.exchange({ isPicked: () => random.chance(0.6) }),
  };
  const phones = [await createPhone(world), await createPhone(world), await createPhone(world)];
  let away = null;

  function repeatFile() {
    const [name, file] = random.pick([...home.files]) ?? [];
    if (name?.startsWith('records')) home.files.set(name.replace('.json', ' 2.json'), file);
  }

  async function editEverywhere() {
    for (const phone of phones) if (phone !== away?.phone) await phone.change(clashingPlan);
  }

  function leave(phone) {
    if (away) return;
    away = { phone, until: world.now + 60 * DAY_MS };
    phone.device.online = false;
  }

  function restore(phone) {
    const others = phones.filter((other) => other !== phone);
    return phone.restore([...recordsIn(home), ...others.flatMap(recordsOn)]);
  }

  const events = [
    [26, (phone) => phone.change()],
    [3, editEverywhere],
    [30, (phone) => phone.sync()],
    [22, world.moveSomeFiles],
    [5, () => (world.now += random.below(48) * 3_600_000)],
    [4, () => (world.now += (5 + random.below(25)) * DAY_MS)],
    [3, (phone) => phone.acceptAccount()],
    [2, (phone) => phone.answerLateCalls()],
    [2, (phone) => phone.relaunch()],
    [2, (phone) => phone.signIn(world.someAccount())],
    [3, (phone) => phone.device.account === home || phone.signIn(home)],
    [2, (phone) => phone.backUp()],
    [1, restore],
    [1, leave],
    [1, repeatFile],
    [2, (phone) => phone.purgeLate(witness.tombstones().map(stubOf))],
    [1, ({ device }) => device.evict(() => random.chance(0.5))],
    [2, ({ device }) => (device.online = random.chance(0.6))],
    [2, ({ device }) => (device.writesFail = random.chance(0.3))],
    [2, () => (home.isFull = random.chance(0.3))],
  ].flatMap(([weight, event]) => Array(weight).fill(event));

  for (let step = 0; step < STEPS; step += 1) {
    if (away && world.now >= away.until) {
      count('returns after 60 days');
      away.phone.device.online = true;
      away = null;
    }
    await random.pick(events)(random.pick(phones.filter((phone) => phone !== away?.phone)));
  }
  if (phones.some((phone) => recordsOn(phone).some(isStub))) count('histories with a purge');

  async function calmDown() {
    for (let round = 0; round < CALM_ROUNDS; round += 1) {
      for (const phone of phones) {
        cloud.exchange();
        await phone.sync();
        await phone.acceptAccount();
      }
    }
    const records = recordsOn(phones[0]);
    for (const phone of phones) {
      assert.deepEqual(recordsOn(phone).map(asPurged), records.map(asPurged), 'The devices differ');
      assert.equal(phone.phase(), 'idle');
      assert.equal(phone.stored().unsent.size, 0, 'Changes are still waiting');
    }
    witness.checkNothingLost(records);
    return records;
  }

  world.isHostile = false;
  home.isFull = false;
  for (const phone of phones) {
    await phone.answerLateCalls();
    if (phone.device.account !== home) await phone.signIn(home);
    Object.assign(phone.device, { online: true, writesFail: false });
  }
  await calmDown();

  // A new phone shows what iCloud itself holds, after every tombstone has come of age.
  world.now += 40 * DAY_MS;
  phones.push(await createPhone(world));
  const records = await calmDown();
  const deleted = new Set(records.filter((record) => record.deleted).map(({ id }) => id));
  for (const record of [...phones.flatMap(recordsOn), ...recordsIn(home)]) {
    assert(!deleted.has(record.id) || isStub(record), `${record.id} outlived its purge`);
  }
}
