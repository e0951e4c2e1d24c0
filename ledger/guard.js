// The rules that every change made on this device must pass, whichever action made it.
import { canAddPerson, canChangePerson, whyNoTime } from './access';
import { isLive, personIn } from './book';
import { isWellFormed } from './records';
import { Refusal } from './refusal';

/** Marks a plan that only puts records back where they belong, which needs no Pro. */
export const asRepair = (plan) => Object.assign(plan, { isRepair: true });

function guardAccess(book, records, isPro, arriving) {
  if (arriving.length > 0 && !canAddPerson(book, isPro)) throw new Refusal('freeLimit');
  for (const record of records) {
    const formerId = book.records.get(record.id)?.personId;
    const owners = [record.id, record.personId, formerId];
    if (owners.some((id) => id in book.totals && !canChangePerson(book, isPro, id))) {
      throw new Refusal('readOnly');
    }
    const isNewTime = isLive(record, 'entry') && record.personId !== formerId;
    const code = isNewTime && whyNoTime(book, isPro, record.personId);
    if (code) throw new Refusal(code);
  }
}

export function guardChange(book, records, { isPro, isRepair }) {
  const arriving = records
    .filter((record) => isLive(record, 'person') && !personIn(book, record.id))
    .map((person) => person.id);
  if (!isRepair) guardAccess(book, records, isPro, arriving);

  const isHere = (personId) => personId in book.totals || arriving.includes(personId);
  for (const record of records) {
    if (isLive(record, 'entry') && !isHere(record.personId)) throw new Refusal('personGone');
    if (!isWellFormed(record)) throw new Error('A change made a malformed record');
  }
}
