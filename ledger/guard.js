// The rules that every change made on this device must pass, whichever action made it.
import { canAddPerson, canChangePerson } from './access';
import { personIn } from './book';
import { isWellFormed, kindOf } from './records';
import { Refusal } from './refusal';

export function guardChange(book, records, isPro) {
  const arriving = records
    .filter(
      (record) => kindOf(record) === 'person' && !record.deleted && !personIn(book, record.id),
    )
    .map((person) => person.id);
  if (arriving.length > 0 && !canAddPerson(book, isPro)) throw new Refusal('freeLimit');

  for (const record of records) {
    if (!isWellFormed(record)) throw new Error('A change made a malformed record');
    const owners = [record.id, record.personId, book.records.get(record.id)?.personId];
    if (owners.some((id) => id in book.totals && !canChangePerson(book, isPro, id))) {
      throw new Refusal('readOnly');
    }
    const needsPerson = kindOf(record) === 'entry' && !record.deleted;
    if (needsPerson && !(record.personId in book.totals) && !arriving.includes(record.personId)) {
      throw new Refusal('personGone');
    }
  }
}
