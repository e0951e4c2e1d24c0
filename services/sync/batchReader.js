// Reads records files a batch at a time, so that a call ends well inside its time-out and no slow
// or bad file holds up the others.
import pTimeout from 'p-timeout';

import { decodeFile, MAX_FILE_BYTES } from './fileFormat';
import { sharedWhileInFlight } from './sharedCalls';

const BATCH_MS = 5000;
const READ_MS = 8000;
const BATCH_RECORDS = 5000;

/**
 * Gives `readBatch(names, onFile)`, which calls `onFile(name, records)` for each file that it gets to.
 * It resolves to `{ read, unusable, waiting, more }`: how many files it read and how many cannot be
 * used, the names still to come, and whether calling again at once would get further.
 */
export function createBatchReader(files) {
  const read = sharedWhileInFlight(files.read);
  // Names that gave nothing last time, least recently tried first. They go behind the others.
  const passedOver = new Map();

  async function tryFile(name) {
    const text = await pTimeout(read(name, MAX_FILE_BYTES), {
      milliseconds: READ_MS,
      fallback: () => null,
    });
    return text === null ? { isComing: true } : { isComing: false, records: decodeFile(text) };
  }

  return async function readBatch(names, onFile) {
    const unread = new Set(names);
    const untried = names.filter((name) => !passedOver.has(name));
    const order = untried.concat([...passedOver.keys()].filter((name) => unread.has(name)));
    const deadline = Date.now() + BATCH_MS;
    let tried = 0;
    let recordCount = 0;
    while (tried < order.length && recordCount < BATCH_RECORDS && Date.now() < deadline) {
      const name = order[tried];
      tried += 1;
      const { records, isComing } = await tryFile(name);
      passedOver.delete(name);
      if (records) {
        await onFile(name, records);
        unread.delete(name);
        recordCount += records.length;
      } else {
        passedOver.set(name, isComing);
      }
    }
    const waiting = [...unread].filter((name) => passedOver.get(name) ?? true);
    const readCount = order.length - unread.size;
    return {
      read: readCount,
      unusable: unread.size - waiting.length,
      waiting,
      more: tried < untried.length || (readCount > 0 && tried < order.length),
    };
  };
}
