// The SyncStore over a folder that every device sees: a new file per push, never merged or deleted.
// A token is the Set of file names that a device has taken in, account markers included.
import { afterPurge } from '@/ledger/purge';

import { createBatchReader } from './batchReader';
import { SyncFailure } from './failure';
import {
  encodeFile,
  isMarkerName,
  isRecordsName,
  markerName,
  RECORDS_PER_FILE,
  recordsName,
} from './fileFormat';

/**
 * `files` is four calls: `available()`, `list()`, `write(name, text)`, and `read(name, maxBytes)`,
 * which gives null for a file that has not been downloaded yet.
 */
export function createFileSyncStore({ files, newId }) {
  const readBatch = createBatchReader(files);

  /** Lists the folder, unless it is not the account's that `token` came from. */
  async function listOwn(token) {
    if (!(await files.available())) throw new SyncFailure('unavailable');
    const names = await files.list();
    if (token.size > 0 && !names.some((name) => isMarkerName(name) && token.has(name))) {
      throw new SyncFailure('otherAccount');
    }
    return names;
  }

  async function write(name, records, token) {
    // Checked before every file, since the account can change at any moment.
    await listOwn(token);
    await files.write(name, encodeFile(records)).catch((error) => {
      throw new SyncFailure('unavailable', error);
    });
  }

  /**
   * Resolves to `{ records, token, resend, read, left, more }`. `resend` says that a file once read
   * has vanished, `read` and `left` count files, and `more` says to pull again at once.
   */
  async function pull(sinceToken) {
    const names = await listOwn(sinceToken);
    const token = new Set(names.filter((name) => isMarkerName(name) || sinceToken.has(name)));
    if (!names.some(isMarkerName)) {
      const marker = markerName(newId());
      await write(marker, [], sinceToken);
      token.add(marker);
    }
    const records = [];
    const unread = names.filter((name) => isRecordsName(name) && !token.has(name));
    const batch = await readBatch(unread, (name, held) => {
      records.push(...held);
      token.add(name);
    });
    const resend = [...sinceToken].some((name) => isRecordsName(name) && !token.has(name));
    return { records, token, resend, ...batch };
  }

  /** Writes `records` to the account that `token` came from, and to no other. */
  async function push(records, token) {
    for (let start = 0; start < records.length; start += RECORDS_PER_FILE) {
      await write(recordsName(newId()), records.slice(start, start + RECORDS_PER_FILE), token);
    }
  }

  /**
   * Rewrites the files in `token` with `stubs` in place of the versions that they cover, leaving out
   * the names in `done`. Resolves to `{ done, left, more }`, to be carried on as a pull is.
   */
  async function purge(stubs, token, done = new Set()) {
    const stubsById = new Map(stubs.map((stub) => [stub.id, stub]));
    const names = (await listOwn(token)).filter(
      (name) => isRecordsName(name) && token.has(name) && !done.has(name),
    );
    const nowDone = new Set(done);
    const batch = await readBatch(names, async (name, held) => {
      const kept = held.map((version) => afterPurge(version, stubsById));
      if (kept.some((version, index) => version !== held[index])) await write(name, kept, token);
      nowDone.add(name);
    });
    return { done: nowDone, ...batch };
  }

  return { pull, push, purge };
}
