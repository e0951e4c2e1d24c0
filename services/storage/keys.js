// The journal's key names, and which of the keys in a store are needed to rebuild the ledger.
import { StorageFailure } from './failure';

const FORMAT_VERSION = 1;
const VERSIONED = /^ledger\/(\d+)\//;
const KEY = /^ledger\/\d+\/(commit|snapshot)\/(\d+)(?:\/(\d+))?$/;

export const headKey = (kind, number) => `ledger/${FORMAT_VERSION}/${kind}/${number}`;

export const isSnapshot = (key) => key.includes('/snapshot/');

export const partKeys = (head, count) =>
  Array.from({ length: count }, (_, index) => `${head}/${index + 1}`);

/** `{ key, kind, number, part, isHead }` for each key of the journal. A head's part is Infinity. */
export const parseKeys = (allKeys) =>
  allKeys.flatMap((key) => {
    if (Number(VERSIONED.exec(key)?.[1]) > FORMAT_VERSION) throw new StorageFailure('newer');
    const [, kind, number, part] = KEY.exec(key) ?? [];
    return kind
      ? [{ key, kind, number: Number(number), part: Number(part ?? Infinity), isHead: !part }]
      : [];
  });

/**
 * `heads` are the newest snapshot and the commits after it, in order, and `needed` adds their
 * parts. `litter` is the rest: what that snapshot replaced, and parts whose head was never written.
 */
export function surveyKeys(allKeys) {
  const keys = parseKeys(allKeys);
  const numbersOf = (kind) =>
    keys
      .filter((key) => key.isHead && key.kind === kind)
      .map((key) => key.number)
      .sort((a, b) => a - b);
  const snapshot = numbersOf('snapshot').pop() ?? 0;
  const commits = numbersOf('commit').filter((number) => number > snapshot);
  const lastNumber = snapshot + commits.length;
  // Only the next commit can have parts that are ahead of the last head.
  const isAhead = ({ kind, number }) => number > lastNumber + Number(kind === 'commit');
  if (commits.some((number, index) => number !== snapshot + index + 1) || keys.some(isAhead)) {
    throw new StorageFailure('damaged');
  }
  const heads = commits.map((number) => headKey('commit', number));
  if (snapshot > 0) heads.unshift(headKey('snapshot', snapshot));

  const headSet = new Set(heads);
  const needed = [];
  const litter = [];
  for (const { key, kind, number } of keys) {
    (headSet.has(headKey(kind, number)) ? needed : litter).push(key);
  }
  return { heads, needed, litter, lastNumber };
}
