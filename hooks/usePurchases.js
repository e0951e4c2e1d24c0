// Buying and restoring Pro, with the outcome in words.
import { useEffect, useState } from 'react';

import { useStores } from './useStores';
import { useWords } from './useWords';

/** The store's products: undefined while loading, null if the store cannot be reached. */
export function useProducts() {
  const { pro } = useStores();
  const [products, setProducts] = useState();
  const isLoading = products === undefined;
  useEffect(() => {
    if (isLoading) pro.products().then(setProducts, () => setProducts(null));
  }, [pro, isLoading]);
  return { products, reload: () => setProducts(undefined) };
}

export function usePurchases(onPro) {
  const { pro } = useStores();
  const { t } = useWords();
  const [message, setMessage] = useState(null);

  const reporting = (request) => async (product) => {
    // One question to the store at a time, whichever button asks it.
    if (message?.kind === 'info') return;
    setMessage({ kind: 'info', text: t('purchase.waiting') });
    const outcome = await request(product).catch(() => 'notSaved');
    const isPro = outcome === 'success' || outcome === 'restored';
    setMessage(isPro || outcome === 'cancelled' ? null : { text: t(`purchase.${outcome}`) });
    if (isPro) onPro(t(`purchase.${outcome}`));
  };

  return { message, buy: reporting(pro.buy), restore: reporting(pro.restore) };
}
