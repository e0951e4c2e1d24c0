// The steps of one sync. Each saves through the ledger's write path, and none holds its lock while
// waiting for the cloud.
import pTimeout from 'p-timeout';

import { mergePulled } from '@/ledger/merge';
import { isStub, stubsDue } from '@/ledger/purge';
import { SyncFailure } from '@/services/sync/failure';

const CALL_MS = 15_000;

// An answer that comes after its time-out is dropped here, so it never reaches the ledger.
const timed = (call) =>
  pTimeout(call, { milliseconds: CALL_MS, message: new SyncFailure('failed') });

const versionKey = ({ id, updatedAt }) => `${id} ${updatedAt}`;

const missingFrom = (set, names) => [...names].filter((name) => !set.has(name));

/** The commit without its empty parts, or null if there is nothing to save. */
function trimmed(commit) {
  const parts = Object.entries(commit).filter(([, part]) => Object.keys(part).length > 0);
  return parts.length > 0 ? Object.fromEntries(parts) : null;
}

export function createSyncSteps({ ledger, syncStore }) {
  const sentPaid = new Set();
  // Files already rewritten for the purge under way. After a relaunch they are just checked again.
  let purgedFiles;

  async function readStored(pick) {
    let picked;
    await ledger.transact((stored) => void (picked = pick(stored)));
    return picked;
  }

  const save = (plan) =>
    ledger.transact((stored, now) => {
      const commit = trimmed(plan(stored, now));
      if (commit?.local?.cloudPurgeDue) purgedFiles = undefined;
      return commit;
    });

  const currentToken = () => readStored(({ token }) => new Set(token));

  const purgeDevice = () =>
    save(({ records }, now) => {
      const stubs = stubsDue(records, now);
      return stubs.length > 0 ? { records: stubs, local: { cloudPurgeDue: true } } : {};
    });

  /**
   * Takes in one batch and resolves to `{ read, left, more }`, counted in files. With `anew` it
   * joins whichever account is signed in, and queues everything for it in the same commit.
   */
  async function pullBatch({ anew = false } = {}) {
    const since = anew ? new Set() : await currentToken();
    const { records, token, resend, ...batch } = await timed(syncStore.pull(since));
    await save((stored) => {
      const commit = mergePulled(stored, records, (version) => sentPaid.has(versionKey(version)));
      return {
        ...commit,
        queue: resend || anew ? [...stored.records.keys(), ...commit.queue] : commit.queue,
        tokenAdd: missingFrom(stored.token, token),
        tokenRemove: missingFrom(token, stored.token),
      };
    });
    return batch;
  }

  /** Resolves to whether there was anything to send. Records stay queued until a pull shows them. */
  async function push() {
    const queued = await readStored(({ records, unsent }) =>
      [...unsent].map((id) => records.get(id)),
    );
    if (queued.length === 0) return false;
    for (const record of queued) if (record.status === 'paid') sentPaid.add(versionKey(record));
    await timed(syncStore.push(queued, await currentToken()));
    return true;
  }

  /** Resolves to how many files could not be rewritten yet. */
  async function purgeCloud() {
    const stubs = await readStored(
      ({ records, local }) => local.cloudPurgeDue && [...records.values()].filter(isStub),
    );
    if (!stubs) return 0;
    const token = await currentToken();
    let batch;
    do {
      batch = await timed(syncStore.purge(stubs, token, purgedFiles));
      purgedFiles = batch.done;
    } while (batch.more);
    if (batch.left === 0) await save(() => ({ local: { cloudPurgeDue: false } }));
    return batch.left;
  }

  const noteSynced = () =>
    save((_, now) => ({ local: { lastSyncAt: new Date(now).toISOString() } }));

  return { purgeDevice, pullBatch, push, purgeCloud, noteSynced };
}
