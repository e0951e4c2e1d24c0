// After 30 days a deleted record is cut down to a stub, which only says that it was deleted and when.
import { DAY_MS } from './days';
import { isWellFormed, kindOf } from './records';

const KEEP_MS = 30 * DAY_MS;

/** The patch of `local` that starts a purge of the cloud from its first file. */
export const PURGE_DUE = { cloudPurgeDue: true, purgeProgress: null };

export const isStub = (record) => kindOf(record) === 'stub';

/** Stubs for the tombstones in `records`, a Map by id, that are 30 days old at `now`. */
export function stubsDue(records, now) {
  const cutoff = new Date(now - KEEP_MS).toISOString();
  const stubs = [];
  records.forEach((record) => {
    if (record.deleted && record.updatedAt <= cutoff && !isStub(record)) {
      stubs.push({ id: record.id, updatedAt: record.updatedAt, deleted: true });
    }
  });
  return stubs;
}

/** The stub in `stubs`, a Map by id, that takes the place of `version`; otherwise `version`. */
export function afterPurge(version, stubs) {
  const stub = stubs.get(version?.id);
  const isCovered =
    stub && isWellFormed(version) && !isStub(version) && version.updatedAt <= stub.updatedAt;
  return isCovered ? stub : version;
}
