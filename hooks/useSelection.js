// Which entries of a review list are ticked.
import { useCallback, useMemo, useState } from 'react';

import { canChangePerson } from '@/ledger/access';
import { entryIn } from '@/ledger/book';

import { useBook, useIsPro, useToday } from './useStores';

const NONE = [];

const idsOf = (entries) => new Set(entries.map(({ id }) => id));

/** `list` is from `useReviewRows`. On payday it opens with every unpaid entry up to today ticked. */
export function useSelection(list, { isPayday } = {}) {
  const book = useBook();
  const isPro = useIsPro();
  const today = useToday();
  const { isShown } = list;
  const canTick = useCallback(
    (entry) => isShown(entry) && canChangePerson(book, isPro, entry.personId),
    [book, isPro, isShown],
  );

  const isDue = (entry) => entry.status === 'unpaid' && entry.date <= today && canTick(entry);
  /** The ids ticked, or null outside selection. */
  const [ticks, setTicks] = useState(() => (isPayday ? idsOf(book.entries.filter(isDue)) : null));
  const isOn = ticks !== null;

  const shown = useMemo(() => (isOn ? book.entries.filter(isShown) : NONE), [book, isShown, isOn]);
  const tickable = useMemo(() => shown.filter(canTick), [shown, canTick]);

  /** The ticked entries that are in view under `current`, which are the only ones ever acted on. */
  const tickedIn = useCallback(
    (current) =>
      [...(ticks ?? [])]
        .map((id) => entryIn(current, id))
        .filter((entry) => entry && canTick(entry)),
    [ticks, canTick],
  );
  const ticked = useMemo(() => tickedIn(book), [tickedIn, book]);

  /** Ticks `entries`, or unticks them if they are all ticked. */
  const toggle = useCallback((entries) => {
    setTicks((current) => {
      const next = new Set(current);
      const untick = entries.every(({ id }) => next.has(id));
      entries.forEach(({ id }) => (untick ? next.delete(id) : next.add(id)));
      return next;
    });
  }, []);

  return {
    isOn,
    ticked,
    tickedIn,
    canTick,
    isTicked: (entry) => isOn && ticks.has(entry.id) && canTick(entry),
    /** How many entries in view are read-only, once all the others are ticked. */
    skipped: ticked.length === tickable.length ? shown.length - tickable.length : 0,
    tickableIn: (week) =>
      week.entries.filter(
        (entry) => entry.status === (list.status === 'paid' ? 'paid' : 'unpaid') && canTick(entry),
      ),
    toggle,
    start: () => setTicks(new Set()),
    stop: () => setTicks(null),
    selectAll: () => setTicks(idsOf(tickable)),
  };
}
