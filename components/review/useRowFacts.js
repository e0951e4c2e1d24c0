// What every list gives an `EntryRow`. It is worked out here, so that no row follows the store.
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useFlags } from '@/hooks/useFlags';
import { useNames } from '@/hooks/useNames';
import { useBook } from '@/hooks/useStores';
import { isAtOtherRate } from '@/ledger/flags';

export function useRowFacts({ showsNames }) {
  const navigation = useNavigation();
  const book = useBook();
  const names = useNames();
  const flags = useFlags();
  const onOpen = useCallback(
    (entry) => navigation.navigate('Entry', { entryId: entry.id }),
    [navigation],
  );
  return (entry) => ({
    entry,
    name: showsNames ? names[entry.personId] : undefined,
    flags: flags.namesFor(entry),
    hasOwnRate: isAtOtherRate(book, entry),
    onOpen,
  });
}
