// Thousands of random steps through the real store, checked after each against plain sums.
import { openBook } from '@/ledger/book';
import * as changes from '@/ledger/changes';
import { addDays } from '@/ledger/days';
import { Refusal } from '@/ledger/refusal';

import { byId, createRandom, launchLedger, sortedRecords } from '../support/ledgerFixtures';
import { emptyDisk } from '../support/fakeAsyncStorage';
import { NOW, PRO, shiftOf, TODAY } from '../support/household';

const STEPS = 1000;

function planners(random, book, lastSaved) {
  const someone = random.pick(book.people);
  const something = random.pick(book.entries);
  const some = book.entries.filter(() => random.chance(0.3));
  const rateCents = 1 + random.below(100_000);
  const date = addDays(TODAY, 9 - random.below(40));
  const shift = shiftOf(random.pick(['09:00-17:05', '22:10-06:00', 1 + random.below(1440)]));
  const fields = {
    personId: someone?.id,
    date,
    shifts: [date, addDays(date, -1)].map((day) => ({ date: day, shift })),
    shift,
    rateCents,
    note: '',
  };
  const log = () => changes.logShifts(fields);
  return Object.entries({
    add:
      book.people.length < 3 &&
      (() => changes.addPerson({ name: 'A', role: 'other', rateCents, note: '' })),
    log: someone && log,
    logMore: someone && log,
    edit: something && (() => byId.editEntry(something.id, fields)),
    delete: something && (() => byId.deleteEntry(something.id)),
    rate: someone && (() => byId.editPerson(someone.id, { ...someone, rateCents })),
    reprice: () =>
      changes.repriceEntries(
        some.filter(({ status }) => status === 'unpaid'),
        book.people,
      ),
    archive:
      someone && (() => byId.editPerson(someone.id, { ...someone, archived: random.chance(0.2) })),
    remove: someone && random.chance(0.05) && (() => byId.deletePerson(someone.id)),
    mark: () => changes.markEntries(some, random.pick(['paid', 'unpaid'])),
    undo: lastSaved && (() => changes.undoChange(lastSaved)),
  }).filter(([, planner]) => planner);
}

function check(book, paidBefore) {
  const all = [...book.records.values()];
  for (const { id } of book.people) {
    const own = all.filter((record) => record.personId === id && !record.deleted);
    const sum = (entries, field) => entries.reduce((total, entry) => total + entry[field], 0);
    const { paid, unpaid } = book.totals[id];
    const owed = own.filter(({ status }) => status === 'unpaid');
    expect([unpaid.cents, unpaid.minutes, paid.cents + unpaid.cents]).toEqual([
      sum(owed, 'amountCents'),
      sum(owed, 'minutes'),
      sum(own, 'amountCents'),
    ]);
  }
  expect(
    paidBefore.filter(({ id, amountCents }) => book.records.get(id).amountCents !== amountCents),
  ).toEqual([]);
  const idsOf = ({ entries, entriesOf }) =>
    [entries, ...Object.values(entriesOf)]
      .flat()
      .map(({ id }) => id)
      .join();
  expect(idsOf(book)).toBe(idsOf(openBook(book.records)));
}

test.each([1, 2, 3, 4])(
  'seed %i: balances stay true through a thousand random steps',
  async (seed) => {
    const random = createRandom(seed);
    const disk = emptyDisk();
    const done = new Set();
    let app;
    let undoable = [];
    async function restart() {
      await app?.idle();
      app = launchLedger(disk, { clock: () => NOW, newId: random.id });
      await app.ledger.open();
      undoable = [];
    }
    await restart();
    await app.ledger.remember(PRO);

    for (let step = 0; step < STEPS; step += 1) {
      const before = app.book();
      const paidBefore = before.entries.filter(({ status }) => status === 'paid');
      if (random.chance(0.02)) {
        await restart();
        expect(sortedRecords(app.book().records.values())).toEqual(
          sortedRecords(before.records.values()),
        );
      } else {
        const [name, planner] = random.pick(
          planners(random, before, random.pick(undoable.slice(-3))),
        );
        try {
          const saved = await app.ledger.change(planner());
          if (name !== 'add') undoable.push(saved);
          done.add(name);
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
        }
      }
      check(app.book(), paidBefore);
    }
    expect(done.size).toBeGreaterThanOrEqual(10);
  },
);
