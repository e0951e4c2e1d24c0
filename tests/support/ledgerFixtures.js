// Seeded randomness, records and a launched ledger, for the storage and sync tests and the sync bench.
import { entriesFor } from '@/ledger/book';
import { deleteEntry, deletePerson, editEntry, editPerson } from '@/ledger/changes';
import { amountFor } from '@/ledger/money';
import { isBug } from '@/services/failure';
import { createJournal } from '@/services/storage/journal';
import { createLedgerStore } from '@/store/ledgerStore';
import { createSyncCycle } from '@/store/syncCycle';

import { launchStorage } from './fakeAsyncStorage';

/** Where the clock of these tests begins. */
export const START = Date.parse('2026-06-15T12:00:00.000Z');
export const DAY_MS = 86_400_000;
export const stampAt = (moment) => new Date(moment).toISOString();

export const LIFETIME = { isPro: true, productType: 'lifetime', checkedAt: stampAt(START) };

/** A repeatable source of chance (the Park-Miller generator). */
export function createRandom(seed) {
  const MODULUS = 2 ** 31 - 1;
  let state = ((seed * 1_000_003) % (MODULUS - 1)) + 1;
  const next = () => (state = (state * 48_271) % MODULUS) / MODULUS;
  const below = (limit) => Math.floor(next() * limit);
  return {
    below,
    chance: (odds) => next() < odds,
    pick: (list) => list[below(list.length)],
    id: () => idOf(below(2 ** 24) * 2 ** 24 + below(2 ** 24)),
  };
}

export const idOf = (number) => `00000000-0000-4000-8000-${number.toString(16).padStart(12, '0')}`;

const common = { note: '', createdAt: stampAt(START), updatedAt: stampAt(START), deleted: false };

export const ANA = {
  id: idOf(0),
  name: 'Ana',
  role: 'nanny',
  rateCents: 2500,
  archived: false,
  ...common,
};

export const entryOf = (number, fields) => ({
  id: idOf(number),
  personId: ANA.id,
  date: stampAt(START - (number % 3650) * DAY_MS).slice(0, 10),
  startTime: '13:00',
  endTime: '16:00',
  minutes: 180,
  rateCentsSnapshot: 2500,
  amountCents: amountFor(180, 2500),
  status: 'unpaid',
  paidMarkedAt: null,
  ...common,
  ...fields,
});

export const historyOf = (count, fields) => [
  ANA,
  ...Array.from({ length: count }, (_, index) => entryOf(index + 1, fields)),
];

export const stubOf = ({ id, updatedAt }) => ({ id, updatedAt, deleted: true });

/** The fields of a one-hour shift, for `logShifts` and `editEntry`. */
export function shiftFor(personId, note = '', { minutes = 60, dates = ['2026-06-01'] } = {}) {
  const shifts = dates.map((date) => ({
    date,
    shift: { startTime: null, endTime: null, minutes },
  }));
  return { personId, ...shifts[0], shifts, rateCents: 2500, note };
}

const onStored = (makePlan) => (id, fields) => (book, context) =>
  makePlan(book.records.get(id) ?? { id }, fields ?? entriesFor(book, id))(book, context);

/** Plans for the version of a record that is stored when they run. */
export const byId = {
  editEntry: onStored(editEntry),
  deleteEntry: onStored(deleteEntry),
  editPerson: onStored(editPerson),
  deletePerson: onStored(deletePerson),
};

/** In place of the crash reporter, so that a bug fails its test. */
export function rethrowBug(error) {
  if (isBug(error)) throw error;
}

/** A sync cycle that is online unless `isOnline` says otherwise. */
export const cycleFor = (ledger, syncStore, isOnline = async () => true) =>
  createSyncCycle({ ledger, syncStore, isOnline, reportBug: rethrowBug });

/**
 * Starts the real ledger store and journal on `disk`; `ledger.open()` is left to the caller.
 * Snapshots wait for `idle()`. The other options are `launchStorage`'s.
 */
export function launchLedger(
  disk,
  { clock = () => START, newId, deviceCurrency, ...options } = {},
) {
  const storage = launchStorage(disk, options);
  const deferred = [];
  const journal = createJournal({ ...storage, defer: (task) => deferred.push(task) });
  const ledger = createLedgerStore({
    journal,
    clock,
    timeZone: () => 'America/New_York',
    reportBug: rethrowBug,
    newId: newId ?? createRandom(1).id,
    deviceCurrency: deviceCurrency ?? 'USD',
  });
  return {
    ...storage,
    journal,
    ledger,
    book: () => ledger.state.getState().book,
    async idle() {
      while (deferred.length > 0) await deferred.shift()();
    },
  };
}

const inIdOrder = (a, b) => (a.id < b.id ? -1 : 1);

export const sortedRecords = (records) => [...records].sort(inIdOrder);

/** A copy of what a journal holds, which compares equal whatever order it was built in. */
export const plainContents = ({ records, unsent, token, local }) => ({
  records: sortedRecords(records.values()),
  unsent: [...unsent].sort(),
  token: [...token].sort(),
  local,
});
