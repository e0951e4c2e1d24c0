// The CSV export. It holds days worked and never when anything was paid.
import Papa from 'papaparse';

import { entriesBetween } from './book';
import { checkDay } from './days';
import { amountFor, plainDecimal } from './money';
import { Refusal } from './refusal';

const COLUMNS = 'person,role,date,start,end,hours,rate,amount,status,note'.split(',');
// Without it, Excel reads UTF-8 as the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
// Papa's own pattern misses a formula whose cell has a second line.
const FORMULA_START = /^[=+\-@\t\r]/;

export function entriesToExport(book, { from, to, personId }) {
  if (checkDay(from) > checkDay(to)) throw new Refusal('rangeBackward');
  const entries = entriesBetween(book, from, to, personId);
  if (entries.length === 0) throw new Refusal('rangeEmpty');
  return entries.reverse();
}

export function toCsv(people, entries) {
  const personById = new Map(people.map((person) => [person.id, person]));
  const data = entries.map((entry) => {
    const { name, role } = personById.get(entry.personId);
    const figures = [amountFor(entry.minutes, 100), entry.rateCentsSnapshot, entry.amountCents];
    const { date, startTime, endTime, status, note } = entry;
    return [name, role, date, startTime, endTime, ...figures.map(plainDecimal), status, note];
  });
  const options = { newline: '\r\n', escapeFormulae: FORMULA_START };
  return BYTE_ORDER_MARK + Papa.unparse({ fields: COLUMNS, data }, options);
}

/** The file's name: the range, after the person's name if there is one, in what file systems allow. */
export function exportName({ from, to }, personName) {
  const safe =
    personName && (personName.replace(/[\s\0-\x2f:-@[-`{-\x7f]+/g, ' ').trim() || 'person');
  // A name is cut by code points, to stay within the 255 bytes that a file's name may have.
  const who = safe ? `${[...safe].slice(0, 50).join('').replaceAll(' ', '-')}-` : '';
  return `hours-${who}${from}-to-${to}.csv`;
}
