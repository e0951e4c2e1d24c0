// What one phone must keep to at every step, and not only at the end. It works out for itself
// what the app should have said.
import { doubtOf } from '@/ledger/download';

const isOwed = (entry) => entry.status === 'unpaid' && !entry.deleted;
const isPaid = (entry) => entry.status === 'paid' && !entry.deleted;
const keyOf = ({ id, updatedAt, note, amountCents, status, deleted }) =>
  [id, updatedAt, note, amountCents, status, deleted].join();
const recordsIn = (text) => (text ? JSON.parse(text).records : []);

/** `breach(text)` is told of a broken promise, and `count(what)` of each time that one was tried. */
export function createWatch(device, { breach, count }) {
  /** Whether each version made on this phone was a correction of its amount. */
  const madeHere = new Map();
  /** Versions that a change made here replaced: the user saw them, so they did not lose. */
  const seenHere = new Set();
  const listings = [];
  let hasSeenAll = false;

  function checkNotice(loser, winner, local) {
    const losesMark = isPaid(loser) && isOwed(winner);
    const isWatched = isPaid(loser) || madeHere.get(keyOf(loser));
    const isGone = winner.deleted && (winner.status === 'unpaid' || !isPaid(loser));
    const losesAmount =
      isWatched && (isGone || (!winner.deleted && winner.amountCents !== loser.amountCents));
    if (!losesMark && !losesAmount) return;
    count(losesMark ? 'paid marks that lost' : 'amounts that lost');
    const told = losesMark ? local.unpaidBySync : local.replacedBySync?.map(({ id }) => id);
    if (!told?.includes(loser.id))
      breach(`No notice that ${keyOf(loser)} lost to ${keyOf(winner)}`);
  }

  return {
    onList: () =>
      listings.push([...device.container.keys()].filter((name) => name.startsWith('records'))),

    /** A phone restored from a backup cannot know that what comes back to it was once its own. */
    onRestore(stored) {
      const held = new Set([...stored.records.values()].map(keyOf));
      madeHere.forEach((_, key) => held.has(key) || madeHere.delete(key));
    },

    onRewrite(name, text) {
      const kept = recordsIn(text);
      recordsIn(device.container.get(name)?.text).forEach((old, index) => {
        if (kept[index].updatedAt < old.updatedAt)
          breach(`A rewrite of ${name} replaced a later version`);
      });
    },

    onUserCommit({ records }, stored) {
      for (const record of records) {
        const before = stored.records.get(record.id);
        if (before) seenHere.add(keyOf(before));
        madeHere.set(keyOf(record), Boolean(before) && before.amountCents !== record.amountCents);
      }
    },

    onOtherCommit({ records = [], tokenAdd = [], local }, stored) {
      if (tokenAdd.length === 0) return;
      const after = { ...stored.local, ...local };
      const isOwn = (record) => record?.personId && !record.deleted && madeHere.has(keyOf(record));
      for (const winner of records) {
        const held = stored.records.get(winner.id);
        if (isOwn(held)) checkNotice(held, winner, after);
      }
      // A paid version that arrives after an edit made here has already beaten it.
      for (const version of tokenAdd.flatMap((name) =>
        recordsIn(device.container.get(name)?.text),
      )) {
        const held = stored.records.get(version.id);
        const stands = isOwn(held) && isOwed(held) && !records.some(({ id }) => id === held.id);
        if (stands && isPaid(version) && !seenHere.has(keyOf(version)))
          checkNotice(version, held, after);
      }
    },

    /** Called whenever the screens would be drawn again. */
    onShow(stored, syncState) {
      hasSeenAll ||= listings.some((names) => names.every((name) => stored.token.has(name)));
      if (hasSeenAll || ![...stored.token].some((name) => name.startsWith('records'))) return;
      count('partial first downloads shown');
      if (!doubtOf(stored.local, syncState)) breach('A partial first download was shown as final');
    },
  };
}
