// The records in memory, and the single path by which a change is checked, saved and then shown.
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { grantsPro } from '@/ledger/access';
import { openBook, reviseBook } from '@/ledger/book';
import { correctedAfter } from '@/ledger/conflicts';
import { isWithheld } from '@/ledger/download';
import { guardChange } from '@/ledger/guard';
import { isWellFormed, nextStamp } from '@/ledger/records';
import { mendSalvaged } from '@/ledger/recovery';
import { presentAt } from '@/ledger/zones';
import { StorageFailure } from '@/services/storage/failure';

const VERIFIED_AT_ONCE = 250;

const recordsOf = ({ records }) => [...records.values()];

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

  const fail = (failure) => state.setState({ status: 'failed', failure });

  const openWith = (load) =>
    lock.runExclusive(async () => {
      const isMalformed = () => stored && !recordsOf(stored).every(isWellFormed);
      try {
        stored = await load();
        // After a failure there is no first paint to hurry for.
        if (state.getState().failure && isMalformed()) fail('damaged');
        else publish({ status: 'ready', failure: null, book: openBook(stored.records) });
      } catch (error) {
        const failure = error.code ?? (isMalformed() ? 'damaged' : 'bug');
        if (failure === 'bug') reportBug(error);
        fail(failure);
      }
    });

  /** Checks the shape of every record, which takes too long to do before the first paint. */
  async function verify() {
    const records = recordsOf(stored);
    for (let start = 0; start < records.length; start += VERIFIED_AT_ONCE) {
      if (!records.slice(start, start + VERIFIED_AT_ONCE).every(isWellFormed))
        return fail('damaged');
      await new Promise((resolve) => setTimeout(resolve));
    }
    return undefined;
  }

  /** Saves the commit that `plan(stored, now)` gives, if any. Sync and the user share this lock. */
  const transact = (plan) =>
    lock.runExclusive(async () => {
      if (state.getState().status !== 'ready') throw new StorageFailure('unwritable');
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
      const context = {
        present: readPresent(),
        stamp,
        newId,
        deviceCurrency,
        isWithheld: isWithheld(local),
      };
      const records = plan(book, context).map((record) => {
        const next = nextStamp(book.records.get(record.id), now);
        // A plan may ask for a later stamp, and never gets an earlier one.
        return { ...record, updatedAt: record.updatedAt > next ? record.updatedAt : next };
      });
      const isPro = grantsPro(local.entitlement, now);
      guardChange(book, records, { isPro, isRepair: plan.isRepair });
      const corrected = correctedAfter(stored, records);
      return (
        records.length > 0 && {
          records,
          queue: records.map(({ id }) => id),
          local: corrected && { corrected },
        }
      );
    });

  return {
    state,
    open: () => openWith(journal.open),
    /** Opens what can be read. `nameFor(number)` names a person who was lost. */
    recover: (nameFor) => openWith(() => journal.recover((found) => mendSalvaged(found, nameFor))),
    verify,
    transact,
    change,
    remember: (local) => transact(() => ({ local })),
    readPresent,
    /** Lets the time, the zone and Pro's seven days move on without a change. */
    advanceClock: () => publish(),
  };
}
