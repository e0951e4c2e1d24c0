// Two whole apps, kept in step through a SyncStore.
import './nativeMocks';

import { act } from '@testing-library/react-native';

import { createMemorySyncStore } from '@/services/sync/memorySyncStore';

import { createFakeCloud } from '../support/fakeCloud';
import { NOW } from '../support/household';
import { openApp } from './nativeUser';

export function inMemory() {
  const folder = new Map();
  const stores = [createMemorySyncStore(folder), createMemorySyncStore(folder)];
  return {
    stores,
    deliver() {},
    setOnline: (isOnline) => stores[0].behave(isOnline ? {} : { failWith: 'failed' }),
  };
}

export function inICloud() {
  const cloud = createFakeCloud();
  const phones = [cloud.addDevice(), cloud.addDevice()];
  return {
    phones,
    stores: phones.map((phone) => phone.syncStore),
    deliver: cloud.deliver,
    setOnline: (isOnline) => (phones[0].online = isOnline),
  };
}

/** The second app's clock is a minute ahead, unless `secondAt` sets it. */
export async function openPair(link, records, secondAt = NOW + 60_000) {
  // Only the app that started last can be tapped.
  const second = await openApp({ syncStore: link.stores[1], now: secondAt });
  link.deliver();
  const first = await openApp({ records, syncStore: link.stores[0] });
  async function syncBoth() {
    for (const user of [first, second, first]) {
      await act(user.stores.sync.run);
      link.deliver();
    }
  }
  await syncBoth();
  return { first, second, syncBoth };
}

export const changeOn = (user, plan) => act(() => user.stores.ledger.change(plan));
