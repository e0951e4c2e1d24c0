// What the free tier and Pro allow, and who may take new time.
import { personIn } from './book';
import { DAY_MS } from './days';

const TRUST_MS = 7 * DAY_MS;

/** Whether a cached entitlement grants Pro. `expiresAt` is not read: it may have renewed since. */
export const grantsPro = (entitlement, now) =>
  Boolean(entitlement?.isPro) && Math.abs(now - Date.parse(entitlement.checkedAt)) <= TRUST_MS;

/** monthly or lifetime with Pro. Without it: unconfirmed (bought, but not checked lately), expired or free. */
export function planOf(isPro, entitlement) {
  if (isPro) return entitlement.productType;
  if (entitlement?.isPro) return 'unconfirmed';
  return entitlement?.productType === 'monthly' ? 'expired' : 'free';
}

export const canAddPerson = (book, isPro) => isPro || book.people.length === 0;

export const canChangePerson = (book, isPro, personId) => isPro || book.people[0]?.id === personId;

/** The code of the refusal that new time for this person would meet, or undefined. */
export function whyNoTime(book, isPro, personId) {
  const person = personIn(book, personId);
  if (!person) return 'personGone';
  if (!canChangePerson(book, isPro, personId)) return 'readOnly';
  return person.archived ? 'archived' : undefined;
}

export const peopleTakingTime = (book, isPro) =>
  book.people.filter(({ id }) => !whyNoTime(book, isPro, id));
