// Hooks that read the app's state.
import { createContext, use, useRef } from 'react';
import { useStore } from 'zustand';

import { canChangePerson } from '@/ledger/access';
import { personIn } from '@/ledger/book';

export const StoresContext = createContext(null);

export const useStores = () => use(StoresContext);

export const useLedger = (select) => useStore(useStores().ledger.state, select);

export const useSyncState = () => useStore(useStores().sync.state);

export const useBook = () => useLedger((state) => state.book);

/**
 * The book, for a form that closes once it has saved. Through `holdingBook(save)` the form never
 * sees its own change, which it would redraw for and then warn of as a duplicate.
 */
export function useHeldBook() {
  const held = useRef(null);
  const book = useLedger((state) => held.current ?? state.book);
  function holdingBook(save) {
    held.current = book;
    return save().catch((error) => {
      held.current = null;
      throw error;
    });
  }
  return { book, holdingBook };
}

export const usePeople = () => useLedger((state) => state.book.people);

export const useToday = () => useLedger((state) => state.today);

export const useIsPro = () => useLedger((state) => state.isPro);

export const usePerson = (id) => useLedger((state) => personIn(state.book, id));

export const useCanChange = (personId) =>
  useLedger(({ book, isPro }) => canChangePerson(book, isPro, personId));

export function useWeekStart() {
  const { region } = useStores();
  return useLedger((state) => state.book.weekStart ?? region.weekStart);
}

export function useCurrency() {
  const { region } = useStores();
  return useLedger((state) => state.book?.currency ?? region.currency);
}
