// Buying and restoring Pro, with the outcome in words.
import { useEffect, useState } from 'react';

import { useNotify } from './useNotices';
import { usePlan, useProState, useStores } from './useStores';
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

const APPROVAL_BEAT_MS = 5000;

/** Keeps asking the store while a purchase awaits approval, of which it sends no word. */
export function useApprovalWatch() {
  const { pro } = useStores();
  const { isPending } = useProState();
  useEffect(() => {
    const beat = isPending && setInterval(pro.refresh, APPROVAL_BEAT_MS);
    return () => clearInterval(beat);
  }, [pro, isPending]);
}

/** `onPro()` is called when the store says that the user has Pro. */
export function usePurchases(onPro) {
  const { pro, reportBug } = useStores();
  const { t } = useWords();
  const notify = useNotify();
  const plan = usePlan();
  const { isBusy } = useProState();
  const [last, setLast] = useState(null);

  const reporting = (request) => async (product) => {
    const outcome = await request(product).catch((error) => {
      reportBug(error);
      return 'notSaved';
    });
    const isPro = outcome === 'success' || outcome === 'restored';
    setLast(isPro || outcome === 'cancelled' || outcome === 'busy' ? null : { outcome, plan });
    if (!isPro) return;
    notify(t(`purchase.${outcome}`));
    onPro?.();
  };

  // What went wrong is no longer news once the plan has changed.
  const trouble = last?.plan === plan ? { text: t(`purchase.${last.outcome}`) } : null;
  return {
    message: isBusy ? { kind: 'info', text: t('purchase.waiting') } : trouble,
    buy: reporting(pro.buy),
    restore: reporting(pro.restore),
  };
}
