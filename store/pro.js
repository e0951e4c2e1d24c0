// Pro: asks the store, and caches its answer on this device.
import pTimeout from 'p-timeout';

const TIME_LIMIT = { milliseconds: 15_000 };

export function createPro({ ledger, createBilling, clock }) {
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

  return {
    refresh,
    products: () => pTimeout(billing().getProducts(), TIME_LIMIT),
    /** Present only on the test store. */
    switches: () => billing().switches,

    /** Resolves to success, cancelled, pending, failed or unreachable. */
    async buy(product) {
      const { status } = await billing()
        .purchase(product.id)
        .catch(() => ({ status: 'unreachable' }));
      if (status === 'success') {
        await cache({ isPro: true, productType: product.type, expiresAt: null });
        refresh();
      }
      return status;
    },

    /** Resolves to restored, nothingToRestore or unreachable. */
    async restore() {
      const active = await billing()
        .restore()
        .catch(() => null);
      if (!active) return 'unreachable';
      if (active.length === 0) return 'nothingToRestore';
      await cache(active.find(({ productType }) => productType === 'lifetime') ?? active[0]);
      return 'restored';
    },
  };
}
