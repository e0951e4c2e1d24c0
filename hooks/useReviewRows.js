// The rows of a review list under its filters.
import { useMemo, useState } from 'react';

import { newestEntries } from '@/ledger/book';
import { entryFilter, withWeekHeaders } from '@/ledger/review';

import { useBook, useWeekStart } from './useStores';

// Rows are prepared as the list nears them, so that ten years open as quickly as one.
const FIRST_PAGE = 40;

export function useReviewRows({ personId, status, query }) {
  const book = useBook();
  const weekStart = useWeekStart();
  const { people } = book;

  const isShown = useMemo(
    () => entryFilter(people, { personId, status, query }),
    [people, personId, status, query],
  );

  const filterKey = `${personId} ${status} ${query}`;
  const [page, setPage] = useState(null);
  const limit = page?.filterKey === filterKey ? page.limit : FIRST_PAGE;
  const shown = useMemo(() => newestEntries(book, isShown, limit), [book, isShown, limit]);
  const rows = useMemo(
    () => withWeekHeaders(book, shown, weekStart, personId),
    [book, shown, weekStart, personId],
  );

  return {
    rows,
    status,
    isShown,
    isForOnePerson: Boolean(personId) || people.length === 1,
    showMore: () => shown.length === limit && setPage({ filterKey, limit: limit * 3 }),
  };
}
