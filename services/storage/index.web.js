// The journal in a browser: IndexedDB, used by one tab at a time.
import { createStore, delMany, getMany, keys, set } from 'idb-keyval';

import { createJournal } from './journal';

const DATABASE = 'nanny-hours';
const STORE = 'ledger';

/** Resolves once this tab has the lock, which it keeps until it closes. */
function holdTabLock(onWait) {
  return new Promise((resolve, reject) => {
    const hold = () => new Promise(() => resolve());
    function holdOrWait(lock) {
      if (lock) return hold();
      onWait?.();
      return navigator.locks.request(DATABASE, hold);
    }
    navigator.locks.request(DATABASE, { ifAvailable: true }, holdOrWait).catch(reject);
  });
}

/** `onWait` is called when another tab has the ledger open. */
export function createDeviceJournal({ onWait } = {}) {
  let store;
  let hasLock = false;
  const keyValue = {
    // Every attempt to open starts here, so Retry gets a new connection.
    async getAllKeys() {
      if (!hasLock) await holdTabLock(onWait);
      hasLock = true;
      store = createStore(DATABASE, STORE);
      return keys(store);
    },
    multiGet: async (names) =>
      (await getMany(names, store)).map((value, index) => [names[index], value]),
    setItem: (name, value) => set(name, value, store),
    multiRemove: (names) => delMany(names, store),
  };
  // A browser clears all of a site's data together, so a marker would go with the store.
  return createJournal({ keyValue, marker: { exists: () => false, create() {} } });
}
