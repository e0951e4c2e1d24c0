// Pro: asks the store, and caches its answer on this device.
import pTimeout from 'p-timeout';
import { createStore } from 'zustand/vanilla';

const TIME_LIMIT = { milliseconds: 15_000 };

export function createPro({ ledger, createBilling, clock }) {
  /** `isPending` says that a purchase has waited for approval since the app was launched. */
  const state = createStore(() => ({ isBusy: false, isPending: false }));
  const cached = () => ledger.state.getState().local.entitlement;
  let instance;
  // Made on first use, by when the cache has been read.
  const billing = () => (instance ??= createBilling({ cached: cached(), clock }));
  let latestQuestion = 0;

  function cache({ isPro, productType, expiresAt }) {
    // An answer still on its way is now older than this one.
    latestQuestion += 1;
    const checkedAt = new Date(clock()).toISOString();
    return ledger.remember({ entitlement: { isPro, productType, expiresAt, checkedAt } });
  }

  async function refresh() {
    const question = ++latestQuestion;
    try {
      const answer = await pTimeout(billing().getEntitlement(), TIME_LIMIT);
      const isStillFree =
        !answer.isPro &&
        !cached()?.isPro &&
        answer.productType === (cached()?.productType ?? 'none');
      if (question === latestQuestion && !isStillFree) await cache(answer);
    } catch {
      // With no answer, the cached one stands until it is too old.
    }
  }

  /** One question to the store at a time, whichever screen asks it. Any other gets `busy`. */
  const singly =
    (request) =>
    async (...args) => {
      if (state.getState().isBusy) return 'busy';
      state.setState({ isBusy: true });
      try {
        return await request(...args);
      } finally {
        state.setState({ isBusy: false });
      }
    };

  /** Resolves to success, cancelled, pending, failed or unreachable. */
  async function buy(product) {
    // An earlier purchase may have been approved since the store was last asked.
    if (state.getState().isPending) {
      await refresh();
      if (cached()?.isPro && [product.type, 'lifetime'].includes(cached().productType))
        return 'success';
    }
    // No time limit: the user may be typing a password.
    const { status } = await billing()
      .purchase(product.id)
      .catch(() => ({ status: 'unreachable' }));
    if (status === 'pending') state.setState({ isPending: true });
    if (status === 'success') {
      await cache({ isPro: true, productType: product.type, expiresAt: null });
      refresh();
    }
    return status;
  }

  /** Resolves to restored, nothingToRestore or unreachable. */
  async function restore() {
    const active = await pTimeout(billing().restore(), TIME_LIMIT).catch(() => null);
    if (!active) return 'unreachable';
    if (active.length === 0) return 'nothingToRestore';
    await cache(active.find(({ productType }) => productType === 'lifetime') ?? active[0]);
    return 'restored';
  }

  return {
    state,
    refresh,
    products: () => pTimeout(billing().getProducts(), TIME_LIMIT),
    /** Present only on the test store. */
    switches: () => billing().switches,
    buy: singly(buy),
    restore: singly(restore),
  };
}
