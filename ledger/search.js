// What a search finds: the start of a word in a note or a name, a day as it is shown, or an amount.
import { weekdayOf } from './days';
import { readCents } from './money';
import { attempt } from './refusal';
import { fold } from './text';

// Scripts that put spaces between words. In the others, a word can start anywhere.
const IN_WORD = /[a-z\d\u00df-\u024f\u0370-\u052f]/;
const DAY_OF_MONTH = /^(\d\d?)(?:st|nd|rd|th)?$/;
const YEAR = /^20\d\d$/;

export function hasWordStarting(text, start) {
  for (let at = text.indexOf(start); at >= 0; at = text.indexOf(start, at + 1)) {
    if (at === 0 || !IN_WORD.test(text[at - 1]) || !IN_WORD.test(start[0])) return true;
  }
  return false;
}

const bare = (word = '') => word.replace(/[.,]$/, '');

const indexIn = (names, word) =>
  word.length < 3 ? -1 : names.findIndex((name) => fold(name).startsWith(word));

const hasPart = (from, to, number) => (entry) =>
  Number(entry.date.slice(from, to)) === Number(number);

/** Tests for the parts of a date that `word` may name. */
function dateParts(word, { months, weekdays }) {
  const [month, weekday] = [months, weekdays].map((names) => indexIn(names, word));
  const day = DAY_OF_MONTH.exec(word)?.[1];
  return {
    year: YEAR.test(word) && hasPart(0, 4, word),
    month: month >= 0 && hasPart(5, 7, month + 1),
    day: day && hasPart(8, 10, day),
    weekday: weekday >= 0 && ((entry) => weekdayOf(entry.date) === weekday),
  };
}

/** "168" finds 168.75, as it must while the rest is being typed, but not 1,680.00. */
function amountTest(word) {
  const cents = attempt(() => readCents(word.toUpperCase())).value;
  if (cents === undefined) return false;
  const decimals = /[.,](\d\d?)\D*$/.exec(word)?.[1].length ?? 0;
  const unit = 10 ** (2 - decimals);
  return (entry) => entry.amountCents >= cents && entry.amountCents < cents + unit;
}

/** Each term is `{ text, tests }`. A day beside a month is one term, so "Mar 10" is not Maria's 10th. */
function termsOf(query, calendar) {
  const words = fold(query).split(/\s+/).filter(Boolean);
  const terms = [];
  while (words.length > 0) {
    const word = words.shift();
    const [first, next] = [word, words[0]].map((text) => dateParts(bare(text), calendar));
    const [month, day] = first.month ? [first.month, next.day] : [next.month, first.day];
    terms.push(
      month && day
        ? { text: `${word} ${words.shift()}`, tests: [(entry) => month(entry) && day(entry)] }
        : { text: word, tests: [...Object.values(first), amountTest(word)].filter(Boolean) },
    );
  }
  return terms;
}

/** A test that an entry has every term of `query`. `calendar` names the `months` and `weekdays`. */
export function searchFor(query, people, calendar) {
  const terms = termsOf(query, calendar);
  const termsLeft = new Map(
    people.map(({ id, name }) => [
      id,
      terms.filter(({ text }) => !hasWordStarting(fold(name), text)),
    ]),
  );
  return (entry) =>
    Boolean(
      termsLeft
        .get(entry.personId)
        ?.every(
          ({ text, tests }) =>
            tests.some((test) => test(entry)) || hasWordStarting(fold(entry.note), text),
        ),
    );
}
