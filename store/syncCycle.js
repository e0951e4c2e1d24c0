// When sync runs, one run at a time, and the status that it shows.
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { createSyncSteps } from './syncSteps';

const AFTER_CHANGE_MS = 2000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

// The banner shows on these, so they stay until a run succeeds or the other one takes over.
const isRefusal = (phase) => phase === 'unavailable' || phase === 'otherAccount';

/** With a null `syncStore`, a run only purges old tombstones. */
export function createSyncCycle({ ledger, syncStore, isOnline, reportBug }) {
  const state = createStore(() => ({ phase: syncStore ? 'idle' : 'unsupported', progress: null }));
  const steps = createSyncSteps({ ledger, syncStore });
  const lock = new Mutex();
  let nextRun = null;
  let isStarted = false;
  let retryMs = FIRST_RETRY_MS;
  let retryTimer;

  function showUnlessRefused(phase) {
    if (!isRefusal(state.getState().phase)) state.setState({ phase });
  }

  async function pullBatch(listing, options) {
    const batch = await steps.pullBatch(listing, options);
    const done = (state.getState().progress?.done ?? 0) + batch.read;
    state.setState({ progress: batch.left > 0 ? { done, total: done + batch.left } : null });
    // While a download is getting somewhere, the next look at it should come soon.
    if (batch.read > 0 && batch.left > 0) retryMs = FIRST_RETRY_MS;
    return batch;
  }

  /** Resolves to whether every listed file is in. */
  async function pull(listing) {
    let batch;
    do batch = await pullBatch(listing);
    while (batch.more);
    return batch.left === 0;
  }

  /** Resolves to whether it is finished. It gives way to a waiting run, which carries it on. */
  async function purge(listing) {
    let batch;
    do {
      batch = await steps.purgeBatch(listing);
      if (batch.more) retryMs = FIRST_RETRY_MS;
    } while (batch.more && !nextRun);
    return batch.left === 0;
  }

  /** Resolves to whether nothing is left to do. */
  async function sync({ joinAccount }) {
    const listing = {};
    if (state.getState().phase !== 'offline') showUnlessRefused('syncing');
    await steps.purgeDevice();
    if (joinAccount) {
      await pullBatch(listing, { anew: true });
      state.setState({ phase: 'syncing' });
    }
    let isComplete = await pull(listing);
    // Also offline: iOS uploads the files once it can, even if the app is closed by then.
    if (await steps.push(listing)) isComplete = await pull(listing);
    if (!(await isOnline())) {
      state.setState({ phase: 'offline' });
      return false;
    }
    if (isComplete) await steps.noteSynced();
    state.setState({ phase: 'idle' });
    return isComplete && (await purge(listing)) && ledger.state.getState().unsentCount === 0;
  }

  function showFailure(error) {
    reportBug(error);
    if (isRefusal(error?.code)) state.setState({ phase: error.code });
    else showUnlessRefused('failed');
    return false;
  }

  async function attempt(options = {}) {
    if (ledger.state.getState().status !== 'ready') return;
    // A purge that could not be saved is simply due again at the next run.
    if (!syncStore) return steps.purgeDevice().catch(reportBug);
    clearTimeout(retryTimer);
    if (await sync(options).catch(showFailure)) {
      retryMs = FIRST_RETRY_MS;
    } else if (isStarted) {
      retryTimer = setTimeout(run, retryMs);
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    }
  }

  /** Never rejects. Calls made during a run share one more run after it. */
  function run() {
    nextRun ??= lock.runExclusive(async () => {
      nextRun = null;
      await attempt();
    });
    return nextRun;
  }

  /** The user's agreement to upload to the account that is signed in now. Never rejects. */
  const acceptAccount = () =>
    lock.runExclusive(() => attempt({ joinAccount: state.getState().phase === 'otherAccount' }));

  /** Begins the runs after a change and the retries. Returns a function that stops them. */
  function start() {
    let changeTimer;
    isStarted = true;
    const unsubscribe = ledger.state.subscribe(({ book, unsentCount }, before) => {
      if (!syncStore || book === before.book || !unsentCount) return;
      clearTimeout(changeTimer);
      changeTimer = setTimeout(run, AFTER_CHANGE_MS);
    });
    return () => {
      isStarted = false;
      unsubscribe();
      clearTimeout(changeTimer);
      clearTimeout(retryTimer);
    };
  }

  return { state, run, start, acceptAccount };
}
