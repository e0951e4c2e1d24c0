// The steps of one sync. Each saves through the ledger's write path, and none holds its lock while
// waiting for the cloud.
import pTimeout from 'p-timeout';

import { downloadAfter } from '@/ledger/download';
import { mergePulled } from '@/ledger/merge';
import { isStub, PURGE_DUE, stubsDue } from '@/ledger/purge';
import { SyncFailure } from '@/services/sync/failure';

const CALL_MS = 15_000;

// An answer that comes after its time-out is dropped here, so it never reaches the ledger.
const timed = (call) =>
  pTimeout(call, { milliseconds: CALL_MS, message: new SyncFailure('failed') });

// Two devices can give their changes to one record the same stamp.
const versionKey = ({ id, updatedAt, status, amountCents, deleted }) =>
  [id, updatedAt, status, amountCents, deleted].join();

const missingFrom = (set, names) => [...names].filter((name) => !set.has(name));

/** The commit without its empty parts, or null if there is nothing to save. */
function trimmed(commit) {
  const parts = Object.entries(commit).filter(([, part]) => Object.keys(part).length > 0);
  return parts.length > 0 ? Object.fromEntries(parts) : null;
}

/** The steps of one sync are given the same `run`, and so share the SyncStore's listing. */
export function createSyncSteps({ ledger, syncStore }) {
  // Both are forgotten at a relaunch, which at worst gives a notice too many.
  const sent = new Set();
  const pulledIn = new WeakSet();
  const origin = {
    wasSentFromHere: (version) => sent.has(versionKey(version)),
    cameByPull: (record) => pulledIn.has(record),
  };

  async function readStored(pick) {
    let picked;
    await ledger.transact((stored) => void (picked = pick(stored)));
    return picked;
  }

  const save = (plan) => ledger.transact((stored, now) => trimmed(plan(stored, now)));

  const currentToken = () => readStored(({ token }) => new Set(token));

  const purgeDevice = () =>
    save(({ records }, now) => {
      const stubs = stubsDue(records, now);
      return stubs.length > 0 ? { records: stubs, local: PURGE_DUE } : {};
    });

  /**
   * Takes in one batch and resolves to `{ read, left, more }`, counted in files. With `anew` it
   * joins whichever account is signed in. Then, and after a recovery, every file is read again and
   * every record is queued, in the same commit.
   */
  async function pullBatch(run, { anew = false } = {}) {
    const [held, isRereadDue] = await readStored(({ token, local }) => [
      new Set(token),
      local.isRereadDue,
    ]);
    const fromStart = anew || isRereadDue;
    const { records, token, resend, ...batch } = await timed(
      syncStore.pull(anew ? new Set() : held, { run, fromStart }),
    );
    const { after } = await save((stored, now) => {
      const commit = mergePulled(stored, records, { ...origin, now });
      const download = downloadAfter(stored.local, batch, commit.records.length > 0);
      return {
        ...commit,
        queue: resend || fromStart ? [...stored.records.keys(), ...commit.queue] : commit.queue,
        tokenAdd: missingFrom(held, token),
        tokenRemove: missingFrom(token, held),
        local: { ...commit.local, ...download, ...(isRereadDue && { isRereadDue: false }) },
      };
    });
    after.forEach((record) => pulledIn.add(record));
    return batch;
  }

  /** Resolves to whether there was anything to send. Records stay queued until a pull shows them. */
  async function push(run) {
    const queued = await readStored(({ records, unsent }) =>
      [...unsent].map((id) => records.get(id)),
    );
    if (queued.length === 0) return false;
    queued.forEach((record) => sent.add(versionKey(record)));
    await timed(syncStore.push(queued, await currentToken(), { run }));
    return true;
  }

  /** Rewrites one batch of files, saves how far it got, and resolves to `{ left, more }`. */
  async function purgeBatch(run) {
    const { cloudPurgeDue, purgeProgress } = ledger.state.getState().local;
    if (!cloudPurgeDue) return { left: 0, more: false };
    const stubs = await readStored(({ records }) => [...records.values()].filter(isStub));
    const { progress, ...batch } = await timed(
      syncStore.purge(stubs, await currentToken(), { run, progress: purgeProgress }),
    );
    await ledger.remember(
      batch.left > 0 ? { purgeProgress: progress } : { cloudPurgeDue: false, purgeProgress: null },
    );
    return batch;
  }

  const noteSynced = () =>
    save((_, now) => ({ local: { lastSyncAt: new Date(now).toISOString() } }));

  return { purgeDevice, pullBatch, push, purgeBatch, noteSynced };
}
