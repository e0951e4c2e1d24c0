import * as fc from 'fast-check';

import { compareVersions, mergePulled } from '@/ledger/merge';
import { stubsDue } from '@/ledger/purge';

import { ANA, DAY_MS, entryOf, START, stampAt, stubOf } from '../support/ledgerFixtures';

const at = (offset, fields) => entryOf(1, { updatedAt: stampAt(START + offset), ...fields });
const currency = (offset, value, chosen) => ({
  id: 'currency',
  value,
  chosen,
  updatedAt: stampAt(START + offset),
});
const ID = at(0).id;

function merge(
  records,
  pulled,
  { queued = false, isAnothers = false, local = { lastSyncAt: stampAt(START) } } = {},
) {
  const stored = {
    records: new Map(records.map((record) => [record.id, record])),
    unsent: new Set(queued ? records.map(({ id }) => id) : []),
    local,
  };
  return mergePulled(stored, pulled, {
    now: START + 5,
    wasSentFromHere: () => false,
    cameByPull: () => isAnothers,
  });
}

test.each([
  ['a later edit beats an earlier one', at(1), at(0, { note: 'z' })],
  ['a later edit beats a deletion', at(1), at(0, { deleted: true })],
  ['a later edit beats a stub', at(1), stubOf(at(0))],
  ['a deletion beats an edit of the same instant', at(0, { deleted: true }), at(0, { note: 'z' })],
  ['a stub beats its tombstone', stubOf(at(0)), at(0, { deleted: true })],
  ['paid beats unpaid of the same instant', at(0, { status: 'paid' }), at(0)],
  ['a choice beats a later default', currency(0, 'EUR', true), currency(1, 'USD', false)],
  ['a default beats a later default', currency(0, 'EUR', false), currency(1, 'USD', false)],
  ['a choice beats an earlier choice', currency(1, 'EUR', true), currency(0, 'USD', true)],
])('%s', (_, winner, loser) => {
  expect(merge([loser], [winner]).records).toEqual([winner]);
  expect(merge([winner], [loser]).records).toEqual([]);
  expect(merge([], [loser, winner, loser]).records).toEqual([winner]);
});

test('the winner does not depend on the order of arrival, or of fields', () => {
  const version = fc
    .record({
      offset: fc.nat(1),
      note: fc.constantFrom('', 'a', 'b'),
      status: fc.constantFrom('paid', 'unpaid'),
      deleted: fc.boolean(),
      shape: fc.constantFrom(
        (record) => record,
        (record) => Object.fromEntries(Object.entries(record).reverse()),
        ({ id, updatedAt }) => ({ ...ANA, id, updatedAt }),
        stubOf,
      ),
    })
    .map(({ offset, shape, ...fields }) => shape(at(offset, fields)));
  const winner = (versions) => merge([], versions).records;
  fc.assert(
    fc.property(version, version, version, (a, b, c) => {
      expect(compareVersions(a, b) + compareVersions(b, a)).toBe(0);
      expect(winner([c, b, a])).toEqual(winner([a, b, c]));
      expect(winner([b, c, a])).toEqual(winner([a, b, c]));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a record leaves the queue only for its own version or one that beats it', () => {
  const dequeued = (pulled) => merge([at(1)], [pulled], { queued: true }).dequeue;
  expect([at(0), at(1), at(2)].map(dequeued)).toEqual([[], [ID], [ID]]);
});

test('a deletion first heard of as a stub is passed on', () => {
  expect(merge([at(0)], [stubOf(at(1))]).queue).toEqual([ID]);
  expect(merge([at(1, { deleted: true })], [stubOf(at(1))]).queue).toEqual([]);
});

test('invalid values are skipped, and their neighbours kept', () => {
  const invalid = [null, 7, 'text', [], {}, at(9, { amountCents: 1 }), at(9, { extra: true })];
  const setting = { ...currency(0, 'USD', true), id: 'constructor' };
  expect(merge([], [...invalid, setting, at(0)]).records).toEqual([at(0)]);
});

test('a thirteenth month is skipped, also by an engine that reads it as January', () => {
  const { Date: Strict } = global;
  const lenient = (text) => text.replace?.('2027-13', '2028-01') ?? text;
  global.Date = class extends Strict {
    static parse = (text) => Strict.parse(lenient(text));
    constructor(text) {
      super(lenient(text));
    }
  };
  try {
    const invalid = [{ date: '2027-13-01' }, { updatedAt: '2027-13-01T00:00:00.000Z' }];
    expect(
      merge(
        [],
        invalid.map((fields) => at(0, fields)),
      ).records,
    ).toEqual([]);
  } finally {
    global.Date = Strict;
  }
});

describe('the notice that a paid entry became unpaid', () => {
  const paid = (offset) => at(offset, { status: 'paid' });
  const noticeOf = (...args) => merge(...args).local.unpaidBySync;
  const FIRST_DOWNLOAD = { local: {} };

  test('names an entry whether the unpaid version was pulled or is queued', () => {
    expect(noticeOf([paid(1)], [at(2)])).toEqual([ID]);
    expect(noticeOf([at(2)], [paid(1)], { queued: true })).toEqual([ID]);
  });

  test('stays away when paid wins, the entry is deleted, or history is first downloaded', () => {
    expect(noticeOf([paid(2)], [at(1)])).toBeUndefined();
    expect(noticeOf([paid(1)], [at(2, { deleted: true })])).toBeUndefined();
    expect(noticeOf([], [paid(1), at(2)], FIRST_DOWNLOAD)).toBeUndefined();
  });

  test('names an entry that was changed here during a first download, sent or not', () => {
    expect(noticeOf([at(2)], [paid(1)], { ...FIRST_DOWNLOAD, queued: true })).toEqual([ID]);
    expect(noticeOf([at(9)], [paid(1)], FIRST_DOWNLOAD)).toEqual([ID]);
  });

  test('drops an entry that is paid again', () => {
    expect(noticeOf([at(2)], [paid(3)], { local: { unpaidBySync: [ID] } })).toEqual([]);
  });
});

describe('the notice that an amount was replaced', () => {
  const corrected = (offset, fields) =>
    at(offset, { minutes: 300, amountCents: 12_500, ...fields });
  const madeHere = { local: { corrected: [ID], lastSyncAt: stampAt(START) } };

  test.each([
    [
      'a correction made here loses to a mark',
      [corrected(1)],
      [at(2, { status: 'paid' })],
      madeHere,
    ],
    [
      'a correction made here loses to a deletion',
      [corrected(1)],
      [at(2, { deleted: true })],
      madeHere,
    ],
    ['a mark made here beats a correction', [at(2, { status: 'paid' })], [corrected(1)], {}],
    ['a deletion made here beats a correction', [at(2, { deleted: true })], [corrected(1)], {}],
    [
      'a mark loses to one for another amount',
      [corrected(1, { status: 'paid' })],
      [at(2, { status: 'paid' })],
      {},
    ],
    [
      'a mark loses to a deletion of the unpaid entry',
      [corrected(1, { status: 'paid' })],
      [at(2, { deleted: true })],
      {},
    ],
  ])('gives the amount when %s', (_, ...args) => {
    expect(merge(...args).local.replacedBySync).toEqual([{ id: ID, amountCents: 12_500 }]);
  });

  test.each([
    ['another device corrects an entry', [at(0)], [corrected(1)], {}],
    ['it corrects one twice', [at(0)], [corrected(1), at(2)], {}],
    ['its changes come out of order', [at(2)], [corrected(1)], { isAnothers: true }],
    [
      'a correction is marked paid as it stands',
      [corrected(1)],
      [corrected(2, { status: 'paid' })],
      madeHere,
    ],
    [
      'a paid entry goes with its person',
      [at(1, { status: 'paid' })],
      [at(2, { status: 'paid', deleted: true })],
      {},
    ],
  ])('stays away when %s', (_, ...args) => {
    expect(merge(...args).local.replacedBySync).toBeUndefined();
  });
});

test('a tombstone is due for the purge at 30 days, and nothing else ever is', () => {
  const tombstone = entryOf(2, { deleted: true });
  const records = new Map([ANA, tombstone, stubOf(entryOf(3))].map((one) => [one.id, one]));
  expect(stubsDue(records, START + 30 * DAY_MS - 1)).toEqual([]);
  expect(stubsDue(records, START + 30 * DAY_MS)).toEqual([stubOf(tombstone)]);
});
