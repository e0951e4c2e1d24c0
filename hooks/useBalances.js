// How far a balance can be trusted while iCloud's history may not all be here.
import { doubtOf, isWithheld } from '@/ledger/download';

import { useLedger, useSyncState } from './useStores';
import { useWords } from './useWords';

export const useIsWithheld = () => useLedger(({ local }) => isWithheld(local));

/** Why balances may be incomplete, or undefined if they are final. */
export function useDoubt() {
  const local = useLedger((state) => state.local);
  return useSyncState((sync) => doubtOf(local, sync));
}

/** `money` and `length` for figures that add up the history. They give a dash while it is partial. */
export function useBalanceFormat() {
  const { t, format } = useWords();
  const dash = () => t('sync.withheld');
  return useIsWithheld() ? { money: dash, length: dash } : format;
}
