// Billing with no store behind it: it has nothing to sell and never grants Pro.

export const createClosedBilling = () => ({
  getProducts: async () => [],
  getEntitlement: async () => ({ isPro: false, productType: 'none', expiresAt: null }),
  restore: async () => [],
  purchase: async () => ({ status: 'failed' }),
});
