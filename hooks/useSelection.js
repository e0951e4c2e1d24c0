// Which entries of a review list are ticked.
import { useCallback, useMemo, useState } from 'react';

import { canChangePerson } from '@/ledger/access';
import { entryIn } from '@/ledger/book';

import { useBook, useIsPro, useToday } from './useStores';

const NONE = [];

/** `ticks` with `entries` ticked or unticked. A tick remembers the status that its entry had. */
function withTicks(ticks, entries, isTicked) {
  const next = new Map(ticks);
  entries.forEach(({ id, status }) => next.set(id, isTicked && status));
  return next;
}

const tickedOf = (ticks, book) =>
  [...(ticks ?? [])].flatMap(([id, status]) => (status && entryIn(book, id)) || []);

/** `list` is from `useReviewRows`. On payday every unpaid entry up to today is ticked as it appears. */
export function useSelection(list, { isPayday: opensOnPayday } = {}) {
  const book = useBook();
  const isPro = useIsPro();
  const today = useToday();
  const { entries, isShown } = list;
  const canChange = useCallback(
    (entry) => canChangePerson(book, isPro, entry.personId),
    [book, isPro],
  );
  const canTick = useCallback((entry) => isShown(entry) && canChange(entry), [isShown, canChange]);

  /** By id, the status at which an entry was ticked, or false once unticked. Null outside selection. */
  const [chosen, setChosen] = useState(() => (opensOnPayday ? new Map() : null));
  const [isPayday, setPayday] = useState(opensOnPayday);
  const isOn = chosen !== null;
  function stop() {
    setChosen(null);
    setPayday(false);
  }

  const shown = useMemo(() => (isOn ? entries.filter(isShown) : NONE), [entries, isShown, isOn]);
  const tickable = useMemo(() => shown.filter(canChange), [shown, canChange]);
  const due = useMemo(
    () => tickable.filter(({ status, date }) => status === 'unpaid' && date <= today),
    [tickable, today],
  );
  const ticks = useMemo(() => {
    const arrived = isPayday ? due.filter(({ id }) => !chosen.has(id)) : NONE;
    return arrived.length > 0 ? withTicks(chosen, arrived, true) : chosen;
  }, [chosen, due, isPayday]);
  if (ticks !== chosen) setChosen(ticks);

  const everyTicked = useMemo(() => tickedOf(ticks, book), [ticks, book]);
  const ticked = useMemo(() => everyTicked.filter(canTick), [everyTicked, canTick]);
  // Paid elsewhere meanwhile, these entries would turn Mark paid into Mark unpaid.
  if (everyTicked.some(({ id, status }) => ticks.get(id) !== status)) stop();

  /** Unticks `some` if any of them is ticked, and otherwise ticks them. */
  const toggle = useCallback(
    (some) =>
      setChosen((current) => withTicks(current, some, !some.some(({ id }) => current?.get(id)))),
    [],
  );
  const isTicked = (entry) => Boolean(ticks?.get(entry.id)) && canTick(entry);
  const isAllTicked = ticked.length === tickable.length;

  return {
    isOn,
    isPayday,
    /** The ticked entries that are in view, which are the only ones ever acted on. */
    ticked,
    tickedIn: (current) => tickedOf(ticks, current).filter(canTick),
    hiddenCount: everyTicked.length - ticked.length,
    /** How many entries in view are read-only, once all the others are ticked. */
    skippedCount: isAllTicked ? shown.length - tickable.length : 0,
    isAllTicked,
    isAllDueTicked: due.every(({ id }) => ticks.get(id)),
    canTick,
    isTicked,
    tickableIn: (week) =>
      week.entries.filter(
        (entry) => entry.status === (list.status === 'paid' ? 'paid' : 'unpaid') && canTick(entry),
      ),
    toggle,
    start: () => setChosen(new Map()),
    stop,
    selectAll: () => setChosen(withTicks(ticks, tickable, true)),
  };
}
