// Hooks that read the app's state.
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { canChangePerson, planOf, whyNoTime } from '@/ledger/access';
import { personIn } from '@/ledger/book';

import { UpdateGate } from './updateGate';

export const StoresContext = createContext(null);

export const useStores = () => use(StoresContext);

const useGated = (store, select) => useStore(use(UpdateGate).viewOf(store), select);

export const useLedger = (select) => useGated(useStores().ledger.state, select);

export const useSyncState = (select) => useGated(useStores().sync.state, select);

export const useProState = () => useGated(useStores().pro.state);

export const useBook = () => useLedger((state) => state.book);

export const usePeople = () => useLedger((state) => state.book.people);

export const usePresent = () => useLedger((state) => state.present);

export const useToday = () => useLedger((state) => state.present.today);

export const useIsPro = () => useLedger((state) => state.isPro);

export const usePlan = () => useLedger(({ isPro, local }) => planOf(isPro, local.entitlement));

export const usePerson = (id) => useLedger((state) => personIn(state.book, id));

export const useCanChange = (personId) =>
  useLedger(({ book, isPro }) => canChangePerson(book, isPro, personId));

export const useWhyNoTime = (personId) =>
  useLedger(({ book, isPro }) => whyNoTime(book, isPro, personId));

export function useWeekStart() {
  const { region } = useStores();
  return useLedger((state) => state.book.weekStart ?? region.weekStart);
}

export function useCurrency() {
  const { region } = useStores();
  return useLedger((state) => state.book?.currency ?? region.currency);
}
