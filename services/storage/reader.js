// Rebuilds the ledger from the store, or says why it cannot. It never writes.
import { applySlice, createBacklog, emptyContents } from './contents';
import { StorageFailure } from './failure';
import { isSnapshot, partKeys, surveyKeys } from './keys';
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

/** Gives a function that reads the journal. Calling it again is Retry. */
export function createReader({ keyValue, marker }) {
  let firstListed;

  return async function read() {
    const listed = await keyValue.getAllKeys().catch(StorageFailure.as('unreadable'));
    firstListed ??= listed;
    // iOS forgets a key that it failed to read until the next launch, so a retry could otherwise
    // succeed without the latest commits.
    const present = new Set(listed);
    if (!firstListed.every((key) => present.has(key))) throw new StorageFailure('relaunch');

    const { heads, needed, ...survey } = surveyKeys(listed);
    if (heads.length === 0 && marker.exists()) throw new StorageFailure('lost');
    const values = new Map(
      needed.length > 0
        ? await keyValue.multiGet(needed).catch(StorageFailure.as('unreadable'))
        : [],
    );
    try {
      return { ...survey, needed, ...replay(heads, values) };
    } catch (error) {
      throw new StorageFailure('damaged', error);
    }
  };
}
