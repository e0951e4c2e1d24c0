// Holds back whatever shows records until they and the fonts have been read.
import { useLedger } from '@/hooks/useStores';

import { useAreFontsSettled } from '../root/fonts';

export function WhenOpen({ children }) {
  const isRead = useLedger((state) => state.status === 'ready');
  return useAreFontsSettled() && isRead && children;
}
