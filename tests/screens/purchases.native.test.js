// Purchases that take their time.
import './nativeMocks';

import { act } from '@testing-library/react-native';

import { createLocalBilling } from '@/services/billing/localBilling';

import { person } from '../support/household';
import { openApp } from './nativeUser';

afterEach(() => jest.restoreAllMocks());

/** Opens the Paywall on the way to adding a second person. `purchase(real, id)` stands in for the store's. */
async function openPaywall(purchase) {
  const billing = createLocalBilling({ clock: Date.now });
  const spy = jest.fn((id) => purchase(billing, id));
  const user = await openApp({
    records: [person('Ana')],
    createBilling: () => ({ ...billing, purchase: spy }),
  });
  await user.tap('add-person');
  return { user, billing, spy };
}

const awaitingApproval = (billing, id) => {
  billing.switches.set('pending', true);
  return billing.purchase(id);
};

test('an approval closes the Paywall onto what the user came for', async () => {
  const beats = jest.spyOn(global, 'setInterval');
  const { user, billing } = await openPaywall(awaitingApproval);
  await user.tap('buy-lifetime');
  await user.sees('purchase-message', 'awaiting approval');
  billing.switches.set('pending', false);
  await act(beats.mock.calls.find(([, gap]) => gap === 5000)[0]);
  await user.sees('person-name');
});

test('Buy after an approval that has not been noticed buys nothing', async () => {
  const { user, billing, spy } = await openPaywall(awaitingApproval);
  await user.tap('buy-lifetime');
  billing.switches.set('pending', false);
  await user.tap('buy-monthly');
  await user.sees('person-name');
  await user.counts('person-name', 1);
  expect(spy).toHaveBeenCalledTimes(1);
});

test('a slow purchase is the only one, also from a Paywall that is opened again', async () => {
  let finish;
  const slow = new Promise((resolve) => (finish = resolve));
  const { user, spy } = await openPaywall((billing, id) => slow.then(() => billing.purchase(id)));
  for (const id of ['buy-lifetime', 'buy-lifetime', 'close', 'add-person', 'buy-monthly'])
    await user.tap(id);
  await user.sees('purchase-message', 'Waiting for the store');
  await act(async () => finish());
  await user.sees('person-name');
  expect(spy).toHaveBeenCalledTimes(1);
});
