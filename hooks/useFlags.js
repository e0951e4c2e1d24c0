// The flags of saved entries, as of now.
import { flagsOf, warningsOf } from '@/ledger/flags';

import { useBook, useLedger, usePresent } from './useStores';

export function useFlags() {
  const book = useBook();
  const present = usePresent();
  const unpaidBySync = useLedger((state) => state.local.unpaidBySync);
  const context = { present, unpaidBySync };
  return {
    /** One string, so that a row is drawn again only when its flags differ. */
    namesFor: (entry) =>
      [...new Set(flagsOf(book, entry, context).map(({ name }) => name))].join(' '),
    warningsFor: (entries) => warningsOf(book, entries, context),
  };
}
