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
    setMessage(null);
    const outcome = await request(product).catch(() => 'notSaved');
    if (outcome === 'success' || outcome === 'restored') onPro(t(`purchase.${outcome}`));
    else if (outcome !== 'cancelled') setMessage(t(`purchase.${outcome}`));
  };

  return { message, buy: reporting(pro.buy), restore: reporting(pro.restore) };
}
