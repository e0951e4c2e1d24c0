// The records in memory, and the single path by which a change is checked, saved and then shown.
import { Mutex } from 'async-mutex';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

import { grantsPro } from '@/ledger/access';
import { openBook, reviseBook } from '@/ledger/book';
import { guardChange } from '@/ledger/guard';
import { nextStamp } from '@/ledger/records';
import { presentAt } from '@/ledger/zones';

export function createLedgerStore({ journal, clock, timeZone, newId, deviceCurrency, reportBug }) {
  const state = createStore(() => ({ status: 'opening', failure: null }));
  const lock = new Mutex();
  let stored;

  /** The same object for as long as the minute and the zone are the same. */
  function readPresent() {
    const [last, next] = [state.getState().present, presentAt(clock(), timeZone())];
    return shallow(last, next) ? last : next;
  }

  /** Shows what is stored as of now. */
  function publish(changes) {
    state.setState({
      local: stored.local,
      unsentCount: stored.unsent.size,
      present: readPresent(),
      isPro: grantsPro(stored.local.entitlement, clock()),
      ...changes,
    });
  }

  const open = () =>
    lock.runExclusive(async () => {
      try {
        stored = await journal.open();
        publish({ status: 'ready', failure: null, book: openBook(stored.records) });
      } catch (error) {
        reportBug(error);
        state.setState({ status: 'failed', failure: error.code ?? 'bug' });
      }
    });

  /** Saves the commit that `plan(stored, now)` gives, if any. Sync and the user share this lock. */
  const transact = (plan) =>
    lock.runExclusive(async () => {
      const commit = plan(stored, clock());
      if (!commit) return { before: [], after: [] };
      const after = commit.records ?? [];
      const before = after.map(({ id }) => stored.records.get(id));
      await journal.commit(commit);
      publish(after.length > 0 && { book: reviseBook(state.getState().book, before, after) });
      return { before, after };
    });

  /** Runs a plan from `ledger/changes`. Resolves, once saved, to what `undoChange` needs. */
  const change = (plan) =>
    transact(({ local }, now) => {
      const { book } = state.getState();
      const stamp = nextStamp(null, now);
      const context = { present: readPresent(), stamp, newId, deviceCurrency };
      const records = plan(book, context).map((record) => ({
        ...record,
        updatedAt: nextStamp(book.records.get(record.id), now),
      }));
      const isPro = grantsPro(local.entitlement, now);
      guardChange(book, records, { isPro, isRepair: plan.isRepair });
      return records.length > 0 && { records, queue: records.map(({ id }) => id) };
    });

  return {
    state,
    open,
    transact,
    change,
    remember: (local) => transact(() => ({ local })),
    readPresent,
    /** Lets the time, the zone and Pro's seven days move on without a change. */
    advanceClock: () => publish(),
  };
}
