import * as fc from 'fast-check';

import { amountFor, plainDecimal, readRate } from '@/ledger/money';
import { attempt } from '@/ledger/refusal';
import { readName, readNote } from '@/ledger/text';
import { totalsOf } from '@/ledger/totals';
import { findCurrencies } from '@/locales/currencies';
import { createFormats } from '@/locales/formats';
import { i18n } from '@/locales/i18n';

import { bookOf, entry, person, refusalOf, SEEDED, TODAY } from '../support/household';

const formatsFor = (numberLocale, currency) =>
  createFormats({
    region: { numberLocale, dateLocale: 'en-US' },
    currency,
    thisYear: '2026',
    t: i18n.t,
  });

test.each([
  [65, 1650, 1788],
  [30, 3225, 1613],
  [15, 2750, 688],
  [180, 2500, 7500],
])('%i min at %i cents is %i cents', (minutes, rate, cents) => {
  expect(amountFor(minutes, rate)).toBe(cents);
});

test('the amount is exact integer arithmetic, rounded half up', () => {
  const [minutes, rates] = [
    fc.integer({ min: 1, max: 1440 }),
    fc.integer({ min: 1, max: 100_000 }),
  ];
  fc.assert(
    fc.property(minutes, rates, (length, rate) => {
      const product = BigInt(length) * BigInt(rate);
      expect(BigInt(amountFor(length, rate))).toBe(
        product / 60n + (product % 60n >= 30n ? 1n : 0n),
      );
    }),
    { ...SEEDED, numRuns: 5000 },
  );
});

test('a balance is the sum of rounded entries', () => {
  const ana = person('Ana', { rateCents: 2750 });
  const entries = [entry(ana, TODAY, 15), entry(ana, TODAY, 15)];
  expect(bookOf(ana, ...entries).totals[ana.id].unpaid.cents).toBe(1376);
  expect(totalsOf(entries).all.cents).toBe(1376);
});

test('the working keeps minutes as minutes', () => {
  expect(
    formatsFor('en-US', 'USD').working(entry(person('Ana', { rateCents: 10_000 }), TODAY, 50)),
  ).toBe('50 min × 100.00 = 83.33');
});

test.each([
  ['fa-IR', '۳ h ۱۰ min'],
  ['ar-EG', '٣ h ١٠ min'],
])('a length has one kind of digit in %s', (locale, text) => {
  expect(formatsFor(locale, 'USD').length(190)).toBe(text);
});

test.each([
  ['en-US', 'USD', '$1,234,567.89'],
  ['en-US', 'JPY', '¥1,234,567.89'],
  ['de-DE', 'EUR', '1.234.567,89\u00a0€'],
])('amounts are whole, with two decimals, in %s and %s', (locale, currency, text) => {
  expect(formatsFor(locale, currency).money(123_456_789)).toBe(text);
});

test.each(
  Object.entries({
    19.99: 1999,
    '17,50': 1750,
    25: 2500,
    $25: 2500,
    ' 25.5 ': 2550,
    '1,000.00': 100_000,
    '1.000,00': 100_000,
    '1\u202f000,00': 100_000,
    "1'000.00": 100_000,
    '25 €': 2500,
    'R$ 25,5': 2550,
    'CHF 25.-': 2500,
    '25 usd': 2500,
    '$18/hr': 1800,
    '18 per hour': 1800,
    '25.': 2500,
    '12½': 1250,
    '.5': 50,
    '２５．５': 2550,
    '٢٥٫٥': 2550,
  }),
)('the rate %j is %i cents', (typed, cents) => {
  expect(readRate(typed)).toBe(cents);
});

test.each([
  ['0', 'rateNotPositive'],
  ['-5', 'rateNotPositive'],
  ['−$5', 'rateNotPositive'],
  ['1000.01', 'rateTooHigh'],
  ['12.345', 'rateAmbiguous'],
  ['0.125', 'rateDecimals'],
  ['12.3456', 'rateDecimals'],
  ['1,000', 'rateAmbiguous'],
  ['abc', 'rateNotNumber'],
  ['1e3', 'rateNotNumber'],
  ['25 50', 'rateNotNumber'],
  ['20-25', 'rateNotNumber'],
  ['2²', 'rateNotNumber'],
  ['50p', 'rateNotNumber'],
  ['1.2.3', 'rateNotNumber'],
  ['', 'rateMissing'],
  ['9'.repeat(41), 'numberTooLong'],
])('the rate %j is refused as %s', (typed, code) => {
  expect(refusalOf(() => readRate(typed))).toBe(code);
});

test('any rate reads back from either decimal sign', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100_000 }), fc.constantFrom('.', ','), (cents, sign) => {
      expect(readRate(plainDecimal(cents).replace('.', sign))).toBe(cents);
    }),
    SEEDED,
  );
});

test('no rate with one separator is read as anything but its plain value', () => {
  const digits = (maxLength) => fc.string({ unit: fc.constantFrom(...'0015'), maxLength });
  fc.assert(
    fc.property(digits(4), fc.constantFrom('.', ','), digits(4), (whole, sign, fraction) => {
      const { value } = attempt(() => readRate(`${whole}${sign}${fraction}`));
      expect([undefined, Math.round(Number(`${whole}.${fraction}`) * 100)]).toContain(value);
    }),
    { ...SEEDED, numRuns: 3000 },
  );
});

test('names and notes are trimmed, and an emoji counts as one character', () => {
  expect(readName(`  ${'👶'.repeat(60)} `)).toBe('👶'.repeat(60));
  expect(readNote(' 公园\nzoo ')).toBe('公园\nzoo');
  expect(refusalOf(() => readName('a'.repeat(61)))).toBe('nameTooLong');
  expect(refusalOf(() => readNote('a'.repeat(501)))).toBe('noteTooLong');
});

test.each(['\u200b', '\u3164 \u2800', '\u200d\ufe0f', '\u0301', '\u{e0041}'])(
  'the name %j has nothing to see',
  (name) => {
    expect(refusalOf(() => readName(name))).toBe('nameMissing');
  },
);

test.each(
  Object.entries({
    euro: 'EUR',
    uk: 'GBP',
    usa: 'USD',
    '€': 'EUR',
    dollar: 'USD',
    sek: 'SEK',
    caribbean: 'XCD',
    '': 'NOK',
  }),
)('a search for the currency %j finds %s first', (query, code) => {
  expect(findCurrencies(query, 'NOK')[0].code).toBe(code);
});
