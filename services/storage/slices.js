// A change is cut into slices, each small enough to be one stored value.
import { kindOf } from '@/ledger/records';

// 500 entries with the longest notes are under the 2 MB that Android can read back.
const ITEMS_PER_SLICE = 500;

/** Slices that have the effect of `change` when applied in order. */
export function sliceChange({ records = [], queue, dequeue, tokenAdd, tokenRemove, local }) {
  // Most records are saved and queued at once. Listing those apart stores their ids only once.
  const toQueue = new Set(queue);
  const plain = [];
  const queued = [];
  for (const record of records) (toQueue.delete(record.id) ? queued : plain).push(record);

  const lists = { dequeue, tokenRemove, records: plain, queued, queue: [...toQueue], tokenAdd };
  const slices = [{ local }];
  let room = ITEMS_PER_SLICE;
  for (const [name, list = []] of Object.entries(lists)) {
    for (let taken = 0; taken < list.length;) {
      if (room === 0) {
        slices.push({});
        room = ITEMS_PER_SLICE;
      }
      const items = list.slice(taken, taken + room);
      slices[slices.length - 1][name] = items;
      taken += items.length;
      room -= items.length;
    }
  }
  return slices;
}

// Entries are nearly all of a ledger. Without field names there is far less to read at start-up.
const pack = (record) =>
  kindOf(record) === 'entry'
    ? [
        record.id,
        record.personId,
        record.date,
        record.startTime,
        record.endTime,
        record.minutes,
        record.rateCentsSnapshot,
        record.amountCents,
        record.status,
        record.paidMarkedAt,
        record.note,
        record.createdAt,
        record.updatedAt,
        record.deleted,
      ]
    : record;

const unpack = (row) =>
  Array.isArray(row)
    ? {
        id: row[0],
        personId: row[1],
        date: row[2],
        startTime: row[3],
        endTime: row[4],
        minutes: row[5],
        rateCentsSnapshot: row[6],
        amountCents: row[7],
        status: row[8],
        paidMarkedAt: row[9],
        note: row[10],
        createdAt: row[11],
        updatedAt: row[12],
        deleted: row[13],
      }
    : row;

const mapRecords = (slice, convert) => ({
  ...slice,
  records: slice.records?.map(convert),
  queued: slice.queued?.map(convert),
});

export const encodeSlice = (slice) => JSON.stringify(mapRecords(slice, pack));

export const decodeSlice = (text) => mapRecords(JSON.parse(text), unpack);
