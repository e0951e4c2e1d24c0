import { createClosedBilling } from '@/services/billing/closedBilling';
import { createPro } from '@/store/pro';

import { DAY_MS } from '../support/ledgerFixtures';
import { NOW, PRO } from '../support/household';
import { openLedger } from '../support/openLedger';

const MONTHLY = {
  entitlement: {
    ...PRO.entitlement,
    productType: 'monthly',
    expiresAt: new Date(NOW + DAY_MS).toISOString(),
  },
};
const FREE = { isPro: false, productType: 'none', expiresAt: null };
const LIFETIME = { id: 'life', type: 'lifetime' };
const unreachable = () => Promise.reject(new Error('offline'));

async function proWith(billing, local, now = NOW) {
  const clock = () => now;
  const { ledger } = await openLedger([], local, clock);
  const pro = createPro({
    ledger,
    clock,
    createBilling: () => ({ ...createClosedBilling(), ...billing }),
  });
  return { pro, state: ledger.state.getState };
}

test.each([
  [7 * DAY_MS, true],
  [7 * DAY_MS + 1, false],
])(
  '%i ms after the last check, past expiry and with no store, Pro is %s',
  async (elapsed, isPro) => {
    const { pro, state } = await proWith({ getEntitlement: unreachable }, MONTHLY, NOW + elapsed);
    await pro.refresh();
    expect(state().isPro).toBe(isPro);
  },
);

test('a store that answers is believed at once', async () => {
  const { pro, state } = await proWith({}, MONTHLY);
  expect(state().isPro).toBe(true);
  await pro.refresh();
  expect(state().local.entitlement).toEqual({ ...FREE, checkedAt: new Date(NOW).toISOString() });
});

test.each(['pending', 'cancelled', 'failed'])('a %s purchase changes nothing', async (status) => {
  const { pro, state } = await proWith({ purchase: async () => ({ status }) });
  expect(await pro.buy(LIFETIME)).toBe(status);
  expect(state().local).toEqual({});
});

test('a purchase holds against a slow older answer, and when the store then goes quiet', async () => {
  let answerLate;
  const getEntitlement = jest
    .fn(unreachable)
    .mockReturnValueOnce(new Promise((resolve) => (answerLate = resolve)));
  const { pro, state } = await proWith({
    getEntitlement,
    purchase: async () => ({ status: 'success' }),
  });
  const refreshing = pro.refresh();
  await pro.buy(LIFETIME);
  answerLate(FREE);
  await refreshing;
  expect(state().isPro).toBe(true);
});

test('restoring prefers a lifetime purchase', async () => {
  const { pro, state } = await proWith({
    restore: async () => [MONTHLY.entitlement, PRO.entitlement],
  });
  expect(await pro.restore()).toBe('restored');
  expect(state().local.entitlement.productType).toBe('lifetime');
});

test('a restore that hangs ends after 15 seconds, and Buy works again', async () => {
  const { pro } = await proWith({ restore: () => new Promise(() => {}) });
  jest.useFakeTimers();
  const restoring = pro.restore();
  expect(await pro.buy(LIFETIME)).toBe('busy');
  await jest.advanceTimersByTimeAsync(15_000);
  jest.useRealTimers();
  expect([await restoring, await pro.buy(LIFETIME)]).toEqual(['unreachable', 'failed']);
});
