// Lets a screen's view of the stores stand still, so that it does no work while it is out of sight
// or about to close.
import { createContext } from 'react';

import { cached } from '@/ledger/cached';

export function createUpdateGate() {
  const followed = [];
  const missed = new Set();
  /** Each store's state as the gate closed, or null while it is open. */
  let held = null;

  const viewOf = cached((store) => {
    followed.push(store);
    return {
      ...store,
      getState: () => held?.get(store) ?? store.getState(),
      subscribe(listener) {
        const stop = store.subscribe(() => (held ? missed.add(listener) : listener()));
        return () => {
          missed.delete(listener);
          stop();
        };
      },
    };
  });

  const snapshot = () => new Map(followed.map((store) => [store, store.getState()]));

  /** Shows what was missed, and leaves the gate as it is. */
  function catchUp() {
    held &&= snapshot();
    missed.forEach((listener) => listener());
    missed.clear();
  }

  return {
    viewOf,
    catchUp,
    close: () => void (held ??= snapshot()),
    open() {
      held = null;
      catchUp();
    },
  };
}

export const UpdateGate = createContext(createUpdateGate());
