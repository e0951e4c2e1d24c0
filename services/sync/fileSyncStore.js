// The SyncStore over a folder that every device sees: a new file per push, never merged or deleted.
// A token is the Set of file names that a device has taken in, account markers included.
// Calls that are given the same `run`, an empty object at first, share one listing of the folder.
import { afterPurge } from '@/ledger/purge';

import { createBatchReader } from './batchReader';
import { SyncFailure } from './failure';
import {
  encodeFile,
  isMarkerName,
  isNewerName,
  isRecordsName,
  markerName,
  MAX_FILE_BYTES,
  RECORDS_PER_FILE,
  recordsName,
} from './fileFormat';
import { sharedWhileInFlight } from './sharedCalls';

const FILES_PER_PURGE = 200;

/**
 * `files` is four calls: `available()`, `list()`, `write(name, text)`, and `read(name, maxBytes)`,
 * which gives null for a file that cannot be read yet, and no text for one that is too large.
 */
export function createFileSyncStore({ files, newId }) {
  const readBatch = createBatchReader(files);
  const list = sharedWhileInFlight(files.list);

  /** The folder's names, unless it is not the account's that `token` came from. */
  async function listOwn(token, run) {
    if (!run.names && !(await files.available())) throw new SyncFailure('unavailable');
    run.names ??= new Set(await list());
    const names = [...run.names];
    if (token.size > 0 && !names.some((name) => isMarkerName(name) && token.has(name))) {
      throw new SyncFailure('otherAccount');
    }
    return names;
  }

  /** A known marker that can be read settles it. Only failing that is the folder listed again. */
  async function checkAccount(token) {
    for (const marker of [...token].filter(isMarkerName)) {
      if ((await files.read(marker, MAX_FILE_BYTES)) !== null) return;
    }
    await listOwn(token, {});
  }

  async function write(name, records, token, run) {
    // Before every file, since the account can change at any moment.
    if (token.size > 0) await checkAccount(token);
    await files.write(name, encodeFile(records)).catch(SyncFailure.as('unavailable'));
    run.names?.add(name);
  }

  /**
   * Resolves to `{ records, token, resend, read, left, unusable, newer, more }`. `resend` says that
   * a file once read has vanished, `more` says to pull again at once, and the rest count files.
   * With `fromStart`, files already read are read again.
   */
  async function pull(sinceToken, { run = {}, fromStart } = {}) {
    const names = await listOwn(sinceToken, run);
    const token = new Set(
      names.filter((name) => isMarkerName(name) || (!fromStart && sinceToken.has(name))),
    );
    if (!names.some(isMarkerName)) {
      const marker = markerName(newId());
      await write(marker, [], sinceToken, run);
      token.add(marker);
    }
    const records = [];
    const unread = names.filter((name) => isRecordsName(name) && !token.has(name));
    const { waiting, ...batch } = await readBatch(unread, (name, held) => {
      records.push(...held);
      token.add(name);
    });
    const resend = [...sinceToken].some((name) => isRecordsName(name) && !token.has(name));
    return {
      records,
      token,
      resend,
      left: waiting.length,
      newer: names.filter(isNewerName).length,
      ...batch,
    };
  }

  /** Writes `records` to the account that `token` came from, and to no other. */
  async function push(records, token, { run = {} } = {}) {
    for (let start = 0; start < records.length; start += RECORDS_PER_FILE) {
      await write(recordsName(newId()), records.slice(start, start + RECORDS_PER_FILE), token, run);
    }
  }

  /**
   * Rewrites some of the files in `token` with `stubs` in place of the versions that they cover.
   * Resolves to `{ progress, left, more }`, to be carried on from `progress`, which is plain JSON:
   * files go in order of name, so it is the last name reached and those before it still `missed`.
   */
  async function purge(stubs, token, { run = {}, progress } = {}) {
    const { after, missed } = progress ?? { after: '', missed: [] };
    const stubsById = new Map(stubs.map((stub) => [stub.id, stub]));
    const names = (await listOwn(token, run)).filter(
      (name) => isRecordsName(name) && token.has(name),
    );
    const ahead = names.filter((name) => name > after).sort();
    const retried = missed.filter((name) => run.names.has(name));
    const next = ahead.slice(0, FILES_PER_PURGE - retried.length);
    const { read, waiting } = await readBatch([...retried, ...next], async (name, held) => {
      const kept = held.map((version) => afterPurge(version, stubsById));
      if (kept.some((version, index) => version !== held[index]))
        await write(name, kept, token, run);
    });
    const left = waiting.length + ahead.length - next.length;
    return {
      progress: { after: next.at(-1) ?? after, missed: waiting },
      left,
      more: left > 0 && (read > 0 || next.length > 0),
    };
  }

  return { pull, push, purge };
}
