// What the journal adds up to, in memory.
import { isStub } from '@/ledger/purge';

export const emptyContents = () => ({
  records: new Map(),
  unsent: new Set(),
  token: new Set(),
  local: {},
});

/** Applies `slice` in place, and calls `onReplace(old, record)` for each record it replaces. */
export function applySlice(contents, slice, onReplace) {
  const { records, unsent, token } = contents;
  function put(record) {
    const old = onReplace && records.get(record.id);
    if (old) onReplace(old, record);
    records.set(record.id, record);
  }
  slice.dequeue?.forEach((id) => unsent.delete(id));
  slice.tokenRemove?.forEach((name) => token.delete(name));
  slice.records?.forEach(put);
  slice.queued?.forEach((record) => {
    put(record);
    unsent.add(record.id);
  });
  slice.queue?.forEach((id) => unsent.add(id));
  slice.tokenAdd?.forEach((name) => token.add(name));
  if (slice.local) contents.local = { ...contents.local, ...slice.local };
}

/** The one change that turns empty contents into these. */
export const asChange = ({ records, unsent, token, local }) => ({
  records: [...records.values()],
  queue: [...unsent],
  tokenAdd: [...token],
  local,
});

const MOST_COMMITS = 300;
const MOST_STALE_RECORDS = 1000;

/** Counts what has piled up since the last snapshot, and says when another is worth writing. */
export function createBacklog() {
  let commits = 0;
  let staleRecords = 0;
  let holdsPurged = false;
  return {
    countCommit: () => (commits += 1),
    countReplaced(old, record) {
      staleRecords += 1;
      // A purged record is off the device only once the keys that held it are gone.
      holdsPurged ||= isStub(record) && !isStub(old);
    },
    needsSnapshot: ({ records }) =>
      holdsPurged ||
      commits >= MOST_COMMITS ||
      staleRecords > Math.max(MOST_STALE_RECORDS, records.size / 2),
  };
}
