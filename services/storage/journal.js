// The ledger on the device: a numbered key per action, and now and then a snapshot in their place.
import { Mutex } from 'async-mutex';

import { applySlice, asChange, createBacklog } from './contents';
import { headKey } from './keys';
import { createReader } from './reader';
import { sliceChange } from './slices';
import { createWriter } from './writer';

const SNAPSHOT_DELAY_MS = 2000;

/**
 * `keyValue` has AsyncStorage's getAllKeys, multiGet, setItem and multiRemove.
 * `marker` (`exists`, `create`) lives outside it, and tells a lost store from a first launch.
 * `defer` runs a snapshot once the screen has had time to show the save.
 */
export function createJournal({
  keyValue,
  marker,
  defer = (task) => setTimeout(task, SNAPSHOT_DELAY_MS),
}) {
  const reader = createReader({ keyValue, marker });
  const lock = new Mutex();
  let contents, backlog, writer, lastNumber, liveKeys, lastSnapshot;
  let isMarked = false;
  let isSnapshotting = false;

  function leaveMarker() {
    try {
      if (!isMarked && !marker.exists()) marker.create();
      isMarked = true;
    } catch {
      // The records are saved all the same, and the next commit tries again.
    }
  }

  async function writeSnapshot() {
    const { head, slices, replaced } = await lock.runExclusive(() => {
      backlog = createBacklog();
      return {
        head: headKey('snapshot', lastNumber),
        slices: sliceChange(asChange(contents)),
        replaced: liveKeys.length,
      };
    });
    const keys = await writer.write(head, slices);
    await writer.remove(liveKeys.splice(0, replaced, ...keys));
  }

  function tidy() {
    if (lastNumber > 0) leaveMarker();
    if (isSnapshotting || !backlog.needsSnapshot(contents)) return;
    isSnapshotting = true;
    defer(async () => {
      // A failed snapshot loses nothing: the commits stay, and the next launch tries again.
      lastSnapshot = writeSnapshot().catch(() => {});
      await lastSnapshot;
      isSnapshotting = false;
      tidy();
    });
  }

  /** Resolves to `{ records, unsent, token, local }`, or rejects with a `StorageFailure`. */
  const open = () =>
    lock.runExclusive(async () => {
      if (contents) return contents;
      const found = await reader.read();
      ({ contents, backlog, lastNumber, needed: liveKeys } = found);
      writer = createWriter(keyValue, found.litter);
      tidy();
      return contents;
    });

  /**
   * Saves `{ records, queue, dequeue, tokenAdd, tokenRemove, local }` whole or not at all, and only
   * then applies it to what `open` gave. `local` is a patch of JSON values: clear one with null.
   */
  const commit = (change) =>
    lock.runExclusive(async () => {
      if (!contents) throw new Error('The journal is not open');
      const slices = sliceChange(change);
      const keys = await writer.write(headKey('commit', lastNumber + 1), slices);
      lastNumber += 1;
      liveKeys.push(...keys);
      backlog.countCommit();
      slices.forEach((slice) => applySlice(contents, slice, backlog.countReplaced));
      tidy();
    });

  /**
   * Opens what can be read of a damaged journal, with the change that `mend(contents)` gives. It is
   * saved as one snapshot, and the damaged values stay where they are.
   */
  async function recover(mend) {
    await lastSnapshot;
    return lock.runExclusive(async () => {
      const found = await reader.salvage();
      applySlice(found.contents, mend(found.contents));
      applySlice(found.contents, { local: { damagedKeys: found.damaged } });
      const number = found.lastNumber + 1;
      writer = createWriter(keyValue, found.unfinished);
      liveKeys = await writer.write(
        headKey('snapshot', number),
        sliceChange(asChange(found.contents)),
      );
      [contents, backlog, lastNumber] = [found.contents, createBacklog(), number];
      await writer.remove(found.sound);
      tidy();
      return contents;
    });
  }

  return { open, commit, recover };
}
