// Rebuilds the ledger from the store, or says why it cannot. It never writes.
import { applySlice, createBacklog, emptyContents } from './contents';
import { StorageFailure } from './failure';
import { isSnapshot, partKeys, surveyKeys } from './keys';
import { salvage } from './salvage';
import { decodeSlice } from './slices';

function replay(heads, values) {
  const contents = emptyContents();
  const backlog = createBacklog();
  for (const head of heads) {
    const last = decodeSlice(values.get(head));
    if (!Number.isInteger(last.parts)) throw new Error('A head does not count its parts');
    const onReplace = isSnapshot(head) ? undefined : backlog.countReplaced;
    if (onReplace) backlog.countCommit();
    for (const key of partKeys(head, last.parts)) {
      applySlice(contents, decodeSlice(values.get(key)), onReplace);
    }
    applySlice(contents, last, onReplace);
  }
  return { contents, backlog };
}

/** `read` reads the journal, and calling it again is Retry. `salvage` reads what is left of it. */
export function createReader({ keyValue, marker }) {
  let firstListed;

  async function list() {
    const listed = await keyValue.getAllKeys().catch(StorageFailure.as('unreadable'));
    firstListed ??= listed;
    return listed;
  }

  async function read() {
    const listed = await list();
    // iOS forgets a key that it failed to read until the next launch, so a retry could otherwise
    // succeed without the latest commits.
    const present = new Set(listed);
    if (!firstListed.every((key) => present.has(key))) throw new StorageFailure('relaunch');

    const { heads, needed, litter, lastNumber } = surveyKeys(listed);
    if (heads.length === 0 && marker.exists()) throw new StorageFailure('lost');
    const pairs =
      needed.length > 0
        ? await keyValue.multiGet(needed).catch(StorageFailure.as('unreadable'))
        : [];
    try {
      const { contents, backlog } = replay(heads, new Map(pairs));
      const keptAside = new Set(contents.local.damagedKeys);
      return {
        contents,
        backlog,
        needed,
        lastNumber,
        litter: litter.filter((key) => !keptAside.has(key)),
      };
    } catch (error) {
      throw new StorageFailure('damaged', error);
    }
  }

  return {
    read,
    salvage: async () => salvage(keyValue, [...new Set([...(await list()), ...firstListed])]),
  };
}
