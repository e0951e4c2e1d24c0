// Opens an entry: as a form, or to be read when it is paid or its person is read-only.
import { useState } from 'react';

import { useCanChange, useLedger } from '@/hooks/useStores';
import { entryIn } from '@/ledger/book';

import { EntryForm } from './EntryForm';
import { LockedEntry } from './LockedEntry';

/** Its params are `{ entryId }`, or for a new entry `{ personId, date, dates, shift }`. */
export default function EntrySheet({ route: { params } }) {
  const current = useLedger((state) => entryIn(state.book, params.entryId));
  const [opened] = useState(current);
  const entry = current ?? opened;
  const canChange = useCanChange(entry?.personId);
  const [isLocked, setLocked] = useState(opened && (opened.status === 'paid' || !canChange));

  if (!isLocked) return <EntryForm opened={entry} preset={params} />;
  return <LockedEntry entry={entry} canChange={canChange} onEdit={() => setLocked(false)} />;
}
