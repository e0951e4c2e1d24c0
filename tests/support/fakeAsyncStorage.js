// A phone's storage that behaves, and fails, as AsyncStorage 2.2.0's native source does.
// It imports nothing of React Native, so that browser tests and benches can use it too.
import { createJournal } from '../../services/storage/journal';

const INLINE_LIMIT = 1024;
const ANDROID_VALUE_LIMIT = 2 * 1024 * 1024;
const IN_FILE = null;

/** What outlives a launch. On iOS, small values are in the manifest and others in a file each. */
export const emptyDisk = () => ({ manifest: new Map(), files: new Map(), marker: false });

export const copyDisk = ({ manifest, files, marker }) => ({
  manifest: new Map(manifest),
  files: new Map(files),
  marker,
});

/** The key and value pairs that a new launch would find. */
export const pairsOn = (disk) =>
  [...disk.manifest].map(([key, value]) => [key, value ?? disk.files.get(key)]);

export function diskWith(pairs) {
  const disk = { ...emptyDisk(), marker: true };
  for (const [key, value] of pairs) {
    disk.manifest.set(key, value.length > INLINE_LIMIT ? IN_FILE : value);
    if (value.length > INLINE_LIMIT) disk.files.set(key, value);
  }
  return disk;
}

class Killed extends Error {}

/**
 * One launch of the app on `disk`: `{ keyValue, marker }` for `createJournal`.
 * `fault(step, key)` is asked before each step and may answer 'fail' or 'kill'. The steps are
 * list, read, call (a write reaching native code), writeFile, removeFile, writeManifest, marker
 * and return (a write's answer on its way back). After a kill no call ever answers, and `killed`
 * resolves.
 */
export function launchStorage(disk, { platform = 'ios', fault = () => {} } = {}) {
  let manifest = new Map(disk.manifest);
  let isDead = false;
  let announceKill;
  const killed = new Promise((resolve) => (announceKill = resolve));

  function kill() {
    isDead = true;
    announceKill();
  }

  function passes(step, key) {
    const answer = isDead ? 'kill' : fault(step, key);
    if (answer !== 'kill') return answer !== 'fail';
    kill();
    throw new Killed();
  }

  function mustPass(step, key) {
    if (!passes(step, key)) throw new Error(`AsyncStorage failed at ${step}`);
  }

  const native =
    (call) =>
    async (...args) => {
      await null;
      try {
        return call(...args);
      } catch (error) {
        if (error instanceof Killed) return new Promise(() => {});
        // SQLite rolls back; iOS keeps in memory whatever it had done so far.
        if (platform === 'android') manifest = new Map(disk.manifest);
        throw error;
      }
    };

  function saveManifest() {
    mustPass('writeManifest');
    disk.manifest = new Map(manifest);
    passes('return');
  }

  function removeFile(key) {
    if (manifest.get(key) === IN_FILE && passes('removeFile', key)) disk.files.delete(key);
  }

  function readValue(key) {
    const value = manifest.get(key);
    if (platform === 'android') {
      mustPass('read', key);
      if (Buffer.byteLength(value ?? '') > ANDROID_VALUE_LIMIT) throw new Error('Row too big');
    }
    if (value !== IN_FILE) return value ?? null;
    const isRead = passes('read', key);
    if (!isRead || !disk.files.has(key)) manifest.delete(key);
    if (!isRead) throw new Error('Failed to read storage file.');
    return disk.files.get(key) ?? null;
  }

  const keyValue = {
    getAllKeys: native(() => {
      mustPass('list');
      return [...manifest.keys()].reverse();
    }),
    multiGet: native((keys) => keys.map((key) => [key, readValue(key)])),
    setItem: native((key, value) => {
      mustPass('call', key);
      if (platform === 'android' || value.length <= INLINE_LIMIT) {
        removeFile(key);
        manifest.set(key, value);
      } else {
        mustPass('writeFile', key);
        disk.files.set(key, value);
        manifest.set(key, IN_FILE);
      }
      saveManifest();
    }),
    multiRemove: native((keys) => {
      mustPass('call');
      const present = keys.filter((key) => manifest.has(key));
      for (const key of present) {
        removeFile(key);
        manifest.delete(key);
      }
      if (present.length > 0) saveManifest();
    }),
  };

  const marker = {
    exists: () => disk.marker,
    create() {
      mustPass('marker');
      disk.marker = true;
    },
  };

  return { keyValue, marker, kill, killed };
}

/**
 * The `[key, value]` pairs that the real journal stores for `records` and `local`. The records are
 * queued, as on a device that has never synced, unless `synced` is set.
 */
export async function storedPairs(records, local = {}, { synced = false } = {}) {
  const disk = emptyDisk();
  const journal = createJournal({ ...launchStorage(disk), defer() {} });
  await journal.open();
  await journal.commit({ records, queue: synced ? [] : records.map(({ id }) => id), local });
  return pairsOn(disk);
}
