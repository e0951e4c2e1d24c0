// Kills the app at every step of every storage call, and restarts it on what was left.
import * as changes from '@/ledger/changes';
import * as repairs from '@/ledger/repairs';

import { copyDisk, diskWith, emptyDisk, storedPairs } from '../support/fakeAsyncStorage';
import {
  byId,
  ANA,
  createRandom,
  entryOf,
  historyOf,
  idOf,
  launchLedger,
  plainContents,
  LIFETIME,
  shiftFor,
  stubOf,
} from '../support/ledgerFixtures';

const BEA = { ...ANA, id: idOf(9000), name: 'Bea' };
const GONE = { ...ANA, id: idOf(9001), deleted: true };
const PAID = entryOf(9002, { status: 'paid', paidMarkedAt: ANA.createdAt });
const RECORDS = [...historyOf(1100), BEA, GONE, PAID, entryOf(9003, { personId: GONE.id })];
const PERSON = { name: 'Cleo', role: 'tutor', rateCents: 3000, note: '' };

const change = (planFor) => (app) => app.ledger.change(planFor(app.book()));
const unpaid = (book) => book.entries.filter((entry) => entry.status === 'unpaid');
const held = (book, { id }) => book.records.get(id);

const ACTIONS = {
  'add a person': change(() => changes.addPerson(PERSON)),
  'edit a person': change(() => byId.editPerson(ANA.id, PERSON)),
  'delete a person with 1,100 entries': change(() => byId.deletePerson(ANA.id)),
  'restore a person': change((book) => repairs.restorePerson(book.strays)),
  'log a shift': change(() => changes.logShifts(shiftFor(ANA.id))),
  'log a shift with a long note': change(() =>
    changes.logShifts(shiftFor(ANA.id, '"'.repeat(500))),
  ),
  'edit an entry': change(() => byId.editEntry(idOf(1), shiftFor(BEA.id))),
  'reopen an entry': change((book) =>
    changes.reopenEntry(held(book, PAID), shiftFor(ANA.id), 'paid'),
  ),
  'delete an entry': change(() => byId.deleteEntry(idOf(1))),
  'mark 500 paid': change((book) => changes.markEntries(unpaid(book).slice(0, 500), 'paid')),
  'mark 501 paid': change((book) => changes.markEntries(unpaid(book).slice(0, 501), 'paid')),
  'mark unpaid': change((book) => changes.markEntries([held(book, PAID)], 'unpaid')),
  'reprice 1,100 entries': change((book) => changes.repriceEntries(unpaid(book), book.people)),
  'move strays': change((book) => repairs.moveStrays(book.strays, BEA.id)),
  'discard strays': change((book) => repairs.discardStrays(book.strays)),
  'choose a setting': change(() => changes.chooseSetting('weekStart', 'sun')),
  undo: change((book) => changes.undoChange({ before: [], after: unpaid(book).slice(0, 2) })),
  'cache the entitlement': ({ ledger }) => ledger.remember({ entitlement: null }),
  'take in a pull': ({ ledger }) =>
    ledger.transact(({ unsent }) => ({
      records: historyOf(700, { note: 'from iCloud' }),
      dequeue: [...unsent],
      tokenAdd: ['a', 'b'],
      local: { lastSyncAt: ANA.createdAt },
    })),
  purge: ({ ledger }) => ledger.transact(() => ({ records: [stubOf(GONE)] })),
};

async function contentsAfterRestart(disk, platform) {
  const { journal } = launchLedger(copyDisk(disk), { platform });
  return JSON.stringify(plainContents(await journal.open()));
}

/** Runs `act` and the snapshot after it. `faultAt(step)` is asked at each step, counted from 1. */
async function live(disk, platform, act, faultAt = () => {}) {
  const outcome = { steps: 0, isShown: false };
  const app = launchLedger(disk, { platform, fault: () => faultAt((outcome.steps += 1)) });
  const run = async () => {
    await app.ledger.open();
    await act(app);
    outcome.isShown = true;
    await app.idle();
  };
  await Promise.race([run(), app.killed]);
  return outcome;
}

let kills = 0;
afterAll(() => process.env.COUNT_KILLS && console.info(`${kills} kills`));

async function killEverywhere(start, platform, act) {
  const absent = await contentsAfterRestart(start, platform);
  const finished = copyDisk(start);
  const { steps } = await live(finished, platform, act);
  const whole = await contentsAfterRestart(finished, platform);
  expect(whole === absent).toBe(false);

  for (let target = 1; target <= steps; target += 1) {
    const disk = copyDisk(start);
    const { isShown } = await live(disk, platform, act, (step) => step === target && 'kill');
    kills += 1;
    const found = await contentsAfterRestart(disk, platform);
    const state = found === whole ? 'whole' : found === absent ? 'absent' : 'torn';
    expect(isShown ? ['whole'] : ['whole', 'absent']).toContain(state);

    // What the kill left behind must not get in the way of the next launch.
    await live(disk, platform, state === 'absent' ? act : () => {});
    expect((await contentsAfterRestart(disk, platform)) === whole).toBe(true);
  }
}

describe.each(['ios', 'android'])('on %s a kill leaves whole or absent', (platform) => {
  let seeded;
  beforeAll(async () => (seeded = diskWith(await storedPairs(RECORDS, { entitlement: LIFETIME }))));

  test.each(Object.keys(ACTIONS))('%s', (name) => killEverywhere(seeded, platform, ACTIONS[name]));

  test('the first action ever', () =>
    killEverywhere(emptyDisk(), platform, ACTIONS['add a person']));

  test('the 300th commit, which a snapshot follows', async () => {
    const disk = emptyDisk();
    await live(disk, platform, async ({ ledger }) => {
      await ledger.transact(() => ({ records: [ANA] }));
      for (let count = 1; count < 299; count += 1) await ledger.remember({ count });
    });
    await killEverywhere(disk, platform, ACTIONS['log a shift']);
    await live(disk, platform, ACTIONS['log a shift']);
    expect([...disk.manifest.keys()]).toEqual(['ledger/1/snapshot/300']);
  });
});

// Kills and failures together, with saves that overtake a snapshot while it is being written.
test.each([1, 2, 3, 4, 5, 6])('a life of faults loses no commit, seed %i', async (seed) => {
  const random = createRandom(seed);
  const platform = seed % 3 === 0 ? 'android' : 'ios';
  const disk = emptyDisk();
  const sizeOf = (round) => [1, 5, 501, 1100][(round * seed + (round >> 2)) % 4];
  const commitOf = (round) => ({
    records: historyOf(sizeOf(round), { note: `round ${round}` }).slice(1),
    tokenAdd: [String(round)],
  });
  const saved = new Set();
  const refused = new Set();
  let round = 0;

  while (round < 120) {
    let isOpen = false;
    const fault = () => isOpen && (random.chance(0.02) ? 'kill' : random.chance(0.05) && 'fail');
    const app = launchLedger(disk, { platform, fault });
    const { records, token } = await app.journal.open();
    isOpen = true;

    const rounds = [...token].map(Number).sort((a, b) => b - a);
    expect([...saved].filter((number) => !rounds.includes(number))).toEqual([]);
    expect(rounds.filter((number) => refused.has(number))).toEqual([]);
    const expected = Array.from(
      { length: Math.max(0, ...rounds.map(sizeOf)) },
      (_, index) => `round ${rounds.find((number) => sizeOf(number) > index)}`,
    );
    expect(expected.map((_, index) => records.get(idOf(index + 1)).note)).toEqual(expected);
    expect(records.size).toBe(expected.length);

    const work = async () => {
      while (round < 120) {
        const number = (round += 1);
        await app.journal.commit(commitOf(number)).then(
          () => saved.add(number),
          () => refused.add(number),
        );
        app.idle();
      }
    };
    await Promise.race([work(), app.killed]);
    app.kill();
    kills += 1;
  }
});
