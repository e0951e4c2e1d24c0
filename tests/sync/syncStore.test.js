// The contract that both SyncStores keep.
import { encodeFile, MAX_FILE_BYTES } from '@/services/sync/fileFormat';
import { createMemorySyncStore } from '@/services/sync/memorySyncStore';

import {
  ANA,
  entryOf,
  historyOf,
  START,
  sortedRecords,
  stampAt,
  stubOf,
} from '../support/ledgerFixtures';
import { createFakeCloud } from '../support/fakeCloud';

function inMemory() {
  const folder = new Map();
  const [first, second] = [createMemorySyncStore(folder), createMemorySyncStore(folder)];
  return {
    first,
    second,
    deliver() {},
    texts: () => new Map(folder),
    put: (name, text) => folder.set(name, text),
    remove: (name) => folder.delete(name),
    signOut: () => first.behave({ failWith: 'unavailable' }),
  };
}

function inICloud() {
  const cloud = createFakeCloud();
  const phones = [cloud.addDevice(), cloud.addDevice()];
  const { files } = cloud.account;
  return {
    first: phones[0].syncStore,
    second: phones[1].syncStore,
    deliver: cloud.deliver,
    texts: () => new Map([...files].map(([name, { text }]) => [name, text])),
    put: (name, text) => files.set(name, { text, version: 1 }),
    remove: (name) => [files, ...phones.map((p) => p.container)].forEach((map) => map.delete(name)),
    signOut: () => phones[0].signIn(null),
  };
}

async function pullAll(store, since = new Set()) {
  const pulled = await store.pull(since);
  if (!pulled.more) return pulled;
  const rest = await pullAll(store, pulled.token);
  return { ...rest, records: [...pulled.records, ...rest.records] };
}

describe.each([
  ['the in-memory store', inMemory],
  ['the iCloud store', inICloud],
])('%s', (_, setUp) => {
  let world;
  beforeEach(() => (world = setUp()));

  /** Pushes from the first device, and gives its token once it has read the push back. */
  async function send(records) {
    const { token } = await pullAll(world.first);
    await world.first.push(records, token);
    world.deliver();
    return (await pullAll(world.first, token)).token;
  }

  const recordsFiles = () => [...world.texts().keys()].filter((name) => name.startsWith('records'));

  test('gives what was pushed to the other device and to the sender, once', async () => {
    const records = [ANA, entryOf(1, { note: 'Zoë 🎈 "park"\n' }), stubOf(entryOf(2))];
    await send(records);
    for (const store of [world.first, world.second]) {
      const pulled = await store.pull(new Set());
      expect(pulled).toMatchObject({ records, resend: false, left: 0, more: false });
      expect(await store.pull(pulled.token)).toMatchObject({ records: [], token: pulled.token });
    }
  });

  test('splits a large push into files under the limit, and pulls it in batches', async () => {
    const longest = historyOf(600, { note: '\u0001'.repeat(500) }).slice(1);
    const records = [...longest, ...historyOf(6000).slice(601)];
    await send(records);
    const sizes = [...world.texts().values()].map((text) => Buffer.byteLength(text));
    expect(Math.max(...sizes)).toBeLessThanOrEqual(MAX_FILE_BYTES);
    expect(await world.second.pull(new Set())).toMatchObject({ more: true, left: 2 });
    expect(sortedRecords((await pullAll(world.second)).records)).toEqual(records);
  });

  test('asks for a resend when a file once read has vanished, and only once', async () => {
    const token = await send([ANA]);
    world.remove(recordsFiles()[0]);
    const pulled = await world.first.pull(token);
    expect(pulled.resend).toBe(true);
    expect((await world.first.pull(pulled.token)).resend).toBe(false);
  });

  test('rejects with unavailable when there is no account', async () => {
    const token = await send([ANA]);
    world.signOut();
    const refusal = { code: 'unavailable' };
    await expect(world.first.push([ANA], token)).rejects.toMatchObject(refusal);
    await expect(world.first.pull(token)).rejects.toMatchObject(refusal);
  });

  test('neither reads nor writes with the token of another account', async () => {
    await send([ANA]);
    const before = world.texts();
    const { token } = await setUp().first.pull(new Set());
    const refusal = { code: 'otherAccount' };
    await expect(world.first.pull(token)).rejects.toMatchObject(refusal);
    await expect(world.first.push([entryOf(1)], token)).rejects.toMatchObject(refusal);
    await expect(world.first.purge([stubOf(ANA)], token)).rejects.toMatchObject(refusal);
    world.deliver();
    expect(world.texts()).toEqual(before);
  });

  test('a purge replaces only versions no later than the tombstone, in the same files', async () => {
    const tombstone = entryOf(1, { deleted: true, updatedAt: stampAt(START + 1) });
    const later = entryOf(1, { updatedAt: stampAt(START + 2) });
    const unknown = { id: tombstone.id, from: 'a later release' };
    const token = await send([ANA, entryOf(1), tombstone, later, unknown, null]);
    const names = recordsFiles();
    const stub = stubOf(tombstone);
    expect(await world.first.purge([stub], token)).toMatchObject({ left: 0, more: false });
    world.deliver();
    expect(recordsFiles()).toEqual(names);
    expect((await pullAll(world.second)).records).toEqual([ANA, stub, stub, later, unknown, null]);
  });

  const whole = encodeFile([entryOf(1)]);
  test.each([
    ['cut short', 'records-1-bad.json', whole.slice(0, -9)],
    ['empty', 'records-1-bad.json', ''],
    ['JSON of another shape', 'records-1-bad.json', 'null'],
    ['newer by its name', 'records-2-bad.json', whole],
    ['newer by its contents', 'records-1-bad.json', whole.replace('"version":1', '"version":2')],
    ['over the size limit', 'records-1-bad.json', whole + ' '.repeat(MAX_FILE_BYTES)],
    ['over the record limit', 'records-1-bad.json', encodeFile(historyOf(500))],
  ])('leaves unread and untouched a file that is %s', async (_, name, text) => {
    world.put(name, text);
    const token = await send([ANA]);
    await world.first.purge([stubOf(entryOf(1))], token);
    world.deliver();
    const pulled = await world.second.pull(new Set());
    expect(pulled).toMatchObject({ records: [ANA], left: 0, more: false });
    expect(pulled.unusable + pulled.newer).toBe(1);
    expect(pulled.token.has(name)).toBe(false);
    expect(world.texts().get(name)).toBe(text);
  });

  test('takes in a file that was cut short once it is whole', async () => {
    world.put('records-1-late.json', whole.slice(0, 40));
    const token = await send([ANA]);
    world.put('records-1-late.json', whole);
    world.deliver();
    expect((await world.first.pull(token)).records).toEqual([entryOf(1)]);
  });
});
