// Search, paying in arrears, the shared text, and telling people apart.
import * as fc from 'fast-check';

import { colorsOf } from '@/constants/palette';
import { distinctionOf } from '@/ledger/names';
import { currentParts } from '@/ledger/review';
import { searchFor } from '@/ledger/search';
import { createFormats } from '@/locales/formats';
import { i18n } from '@/locales/i18n';
import { timesheetOf } from '@/locales/timesheet';

import { entry, person, SEEDED, TODAY } from '../support/household';
import { idOf } from '../support/ledgerFixtures';

const [ana, zoe, maria] = ['Ana', 'Zoë Søren', 'Maria'].map((name) => person(name));
const region = { numberLocale: 'en-US', dateLocale: 'en-US' };
const format = createFormats({ region, currency: 'USD', thisYear: '2026', t: i18n.t });

const ENTRIES = {
  crème: entry(zoe, '2026-03-10', 405, { note: 'Crème brûlée à l’école, banana' }),
  park: entry(ana, '2025-03-03', 24, { note: '去公园' }),
  maria: entry(maria, '2026-06-10', 1440, { rateCents: 7000 }),
};

test.each([
  ['SOREN', 'crème'],
  [' creme  zoë ', 'crème'],
  ["l'ecole", 'crème'],
  ['Ana', 'park'],
  ['公园', 'park'],
  ['Mar 10', 'crème'],
  ['10 March', 'crème'],
  ['Tue, Mar 10', 'crème'],
  ['Mar 3, 2025', 'park'],
  ['March', 'crème park'],
  ['wednesday', 'maria'],
  ['168', 'crème'],
  ['$168.75', 'crème'],
  ['168,7', 'crème'],
  ['1,680.00', 'maria'],
  ['168.70', ''],
  ['.*', ''],
])('searching for %j finds %j', (query, expected) => {
  const isFound = searchFor(query, [ana, zoe, maria], format.calendar());
  expect(
    Object.keys(ENTRIES)
      .filter((name) => isFound(ENTRIES[name]))
      .join(' '),
  ).toBe(expected);
});

test.each([
  [['06-08', '06-15', '06-16'], 'week 2'],
  [['05-28', '06-08', '06-15'], 'week 1, month 2'],
  [['05-28', '06-08'], 'month 1'],
  [['05-28', '06-15'], 'week 1'],
  [['06-15', '06-16'], ''],
])('of %j, what can be left out is %j', (days, expected) => {
  const parts = currentParts(
    days.map((day) => entry(ana, `2026-${day}`, 60)),
    TODAY,
    'mon',
  );
  expect(parts.map(({ unit, entries }) => `${unit} ${entries.length}`).join(', ')).toBe(expected);
});

test('the lines of shared hours add up to its total, to the cent', () => {
  const work = fc.tuple(fc.integer({ min: 1, max: 1440 }), fc.integer({ min: 1, max: 100_000 }));
  fc.assert(
    fc.property(fc.array(work, { minLength: 1 }), (shifts) => {
      const entries = shifts.map(([minutes, rateCents]) =>
        entry(ana, TODAY, minutes, { rateCents }),
      );
      const [, ...lines] = timesheetOf('Ana', entries, { t: i18n.t, format }).split('\n');
      const cents = lines.map((line) => Number(line.split('= ')[1].replace(/\D/g, '')));
      expect(cents.pop()).toBe(cents.reduce((sum, amount) => sum + amount));
      expect(cents).toHaveLength(shifts.length);
    }),
    SEEDED,
  );
});

test('namesakes are told apart by role, then rate, then order', () => {
  const people = [
    zoe,
    person('ana', { role: 'tutor' }),
    person('Ana', { rateCents: 1800 }),
    ana,
    person('Ána'),
  ];
  expect(people.map((one) => Object.values(distinctionOf(one, people)).filter(Boolean))).toEqual([
    [],
    ['tutor'],
    ['nanny', 1800],
    ['nanny', 2500, 1],
    ['nanny', 2500, 2],
  ]);
});

test('neighbouring cards differ in colour, whoever is archived between them', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(999), { maxLength: 8 }), (numbers) => {
      const people = numbers.map((number) => ({ id: idOf(number), archived: number > 700 }));
      const colors = colorsOf(people);
      const cards = people.filter(({ archived }) => !archived).map(({ id }) => colors[id]);
      expect(cards.filter((color, index) => color === cards[index - 1])).toEqual([]);
    }),
    SEEDED,
  );
});
