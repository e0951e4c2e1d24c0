// What every Billing must do. `create()` gives one for a customer who owns nothing, and whose
// purchases go through.

const NOTHING = { isPro: false, productType: 'none', expiresAt: null };

export function describeBilling(name, create) {
  describe(`${name} keeps the Billing contract`, () => {
    test('a new customer has nothing, and nothing to restore', async () => {
      const billing = create();
      expect(await billing.getEntitlement()).toEqual(NOTHING);
      expect(await billing.restore()).toEqual([]);
    });

    test('an unknown product fails and grants nothing', async () => {
      const billing = create();
      expect(await billing.purchase('no such product')).toEqual({ status: 'failed' });
      expect(await billing.getEntitlement()).toEqual(NOTHING);
    });

    test('it sells both products or none, and each grants Pro that can be restored', async () => {
      const products = await create().getProducts();
      expect(['', 'lifetime,monthly']).toContain(
        products
          .map(({ type }) => type)
          .sort()
          .join(),
      );
      for (const { id, type, localizedPrice, introOffer } of products) {
        expect(localizedPrice).toMatch(/\d/);
        expect(introOffer === null || typeof introOffer === 'string').toBe(true);
        const billing = create();
        expect(await billing.purchase(id)).toEqual({ status: 'success' });
        const entitlement = {
          isPro: true,
          productType: type,
          expiresAt: type === 'monthly' ? expect.any(String) : null,
        };
        expect(await billing.getEntitlement()).toEqual(entitlement);
        expect(await billing.restore()).toEqual([entitlement]);
      }
    });
  });
}
