// Which version of a record wins, and what a pull does to the records on this device.
import { compare } from './book';
import { noticesAfterPull } from './conflicts';
import { isStub, PURGE_DUE } from './purge';
import { isWellFormed, kindOf } from './records';

// At the same instant a stub beats its tombstone, a deletion beats an edit, and paid beats unpaid.
const rankOf = (record) =>
  isStub(record) ? 3 : record.deleted ? 2 : Number(record.status === 'paid');

function compareFields(a, b) {
  const [field] = Object.keys(a)
    .filter((name) => a[name] !== b[name])
    .sort();
  return field ? compare(JSON.stringify(a[field]), JSON.stringify(b[field])) : 0;
}

function compareStamps(a, b) {
  const later = compare(a.updatedAt, b.updatedAt);
  if (kindOf(a) !== 'setting') return later;
  // The earlier of two defaults wins, so that a new phone never relabels an old balance.
  return compare(a.chosen, b.chosen) || (a.chosen ? later : -later);
}

/** Positive if `a` beats `b`, and 0 only if they are the same. Every device gives the same answer. */
export const compareVersions = (a, b) =>
  compareStamps(a, b) ||
  rankOf(a) - rankOf(b) ||
  compare(kindOf(a), kindOf(b)) ||
  compareFields(a, b);

/** A Map from each id in `versions` to the version that beats the others. */
function winnersOf(versions) {
  const winners = new Map();
  for (const version of versions) {
    const rival = winners.get(version.id);
    if (!rival || compareVersions(version, rival) > 0) winners.set(version.id, version);
  }
  return winners;
}

/** The commit that takes `incoming` values into `stored`, skipping any that is not a record. */
export function mergePulled(stored, incoming, origin) {
  const pulled = incoming.filter(isWellFormed);
  const winners = winnersOf(pulled);
  const commit = { records: [], queue: [], dequeue: [] };
  winners.forEach((version, id) => {
    const current = stored.records.get(id);
    const outcome = current ? compareVersions(version, current) : 1;
    if (outcome > 0) commit.records.push(version);
    else winners.set(id, current);
    // A stub may come from a rewritten file, which devices that read it earlier never open again.
    if (outcome > 0 && isStub(version) && version.updatedAt !== current?.updatedAt) {
      commit.queue.push(id);
    } else if (outcome >= 0 && stored.unsent.has(id)) {
      commit.dequeue.push(id);
    }
  });

  const finalOf = (id) => winners.get(id) ?? stored.records.get(id);
  commit.local = noticesAfterPull(stored, pulled, finalOf, origin);
  const outlivesPurge = (version) => version && !isStub(version) && isStub(finalOf(version.id));
  if (
    pulled.some((record) => outlivesPurge(record) || outlivesPurge(stored.records.get(record.id)))
  ) {
    Object.assign(commit.local, PURGE_DUE);
  }
  return commit;
}
