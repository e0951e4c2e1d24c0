// Remembers every version that was ever saved, and judges the devices by it. It shares no code with
// the merge rule, so that a fault there cannot hide itself.
import assert from 'node:assert/strict';

/** Whether `a` must be kept in favour of `b`. Versions from the same instant may go either way. */
function isLater(a, b) {
  if (a.chosen !== b.chosen) return a.chosen;
  return a.chosen === false ? a.updatedAt < b.updatedAt : a.updatedAt > b.updatedAt;
}

const fingerprint = (record) => JSON.stringify(record, Object.keys(record).sort());

const covers = (records, version) =>
  records.some((record) => record.id === version.id && !isLater(version, record));

export function createWitness() {
  const possible = new Set();
  let promised = [];

  return {
    /** The app began to save these. A kill may leave them saved or not. */
    attempted(records) {
      for (const record of records) {
        possible.add(fingerprint(record));
        const { id, updatedAt, deleted } = record;
        if (deleted) possible.add(fingerprint({ id, updatedAt, deleted }));
      }
    },

    /** The app showed these as saved. */
    saved: (records) => promised.push(...records),

    tombstones: () => promised.filter((record) => record.deleted),

    /** A phone holding `wiped` was erased. Only what is among `survivors` can still be expected. */
    excuse(wiped, survivors) {
      promised = promised.filter((one) => !covers(wiped, one) || covers(survivors, one));
    },

    /** No record goes missing or back to an earlier version, and none is made up. */
    checkStep(before, after) {
      before.forEach((old, id) => {
        assert(after.has(id) && !isLater(old, after.get(id)), `${id} went back on a device`);
      });
      after.forEach((record, id) => {
        const isKnown = record === before.get(id) || possible.has(fingerprint(record));
        assert(isKnown, `Nobody saved ${fingerprint(record)}`);
      });
    },

    checkNothingLost(records) {
      for (const version of promised) {
        assert(covers(records, version), `A saved change was lost: ${fingerprint(version)}`);
      }
    },
  };
}
