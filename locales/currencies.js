// The currencies to choose from, and the search over them.
import { data as ISO_CURRENCIES } from 'currency-codes';

import { compare } from '@/ledger/book';
import { hasWordStarting } from '@/ledger/search';
import { fold } from '@/ledger/text';

// The signs and short names that ISO 4217 does not give. These currencies also come first among equals.
const ALSO_KNOWN = {
  USD: '$ us usa america',
  EUR: '€ euro euros',
  GBP: '£ uk gb britain england scotland wales',
  CAD: '$ c$',
  AUD: '$ a$',
  NZD: '$ nz',
  JPY: '¥',
  CNY: '¥ rmb',
  CHF: 'fr',
  INR: '₹',
  AED: 'uae dubai',
  BRL: 'r$',
  ILS: '₪ shekel',
  KRW: '₩',
  NGN: '₦',
  PHP: '₱',
  PLN: 'zl',
  RUB: '₽',
  THB: '฿',
  TRY: '₺ turkey',
  UAH: '₴',
  VND: '₫ vietnam',
};
const WELL_KNOWN = Object.keys(ALSO_KNOWN);

// ISO 4217 also lists metals, funds and test codes, which belong to no country. XCG is newer than
// the package's copy of it.
const CURRENCIES = [
  ...ISO_CURRENCIES.filter(({ countries }) => !/^Zz\d/i.test(countries[0])),
  { code: 'XCG', currency: 'Caribbean Guilder', countries: ['Curaçao', 'Sint Maarten'] },
].map(({ code, currency, countries }) => ({
  code,
  label: `${code} · ${currency}`,
  exact: [fold(code), ...(ALSO_KNOWN[code]?.split(' ') ?? [])],
  words: fold([code, currency, ALSO_KNOWN[code] ?? '', ...countries].join(' ')),
  fame: code in ALSO_KNOWN ? WELL_KNOWN.indexOf(code) : WELL_KNOWN.length,
}));

/** `{ code, label }` for each match, best first. With no query, `current` leads all the others. */
export function findCurrencies(query, current) {
  const sought = fold(query.trim());
  const rank = ({ code, exact, fame }) =>
    sought ? fame - (exact.includes(sought) ? CURRENCIES.length : 0) : Number(code !== current);
  return CURRENCIES.filter(({ words }) => hasWordStarting(words, sought)).sort(
    (a, b) => rank(a) - rank(b) || compare(a.code, b.code),
  );
}
