// The records in memory, and the single path by which a change is checked, saved and then shown.
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { grantsPro } from '@/ledger/access';
import { openBook, reviseBook } from '@/ledger/book';
import { dayOf } from '@/ledger/days';
import { guardChange } from '@/ledger/guard';
import { nextStamp } from '@/ledger/records';

export function createLedgerStore({ journal, clock, newId, deviceCurrency }) {
  const state = createStore(() => ({ status: 'opening', failure: null }));
  const lock = new Mutex();
  let stored;

  /** Shows what is stored as of now. Called without a change, it lets time move on. */
  function publish(changes) {
    const now = clock();
    state.setState({
      local: stored.local,
      unsentCount: stored.unsent.size,
      now,
      today: dayOf(now),
      isPro: grantsPro(stored.local.entitlement, now),
      ...changes,
    });
  }

  const open = () =>
    lock.runExclusive(async () => {
      try {
        stored = await journal.open();
        publish({ status: 'ready', failure: null, book: openBook(stored.records) });
      } catch (error) {
        state.setState({ status: 'failed', failure: error.code ?? 'unreadable' });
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
      const context = { today: dayOf(now), stamp: nextStamp(null, now), newId, deviceCurrency };
      const records = plan(book, context).map((record) => ({
        ...record,
        updatedAt: nextStamp(book.records.get(record.id), now),
      }));
      guardChange(book, records, grantsPro(local.entitlement, now));
      return records.length > 0 && { records, queue: records.map(({ id }) => id) };
    });

  return {
    state,
    open,
    transact,
    change,
    remember: (local) => transact(() => ({ local })),
    tick: () => publish(),
  };
}
