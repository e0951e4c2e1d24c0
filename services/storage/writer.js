// Writes slices so that they count whole or not at all: parts first, and last the head that names them.
import { Mutex } from 'async-mutex';

import { StorageFailure } from './failure';
import { partKeys } from './keys';
import { encodeSlice } from './slices';

/** `litter` lists keys that must go before anything is written, since their names may be reused. */
export function createWriter(keyValue, litter) {
  // Taken per value, so that a save waits for one part of a snapshot and not for all of it.
  const lock = new Mutex();
  let unwanted = litter;

  async function sweep() {
    if (unwanted.length === 0) return;
    await keyValue.multiRemove(unwanted).catch(StorageFailure.as('unwritable'));
    unwanted = [];
  }

  /** A sweep that fails here is tried again before the next write. */
  function discard(keys) {
    unwanted = unwanted.concat(keys);
    return sweep().catch(() => {});
  }

  /** Resolves to the keys written. */
  async function write(head, slices) {
    const parts = slices.length - 1;
    const keys = [...partKeys(head, parts), head];
    for (const [index, key] of keys.entries()) {
      await lock.runExclusive(async () => {
        try {
          await sweep();
          const slice = key === head ? { ...slices[index], parts } : slices[index];
          await keyValue.setItem(key, encodeSlice(slice)).catch(StorageFailure.as('unwritable'));
        } catch (error) {
          // iOS keeps a failed write in memory, and the next write would make it durable.
          await discard(keys.slice(0, index + 1));
          throw error;
        }
      });
    }
    return keys;
  }

  return { write, remove: (keys) => lock.runExclusive(() => discard(keys)) };
}
