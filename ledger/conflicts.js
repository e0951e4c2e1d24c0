// What the user must be told when a version loses to a later one. The notices are kept in `local`:
// - `unpaidBySync`, ids of entries whose paid mark lost;
// - `replacedBySync`, `{ id, amountCents }` for an amount that lost after being corrected or paid;
// - `revivedBySync`, `{ id, deletedAt }` for a person whose deletion lost, though their entries' did not.
//
// Records do not say which version they were made from, so a deliberate change elsewhere to
// something paid or corrected here is told too.
import { isLive } from './book';
import { kindOf, nextStamp } from './records';

const hasStatus = (record, status) => record?.status === status && !record.deleted;

/** `local.corrected` after a change made here, or undefined if it corrected no amount. */
export function correctedAfter({ records, local }, saving) {
  const isCorrection = (record) =>
    isLive(record, 'entry') &&
    records.has(record.id) &&
    records.get(record.id).amountCents !== record.amountCents;
  const ids = saving.filter(isCorrection).map(({ id }) => id);
  if (ids.length === 0) return undefined;
  // Once paid, an entry is watched for that reason, so the list stays as short as what is owed.
  const earlier = (local.corrected ?? []).filter((id) => hasStatus(records.get(id), 'unpaid'));
  return [...new Set([...earlier, ...ids])];
}

/**
 * A first download replays history, in which nothing happened behind this user's back. That ends
 * with the first change made here, or else as the download begins.
 */
function endOfHistory({ records, unsent, local }, now) {
  if (local.historyBefore || local.lastSyncAt) return local.historyBefore ?? '';
  return [...unsent]
    .map((id) => records.get(id).updatedAt)
    .reduce((first, stamp) => (stamp < first ? stamp : first), nextStamp(null, now));
}

/** Each version that loses in this pull, as `{ loser, winner, held }`. */
function lossesIn(stored, pulled, finalOf, wasSentFromHere) {
  return pulled.flatMap((version) => {
    const [held, winner] = [stored.records.get(version.id), finalOf(version.id)];
    return [held, !wasSentFromHere(version) && version]
      .filter((loser) => loser && loser !== winner)
      .map((loser) => ({ loser, winner, held }));
  });
}

const losesMark = ({ loser, winner }) => hasStatus(loser, 'paid') && hasStatus(winner, 'unpaid');

function losesAmount(loss, corrected, cameByPull) {
  const { loser, winner, held } = loss;
  if (!isLive(loser, 'entry') || !held || cameByPull(held) || losesMark(loss)) return false;
  // A tombstone that says paid is from a person's deletion, by someone who knew of the mark.
  const isGone = winner.deleted && (loser.status === 'unpaid' || winner.status === 'unpaid');
  if (winner.deleted ? !isGone : winner.amountCents === loser.amountCents) return false;
  if (loser === held) return loser.status === 'paid' || corrected.has(loser.id);
  return loser.updatedAt > loser.createdAt && loser.updatedAt <= held.updatedAt;
}

const losesDeletion = ({ loser, winner }) =>
  loser.deleted && kindOf(loser) === 'person' && !winner.deleted;

const withLatest = (listed = [], added) => [
  ...new Map([...listed, ...added].map((item) => [item.id, item])).values(),
];

/**
 * The patch of `local` for a pull at `origin.now`. `origin.wasSentFromHere(version)` tells this
 * device's own pushes when they come back, and `origin.cameByPull(record)` a held record known to
 * be another device's.
 */
export function noticesAfterPull(stored, pulled, finalOf, origin) {
  const { local } = stored;
  const historyBefore = endOfHistory(stored, origin.now);
  const losses = lossesIn(stored, pulled, finalOf, origin.wasSentFromHere).filter(
    ({ winner }) => winner.updatedAt >= historyBefore,
  );
  const corrected = new Set(local.corrected);
  const patch = historyBefore && !local.historyBefore ? { historyBefore } : {};

  const listed = local.unpaidBySync ?? [];
  const unpaid = [
    ...new Set([...listed, ...losses.filter(losesMark).map(({ loser }) => loser.id)]),
  ].filter((id) => hasStatus(finalOf(id), 'unpaid'));
  if (unpaid.join() !== listed.join()) patch.unpaidBySync = unpaid;

  const replaced = losses
    .filter((loss) => losesAmount(loss, corrected, origin.cameByPull))
    .map(({ loser: { id, amountCents } }) => ({ id, amountCents }));
  if (replaced.length > 0) patch.replacedBySync = withLatest(local.replacedBySync, replaced);

  const revived = losses
    .filter(losesDeletion)
    .map(({ loser }) => ({ id: loser.id, deletedAt: loser.updatedAt }));
  if (revived.length > 0) patch.revivedBySync = withLatest(local.revivedBySync, revived);
  return patch;
}
