// Rebuilds as much of a damaged ledger as can be read. It never writes.
import { isWellFormed } from '@/ledger/records';

import { applySlice, emptyContents } from './contents';
import { parseKeys } from './keys';
import { decodeSlice } from './slices';

const inOrderWritten = (a, b) =>
  a.number - b.number ||
  Number(a.kind === 'snapshot') - Number(b.kind === 'snapshot') ||
  a.part - b.part;

/** Applies what is sound in one value, and says whether that was all of it. */
async function takeIn(contents, keyValue, key) {
  try {
    // Singly, since one failed read fails a whole `multiGet`.
    const [[, text]] = await keyValue.multiGet([key]);
    const { records = [], queued = [], ...rest } = decodeSlice(text);
    const sound = { records: records.filter(isWellFormed), queued: queued.filter(isWellFormed) };
    applySlice(contents, { ...rest, ...sound });
    return sound.records.length === records.length && sound.queued.length === queued.length;
  } catch {
    return false;
  }
}

/**
 * Values only ever replace records, so every one that can be read is applied, oldest first.
 * `unfinished` are the parts of an action that was never saved, and stay out.
 */
export async function salvage(keyValue, listed) {
  const keys = parseKeys(listed).sort(inOrderWritten);
  const last = keys.at(-1);
  const isUnfinished = ({ number }) =>
    number === last.number && last.kind === 'commit' && !last.isHead;
  const contents = emptyContents();
  const found = { sound: [], damaged: [], unfinished: [] };
  for (const { key, ...place } of keys) {
    if (isUnfinished(place)) found.unfinished.push(key);
    else found[(await takeIn(contents, keyValue, key)) ? 'sound' : 'damaged'].push(key);
  }
  contents.unsent.forEach((id) => contents.records.has(id) || contents.unsent.delete(id));
  return { contents, lastNumber: last?.number ?? 0, ...found };
}
