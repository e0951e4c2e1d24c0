// Money, always in whole cents.
import { Refusal } from './refusal';
import { plainNumber } from './text';

export const MAX_RATE_CENTS = 100_000;

/** Multiplies before dividing and rounds half up, so that no cent depends on floating point. */
export const amountFor = (minutes, rateCents) => Math.floor((minutes * rateCents + 30) / 60);

/** Hundredths as `1234.50`, in every locale. */
export const plainDecimal = (hundredths) => (hundredths / 100).toFixed(2);

const CURRENCY = '(?:[A-Z]{0,2}[$€£¥₠-₿฿]|[A-Z]{3}|usd|eur|gbp|[kK]r\\.?|zł|Kč|Rs\\.?|R)';
const CURRENCY_AT_EDGE = new RegExp(`^${CURRENCY}\\s*|\\s*${CURRENCY}$`, 'g');
const PER_HOUR = /\s*(?:\/|per|an)\s*(?:h|hr|hour)$/i;
const DECIMAL = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function splitDecimal(text) {
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) throw new Refusal('rateAmbiguous', { text });
  const grouped = GROUPED.exec(text);
  if (grouped) return [grouped[1].replace(/\D/g, ''), grouped[3]];
  const decimal = /\d/.test(text) && DECIMAL.exec(text);
  if (!decimal) throw new Refusal('rateNotNumber');
  return [decimal[1], decimal[2]];
}

export function checkRate(cents) {
  if (!(cents > 0)) throw new Refusal('rateNotPositive');
  if (cents > MAX_RATE_CENTS) throw new Refusal('rateTooHigh');
  return cents;
}

/** Reads a rate or an amount typed with either decimal sign, and with or without a currency. */
export function readCents(typed) {
  const text = plainNumber(typed);
  if (!text) throw new Refusal('rateMissing');
  const number = text.replace(PER_HOUR, '').replace(CURRENCY_AT_EDGE, '');
  if (/^-\D?[\d.,]/.test(number)) throw new Refusal('rateNotPositive');
  const [whole, fraction = ''] = splitDecimal(number.replace(/[.,]-$/, ''));
  if (fraction.length > 2) throw new Refusal('rateDecimals');
  return Number(whole) * 100 + Number(fraction.padEnd(2, '0'));
}

export const readRate = (typed) => checkRate(readCents(typed));
