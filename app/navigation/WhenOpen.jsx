// Holds back whatever shows records until they have been read.
import { useLedger } from '@/hooks/useStores';

export const WhenOpen = ({ children }) =>
  useLedger((state) => state.status === 'ready') && children;
