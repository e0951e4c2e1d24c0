// The rows of a review list under its filters.
import { useMemo, useState } from 'react';

import { entriesFor, firstPassing } from '@/ledger/book';
import { withWeekHeaders } from '@/ledger/review';
import { searchFor } from '@/ledger/search';

import { useBook, useWeekStart } from './useStores';
import { useWords } from './useWords';

// Rows are prepared as the list nears them, so that ten years open as quickly as one.
const FIRST_PAGE = 40;

export function useReviewRows({ personId, status, query = '' }) {
  const { format } = useWords();
  const book = useBook();
  const weekStart = useWeekStart();
  const { people } = book;
  const entries = entriesFor(book, personId);

  const isFound = useMemo(
    () => query.trim() && searchFor(query, people, format.calendar()),
    [query, people, format],
  );
  const isShown = useMemo(
    () => (entry) =>
      (!personId || entry.personId === personId) &&
      (status === 'all' || entry.status === status) &&
      (!isFound || isFound(entry)),
    [personId, status, isFound],
  );
  /** Only a search reads every entry, since it gives its count. */
  const found = useMemo(
    () => (isFound ? entries.filter(isShown) : null),
    [entries, isFound, isShown],
  );

  const filterKey = `${personId} ${status} ${query}`;
  const [page, setPage] = useState(null);
  const limit = page?.filterKey === filterKey ? page.limit : FIRST_PAGE;
  const shown = useMemo(
    () => firstPassing(found ?? entries, isShown, limit),
    [found, entries, isShown, limit],
  );
  const rows = useMemo(
    () => withWeekHeaders(book, shown, weekStart, personId),
    [book, shown, weekStart, personId],
  );

  return {
    rows,
    status,
    entries,
    isShown,
    foundCount: found?.length,
    isForOnePerson: Boolean(personId) || people.length === 1,
    showMore: () => shown.length === limit && setPage({ filterKey, limit: limit * 3 }),
  };
}
