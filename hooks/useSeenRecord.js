// The version of a record that a form is based on, so that the form never overwrites a later one.
import { useState } from 'react';

import { Refusal } from '@/ledger/refusal';

import { useWords } from './useWords';

/**
 * `check(book, rebase)` refuses if the record has changed, says how, and hands the new version to
 * `rebase`, so that the next Save goes through. `factsOf(record)` gives `[label, value]` pairs.
 */
export function useSeenRecord(opened, factsOf) {
  const { t } = useWords();
  const [seen, setSeen] = useState(opened);

  function check(book, rebase) {
    const latest = seen && book.records.get(seen.id);
    if (latest === seen || latest.deleted) return;
    setSeen(latest);
    rebase(latest);
    const before = factsOf(seen);
    const changes = factsOf(latest)
      .map(([label, now], index) => ({ label, now, was: before[index][1] }))
      .filter(({ now, was }) => now !== was)
      .map((change) => t('form.change', change));
    throw new Refusal('changedMeanwhile', { changes: changes.join(' ') });
  }

  return { seen, check };
}
