// The rows of a review list, and which of them are ticked.
import { useCallback, useMemo, useState } from 'react';

import { canChangePerson } from '@/ledger/access';
import { entryIn, newestEntries } from '@/ledger/book';
import { entryFilter, withWeekHeaders } from '@/ledger/review';

import { useBook, useIsPro, useToday, useWeekStart } from './useStores';

// Rows are prepared as the list nears them, so that ten years open as quickly as one.
const FIRST_PAGE = 40;

/** With `ticksDue`, it opens with every unpaid entry ticked that is not in the future. */
export function useReview({ personId, status, query, ticksDue }) {
  const book = useBook();
  const isPro = useIsPro();
  const today = useToday();
  const weekStart = useWeekStart();
  const { people } = book;

  const isShown = useMemo(
    () => entryFilter(people, { personId, status, query }),
    [people, personId, status, query],
  );
  const canTick = useCallback(
    (entry) => isShown(entry) && canChangePerson(book, isPro, entry.personId),
    [book, isPro, isShown],
  );

  const filterKey = `${personId} ${status} ${query}`;
  const [page, setPage] = useState(null);
  const limit = page?.filterKey === filterKey ? page.limit : FIRST_PAGE;
  const shown = useMemo(() => newestEntries(book, isShown, limit), [book, isShown, limit]);
  const rows = useMemo(
    () => withWeekHeaders(book, shown, weekStart, personId),
    [book, shown, weekStart, personId],
  );

  const idsOf = (entries) => new Set(entries.map(({ id }) => id));
  const isDue = (entry) => entry.status === 'unpaid' && entry.date <= today && canTick(entry);
  /** The ids ticked, or null outside selection. */
  const [ticks, setTicks] = useState(() => (ticksDue ? idsOf(book.entries.filter(isDue)) : null));
  const [skipped, setSkipped] = useState(0);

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

  function select(ids) {
    setTicks(ids);
    setSkipped(0);
  }

  return {
    rows,
    isForOnePerson: Boolean(personId) || people.length === 1,
    showMore: () => shown.length === limit && setPage({ filterKey, limit: limit * 3 }),
    ticks,
    ticked,
    tickedIn,
    skipped,
    canTick,
    toggle,
    stop: () => select(null),
    start: () => select(new Set()),
    tickableIn: (week) =>
      week.entries.filter(
        (entry) => entry.status === (status === 'paid' ? 'paid' : 'unpaid') && canTick(entry),
      ),
    selectAll() {
      const all = book.entries.filter(isShown);
      const ids = idsOf(all.filter(canTick));
      setTicks(ids);
      setSkipped(all.length - ids.size);
    },
  };
}
