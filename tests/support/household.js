// Records for tests, and the moment at which the screen tests run.
import { openBook } from '@/ledger/book';
import { addDays } from '@/ledger/days';
import { amountFor } from '@/ledger/money';
import { attempt } from '@/ledger/refusal';
import { clockSpan } from '@/ledger/shifts';
import { presentAt } from '@/ledger/zones';

import { idOf } from './ledgerFixtures';

/** A Wednesday evening in New York. */
export const NOW = Date.parse('2026-06-17T18:00:00-04:00');
export const TODAY = '2026-06-17';
export const ZONE = 'America/New_York';
export const PRESENT = presentAt(NOW, ZONE);

let count = 0;

function recordOf(fields) {
  count += 1;
  const stamp = new Date(Date.parse('2026-01-01') + count * 1000).toISOString();
  return {
    id: idOf(count),
    note: '',
    createdAt: stamp,
    updatedAt: stamp,
    deleted: false,
    ...fields,
  };
}

export const person = (name, fields) =>
  recordOf({ name, role: 'nanny', rateCents: 2500, archived: false, ...fields });

/** A shift from `'13:00-16:00'`, or from a number of minutes. */
export function shiftOf(when) {
  if (typeof when === 'number') return { startTime: null, endTime: null, minutes: when };
  const [startTime, endTime] = when.split('-');
  const { start, end } = clockSpan(TODAY, { startTime, endTime });
  return { startTime, endTime, minutes: end - start };
}

export function entry(worker, date, when, { rateCents = worker.rateCents, ...fields } = {}) {
  const shift = shiftOf(when);
  return recordOf({
    personId: worker.id,
    date,
    ...shift,
    rateCentsSnapshot: rateCents,
    amountCents: amountFor(shift.minutes, rateCents),
    status: 'unpaid',
    paidMarkedAt: null,
    ...fields,
  });
}

/** Entries for `week`, a shift by weekday from 1 for Monday, in each of the weeks from `mondays`. */
export const routine = (worker, mondays, week, fields) =>
  mondays.flatMap((monday) =>
    Object.entries(week).map(([weekday, when]) =>
      entry(worker, addDays(monday, weekday - 1), when, fields),
    ),
  );

export const PAID = { status: 'paid', paidMarkedAt: '2026-01-02T12:00:00.000Z' };

/** What a device remembers after buying Pro for life. */
export const proAt = (moment) => ({
  entitlement: {
    isPro: true,
    productType: 'lifetime',
    expiresAt: null,
    checkedAt: new Date(moment).toISOString(),
  },
});
export const PRO = proAt(NOW);

export const bookOf = (...records) =>
  openBook(new Map(records.map((record) => [record.id, record])));

/** The code with which `rule` refuses. */
export const refusalOf = (rule) => attempt(rule).refusal?.code;

/** Options that make a fast-check property repeatable. */
export const SEEDED = { seed: 20260617, numRuns: 300 };
