// The SyncStore in memory, which can be set to succeed, fail or delay.
import { SyncFailure } from './failure';
import { createFileSyncStore } from './fileSyncStore';

let lastId = 0;

/** Stores made with the same `folder`, a Map of name to text, are devices on one account. */
export function createMemorySyncStore(folder = new Map()) {
  const store = createFileSyncStore({
    newId: () => (lastId += 1),
    files: {
      available: async () => true,
      list: async () => [...folder.keys()],
      async read(name, maxBytes) {
        const text = folder.get(name) ?? null;
        return text?.length > maxBytes ? '' : text;
      },
      write: async (name, text) => void folder.set(name, text),
    },
  });
  let behaviour = {};

  const behaving =
    (call) =>
    async (...args) => {
      const { failWith, delayMs } = behaviour;
      if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (failWith) throw new SyncFailure(failWith);
      return call(...args);
    };

  return {
    pull: behaving(store.pull),
    push: behaving(store.push),
    purge: behaving(store.purge),
    /** Sets `{ failWith: 'unavailable' | 'failed', delayMs }`. Without them, calls succeed at once. */
    behave: (next = {}) => void (behaviour = next),
  };
}
