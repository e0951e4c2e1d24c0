// What the free tier and Pro allow.
import { DAY_MS } from './days';

const TRUST_MS = 7 * DAY_MS;

/** Whether a cached entitlement grants Pro. `expiresAt` is not read: it may have renewed since. */
export const grantsPro = (entitlement, now) =>
  Boolean(entitlement?.isPro) && Math.abs(now - Date.parse(entitlement.checkedAt)) <= TRUST_MS;

export const canAddPerson = (book, isPro) => isPro || book.people.length === 0;

export const canChangePerson = (book, isPro, personId) => isPro || book.people[0]?.id === personId;
