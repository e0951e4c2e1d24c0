// Summaries and the CSV export.
import * as fc from 'fast-check';
import { parse } from 'csv-parse/sync';

import { entriesToExport, exportName, toCsv } from '@/ledger/csv';
import { addDays, periodAround } from '@/ledger/days';
import { summarise } from '@/ledger/summary';

import { bookOf, entry, PAID, person, refusalOf, SEEDED, TODAY } from '../support/household';

const EVER = { from: '2000-01-01', to: '2099-12-31' };
const csvOf = (book, range = EVER) => toCsv(book.people, entriesToExport(book, range));
// Read by another library than the one that wrote it.
const rowsOf = (csv) => parse(csv, { bom: true, record_delimiter: '\r\n' }).slice(1);

test('a file has a byte-order mark, ten columns and CRLF, oldest first', () => {
  const zoe = person('Zoë', { rateCents: 6000 });
  const book = bookOf(
    zoe,
    entry(zoe, TODAY, 5, { note: 'park, "zoo"' }),
    entry(zoe, '2026-06-16', '00:00-23:00', { ...PAID, note: 'two\nlines' }),
  );
  expect(csvOf(book)).toBe(
    '\ufeffperson,role,date,start,end,hours,rate,amount,status,note\r\n' +
      'Zoë,nanny,2026-06-16,00:00,23:00,23.00,60.00,1380.00,paid,"two\nlines"\r\n' +
      'Zoë,nanny,2026-06-17,,,0.08,60.00,5.00,unpaid,"park, ""zoo"""',
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\tx', '\rx', '=1\n+2'])(
  '%j stays text in a spreadsheet',
  (text) => {
    const worker = person(text);
    const [row] = rowsOf(csvOf(bookOf(worker, entry(worker, TODAY, 60, { note: text }))));
    expect([row[0], row[9]]).toEqual([`'${text}`, `'${text}`]);
  },
);

test('a range includes both its ends, for one person or all', () => {
  const [ana, ben] = [person('Ana'), person('Ben', { archived: true })];
  const book = bookOf(
    ana,
    ben,
    entry(ben, TODAY, 60),
    ...[-1, 0, 1, 2].map((away) => entry(ana, addDays(TODAY, away), 60)),
  );
  const range = { from: TODAY, to: '2026-06-18' };
  expect(entriesToExport(book, range)).toHaveLength(3);
  expect(entriesToExport(book, { ...range, personId: ana.id }).map(({ date }) => date)).toEqual([
    TODAY,
    '2026-06-18',
  ]);
  expect(refusalOf(() => entriesToExport(book, { from: TODAY, to: '2026-06-16' }))).toBe(
    'rangeBackward',
  );
  expect(refusalOf(() => entriesToExport(book, { from: '2020-01-01', to: '2020-12-31' }))).toBe(
    'rangeEmpty',
  );
});

test.each([
  [undefined, 'hours-2026-01-01-to-2026-12-31.csv'],
  ['Zoë (Tutor)', 'hours-Zoë-Tutor-2026-01-01-to-2026-12-31.csv'],
  ['../..', 'hours-person-2026-01-01-to-2026-12-31.csv'],
])('the file for %j is named %s', (name, fileName) => {
  expect(exportName({ from: '2026-01-01', to: '2026-12-31' }, name)).toBe(fileName);
});

const awkwardText = fc.string({
  unit: fc.constantFrom(...'a,;"\'\n\r\t =+-@ë👶'),
  minLength: 1,
  maxLength: 12,
});
const work = fc.record({
  day: fc.integer({ min: 0, max: 80 }).map((away) => addDays('2026-12-10', away)),
  minutes: fc.integer({ min: 1, max: 1440 }),
  rateCents: fc.integer({ min: 1, max: 100_000 }),
  note: awkwardText,
  isPaid: fc.boolean(),
});
const books = fc
  .array(fc.tuple(awkwardText, fc.boolean(), fc.array(work, { minLength: 1, maxLength: 15 })), {
    minLength: 1,
    maxLength: 3,
  })
  .map((people) =>
    people.flatMap(([name, archived, shifts]) => {
      const worker = person(name, { archived });
      return [
        worker,
        ...shifts.map(({ day, minutes, isPaid, ...fields }) =>
          entry(worker, day, minutes, { ...fields, ...(isPaid && PAID) }),
        ),
      ];
    }),
  )
  .map((records) => bookOf(...records));

test('an exported file reads back with every row and cell', () => {
  const asText = (text) => ('=+-@\t\r'.includes(text[0]) ? `'${text}` : text);
  const decimal = (cents) => `${Math.floor(cents / 100)}.${String(cents % 100).padStart(2, '0')}`;
  fc.assert(
    fc.property(books, (book) => {
      const expected = [...book.entries]
        .reverse()
        .map((worked) => [
          asText(book.records.get(worked.personId).name),
          'nanny',
          worked.date,
          '',
          '',
          (worked.minutes / 60).toFixed(2),
          decimal(worked.rateCentsSnapshot),
          decimal(worked.amountCents),
          worked.status,
          asText(worked.note),
        ]);
      expect(rowsOf(csvOf(book))).toEqual(expected);
    }),
    SEEDED,
  );
});

test('summaries add up to the balances across week, month and year edges', () => {
  const sum = (list, pick) => list.reduce((total, item) => total + pick(item), 0);
  fc.assert(
    fc.property(
      books,
      fc.constantFrom('week', 'month', 'year'),
      fc.constantFrom('mon', 'sun'),
      (book, unit, weekStart) => {
        const summaries = [];
        for (let day = '2026-12-01'; day < '2027-03-10';) {
          const period = periodAround(day, unit, weekStart);
          summaries.push(summarise(book, unit, period));
          day = addDays(period.to, 1);
        }
        for (const { totals, bars, people } of summaries) {
          expect(sum(bars, (bar) => bar.minutes)).toBe(totals.all.minutes);
          expect(sum(people, (row) => row.totals.all.cents)).toBe(totals.all.cents);
        }
        for (const { id } of book.people) {
          const rows = summaries.flatMap(({ people }) =>
            people.filter((row) => row.person.id === id),
          );
          for (const status of ['paid', 'unpaid']) {
            expect(sum(rows, (row) => row.totals[status].cents)).toBe(
              book.totals[id][status].cents,
            );
          }
        }
      },
    ),
    { ...SEEDED, numRuns: 100 },
  );
});
