// Opens an entry: as a form, or to be read when it is paid or its person is read-only.
import { useState } from 'react';

import { useCanChange, useStores } from '@/hooks/useStores';
import { entryIn } from '@/ledger/book';

import { EntryForm } from './EntryForm';
import { LockedEntry } from './LockedEntry';

/** Its params are `{ entryId }`, or for a new entry `{ personId, date, shift }`. */
export default function EntrySheet({ route: { params } }) {
  const { ledger } = useStores();
  // Read once: following the book from here would redraw the form for its own save.
  const [original] = useState(() => entryIn(ledger.state.getState().book, params.entryId));
  const canChange = useCanChange(original?.personId);
  const [isLocked, setLocked] = useState(original && (original.status === 'paid' || !canChange));

  if (!isLocked) return <EntryForm original={original} preset={params} />;
  return <LockedEntry entry={original} canChange={canChange} onEdit={() => setLocked(false)} />;
}
